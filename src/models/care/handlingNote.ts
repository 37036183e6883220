import { z } from 'zod';

import { dateSchema, idSchema, notesSchema } from '../validation';

export const handlingNoteInputSchema = z.object({ horseId: idSchema, date: dateSchema, text: notesSchema.min(1) });
export type HandlingNoteInput = z.infer<typeof handlingNoteInputSchema>;

export const handlingNoteSchema = handlingNoteInputSchema.extend({ id: idSchema });
export type HandlingNote = z.infer<typeof handlingNoteSchema>;
