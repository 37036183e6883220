import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';

interface SheetProps {
  title: string;
  /** Takes the full height whatever its content, so that a filtered list does not jump. */
  isTall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. iOS presents one at a time, so a sheet must not open another. */
export function Sheet({ title, isTall = false, onClose, children }: SheetProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const panelStyle = { backgroundColor: colors.background, paddingBottom: insets.bottom + SPACING.sm };
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.expanded, { backgroundColor: colors.scrim }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + SPACING.xxl }, !isTall && styles.expanded]}
        />
        <View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle, isTall && styles.expanded]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.expanded}>
              {title}
            </AppText>
            <IconButton icon="close" color="secondaryText" label={t('common:actions.cancel')} onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

export function SheetMessage({ message }: { message: string }): ReactElement {
  const { isCompact } = useTheme();
  return (
    <AppText variant={isCompact ? 'detail' : 'body'} color="secondaryText" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  expanded: { flex: 1 },
  backdrop: { outlineStyle: 'solid', outlineWidth: 0 },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  message: { paddingHorizontal: 20, paddingVertical: SPACING.md },
});
