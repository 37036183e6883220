import { insertCovering, insertFinishedFoaling, insertHeat, insertPregnancy } from '@test/factories/breeding';
import { insertManualEvent } from '@test/factories/calendar';
import { insertHealthRecord } from '@test/factories/care';
import { insertMare } from '@test/factories/horses';
import { createTestDatabase, createTestDevice } from '@test/testDevice';

import type { CalendarEvent } from '@/models/calendar/calendarEvent';
import type { Database } from '@/storage/database';

import { closeCovering } from '../breeding/coveringOutcomes';
import { saveCovering } from '../breeding/coverings';
import { deleteHorse } from '../horses/deleteHorse';
import { archiveHorse } from '../horses/horses';
import { getTodoList, listMonthEvents } from './events';

const ARCHIVE_INPUT = { archiveDate: '2026-01-23', archiveReason: 'sold' } as const;

function formatEvents(events: CalendarEvent[]) {
  return events.map(({ date, kind }) => `${date} ${kind}`);
}

async function formatMonth(database: Database, month: string) {
  return formatEvents(await listMonthEvents(database, month));
}

describe('heats', () => {
  it('lists a logged heat and the expected one', async () => {
    const database = await createTestDatabase();
    await insertHeat(database, (await insertMare(database)).id, '2025-05-01');

    expect(await formatMonth(database, '2025-05')).toEqual(['2025-05-01 heat', '2025-05-22 expectedHeat']);
  });

  it('expects no heat during a confirmed pregnancy', async () => {
    const database = await createTestDatabase();
    const { mare } = await insertPregnancy(database);
    await insertHeat(database, mare.id, '2025-02-01');

    expect(await formatMonth(database, '2025-02')).toEqual(['2025-02-01 heat']);
  });
});

describe('pregnancies', () => {
  it('lists the due date and a window that opened in the previous month', async () => {
    const database = await createTestDatabase();
    await insertPregnancy(database);

    expect(await listMonthEvents(database, '2026-02')).toMatchObject([
      { kind: 'foalingWindow', date: '2026-01-15', endDate: '2026-02-24', horseName: 'Bella', isConfirmed: true },
      { kind: 'dueDate', date: '2026-02-04', horseName: 'Bella', isConfirmed: true },
    ]);
  });

  it.each([
    ['opens on the last day', '2025-04-14', '2026-02-28'],
    ['closes on the first day', '2025-02-06', '2025-12-23'],
  ])('lists a window that %s of the month', async (_title, coveringDate, windowStartDate) => {
    const database = await createTestDatabase();
    await insertPregnancy(database, coveringDate);

    expect(await formatMonth(database, '2026-02')).toContain(`${windowStartDate} foalingWindow`);
  });

  it('marks the dates of an unconfirmed covering', async () => {
    const database = await createTestDatabase();
    await insertCovering(database, { mareId: (await insertMare(database)).id, date: '2025-03-01' });

    expect(await listMonthEvents(database, '2026-02')).toMatchObject([{ isConfirmed: false }, { isConfirmed: false }]);
  });

  it('moves the dates with an edited covering', async () => {
    const database = await createTestDatabase();
    const { covering } = await insertPregnancy(database);

    await saveCovering(database, { ...covering, date: '2025-03-03' }, covering.id);

    expect(await formatMonth(database, '2026-02')).toEqual(['2026-01-17 foalingWindow', '2026-02-06 dueDate']);
  });

  it('has no dates after a pregnancy loss', async () => {
    const database = await createTestDatabase();
    const { covering } = await insertPregnancy(database);

    await closeCovering(database, {
      coveringId: covering.id,
      closeReason: 'pregnancyLoss',
      date: '2025-06-01',
      note: '',
    });

    expect(await formatMonth(database, '2026-02')).toEqual([]);
  });

  it('lists twins born just after local midnight as one foaling on that date', async () => {
    const database = await createTestDatabase('2026-02-01T00:20');
    const { covering } = await insertPregnancy(database);
    await insertFinishedFoaling(database, covering.id, [{}, {}]);

    expect(await formatMonth(database, '2026-02')).toEqual([
      '2026-02-01 foaling',
      '2026-02-02 dueItem',
      '2026-02-02 dueItem',
      '2026-02-08 expectedHeat',
    ]);
  });

  it('keeps the foaling of a deleted mare under her name', async () => {
    const { database, services } = await createTestDevice();
    const { mare, covering } = await insertPregnancy(database);
    await insertFinishedFoaling(database, covering.id);

    await deleteHorse(database, services, mare.id);

    const [firstEvent] = await listMonthEvents(database, '2026-01');
    expect(firstEvent).toMatchObject({ kind: 'foaling', horseId: null, horseName: 'Bella' });
  });
});

