import { expect, test } from 'vitest';
import type { Incident } from '../records/types';
import { incidentsBetween, tallyIncidents } from './incidents';

const incident = (fields) => fields as Incident;

test("a range holds its last day's late evening at the circuit, and nothing after", () => {
  const [before, first, late, after] = [
    '2027-02-28T10:59:59.999Z',
    '2027-02-28T11:00:00.000Z',
    '2027-03-07T10:30:00.000Z',
    '2027-03-07T11:00:00.000Z',
  ].map((occurredAt) => incident({ occurredAt }));
  const inRange = incidentsBetween(
    [before, first, late, after],
    '2027-03-01',
    '2027-03-07',
    'Pacific/Auckland',
  );
  expect(inRange).toEqual([first, late]);
});

test('a tally puts the most first', () => {
  const incidents = ['T3', 'T1', 'T1', 'T1'].map((sectorId) => incident({ sectorId }));
  expect(tallyIncidents(incidents, 'sectorId')).toEqual([
    { key: 'T1', count: 3 },
    { key: 'T3', count: 1 },
  ]);
});
