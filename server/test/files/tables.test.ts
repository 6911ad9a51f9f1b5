import { LIMITS } from '@racetrack/domain';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { circuitsOnOneServer, lines } from './ring';
import { workbookOf } from './workbook';

const newCircuit = circuitsOnOneServer();

const HEADINGS = 'code,type,sector,lat,lng,installed_on,condition,notes';
const CLEAN = lines(
  HEADINGS,
  'TW-2,tyre_wall,Südkehre,52.0041,-0.9988,2024-03-25,good,"Belt, three rows"',
  '007,drain,Südkehre,52.0042,-0.9975,2023-04-03,poor,Près du poste 4',
);
const CONTINENTAL = lines(
  'Code;Type;Sector;Latitude;Longitude;Installed on;Condition;Notes',
  'TW-2;Tyre wall;Südkehre;52,0041;-0,9988;25.03.2024;Good;Belt, three rows',
  '007 ;DRAIN;SÜD KEHRE;52,0042;-0,9975;03.04.2023;Poor;Près du poste 4',
);
const SHEET = [
  ['Asset register'],
  [],
  HEADINGS.split(','),
  ['TW-2', 'Tyre wall', 'Südkehre', 52.0041, -0.9988, new Date('2024-03-25'), 'Good', 'Belt, three rows'],
  ['007', 'Drain', 'Südkehre', 52.0042, -0.9975, new Date('2023-04-03'), 'Poor', 'Près du poste 4'],
];

test.each<[string, string | Buffer]>([
  ['a clean file', CLEAN],
  ['a BOM', `\uFEFF${CLEAN}`],
  ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
  ['CR', CLEAN.replaceAll('\n', '\r')],
  ['no last line end', CLEAN.trim()],
  ['decomposed letters', CLEAN.normalize('NFD')],
  ['a title and empty rows', `Register, 2027\n\n,,,\n${CLEAN.replace('\n007', '\n,,,,,,,\n\n007')}\n\n`],
  ['invisible spaces', CLEAN.replace('007', '007\u200B').replace('Près du', 'Près\u00A0du')],
  ['repeated headings', CLEAN.replace('\n007', `\n${HEADINGS}\n007`)],
  ['a code in ="…"', CLEAN.replace('007', '="007"')],
  ['semicolons and decimal commas', CONTINENTAL],
  ['a sep= line', `sep=;\n${CONTINENTAL}`],
  ['bars', CONTINENTAL.replaceAll(';', '|')],
  ['Windows-1252', iconv.encode(CONTINENTAL, 'windows-1252')],
  ['UTF-16 with tabs', iconv.encode(CONTINENTAL.replaceAll(';', '\t'), 'utf-16le', { addBOM: true })],
  ['XLSX', workbookOf({ Assets: SHEET })],
  ['XLSX with a cover sheet', workbookOf({ Cover: [['Code of practice']], Assets: SHEET })],
])('%s gives the same register', async (_, file) => {
  const circuit = await newCircuit({ sectors: false });
  expect(await circuit.importRegister(file, 'createSectors=true')).toMatchObject({
    stored: true,
    rejected: [],
  });
  expect(await circuit.admin.list(`${circuit.path}/sectors`)).toMatchObject([{ name: 'Südkehre' }]);
  expect(await circuit.assets()).toMatchObject([
    {
      code: '007',
      type: 'drain',
      lat: 52.0042,
      lng: -0.9975,
      installedOn: '2023-04-03',
      condition: 'poor',
      notes: 'Près du poste 4',
    },
    {
      code: 'TW-2',
      type: 'tyre_wall',
      lat: 52.0041,
      lng: -0.9988,
      installedOn: '2024-03-25',
      condition: 'good',
      notes: 'Belt, three rows',
    },
  ]);
});

test('line numbers count titles, empty lines and line breaks in cells, however long the file', async () => {
  const filler = Array.from({ length: 6000 }, (_, n) => `A-${n},fence,T1,"two\r\nlines ${'.'.repeat(60)}"`);
  const file = ['Title', '', 'code,type,sector,notes', 'X,wall,T1,', ...filler, '', 'Y,wall,T1,'].join(
    '\r\n',
  );
  const { created, rejected } = await (await newCircuit()).importRegister(file, 'dryRun=true');
  expect(created).toBe(6000);
  expect(rejected).toMatchObject([{ line: 4 }, { line: 12_006 }]);
});

test('a row with more cells than headings is rejected, and other columns are named', async () => {
  const file = lines('code,type,sector,Supplier,,notes', 'A,fence,T1,North,x,', 'B,fence,T1,,,bent, rusty');
  expect(await (await newCircuit()).importRegister(file)).toMatchObject({
    ignoredColumns: ['Supplier', 'column 5 (no heading)'],
    rejected: [{ line: 3, reason: expect.stringContaining('more cells than there are headings') }],
  });
});

test('a workbook keeps its row numbers, and nothing that a spreadsheet spoiled passes unseen', async () => {
  const error = { xml: 't="e"><f>NA()</f><v>#N/A</v>' };
  const file = workbookOf({
    Assets: [
      [],
      ['code', 'type', 'sector', 'condition', 'notes'],
      ['A', 'fence', 'T1', error],
      ['B', 'fence', 'T1', null, error],
      [new Date('2027-01-10'), 'fence', 'T1'],
      [7, 'fence', 'T1'],
    ],
  });
  const { rejected, doubts } = await (await newCircuit()).importRegister(file);
  expect(rejected).toEqual([
    { line: 3, reason: 'condition “#N/A” is not Good, Monitor, Poor or Failed.' },
    { line: 4, reason: "notes “#N/A” is a spreadsheet's error, not a value." },
    { line: 5, reason: 'code “2027-01-10” was turned into a date. Format the column as text.' },
  ]);
  expect(doubts.items).toMatchObject([
    { line: 6, code: '7', reason: expect.stringContaining('leading zeros') },
  ]);
});

