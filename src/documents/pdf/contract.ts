import type { PrintJob } from '@/services/PdfPrinter';

import type { ContractContent } from '../content/contractContent';
import type { Field, FieldGroup } from '../content/fields';
import type { TermParagraph } from '../content/termParagraphs';
import { buildHtml, type Html } from './html';
import { createPrintJob } from './page';
import { renderFieldColumns, renderFields } from './tables';

/** Moving a longer paragraph to the page of the signatures would leave a large gap. */
const MAX_CLOSING_PARAGRAPH_LENGTH = 1000;

const STYLES = buildHtml`<style>
  .cancellation { margin-top: 10pt; padding: 6pt 10pt; border: 1pt solid; color: var(--error); font-weight: 700; }
  .amounts { padding: 7pt 12pt; border-radius: 4pt; background: var(--card); }
  .amounts strong { font-size: 12pt; }
  .fields td { height: 18.5pt; }
  .term { margin-top: 3.5pt; }
  .clause { padding-left: 16pt; text-indent: -16pt; }
  .clause span { display: inline-block; width: 16pt; text-indent: 0; }
  .terms-heading { margin-bottom: 7pt; }
  .signatures { break-before: avoid; }
  .signature-line { margin-top: 28pt; padding-top: 2pt; border-top: 0.75pt solid var(--line); }
</style>`;

function renderParty({ title, fields }: FieldGroup): Html {
  return buildHtml`<section><h2>${title}</h2>${renderFields(fields)}</section>`;
}

function renderAmount({ label, value }: Field): Html {
  return buildHtml`<div><p class="caption">${label}</p><strong>${value}</strong></div>`;
}

function renderTerm({ clauseNumber, text }: TermParagraph): Html {
  if (clauseNumber === null) return buildHtml`<p class="term multiline">${text}</p>`;
  return buildHtml`<p class="term clause multiline"><span>${clauseNumber}</span>${text}</p>`;
}

function renderSignatures({ signatures, reference }: ContractContent): Html {
  const columns = signatures.signers.map(
    (signer) => buildHtml`
      <div>
        <p class="signature-line caption">${signatures.placeAndDateLabel}</p>
        <p class="signature-line caption">${signer}</p>
      </div>`,
  );
  return buildHtml`
    <section class="signatures unbroken">
      <h2>${signatures.title}</h2>
      <p class="caption">${reference}</p>
      <div class="columns">${columns}</div>
    </section>`;
}

/** The last paragraph shares a page with the signatures, so that they never stand on a page alone. */
function renderTermsAndSignatures(content: ContractContent): Html {
  const { paragraphs } = content.terms;
  const closingParagraph = paragraphs.at(-1);
  if (closingParagraph === undefined || closingParagraph.text.length > MAX_CLOSING_PARAGRAPH_LENGTH) {
    return buildHtml`${paragraphs.map(renderTerm)}${renderSignatures(content)}`;
  }
  return buildHtml`
    ${paragraphs.slice(0, -1).map(renderTerm)}
    <div class="unbroken">${renderTerm(closingParagraph)}${renderSignatures(content)}</div>`;
}

export function renderContract(content: ContractContent): PrintJob {
  const { letterhead, reference, cancellationNotice, parties, horse, amounts, terms } = content;
  const body = buildHtml`
    ${cancellationNotice && buildHtml`<p class="cancellation">${cancellationNotice}</p>`}
    <div class="columns">${parties.map(renderParty)}</div>
    <section class="unbroken"><h2>${horse.title}</h2>${renderFieldColumns(horse.fields)}</section>
    <section class="unbroken">
      <h2>${amounts.title}</h2>
      <div class="amounts columns">${amounts.fields.map(renderAmount)}</div>
    </section>
    <section class="terms-heading unbroken"><h2>${terms.title}</h2>${renderFieldColumns(terms.fields)}</section>
    ${renderTermsAndSignatures(content)}`;
  return createPrintJob({ orientation: 'portrait', letterhead, reference, styles: STYLES, body });
}
