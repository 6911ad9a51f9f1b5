import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dayField } from '../fields';
import { csvFileName } from './csv-text';
import { dayReader, type DateOrder } from './dates';
import { lapMetresReader, readLat, readLng } from './numbers';
import { Unreadable } from './row-reader';
import type { Cell } from './table';

const SEEDED = { seed: 1, numRuns: 2000 };
const shown = <Value>(value: Value | Unreadable) => (value instanceof Unreadable ? value.reason : value);
const days = (column: Cell[], order?: DateOrder) => column.map(dayReader(column, order)).map(shown);
const scrambled = (...pieces: string[]) =>
  fc.array(fc.constantFrom(...pieces), { maxLength: 8 }).map((parts) => parts.join(''));

function metres(column: Cell[], lat?: string) {
  const rows = column.map((distance_m) => ({ line: 2, overflows: false, cells: { distance_m, lat } }));
  return column.map(lapMetresReader(rows)).map(shown);
}

describe('dates', () => {
  test.each([
    '2024-03-25',
    '2024/3/25',
    '20240325',
    '25.03.2024',
    '25. 3. 2024.',
    '3/25/2024 12:00:00 AM',
    '25/03/2024 0:00',
    '2024-03-25 00:00:00',
    '2024-03-25T00:00:00.000Z',
    '2024-03-25T00:00:00+13:00',
    '25-Mar-2024',
    '25th March 2024',
    'Monday, March 25, 2024',
    new Date('2024-03-25'),
  ])('%s is 25 March 2024', (cell) => expect(days([cell])).toEqual(['2024-03-25']));

  test.each<[Cell, string]>([
    ['2023-02-31', 'not a real date'],
    ['31/02/2023', 'not a real date'],
    ['N/A', 'not a real date'],
    ['2024', 'not a real date'],
    ['25 Ma 2024', 'not a real date'],
    ['1899-12-30', 'not a real date'],
    [new Date(NaN), 'not a real date'],
    ['25/03/24', 'year of two digits'],
    [45376, 'day number'],
    ['2024-03-24T23:00:00Z', 'time of day'],
    ['03/04/2024', 'day first or month first'],
  ])('%s is not guessed at', (cell, words) => expect(days([cell])).toEqual([expect.stringContaining(words)]));

  test('other rows settle the order, unless they disagree or are no dates', () => {
    const asked = expect.stringContaining('day first or month first');
    expect(days(['03/04/2024', '25/03/2024'])).toEqual(['2024-04-03', '2024-03-25']);
    expect(days(['03/04/2024', '03/25/2024'])).toEqual(['2024-03-04', '2024-03-25']);
    expect(days(['03/04/2024', '25/03/2024', '03/25/2024'])).toEqual([asked, '2024-03-25', '2024-03-25']);
    expect(days(['03/04/2024', '31/02/2024', '2024-03-25', '05/05/2024'])).toEqual([
      asked,
      expect.stringContaining('not a real'),
      '2024-03-25',
      '2024-05-05',
    ]);
  });

  test("a row that contradicts the Admin's answer is rejected", () => {
    expect(days(['03/04/2024', '25/03/2024'], 'mdy')).toEqual([
      '2024-03-04',
      'is no date when read month first.',
    ]);
  });

  test('a day written in either order is read as itself or not at all', () => {
    const anyDay = fc
      .date({ min: new Date('1900-01-01'), max: new Date('2199-12-31'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10));
    fc.assert(
      fc.property(
        fc.array(anyDay, { minLength: 1, maxLength: 3 }),
        fc.constantFrom('$3/$2/$1', '$2.$3.$1'),
        (column, form) => {
          const written = column.map((day) => day.replace(/(\d+)-(\d+)-(\d+)/, form));
          days(written).forEach((day, n) =>
            expect(day).toMatch(new RegExp(`^${column[n]}$|^could be day first`)),
          );
        },
      ),
      SEEDED,
    );
  });

  test('any text gives a real day or a reason', () => {
    fc.assert(
      fc.property(
        scrambled('2024', '02', '31', '1', '/', '-', '.', ' ', 'T', '00:00', 'feb', 'Z'),
        (text) => {
          const day = dayReader([text])(text);
          return day instanceof Unreadable || dayField.safeParse(day).success;
        },
      ),
      SEEDED,
    );
  });
});

describe('numbers', () => {
  test.each([
    ['52,079', 52.079],
    ['52.079°', 52.079],
    ['−1,5', -1.5],
    ["'-1.5", -1.5],
    ['+.5', 0.5],
    ['５２．５', 52.5],
    ['5.2E+01', 52],
  ])('latitude %s is %d', (cell, value) => expect(readLat(cell)).toBe(value));

  test.each(['52°04′43″N', '1.01 W', '0x10', 'Infinity', '1e999', '1.2.3', '52 079', '-', '181'])(
    'longitude %s is not guessed at',
    (cell) => expect(readLng(cell)).toBeInstanceOf(Unreadable),
  );

  test('metres that read one way only need no other row', () => {
    expect(metres(['1250', '1,5', '1 250', "1'250.5", '1.250,5', '1,250.5', '412 m', 12.345])).toEqual([
      1250, 1.5, 1250, 1250.5, 1250.5, 1250.5, 412, 12.345,
    ]);
  });

  test('1,250 is settled by its column, then by the coordinates, or not at all', () => {
    expect(metres(['1,250', '0,000'], '52.07')).toEqual([1.25, 0]);
    expect(metres(['1,250', '3.5'])).toEqual([1250, 3.5]);
    expect(metres(['1.250'], '52,07')).toEqual([1250]);
    expect(metres(['1.250', '900'])).toEqual([expect.stringContaining('could be 1250 m'), 900]);
    expect(metres(['1.250', '1.5', '1,5'])[0]).toContain('could be 1250 m');
  });

  test('any text gives a number within its limits or a reason', () => {
    fc.assert(
      fc.property(scrambled('1', '0', '250', '.', ',', ' ', '-', '+', 'e', 'm', "'"), (text) => {
        const [lat, [distance]] = [shown(readLat(text)), metres([text])];
        return (
          (typeof lat === 'string' || Math.abs(lat) <= 90) &&
          (typeof distance === 'string' || (distance! >= 0 && distance! <= 100_000))
        );
      }),
      SEEDED,
    );
  });
});

test("a file's name holds only the words of its title", () => {
  expect(csvFileName('../Süd "Ring"\r\n assets')).toBe('süd-ring-assets.csv');
});
