import fc from 'fast-check';

import type { Parents, ParentsById } from './ancestryGraph';
import { calculateContributions, calculateInbreeding } from './inbreeding';

/** Parses "S=AB D=A?": S is by A out of B, and D is by A out of an unknown dam. */
function parsePedigree(text: string): ParentsById {
  const parseId = (id = '?') => (id === '?' ? null : id);
  return new Map(
    text.split(' ').map((entry) => [entry.charAt(0), { sireId: parseId(entry[2]), damId: parseId(entry[3]) }]),
  );
}

function createFullSiblingLine(generationCount: number): ParentsById {
  const parentsById = new Map<string, Parents>();
  for (let generation = 1; generation <= generationCount; generation++) {
    const parents = { sireId: `S${generation - 1}`, damId: `D${generation - 1}` };
    parentsById.set(`S${generation}`, parents).set(`D${generation}`, parents);
  }
  return parentsById;
}

/** The recursive definition of kinship, for numeric ids where a parent's id is lower than its offspring's. */
function calculateKinship(parentsById: ParentsById, firstId: string | null, secondId: string | null): number {
  if (firstId === null || secondId === null) return 0;
  if (Number(firstId) < Number(secondId)) return calculateKinship(parentsById, secondId, firstId);
  const { sireId = null, damId = null } = parentsById.get(firstId) ?? {};
  if (firstId === secondId) return (1 + calculateKinship(parentsById, sireId, damId)) / 2;
  return (calculateKinship(parentsById, sireId, secondId) + calculateKinship(parentsById, damId, secondId)) / 2;
}

describe('calculateInbreeding', () => {
  it.each([
    ['unrelated parents', 'S=AB D=CE', 0],
    ['full siblings', 'S=AB D=AB', 0.25],
    ['half-siblings', 'S=AB D=AC', 0.125],
    ['half-siblings with unknown dams', 'S=A? D=A?', 0.125],
    ['a sire and his daughter', 'D=SA', 0.25],
    ['a dam and her son', 'S=AD', 0.25],
    ['a grandsire and his granddaughter', 'D=AB B=SC', 0.125],
    ['an uncle and his niece', 'S=AB C=AB D=CE', 0.125],
    ['first cousins', 'C=AB E=AB S=CF D=EG', 0.0625],
    ['double first cousins', 'C=AB E=AB F=HI G=HI S=CF D=EG', 0.125],
    ['half first cousins', 'C=AB E=AH S=CF D=EG', 0.03125],
    ['half-siblings by an inbred sire', 'E=GH F=GH A=EF S=AB D=AC', 0.15625],
    ['an inbred sire and his daughter', 'E=GH F=GH S=EF D=SA', 0.3125],
  ])('gives the textbook value for %s', (_title, pedigree, expected) => {
    expect(calculateInbreeding(parsePedigree(pedigree), 'S', 'D')).toBe(expected);
  });

  it.each([
    [null, 'D'],
    ['S', null],
  ])('returns 0 for sire %s and dam %s', (sireId, damId) => {
    expect(calculateInbreeding(parsePedigree('S=AB D=AB'), sireId, damId)).toBe(0);
  });

  it.each([
    [2, 0.375],
    [3, 0.5],
    [5, 0.6719],
    [44, 0.9999],
    [20_000, 1],
  ])('follows %i generations of full-sibling matings to %d', (count, expected) => {
    expect(calculateInbreeding(createFullSiblingLine(count), `S${count}`, `D${count}`)).toBeCloseTo(expected, 4);
  });

  it('rejects a horse that is its own ancestor', () => {
    expect(() => calculateInbreeding(parsePedigree('S=AB A=SB'), 'S', 'D')).toThrow('is its own ancestor');
  });

  it('equals the recursive definition of kinship on random pedigrees', () => {
    const offsetArbitrary = fc.option(fc.integer({ min: 1, max: 6 }));
    const offsetPairs = fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), { minLength: 16, maxLength: 16 });
    const getParentId = (index: number, offset: number | null) => (offset === null ? null : String(index - offset));
    const property = fc.property(offsetPairs, (pairs) => {
      const parentsById = new Map(
        pairs.map(([sireOffset, damOffset], index) => [
          String(index),
          { sireId: getParentId(index, sireOffset), damId: getParentId(index, damOffset) },
        ]),
      );
      expect(calculateInbreeding(parentsById, '14', '15')).toBeCloseTo(calculateKinship(parentsById, '14', '15'), 12);
    });

    fc.assert(property, { seed: 7 });
  });
});

describe('calculateContributions', () => {
  it.each([
    ['splits full siblings between both parents', 'S=AB D=AB', { A: 0.125, B: 0.125 }],
    ['omits the parents of a common ancestor', 'A=EF S=AB D=AC', { A: 0.125 }],
    ['includes the inbreeding of a common ancestor', 'E=GH F=GH A=EF S=AB D=AC', { A: 0.15625 }],
    ['includes a parent that is an ancestor of the other', 'S=BC D=SA', { S: 0.25 }],
    [
      'includes the sire of a common ancestor who has a path of his own',
      'A=EF C=EG S=AB D=AC',
      { A: 0.125, E: 0.03125 },
    ],
    ['omits a term below 0.1%', 'S=B? B=C? C=E? E=F? F=A? D=G? G=H? H=I? I=A?', {}],
  ])('%s', (_title, pedigree, expected) => {
    const contributions = calculateContributions(parsePedigree(pedigree), { sireId: 'S', damId: 'D' });

    expect(Object.fromEntries(contributions)).toEqual(expected);
  });
});
