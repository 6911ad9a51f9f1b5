import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Draft } from './draft';
import { RecordStore } from './store';

// A fixed pool, so that a draft also meets the very record that lies under it, as when one is sent again.
const update = fc.constantFrom(
  ...['a', 'b', 'c', 'd'].flatMap((id) =>
    [null, ...['x', 'y', null].map((assetId) => ({ id, assetId }))].map((record) => ({
      entity: 'finding',
      id,
      record,
    })),
  ),
);

function readAll(records) {
  const sorted = (list) => [...list].sort((a, b) => a.id.localeCompare(b.id));
  return [
    sorted(records.all('finding')),
    records.count('finding'),
    ...['x', 'y'].map((key) => sorted(records.related('findingsOfAsset', key))),
  ];
}

test('a draft reads like a store that took the same updates, and leaves the records under it alone', () => {
  const property = fc.property(fc.array(update), fc.array(update), (stored, drafted) => {
    const [base, whole] = [new RecordStore(), new RecordStore()];
    base.apply(stored);
    whole.apply(stored);
    const before = readAll(base);
    const draft = new Draft(base);
    for (const next of drafted) {
      draft.apply([next]);
      whole.apply([next]);
      expect(readAll(draft)).toEqual(readAll(whole));
    }
    expect(readAll(base)).toEqual(before);
    base.apply(draft.changes);
    expect(readAll(base)).toEqual(readAll(whole));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a list keeps its identity until its records change, and is never changed under its reader', () => {
  const store = new RecordStore();
  store.set('finding', 'a', { id: 'a', assetId: 'x' });
  const held = store.related('findingsOfAsset', 'x');
  store.set('finding', 'b', { id: 'b', assetId: 'y' });
  expect(store.related('findingsOfAsset', 'x')).toBe(held);
  store.set('finding', 'c', { id: 'c', assetId: 'x' });
  expect([held.length, store.related('findingsOfAsset', 'x').length]).toEqual([1, 2]);
});
