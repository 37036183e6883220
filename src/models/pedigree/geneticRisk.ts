import type { ParentRole } from '../horses/horse';
import {
  CONDITIONS_BY_MODE,
  type GeneticCondition,
  type GeneticProfile,
  type GeneticStatus,
  type TestResult,
} from './geneticTest';

/** Each `chance` is a fraction. */
type RiskAssessment =
  /** `chance` is that of an affected foal. */
  | { kind: 'affected'; chance: number }
  /** Dominant. The untested parent can only raise `chance`. */
  | { kind: 'affectedAtLeast'; chance: number; untestedRole: ParentRole }
  /** Recessive. `chance` applies if the untested parent is a carrier. */
  | { kind: 'affectedIfCarrier'; chance: number; untestedRole: ParentRole }
  /** No foal is affected. `chance` is that of a carrier. */
  | { kind: 'carrierOnly'; chance: number }
  | { kind: 'unaffected' }
  | { kind: 'unknown' };

export type GeneticRisk = RiskAssessment & { condition: GeneticCondition };

/** A risk where a parent is known to have the variant. */
export type GeneticFinding = Extract<GeneticRisk, { chance: number }>;

const TRANSMISSION_CHANCES: Record<TestResult, number> = { clear: 0, oneCopy: 0.5, twoCopies: 1 };

/** Returns the chance of passing on the variant that a test proves, which is 0 for an untested parent. */
function getProvenChance(status: GeneticStatus): number {
  return status === 'untested' ? 0 : TRANSMISSION_CHANCES[status];
}

function findUntestedRole(sire: GeneticStatus, dam: GeneticStatus): ParentRole | null {
  if (sire === 'untested') return 'sire';
  return dam === 'untested' ? 'dam' : null;
}

function assessRecessiveRisk(sire: GeneticStatus, dam: GeneticStatus): RiskAssessment {
  const chance = Math.max(getProvenChance(sire), getProvenChance(dam));
  if (sire === 'clear' || dam === 'clear') return chance > 0 ? { kind: 'carrierOnly', chance } : { kind: 'unaffected' };
  if (chance === 0) return { kind: 'unknown' };

  const untestedRole = findUntestedRole(sire, dam);
  if (untestedRole) return { kind: 'affectedIfCarrier', chance: chance * TRANSMISSION_CHANCES.oneCopy, untestedRole };
  return { kind: 'affected', chance: getProvenChance(sire) * getProvenChance(dam) };
}

function assessDominantRisk(sire: GeneticStatus, dam: GeneticStatus): RiskAssessment {
  const chance = 1 - (1 - getProvenChance(sire)) * (1 - getProvenChance(dam));
  const untestedRole = findUntestedRole(sire, dam);
  if (chance === 0) return { kind: untestedRole ? 'unknown' : 'unaffected' };
  return untestedRole && chance < 1 ? { kind: 'affectedAtLeast', chance, untestedRole } : { kind: 'affected', chance };
}

/** Returns the foal's risk for every condition. */
export function assessGeneticRisks(sire: GeneticProfile, dam: GeneticProfile): GeneticRisk[] {
  const { recessive, dominant } = CONDITIONS_BY_MODE;
  return [
    ...recessive.map((condition) => ({ condition, ...assessRecessiveRisk(sire[condition], dam[condition]) })),
    ...dominant.map((condition) => ({ condition, ...assessDominantRisk(sire[condition], dam[condition]) })),
  ];
}

export function listFindings(risks: readonly GeneticRisk[]): GeneticFinding[] {
  return risks.filter((risk) => 'chance' in risk);
}

/** Lists the findings that can give an affected foal. */
export function listWarnings(risks: readonly GeneticRisk[]): GeneticFinding[] {
  return listFindings(risks).filter(({ kind }) => kind !== 'carrierOnly');
}
