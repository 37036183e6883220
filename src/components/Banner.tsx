import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './controls/Touchable';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  icon: IconName;
  /** Without a tone the banner has the primary colour. */
  tone?: Tone;
  title: string;
  message?: string;
  onPress: () => void;
}

/** A prominent link at the top of a list. */
export function Banner({ icon, tone, title, message, onPress }: BannerProps): ReactElement {
  const { colors, isCompact } = useTheme();
  const color = tone ?? 'onPrimary';
  const backgroundColor = tone ? colors.tones[tone].background : colors.primary;
  return (
    <Touchable onPress={() => onPress()} style={[styles.banner, { backgroundColor }]}>
      {!isCompact && <Icon name={icon} size={28} color={color} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="detail" color={color}>
            {message}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 14, borderRadius: RADIUS.card, padding: SPACING.lg },
  texts: { flex: 1 },
});
