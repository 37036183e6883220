import { z } from 'zod';

import {
  createFieldIssue,
  createNumberSchema,
  dateSchema,
  idSchema,
  notesSchema,
  optionalNameSchema,
} from '../validation';

export const COVERING_METHODS = ['natural', 'aiFresh', 'aiChilled', 'aiFrozen', 'embryoTransfer'] as const;
export const PREGNANCY_STATES = ['unknown', 'confirmed', 'lost', 'foaled'] as const;

export const NEGATIVE_OUTCOMES = ['notPregnant', 'pregnancyLoss'] as const;
export type NegativeOutcome = (typeof NEGATIVE_OUTCOMES)[number];

/** Why a covering is `lost`. Only `pregnancyLoss` reads and counts as a lost pregnancy. */
export const CLOSE_REASONS = ['sameHeat', ...NEGATIVE_OUTCOMES] as const;

export const EMBRYO_AGE_LIMITS_DAYS = { min: 1, max: 14 };

const coveringFieldsSchema = z.object({
  mareId: idSchema,
  stallionId: idSchema.nullable(),
  /** Set only while `stallionId` is null. A new name creates an external stallion on saving. */
  stallionName: optionalNameSchema,
  date: dateSchema,
  method: z.enum(COVERING_METHODS),
  donorMareId: idSchema.nullable(),
  /** Set only while `donorMareId` is null. A new name creates an external mare on saving. */
  donorMareName: optionalNameSchema,
  embryoAgeDays: createNumberSchema(EMBRYO_AGE_LIMITS_DAYS).int().nullable(),
  notes: notesSchema,
});

export const coveringInputSchema = coveringFieldsSchema
  .refine((input) => input.stallionId ?? input.stallionName, createFieldIssue('stallionId', 'common:errors.required'))
  .refine(
    (input) => input.method !== 'embryoTransfer' || (input.donorMareId ?? input.donorMareName),
    createFieldIssue('donorMareId', 'common:errors.required'),
  )
  .refine(
    (input) => input.method !== 'embryoTransfer' || input.embryoAgeDays !== null,
    createFieldIssue('embryoAgeDays', 'common:errors.required'),
  )
  .refine(
    (input) => input.donorMareId !== input.mareId,
    createFieldIssue('donorMareId', 'breeding:errors.donorIsRecipient'),
  );
export type CoveringInput = z.infer<typeof coveringInputSchema>;

export const coveringSchema = coveringFieldsSchema.extend({
  id: idSchema,
  pregnancyState: z.enum(PREGNANCY_STATES),
  confirmedDate: dateSchema.nullable(),
  closeReason: z.enum(CLOSE_REASONS).nullable(),
  /** The date of the negative result, the loss or the foaling. */
  closedDate: dateSchema.nullable(),
  closeNote: notesSchema,
  /** True when the outcome of another covering closed this one. */
  isClosedAutomatically: z.boolean(),
});
export type Covering = z.infer<typeof coveringSchema>;

export const outcomeInputSchema = z.object({ date: dateSchema, note: notesSchema });
export type OutcomeInput = z.infer<typeof outcomeInputSchema>;

export type OutcomeFormValues = OutcomeInput & { otherPregnancyOutcome?: NegativeOutcome };

export function createOutcomeFormSchema(hasOtherPregnancy: boolean): z.ZodType<OutcomeFormValues, OutcomeFormValues> {
  const otherOutcomeSchema = z.enum(NEGATIVE_OUTCOMES);
  return outcomeInputSchema.extend({
    otherPregnancyOutcome: hasOtherPregnancy ? otherOutcomeSchema : otherOutcomeSchema.optional(),
  });
}

export function isCoveringOpen({ pregnancyState }: Pick<Covering, 'pregnancyState'>): boolean {
  return pregnancyState === 'unknown' || pregnancyState === 'confirmed';
}

/** What the user reads: the state, or for a `lost` covering its reason. */
export type CoveringStatus = Exclude<Covering['pregnancyState'], 'lost'> | (typeof CLOSE_REASONS)[number];

export function getCoveringStatus({
  pregnancyState,
  closeReason,
}: Pick<Covering, 'pregnancyState' | 'closeReason'>): CoveringStatus {
  return pregnancyState === 'lost' ? (closeReason ?? 'notPregnant') : pregnancyState;
}
