import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FractionBar } from '@/components/charts/FractionBar';
import { HorseAvatar } from '@/components/HorseAvatar';
import { Card } from '@/components/layout/Card';
import { useLinkedHorse } from '@/hooks/horses';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { formatMoney } from '@/i18n/moneyLabels';
import {
  calculateBalance,
  calculatePaidAmount,
  type ContractDetail,
  getContractStatus,
  isActiveContract,
} from '@/models/sales/sale';
import { AmountLine } from '@/screens/finances/AmountLine';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { ContractStatusBadge } from '../ContractRow';

export function ContractSummaryCard({ contract }: { contract: ContractDetail }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { colors, isCompact } = useTheme();
  const horse = useLinkedHorse(contract.horseId) ?? { colour: contract.horseColour, thumbnailPath: null };
  const isActive = isActiveContract(contract);
  const paidAmount = calculatePaidAmount(contract);
  const balance = calculateBalance(contract);
  const formatAmount = (amount: number): string => formatMoney(localization, amount, contract.currency);
  return (
    <Card>
      <View style={styles.header}>
        {!isCompact && <HorseAvatar horse={horse} size={64} />}
        <View style={styles.titles}>
          <AppText variant="title">{contract.horseName}</AppText>
          <AppText variant="detail" color="secondaryText">
            {t('sales:detail.buyerLine', { buyer: contract.buyerName })}
          </AppText>
          {getContractStatus(contract) !== 'open' && <ContractStatusBadge contract={contract} />}
        </View>
      </View>
      <View style={[styles.amounts, { borderColor: colors.divider }]}>
        <AmountLine label={t('sales:fields.price')} amountText={formatAmount(contract.price)} />
        {contract.deposit !== null && (
          <AmountLine label={t('sales:detail.agreedDeposit')} amountText={formatAmount(contract.deposit)} />
        )}
        <AmountLine label={t('sales:detail.paid')} amountText={formatAmount(paidAmount)} />
        {isActive && contract.price > 0 && <FractionBar fraction={paidAmount / contract.price} />}
        {isActive && (
          <AmountLine
            isTotal
            label={balance < 0 ? t('sales:detail.overpaid') : t('sales:detail.balance')}
            amountText={formatAmount(Math.abs(balance))}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  amounts: { gap: SPACING.sm, borderTopWidth: 1, paddingTop: SPACING.md },
});
