export interface Random {
  /** Returns a number in [0, 1). */
  getFraction(): number;
  /** Both ends are included. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  /** Returns a bell-shaped deviation within ±`spread`. */
  getNoise(spread: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  createUuid(): string;
}

/** A Mulberry32 generator. Equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return {
    getFraction,
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    getNoise: (spread) => (getFraction() - getFraction()) * spread,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
    createUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getInteger(0, 15).toString(16)),
  };
}
