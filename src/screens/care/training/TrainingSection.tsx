import type { ReactElement } from 'react';

import { StatisticsCard } from '@/components/charts/StatisticsCard';
import type { TonedIcon } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { QueryView } from '@/components/states/QueryView';
import { useTrainingRecords } from '@/hooks/care';
import { formatTrainingTitle } from '@/i18n/careLabels';
import { formatMinutes } from '@/i18n/durationLabels';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { calculateMonthTotal, type TrainingRecord } from '@/models/care/trainingRecord';
import type { Horse } from '@/models/horses/horse';
import { useStackNavigation } from '@/screens/routes';

import { EmptyHistory, HistoryList } from '../HistoryList';
import { NotesPreview } from '../NotesPreview';

const TRAINING_ICONS: Record<TrainingRecord['type'], TonedIcon> = {
  lunging: { icon: 'rotate-360', tone: 'info' },
  riding: { icon: 'horse-human', tone: 'success' },
  driving: { icon: 'ship-wheel', tone: 'warning' },
  groundwork: { icon: 'walk', tone: 'accent' },
  other: { icon: 'star-outline', tone: 'neutral' },
};

function TrainingView({ horseId, records }: { horseId: string; records: TrainingRecord[] }): ReactElement {
  const localization = useLocalization();
  const { t, today, formatDate, formatNumber } = localization;
  const navigation = useStackNavigation();
  const openEditor = (recordId?: string): void => navigation.navigate('TrainingEditor', { horseId, recordId });
  const addAction = { label: t('care:training.add'), onPress: openEditor };

  if (records.length === 0) {
    return (
      <EmptyHistory
        icon="horse-human"
        title={t('care:training.emptyTitle')}
        message={t('care:training.emptyMessage')}
        addAction={addAction}
      />
    );
  }
  const { sessionCount, totalMinutes } = calculateMonthTotal(records, today);
  const figures = [
    { label: t('care:training.monthTime'), value: formatMinutes(localization, totalMinutes) },
    { label: t('care:training.monthSessions'), value: formatNumber(sessionCount) },
  ];
  return (
    <HistoryList
      summary={<StatisticsCard figures={figures} />}
      items={records}
      addAction={addAction}
      renderRow={(record) => (
        <ListRow
          tile={TRAINING_ICONS[record.type]}
          title={formatTrainingTitle(localization, record)}
          subtitle={joinFacts(
            formatDate(record.date),
            record.durationMin !== null && formatMinutes(localization, record.durationMin),
          )}
          onPress={() => openEditor(record.id)}
        >
          <NotesPreview notes={record.notes} />
        </ListRow>
      )}
    />
  );
}

export function TrainingSection({ horse }: { horse: Horse }): ReactElement {
  return (
    <QueryView query={useTrainingRecords(horse.id)}>
      {(records) => <TrainingView horseId={horse.id} records={records} />}
    </QueryView>
  );
}
