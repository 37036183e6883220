import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { formatMoney, formatSignedMoney } from '@/i18n/moneyLabels';
import type { CurrencyTotals } from '@/models/finances/totals';
import { TRANSACTION_TYPES } from '@/models/finances/transaction';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';

import { getTypeColor } from './MonthlyChart';

interface BalanceCardProps {
  totals: CurrencyTotals;
  /** Names the horse by which `totals` are filtered. */
  horseName?: string;
  children?: ReactNode;
}

/** The balance, income and expenses of one currency. `children` appear below them. */
export function BalanceCard({ totals, horseName, children }: BalanceCardProps): ReactElement {
  const { currency, balance } = totals;
  const localization = useLocalization();
  const { t } = localization;
  const { colors, isCompact } = useTheme();
  return (
    <Card>
      <View accessible>
        <AppText variant="detail" color="secondaryText">
          {joinFacts(horseName, t('finances:totals.balance', { currency }))}
        </AppText>
        <AppText variant={isCompact ? 'heading' : 'display'}>
          {formatSignedMoney(localization, balance, currency)}
        </AppText>
      </View>
      <Row>
        {TRANSACTION_TYPES.map((type) => (
          <View accessible key={type} style={styles.total}>
            <View style={styles.legend}>
              <View style={[styles.dot, { backgroundColor: getTypeColor(colors, type) }]} />
              <AppText variant="caption" color="secondaryText">
                {t(`finances:totals.${type}`)}
              </AppText>
            </View>
            <AppText variant="bodyStrong">{formatMoney(localization, totals[type], currency)}</AppText>
          </View>
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, gap: 2 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 9, height: 9, borderRadius: RADIUS.pill },
});
