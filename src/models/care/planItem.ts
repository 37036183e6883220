import { z } from 'zod';

import { countDaysBetween } from '../dates';
import { createFieldIssue, dateSchema, idSchema, optionalLineSchema } from '../validation';
import { HEALTH_KINDS, type Treatment } from './healthRecord';
import { isMatchedByProduct } from './nextDue';
import { PLAN_TEMPLATE_KEYS } from './planTemplates';

/** `elapsed`: its date had long passed when it was scheduled, so it can be completed but is never overdue. */
export const VISIBLE_PLAN_STATES = ['open', 'done', 'skipped', 'elapsed'] as const;

/**
 * `suspended`: open, but its covering is closed, superseded or no longer confirmed.
 * `removed`: a deleted template item, kept so that it is not scheduled again.
 */
export const PLAN_STATES = [...VISIBLE_PLAN_STATES, 'suspended', 'removed'] as const;

const MAX_MATCH_DISTANCE_DAYS = 21;

export const planItemInputSchema = z
  .object({
    horseId: idSchema,
    /** Null for an item of the foal plan. */
    coveringId: idSchema.nullable(),
    kind: z.enum(HEALTH_KINDS),
    templateKey: z.enum(PLAN_TEMPLATE_KEYS).nullable(),
    /** Set only while `templateKey` is null. */
    title: optionalLineSchema,
    dueDate: dateSchema,
  })
  .refine((item) => item.templateKey ?? item.title, createFieldIssue('title', 'common:errors.required'));
export type PlanItemInput = z.infer<typeof planItemInputSchema>;

export const planItemSchema = planItemInputSchema.safeExtend({
  id: idSchema,
  state: z.enum(PLAN_STATES),
  /** True when the user chose `dueDate`, which then no longer follows the template. */
  isMoved: z.boolean(),
  doneDate: dateSchema.nullable(),
  healthRecordId: idSchema.nullable(),
});
export type PlanItem = z.infer<typeof planItemSchema>;

/** Identifies a foal plan or a pregnancy plan. */
export type PlanOwner = Pick<PlanItem, 'horseId' | 'coveringId'>;

/** Completing a treatment writes a health record. Other items, such as weaning, only get a date. */
export function isTreatment({ kind }: Pick<PlanItem, 'kind'>): boolean {
  return kind !== 'other';
}

/** The first scan is completed and reopened through the outcome of its covering. */
export function isFirstScan({ templateKey }: Pick<PlanItem, 'templateKey'>): boolean {
  return templateKey === 'scanDay14';
}

/** Returns true when `treatment`, entered outside the plan, is the deworming or farrier visit that `item` asks for. */
export function matchesPlanItem(treatment: Treatment, item: Pick<PlanItem, 'kind' | 'dueDate'>): boolean {
  if (item.kind !== treatment.kind || isMatchedByProduct(item.kind)) return false;
  return Math.abs(countDaysBetween(item.dueDate, treatment.date)) <= MAX_MATCH_DISTANCE_DAYS;
}
