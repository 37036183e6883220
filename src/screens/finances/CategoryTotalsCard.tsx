import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { FractionBar } from '@/components/charts/FractionBar';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Stack';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { formatMoney } from '@/i18n/moneyLabels';
import { groupItems } from '@/models/collections';
import type { CategoryTotal, CurrencyTotals } from '@/models/finances/totals';
import { useTheme } from '@/theme/ThemeProvider';

import { AmountLine } from './AmountLine';
import { getTypeColor } from './MonthlyChart';

/** Lists each category with a bar for its share of the income or of the expenses. */
export function CategoryTotalsCard({ totals }: { totals: CurrencyTotals }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { colors } = useTheme();

  function renderCategory({ type, category, amount }: CategoryTotal): ReactElement {
    return (
      <Column key={category} gap="xs">
        <AmountLine
          label={t(`finances:categories.${category}`)}
          amountText={formatMoney(localization, amount, totals.currency)}
        />
        <FractionBar fraction={amount === 0 ? 0 : amount / totals[type]} color={getTypeColor(colors, type)} />
      </Column>
    );
  }

  return (
    <Card isRaised>
      <Column gap="xl">
        {[...groupItems(totals.categories, ({ type }) => type)].map(([type, categories]) => (
          <Column key={type}>
            <AppText role="heading" variant="subheading">
              {t(`finances:totals.${type}`)}
            </AppText>
            {categories.map(renderCategory)}
          </Column>
        ))}
      </Column>
    </Card>
  );
}
