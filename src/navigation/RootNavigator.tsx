import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { useSettings } from '@/hooks/settings';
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
import { foalingScreens } from './foalingScreens';
import { horsesScreens } from './horsesScreens';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactElement {
  const { isOnboarded } = useSettings();
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background, primary: colors.primary } };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {horsesScreens}
            {breedingScreens}
            {foalingScreens}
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
  );
}
