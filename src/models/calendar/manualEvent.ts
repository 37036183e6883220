import { z } from 'zod';

import { dateSchema, idSchema, notesSchema, requiredLineSchema } from '../validation';

export const manualEventInputSchema = z.object({
  date: dateSchema,
  title: requiredLineSchema,
  horseId: idSchema.nullable(),
  notes: notesSchema,
});
export type ManualEventInput = z.infer<typeof manualEventInputSchema>;

export const manualEventSchema = manualEventInputSchema.extend({ id: idSchema });
export type ManualEvent = z.infer<typeof manualEventSchema>;
