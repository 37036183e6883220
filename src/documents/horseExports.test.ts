import { insertFinishedFoaling, insertPregnancy } from '@test/factories/breeding';
import { insertHealthRecord } from '@test/factories/care';
import { createDocumentContext, readMarkupText } from '@test/factories/documents';
import { insertFoal, insertMare } from '@test/factories/horses';
import { insertHalfSiblings, insertSire } from '@test/factories/pedigree';
import { insertContract, insertDeposit } from '@test/factories/sales';
import { createTestDevice } from '@test/testDevice';

import type { HorseDocumentKind } from '@/models/documents/horseDocuments';
import { saveHandlingNote } from '@/storage/repositories/care/handlingNotes';
import { saveMeasurement } from '@/storage/repositories/care/measurements';
import { updateHorseColumns } from '@/storage/repositories/horses/horses';
import { updateSettings } from '@/storage/repositories/settings/settings';
import { requireRow } from '@/storage/rows';

import type { DocumentContext } from './documentContext';
import { createHorsePdf, createMatingPdf } from './horseExports';

let context: DocumentContext;

beforeEach(async () => {
  context = await createDocumentContext(await createTestDevice());
});

async function exportHtml(kind: HorseDocumentKind, horseId: string) {
  return (await createHorsePdf(context, kind, horseId)).printJob.html;
}

async function exportText(kind: HorseDocumentKind, horseId: string) {
  return readMarkupText(await exportHtml(kind, horseId));
}

describe.each([
  ['pedigree', 'Pedigree-Cinnamon.pdf', 'landscape'],
  ['foalRecord', 'Foal-record-Cinnamon.pdf', 'portrait'],
  ['healthRecord', 'Health-record-Cinnamon.pdf', 'portrait'],
] as const)('%s', (kind, fileName, orientation) => {
  it(`is the ${orientation} file ${fileName}`, async () => {
    const foal = await insertFoal(context.database);

    expect(await createHorsePdf(context, kind, foal.id)).toMatchObject({ fileName, printJob: { orientation } });
  });

  it('starts with the letterhead', async () => {
    const foal = await insertFoal(context.database);
    await updateSettings(context.database, { stableName: 'Sample Stud', address: '1 Lane\nTown' });

    expect(await exportText(kind, foal.id)).toMatch(/^Sample Stud 1 Lane · Town /);
  });

  it('prints markup in a name as text', async () => {
    const foal = await insertFoal(context.database, { name: '<b>&"Łucja"' });

    expect(await exportText(kind, foal.id)).toContain('<b>&"Łucja"');
  });

  it('embeds the photo', async () => {
    const foal = await insertFoal(context.database);
    await context.services.fileStore.writeBase64('photos/1.jpg', 'YWJj');
    await context.database.write((session) => updateHorseColumns(session, foal.id, { photoPath: 'photos/1.jpg' }));

    expect(await exportHtml(kind, foal.id)).toContain('src="data:image/jpeg;base64,YWJj"');
  });

  it('leaves out a photo whose file is missing', async () => {
    const foal = await insertFoal(context.database);
    await context.database.write((session) => updateHorseColumns(session, foal.id, { photoPath: 'photos/1.jpg' }));

    expect(await exportHtml(kind, foal.id)).not.toContain('<img');
  });
});

describe('pedigree content', () => {
  it('ends with the fourth generation', async () => {
    let sireId: string | null = null;
    for (const generation of [5, 4, 3, 2, 1])
      sireId = await insertSire(context.database, `Orion ${generation}`, { sireId });
    const foal = await insertFoal(context.database, { sireId });

    expect((await exportText('pedigree', foal.id)).match(/Orion \d/g)).toEqual([
      'Orion 1',
      'Orion 2',
      'Orion 3',
      'Orion 4',
    ]);
  });

  it('states that a name-only parent makes the result incomplete', async () => {
    const foal = await insertFoal(context.database, { sireName: 'Baron' });

    expect(await exportText('pedigree', foal.id)).toMatch(/Inbreeding Unknown .* 1 parent is known only by name/);
  });

  it('shows the coefficient and the shared ancestor', async () => {
    const { mare, stallion } = await insertHalfSiblings(context.database);
    const foal = await insertFoal(context.database, { sireId: stallion.id, damId: mare.id });

    expect(await exportText('pedigree', foal.id)).toMatch(/Inbreeding 12.5% .* On both sides Orion 2 × 2 · adds 12.5%/);
  });

  it('shows the coefficient of a planned mating', async () => {
    const { mare, stallion } = await insertHalfSiblings(context.database);

    const { printJob } = await createMatingPdf(context, stallion.id, mare.id);

    expect(readMarkupText(printJob.html)).toContain('Sire Comet Dam Bella Inbreeding of the foal 12.5%');
  });
});

describe('foal record content', () => {
  it('shows the milestones of this twin only', async () => {
    const { covering } = await insertPregnancy(context.database);
    const births = [{ standingAt: '2026-01-23T09:00:00.000Z' }, { colostrumAt: '2026-01-23T09:00:00.000Z' }];
    const { foals } = await insertFinishedFoaling(context.database, covering.id, births);

    const text = await exportText('foalRecord', requireRow(foals, 'first twin').id);

    expect(text).toContain('Birth Time of birth 10:00 Course Normal Stood up after 0 min Twin');
  });

  it('draws one marker for each weight', async () => {
    const { id: horseId } = await insertFoal(context.database);
    await saveMeasurement(context.database, { horseId, date: '2025-05-18', weightKg: 50, heightCm: null });
    await saveMeasurement(context.database, { horseId, date: '2025-09-18', weightKg: 200, heightCm: null });

    expect((await exportHtml('foalRecord', horseId)).match(/cx="\w+" cy="\w+"/g)).toEqual([
      'cx="40" cy="130"',
      'cx="478" cy="8"',
    ]);
  });

  it('lists handling notes oldest first', async () => {
    const { id: horseId } = await insertFoal(context.database);
    await saveHandlingNote(context.database, { horseId, date: '2025-07-01', text: 'Leads' });
    await saveHandlingNote(context.database, { horseId, date: '2025-06-01', text: 'First halter' });

    expect(await exportText('foalRecord', horseId)).toContain('1 Jun 2025 First halter 1 Jul 2025 Leads');
  });

  it('has no prices, buyers or profile notes', async () => {
    const foal = await insertFoal(context.database, { notes: 'Ask 15000' });
    await insertDeposit(context.database, await insertContract(context.database, { horseId: foal.id }));

    expect(await exportText('foalRecord', foal.id)).not.toMatch(/€|000|Buyer/);
  });
});

describe('health record content', () => {
  it.each([
    [
      { product: 'Ivermectin', dose: '6 g', withdrawalDays: 30 },
      '23 Jan 2026 Deworming Ivermectin Withdrawal until 22 Feb 2026 6 g',
    ],
    [{ nextDue: '2026-04-23' }, '23 Apr 2026 Deworming'],
  ])('prints the record %j', async (overrides, expectedText) => {
    const mare = await insertMare(context.database);
    await insertHealthRecord(context.database, mare.id, overrides);

    expect(await exportText('healthRecord', mare.id)).toContain(expectedText);
  });

  it('omits the dose column when no treatment has a dose', async () => {
    const mare = await insertMare(context.database);
    await insertHealthRecord(context.database, mare.id, { dose: null });

    expect(await exportText('healthRecord', mare.id)).not.toContain('Dose');
  });

  it('states that there are no treatments', async () => {
    const mare = await insertMare(context.database);

    expect(await exportText('healthRecord', mare.id)).toContain('No treatments have been recorded.');
  });
});
