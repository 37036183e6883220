import type { SqlConnection } from '@/services/SqlDriver';

import type { BackupServices } from './backupServices';

/** Runs `operation` on a snapshot of the committed data, outside the queue of the app's database. */
export async function readSnapshot<Result>(
  { sqlDriver }: BackupServices,
  operation: (snapshot: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const snapshot = await sqlDriver.openSnapshot();
  try {
    return await operation(snapshot);
  } finally {
    await snapshot.close();
  }
}
