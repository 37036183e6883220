import type { PlanOwner } from '@/models/care/planItem';
import { calculateTemplateDate, PLAN_TEMPLATES, type PlanTemplateKey } from '@/models/care/planTemplates';
import { addCalendarDays, countDaysBetween, type IsoDate } from '@/models/dates';
import { healthRecords, manualEvents, measurements, planItems, showResults, trainingRecords } from '@/storage/schema';

import type { GeneratorContext } from './generatorContext';

const ROUTINE_TREATMENTS = [
  { kind: 'vaccination', product: 'Influenza and tetanus', notes: 'No reaction at the injection site.' },
  { kind: 'deworming', product: 'Oral paste', notes: '' },
  { kind: 'farrier', product: null, notes: 'Trimmed all four.' },
] as const;
const TREATMENT_INTERVAL_DAYS = 175;
/** Older pregnancies and foals have no plan, as when a breeder enters past seasons afterwards. */
const MAX_PLAN_AGE_DAYS = 730;

/** Adds each routine treatment at regular intervals from `startDate` on. The last one stays due, and a few are overdue. */
export function addRoutineTreatments(context: GeneratorContext, horseId: string, startDate: IsoDate): void {
  const { addRow, pickInteger, today } = context;
  for (const treatment of ROUTINE_TREATMENTS) {
    const endDate = addCalendarDays(today, -pickInteger(0, 7));
    let date = addCalendarDays(startDate, pickInteger(0, TREATMENT_INTERVAL_DAYS));
    while (date <= endDate) {
      const nextDue = addCalendarDays(date, TREATMENT_INTERVAL_DAYS);
      addRow(healthRecords, { ...treatment, horseId, date, nextDue, dueState: nextDue <= endDate ? 'closed' : 'open' });
      date = nextDue;
    }
  }
}

export function addPlan(
  { addRow, today }: GeneratorContext,
  owner: PlanOwner,
  templateKeys: readonly PlanTemplateKey[],
  startDate: IsoDate,
): void {
  if (countDaysBetween(startDate, today) > MAX_PLAN_AGE_DAYS) return;
  for (const templateKey of templateKeys) {
    const dueDate = calculateTemplateDate(templateKey, startDate, []);
    const isDone = dueDate < today;
    addRow(planItems, {
      ...owner,
      kind: PLAN_TEMPLATES[templateKey].kind,
      templateKey,
      dueDate,
      state: isDone ? 'done' : 'open',
      doneDate: isDone ? dueDate : null,
      isMoved: false,
    });
  }
}

/** Adds the mare's weight of `year` and, less often, a training session, a show result and a calendar event. */
export function addYearlyRecords(context: GeneratorContext, horseId: string, year: number): void {
  const { addRow, pickBoolean, pickInteger, today } = context;
  const date = addCalendarDays(`${year}-01-01`, pickInteger(0, 364));
  const record = { horseId, date, notes: '' };
  if (pickBoolean(0.1)) addRow(manualEvents, { ...record, title: 'Studbook inspection' });
  if (date > today) return;

  addRow(measurements, { horseId, date, weightKg: pickInteger(520, 640) });
  if (pickBoolean(0.3)) addRow(trainingRecords, { ...record, type: 'lunging', durationMin: 30 });
  if (pickBoolean(0.2)) {
    const placingType = pickBoolean(0.2) ? 'winner' : 'placed';
    addRow(showResults, { ...record, showName: 'Regional mare show', discipline: 'breedShow', placingType });
  }
}
