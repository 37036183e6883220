import { type ReactElement, useState } from 'react';

import { type Action, Button } from '@/components/controls/Button';
import { FloatingAddButton } from '@/components/controls/FloatingAddButton';
import { TabScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useYearLedger } from '@/hooks/finances';
import { useAllHorses } from '@/hooks/horses';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { getYear } from '@/models/dates';
import { findIncreasedYear } from '@/models/finances/totals';
import { useStackNavigation } from '@/screens/routes';

import { TransactionList } from './TransactionList';
import { YearActions } from './YearActions';
import { YearSummary } from './YearSummary';

export function FinancesScreen(): ReactElement {
  const { t, today } = useLocalization();
  const navigation = useStackNavigation();
  const [year, setYear] = useState(getYear(today));
  const [filterHorseId, setFilterHorseId] = useState<string | null>(null);
  // Looked up on each load, so that the filter follows a rename and ends when its horse is deleted.
  const filterHorse = useAllHorses().data?.find(({ id }) => id === filterHorseId) ?? null;
  const horseId = filterHorse?.id ?? null;
  const ledgerQuery = useYearLedger({ year, horseId });

  // A transaction saved with a date in another year would otherwise seem lost.
  const yearCounts = ledgerQuery.data?.yearCounts;
  const [previousYearCounts, setPreviousYearCounts] = useState(yearCounts);
  if (yearCounts && yearCounts !== previousYearCounts) {
    setPreviousYearCounts(yearCounts);
    if (previousYearCounts) setYear(findIncreasedYear(previousYearCounts, yearCounts) ?? year);
  }

  const addAction: Action = {
    label: t('finances:list.add'),
    onPress: () => navigation.navigate('TransactionEditor', { suggestion: { horseId } }),
  };
  const hasTransactions = yearCounts !== undefined && yearCounts.length > 0;
  const noResults = (
    <EmptyState
      icon="calendar-search"
      title={t('finances:list.noResultsTitle', { year })}
      message={
        filterHorse
          ? t('finances:list.noHorseResultsMessage', { name: filterHorse.name })
          : t('finances:list.noResultsMessage')
      }
    />
  );

  return (
    <TabScreen
      title={t('common:tabs.finances')}
      actions={hasTransactions && <YearActions year={year} yearCounts={yearCounts} onYearChange={setYear} />}
    >
      <QueryView query={ledgerQuery}>
        {({ totals, transactions }) =>
          hasTransactions ? (
            <>
              <TransactionList
                transactions={transactions}
                header={
                  <YearSummary
                    year={year}
                    totals={totals}
                    filterHorse={filterHorse}
                    onFilterChange={setFilterHorseId}
                    onYearChange={setYear}
                  />
                }
                emptyState={noResults}
              />
              <FloatingAddButton {...addAction} />
            </>
          ) : (
            <ScrollContent>
              <EmptyState
                icon="wallet-outline"
                title={t('finances:list.emptyTitle')}
                message={t('finances:list.emptyMessage')}
              >
                <Button icon="plus" {...addAction} />
              </EmptyState>
            </ScrollContent>
          )
        }
      </QueryView>
    </TabScreen>
  );
}
