import { z } from 'zod';

import type { NegativeOutcome } from '../breeding/covering';
import type { ActiveCovering } from '../breeding/mareState';
import { PLAN_TEMPLATES } from '../care/planTemplates';
import { countDaysBetween, type IsoDate } from '../dates';
import { createFieldIssue, createNumberSchema, dateSchema, idSchema, notesSchema } from '../validation';

export const SCORE_LIMITS = { min: 0, max: 5 };
export const FOLLICLE_LIMITS_MM = { min: 0, max: 150 };
export const EMBRYO_COUNT_LIMITS = { min: 0, max: 3 };

/** An embryo that is visible before this day of gestation comes from an earlier covering. */
const EARLIEST_DETECTION_DAY = 9;

const examFieldsSchema = z.object({
  mareId: idSchema,
  date: dateSchema,
  teasingScore: createNumberSchema(SCORE_LIMITS).int().nullable(),
  leftFollicleMm: createNumberSchema(FOLLICLE_LIMITS_MM).nullable(),
  rightFollicleMm: createNumberSchema(FOLLICLE_LIMITS_MM).nullable(),
  oedemaScore: createNumberSchema(SCORE_LIMITS).int().nullable(),
  hasFluid: z.boolean(),
  hasOvulated: z.boolean(),
  /** Null when the mare was not checked for pregnancy; 0 when no embryo was found. */
  embryoCount: createNumberSchema(EMBRYO_COUNT_LIMITS).int().nullable(),
  hasHeartbeat: z.boolean(),
  notes: notesSchema,
});

export const mareExamInputSchema = examFieldsSchema
  .extend({
    nextCheckDate: dateSchema.nullable(),
    /** Also writes the result of `suggestExamOutcome` to the mare's active covering. */
    recordsOutcome: z.boolean(),
  })
  .refine(
    ({ date, nextCheckDate }) => nextCheckDate === null || nextCheckDate >= date,
    createFieldIssue('nextCheckDate', 'season:errors.nextCheckBeforeExam'),
  )
  .refine(
    ({ embryoCount, hasHeartbeat }) => embryoCount !== 0 || !hasHeartbeat,
    createFieldIssue('embryoCount', 'season:errors.heartbeatWithoutEmbryo'),
  );
export type MareExamInput = z.infer<typeof mareExamInputSchema>;

export const mareExamSchema = examFieldsSchema.extend({
  id: idSchema,
  /** The plan item that holds the date of the next check, so that moving the item also moves the check. */
  nextCheckItemId: idSchema.nullable(),
});
export type MareExam = z.infer<typeof mareExamSchema>;

export function createEmptyExam(mareId: string, date: IsoDate): MareExamInput {
  return {
    mareId,
    date,
    teasingScore: null,
    leftFollicleMm: null,
    rightFollicleMm: null,
    oedemaScore: null,
    hasFluid: false,
    hasOvulated: false,
    embryoCount: null,
    hasHeartbeat: false,
    notes: '',
    nextCheckDate: null,
    recordsOutcome: false,
  };
}

/** Returns the outcome that the exam implies for `covering`. No embryo before the first scan day implies nothing. */
export function suggestExamOutcome(
  { date, embryoCount }: Pick<MareExam, 'date' | 'embryoCount'>,
  covering: ActiveCovering | null,
): 'confirmed' | NegativeOutcome | null {
  if (covering === null || embryoCount === null) return null;

  const gestationDay = countDaysBetween(covering.gestationStartDate, date);
  if (embryoCount > 0) return !covering.isConfirmed && gestationDay >= EARLIEST_DETECTION_DAY ? 'confirmed' : null;
  if (gestationDay < PLAN_TEMPLATES.scanDay14.offset) return null;
  return covering.isConfirmed ? 'pregnancyLoss' : 'notPregnant';
}
