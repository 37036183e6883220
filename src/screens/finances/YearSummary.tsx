import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/controls/Chip';
import { Column, Row } from '@/components/layout/Stack';
import { usePreviousYearTotals } from '@/hooks/previousYearTotals';
import { useSettings } from '@/hooks/settings';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { getYear } from '@/models/dates';
import type { CurrencyTotals } from '@/models/finances/totals';
import { listLinkableHorses } from '@/models/finances/transaction';
import type { HorseSummary } from '@/models/horses/horse';
import { HorsePickerSheet } from '@/screens/horses/HorsePickerSheet';

import { BalanceCard } from './BalanceCard';
import { BalanceLink } from './BalanceLink';
import { CategoryTotalsCard } from './CategoryTotalsCard';
import { MonthlyChart } from './MonthlyChart';

interface YearSummaryProps {
  year: number;
  totals: readonly CurrencyTotals[];
  filterHorse: HorseSummary | null;
  onFilterChange: (horseId: string | null) => void;
  onYearChange: (year: number) => void;
}

function findMainTotals(totals: readonly CurrencyTotals[], preferredCurrency: string): CurrencyTotals | undefined {
  return totals.find(({ currency }) => currency === preferredCurrency) ?? totals[0];
}

/** Shows one currency in full and the others as one line each, which a tap brings to the top. */
export function YearSummary(props: YearSummaryProps): ReactElement {
  const { year, totals, filterHorse, onFilterChange, onYearChange } = props;
  const { t, today } = useLocalization();
  const { defaultCurrency } = useSettings();
  const [selectedCurrency, setSelectedCurrency] = useState<string | null>(null);
  const [areCategoriesVisible, setAreCategoriesVisible] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const mainTotals = findMainTotals(totals, selectedCurrency ?? defaultCurrency);
  const otherTotals = totals.filter((currencyTotals) => currencyTotals !== mainTotals);
  const previousYear = getYear(today) - 1;
  const previousYearTotals = usePreviousYearTotals({ year, horseId: filterHorse?.id }, today);
  const previousTotals = findMainTotals(previousYearTotals, mainTotals?.currency ?? defaultCurrency);
  const comparableTotals = previousTotals?.currency === mainTotals?.currency ? previousTotals : undefined;

  return (
    <Column>
      {mainTotals && (
        <BalanceCard totals={mainTotals} horseName={filterHorse?.name}>
          <MonthlyChart totals={mainTotals} previousTotals={comparableTotals} />
          {comparableTotals && (
            <AppText variant="caption" color="secondaryText">
              {t('finances:totals.previousYearBars')}
            </AppText>
          )}
        </BalanceCard>
      )}
      {otherTotals.map((currencyTotals) => (
        <BalanceLink
          key={currencyTotals.currency}
          label={t('finances:totals.balance', { currency: currencyTotals.currency })}
          totals={currencyTotals}
          onPress={() => setSelectedCurrency(currencyTotals.currency)}
        />
      ))}
      {previousTotals && (
        <BalanceLink
          label={t('finances:totals.previousYear', { year: previousYear })}
          totals={previousTotals}
          onPress={() => onYearChange(previousYear)}
        />
      )}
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
