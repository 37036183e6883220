import { z } from 'zod';

import { dateSchema, idSchema, notesSchema } from '../validation';

export const pregnancyNoteInputSchema = z.object({ coveringId: idSchema, date: dateSchema, text: notesSchema.min(1) });
export type PregnancyNoteInput = z.infer<typeof pregnancyNoteInputSchema>;

export const pregnancyNoteSchema = pregnancyNoteInputSchema.extend({ id: idSchema });
export type PregnancyNote = z.infer<typeof pregnancyNoteSchema>;
