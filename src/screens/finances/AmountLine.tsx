import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

interface AmountLineProps {
  label: string;
  amountText: string;
  isTotal?: boolean;
}

/** A label with a formatted amount beside it, or below it in a compact layout. */
export function AmountLine({ label, amountText, isTotal = false }: AmountLineProps): ReactElement {
  const { isCompact } = useTheme();
  return (
    <View accessible aria-label={`${label}: ${amountText}`} style={!isCompact && styles.row}>
      <AppText variant={isTotal ? 'bodyStrong' : 'body'} color={isTotal ? 'text' : 'secondaryText'}>
        {label}
      </AppText>
      <AppText variant={isTotal ? 'heading' : 'bodyStrong'}>{amountText}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
