import { launchApp, pickDate, pressButton, pressControl, pressDialogButton, typeText } from '@test/appDriver';
import { insertTransaction } from '@test/factories/finances';
import { insertMare } from '@test/factories/horses';
import { createReservedFoalDevice, insertDeposit } from '@test/factories/sales';
import { createTestDevice, readAllRows, type TestDevice } from '@test/testDevice';
import { screen } from '@testing-library/react-native';

import { listTransactions } from '@/storage/repositories/finances/transactionQueries';

async function openFinances(services: TestDevice['services']) {
  await launchApp(services);
  await pressControl('tab', 'Finances');
}

async function startTransaction(amountText: string) {
  const device = await createTestDevice();
  await openFinances(device.services);
  await pressButton('Add transaction');
  await typeText('Amount', amountText);
  return device;
}

async function chooseCurrency(currency: string) {
  await pressButton(/^Currency:/);
  await pressControl('radio', currency);
}

it('shows how a typed amount was read', async () => {
  await startTransaction('12 500,50');

  expect(screen.getByText('€12,500.50')).toBeOnTheScreen();
});

it('explains an ambiguous amount beside the field', async () => {
  await startTransaction('1.234');

  await pressButton('Save');

  expect(screen.getByText('Enter an amount of 0 or more, such as 1250.50.')).toBeOnTheScreen();
});

it('keeps the typed figure when the currency changes to one without minor units', async () => {
  const { database } = await startTransaction('1500');

  await chooseCurrency('ISK');
  await pressButton('Save');

  expect(await listTransactions(database, { year: 2026 })).toMatchObject([{ amount: 1500, currency: 'ISK' }]);
});

it('does not round away cents when the currency changes to one without minor units', async () => {
  const { database } = await startTransaction('12.50');

  await chooseCurrency('ISK');
  await pressButton('Save');

  expect(await listTransactions(database, { year: 2026 })).toEqual([]);
});

it('switches to the year of a transaction saved with an earlier date', async () => {
  const { services } = await startTransaction('93,5');

  await pickDate(services, /^Date:/, '2025-12-19');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Vet, −€93.50, 19 Dec' })).toBeOnTheScreen();
});

it('opens the previous year from its balance in January', async () => {
  const { services, database } = await createTestDevice();
  await insertTransaction(database, { date: '2025-12-19', amount: 9350 });
  await openFinances(services);

  await pressButton('Last year (2025): −€93.50');

  expect(screen.getByRole('button', { name: 'Vet, −€93.50, 19 Dec' })).toBeOnTheScreen();
});

it('changes nothing when a payment is opened and saved', async () => {
  const { services, database, reservation } = await createReservedFoalDevice();
  await insertDeposit(database, reservation, { amount: 1234, currency: 'KWD' });
  await openFinances(services);
  const rowsBefore = await readAllRows(database);

  await pressButton(/^Foal sale,/);
  await pressButton('Save');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(await readAllRows(database)).toEqual(rowsBefore);
});

it('returns to the empty state after the only transaction is deleted', async () => {
  const { services, database } = await createTestDevice();
  await insertTransaction(database);
  await openFinances(services);

  await pressButton(/^Vet,/);
  await pressButton('Delete this record');
  await pressDialogButton(services, 'Delete');

  expect(screen.getByText('Know what your breeding earns')).toBeOnTheScreen();
});

it('lists only the transactions of the filtered horse', async () => {
  const { services, database } = await createTestDevice();
  await insertTransaction(database, { horseId: (await insertMare(database)).id });
  await insertTransaction(database);
  await openFinances(services);

  await pressButton('Filter by horse');
  await pressControl('radio', 'Bella');

  expect(screen.getByRole('button', { name: /^Vet,/ })).toHaveTextContent(/Bella/);
});

it('reports an export that fails on a full disk', async () => {
  const { services, database } = await createTestDevice();
  await insertTransaction(database);
  await openFinances(services);
  services.faults.failWhen((operation) => operation.endsWith('.xlsx'));

  await pressButton('Export XLSX');

  expect(services.dialogService.openDialog).toMatchObject({
    title: 'The file could not be exported',
    message: 'The phone has no free space. Free some up and try again.',
  });
});