test.each(['Südkehre', 'Überholt', 'Łuk 3', '5 → 6', '£5', 'Râpe à côté'])(
  '%s is stored, and never in a garbled form',
  async (notes) => {
    const garbled = iconv.decode(Buffer.from(notes), 'windows-1252');
    const file = `\uFEFF${lines('code,type,sector,notes', `A,fence,T1,${notes}`, `B,fence,T1,${garbled}`)}`;
    expect(await (await newCircuit()).importRegister(file)).toMatchObject({
      creations: { items: [{ notes }] },
      rejected: [{ line: 3, reason: expect.stringContaining('garbled letters') }],
    });
  },
);

test.each([
  ['utf-8', 'Südkehre'],
  ['utf-8', 'Kerb – 5 m'],
  ['windows-1252', 'Curva del Niño'],
  ['windows-1252', 'it’s £5'],
])('%s with no BOM and one foreign word among English ones reads exactly: %s', async (encoding, notes) => {
  const english = Array.from(
    { length: 20 },
    (_, row) => `B${row},fence,T1,The mesh is in good order and was checked`,
  );
  const file = iconv.encode(lines('code,type,sector,notes', `A,fence,T1,${notes}`, ...english), encoding);
  const { creations, rejected } = await (await newCircuit()).importRegister(file);
  expect([creations.items[0].notes, rejected]).toEqual([notes, []]);
});

test('a title that begins as a picture file does is still a title', async () => {
  const file = lines('BMW Ring', 'code,type,sector,notes', 'A,fence,T1,Südkehre');
  expect((await (await newCircuit()).importRegister(file)).creations.items).toMatchObject([
    { notes: 'Südkehre' },
  ]);
});

describe('a file that cannot be read', () => {
  const manyRows = `code,type,sector\n${'A,fence,T1\n'.repeat(LIMITS.registerRows + 1)}`;
  const bomb = () =>
    Buffer.from(
      zipSync({ 'xl/sharedStrings.xml': new Uint8Array(LIMITS.unpackedFileBytes + 1) }, { level: 1 }),
    );
  function lyingBomb() {
    const archive = bomb();
    archive.writeUInt32LE(100, 22);
    return archive;
  }

  test.each<[string, () => string | Buffer, number, string]>([
    ['nothing', () => '', 400, 'The file is empty'],
    [
      'other columns',
      () => lines('Nr;Art', '1;Zaun'),
      400,
      'lacks the columns code, type and sector. It has “Nr” and “Art”',
    ],
    ['new codes alone', () => lines('code,notes', 'A,x'), 400, 'lacks the columns type and sector'],
    ['a column twice', () => lines('code,type,sector,Type', 'A,fence,T1,kerb'), 400, 'two type columns'],
    [
      'an open quote',
      () => lines('code,type,sector', 'A,fence,T1', '"B,fence,T1', 'C,fence,T1'),
      400,
      'Line 3 opens a quotation mark',
    ],
    [
      'an open quote far from the end',
      () => manyRows.replace('A,', '"A,'),
      400,
      'Line 2 opens a quotation mark',
    ],
    [
      'a picture',
      () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
      400,
      'Save it as CSV or XLSX',
    ],
    ['an old workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 400, 'old XLS workbook'],
    [
      'another archive',
      () => Buffer.from(zipSync({ 'content.xml': strToU8('<a/>') })),
      400,
      'not an XLSX workbook',
    ],
    ['half a workbook', () => workbookOf({ Assets: SHEET }).subarray(0, 900), 400, 'Save it again'],
    [
      'two registers',
      () => workbookOf({ Old: SHEET, New: SHEET }),
      400,
      '“Old” and “New” each hold a register',
    ],
    [
      'too many rows in a sheet',
      () => workbookOf({ Assets: Array(51_000).fill([1]) }),
      413,
      'at most 50,000 rows',
    ],
    ['too many rows', () => manyRows, 413, 'at most 50,000 rows'],
    ['an endless line', () => `code,type,sector\n${','.repeat(600_000)}`, 413, 'Line 2 is too long'],
    ['too many bytes', () => Buffer.alloc(LIMITS.tableFileBytes + 1, 'a'), 413, '20 MB'],
    ['too much unpacked', bomb, 413, '100 MB'],
    ['too much unpacked, and a false size', lyingBomb, 413, '100 MB'],
    [
      'a value in the last cell',
      () => workbookOf({ Assets: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
      413,
      'too many cells',
    ],
    ['a row that no sheet has', () => workbookOf({ Assets: '<row r="4000000000"/>' }), 400, 'cannot be read'],
  ])('%s is refused with its cause', async (_, file, status, words) => {
    const circuit = await newCircuit();
    const reply = await circuit.sendRegister(file());
    expect([reply.status, reply.body.error?.message]).toEqual([status, expect.stringContaining(words)]);
    expect(await circuit.assets()).toEqual([]);
  });
});
