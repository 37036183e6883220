import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

/** Replaces the import button with the reason why it cannot be used. A disabled button is too faint to read. */
export function ImportBlocker({ reason }: { reason: string }): ReactElement {
  return (
    <View accessible aria-live="polite" style={styles.blocker}>
      <Icon name="alert-circle-outline" color="warning" />
      <AppText variant="labelStrong" color="warning">
        {reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  blocker: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
