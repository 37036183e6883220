import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';

interface FractionBarProps {
  /** Clamped to the range from 0 to 1. */
  fraction: number;
  color?: string;
}

/** A partly filled track. It is decorative, so the caller states the value as text. */
export function FractionBar({ fraction, color }: FractionBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = 100 * Math.min(1, Math.max(0, fraction));
  return (
    <View style={[styles.bar, { backgroundColor: colors.divider }]}>
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: color ?? colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill },
});
