import { expect, test } from 'vitest';
import { dotted, showAge, showDay, showMetres, showMoment, showSpan } from './format';

const NOW = Date.parse('2027-01-06T10:00:00Z');

test('shows a calendar day as it is written', () => {
  expect(showDay('2027-03-01')).toBe('1 Mar 2027');
});

test("shows a moment by the circuit's clocks", () => {
  expect(showMoment('2027-01-06T08:40:00Z', 'Europe/London', NOW)).toBe('Today, 08:40');
  expect(showMoment('2027-01-03T20:12:00Z', 'Pacific/Auckland', NOW)).toBe('4 Jan, 09:12');
  expect(showMoment('2027-01-01T05:00:00Z', 'Pacific/Honolulu', NOW)).toBe('31 Dec 2026, 19:00');
});

test('counts an age in calendar days at the circuit', () => {
  expect(showAge('2027-01-05T23:30:00Z', 'Europe/London', NOW)).toBe('yesterday');
  expect(showAge('2027-01-05T23:30:00Z', 'Europe/Rome', NOW)).toBe('today');
  expect(showAge('2027-01-03T12:00:00Z', 'UTC', NOW)).toBe('3 days ago');
  expect([1, 59, 61, 729, 730].map(showSpan)).toEqual([
    '1 day',
    '59 days',
    '2 months',
    '23 months',
    '2 years',
  ]);
});

test('joins the parts that are present', () => {
  expect(dotted('T1', null, false, showMetres(1012.4))).toBe('T1 · 1,012 m');
});
