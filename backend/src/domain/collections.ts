export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Groups items of equal value and orders the groups from the highest value to the lowest. */
export function groupDescending<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item[][] {
  return [...groupBy(items, getValue)]
    .sort(([left], [right]) => right - left)
    .map(([, group]) => group);
}

export function haveSameIds(left: readonly string[], right: readonly string[]): boolean {
  return (
    left.length === right.length &&
    left.every(id => right.includes(id)) &&
    right.every(id => left.includes(id))
  );
}

export function hasDuplicates(ids: readonly string[]): boolean {
  return new Set(ids).size !== ids.length;
}
