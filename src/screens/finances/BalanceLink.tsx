import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { formatSignedMoney } from '@/i18n/moneyLabels';
import type { CurrencyTotals } from '@/models/finances/totals';
import { SPACING } from '@/theme/tokens';

import { AmountLine } from './AmountLine';

interface BalanceLinkProps {
  label: string;
  totals: CurrencyTotals;
  onPress: () => void;
}

/** The balance of another currency or year on one line. A tap shows it in full. */
export function BalanceLink({ label, totals: { balance, currency }, onPress }: BalanceLinkProps): ReactElement {
  const amountText = formatSignedMoney(useLocalization(), balance, currency);
  return (
    <Card accessibilityLabel={`${label}: ${amountText}`} onPress={onPress}>
      <View aria-hidden style={styles.row}>
        <View style={styles.amount}>
          <AmountLine label={label} amountText={amountText} />
        </View>
        <Icon name="chevron-right" color="secondaryText" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginRight: -SPACING.xs },
  amount: { flex: 1 },
});
