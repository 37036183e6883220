import {
  insertCovering,
  insertFinishedFoaling,
  insertFoaling,
  insertHeat,
  insertPregnancy,
  parseLocalTime,
} from '@test/factories/breeding';
import { insertManualEvent } from '@test/factories/calendar';
import { insertHealthRecord } from '@test/factories/care';
import { insertMare } from '@test/factories/horses';
import { createTestDevice, createTestLocalization, type TestDevice } from '@test/testDevice';
import { lightFormat } from 'date-fns';

import { addCalendarDays } from '@/models/dates';
import { closeCovering } from '@/storage/repositories/breeding/coveringOutcomes';
import { saveManualEvent } from '@/storage/repositories/calendar/manualEvents';
import { deleteHealthRecord, saveHealthRecord } from '@/storage/repositories/care/healthRecords';
import { startFoaling, updateFoaling } from '@/storage/repositories/foaling/foalings';
import { deleteHorse } from '@/storage/repositories/horses/deleteHorse';
import { archiveHorse } from '@/storage/repositories/horses/horses';
import { updateSettings } from '@/storage/repositories/settings/settings';

import { rebuildReminders } from './rebuildReminders';

/** Rebuilds, at `localTime` if given, and returns the pending reminders. */
async function runRebuild({ database, services }: TestDevice, localTime?: string) {
  if (localTime) services.clock.setNow(localTime);
  await rebuildReminders(database, services, {
    localization: await createTestLocalization(),
    canRequestPermission: true,
  });
  return services.scheduler.pendingReminders;
}

async function listTriggerTimes(device: TestDevice, localTime?: string) {
  const reminders = await runRebuild(device, localTime);
  return reminders.map(({ triggerAt }) => lightFormat(triggerAt, 'yyyy-MM-dd HH:mm'));
}

describe('the time of a reminder', () => {
  it.each([
    ['spring', ['2026-03-29', '2026-03-30'], ['2026-03-28T08:00:00.000Z', '2026-03-29T07:00:00.000Z']],
    ['autumn', ['2026-10-25', '2026-10-26'], ['2026-10-24T07:00:00.000Z', '2026-10-25T08:00:00.000Z']],
  ])('stays 09:00 in Prague across the %s clock change', async (_season, dates, expectedInstants) => {
    const device = await createTestDevice();
    for (const date of dates) await insertManualEvent(device.database, date);

    expect((await runRebuild(device)).map(({ triggerAt }) => triggerAt)).toEqual(expectedInstants);
  });

  it.each([
    ['2026-01-23T10:00', 0, '2026-02-20', ['2026-02-20 09:00']],
    ['2026-01-23T10:00', 14, '2026-02-20', ['2026-02-06 09:00']],
    ['2026-01-23T10:00', 7, '2026-01-26', ['2026-01-24 09:00']],
    ['2026-01-23T08:59', 7, '2026-01-23', ['2026-01-23 09:00']],
    ['2026-01-23T09:00', 7, '2026-01-23', []],
    ['2026-01-23T10:00', 1, '2028-01-23', ['2028-01-22 09:00']],
  ])('at %s with %i lead days, for an event on %s, is %j', async (now, leadDays, date, expectedTimes) => {
    const device = await createTestDevice(now);
    await updateSettings(device.database, { leadDays });
    await insertManualEvent(device.database, date);

    expect(await listTriggerTimes(device)).toEqual(expectedTimes);
  });
});

describe('after the time of a reminder has passed', () => {
  async function createDeviceWithEvent() {
    const device = await createTestDevice();
    await updateSettings(device.database, { leadDays: 7 });
    return { ...device, event: await insertManualEvent(device.database, '2026-01-31') };
  }

  it('does not repeat it on later days', async () => {
    const device = await createDeviceWithEvent();
    await runRebuild(device);
    await runRebuild(device, '2026-01-24T10:00');

    expect(await listTriggerTimes(device, '2026-01-25T10:00')).toEqual([]);
  });

  it('reminds again of an event that was moved', async () => {
    const device = await createDeviceWithEvent();
    await runRebuild(device);

    await saveManualEvent(device.database, { ...device.event, date: '2026-01-29' }, device.event.id);

    expect(await listTriggerTimes(device, '2026-01-24T10:00')).toEqual(['2026-01-25 09:00']);
  });

  it('uses the next morning if the permission was denied until then', async () => {
    const device = await createDeviceWithEvent();
    device.services.scheduler.permission = 'denied';
    await runRebuild(device);

    device.services.scheduler.permission = 'granted';

    expect(await listTriggerTimes(device, '2026-01-24T10:00')).toEqual(['2026-01-25 09:00']);
  });

  it('retains it for a late delivery on the same day', async () => {
    const device = await createDeviceWithEvent();
    await runRebuild(device);
    const schedule = jest.spyOn(device.services.scheduler, 'schedule');

    await runRebuild(device, '2026-01-24T09:10');

    expect(schedule).toHaveBeenCalledWith(expect.objectContaining({ retainedIds: ['morning:2026-01-24'] }));
  });
});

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

describe('foaling alerts, with calendar reminders turned off', () => {
  async function createDeviceAtTerm() {
    const device = await createTestDevice('2026-01-23T02:14');
    await updateSettings(device.database, { areRemindersEnabled: false });
    return { ...device, coveringId: (await insertPregnancy(device.database)).covering.id };
  }

  it.each([
    ['in progress', insertFoaling],
    ['finished', insertFinishedFoaling],
  ])('trigger at each deadline of a foaling that is %s', async (_state, insertLiveFoaling) => {
    const device = await createDeviceAtTerm();
    await insertLiveFoaling(device.database, device.coveringId);

    expect(await listTriggerTimes(device)).toEqual([
      '2026-01-23 03:14',
      '2026-01-23 04:14',
      '2026-01-23 05:14',
      '2026-01-23 14:14',
    ]);
  });

  it.each([
    ['recorded', { placentaAt: parseLocalTime('2026-01-23T02:14') }],
    ['dismissed', { placentaDismissed: true }],
  ])('omit a %s milestone', async (_state, changes) => {
    const device = await createDeviceAtTerm();
    const foaling = await insertFoaling(device.database, device.coveringId);

    await updateFoaling(device.database, foaling.id, changes);

    expect(await listTriggerTimes(device)).toEqual(['2026-01-23 03:14', '2026-01-23 04:14', '2026-01-23 14:14']);
  });

  it('name each twin', async () => {
    const device = await createDeviceAtTerm();
    await insertFoaling(device.database, device.coveringId, [{}, {}]);

    expect((await runRebuild(device)).slice(0, 2).map(({ title }) => title)).toEqual([
      'Bella · Foal 1 · Is the foal standing?',
      'Bella · Foal 2 · Is the foal standing?',
    ]);
  });

  it('are none for a past foaling', async () => {
    const device = await createDeviceAtTerm();
    await startFoaling(device.database, device.coveringId, parseLocalTime('2026-01-23T01:00'));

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
