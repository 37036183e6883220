import { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import { useEffect, useState } from 'react';

import { createI18n } from '@/i18n/createI18n';
import { getDeviceLanguage } from '@/i18n/languages';
import type { Language, Settings } from '@/models/settings/settings';
import { type Services, useServices } from '@/services/Services';
import type { RootDatabase } from '@/storage/database';
import { openDatabase } from '@/storage/openDatabase';
import { clearTemporaryFiles } from '@/storage/photos/storedFiles';
import { getOrCreateSettings } from '@/storage/repositories/settings/settings';

import { createQueryClient } from './queryClient';

const FALLBACK_CURRENCY = 'EUR';

export interface ReadyStartup {
  status: 'ready';
  i18n: i18n;
  database: RootDatabase;
  queryClient: QueryClient;
  settings: Settings;
}

type Startup = ReadyStartup | { status: 'failed'; i18n: i18n; queryClient: QueryClient; error: unknown };

async function startApp(services: Services): Promise<Startup> {
  const { appInfo, logger } = services;
  const deviceLocale = appInfo.getDeviceLocale();
  const language = getDeviceLanguage(deviceLocale);
  let database: RootDatabase | undefined;
  try {
    database = await openDatabase(services);
    const defaultCurrency = deviceLocale.currencyCode ?? FALLBACK_CURRENCY;
    const settings = await getOrCreateSettings(database, { language, defaultCurrency });
    await clearTemporaryFiles(services).catch((error: unknown) => logger.logError('Clearing temporary files', error));
    const queryClient = createQueryClient(database, logger);
    return { status: 'ready', i18n: await createI18n(settings.language), database, queryClient, settings };
  } catch (error) {
    logger.logError('Startup', error);
    await Promise.allSettled(database ? [database.close()] : []);
    // The failure screen queries the list of backups.
    const queryClient = new QueryClient({
      defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: 0 } },
    });
    return { status: 'failed', i18n: await createI18n(language), queryClient, error };
  }
}

/** Opens the database and loads the settings and language. `startup` is null until the first attempt ends. */
export function useStartup(services: Services): { startup: Startup | null; retryStartup: () => void } {
  const [startup, setStartup] = useState<Startup | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const attempt = startApp(services);
    void attempt.then(setStartup);
    return () => {
      void attempt.then((result) => (result.status === 'ready' ? result.database.close() : undefined));
    };
  }, [attemptCount, services]);

  function retryStartup(): void {
    // Clearing the result removes the retry button, so two attempts never overlap.
    setStartup(null);
    setAttemptCount(attemptCount + 1);
  }

  return { startup, retryStartup };
}

/** Returns the i18next instance of `language`. The previous language stays in use until the new one has loaded. */
export function useI18nInstance(initialInstance: i18n, language: Language): i18n {
  const { logger } = useServices();
  const [instance, setInstance] = useState(initialInstance);

  useEffect(() => {
    if (instance.language === language) return;
    createI18n(language).then(setInstance, (error: unknown) => logger.logError(`Loading language ${language}`, error));
  }, [instance, language, logger]);

  return instance;
}
