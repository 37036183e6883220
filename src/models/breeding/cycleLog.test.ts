import { createEmptyExam } from '../season/mareExam';
import { listCycleLog } from './cycleLog';

function createHeat(startDate: string) {
  return { id: startDate, mareId: 'bella', startDate, notes: '' };
}

it('lists an exam among the heats, newest first', () => {
  const heats = [createHeat('2026-04-22'), createHeat('2026-04-01')];
  const exam = { ...createEmptyExam('bella', '2026-04-03'), id: 'exam', nextCheckItemId: null };

  expect(listCycleLog({ heats, exams: [exam] })).toMatchObject([
    { type: 'heat', date: '2026-04-22' },
    { type: 'exam', date: '2026-04-03' },
    { type: 'heat', date: '2026-04-01' },
  ]);
});

it.each([
  ['2026-05-31', 60],
  ['2026-06-01', null],
])('gives a heat on %s after one on 1 April the interval %s', (startDate, expectedDays) => {
  const [entry] = listCycleLog({ heats: [createHeat(startDate), createHeat('2026-04-01')], exams: [] });

  expect(entry).toMatchObject({ intervalDays: expectedDays });
});
