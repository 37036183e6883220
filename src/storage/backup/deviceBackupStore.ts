import type { BackupStore } from '@/services/BackupStore';
import { type FileStore, getBaseName } from '@/services/FileStore';

const BACKUP_DIRECTORY = 'backups';

function getBackupPath(fileName: string): string {
  return `${BACKUP_DIRECTORY}/${fileName}`;
}

/** The backups in the app's private files. `save` moves the file, so it appears in one step and needs no space. */
export function createDeviceBackupStore(fileStore: FileStore): BackupStore {
  return {
    save: (path) => fileStore.moveFile(path, getBackupPath(getBaseName(path))),
    async list() {
      const paths = await fileStore.listFiles(BACKUP_DIRECTORY);
      return Promise.all(
        paths.map(async (path) => ({
          fileName: getBaseName(path),
          sizeBytes: await fileStore.getSize(path),
          uploadProblem: null,
        })),
      );
    },
    download: async (fileName) => getBackupPath(fileName),
    delete: (fileName) => fileStore.deleteFile(getBackupPath(fileName)),
  };
}
