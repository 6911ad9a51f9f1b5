import { ASSET_SORTS, ASSET_TYPES, CONDITIONS } from '@racetrack/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { filterFromParams, filterToParams, filterToQuery, NO_FILTERS, SWITCH_NAMES } from './asset-filter';

it('reads back any filter that it wrote into a route', () => {
  const aFilter = fc.record({
    condition: fc.subarray([...CONDITIONS]),
    type: fc.subarray([...ASSET_TYPES]),
    sectorId: fc.uniqueArray(fc.uuid()),
    only: fc.subarray(SWITCH_NAMES),
    unchecked: fc.option(fc.integer({ min: 1, max: 9999 })),
    asOf: fc.constantFrom(null, '2026-07-05'),
    q: fc.string(),
    sort: fc.constantFrom(...ASSET_SORTS),
  });
  fc.assert(
    fc.property(aFilter, (filter) => void expect(filterFromParams(filterToParams(filter))).toEqual(filter)),
    { seed: 3 },
  );
});

it('drops what means nothing in a link, and writes no parameter for no filter', () => {
  const filter = filterFromParams({
    condition: 'constructor',
    sectorId: 'T1',
    unchecked: '1e9',
    asOf: '2026-02-31',
    sort: 'up',
  });
  expect(filter).toEqual({ ...NO_FILTERS, asOf: null, sort: 'worst' });
  expect(JSON.stringify(filterToParams(filter))).toBe('{}');
});

it('takes a repeated parameter as a list', () => {
  expect(filterFromParams({ condition: ['failed', 'poor'] }).condition).toEqual(['poor', 'failed']);
});

it('counts unchecked days back from the day on show', () => {
  const filter = filterFromParams({ unchecked: '7', only: 'attention' });
  expect(filterToQuery(filter, '2026-07-07', 'Europe/London')).toMatchObject({
    uncheckedSince: '2026-06-30T23:00:00.000Z',
    needsAttention: true,
  });
});
