import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LARGE_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { AppText, type ContentColor } from '../AppText';
import type { Action } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';

interface OptionRowProps extends Action {
  detail?: string;
  leading?: ReactNode;
  color?: ContentColor;
  /** Undefined for a command; a boolean makes the row a radio button. */
  isSelected?: boolean;
}

/** One row of a bottom sheet. */
export function OptionRow({ label, detail, leading, color, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected === undefined && styles.command]}
    >
      {leading}
      <View style={styles.texts}>
        <AppText variant={isSelected ? 'bodyStrong' : 'body'} color={color}>
          {label}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="check" color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
  },
  // Menus also open from the foaling screen.
  command: { minHeight: LARGE_TOUCH_SIZE },
  texts: { flex: 1 },
});
