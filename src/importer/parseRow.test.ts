import { previewCell, previewFile } from '@test/factories/importer';
import { createTestLocalization } from '@test/testDevice';

import { BREED_OPTIONS } from '@/models/horses/breeds';
import { LANGUAGES } from '@/models/settings/settings';

import { findBreedCode } from './vocabulary/breeds';

describe('breeds', () => {
  it.each(LANGUAGES)('recognises every breed name in %s', async (language) => {
    const { t } = await createTestLocalization(language);

    expect(BREED_OPTIONS.map((code) => findBreedCode(t(`breeds:${code}`)))).toEqual(BREED_OPTIONS);
  });

  it('keeps an unknown breed in the notes', async () => {
    expect(await previewCell('Breed', 'Moorland cross')).toMatchObject({
      horse: { breedCode: null, notes: 'Breed: Moorland cross' },
      problems: [{ kind: 'unknownBreed', value: 'Moorland cross' }],
    });
  });
});

describe('colours', () => {
  it.each([
    ['Name,Colour', 'black', 'black'],
    ['Namn,Färg', 'black', 'dun'],
    ['Name,Farbe', 'black', 'black'],
    ['Nombre,Capa', 'bayo', 'dun'],
    ['Nome,Mantello', 'baio', 'bay'],
    ['Nom,Robe', 'isabelle', 'buckskin'],
    ['Name,Farbe', 'Isabelle', 'palomino'],
    ['Name,Colour', 'Isabelle', 'Isabelle'],
    ['Name,Colour', 'RYZKA', 'chestnut'],
    ['Name,Colour', 'Silver dapple', 'Silver dapple'],
  ])('under %s reads %s as %s', async (header, text, expected) => {
    expect((await previewFile(`${header}\nBella,${text}`)).horses[0]?.colour).toBe(expected);
  });
});

describe('microchips', () => {
  it.each([
    ['040098100234567', '040098100234567', []],
    ["'040098100234567", '040098100234567', []],
    ['="040098100234567"', '040098100234567', []],
    ['276 098 102 345 678', '276098102345678', []],
    ['276098102345678.0', '276098102345678', []],
    ['2.76098102345678E+14', '276098102345678', []],
    ['40098100234567', '040098100234567', [{ kind: 'paddedMicrochip' }]],
    ['2,76098E+14', null, [{ kind: 'roundedMicrochip' }]],
    ['27609810234567', '27609810234567', [{ kind: 'unusualMicrochip' }]],
    ['0A01-B2C3', '0A01-B2C3', [{ kind: 'unusualMicrochip' }]],
  ])('reads %s as %s', async (text, microchip, problems) => {
    expect(await previewCell('Chip', text)).toMatchObject({ horse: { microchip }, problems });
  });
});

describe('text cells', () => {
  it.each(['-', '?', '0', 'unknown', 'N/A', 'Unbekannt', 'neznámý', 'okänd'])(
    'reads the sire %s as unknown',
    async (text) => {
      expect((await previewCell('Sire', text))?.horse.sireName).toBeNull();
    },
  );

  it('keeps a quoted line break in the notes', async () => {
    expect((await previewCell('Notes', '"Calm;\r\neasy to load"'))?.horse.notes).toBe('Calm;\neasy to load');
  });

  it('shortens a name over 60 characters and keeps it whole in the notes', async () => {
    const { rows } = await previewFile(`Name,Sex\n${'a'.repeat(61)},Mare`);

    expect(rows).toMatchObject([
      { horse: { name: 'a'.repeat(60), notes: `Name: ${'a'.repeat(61)}` }, problems: [{ kind: 'truncatedText' }] },
    ]);
  });
});

describe('rows', () => {
  it('reports a row without a name under its spreadsheet row number', async () => {
    const { rows } = await previewFile('Herd\n\nName,Sex\n,Mare');

    expect(rows).toMatchObject([{ rowNumber: 4, isIncluded: false, skipReason: { kind: 'missingName' } }]);
  });

  it.each(['Total Recall,', 'Suma,Mare', 'Unknown,Mare'])('reads %s as a horse', async (line) => {
    expect((await previewFile(`Name,Sex\n${line}`)).horses).toHaveLength(1);
  });

  it('flags a row with more cells than the header', async () => {
    expect((await previewCell('Sire', 'Baron;Luna'))?.problems).toEqual([{ kind: 'extraCells' }]);
  });

  it.each([
    ['2025-05-18', true],
    ['2025-01-23', false],
    ['2026', true],
    ['2025', false],
  ])('for a birth in %s sets isFoal to %s', async (text, expected) => {
    expect((await previewCell('Born', text))?.horse.isFoal).toBe(expected);
  });
});
