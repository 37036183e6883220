import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import type { Action } from './controls/Button';
import { Touchable } from './controls/Touchable';
import { Icon } from './Icon';
import type { TonedIcon } from './IconTile';

interface NoticeProps extends TonedIcon {
  title?: string;
  message: string;
  /** Makes the whole notice a button. */
  action?: Action;
}

export function Notice({ icon, tone, title, message, action }: NoticeProps): ReactElement {
  const { colors, isCompact } = useTheme();
  const style = [styles.notice, isCompact && styles.stacked, { backgroundColor: colors.tones[tone].background }];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="labelStrong" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="detail" color={tone}>
          {message}
        </AppText>
        {action && (
          <AppText variant="labelStrong" color={tone} style={styles.actionLabel}>
            {action.label}
          </AppText>
        )}
      </View>
    </>
  );
  return action ? (
    <Touchable onPress={() => action.onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', gap: 10, borderRadius: RADIUS.input, padding: SPACING.md },
  stacked: { flexDirection: 'column', gap: SPACING.xs },
  texts: { flexShrink: 1 },
  actionLabel: { marginTop: SPACING.xs, textDecorationLine: 'underline' },
});
