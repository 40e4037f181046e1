export interface Random {
  /** Returns true with the given `probability`. */
  drawBoolean(probability: number): boolean;
  /** Both `min` and `max` are inclusive. */
  drawInteger(min: number, max: number): number;
  drawItem<Item>(items: readonly Item[]): Item;
}

/** A Lehmer generator, so that one `seed` gives the same sample on every machine. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;

  function drawFraction(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }

  function drawInteger(min: number, max: number): number {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return {
    drawBoolean: (probability) => drawFraction() < probability,
    drawInteger,
    drawItem: (items) => items[drawInteger(0, items.length - 1)]!,
  };
}
