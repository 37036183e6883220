import { createTestLocalization } from '@test/testDevice';

import { describeCompleteness, formatInbreeding } from './pedigreeLabels';

describe('formatInbreeding', () => {
  it.each([
    [0.03125, 3, 0, '3.1%'],
    [0, 2, 0, '0%'],
    [0.000244, 5, 0, '0.02%'],
    [0, 1, 0, 'Unknown'],
    [0, 3, 1, 'Unknown'],
    [0.125, 1, 0, 'At least 12.5%'],
    [0.125, 2, 2, 'At least 12.5%'],
  ])(
    'shows %d with %i full generations and %i name-only parents as "%s"',
    async (coefficient, fullGenerationCount, nameOnlyParentCount, expected) => {
      const result = { coefficient, fullGenerationCount, nameOnlyParentCount };

      expect(formatInbreeding(await createTestLocalization(), result)).toBe(expected);
    },
  );
});

describe('describeCompleteness', () => {
  it.each([
    [3, 0, '3 full generations known. With more, it may be higher.'],
    [0, 0, 'No full generation is known yet. All four grandparents are needed for a result.'],
    [1, 2, '1 full generation known. Incomplete: 2 parents are known only by name.'],
  ])(
    'describes %i full generations and %i name-only parents',
    async (fullGenerationCount, nameOnlyParentCount, expected) => {
      const result = { coefficient: 0, fullGenerationCount, nameOnlyParentCount };

      expect(describeCompleteness(await createTestLocalization(), result)).toBe(expected);
    },
  );
});
