import { REGISTER_COLUMNS } from '@racetrack/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { circuitsOnOneServer, TEST_RING } from './ring';
import { workbookOf, type SheetCell } from './workbook';

/** Whatever the bytes, the answer is a result or a coded refusal. FUZZ_RUNS and FUZZ_SEED search further. */

const newCircuit = circuitsOnOneServer();
const RUNS = { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: Number(process.env.FUZZ_RUNS ?? 120) };

function expectAnswered({ status, code, text }: { status: number; code?: string; text: string }) {
  if (status >= 300) expect(code, text).toMatch(/^(bad_file|bad_input|too_large)$/);
}

/** A sound file with a few bytes changed, and perhaps cut short. */
function damaged(file: Buffer) {
  const edits = fc.array(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), { maxLength: 4 });
  return fc
    .tuple(edits, fc.option(fc.nat(file.length), { freq: 2, nil: undefined }))
    .map(([changes, end]) => {
      const bytes = Buffer.from(file);
      for (const [at, byte] of changes) bytes[at] = byte;
      return bytes.subarray(0, end);
    });
}

const odd = fc.oneof(
  fc.constantFrom(
    '',
    '"',
    "'",
    '=""',
    '__proto__',
    '-0',
    '1e999',
    '1,250',
    '1.250',
    '#N/A',
    '03/04/2024',
    '99/99/9999',
    '\0',
    '\uD800',
  ),
  fc.string({ unit: 'binary', maxLength: 5 }),
  fc.double().map(String),
);
const usually = (...values: string[]) => fc.oneof({ weight: 12, arbitrary: fc.constantFrom(...values) }, odd);
const metres = fc.oneof(usually('', '0', '4000', '3999.9'), fc.nat(4000).map(String));
const registerRows = fc.array(
  fc
    .tuple(
      usually('A', 'B', 'C', 'D', '007', '7'),
      usually('fence', 'Tyre wall'),
      fc.oneof(
        usually('T1', 'New'),
        fc.nat(10_000).map((n) => `S${n}`),
      ),
      fc.oneof(
        fc.constant(['', '']),
        fc.tuple(usually('52.004', '51.996', '90', '-90'), usually('-1', '-1.01', '180')),
      ),
      metres,
      usually('', 'left', 'right'),
      usually('', '2024-01-31', '31/01/2024', '01/31/2024'),
      usually('', 'good', 'failed'),
      usually('', 'note'),
    )
    .map((row) => row.flat()),
  { maxLength: 6 },
);
const separator = fc.constantFrom(',', ';', '\t');
const asCsv = ([rows, between]: [(readonly string[])[], string]) =>
  rows.map((row) => row.join(between)).join('\n');
const sheetCell = fc.oneof(
  fc.double(),
  fc.date(),
  fc.constant(null),
  fc.constantFrom({ xml: 't="b"><v>1</v>' }, { xml: 's="1"><v>1e300</v>' }),
);

test('register files', async () => {
  const circuit = await newCircuit();
  const table = registerRows.map((rows) => [[...REGISTER_COLUMNS], ...rows]);
  const workbook = fc.tuple(table, fc.nat(9), sheetCell).map(([rows, column, cell]) =>
    workbookOf({
      Assets: rows.map((row, n): SheetCell[] => (n === 1 ? (row as SheetCell[]).with(column, cell) : row)),
    }),
  );
  const sound = workbookOf({
    Assets: [
      ['code', 'type', 'sector'],
      ['A', 'fence', 'T1'],
    ],
  });
  const file = fc.oneof(
    { weight: 3, arbitrary: fc.tuple(table, separator).map(asCsv) },
    workbook,
    damaged(sound),
    fc.uint8Array(),
  );
  await fc.assert(
    fc.asyncProperty(file, async (bytes) => {
      const preview = await circuit.sendRegister(bytes, 'skipRejected=true&createSectors=true&dryRun=true');
      const stored = await circuit.sendRegister(bytes, 'skipRejected=true&createSectors=true');
      expectAnswered(stored);
      // What the preview promised is what is stored.
      expect({ ...stored.body, stored: false }).toEqual({ ...preview.body, stored: false });
    }),
    RUNS,
  );
  expect((await circuit.assets()).length).toBeGreaterThan(3);
});

test('grip files', async () => {
  const circuit = await newCircuit();
  const rows = fc.array(fc.tuple(metres, usually('52'), usually('-1'), usually('0', '0.5', '1.5')), {
    maxLength: 4,
  });
  const table = rows.map((readings) => [['distance_m', 'lat', 'lng', 'mu'], ...readings]);
  const file = fc.oneof(fc.tuple(table, separator).map(asCsv), fc.uint8Array());
  await fc.assert(
    fc.asyncProperty(file, async (bytes) => expectAnswered(await circuit.sendSurvey(bytes))),
    RUNS,
  );
});

test('outline files', async () => {
  const { admin, path } = await newCircuit();
  const lap = TEST_RING.outline.filter((_, n) => n % 12 === 0);
  const point = fc.oneof(
    { weight: 20, arbitrary: fc.constantFrom(...lap) },
    fc.array(fc.double(), { maxLength: 3 }),
    fc.jsonValue(),
  );
  const line = fc.array(point, { maxLength: 6 });
  const geometry = fc.record({
    type: fc.constantFrom('LineString', 'MultiLineString', 'Polygon', 'MultiPolygon', 'Point'),
    coordinates: fc.oneof(line, fc.array(line, { maxLength: 3 }), fc.jsonValue()),
  });
  const file = fc.oneof(
    fc
      .array(geometry, { maxLength: 3 })
      .map((geometries) => JSON.stringify({ type: 'GeometryCollection', geometries })),
    damaged(
      Buffer.from(
        `<gpx><trk><trkseg>${lap.map(([lng, lat]) => `<trkpt lat="${lat}" lon="${lng}"/>`).join('')}</trkseg></trk></gpx>`,
      ),
    ),
    damaged(
      Buffer.from(
        `<kml><Placemark><LineString><coordinates>${lap.join(' ')}</coordinates></LineString></Placemark></kml>`,
      ),
    ),
    fc.json(),
    fc.uint8Array(),
  );
  await fc.assert(
    fc.asyncProperty(file, async (bytes) =>
      expectAnswered(await admin.send('PUT', `${path}/outline`, bytes)),
    ),
    RUNS,
  );
});
