import type { StoredBackupFile } from '@/models/backup/backupFile';
import type { ExternalLocation } from '@/models/backup/backupStatus';
import type { ExternalBackupStore } from '@/services/BackupStore';
import { type FileStore, getBaseName, TEMPORARY_DIRECTORY } from '@/services/FileStore';

import type { FaultInjector } from './faultInjector';

export const FAKE_LOCATIONS = {
  noDirectory: { kind: 'directory', status: 'notChosen', directoryName: null },
  directory: { kind: 'directory', status: 'available', directoryName: 'Backups' },
  icloud: { kind: 'icloud', status: 'available', directoryName: null },
  icloudSignedOut: { kind: 'icloud', status: 'unavailable', directoryName: null },
} satisfies Record<string, ExternalLocation>;

export interface FakeExternalBackupStore extends ExternalBackupStore {
  locationName: keyof typeof FAKE_LOCATIONS;
  /** Reported for every file. */
  uploadProblem: StoredBackupFile['uploadProblem'];
  /** By file name. Two fake phones share an iCloud account when they share this map. */
  files: Map<string, Uint8Array>;
}

export function createFakeExternalBackupStore(fileStore: FileStore, faults: FaultInjector): FakeExternalBackupStore {
  const store: FakeExternalBackupStore = {
    locationName: 'noDirectory',
    uploadProblem: null,
    files: new Map(),
    getLocation: async () => FAKE_LOCATIONS[store.locationName],
    async chooseDirectory() {
      store.locationName = 'directory';
      return true;
    },
    async save(path) {
      faults.checkOperation(`saveExternal ${path}`);
      store.files.set(getBaseName(path), await fileStore.readBytes(path));
    },
    async list() {
      faults.checkOperation('listExternal');
      const { files, uploadProblem } = store;
      return [...files].map(([fileName, bytes]) => ({ fileName, sizeBytes: bytes.length, uploadProblem }));
    },
    async download(fileName) {
      const bytes = store.files.get(fileName);
      if (!bytes) throw new Error(`Expected an external backup named "${fileName}", found none`);
      const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
      await fileStore.writeBytes(path, bytes);
      return path;
    },
    async delete(fileName) {
      faults.checkOperation(`deleteExternal ${fileName}`);
      store.files.delete(fileName);
    },
  };
  return store;
}
