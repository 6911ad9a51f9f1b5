import { codeField, longTextField, shortTextField } from '../fields';
import type { Side } from '../geometry/track';
import { LIMITS } from '../limits';
import { ASSET_TYPE_LABELS, CONDITION_LABELS } from '../vocabulary';
import { unguarded } from './csv-text';
import type { RegisterColumn } from './register-export';
import { checkedBy, Unreadable, type CellReader } from './row-reader';
import { listed, wordKey, type Cell, type TableShape } from './table';

export const REGISTER_SHAPE: TableShape<RegisterColumn> = {
  noun: 'register',
  columns: {
    code: ['asset code'],
    type: ['asset type'],
    sector: ['sector name'],
    lat: ['latitude'],
    lng: ['longitude', 'lon', 'long'],
    distance_m: ['distance (metres)', 'distance (meters)', 'metres', 'meters'],
    side: [],
    installed_on: ['install date', 'installation date', 'date installed', 'installed'],
    condition: [],
    notes: ['note'],
  },
  expected: ['code', 'type', 'sector'],
  // A file of known codes may update one column alone.
  essential: ['code'],
  maxRows: LIMITS.registerRows,
};

/** The form in which a file's text is stored, and compared with what is stored. */
export function tidyText(text: string): string {
  // A no-break or zero-width space, pasted from a web page, would make a second asset that looks like the first.
  const plain = text
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00A0\u202F]/g, ' ')
    .replace(/[\u200B\u2060\uFEFF]/g, '');
  return plain.normalize('NFC').trim();
}

/** What a spreadsheet leaves where a formula failed. */
const FORMULA_ERROR = /^#(?:N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|CALC!)$/;
/** What Windows makes of the second and later bytes of a UTF-8 letter. */
const TRAILING_BYTE = '[\u0080-\u00BF€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]';
/** UTF-8 that was once read as Windows text ("SÃ¼d"), or a letter that was lost. */
const GARBLED = new RegExp(`[ÂÃÄÅÎ]${TRAILING_BYTE}|[âð]${TRAILING_BYTE}{2}|\uFFFD`);

/** Why this text should not become a code, a name or a note. Text that is stored already is not held to it. */
export function damageIn(text: string): Unreadable | undefined {
  if (FORMULA_ERROR.test(text)) return new Unreadable("is a spreadsheet's error, not a value.");
  if (GARBLED.test(text))
    return new Unreadable('has garbled letters. Save the file as “CSV UTF-8” or as XLSX.');
  return undefined;
}

function asText(cell: Cell): string | Unreadable {
  if (cell instanceof Date) return new Unreadable('was turned into a date. Format the column as text.');
  // A spreadsheet shows 15 digits, and keeps binary noise behind them.
  return typeof cell === 'number' ? String(Number(cell.toPrecision(15))) : tidyText(unguarded(cell));
}

export const readCode = checkedBy(codeField, asText);
export const readName = checkedBy(shortTextField.min(1, 'Enter a name.'), asText);
export const readNotes = checkedBy(longTextField, (cell) =>
  cell instanceof Date ? (cell.toJSON() ?? '').slice(0, 10) : asText(cell),
);

/** Reads a key or its label, or one of `otherWords`. */
function choiceReader<Key extends string>(
  labels: Record<Key, string>,
  otherWords: Record<string, NoInfer<Key>> = {},
): CellReader<Key> {
  const keys = new Map(Object.entries(otherWords).map(([word, key]) => [wordKey(word), key]));
  for (const key of Object.keys(labels) as Key[]) keys.set(wordKey(key), key).set(wordKey(labels[key]), key);
  const unknown = new Unreadable(`is not ${listed(Object.values<string>(labels), 'or')}.`);
  return (cell) => keys.get(wordKey(String(cell))) ?? unknown;
}

export const readType = choiceReader(ASSET_TYPE_LABELS, {
  'Armco barrier': 'barrier_armco',
  'Tecpro barrier': 'barrier_tecpro',
  'Tire wall': 'tyre_wall',
  Curb: 'kerb',
});
export const readCondition = choiceReader(CONDITION_LABELS);
export const readSide = choiceReader<Side>(
  { left: 'left', right: 'right' },
  { L: 'left', R: 'right', "driver's left": 'left', "driver's right": 'right' },
);
