import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { formatCurrencyName } from '@/i18n/moneyLabels';
import { listCurrencies } from '@/models/finances/money';
import { createSearch } from '@/models/searchText';
import { currencySchema } from '@/models/settings/settings';

import { OptionRow } from '../lists/OptionRow';
import { SearchSheet } from '../overlays/SearchSheet';
import { SheetMessage } from '../overlays/Sheet';
import { SelectBox } from './SelectBox';

interface CurrencySelectProps {
  label: string;
  value: string;
  onChange: (currency: string) => void;
}

function CurrencySheet(props: CurrencySelectProps & { onClose: () => void }): ReactElement {
  const { label, value, onChange, onClose } = props;
  const localization = useLocalization();
  const { t } = localization;
  const searchCurrencies = useMemo(
    () => createSearch(listCurrencies(value), (code) => [code, formatCurrencyName(localization, code)]),
    [localization, value],
  );

  function renderResults(query: string): ReactElement {
    const currencies = new Set(searchCurrencies(query));
    const typedCurrency = currencySchema.safeParse(query.toUpperCase());
    if (typedCurrency.success) currencies.add(typedCurrency.data);
    if (currencies.size === 0) return <SheetMessage message={t('finances:editor.noCurrencyMatch')} />;
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        {[...currencies].map((currency) => (
          <OptionRow
            key={currency}
            label={currency}
            detail={formatCurrencyName(localization, currency)}
            isSelected={currency === value}
            onPress={() => {
              onClose();
              onChange(currency);
            }}
          />
        ))}
      </ScrollView>
    );
  }

  return (
    <SearchSheet title={label} placeholder={t('finances:editor.searchCurrencies')} onClose={onClose}>
      {renderResults}
    </SearchSheet>
  );
}

export function CurrencySelect(props: CurrencySelectProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectBox label={props.label} valueText={props.value} onPress={() => setIsOpen(true)} />
      {isOpen && <CurrencySheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