describe('birthdays', () => {
  it.each([
    ['2020-02-12', '2026-02', { date: '2026-02-12', ageYears: 6 }],
    ['2020-02-29', '2026-02', { date: '2026-02-28', ageYears: 6 }],
    ['2020-02-29', '2028-02', { date: '2028-02-29', ageYears: 8 }],
  ])('dates the birthday of a horse born on %s in %s', async (birthDate, month, expectedEvent) => {
    const database = await createTestDatabase();
    await insertMare(database, { birthDate });

    expect(await listMonthEvents(database, month)).toMatchObject([expectedEvent]);
  });

  it.each([
    ['a year-only birth date', { birthDate: '2020' }],
    ['the day of birth', { birthDate: '2026-01-10' }],
    ['an external horse', { birthDate: '2020-01-10', isExternal: true }],
    ['a pedigree-only horse', { birthDate: '2020-01-10', isPedigreeOnly: true }],
  ])('lists none for %s', async (_title, horseValues) => {
    const database = await createTestDatabase();
    await insertMare(database, horseValues);

    expect(await formatMonth(database, '2026-01')).toEqual([]);
  });
});

describe('care', () => {
  it.each([
    ['vaccination', ['2026-01-05 treatment', '2026-01-31 dueItem']],
    ['deworming', ['2026-01-05 treatment', '2026-01-31 dueItem']],
    ['farrier', ['2026-01-31 dueItem']],
  ] as const)('lists the events of a %s record', async (kind, expectedEvents) => {
    const database = await createTestDatabase();
    await insertHealthRecord(database, (await insertMare(database)).id, {
      kind,
      date: '2026-01-05',
      nextDue: '2026-01-31',
    });

    expect(await formatMonth(database, '2026-01')).toEqual(expectedEvents);
  });
});

describe('removing a horse', () => {
  async function insertMareWithEvents(database: Database) {
    const mare = await insertMare(database, { birthDate: '2020-01-28' });
    await insertHeat(database, mare.id, '2026-01-04');
    await insertHealthRecord(database, mare.id, { date: '2026-01-05', nextDue: '2026-01-31' });
    await insertManualEvent(database, '2026-01-26', { horseId: mare.id });
    return mare;
  }

  it('keeps only the entered records of an archived horse', async () => {
    const database = await createTestDatabase();

    await archiveHorse(database, (await insertMareWithEvents(database)).id, ARCHIVE_INPUT);

    expect(await formatMonth(database, '2026-01')).toEqual([
      '2026-01-04 heat',
      '2026-01-05 treatment',
      '2026-01-26 manual',
    ]);
  });

  it('leaves nothing to do for an archived horse', async () => {
    const database = await createTestDatabase();

    await archiveHorse(database, (await insertMareWithEvents(database)).id, ARCHIVE_INPUT);

    expect(await getTodoList(database, '2026-01-23')).toEqual({ overdue: [], today: [], upcoming: [] });
  });

  it('leaves no event of a deleted horse', async () => {
    const { database, services } = await createTestDevice();

    await deleteHorse(database, services, (await insertMareWithEvents(database)).id);

    expect(await formatMonth(database, '2026-01')).toEqual([]);
  });
});

describe('getTodoList', () => {
  it.each([
    ['2024-06-01', 'overdue'],
    ['2026-01-22', 'overdue'],
    ['2026-01-23', 'today'],
    ['2026-01-24', 'upcoming'],
    ['2026-02-06', 'upcoming'],
  ])('groups a next-due date of %s as %s', async (nextDue, group) => {
    const database = await createTestDatabase();
    await insertHealthRecord(database, (await insertMare(database)).id, { date: '2024-01-01', nextDue });

    expect(await getTodoList(database, '2026-01-23')).toMatchObject({
      overdue: [],
      today: [],
      upcoming: [],
      [group]: [{ date: nextDue }],
    });
  });

  it.each(['2026-01-22', '2026-02-07'])('omits a manual event on %s', async (date) => {
    const database = await createTestDatabase();
    await insertManualEvent(database, date);

    expect(await getTodoList(database, '2026-01-23')).toEqual({ overdue: [], today: [], upcoming: [] });
  });

  it('never makes an expected heat overdue', async () => {
    const database = await createTestDatabase();
    await insertHeat(database, (await insertMare(database)).id, '2026-01-01');

    expect((await getTodoList(database, '2026-01-23')).overdue).toEqual([]);
  });

  it('lists an open foaling window under today', async () => {
    const database = await createTestDatabase();
    await insertPregnancy(database);

    expect(formatEvents((await getTodoList(database, '2026-01-23')).today)).toEqual(['2026-01-15 foalingWindow']);
  });
});
