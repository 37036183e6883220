import type { UseQueryResult } from '@tanstack/react-query';

import type { SheetFile } from '@/importer/readTables';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { PreviewBuilder } from '@/models/importer/importPreview';
import type { ImportReceipt, UndoResult } from '@/models/importer/importReceipt';
import type { StoredIdentity } from '@/models/importer/importRow';
import { assertFileSize } from '@/models/importer/limits';
import { useServices } from '@/services/Services';
import { deleteUnreferencedFiles } from '@/storage/photos/storedFiles';
import { importHorses, type ImportInput } from '@/storage/repositories/importer/importHorses';
import { getLastImport } from '@/storage/repositories/importer/lastImport';
import { listStoredIdentities } from '@/storage/repositories/importer/storedIdentities';
import { undoImport } from '@/storage/repositories/importer/undoImport';

import { useDatabase, useDatabaseQuery, useEditorQuery } from './database';

export interface OpenedSheet {
  file: SheetFile;
  createPreview: PreviewBuilder;
}

interface ImportCommands {
  /** Resolves to null when the user cancels the picker. */
  pickSheet: () => Promise<OpenedSheet | null>;
  openSheet: (file: SheetFile) => Promise<OpenedSheet>;
  importHorses: (input: ImportInput) => Promise<ImportReceipt>;
  undoImport: (receipt: ImportReceipt) => Promise<UndoResult>;
}

/** Loads once, so that the preview does not flag its own rows as duplicates when the import commits. */
export function useStoredIdentities(): UseQueryResult<StoredIdentity[]> {
  return useEditorQuery(listStoredIdentities);
}

export function useLastImport(): UseQueryResult<ImportReceipt | null> {
  const services = useServices();
  return useDatabaseQuery(['lastImport'], (database) => getLastImport(database, services));
}

export function useImportCommands(): ImportCommands {
  const services = useServices();
  const database = useDatabase();
  const { language } = useLocalization();
  const { filePicker, fileStore } = services;

  async function openSheet(file: SheetFile): Promise<OpenedSheet> {
    // Imported on demand, so that startup evaluates none of the parsers.
    const { openHorseSheet } = await import('@/importer/parseHorseSheet');
    return { file, createPreview: await openHorseSheet({ ...file, language }) };
  }

  async function pickSheet(): Promise<OpenedSheet | null> {
    const pickedFile = await filePicker.pickFile();
    if (!pickedFile) return null;
    try {
      assertFileSize(pickedFile.sizeBytes);
      return await openSheet({ bytes: await fileStore.readBytes(pickedFile.path), fileName: pickedFile.name });
    } finally {
      await deleteUnreferencedFiles(services, [pickedFile.path]);
    }
  }

  return {
    pickSheet,
    openSheet,
    importHorses: (input) => importHorses(database, services, input),
    undoImport: (receipt) => undoImport(database, services, receipt),
  };
}
