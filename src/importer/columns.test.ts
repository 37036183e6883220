import { previewFile } from '@test/factories/importer';

import { assignColumn } from '@/models/importer/importPreview';

describe('column recognition', () => {
  it.each([
    ['Jméno;Pohlaví;Datum narození;Barva;Otec;Matka;Plemeno', 'klisna', 'hnědka'],
    ['Meno;Pohlavie;Dátum narodenia;Farba;Otec;Matka;Plemeno', 'kobyla', 'hnedka'],
    ['Kôň;Pohlavie;Narodený;Farba;Otec;Matka;Plemeno', 'K', 'hnedá'],
    ['horse_name;GENDER;D.O.B. (dd/mm/yyyy);Color;Sire:;Dam*;Breed', 'filly', 'BAY'],
    ['Name;Geschlecht;Geb.-Datum;Farbe;Vater;Mutter;Rasse', 'Stute', 'Braune'],
    ['Nom;Sexe;Né(e) le;Robe;Père;Mère;Race', 'jument', 'baie'],
    ['Nombre;Sexo;Fecha de nacimiento;Capa;Padre;Madre;Raza', 'yegua', 'castaña'],
    ['Nome;Sesso;Data di nascita;Mantello;Padre;Madre;Razza', 'femmina', 'baia'],
    ['Imię;Płeć;Data urodzenia;Maść;Ojciec;Matka;Rasa', 'klacz', 'gniada'],
    ['Namn;Kön;Född;Färg;Far;Mor;Ras', 'sto', 'brun'],
    ['Jméno / Name;Pohlaví / Sex;Narozen / Born;Barva / Colour;Otec / Sire;Matka / Dam;Plemeno / Breed', 'mare', 'bay'],
  ])('reads %s', async (header, sex, colour) => {
    const { horses } = await previewFile(`${header}\nBella;${sex};23.4.2016;${colour};Baron;Luna;KWPN`);

    expect(horses).toMatchObject([
      {
        name: 'Bella',
        sex: 'mare',
        birthDate: '2016-04-23',
        colour: 'bay',
        sireName: 'Baron',
        damName: 'Luna',
        breedCode: 'dutchWarmblood',
      },
    ]);
  });

  it('reads SIRE in a French header as the registration number', async () => {
    const { horses } = await previewFile('Nom;SIRE;Sexe;Père\nBella;16123456A;F;Baron');

    expect(horses).toMatchObject([{ registrationNo: '16123456A', sireName: 'Baron' }]);
  });

  it('does not take the damsire for a parent', async () => {
    expect((await previewFile("Name,Dam's sire\nBella,Lord")).horses).toMatchObject([
      { sireName: null, damName: null },
    ]);
  });

  it('does not take a data row with the word Horse for the header', async () => {
    expect((await previewFile('Amber,Mare,Pony\nBella,Mare,Horse')).isHeaderRecognised).toBe(false);
  });

  it('counts the rows ignored above the header', async () => {
    expect((await previewFile('Sample Stud\n\nJanuary\nName,Sex\nBella,Mare')).titleRowCount).toBe(2);
  });

  it('marks an unknown column as unmapped', async () => {
    const { columns } = await previewFile('Name,Paddock\nBella,North');

    expect(columns[1]).toEqual({ index: 1, header: 'Paddock', sample: 'North', target: 'notes', isUnmapped: true });
  });

  it('keeps an unmapped column in the notes, under its header', async () => {
    const { horses } = await previewFile('Name,Notes,Paddock\nBella,Calm,North');

    expect(horses[0]?.notes).toBe('Calm\nPaddock: North');
  });

  it('falls back to the year column when the date is empty', async () => {
    const { horses } = await previewFile('Name,Year,Born\nAmber,2015,2015-04-03\nBella,2016,');

    expect(horses).toMatchObject([{ birthDate: '2015-04-03' }, { birthDate: '2016' }]);
  });
});

describe('assignColumn', () => {
  it('moves a field to the chosen column and the previous column to the notes', async () => {
    const choices = assignColumn(assignColumn({}, 0, 'name'), 1, 'name');

    const { horses } = await previewFile('Name,Known as\nBella Donna,Bella', { choices });

    expect(horses).toMatchObject([{ name: 'Bella', notes: 'Name: Bella Donna' }]);
  });

  it('drops a skipped column', async () => {
    const { horses } = await previewFile('Name,Paddock\nBella,North', { choices: assignColumn({}, 1, 'skip') });

    expect(horses[0]?.notes).toBe('');
  });

  it('keeps the first row of a file without a header', async () => {
    const { horses } = await previewFile('Chip,Gelding\nBella,Mare', { choices: assignColumn({}, 0, 'name') });

    expect(horses).toMatchObject([{ name: 'Chip' }, { name: 'Bella' }]);
  });

  it('drops an unrecognised header when the user marks it', async () => {
    const choices = assignColumn({ hasHeaderRow: true }, 0, 'name');

    expect((await previewFile('Naam,Geslacht\nBella,merrie', { choices })).horses).toMatchObject([{ name: 'Bella' }]);
  });
});
