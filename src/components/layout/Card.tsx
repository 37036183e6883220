import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Touchable } from '../controls/Touchable';

interface CardProps {
  /** A raised card is lighter and outlined; use it for charts and forms. */
  isRaised?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  children: ReactNode;
}

export function Card({ isRaised = false, onPress, accessibilityLabel, children }: CardProps): ReactElement {
  const { colors } = useTheme();
  const surfaceStyle = isRaised
    ? { ...styles.raised, backgroundColor: colors.raisedCard, borderColor: colors.divider }
    : { backgroundColor: colors.card };
  if (!onPress) return <View style={[styles.card, surfaceStyle]}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={[styles.card, surfaceStyle]}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, borderRadius: RADIUS.card, padding: SPACING.lg },
  raised: { borderRadius: RADIUS.list, borderWidth: 1 },
});
