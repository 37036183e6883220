import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from '../AppText';
import { IllustrationBackdrop } from '../artwork/IllustrationBackdrop';
import { PastureIllustration } from '../artwork/PastureIllustration';
import { Icon, type IconName } from '../Icon';

interface EmptyStateProps {
  /** Shown over the landscape. Without it, the illustration is the mare and foal. */
  icon?: IconName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const { colors, isDark, isCompact } = useTheme();
  const illustrationScale = isCompact ? 0.7 : 1;
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={styles.illustration}>
          <IllustrationBackdrop size={148 * illustrationScale} isDark={isDark} />
          <View
            style={[styles.iconCard, { backgroundColor: colors.raisedCard, padding: SPACING.md * illustrationScale }]}
          >
            <Icon name={icon} size={36 * illustrationScale} color="primary" />
          </View>
        </View>
      ) : (
        <PastureIllustration size={220 * illustrationScale} isDark={isDark} />
      )}
      <AppText role="heading" variant={isCompact ? 'subheading' : 'heading'} align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText variant={isCompact ? 'detail' : 'body'} color="secondaryText" align="center">
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** A quiet placeholder for an empty section of a page that has other content. */
export function EmptySection({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.section, { borderColor: colors.divider }]}>
      <AppText variant="detail" color="secondaryText" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xl,
  },
  illustration: { alignItems: 'center', justifyContent: 'center' },
  iconCard: { position: 'absolute', borderRadius: 16, boxShadow: '0 2px 8px rgba(30, 20, 10, 0.16)' },
  title: { marginTop: SPACING.md },
  actions: { minWidth: 220, maxWidth: '100%', gap: SPACING.xs, marginTop: SPACING.md },
  section: { borderRadius: RADIUS.list, borderWidth: 1.5, borderStyle: 'dashed', padding: SPACING.lg },
});
