export const groupBy = <Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
};

/** A stable ascending sort by the first sort key that differs. */
export const sortBy = <Item>(
  items: Item[],
  getSortKeys: (item: Item) => (number | string)[],
): Item[] => {
  // Most words have one sense and at most one base, and their sort keys are costly to compute.
  if (items.length <= 1) {
    return items;
  }
  return items
    .map(item => ({item, keys: getSortKeys(item)}))
    .sort((first, second) => {
      const index = first.keys.findIndex(
        (key, keyIndex) => key !== second.keys[keyIndex],
      );
      if (index === -1) {
        return 0;
      }
      return first.keys[index] < second.keys[index] ? -1 : 1;
    })
    .map(({item}) => item);
};

export const removeDuplicates = <Item>(items: Item[]): Item[] => [
  ...new Set(items),
];
