import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { StackScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { EmptySection } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useSeasonSummary } from '@/hooks/season';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { countCoveredMares, type SeasonStatistics, type StallionRates } from '@/models/season/statistics';
import { useOpenHorse } from '@/screens/horses/useOpenHorse';
import type { RouteProps } from '@/screens/routes';

import { RatesCard } from './RatesCard';

const RULE_KEYS = ['season', 'heats', 'foals', 'pending'] as const;

function StallionCard({ rates }: { rates: StallionRates }): ReactElement {
  const { stallionId: horseId, stallionName } = rates;
  const { t } = useLocalization();
  const openHorse = useOpenHorse();
  return (
    <RatesCard
      isRaised
      title={stallionName}
      caption={t('season:statistics.mareCount', { count: countCoveredMares(rates) })}
      rates={rates}
      onPress={horseId === null ? undefined : () => openHorse(horseId, 'coverings')}
    />
  );
}

function StatisticsContent({ statistics }: { statistics: SeasonStatistics }): ReactElement {
  const { stallions, lossCount } = statistics;
  const { t } = useLocalization();
  return (
    <ScrollContent>
      <RatesCard
        title={t('season:statistics.mareCount', { count: countCoveredMares(statistics) })}
        caption={lossCount > 0 ? t('season:statistics.lossCount', { count: lossCount }) : undefined}
        rates={statistics}
      />
      <Section title={t('season:statistics.byStallion')}>
        {stallions.length === 0 && <EmptySection message={t('season:statistics.empty')} />}
        {stallions.map((rates) => (
          <StallionCard key={rates.stallionId ?? rates.stallionName} rates={rates} />
        ))}
      </Section>
      <Section title={t('season:statistics.rulesTitle')}>
        {RULE_KEYS.map((key) => (
          <AppText key={key} variant="detail" color="secondaryText">
            {t(`season:statistics.rules.${key}`)}
          </AppText>
        ))}
      </Section>
    </ScrollContent>
  );
}

export function SeasonStatisticsScreen({ route }: RouteProps<'SeasonStatistics'>): ReactElement {
  const { t } = useLocalization();
  const summaryQuery = useSeasonSummary(route.params.year);
  const { year } = summaryQuery.data?.statistics ?? route.params;
  return (
    <StackScreen title={t('season:statistics.title', { year })}>
      <QueryView query={summaryQuery}>{({ statistics }) => <StatisticsContent statistics={statistics} />}</QueryView>
    </StackScreen>
  );
}
