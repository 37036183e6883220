import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/layout/Stack';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { formatSignedMoney } from '@/i18n/moneyLabels';
import { getSignedAmount, type Transaction, type TransactionCategory } from '@/models/finances/transaction';
import { useStackNavigation } from '@/screens/routes';
import { useTheme } from '@/theme/ThemeProvider';
import { LARGE_TOUCH_SIZE, SPACING } from '@/theme/tokens';

const CATEGORY_ICONS: Record<TransactionCategory, IconName> = {
  foalSale: 'handshake-outline',
  studFee: 'gender-male',
  vet: 'stethoscope',
  feed: 'barley',
  farrier: 'horseshoe',
  livery: 'barn',
  other: 'receipt-text-outline',
};

interface TransactionRowProps {
  transaction: Transaction;
  /** What all rows of the list have in common, and each row therefore leaves out. */
  scope: 'year' | 'horse';
}

export function TransactionRow({ transaction, scope }: TransactionRowProps): ReactElement {
  const { id: transactionId, date, category, currency } = transaction;
  const localization = useLocalization();
  const { t, formatDate, formatDateFields } = localization;
  const { isCompact } = useTheme();
  const navigation = useStackNavigation();
  const isIncome = transaction.type === 'income';
  const title = t(`finances:categories.${category}`);
  const amountText = formatSignedMoney(localization, getSignedAmount(transaction), currency);
  const details = joinFacts(
    scope === 'year' ? formatDateFields(date, { day: 'numeric', month: 'short' }) : formatDate(date),
    scope === 'year' && transaction.horseName,
    transaction.isDeposit && t('finances:fields.deposit'),
    transaction.note || transaction.counterparty,
  );
  return (
    <Touchable
      aria-label={`${title}, ${amountText}, ${details}`}
      onPress={() => navigation.navigate('TransactionEditor', { transactionId })}
      style={styles.row}
    >
      {!isCompact && <IconTile icon={CATEGORY_ICONS[category]} tone={isIncome ? 'success' : 'warning'} />}
      <View style={styles.texts}>
        <Row gap="xs" justify="space-between">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="bodyStrong" color={isIncome ? 'primary' : 'text'}>
            {amountText}
          </AppText>
        </Row>
        <AppText variant="detail" color="secondaryText" numberOfLines={3}>
          {details}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: LARGE_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 1, paddingVertical: SPACING.md },
});
