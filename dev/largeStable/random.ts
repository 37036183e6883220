// The parameters of the Park–Miller generator.
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

export const SEED_LIMITS = { min: 1, max: MODULUS - 1 };

export interface RandomSource {
  /** Both ends are inclusive. */
  pickInteger: (min: number, max: number) => number;
  pickBoolean: (trueProbability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Ids are unordered, as UUIDs are. Sequential ids would make every index faster than it is on a phone. */
  createId: () => string;
}

/** The same `seed`, an integer within `SEED_LIMITS`, always gives the same sequence. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed;

  function advanceState(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state;
  }

  function createHexDigits(): string {
    return advanceState().toString(16).padStart(8, '0');
  }

  return {
    pickInteger: (min, max) => min + (advanceState() % (max - min + 1)),
    pickBoolean: (trueProbability) => advanceState() / MODULUS < trueProbability,
    pickItem(items) {
      const item = items[advanceState() % items.length];
      if (item === undefined) throw new Error(`Expected at least 1 item, received ${items.length}`);
      return item;
    },
    createId: () =>
      Array.from({ length: 4 }, createHexDigits)
        .join('')
        .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
}
