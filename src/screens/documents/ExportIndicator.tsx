import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

/** Replaces an icon button while its export runs. */
export function ExportIndicator(): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('documents:export.busy')} color={colors.primary} style={styles.indicator} />;
}

const styles = StyleSheet.create({
  indicator: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
