import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { ReminderContext, useReminderSync } from '@/hooks/reminders';
import { useSettings } from '@/hooks/settings';
import type { StackRoutes } from '@/screens/routes';
import { OnboardingScreen } from '@/screens/startup/OnboardingScreen';
import { useTheme } from '@/theme/ThemeProvider';

import { breedingScreens } from './breedingScreens';
import { pedigreeScreens } from './pedigreeScreens';
import { careScreens } from './careScreens';
import { financesScreens } from './financesScreens';
import { salesScreens } from './salesScreens';
import { importerScreens } from './importerScreens';
import { backupScreens } from './backupScreens';
import { settingsScreens } from './settingsScreens';
import { seasonScreens } from './seasonScreens';
import { calendarScreens } from './calendarScreens';
import { documentsScreens } from './documentsScreens';
import { foalingScreens } from './foalingScreens';
import { horsesScreens } from './horsesScreens';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';
import { useNotificationTaps } from './useNotificationTaps';

export function RootNavigator(): ReactElement {
  const { isOnboarded } = useSettings();
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background, primary: colors.primary } };
  }, [colors, isDark]);
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const reminderState = useReminderSync();
  useNotificationTaps(navigationRef, isNavigationReady && isOnboarded);

  return (
    <ReminderContext value={reminderState}>
      <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={() => setIsNavigationReady(true)}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isOnboarded ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              {horsesScreens}
              {breedingScreens}
              {foalingScreens}
              {documentsScreens}
              {calendarScreens}
              {seasonScreens}
              {settingsScreens}
              {backupScreens}
              {importerScreens}
              {salesScreens}
              {financesScreens}
              {careScreens}
              {pedigreeScreens}
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </ReminderContext>
  );
}
