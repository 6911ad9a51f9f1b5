import { expect, test } from 'vitest';
import { readIncident, valuesOfNew } from './incident-values';

const NOW = Date.parse('2027-01-06T10:00:00Z');
const ZONE = 'Asia/Tokyo';
const filled = {
  ...valuesOfNew(NOW, ZONE),
  type: 'fire' as const,
  position: { lat: 34.8, lng: 136.5 },
  sectorId: '00000000-0000-4000-8000-000000000001',
};

function complaints(values) {
  try {
    readIncident(values, ZONE, NOW);
    return [];
  } catch (refusal) {
    return Object.keys(refusal.fields).sort();
  }
}

test("reads the time by the circuit's clocks", () => {
  expect(readIncident({ ...filled, time: '08:30' }, ZONE, NOW).occurredAt).toBe('2027-01-05T23:30:00.000Z');
});

test('names every missing field at once', () => {
  expect(complaints({ ...valuesOfNew(NOW, ZONE), time: null })).toEqual([
    'position',
    'sectorId',
    'time',
    'type',
  ]);
});

test('refuses the future at the field to mend', () => {
  expect(complaints({ ...filled, time: '19:05' })).toEqual([]);
  expect(complaints({ ...filled, time: '21:00' })).toEqual(['time']);
  expect(complaints({ ...filled, day: '2027-01-07' })).toEqual(['day']);
});
