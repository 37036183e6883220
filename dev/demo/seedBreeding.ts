import type { CoveringInput } from '@/models/breeding/covering';
import { addMinutes } from '@/models/dates';
import type { CoatColour } from '@/models/horses/coatColours';
import { closeCovering, confirmCovering } from '@/storage/repositories/breeding/coveringOutcomes';
import { getCoveringDefaults, saveCovering } from '@/storage/repositories/breeding/coverings';
import { saveHeatCycle } from '@/storage/repositories/breeding/heatCycles';
import { savePregnancyNote, savePregnancyReading } from '@/storage/repositories/breeding/pregnancyRecords';
import { saveDiaryEntry } from '@/storage/repositories/foaling/diaryEntries';
import { finishFoaling } from '@/storage/repositories/foaling/finishFoaling';
import { getFoaling } from '@/storage/repositories/foaling/foalingQueries';
import { setFoalCount, startFoaling, updateBirth, updateFoaling } from '@/storage/repositories/foaling/foalings';
import { getHorse, saveHorse } from '@/storage/repositories/horses/horses';

import type { DemoContext } from './demoContext';

type DemoFoal = [name: string, sex: 'mare' | 'stallion', colour: CoatColour];
type DemoFoaling = [mare: string, stallion: string, birthOffset: number, gestationDays: number, foals: DemoFoal[]];

const PAST_FOALINGS: DemoFoaling[] = [
  ['Bella', 'Vivaldi', -720, 336, [['Bolero', 'stallion', 'darkBay']]],
  ['Sára', 'Comet', -250, 343, [['Cinnamon', 'mare', 'chestnut']]],
  ['Hazel', 'Vivaldi', -205, 338, [['Ember', 'stallion', 'bay']]],
  [
    'Gitana',
    'Zephyr',
    -95,
    327,
    [
      ['Pepper', 'stallion', 'grey'],
      ['Poppy', 'mare', 'chestnut'],
    ],
  ],
  ['Łysa', 'Indigo', -4, 345, [['Raven', 'mare', 'black']]],
];

async function seedHeat({ session, getDate, getHorseId }: DemoContext, mare: string, dayOffset: number): Promise<void> {
  await saveHeatCycle(session, { mareId: await getHorseId(mare), startDate: getDate(dayOffset), notes: '' });
}

async function seedCovering(
  context: DemoContext,
  mare: string,
  stallion: string,
  dayOffset: number,
  method: CoveringInput['method'] = 'aiChilled',
): Promise<string> {
  const { session, getDate, getHorseId } = context;
  await seedHeat(context, mare, dayOffset - 3);
  const defaults = await getCoveringDefaults(session, await getHorseId(mare));
  return saveCovering(session, {
    ...defaults,
    stallionId: await getHorseId(stallion),
    date: getDate(dayOffset),
    method,
  });
}

async function seedPregnancy(context: DemoContext, mare: string, stallion: string, dayOffset: number): Promise<string> {
  const coveringId = await seedCovering(context, mare, stallion, dayOffset);
  await confirmCovering(context.session, { coveringId, confirmedDate: context.getDate(dayOffset + 15) });
  return coveringId;
}

async function seedPastFoaling(
  context: DemoContext,
  [mare, stallion, birthOffset, gestationDays, foals]: DemoFoaling,
): Promise<void> {
  const { session, getInstant } = context;
  const bornAt = getInstant(birthOffset, '02:14');
  const foalingId = await startFoaling(
    session,
    await seedPregnancy(context, mare, stallion, birthOffset - gestationDays),
    bornAt,
  );
  if (foals.length === 2) await setFoalCount(session, foalingId, 2);
  for (const [index, { id }] of (await getFoaling(session, foalingId)).births.entries()) {
    await updateBirth(session, id, {
      sex: foals[index]?.[1],
      standingAt: addMinutes(bornAt, 38),
      colostrumAt: addMinutes(bornAt, 85),
      urinationAt: addMinutes(bornAt, 390),
    });
  }
  await updateFoaling(session, foalingId, { startedAt: addMinutes(bornAt, -18), placentaAt: addMinutes(bornAt, 55) });
  await saveDiaryEntry(session, { foalingId, time: addMinutes(bornAt, -18), text: 'Waters broke.' });
  await saveDiaryEntry(session, { foalingId, time: addMinutes(bornAt, 38), text: 'Stood up on the third try.' });

  const foalIds = await finishFoaling(session, foalingId, () => 'Foal');
  for (const [index, [name, , colour]] of foals.entries()) {
    const foal = await getHorse(session, foalIds[index] ?? '');
    await saveHorse(session, { ...foal, name, colour, isFoal: birthOffset > -365 }, foal.id);
  }
}

/** Bella is on day 328, and her latest morning temperature has dropped. */
async function seedPregnancyAtTerm(context: DemoContext): Promise<void> {
  const { session, getDate, getInstant } = context;
  await seedCovering(context, 'Bella', 'Comet', -349);
  const coveringId = await seedPregnancy(context, 'Bella', 'Comet', -328);
  for (const [day, value] of [
    [16, 7.2],
    [30, 8.4],
    [45, 11.6],
    [70, 15.1],
    [100, 12.3],
  ] as const) {
    await savePregnancyReading(session, {
      coveringId,
      kind: 'progesterone',
      unit: 'ngPerMl',
      value,
      measuredAt: getInstant(day - 328, '10:00'),
    });
  }
  const lastMorningOffset = getInstant(0, '06:30') <= session.getNow() ? 0 : -1;
  for (const [index, value] of [37.2, 37.7, 37.6, 37.8, 37.6, 37.7, 37.6, 37.8, 37.6].entries()) {
    const measuredAt = addMinutes(getInstant(lastMorningOffset, '06:30'), -index * 12 * 60);
    await savePregnancyReading(session, { coveringId, kind: 'temperature', unit: 'celsius', value, measuredAt });
  }
  await savePregnancyNote(session, { coveringId, date: getDate(-6), text: 'Udder filling. Moved to the foaling box.' });
}

export async function seedBreeding(context: DemoContext): Promise<void> {
  const { session, getDate } = context;
  for (const foaling of PAST_FOALINGS) await seedPastFoaling(context, foaling);
  await seedPregnancyAtTerm(context);
  await seedPregnancy(context, 'Sára', 'Vivaldi', -208);
  await seedPregnancy(context, 'Hazel', 'Comet', -146);
  await seedCovering(context, 'Fleur', 'Maestro', -13, 'natural');

  const coveringId = await seedPregnancy(context, 'Čajka', 'Indigo', -190);
  await closeCovering(session, {
    coveringId,
    closeReason: 'pregnancyLoss',
    date: getDate(-145),
    note: 'Empty at the day-45 scan.',
  });
  for (const dayOffset of [-64, -42, -21]) await seedHeat(context, 'Amálka', dayOffset);
  for (const dayOffset of [-23, -2]) await seedHeat(context, 'Juniper', dayOffset);
}
