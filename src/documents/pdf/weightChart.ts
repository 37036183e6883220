import { formatMetricValue } from '@/i18n/careLabels';
import type { Localization } from '@/i18n/localization';
import type { FoalOverview } from '@/models/care/foalOverview';
import { calculateGrowthBand } from '@/models/care/growth';
import { calculateChartScale } from '@/models/chartScale';
import { addCalendarDays, countDaysBetween } from '@/models/dates';
import { LIGHT_PALETTE as colors } from '@/theme/palette';

import { buildHtml, type Html } from './html';

const VIEW_BOX = { width: 510, height: 150 };
const PLOT = { left: 40, right: 478, top: 8, bottom: 130 };
const MIN_DAY_COUNT = 14;
const MIN_SPAN_KG = 20;
const DATE_TICK_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

/** Renders the weights over the reference band, or nothing for a foal without weights. */
export function renderWeightChart(localization: Localization, overview: FoalOverview): Html | null {
  const { t, formatDate } = localization;
  const { weights, birthDate, matureWeightKg } = overview;
  const [firstWeight] = weights;
  if (!firstWeight) return null;

  const startDate = birthDate ?? firstWeight.date;
  const points = weights.map(({ date, value }) => ({ day: countDaysBetween(startDate, date), value }));
  const dayCount = Math.max(MIN_DAY_COUNT, ...points.map(({ day }) => day));
  const hasReference = birthDate !== null && matureWeightKg !== null;
  const band = hasReference ? calculateGrowthBand(matureWeightKg, dayCount) : [];
  const bandOutline = [
    ...band.map(({ time, high }) => ({ day: time, value: high })),
    ...band.map(({ time, low }) => ({ day: time, value: low })).reverse(),
  ];
  const { min, max, ticks } = calculateChartScale(
    [...points, ...bandOutline].map(({ value }) => value),
    MIN_SPAN_KG,
  );

  const getX = (day: number): number => PLOT.left + (day / dayCount) * (PLOT.right - PLOT.left);
  const getY = (value: number): number => PLOT.bottom - ((value - min) / (max - min)) * (PLOT.bottom - PLOT.top);
  const formatPoints = (list: typeof points): string =>
    list.map(({ day, value }) => `${getX(day)},${getY(value)}`).join(' ');
  const formatWeight = (value: number): string => formatMetricValue(localization, 'weightKg', value);

  const weightTicks = ticks.map(
    (tick) => buildHtml`
      <path d="M${PLOT.left} ${getY(tick)} H${PLOT.right}" stroke="${colors.divider}" stroke-width="0.5"/>
      <text x="${PLOT.left}" y="${getY(tick)}" dx="-7" dy="3" text-anchor="end">${formatWeight(tick)}</text>`,
  );
  const dateTicks = DATE_TICK_FRACTIONS.map((fraction) => {
    const day = Math.round(fraction * dayCount);
    const label = formatDate(addCalendarDays(startDate, day));
    return buildHtml`<text x="${getX(day)}" y="${PLOT.bottom}" dy="14" text-anchor="middle">${label}</text>`;
  });
  const markers = points.map(({ day, value }) => buildHtml`<circle cx="${getX(day)}" cy="${getY(value)}" r="2.5"/>`);

  return buildHtml`
    <section class="unbroken">
      <h2>${t('documents:record.growth')}</h2>
      <svg class="chart" viewBox="0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}">
        <polygon points="${formatPoints(bandOutline)}" fill="${colors.tones.success.background}"/>
        <g font-size="8" fill="${colors.secondaryText}">${weightTicks}${dateTicks}</g>
        <polyline points="${formatPoints(points)}" fill="none" stroke="${colors.primary}" stroke-width="1.5"/>
        <g fill="${colors.primary}">${markers}</g>
      </svg>
      <p class="caption">${hasReference && t('care:foal.reference', { weight: formatWeight(matureWeightKg) })}</p>
    </section>`;
}
