import { eq, getTableColumns } from 'drizzle-orm';

import type { HorseDetail } from '@/models/horses/horseDetail';
import type { Database } from '@/storage/database';
import { getMareState } from '@/storage/repositories/breeding/mareStates';
import { countWins } from '@/storage/repositories/care/showResults';
import { requireRow } from '@/storage/rows';
import { horses } from '@/storage/schema';

import { selectLinkedName } from './linkedName';

export function getHorseDetail(database: Database, horseId: string): Promise<HorseDetail> {
  return database.read(async (session) => {
    const rows = await session.orm
      .select({
        ...getTableColumns(horses),
        sireName: selectLinkedName(horses.sireId, horses.sireName),
        damName: selectLinkedName(horses.damId, horses.damName),
      })
      .from(horses)
      .where(eq(horses.id, horseId));
    const horse = requireRow(rows, horseId);
    const hasMareState = horse.sex === 'mare' && horse.archiveDate === null;
    return {
      ...horse,
      mareState: hasMareState ? await getMareState(session, horseId) : null,
      winCount: await countWins(session, horseId),
    };
  });
}
