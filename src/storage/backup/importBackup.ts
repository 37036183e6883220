import type { BackupPhase, RestoreSummary } from '@/models/backup/restoreSummary';
import type { Database } from '@/storage/database';
import { openDatabase } from '@/storage/openDatabase';
import { getSettings } from '@/storage/repositories/settings/settings';

import { type BackupServices, runWithBackupLock } from './backupServices';
import type { ProgressListener } from './progress';
import { replaceData } from './restore/replaceData';
import { stageBackup } from './restore/stageBackup';
import { runWithStagingArea, type StagingArea } from './restore/stagingArea';
import { saveDeviceBackup } from './saveBackup';
import { countSummaryCategories, hasRecords } from './tableContents';

export interface ImportRequest {
  /** The `FileStore` path of the backup. */
  path: string;
  /** Called once the whole backup is known to be valid. Nothing changes unless it resolves to true. */
  confirmRestore: (summary: RestoreSummary) => Promise<boolean>;
  onProgress?: (phase: BackupPhase, fraction: number) => void;
}

export type ImportOutcome = 'restored' | 'cancelled';

interface RestoreDestination {
  describeCurrentData: () => Promise<Pick<RestoreSummary, 'currentCounts' | 'hasSafetyBackup'>>;
  applyStagedData: (area: StagingArea) => Promise<void>;
}

function createPhaseListener({ onProgress }: ImportRequest, phase: BackupPhase): ProgressListener {
  return (fraction) => onProgress?.(phase, fraction);
}

function saveSafetyBackup(services: BackupServices, request: ImportRequest): Promise<unknown> {
  return saveDeviceBackup(services, 'safety', createPhaseListener(request, 'savingSafetyBackup'));
}

function runRestore(
  services: BackupServices,
  request: ImportRequest,
  destination: RestoreDestination,
): Promise<ImportOutcome> {
  return runWithBackupLock(services.fileStore, () =>
    runWithStagingArea(services, async (area) => {
      const header = await stageBackup(area, services, request.path, createPhaseListener(request, 'validating'));
      const isConfirmed = await request.confirmRestore({
        createdAt: header.createdAt,
        backupCounts: await countSummaryCategories(area.connection),
        missingFileCount: [...area.files.values()].filter((file) => file === null).length,
        ...(await destination.describeCurrentData()),
      });
      if (!isConfirmed) return 'cancelled';
      await destination.applyStagedData(area);
      return 'restored';
    }),
  );
}

/** Only an installation that is still on its onboarding screen has nothing to lose. */
function isSafetyBackupNeeded(database: Database): Promise<boolean> {
  return database.read(async (session) => (await getSettings(session)).isOnboarded || hasRecords(session.connection));
}

/** Validates a backup, asks for confirmation, saves a safety backup and replaces all data in one transaction. */
export function importBackup(
  database: Database,
  services: BackupServices,
  request: ImportRequest,
): Promise<ImportOutcome> {
  return runRestore(services, request, {
    describeCurrentData: async () => ({
      currentCounts: await database.read(({ connection }) => countSummaryCategories(connection)),
      hasSafetyBackup: await isSafetyBackupNeeded(database),
    }),
    applyStagedData: async (area) =>
      replaceData(database, services, area, {
        saveCurrentData: (await isSafetyBackupNeeded(database)) ? () => saveSafetyBackup(services, request) : undefined,
        onProgress: createPhaseListener(request, 'replacing'),
      }),
  });
}

async function fillNewDatabase(services: BackupServices, area: StagingArea, request: ImportRequest): Promise<void> {
  const database = await openDatabase(services);
  try {
    await replaceData(database, services, area, { onProgress: createPhaseListener(request, 'replacing') });
  } finally {
    await database.close();
  }
}

/** Restores a backup when the database cannot be opened. Its file is archived, and its photos stay in place. */
export function recoverFromBackup(services: BackupServices, request: ImportRequest): Promise<ImportOutcome> {
  return runRestore(services, request, {
    describeCurrentData: async () => ({ currentCounts: null, hasSafetyBackup: false }),
    async applyStagedData(area) {
      // The tables may still be readable, and a backup of them is of more use than the archived file.
      await saveSafetyBackup(services, request).catch((error: unknown) =>
        services.logger.logError('Backing up the damaged database', error),
      );
      const undoArchive = await services.sqlDriver.archiveDatabase(`damaged-${services.idGenerator.createId()}.db`);
      try {
        await fillNewDatabase(services, area, request);
      } catch (error) {
        await undoArchive();
        throw error;
      }
    },
  });
}
