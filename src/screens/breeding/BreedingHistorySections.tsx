import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { EmptySection } from '@/components/states/EmptyState';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type BreedingHistory, listPastPregnancies, type PastPregnancy } from '@/models/breeding/breedingHistory';
import { useStackNavigation } from '@/screens/routes';

import { COVERING_STATUS_ICONS, CoveringRow } from './CoveringRow';
import { CycleLog } from './CycleLog';

function PastPregnancyRow({ covering, result, endDate, lengthDays }: PastPregnancy): ReactElement {
  const { t, formatDate } = useLocalization();
  const navigation = useStackNavigation();
  return (
    <ListRow
      tile={result === 'liveFoal' ? COVERING_STATUS_ICONS.foaled : COVERING_STATUS_ICONS.pregnancyLoss}
      title={result === 'liveFoal' ? (covering.foalNames ?? '') : t(`breeding:past.${result}`)}
      subtitle={joinFacts(formatDate(endDate), t('breeding:past.length', { count: lengthDays }), covering.stallionName)}
      onPress={() => navigation.push('CoveringDetail', { coveringId: covering.id })}
    />
  );
}

export function BreedingHistorySections({ history }: { history: BreedingHistory }): ReactElement {
  const { coverings, mareState } = history;
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const pastPregnancies = listPastPregnancies(coverings);
  const addCovering = (): void => navigation.navigate('CoveringEditor', { mareId: mareState.mareId });
  return (
    <>
      <Section title={t('breeding:covering.list')} action={{ label: t('breeding:covering.add'), onPress: addCovering }}>
        {coverings.length === 0 ? (
          <EmptySection message={t('breeding:covering.empty')} />
        ) : (
          <ListCard initialRowCount={4}>
            {coverings.map((covering) => (
              <CoveringRow key={covering.id} covering={covering} title={covering.stallionName ?? ''} />
            ))}
          </ListCard>
        )}
      </Section>
      <CycleLog history={history} />
      {pastPregnancies.length > 0 && (
        <Section title={t('breeding:past.title')}>
          <ListCard>
            {pastPregnancies.map((pregnancy) => (
              <PastPregnancyRow key={pregnancy.covering.id} {...pregnancy} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
