import { type ReactElement, useMemo, useState } from 'react';

import { FilterChip } from '@/components/controls/FilterChip';
import { createOptions } from '@/components/controls/option';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { EmptySection } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useHealthOverview } from '@/hooks/care';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { DueItem } from '@/models/care/dueItem';
import { HEALTH_KINDS, type HealthKind, type HealthRecord } from '@/models/care/healthRecord';
import type { Horse } from '@/models/horses/horse';
import { ReminderNotice } from '@/screens/calendar/ReminderNotice';
import { useStackNavigation } from '@/screens/routes';

import { DueItemRow } from '../due/DueItemRow';
import { EmptyHistory, HistoryList } from '../HistoryList';
import { HealthRecordRow } from './HealthRecordRow';

const INITIAL_DUE_ROW_COUNT = 4;

function DueItemSection({ dueItems }: { dueItems: readonly DueItem[] }): ReactElement {
  const { t } = useLocalization();
  return (
    <Section title={t('care:due.title')}>
      {dueItems.length > 0 && <ReminderNotice />}
      {dueItems.length === 0 ? (
        <EmptySection message={t('care:due.empty')} />
      ) : (
        <ListCard initialRowCount={INITIAL_DUE_ROW_COUNT}>
          {dueItems.map((item) => (
            <DueItemRow key={item.id} item={item} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

interface HealthViewProps {
  horse: Horse;
  dueItems: readonly DueItem[];
  records: readonly HealthRecord[];
}

function HealthView({ horse, dueItems, records }: HealthViewProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const [kindFilter, setKindFilter] = useState<HealthKind | null>(null);
  const visibleRecords = useMemo(
    () => records.filter(({ kind }) => kindFilter === null || kind === kindFilter),
    [kindFilter, records],
  );
  const hasReminders = horse.archiveDate === null && !horse.isPedigreeOnly;
  const addAction = {
    label: t('care:health.add'),
    onPress: (): void => navigation.navigate('HealthEditor', { horseId: horse.id, kind: kindFilter }),
  };

  if (records.length === 0 && dueItems.length === 0) {
    return (
      <EmptyHistory
        icon="stethoscope"
        title={t('care:health.emptyTitle')}
        message={t('care:health.emptyMessage')}
        addAction={addAction}
      />
    );
  }
  return (
    <HistoryList
      summary={hasReminders && <DueItemSection dueItems={dueItems} />}
      items={visibleRecords}
      renderRow={(record) => <HealthRecordRow record={record} />}
      addAction={addAction}
      filter={
        <FilterChip
          label={t('care:fields.type')}
          options={createOptions(HEALTH_KINDS, (kind) => t(`care:kinds.${kind}`))}
          value={kindFilter}
          onChange={setKindFilter}
        />
      }
      emptyState={<EmptySection message={kindFilter ? t('care:health.noMatches') : t('care:health.noHistory')} />}
    />
  );
}

export function HealthSection({ horse }: { horse: Horse }): ReactElement {
  return (
    <QueryView query={useHealthOverview(horse.id)}>
      {(overview) => <HealthView horse={horse} {...overview} />}
    </QueryView>
  );
}
