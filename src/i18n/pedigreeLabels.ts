import type { GeneticFinding } from '@/models/pedigree/geneticRisk';
import { type GeneticCondition, type GeneticStatus, getInheritanceMode } from '@/models/pedigree/geneticTest';
import type { ParentTarget } from '@/models/pedigree/linkSuggestions';
import type { MatingPlan } from '@/models/pedigree/matingPlan';
import { type InbreedingResult, isResultComplete, type SharedAncestor } from '@/models/pedigree/pedigree';

import { joinFacts } from './formatters';
import type { Localization } from './localization';

/** Below this fraction, one decimal of a percentage could round to "0%". */
const MIN_ONE_DECIMAL_FRACTION = 0.001;

function formatPercent({ formatNumber }: Localization, fraction: number): string {
  const digits = fraction < MIN_ONE_DECIMAL_FRACTION ? { maximumSignificantDigits: 1 } : { maximumFractionDigits: 1 };
  return formatNumber(fraction, { style: 'percent', ...digits });
}

/** Returns "3.1%". An incomplete result is "At least 3.1%" or "Unknown", never "0%". */
export function formatInbreeding(localization: Localization, result: InbreedingResult): string {
  const { t } = localization;
  const percent = formatPercent(localization, result.coefficient);
  if (isResultComplete(result)) return percent;
  return result.coefficient > 0 ? t('pedigree:inbreeding.atLeast', { percent }) : t('pedigree:inbreeding.unknown');
}

/** Returns the sentences that accompany `formatInbreeding`: the pedigree's depth, and why a result is incomplete. */
export function describeCompleteness({ t }: Localization, result: InbreedingResult): string {
  const { fullGenerationCount: count, nameOnlyParentCount } = result;
  if (isResultComplete(result)) return t('pedigree:inbreeding.depth', { count });
  const depth = count > 0 ? t('pedigree:inbreeding.depthOnly', { count }) : t('pedigree:inbreeding.noFullGeneration');
  const reason =
    nameOnlyParentCount > 0
      ? t('pedigree:inbreeding.nameOnly', { count: nameOnlyParentCount })
      : t('pedigree:inbreeding.addGrandparents');
  return `${depth} ${reason}`;
}

/** Returns "3 × 3 · adds 3.1%": the generations on the sire's side, those on the dam's side, and the contribution. */
export function describeSharedAncestor(localization: Localization, ancestor: SharedAncestor): string {
  return joinFacts(
    `${ancestor.sireGenerations.join(', ')} × ${ancestor.damGenerations.join(', ')}`,
    localization.t('pedigree:inbreeding.contribution', { percent: formatPercent(localization, ancestor.contribution) }),
  );
}

/** Returns "Sire of Bella · Sire of Comet". */
export function describeParentTarget({ t }: Localization, { role, offspring }: ParentTarget): string {
  return joinFacts(...offspring.map(({ name }) => t(`pedigree:chart.parentOf.${role}`, { name })));
}

/** Laboratories print the same abbreviation in every language. */
export function formatCondition(condition: GeneticCondition): string {
  return condition.toUpperCase();
}

export function formatGeneticStatus({ t }: Localization, condition: GeneticCondition, status: GeneticStatus): string {
  if (status === 'untested') return t('pedigree:tests.untested');
  return t(`pedigree:tests.results.${getInheritanceMode(condition)}.${status}`);
}

export function formatFindingTitle({ t }: Localization, finding: GeneticFinding): string {
  const values = { condition: formatCondition(finding.condition) };
  if (getInheritanceMode(finding.condition) === 'dominant') return t('pedigree:risks.dominant', values);
  if (finding.kind === 'affected') return t('pedigree:risks.bothCarry', values);
  if (finding.kind === 'carrierOnly') return t('pedigree:risks.oneCarries', values);
  return t('pedigree:risks.notRuledOut', values);
}

export function describeFinding(localization: Localization, finding: GeneticFinding, plan: MatingPlan): string {
  const percent = formatPercent(localization, finding.chance);
  const name = 'untestedRole' in finding ? plan[finding.untestedRole].name : '';
  return localization.t(`pedigree:risks.chances.${finding.kind}`, { percent, name });
}
