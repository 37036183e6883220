import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

/** Places short fields side by side, and stacks them in a compact layout. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { isCompact } = useTheme();
  return (
    <View style={[styles.container, !isCompact && styles.row]}>
      {Children.map(children, (child) => child && <View style={!isCompact && styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
