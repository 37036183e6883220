import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/controls/Chip';
import { FloatingAddButton } from '@/components/controls/FloatingAddButton';
import { Section } from '@/components/layout/Section';
import { Column, Row } from '@/components/layout/Stack';
import { RecordList } from '@/components/lists/RecordList';
import { EmptySection } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useMonthEvents } from '@/hooks/calendar';
import { useLinkedHorse } from '@/hooks/horses';
import { formatEventDetail, formatEventTitle, formatFullDay } from '@/i18n/calendarLabels';
import { formatDueStatus } from '@/i18n/careLabels';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type CalendarEvent, getEventKey, isEventOverdue } from '@/models/calendar/calendarEvent';
import { listCalendarHorses } from '@/models/calendar/calendarHorses';
import { getMonth, selectDayEvents } from '@/models/calendar/month';
import type { IsoDate } from '@/models/dates';
import type { HorseSummary } from '@/models/horses/horse';
import { HorsePickerSheet } from '@/screens/horses/HorsePickerSheet';
import { useStackNavigation } from '@/screens/routes';

import { EventRow } from '../EventRow';
import { ReminderNotice } from '../ReminderNotice';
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

function DayEventRow({ event, date }: { event: CalendarEvent; date: IsoDate }): ReactElement {
  const localization = useLocalization();
  const detail = isEventOverdue(event, localization.today)
    ? formatDueStatus(localization, event.date)
    : formatEventDetail(localization, event, date);
  return (
    <EventRow
      event={event}
      title={formatEventTitle(localization, event, date)}
      subtitle={joinFacts(event.horseName, detail)}
    />
  );
}

export function MonthView({ selectedDate, filterHorseId, onSelectDate, onFilterChange }: MonthViewProps): ReactElement {
  const localization = useLocalization();
  const { t, today } = localization;
  const navigation = useStackNavigation();
  const eventsQuery = useMonthEvents(getMonth(selectedDate));
  const filterHorse = useLinkedHorse(filterHorseId);
  const emptyMessage = filterHorse
    ? t('calendar:month.emptyDayForHorse', { name: filterHorse.name })
    : t('calendar:month.emptyDay');

  function renderMonth(monthEvents: CalendarEvent[]): ReactElement {
    const events = filterHorse ? monthEvents.filter(({ horseId }) => horseId === filterHorse.id) : monthEvents;
    const header = (
      <Column>
        <ReminderNotice />
        <Row>
          <HorseFilter horse={filterHorse} onChange={onFilterChange} />
          <Chip icon="calendar-today" label={t('calendar:today')} onPress={() => onSelectDate(today)} />
        </Row>
        <MonthCard events={events} selectedDate={selectedDate} onSelectDate={onSelectDate} />
        <Section title={formatFullDay(localization, selectedDate)} />
      </Column>
    );
    return (
      <>
        <RecordList
          header={header}
          items={selectDayEvents(events, selectedDate).map((event) => ({ id: getEventKey(event), event }))}
          renderRow={({ event }) => <DayEventRow event={event} date={selectedDate} />}
          // While another month loads, `events` are still those of the previous one.
          emptyState={eventsQuery.isPlaceholderData ? undefined : <EmptySection message={emptyMessage} />}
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
