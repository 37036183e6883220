import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { InterfaceProviders } from '@/components/InterfaceProviders';
import { ErrorBoundary } from '@/components/states/ErrorBoundary';
import { useAutomaticBackups } from '@/hooks/backup';
import { DatabaseContext } from '@/hooks/database';
import { SettingsContext, useStoredSettings } from '@/hooks/settings';
import { type ReadyStartup, useI18nInstance, useStartup } from '@/hooks/startup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashScreen } from '@/screens/startup/CrashScreen';
import { StartupFailureScreen } from '@/screens/startup/StartupFailureScreen';
import { type Services, ServicesContext, useServices } from '@/services/Services';
import { FONT_ASSETS } from '@/theme/fonts';

function StartedApp({ startup }: { startup: ReadyStartup }): ReactElement {
  const { logger } = useServices();
  const settings = useStoredSettings(startup.settings);
  const i18n = useI18nInstance(startup.i18n, settings.language);
  useAutomaticBackups();
  return (
    <SettingsContext value={settings}>
      <InterfaceProviders i18n={i18n} textSize={settings.textSize}>
        <ErrorBoundary
          onError={(error) => logger.logError('Rendering', error)}
          renderFallback={(retryRendering) => <CrashScreen onRetry={retryRendering} />}
        >
          <RootNavigator />
        </ErrorBoundary>
      </InterfaceProviders>
    </SettingsContext>
  );
}

export function App({ services }: { services: Services }): ReactElement | null {
  const { startup, retryStartup } = useStartup(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // A font that fails to load must not lock the user out; text then uses the system font.
  const isReady = startup !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <QueryClientProvider client={startup.queryClient}>
              {startup.status === 'ready' ? (
                <DatabaseContext value={startup.database}>
                  <StartedApp startup={startup} />
                </DatabaseContext>
              ) : (
                <InterfaceProviders i18n={startup.i18n} textSize="normal">
                  <StartupFailureScreen error={startup.error} onRetry={retryStartup} />
                </InterfaceProviders>
              )}
            </QueryClientProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
