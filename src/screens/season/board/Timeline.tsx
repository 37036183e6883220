import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { DateRange, IsoDate } from '@/models/dates';
import { getAxisPercent, listAxisMonths, type TimelineMark } from '@/models/season/timeline';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { describeTimeline } from '../seasonLabels';
import { MarkShape, type ShapeKind } from './MarkShape';

const LEGEND_KINDS: ShapeKind[] = [
  'heat',
  'covering',
  'unconfirmed',
  'gestation',
  'window',
  'foaling',
  'loss',
  'today',
];
const MONTHS_PER_QUARTER = 3;
const POINT_WIDTH = 24;

function getOffset(axis: DateRange, date: IsoDate): DimensionValue {
  return `${getAxisPercent(axis, date)}%`;
}

function PositionedMark({
  axis,
  kind,
  startDate,
  endDate,
}: DateRange & { axis: DateRange; kind: ShapeKind }): ReactElement {
  const width: DimensionValue = `${getAxisPercent(axis, endDate) - getAxisPercent(axis, startDate)}%`;
  return (
    <View style={[styles.mark, { left: getOffset(axis, startDate), width }, startDate === endDate && styles.point]}>
      <MarkShape kind={kind} />
    </View>
  );
}

export function Timeline({ axis, marks }: { axis: DateRange; marks: readonly TimelineMark[] }): ReactElement {
  const localization = useLocalization();
  const { today } = localization;
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={describeTimeline(localization, marks)}
      style={[styles.track, { backgroundColor: colors.card }]}
    >
      {listAxisMonths(axis)
        .slice(1)
        .map((month) => (
          <View
            key={month}
            style={[styles.gridLine, { left: getOffset(axis, month), backgroundColor: colors.raisedCard }]}
          />
        ))}
      {marks.map((mark, index) => (
        <PositionedMark key={index} axis={axis} {...mark} />
      ))}
      {today <= axis.endDate && <PositionedMark axis={axis} kind="today" startDate={today} endDate={today} />}
    </View>
  );
}

/** Labels each month with its initial, or in a compact layout each quarter with its first month. */
export function MonthAxis({ axis }: { axis: DateRange }): ReactElement {
  const { today, formatDateFields } = useLocalization();
  const { colors, isCompact } = useTheme();
  const months = listAxisMonths(axis);
  const step = isCompact ? MONTHS_PER_QUARTER : 1;
  // The axis ends with December, so any incomplete quarter is at its start.
  const skippedCount = months.length % step;
  return (
    <View aria-hidden style={styles.axis}>
      <View style={{ flex: skippedCount }} />
      {months
        .filter((_, index) => index % step === skippedCount)
        .map((month) => {
          const isCurrent = !isCompact && today.startsWith(month.slice(0, 7));
          return (
            <AppText
              key={month}
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={isCurrent ? 'background' : 'secondaryText'}
              align={isCompact ? undefined : 'center'}
              numberOfLines={1}
              style={[styles.month, { flex: step }, isCurrent && { backgroundColor: colors.text }]}
            >
              {formatDateFields(month, { month: isCompact ? 'short' : 'narrow' })}
            </AppText>
          );
        })}
    </View>
  );
}

export function TimelineLegend({ hasToday }: { hasToday: boolean }): ReactElement {
  const { t } = useLocalization();
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_KINDS.filter((kind) => hasToday || kind !== 'today').map((kind) => (
        <View key={kind} style={styles.legendItem}>
          <View style={styles.swatch}>
            <MarkShape kind={kind} />
          </View>
          <AppText variant="caption" color="secondaryText">
            {t(`season:marks.${kind}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 30, borderRadius: 8 },
  gridLine: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  mark: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
  point: { width: POINT_WIDTH, marginLeft: -POINT_WIDTH / 2 },
  axis: { flexDirection: 'row' },
  month: { borderRadius: 8, paddingVertical: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: SPACING.xs },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 18, height: 22, alignItems: 'center', justifyContent: 'center' },
});
