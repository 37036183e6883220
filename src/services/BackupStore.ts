import type { StoredBackupFile } from '@/models/backup/backupFile';
import type { ExternalLocation } from '@/models/backup/backupStatus';

/** A target that holds finished backup files. */
export interface BackupStore {
  /** Stores the `FileStore` file at `path` under its own file name. `list` never returns a partly stored file. */
  save: (path: string) => Promise<void>;
  list: () => Promise<StoredBackupFile[]>;
  /** Makes the backup readable and returns its `FileStore` path. */
  download: (fileName: string) => Promise<string>;
  delete: (fileName: string) => Promise<void>;
}

/** The target that survives an uninstall: iCloud on iOS, and a directory of the user's choice on Android. */
export interface ExternalBackupStore extends BackupStore {
  getLocation: () => Promise<ExternalLocation>;
  /** Resolves to false when the user cancels. Absent where the location is fixed. */
  chooseDirectory?: () => Promise<boolean>;
}
