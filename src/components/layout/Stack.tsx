import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/tokens';

interface StackProps {
  gap?: keyof typeof SPACING;
  children: ReactNode;
}

export function Column({ gap = 'md', children }: StackProps): ReactElement {
  return <View style={{ gap: SPACING[gap] }}>{children}</View>;
}

/** Lays children side by side and wraps them onto further lines when they do not fit. */
export function Row({
  gap = 'sm',
  justify,
  children,
}: StackProps & { justify?: ViewStyle['justifyContent'] }): ReactElement {
  return <View style={[styles.row, { gap: SPACING[gap], justifyContent: justify }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
