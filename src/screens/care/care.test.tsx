import {
  launchApp,
  openHorse,
  pickDate,
  pressButton,
  pressControl,
  pressDialogButton,
  typeText,
} from '@test/appDriver';
import { insertCovering, insertFinishedFoaling, insertPregnancy } from '@test/factories/breeding';
import { insertHealthRecord, listDueDates } from '@test/factories/care';
import { insertFoal, insertMare, insertStallion } from '@test/factories/horses';
import { createTestDevice, readAllRows } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

import { getCovering } from '@/storage/repositories/breeding/coverings';
import { listHealthRecords } from '@/storage/repositories/care/healthRecords';
import { saveMeasurement } from '@/storage/repositories/care/measurements';
import { startFoalPlan } from '@/storage/repositories/care/syncPlans';
import { saveHorse } from '@/storage/repositories/horses/horses';

async function createStable() {
  const device = await createTestDevice();
  return { ...device, mare: await insertMare(device.database) };
}

describe('Health', () => {
  it('prefills a due item that is marked done with its product and interval', async () => {
    const { services, database, mare } = await createStable();
    await insertHealthRecord(database, mare.id, { date: '2025-10-20', product: 'Paste', nextDue: '2026-01-20' });
    await launchApp(services);
    await openHorse('Bella', 'Health');

    await pressButton('Done: Deworming');
    await pressButton('Save');

    const [record] = await listHealthRecords(database, mare.id);
    expect(record).toMatchObject({ date: '2026-01-23', product: 'Paste', nextDue: '2026-04-23' });
  });

  it('moves a chosen interval with the date of the record', async () => {
    const { services, database } = await createStable();
    await launchApp(services);
    await openHorse('Bella', 'Health');
    await pressButton('Add health record');
    await pressControl('radio', '6 months');

    await pickDate(services, /^Date:/, '2026-01-05');
    await pressButton('Save');

    expect(await listDueDates(database)).toEqual(['2026-07-05']);
  });

  it('changes nothing when a record is opened and saved', async () => {
    const { services, database, mare } = await createStable();
    await insertHealthRecord(database, mare.id, {
      product: 'Paste',
      dose: '1 tube',
      withdrawalDays: 0,
      nextDue: '2026-04-23',
    });
    await launchApp(services);
    await openHorse('Bella', 'Health');
    const expectedRows = await readAllRows(database);

    await pressButton(/^Paste/);
    await pressButton('Save');

    expect(await readAllRows(database)).toEqual(expectedRows);
  });

  it('filters the history by type', async () => {
    const { services, database, mare } = await createStable();
    await insertHealthRecord(database, mare.id, { product: 'Paste' });
    await insertHealthRecord(database, mare.id, { kind: 'farrier', product: 'Trim' });
    await launchApp(services);
    await openHorse('Bella', 'Health');

    await pressButton('Type');
    await pressControl('radio', 'Farrier');

    expect(screen.getByText(/^(Paste|Trim)$/)).toHaveTextContent('Trim');
  });

  it('renders only the first rows of 5,000 records', async () => {
    const { services, database, mare } = await createStable();
    await database.write(({ connection }) =>
      connection.query(
        `WITH RECURSIVE numbers(value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM numbers LIMIT 5000)
         INSERT INTO healthRecords (id, horseId, date, kind, product, notes)
         SELECT value, ?, date('2026-01-23', -value || ' days'), 'farrier', 'Trim', '' FROM numbers`,
        [mare.id],
      ),
    );
    await launchApp(services);

    await openHorse('Bella', 'Health');

    expect(screen.getAllByText('Trim').length).toBeLessThan(50);
  });
});

describe('Batch treatment', () => {
  async function treatAllHorses() {
    const stable = await createStable();
    await insertStallion(stable.database, { isExternal: true });
    const foal = await insertFoal(stable.database);
    await launchApp(stable.services);
    await pressButton('More actions');
    await pressButton('Treat several horses');
    await pressControl('checkbox', 'Select all');
    await pressButton('Continue with 2 horses');
    await pressButton('Save for 2 horses');
    return { ...stable, foal };
  }

  it('leaves external horses out of "Select all"', async () => {
    const { database, mare, foal } = await treatAllHorses();

    expect((await readAllRows(database)).healthRecords).toMatchObject([{ horseId: mare.id }, { horseId: foal.id }]);
  });

  it('shows "Select all" as mixed for a partial selection', async () => {
    const { services, database } = await createStable();
    await insertFoal(database);
    await launchApp(services);
    await pressButton('More actions');
    await pressButton('Treat several horses');

    await pressControl('checkbox', 'Bella');

    expect(screen.getByRole('checkbox', { name: 'Select all' })).toBePartiallyChecked();
  });

  it('is undone from its confirmation', async () => {
    const { database } = await treatAllHorses();

    await pressButton('Undo');

    expect((await readAllRows(database)).healthRecords).toEqual([]);
  });

  it('is deleted for all horses from one of its records', async () => {
    const { services, database } = await treatAllHorses();
    await openHorse('Bella', 'Health');
    await pressButton(/^Vaccination/);

    await pressControl('switch', 'When deleting, include all 2 horses');
    await pressButton('Delete this record');
    await pressDialogButton(services, 'Delete');

    expect((await readAllRows(database)).healthRecords).toEqual([]);
  });
});

