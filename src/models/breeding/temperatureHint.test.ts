import { getTemperatureHint } from './temperatureHint';

const START_DATE = '2025-03-01';
const TODAY = '2026-01-23';

function createReading(dayAndTime: string, value: number) {
  return { measuredAt: new Date(`2026-01-${dayAndTime}`).toISOString(), value };
}

const MORNINGS = [createReading('20T07:00', 37.6), createReading('21T07:00', 37.6), createReading('22T07:00', 37.6)];
const LOW_MORNING = createReading('23T07:00', 37.3);

it('reports a drop of exactly 0.3 °C', () => {
  expect(getTemperatureHint([...MORNINGS, LOW_MORNING], START_DATE, TODAY)).toEqual({
    dropCelsius: 0.3,
    halfOfDay: 'morning',
  });
});

it.each([
  ['a drop of 0.2 °C', [...MORNINGS, createReading('23T07:00', 37.4)], START_DATE, TODAY],
  ['only two earlier readings', [...MORNINGS.slice(1), LOW_MORNING], START_DATE, TODAY],
  [
    'a third reading older than five days',
    [createReading('17T07:00', 37.6), ...MORNINGS.slice(1), LOW_MORNING],
    START_DATE,
    TODAY,
  ],
  ['a baseline from the other half of the day', [...MORNINGS, createReading('23T19:00', 37)], START_DATE, TODAY],
  ['day 299', [...MORNINGS, LOW_MORNING], '2025-03-30', TODAY],
  ['a drop two days ago', [...MORNINGS, LOW_MORNING], START_DATE, '2026-01-25'],
])('gives no hint for %s', (_title, readings, startDate, today) => {
  expect(getTemperatureHint(readings, startDate, today)).toBeNull();
});
