import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

interface CheckboxProps extends Action {
  isChecked: boolean;
  /** Shown beside the box, as part of its touch target. */
  children?: ReactNode;
}

export function Checkbox({ label, isChecked, onPress, children }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.checkbox}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color={isChecked ? 'primary' : 'secondaryText'}
      />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
