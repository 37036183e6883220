import { calculateReferenceWeight, DAYS_PER_MONTH } from '@/models/care/growth';
import { createEmptyTreatment, type HealthKind, type Treatment } from '@/models/care/healthRecord';
import { isFirstScan } from '@/models/care/planItem';
import type { PlanTemplateKey } from '@/models/care/planTemplates';
import type { ShowResultInput } from '@/models/care/showResult';
import type { TrainingRecordInput } from '@/models/care/trainingRecord';
import { addCalendarMonths } from '@/models/dates';
import { getMareState } from '@/storage/repositories/breeding/mareStates';
import { saveBatchTreatment } from '@/storage/repositories/care/batchTreatments';
import { saveHandlingNote } from '@/storage/repositories/care/handlingNotes';
import { saveMeasurement } from '@/storage/repositories/care/measurements';
import { completePlanItem, listPlanItems } from '@/storage/repositories/care/planItems';
import { saveShowResult } from '@/storage/repositories/care/showResults';
import { saveTrainingRecord } from '@/storage/repositories/care/trainingRecords';

import type { DemoContext } from './demoContext';

const VACCINE = 'Influenza and tetanus';
const WORMER = 'Worming paste';
const PLAN_PRODUCTS: Partial<Record<PlanTemplateKey, string>> = {
  scanDay28: 'Heartbeat scan',
  scanDay45: 'Follow-up scan',
  herpes1: 'Herpes (EHV-1)',
  herpes2: 'Herpes (EHV-1)',
  herpes3: 'Herpes (EHV-1)',
  preFoalingBooster: VACCINE,
  foalCheck: 'Foal check and IgG test',
  foalVaccination1: VACCINE,
  foalVaccination2: VACCINE,
};

const FOAL_WEIGHINGS: [foal: string, matureWeightKg: number, birthOffset: number, agesDays: number[]][] = [
  ['Cinnamon', 560, -250, [0, 14, 31, 62, 120, 181, 243]],
  ['Ember', 610, -205, [0, 60, 122, 198]],
  ['Pepper', 410, -95, [0, 30, 90]],
  ['Poppy', 385, -95, [0, 30, 90]],
  ['Raven', 540, -4, [0, 3]],
];

const ADULT_MEASUREMENTS: [horse: string, dayOffset: number, weightKg: number, heightCm: number | null][] = [
  ['Bella', -330, 585, 168],
  ['Bella', -210, 596, null],
  ['Bella', -120, 614, 168],
  ['Bella', -60, 641, null],
  ['Bella', -9, 668, 168.5],
  ['Sára', -190, 570, 166],
  ['Hazel', -140, 595, 169],
  ['Gitana', -30, 440, 152],
  ['Łysa', -400, 545, 164],
];

const TRAININGS: [
  horse: string,
  dayOffset: number,
  type: TrainingRecordInput['type'],
  minutes: number,
  notes: string,
][] = [
  ['Donner', 0, 'riding', 50, 'Softer in the left canter.'],
  ['Donner', -1, 'lunging', 25, ''],
  ['Donner', -3, 'driving', 70, 'Forest loop.'],
  ['Donner', -4, 'groundwork', 20, ''],
  ['Donner', -6, 'other', 35, ''],
  ['Donner', -12, 'riding', 45, ''],
  ['Olympia', -1, 'lunging', 20, 'First time with side reins.'],
  ['Quartz', -2, 'riding', 60, ''],
  ['Bella', -2, 'groundwork', 15, 'Walk in hand.'],
];

const SHOW_RESULTS: [
  horse: string,
  dayOffset: number,
  showName: string,
  discipline: ShowResultInput['discipline'],
  className: string,
  placing: number,
  placingType: ShowResultInput['placingType'],
][] = [
  ['Bella', -480, 'Regional mare show', 'breedShow', 'Broodmares', 1, 'champion'],
  ['Bella', -1190, 'Autumn Cup', 'dressage', 'Medium', 3, 'placed'],
  ['Bella', -1290, 'Summer Classic', 'dressage', 'Elementary', 1, 'first'],
  ['Bella', -1360, 'Spring meeting', 'showJumping', '100 cm', 11, 'other'],
  ['Donner', -110, 'County driving trials', 'driving', 'Singles', 2, 'placed'],
  ['Cinnamon', -130, 'Foal show', 'breedShow', 'Fillies', 1, 'winner'],
];

