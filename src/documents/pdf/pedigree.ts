import type { Localization } from '@/i18n/localization';
import { describeCompleteness, formatInbreeding } from '@/i18n/pedigreeLabels';
import type { Pedigree } from '@/models/pedigree/pedigree';
import type { PrintJob } from '@/services/PdfPrinter';

import { omitEmptyFields } from '../content/fields';
import { listIdentityFields, type PrintedHorse } from '../content/horseFields';
import { createLetterhead, type Sender } from '../content/letterhead';
import { buildHtml, type HtmlContent } from './html';
import { createPrintJob, renderPortrait } from './page';
import { PEDIGREE_STYLES } from './pedigreeStyles';
import { renderName, renderSharedAncestors, renderTree } from './pedigreeTree';
import { renderFields } from './tables';

interface PedigreeData {
  stable: Sender;
  pedigree: Pedigree;
}

interface PedigreeSubject {
  title: string;
  inbreedingLabel: string;
  summary: HtmlContent;
}

function renderPedigree(
  localization: Localization,
  { stable, pedigree }: PedigreeData,
  subject: PedigreeSubject,
): PrintJob {
  const body = buildHtml`
    <main>
      <aside>
        ${subject.summary}
        <div class="inbreeding">
          <p>${subject.inbreedingLabel}</p>
          <strong>${formatInbreeding(localization, pedigree.inbreeding)}</strong>
          <p class="caption">${describeCompleteness(localization, pedigree.inbreeding)}</p>
        </div>
      </aside>
      <div class="ancestry">
        ${renderTree(localization, pedigree.tree)}
        ${renderSharedAncestors(localization, pedigree.sharedAncestors)}
      </div>
    </main>
    <footer class="caption">${localization.t('documents:page.source')}</footer>`;
  const letterhead = createLetterhead(localization, stable, subject.title);
  return createPrintJob({ orientation: 'landscape', letterhead, styles: PEDIGREE_STYLES, body });
}

export function renderHorsePedigree(
  localization: Localization,
  data: PedigreeData & { horse: PrintedHorse },
): PrintJob {
  const { t } = localization;
  const { horse } = data;
  // The tree names the parents.
  const fields = listIdentityFields(localization, { ...horse, sireName: null, damName: null });
  return renderPedigree(localization, data, {
    title: t('documents:titles.pedigree'),
    inbreedingLabel: t('pedigree:inbreeding.ofHorse'),
    summary: [renderName(horse.name), renderPortrait(horse), renderFields(omitEmptyFields(fields))],
  });
}

export function renderMatingPedigree(
  localization: Localization,
  data: PedigreeData & { sire: PrintedHorse; dam: PrintedHorse },
): PrintJob {
  const { t } = localization;
  return renderPedigree(localization, data, {
    title: t('documents:titles.mating'),
    inbreedingLabel: t('pedigree:inbreeding.ofFoal'),
    summary: (['sire', 'dam'] as const).map(
      (role) => buildHtml`
        <div class="parent"><p class="caption">${t(`horses:fields.${role}`)}</p>${renderName(data[role].name)}</div>
        ${renderPortrait(data[role])}`,
    ),
  });
}
