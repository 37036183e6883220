import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { LARGE_TOUCH_SIZE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from '../AppText';
import type { ChoiceProps } from './option';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>(props: ChoiceProps<Value> & { isLarge?: boolean }): ReactElement {
  const { label, options, value, onChange, isLarge } = props;
  const { colors } = useTheme();
  const minHeight = isLarge ? LARGE_TOUCH_SIZE : MIN_TOUCH_SIZE;
  const selectedStyle = { backgroundColor: colors.raisedCard, borderColor: colors.primary };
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
            style={[styles.segment, { minHeight }, isSelected && selectedStyle]}
          >
            <AppText variant={isSelected ? 'labelStrong' : 'label'} color={isSelected ? 'text' : 'secondaryText'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.card, padding: 3 },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card - 3,
    borderWidth: 1.5,
    borderColor: 'transparent',
    paddingHorizontal: SPACING.sm,
  },
});
