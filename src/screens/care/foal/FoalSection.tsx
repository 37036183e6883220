import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/lists/ListRow';
import { RecordList } from '@/components/lists/RecordList';
import { EmptySection } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useFoalOverview } from '@/hooks/care';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { FoalOverview } from '@/models/care/foalOverview';
import type { HorseDetail } from '@/models/horses/horseDetail';
import { useStackNavigation } from '@/screens/routes';
import { FoalSaleControls } from '@/screens/sales/FoalSaleControls';

import { PlanSection } from '../plan/PlanSection';
import { BirthDetails } from './BirthDetails';
import { DefaultPlanCard } from './DefaultPlanCard';
import { GrowthCard } from './GrowthCard';

function FoalView({ foal, overview }: { foal: HorseDetail; overview: FoalOverview }): ReactElement {
  const { birthDate, planItems, handlingNotes } = overview;
  const { t, formatDate } = useLocalization();
  const navigation = useStackNavigation();
  const openNote = (recordId?: string): void =>
    navigation.navigate('HandlingNoteEditor', { horseId: foal.id, recordId });

  const header = (
    <Column>
      <FoalSaleControls horse={foal} />
      <GrowthCard foal={foal} overview={overview} />
      <PlanSection title={t('care:plan.foalTitle')} items={planItems} owner={{ horseId: foal.id, coveringId: null }}>
        {planItems.every(({ templateKey }) => templateKey === null) && (
          <DefaultPlanCard foalId={foal.id} hasBirthDate={birthDate !== null} />
        )}
      </PlanSection>
      <BirthDetails foal={foal} overview={overview} />
      <Section title={t('care:handling.title')} action={{ label: t('care:handling.add'), onPress: openNote }} />
    </Column>
  );
  return (
    <RecordList
      header={header}
      items={handlingNotes}
      emptyState={<EmptySection message={t('care:handling.empty')} />}
      renderRow={({ id, date, text }) => (
        <ListRow title={formatDate(date)} subtitle={text} subtitleColor="text" onPress={() => openNote(id)} />
      )}
    />
  );
}

export function FoalSection({ horse }: { horse: HorseDetail }): ReactElement {
  return (
    <QueryView query={useFoalOverview(horse.id)}>
      {(overview) => <FoalView foal={horse} overview={overview} />}
    </QueryView>
  );
}
