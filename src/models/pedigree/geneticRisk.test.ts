import { assessGeneticRisks } from './geneticRisk';
import { type GeneticCondition, type GeneticStatus, UNTESTED_PROFILE } from './geneticTest';

function assessCondition(condition: GeneticCondition, sire: GeneticStatus, dam: GeneticStatus) {
  const risks = assessGeneticRisks(
    { ...UNTESTED_PROFILE, [condition]: sire },
    { ...UNTESTED_PROFILE, [condition]: dam },
  );
  return risks.find((risk) => risk.condition === condition);
}

describe('assessGeneticRisks', () => {
  it.each([
    ['clear', 'clear', { kind: 'unaffected' }],
    ['clear', 'untested', { kind: 'unaffected' }],
    ['clear', 'oneCopy', { kind: 'carrierOnly', chance: 0.5 }],
    ['twoCopies', 'clear', { kind: 'carrierOnly', chance: 1 }],
    ['oneCopy', 'oneCopy', { kind: 'affected', chance: 0.25 }],
    ['oneCopy', 'twoCopies', { kind: 'affected', chance: 0.5 }],
    ['twoCopies', 'twoCopies', { kind: 'affected', chance: 1 }],
    ['untested', 'oneCopy', { kind: 'affectedIfCarrier', chance: 0.25, untestedRole: 'sire' }],
    ['twoCopies', 'untested', { kind: 'affectedIfCarrier', chance: 0.5, untestedRole: 'dam' }],
    ['untested', 'untested', { kind: 'unknown' }],
  ] as const)('assesses a recessive condition with sire %s and dam %s', (sire, dam, expected) => {
    expect(assessCondition('wffs', sire, dam)).toEqual({ condition: 'wffs', ...expected });
  });

  it.each([
    ['clear', 'clear', { kind: 'unaffected' }],
    ['clear', 'oneCopy', { kind: 'affected', chance: 0.5 }],
    ['oneCopy', 'oneCopy', { kind: 'affected', chance: 0.75 }],
    ['twoCopies', 'clear', { kind: 'affected', chance: 1 }],
    ['twoCopies', 'untested', { kind: 'affected', chance: 1 }],
    ['oneCopy', 'untested', { kind: 'affectedAtLeast', chance: 0.5, untestedRole: 'dam' }],
    ['clear', 'untested', { kind: 'unknown' }],
    ['untested', 'untested', { kind: 'unknown' }],
  ] as const)('assesses a dominant condition with sire %s and dam %s', (sire, dam, expected) => {
    expect(assessCondition('hypp', sire, dam)).toEqual({ condition: 'hypp', ...expected });
  });
});