describe('Measurements', () => {
  it.each([
    ['Weight', '1501', 'Enter a value from 1 to 1,500 kg.'],
    ['Height', '49', 'Enter a value from 50 to 220 cm.'],
  ])('refuses the %s %s and names the limits', async (label, text, expectedMessage) => {
    await launchApp((await createStable()).services);
    await openHorse('Bella', 'Measurements');
    await pressButton('Add measurement');

    await typeText(label, text);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('warns of an implausible jump', async () => {
    const { services, database, mare } = await createStable();
    await saveMeasurement(database, { horseId: mare.id, date: '2026-01-01', weightKg: 560, heightCm: null });
    await launchApp(services);
    await openHorse('Bella', 'Measurements');
    await pressButton('Add measurement');

    await typeText('Weight', '56,5');

    expect(screen.getByText(/^That is far from 560 kg on 1 Jan 2026\./)).toBeOnTheScreen();
  });
});

describe('Shows', () => {
  it('preselects first for the placing 1', async () => {
    await launchApp((await createStable()).services);
    await openHorse('Bella', 'Shows');
    await pressButton('Add show result');

    await typeText('Placing', '1');

    expect(screen.getByRole('radio', { name: '1st place' })).toBeChecked();
  });
});

describe('Foal', () => {
  async function openFoalPlan({ isFoal = true } = {}) {
    const { services, database } = await createTestDevice();
    const foal = await insertFoal(database);
    await startFoalPlan(database, foal.id);
    await saveHorse(database, { ...foal, isFoal }, foal.id);
    await launchApp(services);
    await openHorse('Cinnamon', 'Foal');
    return { services, database, foal };
  }

  it.each([
    ['Cancel', 1],
    ['Delete record', 0],
  ])('unchecking a treatment and answering "%s" leaves %i records', async (answer, expectedCount) => {
    const { services, database, foal } = await openFoalPlan();
    await pressControl('checkbox', 'Third deworming');

    await pressControl('checkbox', 'Third deworming');
    await pressDialogButton(services, answer);

    expect(await listHealthRecords(database, foal.id)).toHaveLength(expectedCount);
  });

  it('asks for the date of an item from before the plan was started', async () => {
    const { services, database, foal } = await openFoalPlan();
    services.datePicker.queuedValues.push(new Date('2025-07-20T12:00'));

    await pressControl('checkbox', 'First deworming');

    expect(await listHealthRecords(database, foal.id)).toMatchObject([{ date: '2025-07-20' }]);
  });

  it('keeps the plan reachable after the foal flag is cleared', async () => {
    await openFoalPlan({ isFoal: false });

    expect(screen.getByRole('checkbox', { name: 'Weaning' })).toBeOnTheScreen();
  });

  it('opens the horse editor when the default plan lacks a birth date', async () => {
    const { services, database } = await createTestDevice();
    await insertFoal(database, { birthDate: null });
    await launchApp(services);
    await openHorse('Cinnamon', 'Foal');

    await pressButton('Enter the full date of birth');

    expect(screen.getByDisplayValue('Cinnamon')).toBeOnTheScreen();
  });

  it('lists a new handling note', async () => {
    await openFoalPlan();

    await pressButton('Add note');
    await typeText('Note', 'Stood for the farrier.');
    await pressButton('Save');

    expect(screen.getByText('Stood for the farrier.')).toBeOnTheScreen();
  });

  it('links to the twin', async () => {
    const { services, database } = await createTestDevice();
    await insertFinishedFoaling(database, (await insertPregnancy(database)).covering.id, [{}, {}]);
    await launchApp(services);
    await openHorse('Bella 2026 \\(1\\)', 'Foal');

    await pressButton(/^Twin/);

    expect(screen.getByRole('heading', { name: 'Bella 2026 (2)' })).toBeOnTheScreen();
  });
});

describe('Pregnancy plan', () => {
  it.each([
    ['She is in foal', 'confirmed'],
    ['She is not in foal', 'lost'],
  ])('records the scan result "%s" as %s', async (answer, expectedState) => {
    const { services, database, mare } = await createStable();
    const covering = await insertCovering(database, { mareId: mare.id, date: '2026-01-09' });
    await launchApp(services);
    await openHorse('Bella', 'Breeding');
    await pressButton('Open pregnancy');

    await pressControl('checkbox', 'Pregnancy scan, day 14');
    await pressButton(answer);
    await pressButton('Save');

    expect((await getCovering(database, covering.id)).pregnancyState).toBe(expectedState);
  });
});
