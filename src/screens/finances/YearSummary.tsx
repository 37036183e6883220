import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/controls/Chip';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { useSettings } from '@/hooks/settings';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { formatSignedMoney } from '@/i18n/moneyLabels';
import type { CurrencyTotals } from '@/models/finances/totals';
import { listLinkableHorses } from '@/models/finances/transaction';
import type { HorseSummary } from '@/models/horses/horse';
import { HorsePickerSheet } from '@/screens/horses/HorsePickerSheet';

import { AmountLine } from './AmountLine';
import { BalanceCard } from './BalanceCard';
import { CategoryTotalsCard } from './CategoryTotalsCard';
import { MonthlyChart } from './MonthlyChart';

interface YearSummaryProps {
  totals: readonly CurrencyTotals[];
  filterHorse: HorseSummary | null;
  onFilterChange: (horseId: string | null) => void;
}

/** Shows one currency in full and the others as one line each, which a tap brings to the top. */
export function YearSummary({ totals, filterHorse, onFilterChange }: YearSummaryProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { defaultCurrency } = useSettings();
  const [selectedCurrency, setSelectedCurrency] = useState<string | null>(null);
  const [areCategoriesVisible, setAreCategoriesVisible] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const mainTotals = totals.find(({ currency }) => currency === (selectedCurrency ?? defaultCurrency)) ?? totals[0];
  const otherTotals = totals.filter((currencyTotals) => currencyTotals !== mainTotals);

  return (
    <Column>
      {mainTotals && (
        <BalanceCard totals={mainTotals}>
          <MonthlyChart totals={mainTotals} />
        </BalanceCard>
      )}
      {otherTotals.map(({ currency, balance }) => (
        <Card key={currency} onPress={() => setSelectedCurrency(currency)}>
          <AmountLine
            label={t('finances:totals.balance', { currency })}
            amountText={formatSignedMoney(localization, balance, currency)}
          />
        </Card>
      ))}
      {(mainTotals ?? filterHorse) && (
        <Row>
          <Chip
            hasMenu
            label={filterHorse?.name ?? t('finances:list.filterByHorse')}
            isSelected={filterHorse !== null}
            onPress={() => setIsPickerOpen(true)}
          />
          {filterHorse && <Chip label={t('finances:list.allHorses')} onPress={() => onFilterChange(null)} />}
          {mainTotals && (
            <Chip
              role="checkbox"
              icon="chart-donut"
              label={t('finances:totals.byCategory')}
              isSelected={areCategoriesVisible}
              onPress={() => setAreCategoriesVisible(!areCategoriesVisible)}
            />
          )}
        </Row>
      )}
      {mainTotals && areCategoriesVisible && <CategoryTotalsCard totals={mainTotals} />}
      {isPickerOpen && (
        <HorsePickerSheet
          title={t('finances:list.filterByHorse')}
          selectedId={filterHorse?.id ?? null}
          selectCandidates={listLinkableHorses}
          onSelect={(horse) => onFilterChange(horse.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
