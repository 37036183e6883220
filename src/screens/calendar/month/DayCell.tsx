import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { formatFullDay } from '@/i18n/calendarLabels';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { CalendarEvent } from '@/models/calendar/calendarEvent';
import { DAYS_PER_WEEK, isInFoalingWindow, summarizeDay } from '@/models/calendar/month';
import { addCalendarDays, type IsoDate } from '@/models/dates';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

import { BAND_OPACITY, CategoryDot } from './Legend';

const NUMBER_SIZE = 34;

export interface MonthGridProps {
  events: readonly CalendarEvent[];
  selectedDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

interface DayCellProps extends MonthGridProps {
  date: IsoDate;
  columnIndex: number;
}

/** One day's part of the band, rounded where the window or the week begins or ends. */
function FoalingWindowBand({ events, date, columnIndex }: DayCellProps): ReactElement {
  const { colors } = useTheme();
  const isStart = columnIndex === 0 || !isInFoalingWindow(events, addCalendarDays(date, -1));
  const isEnd = columnIndex === DAYS_PER_WEEK - 1 || !isInFoalingWindow(events, addCalendarDays(date, 1));
  const backgroundColor = colors.tones.gold.background;
  return <View style={[styles.band, isStart && styles.bandStart, isEnd && styles.bandEnd, { backgroundColor }]} />;
}

export function DayCell(props: DayCellProps): ReactElement {
  const { events, date, selectedDate, onSelectDate } = props;
  const localization = useLocalization();
  const { t, today } = localization;
  const { colors, textScale } = useTheme();
  const { eventCount, categories } = summarizeDay(events, date, today);
  const isSelected = date === selectedDate;
  const isEmphasized = isSelected || date === today;
  const size = Math.min(NUMBER_SIZE * Math.max(1, textScale), MIN_TOUCH_SIZE);
  const numberStyle = {
    minWidth: size,
    minHeight: size,
    borderColor: isEmphasized ? colors.primary : 'transparent',
    backgroundColor: isSelected ? colors.primary : 'transparent',
  };

  return (
    <Touchable
      aria-label={joinFacts(
        formatFullDay(localization, date),
        date === today && t('calendar:today'),
        eventCount > 0 && t('calendar:month.eventCount', { count: eventCount }),
      )}
      aria-selected={isSelected}
      onPress={() => onSelectDate(date)}
      style={styles.cell}
    >
      <View style={styles.numberRow}>
        {isInFoalingWindow(events, date) && <FoalingWindowBand {...props} />}
        <View style={[styles.number, numberStyle]}>
          <AppText variant={isEmphasized ? 'bodyStrong' : 'body'} color={isSelected ? 'onPrimary' : 'text'}>
            {Number(date.slice(8))}
          </AppText>
        </View>
      </View>
      <View style={styles.dots}>
        {categories.map((category) => (
          <CategoryDot key={category} category={category} size={6} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch' },
  numberRow: { alignItems: 'center' },
  number: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill, borderWidth: 1.5 },
  band: { position: 'absolute', inset: 0, opacity: BAND_OPACITY },
  bandStart: { borderTopLeftRadius: RADIUS.card, borderBottomLeftRadius: RADIUS.card },
  bandEnd: { borderTopRightRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  dots: { height: 14, flexDirection: 'row', justifyContent: 'center', gap: 2, paddingTop: 2 },
});
