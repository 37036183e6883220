import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { Row } from './Stack';

/** Holds a screen's main buttons within reach of the thumb. Give each button `isExpanded`. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.background, borderTopColor: colors.divider }]}>
      <Row>{children}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
