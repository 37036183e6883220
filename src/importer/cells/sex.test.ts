import { previewFile } from '@test/factories/importer';

import type { ImportChoices } from '@/models/importer/importPreview';

function previewSexes(header: string, texts: string[], choices: ImportChoices = {}) {
  return previewFile([header, ...texts.map((text, index) => `Horse ${index},${text}`)].join('\n'), { choices });
}

describe('sex words and letters', () => {
  it.each([
    ['stallion', ['hřebeček', 'žrebec', 'COLT', 'Hengstfohlen', 'étalon', 'potro', 'stallone', 'ogier', 'hingst']],
    [
      'mare',
      ['klisnička', 'kobylka', 'filly', 'Ｍａｒｅ', 'Stutfohlen', 'pouliche', 'potra', 'puledra', 'klaczka', 'stoföl'],
    ],
    ['gelding', ['valach', 'gelding', 'Wallach', 'hongre', 'castrado', 'castrone', 'WAŁACH', 'valack']],
  ])('reads the words for %s under any header', async (expected, texts) => {
    const { horses } = await previewSexes('Name,Sex', texts);

    expect(new Set(horses.map(({ sex }) => sex))).toEqual(new Set([expected]));
  });

  it.each([
    ['Nom,Sexe', ['H', 'M', 'F'], ['gelding', 'stallion', 'mare']],
    ['Nombre,Sexo', ['H', 'M', 'C'], ['mare', 'stallion', 'gelding']],
    ['Name,Geschlecht', ['H', 'S', 'W'], ['stallion', 'mare', 'gelding']],
    ['Name,Geschlecht', ['m', 'w'], ['stallion', 'mare']],
    ['Name,Sex', ['M', 'S', 'G', 'F', 'C'], ['mare', 'stallion', 'gelding', 'mare', 'stallion']],
    ['Name,Sex', ['M', 'F'], ['stallion', 'mare']],
    ['Name,Sex', ['M', 'F', 'G'], [null, 'mare', 'gelding']],
    ['Name,Sex', ['H'], [null]],
    ['Nom,Geschlecht', ['H'], [null]],
  ])('under %s reads %j as %j', async (header, texts, expected) => {
    expect((await previewSexes(header, texts)).horses.map(({ sex }) => sex)).toEqual(expected);
  });

  it('asks once per unknown term', async () => {
    const { questions } = await previewSexes('Name,Sex', ['Merrie', 'merrie']);

    expect(questions.sexTerms).toEqual([{ termKey: 'merrie', text: 'merrie', answer: null }]);
  });

  it('lets the user overrule a letter', async () => {
    const { horses } = await previewSexes('Nom,Sexe', ['H'], { sexByTermKey: { h: 'mare' } });

    expect(horses[0]?.sex).toBe('mare');
  });
});

describe('missing sex', () => {
  const texts = ['', '?', 'Stallion'];

  it('asks once for all such rows', async () => {
    expect((await previewSexes('Name,Sex', texts)).questions.missingSex).toEqual({ rowCount: 2, answer: null });
  });

  it.each<[ImportChoices, (string | null)[]]>([
    [{}, [null, null, 'stallion']],
    [{ missingSex: 'mare' }, ['mare', 'mare', 'stallion']],
    [{ missingSex: 'skip' }, ['stallion']],
    [{ missingSex: 'mare', sexByRowNumber: { 3: 'gelding' } }, ['mare', 'gelding', 'stallion']],
  ])('applies %j', async (choices, expected) => {
    expect((await previewSexes('Name,Sex', texts, choices)).horses.map(({ sex }) => sex)).toEqual(expected);
  });
});
