import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { LARGE_TOUCH_SIZE, MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

import { AppText } from '../AppText';
import type { ChoiceProps } from './option';
import { Touchable } from './Touchable';

const DEFAULT_TEXT_VARIANTS = { selected: 'labelStrong', unselected: 'label' } as const;
const LARGE_TEXT_VARIANTS = { selected: 'bodyStrong', unselected: 'body' } as const;

export function SegmentedControl<Value>(props: ChoiceProps<Value> & { isLarge?: boolean }): ReactElement {
  const { label, options, value, onChange, isLarge } = props;
  const { colors, isCompact } = useTheme();
  const isEnlarged = isLarge && !isCompact;
  const sizeStyle: ViewStyle = {
    minHeight: isLarge ? LARGE_TOUCH_SIZE : MIN_TOUCH_SIZE,
    flexBasis: isEnlarged ? 0 : 'auto',
  };
  const selectedStyle = { backgroundColor: colors.raisedCard, borderColor: colors.primary };
  // Without a selection, outlines show that the segments are buttons.
  const hasSelection = options.some((option) => option.value === value);
  const unselectedStyle = hasSelection ? null : { borderColor: colors.controlBorder };
  const textVariants = isEnlarged ? LARGE_TEXT_VARIANTS : DEFAULT_TEXT_VARIANTS;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.card }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={isSelected ? undefined : () => onChange(option.value)}
            style={[styles.segment, sizeStyle, isSelected ? selectedStyle : unselectedStyle]}
          >
            <AppText
              variant={isSelected ? textVariants.selected : textVariants.unselected}
              color={isSelected ? 'text' : 'secondaryText'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', gap: 3, borderRadius: RADIUS.card, padding: 3 },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card - 3,
    borderWidth: 1.5,
    borderColor: 'transparent',
    paddingHorizontal: 6,
  },
});
