import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';
import { Row } from './Stack';
import { useGoBack } from './useGoBack';

const MAX_LARGE_TITLE_LENGTH = 11;

interface ScreenProps {
  title: string;
  /** Controls at the trailing end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

interface StackScreenProps extends ScreenProps {
  /** Shows a cross, as on an editor, instead of the back arrow. */
  hasCloseButton?: boolean;
  /** Aligns the title to the left, and enlarges it where it fits on one line. */
  hasProminentTitle?: boolean;
  backButtonSize?: number;
}

/** Fills the window with the background colour and keeps its content inside the safe area. */
export function SafeScreen({ hasTabBar, children }: { hasTabBar?: boolean; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const padding = { paddingTop: top, paddingBottom: hasTabBar ? 0 : bottom, paddingLeft: left, paddingRight: right };
  return <View style={[styles.screen, padding, { backgroundColor: colors.background }]}>{children}</View>;
}

/** A screen of the tab bar, with a large title. */
export function TabScreen({ title, actions, children }: ScreenProps): ReactElement {
  return (
    <SafeScreen hasTabBar>
      <View style={styles.tabHeader}>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <Row>{actions}</Row>
      </View>
      <View style={styles.screen}>{children}</View>
    </SafeScreen>
  );
}

/** A screen pushed onto the stack, with a back button. */
export function StackScreen(props: StackScreenProps): ReactElement {
  const { title, actions, hasCloseButton, hasProminentTitle, backButtonSize = MIN_TOUCH_SIZE, children } = props;
  const { t } = useLocalization();
  const { isCompact } = useTheme();
  const goBack = useGoBack();
  const isTitleLarge = hasProminentTitle && !isCompact && title.length <= MAX_LARGE_TITLE_LENGTH;
  return (
    <SafeScreen>
      <View style={styles.stackHeader}>
        <IconButton
          icon={hasCloseButton ? 'close' : 'chevron-left'}
          label={hasCloseButton ? t('common:actions.close') : t('common:actions.back')}
          size={backButtonSize}
          onPress={goBack}
        />
        <AppText
          role={title ? 'heading' : undefined}
          variant={isTitleLarge ? 'title' : 'subheading'}
          align={hasProminentTitle ? undefined : 'center'}
          numberOfLines={3}
          style={styles.stackTitle}
        >
          {title}
        </AppText>
        <View style={[styles.stackActions, { minWidth: backButtonSize }]}>{actions}</View>
      </View>
      <View style={styles.screen}>{children}</View>
    </SafeScreen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  tabHeader: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  stackHeader: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  stackTitle: { flex: 1, paddingVertical: SPACING.xs },
  stackActions: { flexDirection: 'row' },
});
