import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getChipStyle } from '@/components/controls/Chip';
import { Touchable } from '@/components/controls/Touchable';
import { Field, type FieldProps } from '@/components/form/Field';
import type { NumberLimits } from '@/models/validation';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

/** One button per integer within `limits`. Pressing the selected one clears the value. */
export function ScaleField<Values extends FieldValues>(
  props: FieldProps<Values, number | null> & { limits: NumberLimits },
): ReactElement {
  const { limits, ...fieldProps } = props;
  const { colors } = useTheme();
  const options = Array.from({ length: limits.max - limits.min + 1 }, (_, index) => limits.min + index);
  return (
    <Field<Values, number | null> {...fieldProps}>
      {({ value, onChange }) => (
        <View role="radiogroup" aria-label={props.label} style={styles.scale}>
          {options.map((option) => (
            <Touchable
              key={option}
              role="radio"
              aria-label={`${props.label}: ${option}`}
              aria-checked={option === value}
              onPress={() => onChange(option === value ? null : option)}
              style={[getChipStyle(colors, option === value), styles.option]}
            >
              <AppText variant="bodyStrong" color={option === value ? 'onPrimary' : 'text'}>
                {option}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: SPACING.xs },
  option: { flexGrow: 1, flexBasis: 0, paddingHorizontal: 0 },
});
