import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Action } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { HorseAvatar } from '@/components/HorseAvatar';
import { Icon } from '@/components/Icon';
import type { PedigreeHorse } from '@/models/pedigree/lineage';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

interface HorsePortraitProps {
  horse: PedigreeHorse;
  /** Makes the portrait a button that replaces the horse. Its accessible name is "label: name". */
  changeAction?: Action;
}

export function HorsePortrait({ horse, changeAction }: HorsePortraitProps): ReactElement {
  const { colors, isCompact } = useTheme();
  const style = isCompact ? styles.row : styles.column;
  const content = (
    <>
      <View>
        <HorseAvatar horse={horse} size={60} />
        {changeAction && (
          <View style={[styles.changeBadge, { backgroundColor: colors.primary, borderColor: colors.card }]}>
            <Icon name="swap-horizontal" size={16} color="onPrimary" />
          </View>
        )}
      </View>
      <AppText variant="subheading" align={isCompact ? undefined : 'center'}>
        {horse.name}
      </AppText>
    </>
  );
  if (!changeAction) return <View style={style}>{content}</View>;
  return (
    <Touchable aria-label={`${changeAction.label}: ${horse.name}`} onPress={() => changeAction.onPress()} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'flex-start', alignItems: 'center', gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  changeBadge: { position: 'absolute', right: -6, bottom: -2, borderRadius: RADIUS.pill, borderWidth: 2, padding: 2 },
});
