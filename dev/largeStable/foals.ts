import { FOAL_TEMPLATE_KEYS } from '@/models/care/planTemplates';
import { addCalendarDays, addMinutes, countDaysBetween, type IsoDate } from '@/models/dates';
import { NEWBORN_SEXES } from '@/models/foaling/foaling';
import {
  births,
  diaryEntries,
  foalings,
  handlingNotes,
  measurements,
  pregnancyNotes,
  pregnancyReadings,
} from '@/storage/schema';

import { addPlan, addRoutineTreatments } from './care';
import { addFoalSale } from './finances';
import type { GeneratorContext } from './generatorContext';
import { addHorse, createHorseName } from './horses';

const YEARLING_AGE_DAYS = 365;

interface Pregnancy {
  coveringId: string;
  mareId: string;
  stallionId: string;
}

/** Nine foals in ten are sold after weaning, and the others at three years. A sold horse is archived. */
function addFoal(
  context: GeneratorContext,
  { mareId, stallionId }: Pregnancy,
  foal: { sex: (typeof NEWBORN_SEXES)[number]; birthDate: IsoDate },
): string {
  const { addRow, pickBoolean, pickInteger, today } = context;
  const { birthDate } = foal;
  const name = createHorseName(context);
  const saleDate = addCalendarDays(birthDate, pickBoolean(0.9) ? pickInteger(180, 330) : 3 * YEARLING_AGE_DAYS);
  const isSold = saleDate <= today;
  const horseId = addHorse(context, {
    ...foal,
    name,
    sireId: stallionId,
    damId: mareId,
    isFoal: isSold || countDaysBetween(birthDate, today) < YEARLING_AGE_DAYS,
    ...(isSold ? { foalStatus: 'sold', archiveDate: saleDate, archiveReason: 'sold' } : { foalStatus: 'available' }),
  });

  addRow(measurements, { horseId, date: birthDate, weightKg: pickInteger(45, 62), heightCm: pickInteger(95, 110) });
  if (pickBoolean(0.1)) addRow(handlingNotes, { horseId, date: birthDate, text: 'Calm when touched.' });
  addPlan(context, { horseId, coveringId: null }, FOAL_TEMPLATE_KEYS, birthDate);
  if (isSold) addFoalSale(context, { ...foal, id: horseId, name }, saleDate);
  else addRoutineTreatments(context, horseId, addCalendarDays(birthDate, YEARLING_AGE_DAYS));
  return horseId;
}

export function addFoaling(context: GeneratorContext, pregnancy: Pregnancy, birthDate: IsoDate): void {
  const { addRow, pickBoolean, pickItem } = context;
  const { coveringId, mareId } = pregnancy;
  const bornAt = new Date(`${birthDate}T01:30`).toISOString();
  const startedAt = addMinutes(bornAt, -20);
  const measuredAt = addMinutes(bornAt, -480);
  const sex = pickItem(NEWBORN_SEXES);

  if (pickBoolean(0.1)) addRow(pregnancyNotes, { coveringId, date: addCalendarDays(birthDate, -1), text: 'Waxing.' });
  if (pickBoolean(0.3))
    addRow(pregnancyReadings, { coveringId, measuredAt, kind: 'temperature', value: 37.2, unit: 'celsius' });
  const foalingId = addRow(foalings, {
    coveringId,
    mareId,
    startedAt,
    endedAt: bornAt,
    placentaAt: addMinutes(bornAt, 50),
    isLive: true,
    isFinished: true,
  });
  if (pickBoolean(0.3)) addRow(diaryEntries, { foalingId, time: startedAt, text: 'Waters broke, mare lying down.' });
  addRow(births, {
    foalingId,
    position: 1,
    bornAt,
    sex,
    standingAt: addMinutes(bornAt, 40),
    colostrumAt: addMinutes(bornAt, 80),
    urinationAt: addMinutes(bornAt, 300),
    foalId: addFoal(context, pregnancy, { sex, birthDate }),
  });
}
