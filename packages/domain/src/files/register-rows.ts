import type { Side } from '../geometry/track';
import { sectorKey, sectorsInOrder } from '../queries/circuit';
import type { Records } from '../records/store';
import type { Asset, CalendarDay, LatLng, Sector } from '../records/types';
import type { RejectedLine } from '../refusal';
import { foldText, groupDigits } from '../text';
import type { AssetType, Condition } from '../vocabulary';
import { dayReader, meaningsOf, ORDER_UNKNOWN, type DateMeanings, type DateOrder } from './dates';
import { lapMetresReader, readLat, readLng } from './numbers';
import {
  damageIn,
  readCode,
  readCondition,
  readName,
  readNotes,
  readSide,
  readType,
  REGISTER_SHAPE,
  tidyText,
} from './register-cells';
import type { RegisterColumn } from './register-export';
import { RowReader, Unreadable, type CellReader } from './row-reader';
import { lackingColumns, type Row, type Table } from './table';

/** A row that can be read. What is undefined leaves a known asset's value alone. */
export interface RegisterRow {
  line: number;
  code: string;
  /** A workbook held the code as a number, which keeps no leading zeros. */
  codeWasNumber: boolean;
  known?: Asset;
  type?: AssetType;
  sectorName?: string;
  /** The sector named, or else a known asset's own. Undefined where the circuit lacks it. */
  sector?: Sector;
  position?: LatLng;
  distanceM?: number;
  side?: Side;
  installedOn?: CalendarDay;
  condition?: Condition;
  notes?: string;
}

/** The first date that reads two ways, with what each way gives. */
export interface DateQuestion extends DateMeanings {
  line: number;
  written: string;
}

export interface RegisterRows {
  rows: RegisterRow[];
  rejected: RejectedLine[];
  dateQuestion: DateQuestion | null;
}

type Reader = RowReader<RegisterColumn>;

function unlessDamaged(read: CellReader<string>, isStored: (text: string) => boolean): CellReader<string> {
  return (cell) => {
    const text = read(cell);
    const damage = text instanceof Unreadable ? undefined : damageIn(text);
    return damage && !isStored(text as string) ? damage : text;
  };
}

function readPosition(reader: Reader, known: Asset | undefined): LatLng | undefined {
  if (!reader.has('lat') && !reader.has('lng')) return undefined;
  const [lat, lng] = [reader.required('lat', readLat), reader.required('lng', readLng)];
  if (lat === undefined || lng === undefined) return undefined;
  if (lat === 0 && lng === 0 && (known?.lat !== 0 || known.lng !== 0)) {
    reader.problems.push('lat and lng are both 0. Leave them empty where the position is not known.');
  }
  return { lat, lng };
}

export function readRegisterRows(
  records: Records,
  lengthM: number,
  table: Table<RegisterColumn>,
  dateOrder?: DateOrder,
): RegisterRows {
  const result: RegisterRows = { rows: [], rejected: [], dateQuestion: null };
  const sectors = new Map(
    sectorsInOrder(records).map((sector) => [sectorKey(tidyText(sector.name)), sector]),
  );
  const assets = new Map(records.all('asset').map((asset) => [foldText(tidyText(asset.code)), asset]));
  const firstLines = new Map<string, number>();
  const readMetres = lapMetresReader(table.rows);
  const readDay = dayReader(
    table.rows.map(({ cells }) => cells.installed_on),
    dateOrder,
  );
  const readSoundCode = unlessDamaged(readCode, (code) => assets.has(foldText(code)));
  const readSectorName = unlessDamaged(readName, (name) => sectors.has(sectorKey(name)));
  let namesKnownAsset = false;

  function claim(reader: Reader, code: string, line: number): Asset | undefined {
    const key = foldText(code);
    const [known, firstLine] = [assets.get(key), firstLines.get(key)];
    if (firstLine) reader.problems.push(`The code ${code} is already on line ${firstLine}.`);
    else firstLines.set(key, line);
    if (known?.archivedAt)
      reader.problems.push(`${known.code} is archived. Restore it first, or use another code.`);
    namesKnownAsset ||= Boolean(known);
    return known;
  }

  function readRow(reader: Reader, { line, cells }: Row<RegisterColumn>): RegisterRow {
    const code = reader.required('code', readSoundCode) ?? '';
    const known = code ? claim(reader, code, line) : undefined;
    const need = code && !known ? 'required' : 'optional';
    const type = reader[need]('type', readType);
    const sectorName = reader[need]('sector', readSectorName);
    const sector = sectorName
      ? sectors.get(sectorKey(sectorName))
      : known && records.get('sector', known.sectorId);
    const position = readPosition(reader, known);
    const distanceM = reader.optional('distance_m', readMetres);
    if (distanceM !== undefined && !position && distanceM > Math.ceil(lengthM)) {
      reader.problems.push(`distance_m ${distanceM} is past the end of the ${groupDigits(lengthM)} m lap.`);
    }
    const side = reader.optional('side', readSide);
    const installedOn = reader.optional('installed_on', (cell) => {
      const day = readDay(cell);
      if (day === ORDER_UNKNOWN)
        result.dateQuestion ??= { line, written: String(cell), ...(meaningsOf(cell) as DateMeanings) };
      return day;
    });
    const condition = reader.optional('condition', readCondition);
    const isStored = (text: string): boolean => text === tidyText(known?.notes ?? '');
    const written = reader.optional('notes', unlessDamaged(readNotes, isStored));
    const notes = written && !isStored(written) ? written : undefined;
    const codeWasNumber = typeof cells.code === 'number';
    return {
      line,
      code,
      codeWasNumber,
      known,
      type,
      sectorName,
      sector,
      position,
      distanceM,
      side,
      installedOn,
      condition,
      notes,
    };
  }

  for (const source of table.rows) {
    const reader = new RowReader(source);
    const row = readRow(reader, source);
    if (reader.problems.length === 0) result.rows.push(row);
    else result.rejected.push({ line: row.line, reason: reader.problems.join(' ') });
  }
  if (!namesKnownAsset && !REGISTER_SHAPE.expected.every((column) => table.columns.includes(column))) {
    throw lackingColumns(REGISTER_SHAPE, table.columns, table.ignoredColumns);
  }
  return result;
}
