import { z } from 'zod';

import type { Instant } from '../dates';
import { idSchema, instantSchema, notesSchema, optionalNameSchema } from '../validation';

export const FOALING_COURSES = ['normal', 'assisted'] as const;
export const BIRTH_OUTCOMES = ['live', 'stillborn'] as const;
export const NEWBORN_SEXES = ['stallion', 'mare'] as const;
export const FOAL_COUNTS = [1, 2] as const;

export const foalingSchema = z.object({
  id: idSchema,
  /** Null after the mare was deleted; her foals keep this record. */
  coveringId: idSchema.nullable(),
  mareId: idSchema.nullable(),
  mareName: optionalNameSchema,
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
  course: z.enum(FOALING_COURSES),
  placentaAt: instantSchema.nullable(),
  placentaDismissed: z.boolean(),
  /** False for a past foaling, which has no timers and no alerts. */
  isLive: z.boolean(),
  isFinished: z.boolean(),
});
export type Foaling = z.infer<typeof foalingSchema>;
export type FoalingChanges = Partial<
  Pick<Foaling, 'startedAt' | 'endedAt' | 'course' | 'placentaAt' | 'placentaDismissed'>
>;

export const birthSchema = z.object({
  id: idSchema,
  foalingId: idSchema,
  /** 1, or 2 for the second twin. */
  position: z.number().int().min(1).max(2),
  bornAt: instantSchema.nullable(),
  sex: z.enum(NEWBORN_SEXES).nullable(),
  outcome: z.enum(BIRTH_OUTCOMES),
  standingAt: instantSchema.nullable(),
  standingDismissed: z.boolean(),
  colostrumAt: instantSchema.nullable(),
  colostrumDismissed: z.boolean(),
  urinationAt: instantSchema.nullable(),
  urinationDismissed: z.boolean(),
  foalId: idSchema.nullable(),
  foalName: optionalNameSchema,
});
export type Birth = z.infer<typeof birthSchema>;
export type BirthChanges = Partial<Omit<Birth, 'id' | 'foalingId' | 'position' | 'foalId' | 'foalName'>>;

export const diaryEntryInputSchema = z.object({ foalingId: idSchema, time: instantSchema, text: notesSchema.min(1) });
export type DiaryEntryInput = z.infer<typeof diaryEntryInputSchema>;

export const diaryEntrySchema = diaryEntryInputSchema.extend({ id: idSchema });
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

/** `mareName` and each `foalName` also hold the names of linked horses. */
export interface FoalingWithBirths extends Foaling {
  births: Birth[];
}

export interface FoalingDetail extends FoalingWithBirths {
  /** Newest first. */
  diary: DiaryEntry[];
}

/** Returns the recorded birth times, earliest first. */
export function listBirthTimes({ births }: FoalingWithBirths): Instant[] {
  return births.flatMap(({ bornAt }) => bornAt ?? []).sort();
}
