import { DISCIPLINES, showResultInputSchema, suggestPlacingType } from './showResult';

it('has 15 disciplines', () => {
  expect(new Set(DISCIPLINES).size).toBe(15);
});

it.each([
  [0, false],
  [1, true],
  [999, true],
  [1000, false],
  [1.5, false],
  [null, true],
])('validates the placing %p as %p', (placing, isValid) => {
  expect(showResultInputSchema.shape.placing.safeParse(placing).success).toBe(isValid);
});

it.each([
  [1, 'placed', 'first'],
  [1, 'other', 'first'],
  [1, 'champion', 'champion'],
  [12, 'first', 'placed'],
  [null, 'first', 'placed'],
  [12, 'other', 'other'],
] as const)('typing the placing %p changes the type %s to %s', (placing, selectedType, expectedType) => {
  expect(suggestPlacingType(placing, selectedType)).toBe(expectedType);
});
