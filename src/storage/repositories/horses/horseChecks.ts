import { eq, or } from 'drizzle-orm';

import { DomainError } from '@/models/DomainError';
import { isBirthOrderPossible } from '@/models/horses/birthDate';
import { type Horse, type HorseInput, PARENT_SEXES, type ParentRole } from '@/models/horses/horse';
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

/** Refuses a change of sex or birth date that would make the horse's offspring or breeding records impossible. */
export async function assertRecordsStayValid(session: Session, storedHorse: Horse, input: HorseInput): Promise<void> {
  const { id } = storedHorse;

  if ((storedHorse.sex === 'mare') !== (input.sex === 'mare')) {
    const references = await countHorseReferences(session, id);
    const conflict = references.find(({ columnName }) => SEX_SPECIFIC_COLUMN_NAMES.has(columnName));
    if (conflict) {
      const message = `Horse ${id} is referenced by ${conflict.tableName}.${conflict.columnName}; sex "${input.sex}" conflicts`;
      throw new DomainError('horses:errors.sexHasRecords', message, { field: 'sex' });
    }
  }

  if (storedHorse.birthDate !== input.birthDate) {
    const offspring = await session.orm
      .select({ name: horses.name, birthDate: horses.birthDate })
      .from(horses)
      .where(or(eq(horses.sireId, id), eq(horses.damId, id)));
    const conflict = offspring.find(({ birthDate }) => !isBirthOrderPossible(input.birthDate, birthDate));
    if (conflict) {
      const message = `Expected birthDate of horse ${id} before ${conflict.birthDate}, received ${input.birthDate}`;
      const details = { field: 'birthDate', values: { name: conflict.name } };
      throw new DomainError('horses:errors.offspringNotYounger', message, details);
    }
  }
}
