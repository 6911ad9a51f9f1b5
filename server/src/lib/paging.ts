import { fieldRefusal, type Page } from '@racetrack/domain';
import * as z from 'zod';

export const MOST_PER_PAGE = 10_000;

export function wholeNumberParam(min: number, max: number) {
  const message = `Give a whole number from ${min} to ${max}.`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

export const pageQuery = z.object({
  limit: wholeNumberParam(1, MOST_PER_PAGE).default(100),
  after: z.string().optional().describe('The `next` of the page before'),
});

/** An item's place in its list. It is unique, and compared part by part. */
export type SortKey = (string | number)[];

function compareKeys(a: SortKey, b: SortKey): number {
  for (const [index, part] of a.entries()) {
    const other = b[index] ?? part;
    if (part !== other) return part < other ? -1 : 1;
  }
  return 0;
}

export function sortedBy<Item>(items: readonly Item[], keyOf: (item: Item) => SortKey): Item[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ item }) => item);
}

const sortKey = z.array(z.union([z.string(), z.number()])).min(1);

function readCursor(cursor: string): SortKey {
  try {
    return sortKey.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw fieldRefusal('after', 'Give the `next` of the page before.');
  }
}

/**
 * One page of the wanted items, which are sorted by `keyOf`. It looks no further than it must.
 * The cursor is the last item's key and not its position, so adding
 * or removing others between two requests neither skips nor repeats an item.
 */
export function pageOf<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => SortKey,
  { limit, after }: z.output<typeof pageQuery>,
  isWanted: (item: Item) => boolean = () => true,
): Page<Item> {
  let start = 0;
  if (after) {
    const cursor = readCursor(after);
    for (let end = items.length; start < end;) {
      const middle = (start + end) >> 1;
      if (compareKeys(keyOf(items[middle] as Item), cursor) <= 0) start = middle + 1;
      else end = middle;
    }
  }
  const page: Item[] = [];
  let last: Item | undefined;
  for (let index = start; index < items.length && !last; index++) {
    const item = items[index] as Item;
    if (!isWanted(item)) continue;
    if (page.length < limit) page.push(item);
    else last = page.at(-1);
  }
  return { items: page, next: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null };
}
