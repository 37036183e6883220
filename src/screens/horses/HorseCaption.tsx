import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HorseAvatar } from '@/components/HorseAvatar';
import { useLinkedHorse } from '@/hooks/horses';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

/** Shows at the top of an editor which horse the record belongs to. */
export function HorseCaption({ horseId }: { horseId: string }): ReactElement {
  const { colors } = useTheme();
  const horse = useLinkedHorse(horseId);
  return (
    <View style={[styles.caption, { backgroundColor: colors.card }]}>
      <HorseAvatar horse={horse ?? { colour: null, thumbnailPath: null }} size={44} />
      <AppText variant="heading">{horse?.name}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, borderRadius: RADIUS.list, padding: 10 },
});
