import { createStoredIdentity, previewFile } from '@test/factories/importer';

const HEADER = 'Name,Sex,Born,Chip,Dam';

describe('duplicates within the file', () => {
  it.each([
    ['Šárka,Mare,2015-04-03', 'SARKA,Mare,2015'],
    ['Comet,Stallion', 'Comet,Gelding'],
    ['Bella,Mare,2015,276098102345678', 'Bella,Mare,2016,276 098 102 345 678'],
  ])('after %s skips %s', async (firstLine, secondLine) => {
    const { rows } = await previewFile([HEADER, firstLine, secondLine].join('\n'));

    expect(rows[1]).toMatchObject({ isIncluded: false, skipReason: { kind: 'fileDuplicate', value: '2' } });
  });

  it.each([
    ['Bella,Mare,2015', 'Bella,Mare,2003', 'sharedName'],
    ['Sky,Mare', 'Sky,Stallion', 'sharedName'],
    ['Unnamed,Filly,2025,,Luna', 'Unnamed,Filly,2025,,Vega', 'sharedName'],
    ['Amber,Mare,,276098000000000', 'Bella,Mare,,276098000000000', 'sharedIdentifier'],
  ])('after %s imports %s with the flag %s', async (firstLine, secondLine, kind) => {
    const { rows } = await previewFile([HEADER, firstLine, secondLine].join('\n'));

    expect(rows[1]).toMatchObject({ isIncluded: true, problems: [{ kind }] });
  });

  it('imports a duplicate that the user includes', async () => {
    const { horses } = await previewFile(`${HEADER}\nBella,Mare\nBella,Mare`, {
      choices: { isIncludedByRowNumber: { 3: true } },
    });

    expect(horses).toHaveLength(2);
  });
});

describe('duplicates of stored horses', () => {
  it.each([
    [{}, 'storedDuplicate'],
    [{ name: 'Bella Donna', microchip: '276 098 102 345 678' }, 'storedDuplicate'],
    [{ isPedigreeOnly: true }, 'ancestorDuplicate'],
  ])('matches %j as %s', async (overrides, kind) => {
    const { rows } = await previewFile(`${HEADER}\nBella,Mare,2015,276098102345678`, {
      storedHorses: [createStoredIdentity(overrides)],
    });

    expect(rows).toMatchObject([{ isIncluded: false, skipReason: { kind } }]);
  });

  it('does not ask for the sex of a duplicate', async () => {
    const { questions } = await previewFile(`${HEADER}\nBella`, { storedHorses: [createStoredIdentity()] });

    expect(questions.missingSex).toBeNull();
  });
});
