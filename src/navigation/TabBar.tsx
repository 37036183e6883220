import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HorseHead } from '@/components/artwork/HorseHead';
import { Touchable } from '@/components/controls/Touchable';
import { Icon, type IconName } from '@/components/Icon';
import { useTheme } from '@/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/theme/tokens';

const LABEL_FONT_SIZE = 11;
/** The width at which five labels of `LABEL_FONT_SIZE` fit in every language. Labels grow only with spare width. */
const MIN_BAR_WIDTH = 320;

/** The Horses tab has no entry; it shows the app's own horse head. */
const TAB_ICONS: Record<string, IconName> = {
  Calendar: 'calendar-month',
  Finances: 'wallet',
  WaitingList: 'account-clock',
  Settings: 'cog',
};

function TabIcon({ routeName, isSelected }: { routeName: string; isSelected: boolean }): ReactElement {
  const { colors } = useTheme();
  const iconName = TAB_ICONS[routeName];
  const color = isSelected ? colors.tones.success.text : colors.secondaryText;
  const backgroundColor = isSelected ? colors.tones.success.background : colors.background;
  return (
    <View style={[styles.indicator, { backgroundColor }]}>
      {iconName ? (
        <Icon name={iconName} size={24} color={isSelected ? 'success' : 'secondaryText'} />
      ) : (
        <HorseHead size={25} coatColor={color} maneColor={color} eyeColor={backgroundColor} />
      )}
    </View>
  );
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors, textScale } = useTheme();
  const fontSize = LABEL_FONT_SIZE * Math.min(Math.max(1, textScale), useWindowDimensions().width / MIN_BAR_WIDTH);
  const barStyle = { backgroundColor: colors.background, borderTopColor: colors.divider, paddingBottom: insets.bottom };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <TabIcon routeName={route.name} isSelected={isSelected} />
            <AppText
              variant="captionStrong"
              color={isSelected ? 'success' : 'secondaryText'}
              align="center"
              allowFontScaling={false}
              style={{ fontSize, lineHeight: fontSize * 1.35 }}
            >
              {descriptors[route.key]?.options.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: SPACING.xs },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
