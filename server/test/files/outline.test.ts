import { existsSync, readFileSync } from 'node:fs';
import { LIMITS, toLngLat, trackOf, type LngLat } from '@racetrack/domain';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { circuitsOnOneServer, TEST_RING, TEST_TRACK } from './ring';

const newCircuit = circuitsOnOneServer();
const LAP = TEST_RING.outline;
const PIT_LANE = [3800, 3900, 0, 100, 200].map((metres) =>
  toLngLat(TEST_TRACK.positionAt(metres, 'right', 20)),
);
const BOUNDARY = Array.from({ length: 41 }, (_, n) => toLngLat(TEST_TRACK.positionAt(n * 100, 'left', 40)));

const line = (coordinates: unknown) => ({ type: 'LineString', coordinates });
const collection = (...geometries: unknown[]) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: geometries.map((geometry) => ({ type: 'Feature', geometry })),
  });
const points = (tag: string, part: LngLat[]) =>
  part.map(([lng, lat]) => `<${tag} lat="${lat}" lon="${lng}"><ele>90</ele></${tag}>`).join('');
const gpx = (...segments: LngLat[][]) =>
  `<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1"><trk><name>Lap & pits</name>${segments.map((part) => `<trkseg>${points('trkpt', part)}</trkseg>`).join('')}</trk></gpx>`;
const KML = `<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Placemark><Point><coordinates>-1,52</coordinates></Point></Placemark>
<Placemark><LineString><coordinates>\n${LAP.map((point) => `${point},0`).join('\n')}</coordinates></LineString></Placemark></Document></kml>`;

async function load(file: string | Uint8Array, lengthM = TEST_RING.lengthM) {
  const { admin, path } = await newCircuit({ outline: false, sectors: false, lengthM });
  return admin.send('PUT', `${path}/outline`, file);
}

test.each<[string, string | Uint8Array]>([
  ['a bare line', JSON.stringify(line(LAP))],
  ['an unclosed line with heights', collection(line(LAP.slice(0, -1).map((point) => [...point, 90])))],
  ['UTF-16', iconv.encode(collection(line(LAP)), 'utf-16le', { addBOM: true })],
  ['a polygon', collection({ type: 'Polygon', coordinates: [LAP, PIT_LANE] })],
  [
    'a lap among a point, a pit lane and a boundary',
    collection(
      null,
      { type: 'Point', coordinates: LAP[0] },
      line(PIT_LANE),
      { type: 'Polygon', coordinates: [BOUNDARY] },
      line(LAP),
    ),
  ],
  ['a lap and a pit lane in one line', collection({ type: 'MultiLineString', coordinates: [LAP, PIT_LANE] })],
  [
    'pieces out of order, one drawn backwards',
    collection(
      line(LAP.slice(0, 21)),
      line(PIT_LANE),
      line(LAP.slice(50)),
      line(LAP.slice(20, 51).reverse()),
    ),
  ],
  ['GPX', gpx(LAP)],
  ['GPX with split and empty segments', gpx(LAP.slice(0, 30), [], LAP.slice(30))],
  ['GPX that lost its signal near the end', gpx(LAP.slice(0, 68), LAP.slice(68))],
  ['GPX of three laps', gpx([...LAP, ...LAP, ...LAP])],
  ['a GPX route', `<gpx><rte>${points('rtept', LAP)}</rte></gpx>`],
  ['KML', KML],
  ['KMZ', zipSync({ 'doc.kml': strToU8(KML) })],
])('%s gives the lap', async (_, file) => {
  expect((await load(file)).body.outline).toEqual(LAP);
});

test.each<[string, string, number, string]>([
  ['nothing', '', 400, 'not a GeoJSON, GPX or KML file'],
  ['a table', 'code,type\nA,fence', 400, 'not a GeoJSON, GPX or KML file'],
  ['half a GeoJSON file', collection(line(LAP)).slice(0, 500), 400, 'cut short'],
  ['half a GPX file', gpx(LAP).slice(0, 3000), 400, 'cut short'],
  ['half a KML file', KML.slice(0, 1200), 400, 'cut short'],
  [
    'a GPX point with no number',
    gpx(LAP).replace(/lat="[^"]*"/, 'lat="north"'),
    400,
    'not a pair of numbers',
  ],
  ['points alone', collection({ type: 'Point', coordinates: [-1, 52] }), 400, 'holds no line'],
  [
    'grid metres',
    collection(
      line([
        [467000, 242000],
        [467900, 242000],
        [467500, 242700],
      ]),
    ),
    400,
    'not longitude and latitude',
  ],
  [
    'too many points',
    collection(line(Array(LIMITS.outlineFilePoints + 1).fill([-1, 52]))),
    413,
    '50,000 points',
  ],
  ['too much markup', `<gpx>${'<a/>'.repeat(400_000)}</gpx>`, 413, '50,000 points'],
])('%s is refused with its cause', async (_, file, status, words) => {
  const reply = await load(file);
  expect([reply.status, reply.body.error?.message]).toEqual([status, expect.stringContaining(words)]);
});

test.skipIf(!existsSync('../shared/data')).each([
  ['outlines/silverstone.geojson', 5891],
  ['outlines/spa.geojson', 7004],
  ['outlines/suzuka.geojson', 5807],
  ['gpx/around-visnjan-with-car.gpx', 2700],
])('%s measures about %i m', async (name, lengthM) => {
  const { body } = await load(readFileSync(`../shared/data/${name}`), lengthM);
  expect(trackOf(body)!.measuredM / lengthM).toBeCloseTo(1, 1);
});
