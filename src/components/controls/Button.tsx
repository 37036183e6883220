import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeProvider';
import { LARGE_TOUCH_SIZE, MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { AppText, type ContentColor, getContentColor } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'text' | 'destructive';

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'small' | 'medium' | 'large';
  /** Decorative; a compact layout gives its width to the label. */
  icon?: IconName;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Takes the free width of a `Row`. */
  isExpanded?: boolean;
}

const CONTENT_COLORS: Record<ButtonVariant, ContentColor> = {
  primary: 'onPrimary',
  tonal: 'success',
  outline: 'text',
  text: 'primary',
  destructive: 'error',
};

function getSurfaceStyle(colors: Palette, variant: ButtonVariant): ViewStyle | null {
  if (variant === 'primary') return { backgroundColor: colors.primary };
  if (variant === 'tonal') return { backgroundColor: colors.tones.success.background };
  if (variant === 'outline')
    return { backgroundColor: colors.raisedCard, borderColor: colors.controlBorder, borderWidth: 1 };
  return null;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'primary', size = 'medium', icon, isBusy = false, isDisabled = false } = props;
  const { colors, isCompact } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => props.onPress()}
      style={[styles.button, styles[size], getSurfaceStyle(colors, variant), props.isExpanded && styles.expanded]}
    >
      {isBusy && <ActivityIndicator color={getContentColor(colors, color)} />}
      {!isBusy && !isCompact && icon && <Icon name={icon} size={size === 'small' ? 18 : 22} color={color} />}
      <AppText variant={size === 'small' || isCompact ? 'labelStrong' : 'bodyStrong'} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LARGE_TOUCH_SIZE / 2,
    paddingVertical: SPACING.sm,
  },
  small: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: 14 },
  medium: { minHeight: 52, gap: SPACING.sm, paddingHorizontal: 20 },
  large: { minHeight: LARGE_TOUCH_SIZE, gap: SPACING.sm, paddingHorizontal: 20 },
  expanded: { flexGrow: 1 },
});
