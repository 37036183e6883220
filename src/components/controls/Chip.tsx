import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, type ViewStyle } from 'react-native';

import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  /** Adds the chevron of a chip that opens a list of options. */
  hasMenu?: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function getChipStyle(colors: Palette, isSelected: boolean): ViewStyle {
  return {
    ...styles.chip,
    backgroundColor: isSelected ? colors.primary : colors.raisedCard,
    borderColor: isSelected ? colors.primary : colors.controlBorder,
  };
}

export function Chip(props: ChipProps): ReactElement {
  const { label, role = 'button', isSelected = false, icon } = props;
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  const isCheckable = role === 'radio' || role === 'checkbox';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={isCheckable ? undefined : isSelected}
      onPress={() => props.onPress()}
      onLayout={props.onLayout}
      style={getChipStyle(colors, isSelected)}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      {props.hasMenu && <Icon name="chevron-down" size={18} color={color} />}
    </Touchable>
  );
}

/** One scrolling line of chips. It extends over the side padding of its parent, to the edges of the screen. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
  },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
