import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { SearchInput } from '../controls/SearchInput';
import { Sheet } from './Sheet';

interface SearchSheetProps {
  title: string;
  placeholder: string;
  onClose: () => void;
  /** Renders the results for the trimmed query. */
  children: (query: string) => ReactNode;
}

export function SearchSheet({ title, placeholder, onClose, children }: SearchSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <Sheet isTall title={title} onClose={onClose}>
      <View style={styles.search}>
        <SearchInput placeholder={placeholder} value={query} onChange={setQuery} />
      </View>
      <View style={styles.results}>{children(query.trim())}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  results: { flex: 1 },
});
