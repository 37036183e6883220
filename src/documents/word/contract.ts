import { Document, Footer, Packer, PageNumber, Paragraph, type Table, TextRun } from 'docx';

import { LIGHT_PALETTE } from '@/theme/palette';

import type { ContractContent } from '../content/contractContent';
import { type Field, type FieldGroup, splitFields } from '../content/fields';
import type { Letterhead } from '../content/letterhead';
import { createPrintableText } from '../content/printableText';
import type { TermParagraph } from '../content/termParagraphs';
import { type Cell, createFieldRows, createParagraph, createRuns, createSplitTable, createTable } from './blocks';
import { BORDERS, CONTENT_WIDTH, createStyles, PAGE } from './styles';

type Block = Paragraph | Table;

function createLetterheadTable({ senderName, senderDetails, title, dateLine }: Letterhead): Table {
  const cells = [
    [createParagraph(senderName, 'Sender'), createParagraph(senderDetails, 'Label')],
    [createParagraph(title, 'Title'), createParagraph(dateLine, 'Label', { alignment: 'right' })],
  ].map((children): Cell => ({
    children,
    verticalAlign: 'center',
    margins: { bottom: 160 },
    borders: { bottom: BORDERS.letterhead },
  }));
  return createTable([CONTENT_WIDTH / 2, CONTENT_WIDTH / 2], [cells]);
}

function createPartyTable(parties: FieldGroup[]): Table {
  const headingRow = parties.map(({ title }) => [{ columnSpan: 2, children: [createParagraph(title, 'Heading1')] }]);
  return createSplitTable([headingRow, ...createFieldRows(parties.map(({ fields }) => fields))]);
}

function createFieldSection({ title, fields }: FieldGroup): Block[] {
  return [createParagraph(title, 'Heading1'), createSplitTable(createFieldRows(splitFields(fields)))];
}

function createAmountCell({ label, value }: Field): Cell {
  return {
    shading: { fill: LIGHT_PALETTE.card, type: 'clear' },
    margins: { top: 140, bottom: 140, left: 240 },
    children: [createParagraph(label, 'Label'), createParagraph(value ?? '', 'Amount')],
  };
}

function createAmountSection({ title, fields }: FieldGroup): Block[] {
  const columnWidths = fields.map(() => Math.floor(CONTENT_WIDTH / fields.length));
  return [createParagraph(title, 'Heading1'), createTable(columnWidths, [fields.map(createAmountCell)])];
}

function createTerm({ clauseNumber, text }: TermParagraph, keepNext: boolean): Paragraph {
  if (clauseNumber === null) return createParagraph(text, 'Term', { keepNext });
  return createParagraph(`${clauseNumber}\t${text}`, 'Clause', { keepNext });
}

function createSignatureLine(label: string): Paragraph[] {
  return [
    createParagraph('', 'Value', { spacing: { before: 400 }, border: { bottom: BORDERS.writingLine } }),
    createParagraph(label, 'Label', { spacing: { before: 40 } }),
  ];
}

function createSignatureSection({ signatures, reference }: ContractContent): Block[] {
  const row = signatures.signers.map((signer) => [
    { columnSpan: 2, children: [signatures.placeAndDateLabel, signer].flatMap(createSignatureLine) },
  ]);
  return [
    createParagraph(signatures.title, 'Heading1'),
    createParagraph(reference, 'Label', { keepNext: true }),
    createSplitTable([row]),
  ];
}

function createFooter(reference: string): Footer {
  const pageNumber = new TextRun({ children: [PageNumber.CURRENT, ' / ', PageNumber.TOTAL_PAGES] });
  const paragraph = new Paragraph({
    style: 'Label',
    tabStops: [{ type: 'right', position: CONTENT_WIDTH }],
    children: [...createRuns(`${reference}\t`), pageNumber],
  });
  return new Footer({ children: [paragraph] });
}

function createBody(content: ContractContent): Block[] {
  const { paragraphs } = content.terms;
  return [
    createLetterheadTable(content.letterhead),
    // Present even when empty, because Word merges adjacent tables.
    createParagraph(content.cancellationNotice ?? '', content.cancellationNotice ? 'Notice' : 'Label'),
    createPartyTable(content.parties),
    ...createFieldSection(content.horse),
    ...createAmountSection(content.amounts),
    ...createFieldSection(content.terms),
    // keepNext on the last paragraph stops the signatures from standing on a page alone.
    ...paragraphs.map((paragraph, index) => createTerm(paragraph, index === paragraphs.length - 1)),
    ...createSignatureSection(content),
  ];
}

/** Returns the bytes of a DOCX file. */
export async function packContract(content: ContractContent): Promise<Uint8Array> {
  const author = createPrintableText(content.letterhead.senderName);
  const file = new Document({
    title: createPrintableText(content.reference),
    creator: author,
    lastModifiedBy: author,
    styles: createStyles(content.letterhead.locale),
    sections: [
      {
        properties: { page: PAGE },
        footers: { default: createFooter(content.reference) },
        children: createBody(content),
      },
    ],
  });
  // Packer.toBuffer needs Node's Buffer, which Hermes lacks.
  return new Uint8Array(await Packer.toArrayBuffer(file));
}
