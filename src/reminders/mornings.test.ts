import { insertManualEvent } from '@test/factories/calendar';
import { listTriggerTimes, runRebuild } from '@test/factories/reminders';
import { createTestDevice } from '@test/testDevice';

import { saveManualEvent } from '@/storage/repositories/calendar/manualEvents';
import { updateSettings } from '@/storage/repositories/settings/settings';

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
