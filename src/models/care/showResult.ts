import { z } from 'zod';

import { isOneOf } from '../collections';
import {
  createNumberSchema,
  dateSchema,
  idSchema,
  notesSchema,
  optionalLineSchema,
  requiredLineSchema,
} from '../validation';

export const DISCIPLINES = [
  'dressage',
  'showJumping',
  'eventing',
  'driving',
  'vaulting',
  'reining',
  'endurance',
  'racing',
  'workingEquitation',
  'western',
  'breedShow',
  'performanceTest',
  'freeJumping',
  'trec',
  'other',
] as const;

export const WINNING_PLACING_TYPES = ['champion', 'winner', 'first'] as const;
export const PLACING_TYPES = [...WINNING_PLACING_TYPES, 'placed', 'other'] as const;
type PlacingType = (typeof PLACING_TYPES)[number];
export const PLACING_LIMITS = { min: 1, max: 999 };

export const showResultInputSchema = z.object({
  horseId: idSchema,
  date: dateSchema,
  showName: requiredLineSchema,
  discipline: z.enum(DISCIPLINES),
  className: optionalLineSchema,
  placing: createNumberSchema(PLACING_LIMITS).int().nullable(),
  placingType: z.enum(PLACING_TYPES),
  notes: notesSchema,
});
export type ShowResultInput = z.infer<typeof showResultInputSchema>;

export const showResultSchema = showResultInputSchema.extend({ id: idSchema });
export type ShowResult = z.infer<typeof showResultSchema>;

/** A win shows the gold badge. */
export function isWin({ placingType }: Pick<ShowResult, 'placingType'>): boolean {
  return isOneOf(WINNING_PLACING_TYPES, placingType);
}

/** Returns the type to select after `placing` was typed. Typing "12" passes through 1, so `first` is also taken back. */
export function suggestPlacingType(placing: number | null, selectedType: PlacingType): PlacingType {
  if (selectedType === 'champion' || selectedType === 'winner') return selectedType;
  if (placing === 1) return 'first';
  return selectedType === 'first' ? 'placed' : selectedType;
}
