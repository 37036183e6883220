import { createEmptyTreatment, type Treatment } from '@/models/care/healthRecord';
import { type Measurement, type Metric, METRICS } from '@/models/care/measurement';
import type { PlanItem } from '@/models/care/planItem';
import { PLAN_TEMPLATES } from '@/models/care/planTemplates';
import { isWin, type ShowResult } from '@/models/care/showResult';
import type { TrainingRecord } from '@/models/care/trainingRecord';
import { countDaysBetween, type IsoDate } from '@/models/dates';

import { joinFacts } from './formatters';
import type { Localization } from './localization';

const MAX_COUNTDOWN_DAYS = 30;

/** Both `DueItem` and `PlanItem` fit. */
type TitledItem = Pick<PlanItem, 'kind' | 'templateKey' | 'title'>;

export function formatDueTitle({ t }: Localization, { kind, templateKey, title }: TitledItem): string {
  return templateKey === null ? (title ?? t(`care:kinds.${kind}`)) : t(`care:plan.templates.${templateKey}`);
}

/** "3 days overdue", "Due today", "In 4 days · 27 Jan" or "Due 12 Jun". */
export function formatDueStatus({ t, today, formatShortDate }: Localization, dueDate: IsoDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return t('care:due.overdue', { count: -dayCount });
  if (dayCount === 0) return t('care:due.today');
  if (dayCount === 1) return t('care:due.tomorrow');
  const date = formatShortDate(dueDate);
  return dayCount > MAX_COUNTDOWN_DAYS
    ? t('care:due.onDate', { date })
    : joinFacts(t('care:due.inDays', { count: dayCount }), date);
}

export function formatPlanStatus(localization: Localization, { state, dueDate, doneDate }: PlanItem): string {
  const { t, formatShortDate } = localization;
  if (doneDate !== null) return t('care:plan.doneOn', { date: formatShortDate(doneDate) });
  if (state === 'skipped') return t('care:due.skipped');
  if (state === 'elapsed') return t('care:plan.elapsed', { date: formatShortDate(dueDate) });
  return formatDueStatus(localization, dueDate);
}

/** Returns the treatment that completing the plan `item` on `date` records, worded in the user's language. */
export function createPlanTreatment(localization: Localization, item: TitledItem, date: IsoDate): Treatment {
  const { t } = localization;
  const treatment = createEmptyTreatment(item.kind, date);
  const dose = item.templateKey && PLAN_TEMPLATES[item.templateKey].dose;
  if (!dose) return { ...treatment, product: formatDueTitle(localization, item) };
  if (dose.series === 'foalDeworming') return treatment;
  return {
    ...treatment,
    product: t(`care:plan.vaccines.${dose.series}`),
    notes: t('care:plan.doseNumber', { number: dose.number }),
  };
}

export function formatHealthTitle({ t }: Localization, { kind, product }: Pick<Treatment, 'kind' | 'product'>): string {
  return product ?? t(`care:kinds.${kind}`);
}

/** "281 kg" or "164.5 cm". */
export function formatMetricValue({ t, formatNumber }: Localization, metric: Metric, value: number): string {
  return t(`care:measurements.values.${metric}`, { value: formatNumber(value) });
}

export function formatMeasurement(localization: Localization, measurement: Measurement): string {
  const values = METRICS.map(
    (metric) => measurement[metric] !== null && formatMetricValue(localization, metric, measurement[metric]),
  );
  return joinFacts(...values);
}

/** "+0.6 kg a day" */
export function formatDailyGain({ t, formatNumber }: Localization, gainKg: number): string {
  const gain = formatNumber(gainKg, { maximumFractionDigits: 2 });
  return t('care:foal.dailyGain', { gain: gainKg > 0 ? `+${gain}` : gain });
}

export function formatTrainingTitle({ t }: Localization, { type, customName }: TrainingRecord): string {
  return customName ?? t(`care:training.types.${type}`);
}

/** Returns null for a start without a placing. */
export function formatPlacing({ t }: Localization, { placing, placingType }: ShowResult): string | null {
  if (placing !== null && !isWin({ placingType })) return t('care:shows.placingNumber', { placing });
  return placingType === 'other' ? null : t(`care:shows.placingTypes.${placingType}`);
}
