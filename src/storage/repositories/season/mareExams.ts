import { desc, eq, sql } from 'drizzle-orm';

import { type MareExam, type MareExamInput, mareExamInputSchema, suggestExamOutcome } from '@/models/season/mareExam';
import type { Database, Session } from '@/storage/database';
import { assertSex } from '@/storage/repositories/breeding/breedingChecks';
import { closeCovering, confirmCovering } from '@/storage/repositories/breeding/coveringOutcomes';
import { getMareState } from '@/storage/repositories/breeding/mareStates';
import { assertRecordDate } from '@/storage/repositories/care/datedRecords';
import { getPlanItem, removePlanItem } from '@/storage/repositories/care/planItems';
import { getHorse } from '@/storage/repositories/horses/horses';
import { deleteRow, getRow, saveRow } from '@/storage/rows';
import { mareExams } from '@/storage/schema';

import { runWithNextCheckSync, writeNextCheck } from './nextChecks';

interface SaveOptions {
  examId?: string;
  /** The title of a new next-check plan item, in the user's language. */
  nextCheckTitle: string;
}

/** Lists the mare's exams, newest first. */
export function listMareExams(database: Database, mareId: string): Promise<MareExam[]> {
  return database.read(({ orm }) =>
    orm
      .select()
      .from(mareExams)
      .where(eq(mareExams.mareId, mareId))
      .orderBy(desc(mareExams.date), desc(sql`rowid`)),
  );
}

/** Returns the stored exam as the values of its editor. */
export function getMareExamInput(database: Database, examId: string): Promise<MareExamInput> {
  return database.read(async (session) => {
    const { nextCheckItemId, ...exam } = await getRow(session, mareExams, examId);
    const item = nextCheckItemId === null ? null : await getPlanItem(session, nextCheckItemId);
    return { ...exam, nextCheckDate: item?.dueDate ?? null, recordsOutcome: false };
  });
}

async function recordOutcome(session: Session, exam: Pick<MareExam, 'mareId' | 'date' | 'embryoCount'>): Promise<void> {
  const { activeCovering } = await getMareState(session, exam.mareId);
  const outcome = suggestExamOutcome(exam, activeCovering);
  if (activeCovering === null || outcome === null) return;

  const coveringId = activeCovering.id;
  if (outcome === 'confirmed') await confirmCovering(session, { coveringId, confirmedDate: exam.date });
  else await closeCovering(session, { coveringId, closeReason: outcome, date: exam.date, note: '' });
}

/** Creates an exam, or updates the one with `examId`, together with its next check and outcome. Returns its id. */
export function saveMareExam(
  database: Database,
  input: MareExamInput,
  { examId, nextCheckTitle }: SaveOptions,
): Promise<string> {
  return database.write(async (session) => {
    const { nextCheckDate, recordsOutcome, ...values } = mareExamInputSchema.parse(input);
    const storedExam = examId === undefined ? null : await getRow(session, mareExams, examId);
    assertSex('mareId', await getHorse(session, values.mareId), 'mare');
    await assertRecordDate(session, values.mareId, values.date);
    if (recordsOutcome) await recordOutcome(session, values);

    return runWithNextCheckSync(session, values.mareId, async () => {
      const nextCheck = { horseId: values.mareId, dueDate: nextCheckDate, title: nextCheckTitle };
      const nextCheckItemId = await writeNextCheck(session, storedExam?.nextCheckItemId ?? null, nextCheck);
      return saveRow(session, mareExams, examId, { ...values, nextCheckItemId });
    });
  });
}

/** Deletes the exam and its next check. An outcome that it recorded stays on the covering. */
export function deleteMareExam(database: Database, examId: string): Promise<void> {
  return database.write(async (session) => {
    const { mareId, nextCheckItemId } = await getRow(session, mareExams, examId);
    await runWithNextCheckSync(session, mareId, async () => {
      if (nextCheckItemId !== null) await removePlanItem(session, nextCheckItemId);
      await deleteRow(session, mareExams, examId);
    });
  });
}
