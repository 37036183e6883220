import { launchApp, pressButton, pressControl } from '@test/appDriver';
import { insertTransaction, readWorkbook } from '@test/factories/finances';
import { createTestDevice } from '@test/testDevice';

it('exports only the transaction of the chosen year', async () => {
  const { services, database } = await createTestDevice();
  await insertTransaction(database, { date: '2024-12-31', category: 'feed', amount: 84_000 });
  await insertTransaction(database, { date: '2025-01-01', category: 'vet', amount: 9650, note: 'Scan' });
  await launchApp(services);

  await pressControl('tab', 'Finances');
  await pressButton('2026');
  await pressControl('radio', '2025');
  await pressButton('Export XLSX');

  const [transactionRows] = await readWorkbook(services.shareSheet.sharedFiles[0]?.bytes);
  expect(transactionRows?.slice(1)).toEqual([
    [new Date('2025-01-01'), null, 'Vet', null, 96.5, 'EUR', null, null, 'Scan'],
  ]);
});
