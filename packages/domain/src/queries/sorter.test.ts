import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { incrementalSorter } from './sorter';

const pool = Array.from({ length: 30 }, (_, id) => ({ id, key: (id * 7) % 5 }));
type Item = (typeof pool)[number];
const byId = (a: Item, b: Item) => a.id - b.id;

it('gives a full sort’s order, whatever lists came before', () => {
  const property = fc.property(
    fc.array(fc.oneof(fc.subarray(pool), fc.shuffledSubarray(pool))),
    (versions) => {
      const sort = incrementalSorter((item: Item) => item.key, byId);
      for (const items of versions)
        expect(sort(items)).toEqual([...items].sort((a, b) => a.key - b.key || byId(a, b)));
    },
  );
  fc.assert(property, { seed: 3 });
});

it('takes the key of a replaced item only', () => {
  const keyOf = vi.fn((item: Item) => item.key);
  const sort = incrementalSorter(keyOf, byId);
  sort(pool);
  keyOf.mockClear();
  const replacement = { id: 12, key: -1 };
  expect(sort(pool.map((item) => (item.id === 12 ? replacement : item)))[0]).toBe(replacement);
  expect(keyOf.mock.calls).toEqual([[replacement]]);
});
