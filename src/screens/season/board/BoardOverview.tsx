import type { ReactElement } from 'react';

import { Column } from '@/components/layout/Stack';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { getYear } from '@/models/dates';
import type { SeasonSummary } from '@/models/season/seasonSummary';
import { useStackNavigation } from '@/screens/routes';

import { RatesCard } from '../RatesCard';
import { TimelineLegend } from './Timeline';

/** The season's results and the legend. They fill a compact screen, so there they follow the mares. */
export function BoardOverview({ summary: { year, statistics } }: { summary: SeasonSummary }): ReactElement {
  const { t, today } = useLocalization();
  const navigation = useStackNavigation();
  return (
    <Column>
      {statistics.stallions.length > 0 && (
        <RatesCard
          title={t('season:statistics.title', { year: statistics.year })}
          caption={t('season:statistics.byStallion')}
          rates={statistics}
          onPress={() => navigation.navigate('SeasonStatistics', { year: statistics.year })}
        />
      )}
      <TimelineLegend hasToday={year === getYear(today)} />
    </Column>
  );
}
