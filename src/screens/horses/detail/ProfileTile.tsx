import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon, type IconName } from '@/components/Icon';
import type { Tone } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

interface ProfileTileProps {
  icon: IconName;
  /** Without a tone the tile is a raised card. */
  tone?: Tone;
  label: string;
  /** A tile without a value renders nothing. */
  value: string | null;
  onPress?: () => void;
}

export function ProfileTile({ icon, tone, label, value, onPress }: ProfileTileProps): ReactElement | null {
  const { colors, isCompact, textScale } = useTheme();
  if (!value) return null;

  const backgroundColor = tone ? colors.tones[tone].background : colors.raisedCard;
  const borderColor = tone ? backgroundColor : colors.divider;
  const style = [styles.tile, isCompact && styles.compactTile, { backgroundColor, borderColor }];
  const content = (
    <>
      <View style={styles.caption}>
        <Icon name={icon} size={16 * textScale} color={tone ?? 'primary'} />
        <AppText variant="detail" color={tone ?? 'secondaryText'} style={styles.label}>
          {label}
        </AppText>
        {onPress && <Icon name="chevron-right" size={20} color={tone} />}
      </View>
      <AppText variant="subheading" color={tone}>
        {value}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

/** Lays tiles out two to a line, or one to a line in a compact layout. */
export function ProfileTileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACING.xs,
    borderRadius: RADIUS.list,
    borderWidth: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  compactTile: { flexBasis: '100%' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
});
