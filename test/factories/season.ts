import type { CoveringInput } from '@/models/breeding/covering';
import { addCalendarDays } from '@/models/dates';
import type { BirthChanges } from '@/models/foaling/foaling';
import { createEmptyExam, type MareExamInput } from '@/models/season/mareExam';
import type { Database } from '@/storage/database';
import { closeCovering, confirmCovering } from '@/storage/repositories/breeding/coveringOutcomes';
import { finishFoaling } from '@/storage/repositories/foaling/finishFoaling';
import { getFoaling } from '@/storage/repositories/foaling/foalingQueries';
import { setFoalCount, startFoaling, updateBirth } from '@/storage/repositories/foaling/foalings';
import { saveMareExam } from '@/storage/repositories/season/mareExams';

import { formatTestFoalName, insertCovering, parseLocalTime } from './breeding';

export type CoveringResult = 'unknown' | 'notPregnant' | 'confirmed' | 'pregnancyLoss' | 'foaled';

export function insertExam(database: Database, mareId: string, date: string, values: Partial<MareExamInput> = {}) {
  return saveMareExam(database, { ...createEmptyExam(mareId, date), ...values }, { nextCheckTitle: 'Mare check' });
}

async function insertPastFoaling(database: Database, coveringId: string, date: string, births: BirthChanges[]) {
  const foalingId = await startFoaling(database, coveringId, parseLocalTime(`${date}T02:00`));
  if (births.length === 2) await setFoalCount(database, foalingId, 2);
  for (const [index, { id }] of (await getFoaling(database, foalingId)).births.entries())
    await updateBirth(database, id, { sex: 'mare', ...births[index] });
  await finishFoaling(database, foalingId, formatTestFoalName);
}

/** The scan is on day 15, a loss on day 60 and a foaling on day 340. */
export async function insertCoveringWithResult(
  database: Database,
  values: Partial<CoveringInput> & { mareId: string; date: string },
  result: CoveringResult,
  births: BirthChanges[] = [{}],
) {
  const covering = await insertCovering(database, values);
  const coveringId = covering.id;
  const scanDate = addCalendarDays(values.date, 15);
  if (result === 'notPregnant')
    await closeCovering(database, { coveringId, closeReason: result, date: scanDate, note: '' });
  else if (result !== 'unknown') await confirmCovering(database, { coveringId, confirmedDate: scanDate });

  if (result === 'pregnancyLoss')
    await closeCovering(database, {
      coveringId,
      closeReason: result,
      date: addCalendarDays(values.date, 60),
      note: '',
    });
  if (result === 'foaled') await insertPastFoaling(database, coveringId, addCalendarDays(values.date, 340), births);
  return covering;
}
