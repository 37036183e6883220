import { addCalendarDays, addCalendarMonths, type IsoDate } from '../dates';
import type { HealthKind } from './healthRecord';

export const PREGNANCY_TEMPLATE_KEYS = [
  'scanDay14',
  'scanDay28',
  'scanDay45',
  'herpes1',
  'herpes2',
  'herpes3',
  'preFoalingBooster',
] as const;
export const FOAL_TEMPLATE_KEYS = [
  'foalCheck',
  'foalVaccination1',
  'foalVaccination2',
  'foalVaccination3',
  'foalDeworming1',
  'foalDeworming2',
  'foalDeworming3',
  'foalDeworming4',
  'microchip',
  'weaning',
] as const;
export const PLAN_TEMPLATE_KEYS = [...PREGNANCY_TEMPLATE_KEYS, ...FOAL_TEMPLATE_KEYS] as const;
export type PlanTemplateKey = (typeof PLAN_TEMPLATE_KEYS)[number];

interface PlanTemplate {
  kind: HealthKind;
  /** Counted in `unit` from the start of gestation, or from birth. */
  offset: number;
  unit: 'days' | 'months';
  /** The doses of one series share `unit`. */
  dose?: { series: 'herpes' | 'foalVaccination' | 'foalDeworming'; number: number };
}

export const PLAN_TEMPLATES: Record<PlanTemplateKey, PlanTemplate> = {
  scanDay14: { kind: 'vet', offset: 14, unit: 'days' },
  scanDay28: { kind: 'vet', offset: 28, unit: 'days' },
  scanDay45: { kind: 'vet', offset: 45, unit: 'days' },
  herpes1: { kind: 'vaccination', offset: 150, unit: 'days', dose: { series: 'herpes', number: 1 } },
  herpes2: { kind: 'vaccination', offset: 210, unit: 'days', dose: { series: 'herpes', number: 2 } },
  herpes3: { kind: 'vaccination', offset: 270, unit: 'days', dose: { series: 'herpes', number: 3 } },
  preFoalingBooster: { kind: 'vaccination', offset: 300, unit: 'days' },
  foalCheck: { kind: 'vet', offset: 1, unit: 'days' },
  foalVaccination1: { kind: 'vaccination', offset: 6, unit: 'months', dose: { series: 'foalVaccination', number: 1 } },
  foalVaccination2: { kind: 'vaccination', offset: 7, unit: 'months', dose: { series: 'foalVaccination', number: 2 } },
  foalVaccination3: { kind: 'vaccination', offset: 13, unit: 'months', dose: { series: 'foalVaccination', number: 3 } },
  foalDeworming1: { kind: 'deworming', offset: 2, unit: 'months', dose: { series: 'foalDeworming', number: 1 } },
  foalDeworming2: { kind: 'deworming', offset: 5, unit: 'months', dose: { series: 'foalDeworming', number: 2 } },
  foalDeworming3: { kind: 'deworming', offset: 9, unit: 'months', dose: { series: 'foalDeworming', number: 3 } },
  foalDeworming4: { kind: 'deworming', offset: 12, unit: 'months', dose: { series: 'foalDeworming', number: 4 } },
  microchip: { kind: 'other', offset: 3, unit: 'months' },
  weaning: { kind: 'other', offset: 6, unit: 'months' },
};

/** Returns the template's due date. After a late dose, the following ones keep their interval from it. */
export function calculateTemplateDate(
  templateKey: PlanTemplateKey,
  startDate: IsoDate,
  items: readonly { templateKey: PlanTemplateKey | null; doneDate: IsoDate | null }[],
): IsoDate {
  const { offset, unit, dose } = PLAN_TEMPLATES[templateKey];
  const addOffset = unit === 'days' ? addCalendarDays : addCalendarMonths;
  let dueDate = addOffset(startDate, offset);
  if (!dose) return dueDate;

  for (const item of items) {
    if (item.templateKey === null || item.doneDate === null) continue;
    const givenTemplate = PLAN_TEMPLATES[item.templateKey];
    if (givenTemplate.dose?.series !== dose.series || givenTemplate.offset >= offset) continue;
    const earliestDate = addOffset(item.doneDate, offset - givenTemplate.offset);
    if (earliestDate > dueDate) dueDate = earliestDate;
  }
  return dueDate;
}
