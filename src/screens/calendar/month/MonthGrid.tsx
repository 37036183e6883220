import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { AppText } from '@/components/AppText';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { DAYS_PER_WEEK, getMonth } from '@/models/calendar/month';
import { addCalendarDays, getLocalNoon } from '@/models/dates';
import { createRequiredContext } from '@/services/createRequiredContext';
import { useServices } from '@/services/Services';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { DayCell, type MonthGridProps } from './DayCell';

const REFERENCE_SUNDAY = '2023-01-01';
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  'stylesheet.calendar.main': { container: {}, week: { flexDirection: 'row' } },
};

// The library passes its own props only, so the days and the header get theirs from a context.
const [GridContext, useGrid] = createRequiredContext<MonthGridProps & { firstWeekday: number }>('GridContext');

function WeekdayHeader(): ReactElement {
  const { formatDateFields } = useLocalization();
  const { isCompact } = useTheme();
  const { firstWeekday } = useGrid();
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_date, index) =>
    addCalendarDays(REFERENCE_SUNDAY, firstWeekday + index),
  );
  return (
    <View style={styles.weekdays}>
      {dates.map((date) => (
        <AppText key={date} variant="caption" color="secondaryText" align="center" style={styles.weekday}>
          {formatDateFields(date, { weekday: isCompact ? 'narrow' : 'short' })}
        </AppText>
      ))}
    </View>
  );
}

function GridDay({ date }: { date?: DateData }): ReactElement | null {
  const { firstWeekday, ...gridProps } = useGrid();
  if (!date) return null;
  const columnIndex = (getLocalNoon(date.dateString).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return <DayCell {...gridProps} date={date.dateString} columnIndex={columnIndex} />;
}

export function MonthGrid(props: MonthGridProps): ReactElement {
  const { firstWeekday } = useServices().appInfo.getDeviceLocale();
  return (
    <GridContext value={{ ...props, firstWeekday }}>
      <Calendar
        // `current` is read on mount only. Updating `initialDate` instead would announce the month in English.
        key={getMonth(props.selectedDate)}
        current={props.selectedDate}
        firstDay={firstWeekday}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={GridDay}
        theme={CALENDAR_THEME}
      />
    </GridContext>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.xs },
  weekday: { flex: 1 },
});
