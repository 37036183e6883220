import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { EmptySection } from '@/components/states/EmptyState';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { BreedingHistory } from '@/models/breeding/breedingHistory';
import { listCycleLog } from '@/models/breeding/cycleLog';
import type { HeatCycle } from '@/models/breeding/heatCycle';
import type { MareExam } from '@/models/season/mareExam';
import { useStackNavigation } from '@/screens/routes';
import { formatExamFindings } from '@/screens/season/seasonLabels';

function HeatRow({ heat, intervalDays }: { heat: HeatCycle; intervalDays: number | null }): ReactElement {
  const { t, formatDate } = useLocalization();
  const navigation = useStackNavigation();
  return (
    <ListRow
      tile={{ icon: 'heart', tone: 'accent' }}
      title={t('breeding:heat.title')}
      subtitle={joinFacts(
        formatDate(heat.startDate),
        intervalDays !== null && t('breeding:heat.interval', { count: intervalDays }),
        heat.notes,
      )}
      onPress={() => navigation.navigate('HeatEditor', { mareId: heat.mareId, heatId: heat.id })}
    />
  );
}

function ExamRow({ exam }: { exam: MareExam }): ReactElement {
  const localization = useLocalization();
  const navigation = useStackNavigation();
  return (
    <ListRow
      tile={{ icon: 'stethoscope', tone: 'info' }}
      title={localization.t('season:exam.title')}
      subtitle={joinFacts(localization.formatDate(exam.date), formatExamFindings(localization, exam))}
      onPress={() => navigation.navigate('MareExamEditor', { mareId: exam.mareId, examId: exam.id })}
    />
  );
}

export function CycleLog({ history }: { history: BreedingHistory }): ReactElement {
  const { mareId } = history.mareState;
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const entries = listCycleLog(history);
  return (
    <Section
      title={t('breeding:heat.log')}
      action={{ label: t('breeding:heat.add'), onPress: () => navigation.navigate('HeatEditor', { mareId }) }}
    >
      {entries.length === 0 ? (
        <EmptySection message={t('breeding:heat.empty')} />
      ) : (
        <ListCard initialRowCount={6}>
          {entries.map((entry) =>
            entry.type === 'heat' ? (
              <HeatRow key={entry.heat.id} heat={entry.heat} intervalDays={entry.intervalDays} />
            ) : (
              <ExamRow key={entry.exam.id} exam={entry.exam} />
            ),
          )}
        </ListCard>
      )}
      <Button
        variant="tonal"
        icon="stethoscope"
        label={t('season:exam.add')}
        onPress={() => navigation.navigate('MareExamEditor', { mareId })}
      />
    </Section>
  );
}
