import { previewCell, previewFile } from '@test/factories/importer';

describe('birth dates', () => {
  it.each([
    '2015-04-23',
    '2015/4/23',
    '20150423',
    '2015-04-23T00:00:00',
    '23.04.2015',
    '23. 4. 2015',
    '23.04.2015 r.',
    '23/04/15',
    '4/23/2015 12:00:00 AM',
    '42117',
    '42117.5',
    '23-Apr-15',
    'April 23rd, 2015',
    '23. dubna 2015',
    '23 de abril de 2015',
    '23 avril 2015',
    '23 IV 2015',
  ])('reads %s', async (text) => {
    expect(await previewCell('Born', text)).toMatchObject({ horse: { birthDate: '2015-04-23' }, problems: [] });
  });

  it.each(['2015', '2015.0', '*2015'])('keeps %s as a year', async (text) => {
    expect(await previewCell('Born', text)).toMatchObject({ horse: { birthDate: '2015' }, problems: [] });
  });

  it('puts a high two-digit year in the last century', async () => {
    expect((await previewCell('Born', '23.4.98'))?.horse.birthDate).toBe('1998-04-23');
  });

  it.each([
    ['31.02.2015', 'invalidDate', null],
    ['2015-13-01', 'invalidDate', null],
    ['12', 'invalidDate', null],
    ['spring', 'invalidDate', null],
    ['2026-01-24', 'futureDate', null],
    ['2027', 'futureDate', null],
    ['23.4.27', 'futureDate', null],
    ['May 2015', 'partialDate', '2015'],
    ['05/2015', 'partialDate', '2015'],
  ])('flags %s as %s and keeps the text', async (text, kind, birthDate) => {
    expect(await previewCell('Born', text)).toMatchObject({
      horse: { birthDate, notes: `Born: ${text}` },
      problems: [{ kind }],
    });
  });
});

describe('day and month order', () => {
  it.each([
    ['23/04/2015', '2015-04-03'],
    ['04/23/2015', '2015-03-04'],
  ])('lets %s decide the whole column', async (text, expected) => {
    const { horses } = await previewFile(`Name,Born\nAmber,03/04/2015\nBella,${text}`);

    expect(horses[0]?.birthDate).toBe(expected);
  });

  it('asks, and leaves the date unknown, when both orders fit', async () => {
    expect(await previewFile('Name,Born\nAmber,03/04/2015')).toMatchObject({
      questions: {
        dateOrder: {
          example: '03/04/2015',
          options: [
            { order: 'dayFirst', date: '2015-04-03' },
            { order: 'monthFirst', date: '2015-03-04' },
          ],
          answer: null,
        },
      },
      horses: [{ birthDate: null }],
    });
  });

  it('applies the answer', async () => {
    const { horses } = await previewFile('Name,Born\nAmber,03/04/2015', { choices: { dateOrder: 'monthFirst' } });

    expect(horses[0]?.birthDate).toBe('2015-03-04');
  });

  it('asks when the column contradicts itself', async () => {
    const { questions } = await previewFile('Nom,Naissance\nAmber,23/04/2015\nBella,04/23/2015');

    expect(questions.dateOrder?.answer).toBeNull();
  });

  it('rules out year first when it gives a future date', async () => {
    expect((await previewCell('Born', '30-11-18'))?.horse.birthDate).toBe('2018-11-30');
  });

  it('offers year first for the Swedish short form', async () => {
    const { questions } = await previewFile('Namn,Född\nAmber,15-04-03');

    expect(questions.dateOrder).toMatchObject({
      options: [{ order: 'dayFirst' }, { order: 'yearFirst' }],
      answer: null,
    });
  });

  it.each(['Nom,Naissance\nAmber,03/04/2015', 'Jméno,Datum narození\nAmber,03-04-2015'])(
    'asks whatever the header language of %j',
    async (text) => {
      expect((await previewFile(text)).questions.dateOrder?.answer).toBeNull();
    },
  );

  it('shows day first as a changeable default for dotted dates', async () => {
    expect((await previewFile('Name,Born\nAmber,3.4.2015')).questions.dateOrder?.answer).toBe('dayFirst');
  });
});
