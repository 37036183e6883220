import { BYTES_PER_MEGABYTE } from '@/models/backup/backupFormat';
import { DomainError } from '@/models/DomainError';
import type { FileStore } from '@/services/FileStore';

/** Stays free, so that a backup never takes the space that saving a record needs. */
const RESERVED_BYTES = 50 * BYTES_PER_MEGABYTE;

export async function assertFreeSpace(fileStore: FileStore, sizeBytes: number): Promise<void> {
  const requiredBytes = Math.ceil(sizeBytes) + RESERVED_BYTES;
  const freeBytes = await fileStore.getFreeBytes();
  if (freeBytes >= requiredBytes) return;
  throw new DomainError('backup:errors.notEnoughSpace', `Expected ${requiredBytes} free bytes, found ${freeBytes}`, {
    values: { megabytes: Math.ceil(requiredBytes / BYTES_PER_MEGABYTE) },
  });
}
