import type { ReactElement } from 'react';

import type { TonedIcon } from '@/components/IconTile';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import type { Translate } from '@/i18n/createI18n';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { CoveringDetail } from '@/models/breeding/breedingHistory';
import { getGestationStartDate } from '@/models/breeding/gestation';
import type { PregnancyNote } from '@/models/breeding/pregnancyNote';
import { compareDates, countDaysBetween, type IsoDate } from '@/models/dates';
import { type StackNavigation, useStackNavigation } from '@/screens/routes';

import { COVERING_STATUS_ICONS } from './CoveringRow';

interface TimelineEntry {
  key: string;
  date: IsoDate;
  tile: TonedIcon;
  title: string;
  detail?: string | null;
  onPress?: () => void;
}

function listCoveringEntries(t: Translate, navigation: StackNavigation, covering: CoveringDetail): TimelineEntry[] {
  const { id: coveringId, mareId, confirmedDate, closedDate, closeReason, foalingId, donorMareName } = covering;
  const entries: TimelineEntry[] = [
    {
      key: 'covering',
      date: covering.date,
      tile: COVERING_STATUS_ICONS.unknown,
      title: t('breeding:timeline.covered', { stallion: covering.stallionName }),
      detail: joinFacts(
        t(`breeding:methods.${covering.method}`),
        donorMareName && t('breeding:timeline.donor', { name: donorMareName }),
        covering.notes,
      ),
      onPress: () => navigation.navigate('CoveringEditor', { mareId, coveringId }),
    },
  ];
  if (confirmedDate) {
    entries.push({
      key: 'confirmed',
      date: confirmedDate,
      tile: { icon: 'check-decagram', tone: 'success' },
      title: t('breeding:timeline.confirmed'),
      // A closed pregnancy's confirmation date is corrected after undoing its outcome.
      onPress: closedDate
        ? undefined
        : () => navigation.navigate('OutcomeEditor', { coveringId, outcome: 'confirmed' }),
    });
  }
  if (closedDate && closeReason && closeReason !== 'sameHeat') {
    entries.push({
      key: 'closed',
      date: closedDate,
      tile: COVERING_STATUS_ICONS[closeReason],
      title: t(`breeding:status.${closeReason}`),
      detail: covering.closeNote,
      onPress: () => navigation.navigate('OutcomeEditor', { coveringId, outcome: closeReason }),
    });
  }
  if (closedDate && foalingId) {
    entries.push({
      key: 'foaled',
      date: closedDate,
      tile: COVERING_STATUS_ICONS.foaled,
      title: t('breeding:status.foaled'),
      detail: covering.foalNames ?? t('breeding:past.stillbirth'),
      onPress: () => navigation.navigate('Foaling', { foalingId }),
    });
  }
  return entries;
}

export function PregnancyTimeline({
  covering,
  notes,
}: {
  covering: CoveringDetail;
  notes: PregnancyNote[];
}): ReactElement {
  const { t, formatDate } = useLocalization();
  const navigation = useStackNavigation();
  const openNote = (noteId?: string): void =>
    navigation.navigate('PregnancyNoteEditor', { coveringId: covering.id, noteId });
  const noteEntries = notes.map(({ id, date, text }): TimelineEntry => ({
    key: id,
    date,
    tile: { icon: 'note-text-outline', tone: 'info' },
    title: t('breeding:note.title'),
    detail: text,
    onPress: () => openNote(id),
  }));
  const entries = [...listCoveringEntries(t, navigation, covering), ...noteEntries]
    .sort((first, second) => compareDates(first.date, second.date))
    .reverse();

  return (
    <Section title={t('breeding:timeline.title')} action={{ label: t('breeding:note.add'), onPress: openNote }}>
      <ListCard initialRowCount={6}>
        {entries.map(({ key, date, detail, ...rowProps }) => {
          const day = countDaysBetween(getGestationStartDate(covering), date);
          return (
            <ListRow
              key={key}
              {...rowProps}
              subtitle={joinFacts(formatDate(date), day > 0 && t('breeding:timeline.day', { day }), detail)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
