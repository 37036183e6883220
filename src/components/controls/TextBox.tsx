import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { useLocalization } from '@/i18n/LocalizationProvider';
import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

interface TextBoxProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: ViewStyle;
}

export function getInputBoxStyle(colors: Palette, hasError: boolean): ViewStyle {
  const borderColor = hasError ? colors.tones.error.text : colors.inputBorder;
  return { ...styles.box, backgroundColor: colors.raisedCard, borderColor };
}

export function TextBox(props: TextBoxProps): ReactElement {
  const { label, hasError = false, leading, trailing, boxStyle, ...inputProps } = props;
  const { t } = useLocalization();
  const { colors, getTextStyle, maxFontSizeMultiplier } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // lineHeight is left out because it misaligns a single-line input on iOS.
  const { fontFamily, fontSize } = getTextStyle('body');
  const focusStyle = { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` };
  return (
    <View style={[getInputBoxStyle(colors, hasError), boxStyle, isFocused && !hasError && focusStyle]}>
      {leading}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        // The iOS number pads have no return key; this label adds a button above them.
        inputAccessoryViewButtonLabel={t('common:actions.done')}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline, { fontFamily, fontSize, color: colors.text }]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    paddingHorizontal: 14,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
