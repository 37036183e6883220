import {
  createMareAtTerm,
  formatTestFoalName,
  insertFinishedFoaling,
  insertFoaling,
  parseLocalTime,
} from '@test/factories/breeding';

import { listMilestones } from '@/models/foaling/milestones';
import { confirmCovering } from '@/storage/repositories/breeding/coveringOutcomes';
import { getCovering } from '@/storage/repositories/breeding/coverings';
import { getHorse, saveHorse } from '@/storage/repositories/horses/horses';

import { saveDiaryEntry } from './diaryEntries';
import { finishFoaling } from './finishFoaling';
import { getFoaling } from './foalingQueries';
import { startFoaling, updateBirth, updateFoaling, updateMilestone } from './foalings';

describe('after the clock is set back to before the birth', () => {
  async function createFoalingAheadOfClock() {
    const { database, services, coveringId } = await createMareAtTerm();
    const foaling = await insertFoaling(database, coveringId);
    services.clock.setNow('2026-01-23T02:20');
    return { database, foaling };
  }

  it('records each milestone at the time of birth', async () => {
    const { database, foaling } = await createFoalingAheadOfClock();

    for (const milestone of listMilestones(foaling))
      await updateMilestone(database, milestone, { occurredAt: parseLocalTime('2026-01-23T02:20') });

    const times = listMilestones(await getFoaling(database, foaling.id)).map(({ occurredAt }) => occurredAt);
    expect(times).toEqual(Array(4).fill(parseLocalTime('2026-01-23T03:00')));
  });

  it('accepts a change without a time', async () => {
    const { database, foaling } = await createFoalingAheadOfClock();

    await updateFoaling(database, foaling.id, { course: 'assisted' });

    expect((await getFoaling(database, foaling.id)).course).toBe('assisted');
  });
});

describe('a corrected birth time', () => {
  it.each(['2026-01-10T04:00', '2026-01-20T04:00'])('of %s moves the start and end of a past foaling', async (time) => {
    const { database, coveringId } = await createMareAtTerm();
    const foalingId = await startFoaling(database, coveringId, parseLocalTime('2026-01-15T02:00'));
    const birthId = (await getFoaling(database, foalingId)).births[0]?.id ?? '';
    await updateBirth(database, birthId, { sex: 'mare' });
    await finishFoaling(database, foalingId, formatTestFoalName);
    const bornAt = parseLocalTime(time);

    await updateBirth(database, birthId, { bornAt });

    expect(await getFoaling(database, foalingId)).toMatchObject({ startedAt: bornAt, endedAt: bornAt });
  });

  it('clears a confirmation date that is later than the birth', async () => {
    const { database, coveringId } = await createMareAtTerm();
    await confirmCovering(database, { coveringId, confirmedDate: '2026-01-23' });
    const { foaling } = await insertFinishedFoaling(database, coveringId);

    await updateBirth(database, foaling.births[0]?.id ?? '', { bornAt: parseLocalTime('2026-01-22T23:30') });

    expect((await getCovering(database, coveringId)).confirmedDate).toBeNull();
  });
});

describe('a birth date edited on a foal', () => {
  async function createTwins() {
    const { database, coveringId } = await createMareAtTerm();
    const { foaling, foals } = await insertFinishedFoaling(database, coveringId, [{}, {}]);
    const [foalId = '', twinId = ''] = foals.map(({ id }) => id);
    const setBirthDate = async (birthDate: string | null) =>
      saveHorse(database, { ...(await getHorse(database, foalId)), birthDate }, foalId);
    return { database, coveringId, foaling, twinId, setBirthDate };
  }

  it('moves its foaling and keeps the time of day', async () => {
    const { database, foaling, setBirthDate } = await createTwins();
    await saveDiaryEntry(database, { foalingId: foaling.id, time: foaling.startedAt, text: 'Waters broke' });

    await setBirthDate('2026-01-20');

    const time = parseLocalTime('2026-01-20T03:00');
    expect(await getFoaling(database, foaling.id)).toMatchObject({
      startedAt: time,
      endedAt: time,
      births: [{ bornAt: time }, { bornAt: time }],
      diary: [{ time }],
    });
  });

  it('moves the birth date of its twin', async () => {
    const { database, twinId, setBirthDate } = await createTwins();

    await setBirthDate('2026-01-20');

    expect((await getHorse(database, twinId)).birthDate).toBe('2026-01-20');
  });

  it('moves the end of the pregnancy', async () => {
    const { database, coveringId, setBirthDate } = await createTwins();

    await setBirthDate('2026-01-20');

    expect((await getCovering(database, coveringId)).closedDate).toBe('2026-01-20');
  });

  it.each(['2026', null])('leaves the foaling unchanged when it is %p', async (birthDate) => {
    const { database, foaling, setBirthDate } = await createTwins();

    await setBirthDate(birthDate);

    expect(await getFoaling(database, foaling.id)).toEqual(foaling);
  });

  it('is refused before the covering', async () => {
    const { setBirthDate } = await createTwins();

    await expect(setBirthDate('2025-01-23')).rejects.toMatchObject({
      code: 'breeding:errors.beforeCovering',
      details: { field: 'birthDate' },
    });
  });
});
