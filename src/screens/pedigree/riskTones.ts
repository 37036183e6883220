import type { GeneticRisk } from '@/models/pedigree/geneticRisk';
import { type InbreedingResult, isResultComplete } from '@/models/pedigree/pedigree';
import type { Tone } from '@/theme/palette';

export const RISK_TONES: Record<GeneticRisk['kind'], Tone> = {
  affected: 'error',
  affectedAtLeast: 'error',
  affectedIfCarrier: 'warning',
  carrierOnly: 'info',
  unaffected: 'success',
  unknown: 'neutral',
};

const HALF_SIBLING_COEFFICIENT = 0.125;

export function getInbreedingTone(result: InbreedingResult): Tone {
  if (result.coefficient >= HALF_SIBLING_COEFFICIENT) return 'error';
  if (result.coefficient > 0) return 'warning';
  return isResultComplete(result) ? 'success' : 'neutral';
}
