import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { EmptySection } from '@/components/states/EmptyState';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { BreedingHistory } from '@/models/breeding/breedingHistory';
import { countDaysBetween } from '@/models/dates';
import { useStackNavigation } from '@/screens/routes';

/** A longer gap spans a pregnancy or a winter and says nothing about her cycle. */
const MAX_SHOWN_INTERVAL_DAYS = 60;

export function CycleLog({ history: { heats, mareState } }: { history: BreedingHistory }): ReactElement {
  const { mareId } = mareState;
  const { t, formatDate } = useLocalization();
  const navigation = useStackNavigation();
  return (
    <Section
      title={t('breeding:heat.log')}
      action={{ label: t('breeding:heat.add'), onPress: () => navigation.navigate('HeatEditor', { mareId }) }}
    >
      {heats.length === 0 ? (
        <EmptySection message={t('breeding:heat.empty')} />
      ) : (
        <ListCard initialRowCount={4}>
          {heats.map((heat, index) => {
            const previousHeat = heats[index + 1];
            const count = previousHeat ? countDaysBetween(previousHeat.startDate, heat.startDate) : Infinity;
            return (
              <ListRow
                key={heat.id}
                tile={{ icon: 'heart', tone: 'accent' }}
                title={t('breeding:heat.title')}
                subtitle={joinFacts(
                  formatDate(heat.startDate),
                  count <= MAX_SHOWN_INTERVAL_DAYS && t('breeding:heat.interval', { count }),
                  heat.notes,
                )}
                onPress={() => navigation.navigate('HeatEditor', { mareId, heatId: heat.id })}
              />
            );
          })}
        </ListCard>
      )}
    </Section>
  );
}
