import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { EVENT_CATEGORIES, type EventCategory } from '@/models/calendar/month';
import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

/** Translucent gold gives an amber band that shows on both the light and the dark card. */
export const BAND_OPACITY = 0.24;
const SYMBOL_SIZE = 8;

/** Colours that look alike at this size also differ in shape. */
function getDotStyle({ tones, ochre, primary, inputBorder }: Palette, category: EventCategory): ViewStyle {
  switch (category) {
    case 'foaling':
      return { backgroundColor: ochre, borderRadius: RADIUS.pill };
    case 'heat':
      return { backgroundColor: tones.accent.text, borderRadius: RADIUS.pill };
    case 'care':
      return { backgroundColor: tones.info.text, borderRadius: 1 };
    case 'overdue':
      return { backgroundColor: tones.error.text, transform: [{ rotate: '45deg' }, { scale: 0.9 }] };
    case 'birthday':
      return { borderColor: primary, borderWidth: 1.5, borderRadius: RADIUS.pill };
    case 'manual':
      return { borderColor: inputBorder, borderWidth: 1.5, borderRadius: 1 };
  }
}

export function CategoryDot({ category, size }: { category: EventCategory; size: number }): ReactElement {
  const { colors } = useTheme();
  return <View style={[{ width: size, height: size }, getDotStyle(colors, category)]} />;
}

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.item}>
      {children}
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

/** Hidden from screen readers, which get each day's events from its label and the day list. */
export function Legend(): ReactElement {
  const { t } = useLocalization();
  const { colors, textScale } = useTheme();
  return (
    <View aria-hidden style={[styles.legend, { borderTopColor: colors.divider }]}>
      <LegendItem label={t('calendar:events.foalingWindow')}>
        <View style={[styles.band, { backgroundColor: colors.tones.gold.background }]} />
      </LegendItem>
      {EVENT_CATEGORIES.map((category) => (
        <LegendItem key={category} label={t(`calendar:categories.${category}`)}>
          <CategoryDot category={category} size={SYMBOL_SIZE * textScale} />
        </LegendItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    borderTopWidth: 1,
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.sm,
    paddingVertical: 10,
  },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  band: { width: 20, height: 12, borderRadius: RADIUS.pill, opacity: BAND_OPACITY },
});
