import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

/** The icon and tone that identify a kind of record in every list. */
export interface TonedIcon {
  icon: IconName;
  tone: Tone;
}

export function IconTile({ icon, tone }: TonedIcon): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.tones[tone].background }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: RADIUS.tile, alignItems: 'center', justifyContent: 'center' },
});
