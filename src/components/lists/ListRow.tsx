import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { LARGE_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { AppText, type ContentColor } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { IconTile, type TonedIcon } from '../IconTile';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  subtitleColor?: ContentColor;
  /** Decorative; a compact layout gives its width to the text. */
  tile?: TonedIcon;
  /** A control before the text, such as a checkbox. */
  leading?: ReactNode;
  /** A control or value that replaces the chevron. A compact layout moves it below the text. */
  trailing?: ReactNode;
  /** Content below the subtitle, such as badges. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, subtitleColor = 'secondaryText', tile, leading, trailing, children, onPress } = props;
  const { isCompact } = useTheme();
  const content = (
    <>
      {tile && !isCompact && <IconTile {...tile} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={5}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="detail" color={subtitleColor} numberOfLines={8}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {onPress && !trailing && <Icon name="chevron-right" color="secondaryText" />}
    </>
  );
  return (
    <View>
      <View style={styles.row}>
        {leading}
        {onPress ? (
          <Touchable onPress={() => onPress()} style={styles.main}>
            {content}
          </Touchable>
        ) : (
          <View style={styles.main}>{content}</View>
        )}
        {!isCompact && trailing}
      </View>
      {isCompact && Boolean(trailing) && <View style={styles.stackedTrailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  main: {
    flex: 1,
    minHeight: LARGE_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 1 },
  stackedTrailing: { alignItems: 'flex-start', paddingBottom: SPACING.md },
});
