import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { AppText } from '../AppText';
import type { Action } from '../controls/Button';
import { Touchable } from '../controls/Touchable';

interface SectionProps {
  title: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="labelStrong" color="primary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { paddingVertical: 9 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  content: { gap: SPACING.md },
});
