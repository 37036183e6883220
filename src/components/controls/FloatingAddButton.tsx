import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/theme/tokens';

import { Icon } from '../Icon';
import type { Action } from './Button';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 58;

/** Bottom padding that lets scrolling content clear the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

export function FloatingAddButton({ label, onPress }: Action): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <Icon name="plus" size={28} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.list,
    boxShadow: FLOATING_SHADOW,
  },
});
