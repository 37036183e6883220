import type { Session } from '@/storage/database';

/** Deletes foalings whose mare and foals have all been deleted. */
export async function deleteOrphanedFoalings({ connection }: Session): Promise<void> {
  await connection.query(
    `DELETE FROM foalings
     WHERE mareId IS NULL AND NOT EXISTS (SELECT 1 FROM births WHERE foalingId = foalings.id AND foalId IS NOT NULL)`,
  );
}
