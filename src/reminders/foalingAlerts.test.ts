import { insertFinishedFoaling, insertFoaling, insertPregnancy, parseLocalTime } from '@test/factories/breeding';
import { listTriggerTimes, runRebuild } from '@test/factories/reminders';
import { createTestDevice } from '@test/testDevice';

import { startFoaling, updateFoaling } from '@/storage/repositories/foaling/foalings';
import { deleteHorse } from '@/storage/repositories/horses/deleteHorse';
import { archiveHorse } from '@/storage/repositories/horses/horses';
import { updateSettings } from '@/storage/repositories/settings/settings';

const DEATH = { archiveDate: '2026-01-23', archiveReason: 'died' } as const;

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

  it('omit a stillborn twin', async () => {
    const device = await createDeviceAtTerm();
    await insertFoaling(device.database, device.coveringId, [{ outcome: 'stillborn' }, {}]);

    expect((await runRebuild(device)).filter(({ id }) => id.startsWith('standing'))).toMatchObject([
      { title: 'Bella · Foal 2 · Is the foal standing?' },
    ]);
  });

  it('are only the placenta after the foal is archived', async () => {
    const device = await createDeviceAtTerm();
    const { foals } = await insertFinishedFoaling(device.database, device.coveringId);

    await archiveHorse(device.database, foals[0]?.id ?? '', DEATH);

    expect(await listTriggerTimes(device)).toEqual(['2026-01-23 05:14']);
  });

  it('are only the placenta after the foal is deleted', async () => {
    const device = await createDeviceAtTerm();
    const { foals } = await insertFinishedFoaling(device.database, device.coveringId);

    await deleteHorse(device.database, device.services, foals[0]?.id ?? '');

    expect(await listTriggerTimes(device)).toEqual(['2026-01-23 05:14']);
  });

  it('continue for the foal only when the mare is archived during the foaling', async () => {
    const device = await createDeviceAtTerm();
    const { mareId } = await insertFoaling(device.database, device.coveringId);

    await archiveHorse(device.database, mareId ?? '', DEATH);

    expect(await listTriggerTimes(device)).toEqual(['2026-01-23 03:14', '2026-01-23 04:14', '2026-01-23 14:14']);
  });

  it('are none for a past foaling', async () => {
    const device = await createDeviceAtTerm();
    await startFoaling(device.database, device.coveringId, parseLocalTime('2026-01-23T01:00'));

    expect(await runRebuild(device)).toEqual([]);
  });
});
