import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Palette, Tone } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeProvider';
import type { TextVariant } from '@/theme/tokens';

export type ContentColor = 'text' | 'secondaryText' | 'primary' | 'onPrimary' | 'background' | Tone;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ContentColor;
  align?: 'center' | 'right';
}

export function getContentColor(colors: Palette, color: ContentColor): string {
  switch (color) {
    case 'text':
    case 'secondaryText':
    case 'primary':
    case 'onPrimary':
    case 'background':
      return colors[color];
    default:
      return colors.tones[color].text;
  }
}

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps): ReactElement {
  const { colors, getTextStyle, maxFontSizeMultiplier } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles.text, getTextStyle(variant), { color: getContentColor(colors, color), textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Text wraps inside a row instead of pushing its siblings off the screen.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
});
