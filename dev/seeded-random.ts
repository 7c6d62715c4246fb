export interface SeededRandom {
  getBoolean(probability: number): boolean;
  /** Returns a value between -`limit` and `limit`, most often near zero. */
  getDeviation(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  createId(): string;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator. `seed` must be a positive integer. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed;
  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  const getHexDigits = (length: number): string =>
    Math.floor(getFraction() * 16 ** length)
      .toString(16)
      .padStart(length, '0');

  return {
    getBoolean: (probability) => getFraction() < probability,
    getDeviation: (limit) => (getFraction() - getFraction()) * limit,
    pickItem: <Item>(items: readonly Item[]) =>
      items[Math.floor(getFraction() * items.length)] as Item,
    createId: () =>
      `${getHexDigits(4)}${getHexDigits(4)}-${getHexDigits(4)}-4${getHexDigits(3)}-a${getHexDigits(3)}-${getHexDigits(6)}${getHexDigits(6)}`,
  };
}
