import type { ReactElement } from 'react';

import { StatisticsCard } from '@/components/charts/StatisticsCard';
import { QueryView } from '@/components/states/QueryView';
import { useShowResults } from '@/hooks/care';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { isWin, type ShowResult } from '@/models/care/showResult';
import type { Horse } from '@/models/horses/horse';
import { useStackNavigation } from '@/screens/routes';

import { EmptyHistory, HistoryList } from '../HistoryList';
import { ShowResultRow } from './ShowResultRow';

function ShowsView({ horseId, results }: { horseId: string; results: ShowResult[] }): ReactElement {
  const { t, formatNumber } = useLocalization();
  const navigation = useStackNavigation();
  const addAction = {
    label: t('care:shows.add'),
    onPress: (): void => navigation.navigate('ShowResultEditor', { horseId }),
  };

  if (results.length === 0) {
    return (
      <EmptyHistory
        icon="seal"
        title={t('care:shows.emptyTitle')}
        message={t('care:shows.emptyMessage')}
        addAction={addAction}
      />
    );
  }
  const placedCount = results.filter(({ placingType }) => placingType === 'placed').length;
  const figures = [
    { label: t('care:shows.startTotal'), value: formatNumber(results.length) },
    { label: t('care:shows.winTotal'), value: formatNumber(results.filter(isWin).length) },
    { label: t('care:shows.placedTotal'), value: formatNumber(placedCount) },
  ];
  return (
    <HistoryList
      summary={<StatisticsCard figures={figures} />}
      items={results}
      addAction={addAction}
      renderRow={(result) => <ShowResultRow result={result} />}
    />
  );
}

export function ShowsSection({ horse }: { horse: Horse }): ReactElement {
  return (
    <QueryView query={useShowResults(horse.id)}>
      {(results) => <ShowsView horseId={horse.id} results={results} />}
    </QueryView>
  );
}
