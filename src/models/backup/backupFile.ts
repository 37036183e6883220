import { isOneOf } from '../collections';
import { compareDates, type Instant } from '../dates';
import { instantSchema } from '../validation';

/** A safety backup holds the data that a restore replaced. */
const BACKUP_KINDS = ['manual', 'automatic', 'safety'] as const;
export type BackupKind = (typeof BACKUP_KINDS)[number];

export type BackupTarget = 'device' | 'external';

const RETAINED_AUTOMATIC_COUNT = 5;
const FILE_NAME_PATTERN = /^Foalio-(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d)Z-([a-z]+)-(\w+)-\w+\.json$/;

export interface StoredBackupFile {
  fileName: string;
  /** Null while iCloud has not reported it. */
  sizeBytes: number | null;
  /** Set while a file that was saved to iCloud exists only on this phone. */
  uploadProblem: 'pending' | 'failed' | null;
}

export interface BackupIdentity {
  createdAt: Instant;
  kind: BackupKind;
  installationId: string;
}

export interface BackupEntry extends StoredBackupFile, BackupIdentity {
  target: BackupTarget;
}

/** `uniqueSuffix` keeps two backups of the same second apart. */
export function formatBackupFileName(identity: BackupIdentity, uniqueSuffix: string): string {
  const timestamp = identity.createdAt.slice(0, 19).replaceAll(':', '');
  return `Foalio-${timestamp}Z-${identity.kind}-${identity.installationId}-${uniqueSuffix}.json`;
}

/** Returns null for a name that `formatBackupFileName` did not produce. */
export function parseBackupFileName(fileName: string): BackupIdentity | null {
  const [, date, hours, minutes, seconds, kind, installationId] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  if (installationId === undefined || !isOneOf(BACKUP_KINDS, kind)) return null;
  const createdAt = `${date}T${hours}:${minutes}:${seconds}.000Z`;
  return instantSchema.safeParse(createdAt).success ? { createdAt, kind, installationId } : null;
}

export function sortNewestFirst(entries: readonly BackupEntry[]): BackupEntry[] {
  return [...entries].sort((first, second) => compareDates(second.createdAt, first.createdAt));
}

/** Returns the backups among `files`, newest first. */
export function createBackupEntries(target: BackupTarget, files: readonly StoredBackupFile[]): BackupEntry[] {
  return sortNewestFirst(
    files.flatMap((file) => {
      const identity = parseBackupFileName(file.fileName);
      return identity ? [{ ...file, ...identity, target }] : [];
    }),
  );
}

/**
 * Returns the automatic backups that `newBackup` makes surplus. `newBackup` is kept even when a clock change dates it
 * before the others. An external target can hold the backups of other installations, which are never returned.
 * Nor is the newest uploaded backup, because files that iCloud has not uploaded do not replace it.
 */
export function selectSurplusBackups(
  entries: readonly BackupEntry[],
  newBackup: Pick<BackupEntry, 'fileName' | 'installationId'>,
): BackupEntry[] {
  const ownBackups = sortNewestFirst(entries)
    .filter(({ kind, fileName }) => kind === 'automatic' && fileName !== newBackup.fileName)
    .filter(({ target, installationId }) => target === 'device' || installationId === newBackup.installationId);
  const newestUploadedBackup = ownBackups.find(({ uploadProblem }) => uploadProblem === null);
  return ownBackups.slice(RETAINED_AUTOMATIC_COUNT - 1).filter((entry) => entry !== newestUploadedBackup);
}
