import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SelectList } from 'react-native-dropdown-select-list';

import { AppText } from '@/components/AppText';
import { SheetMessage } from '@/components/overlays/Sheet';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { BREED_ALIASES } from '@/models/horses/breedAliases';
import { BREED_CODES, type BreedCode, OTHER_BREED_CODE } from '@/models/horses/breeds';
import { createSearch } from '@/models/searchText';
import { sortByName } from '@/models/sorting';

/** The library's ScrollView spends the first tap on closing the keyboard, unless the input has already lost focus. */
function dismissKeyboardBeforeTap(): boolean {
  Keyboard.dismiss();
  return false;
}

export function BreedList({ query, onSelect }: { query: string; onSelect: (code: BreedCode) => void }): ReactElement {
  const { t, language } = useLocalization();
  const [listHeight, setListHeight] = useState(useWindowDimensions().height);
  const searchBreeds = useMemo(() => {
    const breeds = BREED_CODES.map((code) => ({ code, name: t(`breeds:${code}`) }));
    return createSearch(sortByName(breeds, language), ({ code, name }) => [name, ...(BREED_ALIASES[code] ?? [])]);
  }, [language, t]);

  const matchingCodes = searchBreeds(query).map(({ code }) => code);
  const offeredCodes: BreedCode[] = [...matchingCodes, OTHER_BREED_CODE];
  const rows = offeredCodes.map((code) => ({
    key: code,
    value: <AppText role="button">{t(`breeds:${code}`)}</AppText>,
  }));

  return (
    <>
      {matchingCodes.length === 0 && <SheetMessage message={t('horses:editor.noBreedMatch')} />}
      <View
        style={styles.container}
        onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
        onStartShouldSetResponderCapture={dismissKeyboardBeforeTap}
      >
        {/* The library's own search treats the query as a regular expression and does not fold accents. */}
        <SelectList
          search={false}
          dropdownShown
          data={rows}
          setSelected={onSelect}
          boxStyles={styles.hidden}
          dropdownStyles={{ ...styles.list, maxHeight: listHeight }}
          dropdownItemStyles={styles.row}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  hidden: { display: 'none' },
  list: { borderWidth: 0, marginTop: 0 },
  row: { minHeight: 50, justifyContent: 'center' },
});
