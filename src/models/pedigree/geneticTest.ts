import { z } from 'zod';

import { isOneOf } from '../collections';
import { idSchema } from '../validation';

export const INHERITANCE_MODES = ['recessive', 'dominant'] as const;
type InheritanceMode = (typeof INHERITANCE_MODES)[number];

export const CONDITIONS_BY_MODE = {
  recessive: ['wffs', 'scid', 'ca', 'lfs', 'herda', 'gbed', 'olws'],
  dominant: ['hypp', 'pssm1'],
} as const;

export const GENETIC_CONDITIONS = [...CONDITIONS_BY_MODE.recessive, ...CONDITIONS_BY_MODE.dominant] as const;
export type GeneticCondition = (typeof GENETIC_CONDITIONS)[number];

/** One copy of the variant means a carrier if the condition is recessive, and an affected horse if it is dominant. */
export const TEST_RESULTS = ['clear', 'oneCopy', 'twoCopies'] as const;
export type TestResult = (typeof TEST_RESULTS)[number];

export const geneticTestSchema = z.object({
  id: idSchema,
  horseId: idSchema,
  condition: z.enum(GENETIC_CONDITIONS),
  result: z.enum(TEST_RESULTS),
});

/** `untested` is the absence of a stored row. */
export const GENETIC_STATUSES = ['untested', ...TEST_RESULTS] as const;
export type GeneticStatus = (typeof GENETIC_STATUSES)[number];

/** One horse's status for every condition. */
export const geneticProfileSchema = z.record(geneticTestSchema.shape.condition, z.enum(GENETIC_STATUSES));
export type GeneticProfile = z.infer<typeof geneticProfileSchema>;

export const UNTESTED_PROFILE = geneticProfileSchema.parse(
  Object.fromEntries(GENETIC_CONDITIONS.map((condition) => [condition, 'untested'])),
);

export function getInheritanceMode(condition: GeneticCondition): InheritanceMode {
  return isOneOf(CONDITIONS_BY_MODE.dominant, condition) ? 'dominant' : 'recessive';
}
