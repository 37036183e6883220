import { z } from 'zod';

import { instantSchema } from '../validation';
import type { BackupEntry } from './backupFile';

const targetStateSchema = z.object({
  lastBackupAt: instantSchema.nullable(),
  /** Set while the latest attempt is a failed one. */
  failure: z.object({ failedAt: instantSchema, isDiskFull: z.boolean() }).nullable(),
});
export type TargetState = z.infer<typeof targetStateSchema>;

/** Per-device state. It is neither backed up nor restored. */
export const backupStateSchema = z.object({
  device: targetStateSchema,
  external: targetStateSchema,
  /** Nothing is sent to iCloud until the user turns this on. */
  isIcloudEnabled: z.boolean(),
  /** The date of the newest backup that the last listing found outside the app. */
  externalCopyAt: instantSchema.nullable(),
  /** The number of files that the latest backup could not include. */
  missingFileCount: z.number(),
});
export type BackupState = z.infer<typeof backupStateSchema>;

export const INITIAL_BACKUP_STATE: BackupState = {
  device: { lastBackupAt: null, failure: null },
  external: { lastBackupAt: null, failure: null },
  isIcloudEnabled: false,
  externalCopyAt: null,
  missingFileCount: 0,
};

export interface ExternalLocation {
  kind: 'icloud' | 'directory';
  status: 'available' | 'unavailable' | 'notChosen';
  directoryName: string | null;
}

export interface BackupOverview {
  state: BackupState;
  externalLocation: ExternalLocation;
  /** The backups of both targets, newest first. */
  entries: BackupEntry[];
  hasExternalListingFailed: boolean;
}

/** Returns the date of the first of `entries` that would survive an uninstall. */
export function findExternalCopyDate(entries: readonly BackupEntry[]): string | null {
  return entries.find(({ target, uploadProblem }) => target === 'external' && !uploadProblem)?.createdAt ?? null;
}
