import { insertFoaling, insertHeat, insertPregnancy } from '@test/factories/breeding';
import { insertManualEvent } from '@test/factories/calendar';
import { insertHealthRecord } from '@test/factories/care';
import { insertMare } from '@test/factories/horses';
import { listTriggerTimes, runRebuild } from '@test/factories/reminders';
import { createTestDevice } from '@test/testDevice';

import { addCalendarDays } from '@/models/dates';
import { closeCovering } from '@/storage/repositories/breeding/coveringOutcomes';
import { deleteHealthRecord, saveHealthRecord } from '@/storage/repositories/care/healthRecords';
import { deleteHorse } from '@/storage/repositories/horses/deleteHorse';
import { archiveHorse } from '@/storage/repositories/horses/horses';
import { updateSettings } from '@/storage/repositories/settings/settings';

describe('the events that notify', () => {
  it('include a foaling window once', async () => {
    const device = await createTestDevice('2026-01-10T10:00');
    await insertPregnancy(device.database);

    expect(await listTriggerTimes(device)).toEqual(['2026-01-14 09:00', '2026-02-03 09:00']);
  });

  it('exclude a heat and a treatment that were logged before 09:00', async () => {
    const device = await createTestDevice('2026-01-23T07:00');
    const mare = await insertMare(device.database);
    await insertHeat(device.database, mare.id, '2026-01-23');
    await insertHealthRecord(device.database, mare.id);

    expect(await runRebuild(device)).toMatchObject([{ title: 'Bella · Heat expected' }]);
  });

  it('are none with reminders turned off', async () => {
    const device = await createTestDevice();
    await insertManualEvent(device.database, '2026-03-01');
    await updateSettings(device.database, { areRemindersEnabled: false });

    expect(await runRebuild(device)).toEqual([]);
  });
});

describe('a changed source', () => {
  async function createDeviceWithNextDue() {
    const device = await createTestDevice();
    const mare = await insertMare(device.database);
    const record = await insertHealthRecord(device.database, mare.id, { nextDue: '2026-03-01' });
    await runRebuild(device);
    return { ...device, record };
  }

  async function createDeviceWithPregnancy() {
    const device = await createTestDevice();
    const pregnancy = await insertPregnancy(device.database, '2026-01-01');
    await runRebuild(device);
    return { ...device, ...pregnancy };
  }

  it('moves the reminder of an edited record', async () => {
    const device = await createDeviceWithNextDue();

    await saveHealthRecord(device.database, { ...device.record, nextDue: '2026-04-10' }, device.record.id);

    expect(await listTriggerTimes(device)).toEqual(['2026-04-09 09:00']);
  });

  it('leaves no reminder of a deleted record', async () => {
    const device = await createDeviceWithNextDue();

    await deleteHealthRecord(device.database, device.record.id);

    expect(await runRebuild(device)).toEqual([]);
  });

  it('leaves no reminder of a deleted mare', async () => {
    const device = await createDeviceWithPregnancy();

    await deleteHorse(device.database, device.services, device.mare.id);

    expect(await runRebuild(device)).toEqual([]);
  });

  it('leaves no reminder of an archived mare', async () => {
    const device = await createDeviceWithPregnancy();
    await insertManualEvent(device.database, '2026-03-01', { horseId: device.mare.id });

    await archiveHorse(device.database, device.mare.id, { archiveDate: '2026-01-23', archiveReason: 'sold' });

    expect(await runRebuild(device)).toEqual([]);
  });

  it('leaves no reminder of a lost pregnancy', async () => {
    const device = await createDeviceWithPregnancy();

    await closeCovering(device.database, {
      coveringId: device.covering.id,
      closeReason: 'pregnancyLoss',
      date: '2026-01-23',
      note: '',
    });

    expect(await runRebuild(device)).toEqual([]);
  });
});

describe('with 200 horses and a live foaling', () => {
  let reminders: Awaited<ReturnType<typeof runRebuild>>;

  beforeAll(async () => {
    const device = await createTestDevice();
    for (let index = 0; index < 200; index++) {
      const horse = await insertMare(device.database, {
        name: `Mare ${index}`,
        birthDate: addCalendarDays('2021-01-25', index),
      });
      await insertHealthRecord(device.database, horse.id, { nextDue: addCalendarDays('2026-02-01', 2 * index) });
    }
    await insertFoaling(device.database, (await insertPregnancy(device.database)).covering.id);
    reminders = await runRebuild(device);
  });

  it('schedules 60 notifications', () => {
    expect(reminders).toHaveLength(60);
  });

  it('puts the foaling alerts first', () => {
    expect(reminders.findLastIndex(({ channel }) => channel === 'foaling')).toBe(3);
  });

  it('fills the remainder with the nearest mornings', () => {
    expect([reminders[4]?.id, reminders[59]?.id]).toEqual(['morning:2026-01-24', 'morning:2026-03-20']);
  });

  it('asks to open the app in the last notification only', () => {
    expect(reminders.findIndex(({ body }) => body.includes('Open Foalio'))).toBe(59);
  });
});
