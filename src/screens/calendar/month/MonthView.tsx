import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipScroller } from '@/components/controls/Chip';
import { FloatingAddButton } from '@/components/controls/FloatingAddButton';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { ListCardSegment } from '@/components/lists/ListCard';
import { FLASH_LIST_PROPS } from '@/components/lists/RecordList';
import { EmptySection } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useMonthEvents } from '@/hooks/calendar';
import { useLinkedHorse } from '@/hooks/horses';
import { formatFullDay } from '@/i18n/calendarLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type CalendarEvent, getEventKey } from '@/models/calendar/calendarEvent';
import { listCalendarHorses } from '@/models/calendar/calendarHorses';
import { getMonth, selectDayEvents } from '@/models/calendar/month';
import type { IsoDate } from '@/models/dates';
import type { HorseSummary } from '@/models/horses/horse';
import { HorsePickerSheet } from '@/screens/horses/HorsePickerSheet';
import { useStackNavigation } from '@/screens/routes';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { EventRow } from '../EventRow';
import { ReminderNotice } from '../ReminderNotice';
import { Legend } from './Legend';
import { MonthCard } from './MonthCard';

interface MonthViewProps {
  selectedDate: IsoDate;
  filterHorseId: string | undefined;
  onSelectDate: (date: IsoDate) => void;
  onFilterChange: (horseId: string | undefined) => void;
}

function HorseFilter({
  horse,
  onChange,
}: {
  horse: HorseSummary | null;
  onChange: MonthViewProps['onFilterChange'];
}): ReactElement {
  const { t } = useLocalization();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Chip
        hasMenu
        label={horse?.name ?? t('calendar:month.allHorses')}
        isSelected={horse !== null}
        onPress={() => setIsPickerOpen(true)}
      />
      {horse && <Chip label={t('calendar:month.allHorses')} onPress={() => onChange(undefined)} />}
      {isPickerOpen && (
        <HorsePickerSheet
          title={t('calendar:month.filterByHorse')}
          selectedId={horse?.id ?? null}
          selectCandidates={listCalendarHorses}
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function MonthView({ selectedDate, filterHorseId, onSelectDate, onFilterChange }: MonthViewProps): ReactElement {
  const localization = useLocalization();
  const { t, today } = localization;
  const { isCompact } = useTheme();
  const navigation = useStackNavigation();
  const eventsQuery = useMonthEvents(getMonth(selectedDate));
  const filterHorse = useLinkedHorse(filterHorseId);
  const emptyMessage = filterHorse
    ? t('calendar:month.emptyDayForHorse', { name: filterHorse.name })
    : t('calendar:month.emptyDay');

  function renderMonth(monthEvents: CalendarEvent[]): ReactElement {
    const events = filterHorse ? monthEvents.filter(({ horseId }) => horseId === filterHorse.id) : monthEvents;
    const dayEvents = selectDayEvents(events, selectedDate);
    const header = (
      <Column>
        <ReminderNotice />
        <ChipScroller>
          <Chip icon="calendar-today" label={t('calendar:today')} onPress={() => onSelectDate(today)} />
          <HorseFilter horse={filterHorse} onChange={onFilterChange} />
        </ChipScroller>
        <MonthCard events={events} selectedDate={selectedDate} onSelectDate={onSelectDate} />
        <Section title={formatFullDay(localization, selectedDate)} />
      </Column>
    );
    return (
      <>
        <FlashList
          {...FLASH_LIST_PROPS}
          data={dayEvents}
          keyExtractor={getEventKey}
          renderItem={({ item, index }) => (
            <ListCardSegment isFirst={index === 0} isLast={index === dayEvents.length - 1}>
              <EventRow event={item} date={selectedDate} />
            </ListCardSegment>
          )}
          ListHeaderComponent={header}
          // While another month loads, `events` are still those of the previous one.
          ListEmptyComponent={eventsQuery.isPlaceholderData ? null : <EmptySection message={emptyMessage} />}
          // Inside the month card, a compact layout's legend would push the day list off the screen.
          ListFooterComponent={isCompact ? <Legend /> : null}
          ListFooterComponentStyle={styles.footer}
        />
        <FloatingAddButton
          label={t('calendar:editor.add')}
          onPress={() => navigation.navigate('ManualEventEditor', { date: selectedDate, horseId: filterHorse?.id })}
        />
      </>
    );
  }

  return <QueryView query={eventsQuery}>{renderMonth}</QueryView>;
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.lg },
});
