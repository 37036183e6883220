import { z } from 'zod';

import type { IsoDate } from './dates';
import { DomainError, type ErrorCode } from './DomainError';

export const MAX_NAME_LENGTH = 60;
export const MAX_LINE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 20_000;

/** Both ends are inclusive. */
export interface NumberLimits {
  min: number;
  max: number;
}

export const idSchema = z.string().min(1).max(64);
export const dateSchema = z.iso.date();
export const instantSchema = z.iso.datetime();
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const requiredLineSchema = z.string().trim().min(1).max(MAX_LINE_LENGTH);
export const notesSchema = z.string().trim().max(MAX_NOTES_LENGTH);
export const optionalNameSchema = createOptionalTextSchema(MAX_NAME_LENGTH);
export const optionalLineSchema = createOptionalTextSchema(MAX_LINE_LENGTH);

/** Blank text parses to null. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string | null> {
  return z
    .string()
    .trim()
    .max(maxLength)
    .nullable()
    .overwrite((text) => (text === '' ? null : text));
}

export function createNumberSchema({ min, max }: NumberLimits): z.ZodNumber {
  return z.number().min(min).max(max);
}

/** Returns the options of a zod `refine` whose failure shows the message of `errorCode` beside `field`. */
export function createFieldIssue(
  field: string,
  errorCode: ErrorCode,
): { path: string[]; params: { errorCode: ErrorCode } } {
  return { path: [field], params: { errorCode } };
}

export function assertNotInFuture(field: string, date: IsoDate, today: IsoDate): void {
  if (date > today) {
    throw new DomainError('common:errors.futureDate', `Expected ${field} on or before ${today}, received ${date}`, {
      field,
    });
  }
}
