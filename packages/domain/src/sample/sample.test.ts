import { expect, test } from 'vitest';
import { ACTION_STATUSES, CONDITIONS, RecordStore } from '../index';
import { buildSample } from './index';

const account = { id: '00000000-0000-4000-8000-000000000001', email: 'admin@example.test', name: null };
const options = {
  circuitId: '00000000-0000-4000-8000-0000000000c1',
  account,
  now: '2027-01-06T09:00:00.000Z',
};

function stored(steps) {
  const records = new RecordStore();
  for (const { changes } of steps) records.apply(changes);
  return records;
}

test('the sample is labelled, and shows every condition, action state and kind of record', () => {
  const records = stored(buildSample(options));
  expect(records.get('circuit', options.circuitId).isSample).toBe(true);
  expect(records.count('asset')).toBe(320);
  expect(new Set(records.all('asset').map(({ condition }) => condition))).toEqual(new Set(CONDITIONS));
  expect(new Set(records.all('action').map(({ status }) => status))).toEqual(new Set(ACTION_STATUSES));
  expect(records.all('walk').map(({ status }) => status)).toEqual(['published']);
  expect(records.count('incident')).toBe(12);
});

test('a seed always gives the same sample, with its writes in order and none in the future', () => {
  const steps = buildSample({ ...options, seed: 7, assets: 40 });
  expect(buildSample({ ...options, seed: 7, assets: 40 })).toEqual(steps);
  expect(buildSample({ ...options, seed: 8, assets: 40 })).not.toEqual(steps);
  const times = steps.map(({ at }) => at);
  expect([...times, options.now].sort()).toEqual([...times, options.now]);
});

test('two samples share no id', () => {
  const idsOf = (circuitId) =>
    buildSample({ ...options, circuitId, assets: 20 }).flatMap(({ changes }) => changes.map(({ id }) => id));
  const first = new Set(idsOf(options.circuitId));
  expect(idsOf('00000000-0000-4000-8000-0000000000c2').filter((id) => first.has(id))).toEqual([]);
});
