import { eq } from 'drizzle-orm';

import type { IsoDate } from '@/models/dates';
import { DomainError } from '@/models/DomainError';
import type { Horse } from '@/models/horses/horse';
import type { Session } from '@/storage/database';
import { foalings } from '@/storage/schema';

export function assertSex(field: string, horse: Horse, expectedSex: 'mare' | 'stallion'): void {
  if (horse.sex !== expectedSex) {
    const code = expectedSex === 'mare' ? 'breeding:errors.notAMare' : 'breeding:errors.notAStallion';
    throw new DomainError(code, `Expected sex "${expectedSex}" for ${field} ${horse.id}, received "${horse.sex}"`, {
      field,
    });
  }
}

export function assertBornBy(field: string, date: IsoDate, horse: Pick<Horse, 'id' | 'name' | 'birthDate'>): void {
  if (horse.birthDate !== null && date < horse.birthDate) {
    const message = `Expected ${field} on or after birthDate ${horse.birthDate} of horse ${horse.id}, received ${date}`;
    throw new DomainError('breeding:errors.beforeBirth', message, { field, values: { name: horse.name } });
  }
}

export async function assertHasNoFoaling({ orm }: Session, coveringId: string): Promise<void> {
  const [foaling] = await orm.select({ id: foalings.id }).from(foalings).where(eq(foalings.coveringId, coveringId));
  if (foaling)
    throw new DomainError(
      'breeding:errors.hasFoaling',
      `Expected no foaling for covering ${coveringId}, found ${foaling.id}`,
    );
}
