export interface Average {
  mean: number;
  /** How many values `mean` is taken over. */
  count: number;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function omitNulls(values: readonly (number | null)[]): number[] {
  return values.filter((value) => value !== null);
}

/** Leaves out `null` values, and returns `null` if no value remains. */
export function computeAverage(values: readonly (number | null)[]): Average | null {
  const numbers = omitNulls(values);
  return numbers.length === 0 ? null : { mean: sumValues(numbers) / numbers.length, count: numbers.length };
}

export function countMatches<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): number {
  return items.filter(isMatch).length;
}

export function buildRecord<Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map((key) => [key, getValue(key)])) as Record<Key, Value>;
}

/** Returns `keys` from the highest count to the lowest. Ties keep the order of `keys`. */
export function sortByCount<Key>(keys: readonly Key[], getCount: (key: Key) => number): Key[] {
  return [...keys].sort((first, second) => getCount(second) - getCount(first));
}

/** Returns the `keys` whose count is above 0, the most frequent first. */
export function listCountedKeys<Key extends string>(keys: readonly Key[], counts: Record<Key, number>): Key[] {
  return sortByCount(keys, (key) => counts[key]).filter((key) => counts[key] > 0);
}
