import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '@/services/createRequiredContext';
import { useTheme } from '@/theme/ThemeProvider';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from '../AppText';
import type { Action } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';

const TIMEOUT_MS = 2500;
const TIMEOUT_WITH_ACTION_MS = 10_000;
/** Clears the tab bar and the floating add button above it. */
const BOTTOM_OFFSET = 148;

interface Toast {
  message: string;
  action?: Action;
}

const [ToastContext, useShowToast] = createRequiredContext<(message: string, action?: Action) => void>('ToastContext');
const [HideToastContext, useHideToast] = createRequiredContext<() => void>('HideToastContext');
export { useHideToast, useShowToast };

/** Shows a brief confirmation, optionally with an action such as Undo. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors, isCompact } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const showToast = useCallback((message: string, action?: Action) => setToast({ message, action }), []);
  const hideToast = useCallback(() => setToast(null), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), toast.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function runToastAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={showToast}>
      <HideToastContext value={hideToast}>{children}</HideToastContext>
      {toast && (
        <View
          style={[
            styles.container,
            toast.action ? styles.interactive : styles.inert,
            { bottom: insets.bottom + BOTTOM_OFFSET },
          ]}
        >
          <View role="status" style={[styles.toast, !isCompact && styles.row, { backgroundColor: colors.text }]}>
            {!isCompact && <Icon name="check-circle" size={20} color="background" />}
            <AppText variant="label" color="background" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action && (
              <Touchable onPress={runToastAction} style={styles.action}>
                <AppText variant="labelStrong" color="background" style={styles.actionLabel}>
                  {toast.action.label}
                </AppText>
              </Touchable>
            )}
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center' },
  interactive: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.lg,
    boxShadow: FLOATING_SHADOW,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  message: { paddingVertical: SPACING.md },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
