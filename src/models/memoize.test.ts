import { memoizeByArguments } from './memoize';

function formatCount(unit: string, { count }: { count: number }) {
  return `${count} ${unit}`;
}

describe('memoizeByArguments', () => {
  it('computes once for equal arguments', () => {
    const compute = jest.fn(formatCount);
    const formatMemoized = memoizeByArguments(compute);

    formatMemoized('days', { count: 2 });
    formatMemoized('days', { count: 2 });

    expect(compute).toHaveBeenCalledTimes(1);
  });

  it('computes again when a nested value differs', () => {
    const formatMemoized = memoizeByArguments(formatCount);

    formatMemoized('days', { count: 2 });

    expect(formatMemoized('days', { count: 3 })).toBe('3 days');
  });
});
