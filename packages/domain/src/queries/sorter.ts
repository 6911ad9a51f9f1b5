import { cachedBy } from './cache';

export type Sorter<Item> = (items: readonly Item[]) => readonly Item[];

/**
 * Sorts one version of a list after another. A save replaces a record or two among thousands, so only the
 * items that differ from the last version are sorted, and merged into its order.
 * `breakTie` orders items of one key, and must tell any two apart.
 */
export function incrementalSorter<Item extends object, Key extends number | string>(
  keyOf: (item: Item) => Key,
  breakTie: (a: Item, b: Item) => number,
): Sorter<Item> {
  type Keyed = { item: Item; key: Key };
  const compare = (a: Keyed, b: Keyed): number =>
    a.key < b.key ? -1 : a.key > b.key ? 1 : breakTie(a.item, b.item);
  let lastItems: readonly Item[] = [];
  let lastOrder: Keyed[] = [];

  function placeAmong(order: Keyed[], from: number, arrival: Keyed): number {
    let [low, high] = [from, order.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compare(order[middle]!, arrival) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  return cachedBy((items: readonly Item[]) => {
    const gone = new Set(lastItems.filter((item, n) => item !== items[n]));
    const kept = lastOrder.filter(({ item }) => !gone.has(item));
    const arrivals = items
      .filter((item, n) => item !== lastItems[n])
      .map((item) => ({ item, key: keyOf(item) }))
      .sort(compare);

    const order: Keyed[] = [];
    let next = 0;
    for (const arrival of arrivals) {
      for (const place = placeAmong(kept, next, arrival); next < place;) order.push(kept[next++]!);
      order.push(arrival);
    }
    while (next < kept.length) order.push(kept[next++]!);
    [lastItems, lastOrder] = [items, order];
    return order.map(({ item }) => item);
  });
}
