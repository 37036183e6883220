import {
  flushUpdates,
  launchApp,
  openHorse,
  pressButton,
  pressControl,
  pressDialogButton,
  typeText,
} from '@test/appDriver';
import { insertFoal } from '@test/factories/horses';
import { createReservedFoalDevice, insertDeposit, insertWaitingEntry } from '@test/factories/sales';
import { createTestDevice, readAllRows, type TestDevice } from '@test/testDevice';
import { fireEvent, screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { getHorseSale, listContracts } from '@/storage/repositories/sales/contractQueries';
import { listWaitingEntries } from '@/storage/repositories/sales/waitingEntries';

// Views have no native tag in Jest, so Reanimated would warn about the scroll view of the sortable list.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

/** Buyer A has reserved Cinnamon, and Buyer B is waiting. */
async function openWaitingList() {
  const device = await createReservedFoalDevice();
  await insertWaitingEntry(device.database, { personName: 'Buyer B', contact: '+44 7700 900102, b@example.com' });
  await launchApp(device.services);
  await pressControl('tab', 'Waiting list');
  return device;
}

async function startSecondReservation() {
  const device = await openWaitingList();
  await pressButton(/^Buyer B,/);
  await pressButton('Reserve a foal');
  return device;
}

async function openContractEditor() {
  const device = await openWaitingList();
  await pressButton('Contracts');
  await pressButton(/Cinnamon · Reservation/);
  await pressButton('More actions');
  await pressButton('Edit contract');
  return device;
}

async function openFoalTab(services: TestDevice['services']) {
  await launchApp(services);
  await openHorse('Cinnamon', 'Foal');
}

describe('waiting list', () => {
  it('moves an entry up through its accessibility action', async () => {
    const { database } = await openWaitingList();

    fireEvent(screen.getByRole('button', { name: /^Buyer B,/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move up' },
    });
    await flushUpdates();

    expect((await listWaitingEntries(database)).map((entry) => entry.personName)).toEqual(['Buyer B', 'Buyer A']);
  });

  it.each([
    ['Call Buyer B', 'tel:+447700900102'],
    ['Email Buyer A', 'mailto:a@example.com'],
  ])('opens the contact from "%s"', async (buttonName, expectedUrl) => {
    const { services } = await openWaitingList();

    await pressButton(buttonName);

    expect(services.linkOpener.openedUrls).toEqual([expectedUrl]);
  });
});

describe('contract editor', () => {
  it.each([
    ['Cancel', 'Buyer A'],
    ['Replace contract', 'Buyer B'],
  ])('asks before reserving a reserved foal, and after "%s" holds it for %s', async (answer, expectedBuyerName) => {
    const { services, database, foal } = await startSecondReservation();
    await pressButton('Horse: Choose');
    await pressControl('radio', 'Cinnamon');
    await typeText('Price', '9000');

    await pressButton('Save contract');
    await pressDialogButton(services, answer);

    expect((await getHorseSale(database, foal.id)).activeContract?.buyerName).toBe(expectedBuyerName);
  });

  it('replaces unedited default terms when the type changes', async () => {
    await startSecondReservation();

    await pressControl('radio', 'Purchase');

    expect(screen.getByLabelText('Terms')).toHaveDisplayValue(/^1. The seller sells/);
  });

  it('keeps edited terms when the type changes', async () => {
    await startSecondReservation();
    await typeText('Terms', 'Collected at weaning.');

    await pressControl('radio', 'Purchase');

    expect(screen.getByLabelText('Terms')).toHaveDisplayValue('Collected at weaning.');
  });

  it('clears the buyer inherited from a reservation when the type changes to a new reservation', async () => {
    const { services } = await createReservedFoalDevice();
    await openFoalTab(services);
    await pressButton('Write purchase contract');

    await pressControl('radio', 'Reservation');

    expect(screen.getByLabelText('Buyer’s name')).toHaveDisplayValue('');
  });

  it('changes nothing when a contract is opened and saved', async () => {
    const { database } = await openContractEditor();
    const rowsBefore = await readAllRows(database);

    await pressButton('Save contract');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(await readAllRows(database)).toEqual(rowsBefore);
  });

  it('keeps the figures of the price and deposit when the currency changes', async () => {
    const { database } = await openContractEditor();

    await pressButton('Currency: EUR');
    await pressControl('radio', 'KWD');
    await pressButton('Save contract');

    expect(await listContracts(database)).toMatchObject([{ price: 12_000_000, deposit: 2_000_000, currency: 'KWD' }]);
  });

  it('explains a deposit above the price beside the field', async () => {
    await openContractEditor();
    await typeText('Deposit', '12001');

    await pressButton('Save contract');

    expect(screen.getByText('The deposit cannot be more than the price.')).toBeOnTheScreen();
  });

  it('returns to the list after a deletion', async () => {
    const { services } = await openContractEditor();

    await pressButton('Delete this record');
    await pressDialogButton(services, 'Delete');

    expect(screen.getByText('No contracts yet')).toBeOnTheScreen();
  });
});

describe('foal status', () => {
  it('suggests the balance when a reserved foal is sold', async () => {
    const { services, database, reservation } = await createReservedFoalDevice();
    await insertDeposit(database, reservation);
    await openFoalTab(services);

    await pressControl('radio', 'Sold');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('10000');
  });

  it('suggests an income with an empty amount when a foal without a contract is sold', async () => {
    const { services, database } = await createTestDevice();
    await insertFoal(database);
    await openFoalTab(services);

    await pressControl('radio', 'Sold');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it('names the sale income that the suggested balance ignores', async () => {
    const { services, database, reservation } = await createReservedFoalDevice();
    await insertDeposit(database, reservation, { contractId: null });
    await openFoalTab(services);

    await pressControl('radio', 'Sold');

    expect(screen.getByText(/already has sale income.*€2,000.00/)).toBeOnTheScreen();
  });

  it.each([
    ['Keep it', 'Reserved'],
    ['Cancel reservation', 'Available'],
  ])('offers to cancel the reservation, and after "%s" shows %s', async (answer, expectedStatus) => {
    const { services } = await createReservedFoalDevice();
    await openFoalTab(services);

    await pressControl('radio', 'Available');
    await pressDialogButton(services, answer);

    expect(screen.getByRole('radio', { name: expectedStatus })).toBeChecked();
  });
});
