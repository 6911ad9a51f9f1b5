import { dayField } from '../fields';
import type { CalendarDay } from '../records/types';
import { Unreadable, type CellReader } from './row-reader';
import { halfWidth, type Cell } from './table';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date's meaning in each order. A day that does not exist is null. */
export type DateMeanings = Record<DateOrder, CalendarDay | null>;

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const LONGEST_DATE = 60;
const TIME = /(?:t|,? )(\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)?(?: ?[ap]m)?) ?(?:z|utc|[+-]\d\d:?(?:\d\d)?)?$/;
const MIDNIGHT = /^(?:0?0[0:.,]+|12:[0:.,]+ ?am)$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const YEAR_FIRST = /^(\d{4})[-/. ]+(\d\d?|[a-z]+)[-/. ]+(\d\d?)\.?$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]+)[-/., ]*(\d{4})$/;
const NAME_THEN_DAY = /^([a-z]+)[-/. ]+(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d{4})$/;
const EITHER_ORDER = /^(\d\d?)[-/. ]+(\d\d?)[-/. ]+(\d{4})\.?$/;
const SHORT_YEAR = /^\d\d?[-/. ]+(?:\d\d?|[a-z]+)[-/. ]+\d\d$/;

const NOT_A_DATE = new Unreadable('is not a real date from 1900 to 2199. Write it as YYYY-MM-DD.');
const ORDER_WORDS = { dmy: 'day first', mdy: 'month first' };
/** The reason of a row that waits for the Admin to say which order the file uses. */
export const ORDER_UNKNOWN = new Unreadable('could be day first or month first. Choose the order of dates.');

function realDay(year = '', month = '', day = ''): CalendarDay | null {
  const named = month.length < 3 ? month : String(MONTHS.findIndex((name) => name.startsWith(month)) + 1);
  return dayField.safeParse(`${year}-${named.padStart(2, '0')}-${day.padStart(2, '0')}`).data ?? null;
}

function fixedDay(text: string): CalendarDay | null {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return realDay(yearFirst[1], yearFirst[2], yearFirst[3]);
  const dayFirst = DAY_THEN_NAME.exec(text);
  if (dayFirst) return realDay(dayFirst[3], dayFirst[2], dayFirst[1]);
  const nameFirst = NAME_THEN_DAY.exec(text);
  return nameFirst && realDay(nameFirst[3], nameFirst[1], nameFirst[2]);
}

export function meaningsOf(cell: Cell): DateMeanings | Unreadable {
  const written = cell instanceof Date ? (cell.toJSON() ?? '') : String(cell);
  if (written.length > LONGEST_DATE) return NOT_A_DATE;
  const stamp = halfWidth(written).toLowerCase().replace(/\s+/g, ' ').replace(/^'/, '').replace(WEEKDAY, '');
  const time = TIME.exec(stamp);
  // 23:00 is usually the next day's midnight, shifted into another time zone.
  if (time && !MIDNIGHT.test(time[1]!)) return new Unreadable('has a time of day. Give the date alone.');
  const text = stamp.slice(0, time?.index);
  if (SHORT_YEAR.test(text)) return new Unreadable('has a year of two digits. Write the year in full.');
  if (/^\d{5}$/.test(text))
    return new Unreadable("is a spreadsheet's day number. Format the column as dates.");
  const [, first, second, year] = EITHER_ORDER.exec(text) ?? [];
  if (year) return { dmy: realDay(year, second, first), mdy: realDay(year, first, second) };
  const day = fixedDay(text);
  return { dmy: day, mdy: day };
}

/**
 * Reads one column of dates. `03/04/2024` takes the order that the Admin chose, or else the one order that the
 * column's other dates allow.
 */
export function dayReader(
  column: readonly (Cell | undefined)[],
  chosen?: DateOrder,
): CellReader<CalendarDay> {
  const meanings = new Map<Cell, DateMeanings | Unreadable>();
  const proven = new Set<DateOrder>();
  for (const cell of column) {
    if (cell === undefined || meanings.has(cell)) continue;
    const meaning = meaningsOf(cell);
    meanings.set(cell, meaning);
    if (!(meaning instanceof Unreadable) && !meaning.dmy !== !meaning.mdy)
      proven.add(meaning.dmy ? 'dmy' : 'mdy');
  }
  const order = chosen ?? (proven.size === 1 ? Array.from(proven)[0] : undefined);

  return (cell) => {
    const meaning = meanings.get(cell) ?? meaningsOf(cell);
    if (meaning instanceof Unreadable) return meaning;
    const { dmy, mdy } = meaning;
    const either = dmy ?? mdy;
    if (!either) return NOT_A_DATE;
    if (order) return meaning[order] ?? new Unreadable(`is no date when read ${ORDER_WORDS[order]}.`);
    return dmy && mdy && dmy !== mdy ? ORDER_UNKNOWN : either;
  };
}
