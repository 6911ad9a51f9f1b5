import { lapMetresField, latField, lngField } from '../fields';
import { checkedBy, Unreadable, type CellReader } from './row-reader';
import { halfWidth, type Cell, type Row } from './table';

type Mark = '.' | ',';

const PLAIN = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;
/** Thousands behind one kind of mark, then perhaps decimals behind another. */
const GROUPED = /^([+-]?[1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)([.,])(\d+))?$/;
/** 1,250 and 1.250 are each a thousand and more in one country, and one and a quarter in another. */
const TWO_WAYS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const LONGEST_NUMBER = 40;
const NOT_A_NUMBER = new Unreadable('is not a number.');

function digitsOf(cell: Cell | undefined, unit?: RegExp): string {
  if (typeof cell !== 'string' || cell.length > LONGEST_NUMBER) return '';
  const text = halfWidth(cell);
  return (unit ? text.replace(unit, '') : text).replace(/^'/, '').replace(/^[−–]/, '-');
}

/** For quantities that never reach a thousand, in which any mark is the decimal mark. */
export function smallNumber(cell: Cell, unit?: RegExp): number | Unreadable {
  if (typeof cell === 'number') return Number.isFinite(cell) ? cell : NOT_A_NUMBER;
  const digits = digitsOf(cell, unit);
  return PLAIN.test(digits) ? Number(digits.replace(',', '.')) + 0 : NOT_A_NUMBER;
}

function degrees(cell: Cell): number | Unreadable {
  const value = smallNumber(cell, /\s?°$/);
  return value instanceof Unreadable
    ? new Unreadable('is not in decimal degrees, such as 52.0787 or -1.0169.')
    : value;
}

export const readLat = checkedBy(latField, degrees);
export const readLng = checkedBy(lngField, degrees);

const METRES = /\s?m$/i;

function decimalMarkOf(digits: string): Mark | undefined {
  if (TWO_WAYS.test(digits)) return undefined;
  const grouped = GROUPED.exec(digits);
  if (grouped) return grouped[3] as Mark | undefined;
  return PLAIN.test(digits) ? (/[.,]/.exec(digits)?.[0] as Mark | undefined) : undefined;
}

function marksIn<Column extends string>(rows: readonly Row<Column>[], columns: readonly Column[]): Mark[] {
  const marks = new Set<Mark | undefined>();
  for (const { cells } of rows) {
    for (const column of columns) marks.add(decimalMarkOf(digitsOf(cells[column], METRES)));
  }
  return Array.from(marks).filter((mark) => mark !== undefined);
}

/** Reads `distance_m`. Its other values settle what `1,250` means, or else the file's coordinates do. */
export function lapMetresReader(rows: readonly Row<'distance_m' | 'lat' | 'lng'>[]): CellReader<number> {
  let marks: Mark[] | undefined;
  function decimalMark(): Mark | undefined {
    if (!marks) {
      marks = marksIn(rows, ['distance_m']);
      if (marks.length === 0) marks = marksIn(rows, ['lat', 'lng']);
    }
    return marks.length === 1 ? marks[0] : undefined;
  }

  return checkedBy(lapMetresField, (cell) => {
    const digits = digitsOf(cell, METRES);
    const [, grouped, mark, , decimals = '0'] = GROUPED.exec(digits) ?? [];
    if (!grouped) return smallNumber(cell, METRES);
    const whole = grouped.replace(/[^\d-]/g, '');
    if (!TWO_WAYS.test(digits)) return Number(`${whole}.${decimals}`);
    if (decimalMark()) return decimalMark() === mark ? smallNumber(digits) : Number(whole);
    return new Unreadable(
      `could be ${whole} m or a thousandth of that. Write it with no thousands mark and at most two decimals.`,
    );
  });
}
