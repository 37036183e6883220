import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';

import { SCROLL_CONTENT_STYLE } from '../layout/ScrollContent';

const CARD_OPACITIES = [0.9, 0.6, 0.3];

/** Static card shapes. Local queries finish too quickly for a spinner to be anything but a flicker. */
export function LoadingState(): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('common:states.loading')} style={SCROLL_CONTENT_STYLE}>
      {CARD_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.card, { opacity, backgroundColor: colors.card }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { height: 92, borderRadius: RADIUS.card },
});
