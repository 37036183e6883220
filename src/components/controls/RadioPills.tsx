import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RadioGroup } from 'react-native-radio-buttons-group';

import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { AppText } from '../AppText';
import { getChipStyle } from './Chip';
import type { ChoiceProps } from './option';

export function RadioPills<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  // Four options wrap as two and two, never as three and one.
  const widthStyle = options.length === 4 ? styles.halfWidth : null;
  const radioButtons = options.map((option) => {
    const isSelected = option.value === value;
    return {
      id: option.value,
      accessibilityLabel: option.label,
      label: (
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {option.label}
        </AppText>
      ),
      size: 16,
      color: isSelected ? colors.onPrimary : colors.secondaryText,
      containerStyle: { ...getChipStyle(colors, isSelected), ...styles.button, ...widthStyle },
      onPress: () => onChange(option.value),
    };
  });
  return (
    <RadioGroup
      accessibilityLabel={label}
      layout="row"
      radioButtons={radioButtons}
      selectedId={value ?? undefined}
      containerStyle={styles.group}
    />
  );
}

const styles = StyleSheet.create({
  group: { flexWrap: 'wrap', gap: 6 },
  halfWidth: { minWidth: '48.5%' },
  button: { flexGrow: 1, marginHorizontal: 0, marginVertical: 0, paddingHorizontal: SPACING.sm },
});
