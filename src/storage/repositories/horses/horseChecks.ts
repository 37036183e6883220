import { eq, or } from 'drizzle-orm';

import { DomainError } from '@/models/DomainError';
import { isBirthOrderPossible } from '@/models/horses/birthDate';
import { type Horse, type HorseInput, PARENT_SEXES, type ParentRole, type Sex } from '@/models/horses/horse';
import type { Session } from '@/storage/database';
import { getRow, queryRows } from '@/storage/rows';
import { horses } from '@/storage/schema';

import { countHorseReferences } from './horseReferences';

/** Columns whose horse is a mare, or is not one, by definition. */
const SEX_SPECIFIC_COLUMN_NAMES = new Set(['sireId', 'stallionId', 'damId', 'mareId', 'donorMareId']);

async function isSelfOrAncestor(session: Session, candidateId: string, horseId: string): Promise<boolean> {
  const rows = await queryRows(
    session,
    `WITH RECURSIVE lineage(id) AS (
       SELECT ?
       UNION SELECT sireId FROM horses JOIN lineage USING (id)
       UNION SELECT damId FROM horses JOIN lineage USING (id)
     )
     SELECT 1 FROM lineage WHERE id = ? LIMIT 1`,
    [horseId, candidateId],
  );
  return rows.length > 0;
}

async function assertParentIsValid(
  session: Session,
  role: ParentRole,
  input: HorseInput,
  horseId: string | undefined,
): Promise<void> {
  const field = `${role}Id` as const;
  const parentId = input[field];
  if (parentId === null) return;

  const parent = await getRow(session, horses, parentId);
  if (horseId !== undefined && (await isSelfOrAncestor(session, horseId, parentId))) {
    const message = `Setting ${field} to ${parentId} makes horse ${horseId} its own ancestor`;
    throw new DomainError('horses:errors.ancestryCycle', message, { field });
  }
  if (!PARENT_SEXES[role].includes(parent.sex)) {
    const code = role === 'sire' ? 'horses:errors.sireIsMare' : 'horses:errors.damIsNotMare';
    throw new DomainError(code, `Horse ${parentId} with sex "${parent.sex}" cannot be a ${role}`, { field });
  }
  if (!isBirthOrderPossible(parent.birthDate, input.birthDate)) {
    const message = `Expected ${role} ${parentId} to be born before ${input.birthDate}, received ${parent.birthDate}`;
    throw new DomainError('horses:errors.parentNotOlder', message, { field, values: { name: parent.name } });
  }
}

export async function assertParentsAreValid(
  session: Session,
  input: HorseInput,
  horseId: string | undefined,
): Promise<void> {
  await assertParentIsValid(session, 'sire', input, horseId);
  await assertParentIsValid(session, 'dam', input, horseId);
}

async function assertHasNoSexSpecificRecords(session: Session, horseId: string, sex: Sex): Promise<void> {
  const references = await countHorseReferences(session, horseId);
  const conflict = references.find(({ columnName }) => SEX_SPECIFIC_COLUMN_NAMES.has(columnName));
  if (conflict) {
    const message = `Horse ${horseId} is referenced by ${conflict.tableName}.${conflict.columnName}; sex "${sex}" conflicts`;
    throw new DomainError('horses:errors.sexHasRecords', message, { field: 'sex' });
  }
}

async function assertBornBeforeOffspring({ orm }: Session, horseId: string, birthDate: string): Promise<void> {
  const offspring = await orm
    .select({ name: horses.name, birthDate: horses.birthDate })
    .from(horses)
    .where(or(eq(horses.sireId, horseId), eq(horses.damId, horseId)));
  const conflict = offspring.find((foal) => !isBirthOrderPossible(birthDate, foal.birthDate));
  if (conflict) {
    const message = `Expected birthDate of horse ${horseId} before ${conflict.birthDate}, received ${birthDate}`;
    const details = { field: 'birthDate', values: { name: conflict.name } };
    throw new DomainError('horses:errors.offspringNotYounger', message, details);
  }
}

async function assertBornBeforeBreeding(session: Session, horseId: string, birthDate: string): Promise<void> {
  const [conflict] = await queryRows<[date: string]>(
    session,
    `SELECT date FROM coverings WHERE (mareId = ?1 OR stallionId = ?1 OR donorMareId = ?1) AND date < ?2
     UNION ALL SELECT startDate FROM heatCycles WHERE mareId = ?1 AND startDate < ?2
     UNION ALL SELECT date FROM mareExams WHERE mareId = ?1 AND date < ?2
     LIMIT 1`,
    [horseId, birthDate],
  );
  if (conflict) {
    const message = `Expected birthDate of horse ${horseId} on or before its breeding record of ${conflict[0]}, received ${birthDate}`;
    throw new DomainError('horses:errors.breedingBeforeBirth', message, { field: 'birthDate' });
  }
}

/** Refuses a change of sex or birth date that would make the horse's offspring or breeding records impossible. */
export async function assertRecordsStayValid(session: Session, storedHorse: Horse, input: HorseInput): Promise<void> {
  const { sex, birthDate } = input;
  if ((storedHorse.sex === 'mare') !== (sex === 'mare'))
    await assertHasNoSexSpecificRecords(session, storedHorse.id, sex);
  if (birthDate !== null && birthDate !== storedHorse.birthDate) {
    await assertBornBeforeOffspring(session, storedHorse.id, birthDate);
    await assertBornBeforeBreeding(session, storedHorse.id, birthDate);
  }
}
