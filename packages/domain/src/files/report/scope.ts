import { rangeInZone, wallClock } from '../../calendar';
import { personName } from '../../queries/circuit';
import type { Records } from '../../records/store';
import type { CalendarDay, Circuit, Timestamp } from '../../records/types';
import { compareText } from '../../text';
import type { CsvValue } from '../csv-text';

/** One table of a report: a section of its page, and a CSV file. */
export interface ReportSection {
  /** The file's name, less `.csv`. */
  name: string;
  title: string;
  /** Says which records are in it. */
  about: string;
  /** The CSV file has every column. The page leaves out those that start with `CSV_ONLY`. */
  columns: string[];
  /** In the order of the page, which may show only the first of them. */
  rows: CsvValue[][];
  /** How many the CSV file has, where that is more. */
  total?: number;
  /** The page gives its count and its download, and no rows. */
  csvOnly?: boolean;
}

export const CSV_ONLY = '~';

/** The records and the days that a report covers, and the words for what they refer to. */
export class ReportScope {
  readonly start: Timestamp;
  readonly end: Timestamp;
  /** An import gives thousands of entries one time, and formatting it is the slow part of a row. */
  private lastMoment = { at: '', shown: '' };

  constructor(
    readonly records: Records,
    readonly circuit: Circuit,
    readonly from: CalendarDay,
    readonly to: CalendarDay,
  ) {
    ({ start: this.start, end: this.end } = rangeInZone(from, to, circuit.timeZone));
  }

  /** Whether any of these instants is in the range. */
  holds(...instants: (Timestamp | null)[]): boolean {
    return instants.some((at) => at !== null && at >= this.start && at < this.end);
  }

  /** By the circuit's clocks. */
  moment(at: Timestamp | null): string {
    if (!at) return '';
    if (at !== this.lastMoment.at) {
      const { day, time } = wallClock(at, this.circuit.timeZone);
      this.lastMoment = { at, shown: `${day} ${time}` };
    }
    return this.lastMoment.shown;
  }

  person(userId: string | null): string {
    return userId ? personName(this.records, userId) : '';
  }

  code(assetId: string | null): string {
    return this.records.get('asset', assetId ?? '')?.code ?? '';
  }

  sector(sectorId: string | undefined): string {
    return this.records.get('sector', sectorId ?? '')?.name ?? '';
  }
}

export function oldestFirst<Item>(items: readonly Item[], timeOf: (item: Item) => string): Item[] {
  return [...items].sort((a, b) => compareText(timeOf(a), timeOf(b)));
}

/** Columns as pairs of a heading and the way to its value, so that the two cannot drift apart. */
export function tabulate<Item>(
  items: readonly Item[],
  columns: Record<string, (item: Item) => CsvValue>,
): Pick<ReportSection, 'columns' | 'rows'> {
  const getters = Object.values(columns);
  return { columns: Object.keys(columns), rows: items.map((item) => getters.map((get) => get(item))) };
}
