import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { createReminderSync, type ReminderStatus } from '@/reminders/reminderSync';
import { createRequiredContext } from '@/services/createRequiredContext';
import { useServices } from '@/services/Services';

import { useDatabase } from './database';
import { createLowPriorityDatabase } from './queryClient';

interface ReminderState {
  /** The result of the last rebuild. */
  status: ReminderStatus;
  requestRebuild: () => void;
}

export const [ReminderContext, useReminderState] = createRequiredContext<ReminderState>('ReminderContext');

/**
 * Rebuilds the reminders at launch, after each commit (a restore is one), on a new language or date, and on return to
 * the foreground. The root navigator calls it once and provides the result to `useReminderState`.
 */
export function useReminderSync(): ReminderState {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const services = useServices();
  const localization = useLocalization();
  const [status, setStatus] = useState<ReminderStatus>('scheduled');
  const sync = useMemo(
    () => createReminderSync(createLowPriorityDatabase(database, queryClient), services, setStatus),
    [database, queryClient, services],
  );
  const requestRebuild = useCallback(() => sync.requestRebuild(localization), [localization, sync]);

  useEffect(() => {
    requestRebuild();
    const removeCommitListener = database.addCommitListener(requestRebuild);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') requestRebuild();
    });
    return () => {
      removeCommitListener();
      subscription.remove();
      sync.cancelRebuilds();
    };
  }, [database, requestRebuild, sync]);

  return useMemo(() => ({ status, requestRebuild }), [requestRebuild, status]);
}
