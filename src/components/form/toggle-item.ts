/** Adds `item` to `selection` or removes it. The result is in the order of `allItems`. */
export function toggleItem<Item>(selection: readonly Item[], item: Item, allItems: readonly Item[]): Item[] {
  return allItems.filter((candidate) => selection.includes(candidate) !== (candidate === item));
}
