import type { z } from 'zod';

import { horseInputSchema } from './horse';
import { photoFilesSchema } from './photo';

export const horseFormSchema = horseInputSchema.extend({ photo: photoFilesSchema.nullable() });
export type HorseFormValues = z.infer<typeof horseFormSchema>;

/** Unsaved editor values, laid over the stored horse with `horseId` or over a new one. */
export interface HorseDraft {
  horseId?: string;
  values?: Partial<HorseFormValues>;
  /** True when the user typed `values` before the system ended the app, as opposed to a prefill. */
  isInterrupted?: boolean;
}
