import type { ExternalBackupStore } from '@/services/BackupStore';
import { type FileStore, getBaseName, TEMPORARY_DIRECTORY } from '@/services/FileStore';

import { icloudBackupModule, type IcloudBackupModule } from '../../modules/icloud-backup';

function requireModule(): IcloudBackupModule {
  if (!icloudBackupModule) throw new Error('Expected the native module IcloudBackup in this build, found none');
  return icloudBackupModule;
}

export function createIcloudBackupStore(fileStore: FileStore): ExternalBackupStore {
  return {
    async getLocation() {
      const isAvailable = await icloudBackupModule?.isAvailable();
      return { kind: 'icloud', status: isAvailable ? 'available' : 'unavailable', directoryName: null };
    },
    save: async (path) => requireModule().saveFile(fileStore.getUri(path), getBaseName(path)),
    async list() {
      return (await requireModule().listFiles()).map(({ fileName, sizeBytes, uploadState }) => ({
        fileName,
        sizeBytes: sizeBytes ?? null,
        uploadProblem: uploadState === 'uploaded' ? null : uploadState,
      }));
    },
    async download(fileName) {
      const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
      await requireModule().downloadFile(fileName, fileStore.getUri(path));
      return path;
    },
    delete: async (fileName) => requireModule().deleteFile(fileName),
  };
}
