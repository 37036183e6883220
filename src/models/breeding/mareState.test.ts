import { calculateExpectedHeat, getHeatStatus, type MareState } from './mareState';

const OPEN_MARE: MareState = {
  mareId: 'mare',
  activeCovering: null,
  lastHeatDate: '2025-05-01',
  lastFoalingDate: null,
  lastPregnancyLossDate: null,
};
const COVERING = { id: 'covering', gestationStartDate: '2025-05-04' };

describe('calculateExpectedHeat', () => {
  it.each([
    ['21 days after the last heat', {}, { date: '2025-05-22', isFoalHeat: false }],
    [
      'a heat while a covering is unconfirmed',
      { activeCovering: { ...COVERING, isConfirmed: false } },
      { date: '2025-05-22', isFoalHeat: false },
    ],
    ['nothing during a confirmed pregnancy', { activeCovering: { ...COVERING, isConfirmed: true } }, null],
    ['nothing from a heat that preceded a lost pregnancy', { lastPregnancyLossDate: '2025-07-01' }, null],
    ['a foal heat 7 days after foaling', { lastFoalingDate: '2026-04-10' }, { date: '2026-04-17', isFoalHeat: true }],
    [
      'no foal heat once a later heat is logged',
      { lastFoalingDate: '2025-04-23' },
      { date: '2025-05-22', isFoalHeat: false },
    ],
    [
      'no foal heat from before a lost pregnancy',
      { lastFoalingDate: '2025-06-01', lastPregnancyLossDate: '2025-09-01' },
      null,
    ],
    ['nothing without any record', { lastHeatDate: null }, null],
  ])('expects %s', (_title, changes, expectedHeat) => {
    expect(calculateExpectedHeat({ ...OPEN_MARE, ...changes })).toEqual(expectedHeat);
  });
});

describe('getHeatStatus', () => {
  it.each([
    ['2025-05-03', { kind: 'inHeat', heatDay: 3 }],
    ['2025-05-10', { kind: 'expected', date: '2025-05-22', isFoalHeat: false }],
    ['2025-08-01', null],
  ])('on %s is %j', (today, expectedStatus) => {
    expect(getHeatStatus(OPEN_MARE, today)).toEqual(expectedStatus);
  });
});
