import { expect, test } from 'vitest';
import { draftValues } from './form-draft';

const blank = { note: '', time: '14:05', position: null };
const here = { lat: 52.07, lng: -1.01 };

test('a draft keeps the time at which it was begun, though nobody changed it', () => {
  expect(draftValues(blank, { ...blank, note: 'Spin' }, ['time'])).toEqual({ note: 'Spin', time: '14:05' });
});

test('a location that came by itself is kept with a note, and never alone', () => {
  expect(draftValues(blank, { ...blank, position: here }, ['position'])).toEqual({});
  expect(draftValues(blank, { ...blank, position: here, note: 'Torn' }, ['position'])).toEqual({
    note: 'Torn',
    position: here,
  });
});
