import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because the system switch alone is smaller than a touch target. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {hint !== undefined && (
          <AppText variant="detail" color="secondaryText">
            {hint}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.switch}>
        <Switch value={value} thumbColor="#FFFFFF" trackColor={{ false: colors.inputBorder, true: colors.primary }} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  switch: { pointerEvents: 'none' },
});
