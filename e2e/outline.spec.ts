import type { Page } from '@playwright/test';
import { sectorHolds, toLatLng, trackOf, type Circuit } from '@racetrack/domain';
import { TEST_RING } from '../src/test/test-ring';
import { circuitPaths } from '../src/utils/paths';
import { expect, expectAccessible, test } from './support/fixtures';
import {
  boxOf,
  choose,
  hasRealOutlines,
  measureOutline,
  metresShown,
  placeLine,
  realOutline,
  realOutlineFile,
  tapAt,
  theMap,
  zoomInOn,
} from './support/map';
import { signUp } from './support/person';
import type { TestServer } from './support/server';
import { button } from './support/screen';
import type { TestCircuit } from './support/test-circuit';

const storedTrack = async ({ admin, route }: Pick<TestCircuit, 'admin' | 'route'>) =>
  trackOf(await admin.send<Circuit>('GET', route));

async function bareCircuit(server: TestServer, fields: object) {
  const admin = await signUp(server);
  const { id } = await admin.send<Circuit>('POST', '/circuits', {
    name: 'Bare',
    country: 'GB',
    lengthM: 4000,
    ...fields,
  });
  return { admin, route: `/circuits/${id}`, paths: circuitPaths(id) };
}

async function loadFile(page: Page, file: string | { name: string; text: string }, via = 'Load a file') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, via).click();
  await (
    await chooser
  ).setFiles(
    typeof file === 'string'
      ? file
      : { name: file.name, mimeType: 'text/plain', buffer: Buffer.from(file.text) },
  );
}

test.describe('real circuits', () => {
  test.skip(!hasRealOutlines, 'The real outlines are not on this machine.');

  for (const [name, lengthM] of Object.entries({ silverstone: 5891, suzuka: 5807, spa: 7004 })) {
    test(`${name} loads, draws in its true shape, and takes a pin`, async ({ server, openAs }) => {
      const { admin, paths } = await bareCircuit(server, { lengthM });
      const page = await openAs(admin, paths.outline);
      await loadFile(page, realOutlineFile(name));
      const outline = realOutline(name);
      const [box, ground] = [await boxOf(page, 'outline'), await measureOutline(page, outline)];
      expect(box.width / box.height).toBeCloseTo(ground.widthM / ground.heightM, 2);
      await expect(page.getByText('The lengths disagree')).toHaveCount(0);

      await page.goto(paths.newAsset);
      const spot = trackOf({ outline, lengthM })!.positionAt(1500, 'left');
      await zoomInOn(page, outline, spot, 4);
      await tapAt(page, outline, spot);
      await expect(placeLine(page)).toContainText("driver's left");
      expect(Math.abs((await metresShown(page)) - 1500)).toBeLessThanOrEqual(2);
    });
  }

  test("at Suzuka's crossover the sector decides the metres", async ({ server, openAs }) => {
    const outline = realOutline('suzuka');
    const track = trackOf({ outline, lengthM: 5807 })!;
    const [under, over] = [
      { name: 'Degner', startM: 2000, endM: 2700 },
      { name: '130R', startM: 4400, endM: 5100 },
    ];
    const crossing = Array.from({ length: 700 }, (_, n) => under.startM + n)
      .map((underM) => ({ underM, ...track.locate(track.positionAt(underM), over) }))
      .filter(({ distanceM }) => sectorHolds(over, distanceM))
      .reduce((a, b) => (b.offsetM < a.offsetM ? b : a));

    const { admin, route, paths } = await bareCircuit(server, { lengthM: 5807 });
    await admin.send('PATCH', route, { outline });
    for (const sector of [under, over]) await admin.send('POST', `${route}/sectors`, sector);
    const page = await openAs(admin, paths.newAsset);
    const spot = track.positionAt(crossing.underM - 15, 'right', 3);
    await zoomInOn(page, outline, spot, 4);
    await tapAt(page, outline, spot);
    await expect(placeLine(page)).toContainText("Degner · driver's right");
    expect(Math.abs((await metresShown(page)) - (crossing.underM - 15))).toBeLessThanOrEqual(2);

    await choose(page, 'Sector', '130R');
    await expect(placeLine(page)).toContainText('130R');
    expect(Math.abs((await metresShown(page)) - crossing.distanceM)).toBeLessThan(20);
    await expect(page.getByText(/^The pin is in/)).toHaveCount(0);
  });
});

