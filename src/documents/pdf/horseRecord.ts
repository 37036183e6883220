import { formatDueTitle, formatMetricValue } from '@/i18n/careLabels';
import { joinFacts } from '@/i18n/formatters';
import type { Localization } from '@/i18n/localization';
import type { DueItem } from '@/models/care/dueItem';
import { getWithdrawalEndDate, type HealthRecord } from '@/models/care/healthRecord';
import { type Measurement, METRICS } from '@/models/care/measurement';
import type { PrintJob } from '@/services/PdfPrinter';

import { omitEmptyFields } from '../content/fields';
import { listIdentityFields, type PrintedHorse } from '../content/horseFields';
import { createLetterhead, type Sender } from '../content/letterhead';
import { buildHtml, type Html, type HtmlContent } from './html';
import { createPrintJob, renderPortrait } from './page';
import { type Column, renderFields, renderTableSection } from './tables';

export const DATE_COLUMN_PERCENT = 17;

/** What the foal record and the health record have in common. The lists are newest first. */
export interface HorseRecordData {
  stable: Sender;
  horse: PrintedHorse;
  treatments: HealthRecord[];
  measurements: Measurement[];
}

const STYLES = buildHtml`<style>
  .identity { padding-top: 14pt; }
  .identity .name { padding-bottom: 4pt; font-size: 18pt; }
  .identity .portrait { flex: none; width: 168pt; height: 126pt; }
  .identity .fields th { width: 92pt; }
  .parent { padding: 7pt 10pt; border-radius: 4pt; background: var(--card); }
  .parent .name { font-size: 11pt; }
  .chart { display: block; width: 100%; }
</style>`;

/** Both `DueItem` and `PlanItem` fit. */
type ScheduledItem = Pick<DueItem, 'dueDate' | 'kind' | 'templateKey' | 'title'>;

export function listScheduleColumns(localization: Localization): Column<ScheduledItem>[] {
  const { t, formatDate } = localization;
  return [
    {
      label: t('care:plan.dueDate'),
      widthPercent: DATE_COLUMN_PERCENT,
      renderCell: (item) => formatDate(item.dueDate),
    },
    { label: t('documents:record.procedure'), renderCell: (item) => formatDueTitle(localization, item) },
  ];
}

function renderTreatmentDetails(localization: Localization, treatment: HealthRecord): HtmlContent {
  const { t, formatDate } = localization;
  const endDate = getWithdrawalEndDate(treatment);
  const captions = [endDate && t('care:health.withdrawalUntil', { date: formatDate(endDate) }), treatment.notes];
  return [treatment.product, captions.map((caption) => caption && buildHtml`<p class="caption">${caption}</p>`)];
}

export function renderTreatments(localization: Localization, treatments: readonly HealthRecord[]): Html {
  const { t, formatDate } = localization;
  const title = t('documents:record.treatments');
  const columns: Column<HealthRecord>[] = [
    { label: t('common:fields.date'), widthPercent: DATE_COLUMN_PERCENT, renderCell: ({ date }) => formatDate(date) },
    { label: t('care:fields.type'), widthPercent: 19, renderCell: ({ kind }) => t(`care:kinds.${kind}`) },
    { label: t('care:health.product.vet'), renderCell: (treatment) => renderTreatmentDetails(localization, treatment) },
  ];
  if (treatments.some(({ dose }) => dose)) {
    columns.push({ label: t('care:health.dose'), widthPercent: 17, renderCell: ({ dose }) => dose });
  }
  const table = renderTableSection(title, treatments, columns);
  return table ?? buildHtml`<h2>${title}</h2><p>${t('documents:record.noTreatments')}</p>`;
}

export function renderMeasurements(localization: Localization, measurements: readonly Measurement[]): Html | null {
  const { t, formatDate } = localization;
  const recordedMetrics = METRICS.filter((metric) => measurements.some((row) => row[metric] !== null));
  return renderTableSection(t('horses:sections.measurements'), measurements, [
    { label: t('common:fields.date'), widthPercent: DATE_COLUMN_PERCENT, renderCell: ({ date }) => formatDate(date) },
    ...recordedMetrics.map((metric) => ({
      label: t(`care:measurements.metrics.${metric}`),
      renderCell: ({ [metric]: value }: Measurement) =>
        value !== null && formatMetricValue(localization, metric, value),
    })),
  ]);
}

/** Renders the letterhead and the horse's identity, followed by `sections`. */
export function renderHorseRecord(
  localization: Localization,
  { stable, horse }: HorseRecordData,
  title: string,
  sections: HtmlContent,
): PrintJob {
  const fields = omitEmptyFields(listIdentityFields(localization, horse));
  const body = buildHtml`
    <section class="identity columns">
      <div><p class="name">${horse.name}</p>${renderFields(fields)}</div>
      ${horse.photoBase64 && renderPortrait(horse)}
    </section>
    ${sections}
    <footer class="caption">${localization.t('documents:page.source')}</footer>`;
  const letterhead = createLetterhead(localization, stable, title);
  const reference = joinFacts(title, horse.name);
  return createPrintJob({ orientation: 'portrait', letterhead, reference, styles: STYLES, body });
}