async function seedTreatment(
  { session, getDate, getHorseId }: DemoContext,
  names: string[],
  kind: HealthKind,
  dayOffset: number,
  values: Partial<Treatment>,
): Promise<void> {
  const horseIds: string[] = [];
  for (const name of names) horseIds.push(await getHorseId(name));
  await saveBatchTreatment(session, horseIds, { ...createEmptyTreatment(kind, getDate(dayOffset)), ...values });
}

async function seedHealthRecords(context: DemoContext): Promise<void> {
  const { getDate } = context;
  await seedTreatment(context, ['Amálka', 'Donner', 'Indigo', 'Olympia', 'Quartz'], 'vaccination', -165, {
    product: VACCINE,
    nextDue: addCalendarMonths(getDate(-165), 6),
  });
  await seedTreatment(context, ['Bella', 'Nutmeg'], 'vet', -101, {
    product: 'Dental check',
    nextDue: addCalendarMonths(getDate(-101), 12),
  });
  await seedTreatment(context, ['Bella'], 'farrier', -45, { product: 'Trim', nextDue: getDate(-3) });
  await seedTreatment(context, ['Donner', 'Quartz'], 'farrier', -42, { product: 'Full set', nextDue: getDate(0) });
  await seedTreatment(context, ['Donner'], 'vet', -5, {
    product: 'Wound care',
    withdrawalDays: 14,
    notes: 'Cut on the near hind.',
  });
  await seedTreatment(context, ['Amálka', 'Bella', 'Čajka', 'Fleur'], 'deworming', -87, {
    product: WORMER,
    nextDue: addCalendarMonths(getDate(-87), 3),
  });
}

/** Completes every plan item that was due before today, on its due date. */
async function seedPlanProgress({ session, getDate, getHorseId }: DemoContext): Promise<void> {
  for (const name of ['Bella', 'Sára', 'Hazel', 'Cinnamon', 'Ember', 'Pepper', 'Poppy', 'Raven']) {
    const horseId = await getHorseId(name);
    const { activeCovering } = await getMareState(session, horseId);
    for (const item of await listPlanItems(session, { horseId, coveringId: activeCovering?.id ?? null })) {
      if (item.templateKey === null || isFirstScan(item) || item.dueDate >= getDate(0)) continue;
      const product = PLAN_PRODUCTS[item.templateKey] ?? null;
      await completePlanItem(session, item.id, { ...createEmptyTreatment(item.kind, item.dueDate), product });
    }
  }
}

async function seedMeasurements({ session, getDate, getHorseId }: DemoContext): Promise<void> {
  for (const [name, dayOffset, weightKg, heightCm] of ADULT_MEASUREMENTS) {
    await saveMeasurement(session, { horseId: await getHorseId(name), date: getDate(dayOffset), weightKg, heightCm });
  }
  for (const [name, matureWeightKg, birthOffset, agesDays] of FOAL_WEIGHINGS) {
    const horseId = await getHorseId(name);
    for (const ageDays of agesDays) {
      const weightKg = Math.round(calculateReferenceWeight(matureWeightKg, ageDays / DAYS_PER_MONTH));
      await saveMeasurement(session, { horseId, date: getDate(birthOffset + ageDays), weightKg, heightCm: null });
    }
  }
}

export async function seedCare(context: DemoContext): Promise<void> {
  const { session, getDate, getHorseId } = context;
  await seedPlanProgress(context);
  await seedHealthRecords(context);
  await seedMeasurements(context);
  for (const [name, dayOffset, type, durationMin, notes] of TRAININGS) {
    await saveTrainingRecord(session, {
      horseId: await getHorseId(name),
      date: getDate(dayOffset),
      type,
      customName: 'Pole work',
      durationMin,
      notes,
    });
  }
  for (const [name, dayOffset, showName, discipline, className, placing, placingType] of SHOW_RESULTS) {
    await saveShowResult(session, {
      horseId: await getHorseId(name),
      date: getDate(dayOffset),
      showName,
      discipline,
      className,
      placing,
      placingType,
      notes: '',
    });
  }
  const horseId = await getHorseId('Cinnamon');
  await saveHandlingNote(session, { horseId, date: getDate(-236), text: 'First halter. Calm after a minute.' });
  await saveHandlingNote(session, { horseId, date: getDate(-170), text: 'Leads well and lifts all four feet.' });
  await saveHandlingNote(session, { horseId, date: getDate(-133), text: 'Loaded behind her dam on the second try.' });
}
