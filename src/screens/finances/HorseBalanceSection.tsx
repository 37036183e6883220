import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { EmptySection } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useHorseLedger } from '@/hooks/finances';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { HorseDetail } from '@/models/horses/horseDetail';
import { useStackNavigation } from '@/screens/routes';

import { BalanceCard } from './BalanceCard';
import { TransactionRow } from './TransactionRow';

const INITIAL_ROW_COUNT = 3;

/** The horse's balance over all years. A horse outside the stable shows it only once it has a transaction. */
export function HorseBalanceSection({ horse }: { horse: HorseDetail }): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const ledgerQuery = useHorseLedger(horse.id);
  if ((horse.isExternal || horse.isPedigreeOnly) && !ledgerQuery.data?.transactions.length) return null;
  return (
    <Section
      title={t('common:tabs.finances')}
      action={{
        label: t('finances:list.add'),
        onPress: () => navigation.navigate('TransactionEditor', { suggestion: { horseId: horse.id } }),
      }}
    >
      <QueryView query={ledgerQuery}>
        {({ totals, transactions }) =>
          transactions.length === 0 ? (
            <EmptySection message={t('finances:horse.empty')} />
          ) : (
            <>
              {totals.map((currencyTotals) => (
                <BalanceCard key={currencyTotals.currency} totals={currencyTotals} />
              ))}
              <ListCard initialRowCount={INITIAL_ROW_COUNT}>
                {transactions.map((transaction) => (
                  <TransactionRow key={transaction.id} transaction={transaction} scope="horse" />
                ))}
              </ListCard>
            </>
          )
        }
      </QueryView>
    </Section>
  );
}
