import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { colors, textScale } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.tones[tone].background }]}>
      {icon && <Icon name={icon} size={14 * textScale} color={tone} />}
      <AppText variant="captionStrong" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: 14,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
});