const points = TEST_RING.outline;
const GPX = `<gpx xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>${points
  .map(([lng, lat]) => `<trkpt lat="${lat}" lon="${lng}"/>`)
  .join('')}</trkseg></trk></gpx>`;
const KML = `<kml xmlns="http://www.opengis.net/kml/2.2"><Placemark><LineString><coordinates>${points.join(' ')}</coordinates></LineString></Placemark></kml>`;

test('a GPX file loads, a bad file says why, and a wrong length gets a notice', async ({
  server,
  openAs,
}) => {
  const circuit = await bareCircuit(server, { lengthM: 5000 });
  const page = await openAs(circuit.admin, circuit.paths.outline);
  await loadFile(page, { name: 'notes.txt', text: 'Not an outline' });
  await expect(page.getByRole('alert')).toContainText(/GeoJSON/);
  await loadFile(page, { name: 'lap.gpx', text: GPX });
  await expect(
    page.getByText(/The outline measures 4,01\d m, 20% shorter than the stated 5,000 m/),
  ).toBeVisible();
  await expectAccessible(page);
});

test('a KML file answers "Where is the circuit?" in the asset form', async ({ server, openAs }) => {
  const circuit = await bareCircuit(server, {});
  const page = await openAs(circuit.admin, circuit.paths.newAsset);
  await page.getByLabel('Code', { exact: true }).fill('TW-1');
  await loadFile(page, { name: 'lap.kml', text: KML }, 'Load an outline file');
  await expect(theMap(page).getByText('Start')).toBeVisible();
  await expect(page.getByLabel('Code', { exact: true })).toHaveValue('TW-1');
});

test('the start can be moved, the lap reversed, and that undone', async ({ circuit, openAs }) => {
  const post = circuit.track.positionAt(1400, 'right');
  const placeOfPost = async () => (await storedTrack(circuit))!.locate(post);
  const page = await openAs(circuit.admin, circuit.paths.outline);

  await button(page, /^Move the start line/).click();
  await zoomInOn(page, points, circuit.track.positionAt(1000));
  await tapAt(page, points, circuit.track.positionAt(1000));
  await button(page, 'Save start line').click();
  await button(page, 'Move it').click();
  await expect.poll(placeOfPost).toMatchObject({ side: 'right', distanceM: expect.closeTo(400, -1) });

  await button(page, /^Reverse the direction/).click();
  await button(page, 'Reverse').click();
  await expect.poll(placeOfPost).toMatchObject({ side: 'left', distanceM: expect.closeTo(3600, -1) });
  await button(page, 'Undo').click();
  await expect.poll(placeOfPost).toMatchObject({ side: 'right' });
});

test('an outline can be drawn', async ({ server, openAs }) => {
  const circuit = await bareCircuit(server, { centre: { lat: 52, lng: -1 } });
  const page = await openAs(circuit.admin, circuit.paths.outline);
  await button(page, /^Draw the outline/).click();
  const tap = (x: number, y: number) => theMap(page).click({ position: { x, y } });
  await tap(50, 100);
  await tap(300, 100);
  await button(page, 'Save outline').click();
  await expect(page.getByText('An outline needs at least three different points.')).toBeVisible();

  await tap(200, 200);
  await button(page, 'Remove the last point').click();
  await tap(300, 350);
  await tap(50, 350);
  await expect(page.getByText(/^4 points/)).toBeVisible();
  await button(page, 'Save outline').click();
  await expect(theMap(page)).toHaveAccessibleName('Outline of the circuit');
  const { width, height } = await boxOf(page, 'outline');
  expect(width / height).toBeCloseTo(1, 1);
  await expect
    .poll(async () => (await storedTrack(circuit))?.measuredM)
    .toBeCloseTo((1000 / 390) * (4000 / 3), -2);
});

test("a walk's route can become the outline", async ({ server, openAs }) => {
  const circuit = await bareCircuit(server, {});
  const walk = await circuit.admin.send('POST', `${circuit.route}/walks`, {});
  const route = points.map((point, n) => ({
    ...toLatLng(point),
    t: new Date(Date.now() + n * 100).toISOString(),
  }));
  await circuit.admin.send('POST', `${circuit.route}/walks/${walk.id}/route`, { points: route });
  const page = await openAs(circuit.admin, circuit.paths.outline);
  await button(page, /^Take it from a walk/).click();
  await button(page, /73 points/).click();
  await expect
    .poll(async () => (await circuit.admin.send<Circuit>('GET', circuit.route)).outline)
    .toEqual(points);
});
