import type { TextSize } from '@/models/settings/settings';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { tile: 12, input: 14, list: 20, card: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const LARGE_TOUCH_SIZE = 64;
export const FLOATING_SHADOW = '0 4px 14px rgba(30, 20, 10, 0.28)';

export const TEXT_SCALES: Record<TextSize, number> = { small: 0.9, normal: 1, large: 1.2, huge: 1.5 };

// One family per weight: with fontWeight, Android falls back to the system font.
export const TEXT_VARIANTS = {
  hero: { fontFamily: 'Lora_600SemiBold', fontSize: 42, lineHeight: 50 },
  display: { fontFamily: 'Lora_600SemiBold', fontSize: 32, lineHeight: 40 },
  title: { fontFamily: 'Lora_600SemiBold', fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: 'Lora_600SemiBold', fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: 'Lora_600SemiBold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  label: { fontFamily: 'Inter_500Medium', fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;
