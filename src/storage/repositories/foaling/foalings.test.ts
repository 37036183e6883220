import {
  createMareAtTerm,
  insertFinishedFoaling,
  insertFoaling,
  insertPregnancy,
  parseLocalTime,
} from '@test/factories/breeding';
import { readAllRows } from '@test/testDevice';

import { hasTimers, listMilestones } from '@/models/foaling/milestones';
import { getCovering } from '@/storage/repositories/breeding/coverings';
import { deleteHorse } from '@/storage/repositories/horses/deleteHorse';
import { getHorse } from '@/storage/repositories/horses/horses';

import { getFoaling, listActiveFoalings } from './foalingQueries';
import { deleteFoaling, setFoalCount, startFoaling, updateBirth, updateFoaling, updateMilestone } from './foalings';

describe('startFoaling', () => {
  it('returns the same foaling for a second tap', async () => {
    const { database, coveringId } = await createMareAtTerm();

    expect(await startFoaling(database, coveringId)).toBe(await startFoaling(database, coveringId));
  });

  it('allows several foalings in progress', async () => {
    const { database, coveringId } = await createMareAtTerm();
    const { covering: otherCovering } = await insertPregnancy(database);

    await startFoaling(database, coveringId);
    await startFoaling(database, otherCovering.id);

    expect(await listActiveFoalings(database)).toHaveLength(2);
  });

  it('gives a past foaling no timers', async () => {
    const { database, coveringId } = await createMareAtTerm();

    const foalingId = await startFoaling(database, coveringId, parseLocalTime('2026-01-23T01:00'));

    expect(hasTimers(await getFoaling(database, foalingId), parseLocalTime('2026-01-23T03:00'))).toBe(false);
  });
});

describe('milestones', () => {
  it('are due 1, 2, 12 and 3 hours after the birth', async () => {
    const { database, coveringId } = await createMareAtTerm();

    const foaling = await insertFoaling(database, coveringId, [{ bornAt: '2026-01-23T01:14:00.000Z' }]);

    expect(listMilestones(foaling)).toMatchObject([
      { kind: 'standing', deadline: '2026-01-23T02:14:00.000Z' },
      { kind: 'colostrum', deadline: '2026-01-23T03:14:00.000Z' },
      { kind: 'urination', deadline: '2026-01-23T13:14:00.000Z' },
      { kind: 'placenta', deadline: '2026-01-23T04:14:00.000Z' },
    ]);
  });

  it('are only the placenta after a stillbirth', async () => {
    const { database, coveringId } = await createMareAtTerm();

    const foaling = await insertFoaling(database, coveringId, [{ outcome: 'stillborn' }]);

    expect(listMilestones(foaling)).toMatchObject([{ kind: 'placenta' }]);
  });

  it('stay editable for each twin after finishing', async () => {
    const { database, coveringId } = await createMareAtTerm();
    const { foaling } = await insertFinishedFoaling(database, coveringId, [{}, {}]);

    await updateBirth(database, foaling.births[1]?.id ?? '', { standingAt: foaling.startedAt });

    expect((await getFoaling(database, foaling.id)).births).toMatchObject([
      { standingAt: null },
      { standingAt: '2026-01-23T02:00:00.000Z' },
    ]);
  });

  it('keep a finished foaling active while one is open', async () => {
    const { database, coveringId } = await createMareAtTerm();

    await insertFinishedFoaling(database, coveringId);

    expect(await listActiveFoalings(database)).toHaveLength(1);
  });

  it('end a finished foaling once all are dismissed', async () => {
    const { database, coveringId } = await createMareAtTerm();
    const { foaling } = await insertFinishedFoaling(database, coveringId);

    for (const milestone of listMilestones(foaling))
      await updateMilestone(database, milestone, { occurredAt: null, isDismissed: true });

    expect(await listActiveFoalings(database)).toEqual([]);
  });

  it.each([
    ['2026-01-23T02:59', 'foaling:errors.beforeBirth'],
    ['2026-01-23T03:01', 'foaling:errors.futureTime'],
  ])('cannot be at %s for a birth just now at 03:00', async (time, code) => {
    const { database, coveringId } = await createMareAtTerm();

    await expect(insertFoaling(database, coveringId, [{ standingAt: parseLocalTime(time) }])).rejects.toMatchObject({
      code,
    });
  });
});

