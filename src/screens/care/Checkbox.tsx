import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { Icon, type IconName } from '@/components/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

interface CheckboxProps extends Action {
  /** `mixed` is the state of a group that is partly selected. */
  isChecked: boolean | 'mixed';
  accessibilityHint?: string;
  /** Shown beside the box, as part of its touch target. */
  children?: ReactNode;
}

function getCheckboxIcon(isChecked: CheckboxProps['isChecked']): IconName {
  if (isChecked === 'mixed') return 'minus-box';
  return isChecked ? 'checkbox-marked' : 'checkbox-blank-outline';
}

export function Checkbox({ label, isChecked, accessibilityHint, onPress, children }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={accessibilityHint}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.checkbox}
    >
      <Icon name={getCheckboxIcon(isChecked)} size={28} color={isChecked ? 'primary' : 'secondaryText'} />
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
