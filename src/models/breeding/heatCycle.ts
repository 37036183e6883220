import { z } from 'zod';

import { dateSchema, idSchema, notesSchema } from '../validation';

export const heatCycleInputSchema = z.object({ mareId: idSchema, startDate: dateSchema, notes: notesSchema });
export type HeatCycleInput = z.infer<typeof heatCycleInputSchema>;

export const heatCycleSchema = heatCycleInputSchema.extend({ id: idSchema });
export type HeatCycle = z.infer<typeof heatCycleSchema>;
