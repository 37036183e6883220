import { insertCovering } from '@test/factories/breeding';
import { insertManualEvent } from '@test/factories/calendar';
import { insertHealthRecord } from '@test/factories/care';
import { insertMare } from '@test/factories/horses';
import { runRebuild } from '@test/factories/reminders';
import { createTestDevice } from '@test/testDevice';

describe('the content of a reminder', () => {
  it('names a single event and targets its record', async () => {
    const device = await createTestDevice();
    const mare = await insertMare(device.database);
    const record = await insertHealthRecord(device.database, mare.id, { nextDue: '2026-03-01' });

    expect(await runRebuild(device)).toMatchObject([
      { title: 'Bella · Deworming', body: 'Tomorrow', target: { type: 'healthRecord', id: record.id } },
    ]);
  });

  it('combines the events of one morning and targets their day', async () => {
    const device = await createTestDevice();
    for (const title of ['A', 'B', 'C', 'D', 'E', 'F'])
      await insertManualEvent(device.database, '2026-03-01', { title });

    expect(await runRebuild(device)).toMatchObject([
      {
        title: '6 reminders',
        body: 'A · Tomorrow\nB · Tomorrow\nC · Tomorrow\nD · Tomorrow\nand 2 more',
        target: { type: 'day', date: '2026-03-01' },
      },
    ]);
  });

  it('targets the to-do list when the events of one morning fall on different days', async () => {
    const device = await createTestDevice();
    await insertManualEvent(device.database, '2026-01-24');
    await insertManualEvent(device.database, '2026-01-25');

    expect(await runRebuild(device)).toMatchObject([{ target: { type: 'todoList' } }]);
  });

  it('marks the due date of an unconfirmed covering', async () => {
    const device = await createTestDevice();
    await insertCovering(device.database, { mareId: (await insertMare(device.database)).id, date: '2025-03-01' });

    expect(await runRebuild(device)).toMatchObject([{ title: 'Bella · Due to foal', body: 'Tomorrow · unconfirmed' }]);
  });
});
