import { eq } from 'drizzle-orm';

import { addCalendarDays } from '@/models/dates';
import type { Services } from '@/services/Services';
import type { Session } from '@/storage/database';
import { updateSettings } from '@/storage/repositories/settings/settings';
import { requireRow } from '@/storage/rows';
import { horses } from '@/storage/schema';

import type { DemoContext } from './demoContext';
import { seedBreeding } from './seedBreeding';
import { seedPedigree } from './seedPedigree';
import { seedCare } from './seedCare';
import { seedFinances } from './seedFinances';
import { seedSales } from './seedSales';
import { seedSeason } from './seedSeason';
import { seedCalendar } from './seedCalendar';
import { seedDocuments } from './seedDocuments';
import { seedHorses } from './seedHorses';

/** Writes the demo stable through the repositories, with every date relative to today. */
export async function seedDemoStable(session: Session, services: Services): Promise<void> {
  const context: DemoContext = {
    session,
    services,
    getDate: (dayOffset) => addCalendarDays(session.getToday(), dayOffset),
    getInstant: (dayOffset, localTime) => new Date(`${context.getDate(dayOffset)}T${localTime}`).toISOString(),
    getHorseId: async (name) =>
      requireRow(await session.orm.select({ id: horses.id }).from(horses).where(eq(horses.name, name)), name).id,
  };

  await updateSettings(session, {
    stableName: 'Sample Stud',
    ownerName: 'Sample Owner',
    address: '1 Sample Lane\n00000 Sampletown',
    contact: 'stud@example.com',
    taxNumber: 'SAMPLE-0000',
    bankAccount: 'XX00 0000 0000 0000',
    vetPhone: '+44 7700 900000',
  });
  await seedHorses(context);
  await seedBreeding(context);
  await seedPedigree(context);
  await seedCare(context);
  await seedFinances(context);
  await seedSales(context);
  await seedSeason(context);
  await seedCalendar(context);
  await seedDocuments(context);
}
