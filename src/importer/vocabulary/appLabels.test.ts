import { encodeText } from '@test/factories/importer';

import { createI18n, type Translate } from '@/i18n/createI18n';
import { COAT_COLOURS } from '@/models/horses/coatColours';
import { COLUMN_TARGETS, type ImportPreview } from '@/models/importer/importPreview';
import { LANGUAGES } from '@/models/settings/settings';

import { parseHorseSheet } from '../parseHorseSheet';

const HORSE_FIELDS = COLUMN_TARGETS.filter((target) => target !== 'notes' && target !== 'skip');

describe.each(LANGUAGES)('a sheet that uses the labels of the app in language %s', (language) => {
  let t: Translate;

  beforeAll(async () => {
    t = (await createI18n(language)).getFixedT(language);
  });

  function previewRows(rows: string[][]): Promise<ImportPreview> {
    const bytes = encodeText(rows.map((cells) => cells.join(';')).join('\n'));
    return parseHorseSheet({ bytes, fileName: 'herd.csv', language });
  }

  /** Previews one horse per entry of `cells`, which fill the column titled `header`. */
  function previewColumn(header: string, cells: string[]): Promise<ImportPreview> {
    return previewRows([[t('horses:fields.name'), header], ...cells.map((cell, index) => [`Bella ${index}`, cell])]);
  }

  it('maps each field label to its field', async () => {
    const headers = [...HORSE_FIELDS.map((field) => t(`horses:fields.${field}`)), t('common:fields.notes')];

    const { columns } = await previewRows([headers, headers.map(() => 'Bella')]);

    expect(columns).toMatchObject([...HORSE_FIELDS, 'notes'].map((target) => ({ target, isUnmapped: false })));
  });

  it.each([
    ['sex.stallion', 'stallion'],
    ['sex.mare', 'mare'],
    ['sex.gelding', 'gelding'],
    ['foalSex.stallion', 'stallion'],
    ['foalSex.mare', 'mare'],
  ] as const)('reads the label horses:%s as %s', async (key, expectedSex) => {
    const { rows } = await previewColumn(t('horses:fields.sex'), [t(`horses:${key}`)]);

    expect(rows).toMatchObject([{ horse: { sex: expectedSex } }]);
  });

  it.each(['colour', 'mareColour'] as const)('reads each label of horses:%s as its colour', async (keyPrefix) => {
    const labels = COAT_COLOURS.map((colour) => t(`horses:${keyPrefix}.${colour}`));

    const { rows } = await previewColumn(t('horses:fields.colour'), labels);

    expect(rows.map(({ horse }) => horse.colour)).toEqual(COAT_COLOURS);
  });
});
