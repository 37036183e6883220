import { hasAncestryCycle, type ParentLinks } from './ancestryCycle';

it.each<[string, ParentLinks[], boolean]>([
  [
    'inbreeding',
    [
      ['foal', 'sire', 'dam'],
      ['dam', 'sire', null],
    ],
    false,
  ],
  ['a horse that is its own sire', [['sire', 'sire', null]], true],
  [
    'a cycle above a foal',
    [
      ['foal', 'sire', null],
      ['sire', null, 'dam'],
      ['dam', 'sire', null],
    ],
    true,
  ],
])('classifies %s', (_description, links, expected) => {
  expect(hasAncestryCycle(links)).toBe(expected);
});

it('accepts a line of 50,000 generations', () => {
  const links = Array.from({ length: 50_000 }, (_, index): ParentLinks => [`${index}`, `${index + 1}`, null]);

  expect(hasAncestryCycle(links)).toBe(false);
});
