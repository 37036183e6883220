import { TEMPORARY_DIRECTORY } from '@/services/FileStore';
import type { Services } from '@/services/Services';
import { createFileStoreLock } from '@/storage/operationQueue';

export type FileServices = Pick<Services, 'fileStore' | 'idGenerator' | 'logger'>;

/** Held while files and the rows that refer to them change together, so that a restore cannot fall in between. */
export const runWithStoredFilesLock = createFileStoreLock();

/** Deletes files that no row refers to. A failure only wastes space, so it is logged and does not fail the caller. */
export async function deleteUnreferencedFiles(
  { fileStore, logger }: FileServices,
  paths: readonly (string | null)[],
): Promise<void> {
  for (const path of paths) {
    if (path === null) continue;
    await fileStore.deleteFile(path).catch((error: unknown) => logger.logError(`Deleting ${path}`, error));
  }
}

export async function clearTemporaryFiles(services: FileServices): Promise<void> {
  await deleteUnreferencedFiles(services, await services.fileStore.listFiles(TEMPORARY_DIRECTORY));
}