describe('updateBirth', () => {
  it('accepts a second twin born after the placenta', async () => {
    const { database, services, coveringId } = await createMareAtTerm();
    const foaling = await insertFoaling(database, coveringId, [{}, { bornAt: null }]);
    await updateFoaling(database, foaling.id, { placentaAt: foaling.startedAt });
    services.clock.setNow('2026-01-23T03:30');

    await updateBirth(database, foaling.births[1]?.id ?? '', { bornAt: '2026-01-23T02:30:00.000Z' });

    expect((await getFoaling(database, foaling.id)).births[1]?.bornAt).toBe('2026-01-23T02:30:00.000Z');
  });

  it('moves the foal’s birth date with a corrected birth time', async () => {
    const { database, coveringId } = await createMareAtTerm();
    const { foaling, foals } = await insertFinishedFoaling(database, coveringId);

    await updateBirth(database, foaling.births[0]?.id ?? '', { bornAt: parseLocalTime('2026-01-22T23:30') });

    expect((await getHorse(database, foals[0]?.id ?? '')).birthDate).toBe('2026-01-22');
  });

  it('moves the end of the pregnancy with a corrected birth time', async () => {
    const { database, coveringId } = await createMareAtTerm();
    const { foaling } = await insertFinishedFoaling(database, coveringId);

    await updateBirth(database, foaling.births[0]?.id ?? '', { bornAt: parseLocalTime('2026-01-22T23:30') });

    expect((await getCovering(database, coveringId)).closedDate).toBe('2026-01-22');
  });
});

describe('setFoalCount', () => {
  it('leaves no trace of a twin that was added by mistake', async () => {
    const { database, coveringId } = await createMareAtTerm();
    const foaling = await insertFoaling(database, coveringId);
    await setFoalCount(database, foaling.id, 2);

    await setFoalCount(database, foaling.id, 1);

    expect(await getFoaling(database, foaling.id)).toEqual(foaling);
  });

  it('removes the placenta together with the only twin that was born', async () => {
    const { database, coveringId } = await createMareAtTerm();
    const foaling = await insertFoaling(database, coveringId, [{ bornAt: null }, {}]);
    await updateFoaling(database, foaling.id, { placentaAt: foaling.startedAt });

    await setFoalCount(database, foaling.id, 1);

    expect((await getFoaling(database, foaling.id)).placentaAt).toBeNull();
  });

  it('is refused after finishing, also without a live foal', async () => {
    const { database, coveringId } = await createMareAtTerm();
    const { foaling } = await insertFinishedFoaling(database, coveringId, [{ outcome: 'stillborn' }]);

    await expect(setFoalCount(database, foaling.id, 2)).rejects.toMatchObject({
      code: 'breeding:errors.outcomeAlreadyRecorded',
    });
  });
});

describe('deleteFoaling', () => {
  it('leaves no trace of a false alarm', async () => {
    const { database, coveringId } = await createMareAtTerm();
    const rowsBefore = await readAllRows(database);

    await deleteFoaling(database, await startFoaling(database, coveringId));

    expect(await readAllRows(database)).toEqual(rowsBefore);
  });

  it('is refused while a foal exists', async () => {
    const { database, coveringId } = await createMareAtTerm();
    const { foaling } = await insertFinishedFoaling(database, coveringId);

    await expect(deleteFoaling(database, foaling.id)).rejects.toMatchObject({ code: 'foaling:errors.foalsExist' });
  });

  it('returns the covering to confirmed once the foal is deleted', async () => {
    const { database, services, coveringId } = await createMareAtTerm();
    const { foaling, foals } = await insertFinishedFoaling(database, coveringId);
    await deleteHorse(database, services, foals[0]?.id ?? '');

    await deleteFoaling(database, foaling.id);

    expect((await getCovering(database, coveringId)).pregnancyState).toBe('confirmed');
  });
});
