import { expect, test } from 'vitest';
import { nextFreeCode } from './next-code';

const holding = (...codes) => ({ related: (_, key) => codes.filter((code) => code === key) });

test.each([
  ['TW-014', 'TW-015'],
  ['TW-099', 'TW-100'],
  ['9', '10'],
  ['T1-07L', 'T1-08L'],
  ['GATE', 'GATE-2'],
  ['90071992547409931', '90071992547409932'],
])('%s is followed by %s', (code, next) => {
  expect(nextFreeCode(holding(), code)).toBe(next);
});

test('taken codes are passed over, whatever their case', () => {
  expect(nextFreeCode(holding('tw-2', 'tw-3'), 'TW-1')).toBe('TW-4');
});
