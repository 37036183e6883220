import type { Horse } from '../horses/horse';

export type HorseDocumentKind = 'pedigree' | 'foalRecord' | 'healthRecord';

/** `foalStatus` outlives the foal flag, so a grown foal keeps its foal record. */
export function listHorseDocumentKinds({ foalStatus }: Pick<Horse, 'foalStatus'>): HorseDocumentKind[] {
  return foalStatus === null ? ['pedigree', 'healthRecord'] : ['pedigree', 'foalRecord', 'healthRecord'];
}
