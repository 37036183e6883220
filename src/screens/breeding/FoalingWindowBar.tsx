import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useLocalization } from '@/i18n/LocalizationProvider';
import {
  calculateFoalingDates,
  FOALING_WINDOW_END_DAY,
  FOALING_WINDOW_START_DAY,
  GESTATION_DAYS,
} from '@/models/breeding/gestation';
import { countDaysBetween, type IsoDate } from '@/models/dates';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

// The bar is not to scale: the 40-day window takes 40% of it, so that each day inside it is a visible step.
const WINDOW_START_PERCENT = 54;
const MARKER_SIZE = 20;

function getOffset(day: number): DimensionValue {
  const percent =
    day <= FOALING_WINDOW_START_DAY
      ? (day / FOALING_WINDOW_START_DAY) * WINDOW_START_PERCENT
      : WINDOW_START_PERCENT + day - FOALING_WINDOW_START_DAY;
  return `${Math.min(98, Math.max(2, percent))}%`;
}

export function FoalingWindowBar({ startDate }: { startDate: IsoDate }): ReactElement {
  const { t, today, formatDate } = useLocalization();
  const { colors, isCompact } = useTheme();
  const { dueDate, windowStartDate, windowEndDate } = calculateFoalingDates(startDate);
  const todayOffset = getOffset(countDaysBetween(startDate, today));
  const windowWidth: DimensionValue = `${FOALING_WINDOW_END_DAY - FOALING_WINDOW_START_DAY}%`;
  const dates = [
    { label: t('breeding:pregnancy.windowStart'), date: windowStartDate },
    { label: t('breeding:pregnancy.dueDate'), date: dueDate },
    { label: t('breeding:pregnancy.windowEnd'), date: windowEndDate },
  ];

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bar}>
        <View style={[styles.track, { backgroundColor: colors.divider }]}>
          <View
            style={[
              styles.fill,
              { left: getOffset(FOALING_WINDOW_START_DAY), width: windowWidth, backgroundColor: colors.ochre },
            ]}
          />
          <View style={[styles.fill, { width: todayOffset, backgroundColor: colors.primary }]} />
        </View>
        <View style={[styles.dueTick, { left: getOffset(GESTATION_DAYS), backgroundColor: colors.text }]} />
        <View
          style={[
            styles.todayMarker,
            { left: todayOffset, backgroundColor: colors.primary, borderColor: colors.raisedCard },
          ]}
        />
      </View>
      <View style={[styles.dates, !isCompact && styles.dateRow]}>
        {dates.map(({ label, date }) => (
          <View key={label} accessible aria-label={`${label}: ${formatDate(date)}`} style={styles.date}>
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
            <AppText variant={date === dueDate ? 'labelStrong' : 'detail'}>{formatDate(date)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  bar: { height: MARKER_SIZE, justifyContent: 'center' },
  track: { height: 10, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0 },
  dueTick: { position: 'absolute', width: 3, height: MARKER_SIZE, marginLeft: -1.5, borderRadius: RADIUS.pill },
  todayMarker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
  },
  dates: { gap: SPACING.sm },
  dateRow: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  date: { flexShrink: 1 },
});
