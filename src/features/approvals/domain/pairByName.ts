import { getNameKey } from '../../../shared/domain/names';

export interface ItemPair<Item> {
  name: string;
  previous: Item | undefined;
  current: Item | undefined;
}

/**
 * Pairs the items of two lists by name, in the order of `currentItems`, followed by those that only
 * `previousItems` has. Items that share a name are paired in order.
 */
export function pairByName<Item>(
  previousItems: Item[],
  currentItems: Item[],
  getName: (item: Item) => string,
): ItemPair<Item>[] {
  const unpairedEntries = previousItems.map(item => ({ item, key: getNameKey(getName(item)) }));
  const pairs = currentItems.map(current => {
    const key = getNameKey(getName(current));
    const index = unpairedEntries.findIndex(entry => entry.key === key);
    const [match] = index === -1 ? [] : unpairedEntries.splice(index, 1);
    return { name: getName(current), previous: match?.item, current };
  });
  return [
    ...pairs,
    ...unpairedEntries.map(({ item }) => ({
      name: getName(item),
      previous: item,
      current: undefined,
    })),
  ];
}
