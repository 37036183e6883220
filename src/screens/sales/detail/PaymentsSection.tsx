import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { Notice } from '@/components/Notice';
import { useAction } from '@/components/overlays/useAction';
import { EmptySection } from '@/components/states/EmptyState';
import { useFinanceCommands } from '@/hooks/finances';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { formatMoney } from '@/i18n/moneyLabels';
import type { Transaction } from '@/models/finances/transaction';
import {
  type ContractDetail,
  createPaymentSuggestion,
  isActiveContract,
  listForeignPayments,
} from '@/models/sales/sale';
import { TransactionRow } from '@/screens/finances/TransactionRow';
import { useStackNavigation } from '@/screens/routes';

function UnlinkedIncomeNotice({ income, contractId }: { income: Transaction; contractId: string }): ReactElement {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const { linkTransaction } = useFinanceCommands();
  const { runAction } = useAction();
  const amount = formatMoney(localization, income.amount, income.currency);
  return (
    <Notice
      icon="link-variant"
      tone="warning"
      message={t('sales:detail.unlinkedIncome', { amount, date: formatDate(income.date) })}
      action={{
        label: t('sales:detail.linkIncome'),
        onPress: () => runAction(() => linkTransaction(income.id, contractId)),
      }}
    />
  );
}

export function PaymentsSection({ contract }: { contract: ContractDetail }): ReactElement {
  const { payments, currency } = contract;
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const isActive = isActiveContract(contract);
  const addAction = {
    label: t('sales:detail.addPayment'),
    onPress: () => navigation.navigate('TransactionEditor', { suggestion: createPaymentSuggestion(contract) }),
  };
  return (
    <Section title={t('sales:groups.payments')} action={isActive ? addAction : undefined}>
      {isActive &&
        contract.linkableIncome.map((income) => (
          <UnlinkedIncomeNotice key={income.id} income={income} contractId={contract.id} />
        ))}
      {payments.length === 0 ? (
        <EmptySection message={t('sales:detail.noPayments')} />
      ) : (
        <ListCard>
          {payments.map((payment) => (
            <TransactionRow key={payment.id} transaction={payment} scope="horse" />
          ))}
        </ListCard>
      )}
      {listForeignPayments(contract).length > 0 && (
        <Notice icon="information-outline" tone="info" message={t('sales:detail.otherCurrency', { currency })} />
      )}
    </Section>
  );
}
