import { z } from 'zod';

import { DomainError } from '../DomainError';
import { instantSchema } from '../validation';
import type { RefusalCause } from './errorCodes';

export const BACKUP_FORMAT_NAME = 'foalio-backup';
export const BACKUP_MEDIA_TYPE = 'application/json';

/** The number of database migrations that the rows of a backup have passed through. */
export const BACKUP_SCHEMA_VERSION = 1;

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_VALUE_BYTES = 30 * BYTES_PER_MEGABYTE;
/** The largest file whose base64 entry stays below `MAX_VALUE_BYTES`. */
export const MAX_EMBEDDED_FILE_BYTES = 22 * BYTES_PER_MEGABYTE;

const countSchema = z.number().int().min(0);

export const backupHeaderSchema = z.strictObject({
  format: z.literal(BACKUP_FORMAT_NAME),
  schemaVersion: z.literal(BACKUP_SCHEMA_VERSION),
  appVersion: z.string(),
  createdAt: instantSchema,
  rowCounts: z.record(z.string(), countSchema),
  fileCount: countSchema,
});
export type BackupHeader = z.infer<typeof backupHeaderSchema>;

/** A restore writes to this path, so it must not leave the two directories of user files. */
const embeddedPathSchema = z.string().regex(/^(photos|attachments)\/\w[\w.-]{0,199}$/);

export const embeddedFileSchema = z.union([
  z.strictObject({ path: embeddedPathSchema, md5: z.string(), base64: z.string() }),
  z.strictObject({ path: embeddedPathSchema, isMissing: z.literal(true) }),
]);

export function createRefusal(cause: RefusalCause, message: string): DomainError {
  return new DomainError(`backup:errors.${cause}`, message);
}

/** Refuses a document of another app or of a newer release. */
export function assertSupportedFormat({ format, schemaVersion }: Record<string, unknown>): void {
  if (format !== BACKUP_FORMAT_NAME) {
    throw createRefusal('foreignFile', `Expected format "${BACKUP_FORMAT_NAME}", found another value or none`);
  }
  if (typeof schemaVersion === 'number' && schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw createRefusal('newerFile', `Expected schemaVersion ${BACKUP_SCHEMA_VERSION}, received ${schemaVersion}`);
  }
}

/** Parses a value of a backup. The refusal names the failing properties but not their values, which are user data. */
export function parseBackupValue<Value>(schema: z.ZodType<Value>, value: unknown, cause: RefusalCause): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issues = result.error.issues.map(({ code, path }) => `${code} at "${path.join('.')}"`);
  throw createRefusal(cause, `Expected a value that matches its schema, found ${issues.join(', ')}`);
}
