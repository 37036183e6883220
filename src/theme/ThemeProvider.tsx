import { type ReactElement, type ReactNode, useMemo } from 'react';
import { type TextStyle, useColorScheme, useWindowDimensions } from 'react-native';

import type { TextSize } from '@/models/settings/settings';
import { createRequiredContext } from '@/services/createRequiredContext';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';
import { TEXT_SCALES, TEXT_VARIANTS, type TextVariant } from './tokens';

/** The system font scale multiplies the app's text size; their product is capped here. */
const MAX_TOTAL_SCALE = 1.7;
const COMPACT_WIDTH = 300;
/** Keeps a 13-letter heading such as "Einstellungen" on one line. */
const MAX_FONT_SIZE_PER_WIDTH = 0.11;

export interface Theme {
  colors: Palette;
  isDark: boolean;
  /** The app's text size multiplied by the capped system font scale. Use it to size boxes around text. */
  textScale: number;
  maxFontSizeMultiplier: number;
  /** True when text is large for the screen width, so that side-by-side layouts must stack. */
  isCompact: boolean;
  getTextStyle: (variant: TextVariant) => TextStyle;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

export function ThemeProvider({ textSize, children }: { textSize: TextSize; children: ReactNode }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { width, fontScale } = useWindowDimensions();

  const theme = useMemo((): Theme => {
    const appScale = TEXT_SCALES[textSize];
    const maxFontSizeMultiplier = MAX_TOTAL_SCALE / appScale;
    const systemScale = Math.min(fontScale, maxFontSizeMultiplier);
    const maxFontSize = (width * MAX_FONT_SIZE_PER_WIDTH) / systemScale;
    return {
      colors: isDark ? DARK_PALETTE : LIGHT_PALETTE,
      isDark,
      textScale: appScale * systemScale,
      maxFontSizeMultiplier,
      isCompact: width / (appScale * systemScale) < COMPACT_WIDTH,
      getTextStyle(variant) {
        const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
        const scale = Math.min(appScale, maxFontSize / fontSize);
        return { fontFamily, fontSize: Math.round(fontSize * scale), lineHeight: Math.round(lineHeight * scale) };
      },
    };
  }, [fontScale, isDark, textSize, width]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
