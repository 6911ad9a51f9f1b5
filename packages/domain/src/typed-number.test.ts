import { expect, test } from 'vitest';
import { readTypedNumber } from './typed-number';

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [',5', 0.5],
  ['0,125', 0.125],
  ['12.', 12],
  ['5,793', 5793],
  ['5 793', 5793],
  ['5\u202f793,5', 5793.5],
  ["5'793", 5793],
  ['5,793.25', 5793.25],
  ['5.793,25', 5793.25],
  ['1.000.000', 1_000_000],
  ['1250,125', 1250.125],
  [' -40 ', -40],
  ['0', 0],
  ['  ', null],
])('reads %j as %j', (typed, value) => {
  expect(readTypedNumber(typed)).toEqual({ value });
});

test('asks about a point before three digits', () => {
  expect(readTypedNumber('5.793')).toEqual({ problem: expect.stringContaining('5793') });
});

test.each(['12abc', '1e5', '0x10', '1,2,3', '1 5', '5,793,1', '-', '.', 'Infinity'])(
  'refuses %j',
  (typed) => {
    expect(readTypedNumber(typed)).toHaveProperty('problem');
  },
);
