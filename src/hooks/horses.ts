import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useLocalization } from '@/i18n/LocalizationProvider';
import type { Horse, HorseSummary } from '@/models/horses/horse';
import type { HorseDetail } from '@/models/horses/horseDetail';
import type { HorseDraft, HorseFormValues } from '@/models/horses/horseForm';
import type { HorseListItem } from '@/models/horses/horseList';
import type { PhotoPickResult, PhotoSource } from '@/services/PhotoPicker';
import { useServices } from '@/services/Services';
import { pickPhotoKeepingDraft, takeInterruptedDraft } from '@/storage/photos/horseDraft';
import { saveHorseWithPhoto } from '@/storage/photos/saveHorseWithPhoto';
import { countOwnRecords, deleteHorse } from '@/storage/repositories/horses/deleteHorse';
import { getHorseDetail } from '@/storage/repositories/horses/horseDetail';
import { hasArchivedHorses, listAllHorses, listHorses, listOffspring } from '@/storage/repositories/horses/horseLists';
import { archiveHorse, getHorse, unarchiveHorse } from '@/storage/repositories/horses/horses';

import { type Commands, useCommands, useDatabase, useDatabaseQuery, useEditedRecord } from './database';

export function useHorseList(isArchived = false): UseQueryResult<{ horses: HorseListItem[]; hasArchive: boolean }> {
  const { language } = useLocalization();
  return useDatabaseQuery(['horseList', language, isArchived], async (database) => ({
    horses: await listHorses(database, { language, isArchived }),
    hasArchive: await hasArchivedHorses(database),
  }));
}

export function useAllHorses(): UseQueryResult<HorseSummary[]> {
  const { language } = useLocalization();
  return useDatabaseQuery(['allHorses', language], (database) => listAllHorses(database, language));
}

export function useHorseDetail(horseId: string): UseQueryResult<HorseDetail> {
  return useDatabaseQuery(['horseDetail', horseId], (database) => getHorseDetail(database, horseId));
}

/** Returns the horse that a form field links to; null without a link and while it loads. */
export function useLinkedHorse(horseId: string | null | undefined): Horse | null {
  const { data } = useDatabaseQuery<Horse | null>(['linkedHorse', horseId], (database) =>
    horseId ? getHorse(database, horseId) : Promise.resolve(null),
  );
  return data && data.id === horseId ? data : null;
}

export function useOffspring(horseId: string): UseQueryResult<HorseListItem[]> {
  return useDatabaseQuery(['offspring', horseId], (database) => listOffspring(database, horseId));
}

export function useEditedHorse(horseId: string | undefined): UseQueryResult<Horse | null> {
  return useEditedRecord(getHorse, horseId);
}

const HORSE_COMMANDS = { countOwnRecords, archiveHorse, unarchiveHorse };

interface HorseCommands extends Commands<typeof HORSE_COMMANDS> {
  saveHorse: (values: HorseFormValues, horseId?: string) => Promise<string>;
  pickPhoto: (source: PhotoSource, draft: HorseDraft) => Promise<PhotoPickResult>;
  deleteHorse: (horseId: string) => Promise<void>;
}

export function useHorseCommands(): HorseCommands {
  const database = useDatabase();
  const services = useServices();
  return {
    ...useCommands(HORSE_COMMANDS),
    saveHorse: (values, horseId) => saveHorseWithPhoto(database, services, values, horseId),
    pickPhoto: (source, draft) => pickPhotoKeepingDraft(services, source, draft),
    deleteHorse: (horseId) => deleteHorse(database, services, horseId),
  };
}

/** Calls `onDraft` once after launch if the system ended the app while the horse editor was picking a photo. */
export function useInterruptedHorseDraft(onDraft: (draft: HorseDraft) => void): void {
  const services = useServices();
  const handleDraft = useEffectEvent(onDraft);
  useEffect(() => {
    takeInterruptedDraft(services).then(
      (draft) => draft && handleDraft(draft),
      (error: unknown) => services.logger.logError('Restoring the horse draft', error),
    );
  }, [services]);
}
