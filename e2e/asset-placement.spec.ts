import type { Page } from '@playwright/test';
import { metresBetween, type Asset } from '@racetrack/domain';
import { TEST_RING } from '../src/test/test-ring';
import { expect, expectAccessible, standAt, test } from './support/fixtures';
import { choose, drawn, metresShown, middleOf, placeLine, tapAt, theMap, zoomInOn } from './support/map';
import { button } from './support/screen';
import type { TestCircuit } from './support/test-circuit';

const { outline } = TEST_RING;
const codeBox = (page: Page) => page.getByLabel('Code', { exact: true });
const storedAssets = async ({ admin, route }: TestCircuit) =>
  (await admin.send<{ items: Asset[] }>('GET', `${route}/assets`)).items;

async function typeMetres(page: Page, metres: string, side: string): Promise<void> {
  await button(page, 'Type metres and side').click();
  await page.getByLabel('Metres from the start line').fill(metres);
  await page.getByRole('radio', { name: side }).click();
  await button(page, 'Place pin').click();
}

test('a tap places the pin and suggests the sector, and a drag moves it', async ({ circuit, openAs }) => {
  const page = await openAs(circuit.admin, circuit.paths.newAsset);
  const spot = circuit.track.positionAt(2000, 'right', 20);
  await zoomInOn(page, outline, spot);
  await tapAt(page, outline, spot);
  await expect(placeLine(page)).toHaveText(/^T2 · driver's right · (1,99\d|2,00\d) m$/);
  await expect(button(page, 'Sector: T2')).toBeVisible();
  await expectAccessible(page);

  // The oval's southern tip runs west, and its outside is the driver's left.
  const pin = await middleOf(page, 'chosen');
  await page.mouse.move(pin.x, pin.y);
  await page.mouse.down();
  await page.mouse.move(pin.x - 80, pin.y + 50, { steps: 8 });
  await expect(placeLine(page)).toHaveText(/^T2 · driver's left/);
  await page.mouse.up();
  expect(await metresShown(page)).toBeGreaterThan(2020);
  expect(await middleOf(page, 'chosen')).toEqual({
    x: expect.closeTo(pin.x - 80, 0),
    y: expect.closeTo(pin.y + 50, 0),
  });
});

test('a tap from afar zooms in for a second, exact one', async ({ circuit, openAs }) => {
  const page = await openAs(circuit.admin, circuit.paths.newAsset);
  const spot = circuit.track.positionAt(700, 'left', 9);
  await tapAt(page, outline, circuit.track.positionAt(740, 'right', 20));
  await tapAt(page, outline, spot);
  await expect(placeLine(page)).toHaveText(/^T1 · driver's left · (699|700|701) m$/);
});

test('metres and side can be typed, and a picked sector is questioned but kept', async ({
  circuit,
  openAs,
}) => {
  const page = await openAs(circuit.admin, circuit.paths.newAsset);
  await typeMetres(page, '4200', "Driver's left");
  await expect(page.getByText('The lap is only 4,000 m long.')).toBeVisible();
  await page.getByLabel('Metres from the start line').fill('412');
  await button(page, 'Place pin').click();
  await expect(placeLine(page)).toHaveText("T1 · driver's left · 412 m");

  await choose(page, 'Sector', 'T3');
  await typeMetres(page, '1800', "Driver's right");
  await expect(page.getByText('The pin is in T2, not T3.')).toBeVisible();
  await button(page, 'Change to T2').click();
  await expect(placeLine(page)).toHaveText("T2 · driver's right · 1,800 m");
});

test('a good fix places the pin, and a doubtful one is only offered', async ({ circuit, openAs }) => {
  const page = await openAs(circuit.admin, circuit.paths.newAsset);
  await button(page, 'Use my location').click();
  await expect(page.getByText(/Location is off for this app.*Tap the map instead/)).toBeVisible();

  await standAt(page, { lat: 51.5, lng: -1 });
  await button(page, 'Use my location').click();
  await expect(page.getByText(/You are 55 km from the circuit/)).toBeVisible();

  await standAt(page, circuit.track.positionAt(3000, 'left'), 800);
  await button(page, 'Use my location').click();
  await expect(page.getByText(/Your position is rough \(±800 m\)/)).toBeVisible();
  await expect(placeLine(page)).toHaveText('Tap the map to place the pin');
  await button(page, 'Use it anyway').click();
  await expect(page.getByText('GPS ±800 m')).toBeVisible();

  await standAt(page, circuit.track.positionAt(412, 'right'), 4);
  await button(page, 'Use my location').click();
  await expect(placeLine(page)).toHaveText("T1 · driver's right · 412 m");
  await expect(page.getByText('GPS ±4 m')).toBeVisible();
});

test('the pin can be placed with the keyboard alone', async ({ circuit, openAs }) => {
  const page = await openAs(circuit.admin, circuit.paths.newAsset);
  await theMap(page).focus();
  for (const key of [...Array(7).fill('ArrowRight'), '+', 'Enter']) await page.keyboard.press(key);
  await expect(placeLine(page)).toHaveText(/^T1 · driver's left/);
  const [pin, map] = [await middleOf(page, 'chosen'), (await theMap(page).boundingBox())!];
  expect(Math.hypot(pin.x - map.x - map.width / 2, pin.y - map.y - map.height / 2)).toBeLessThan(1);
});

test('"Save and add next" keeps type and sector, and proposes the next free code', async ({
  circuit,
  openAs,
}) => {
  await circuit.addAsset({ code: 'AR-010' });
  const page = await openAs(circuit.admin, circuit.paths.newAsset);
  await button(page, 'Save').click();
  for (const complaint of ['Place the pin first.', 'Choose a type.', 'Choose a sector.']) {
    await expect(page.getByText(complaint)).toBeVisible();
  }

  await typeMetres(page, '1600', "Driver's left");
  await choose(page, 'Type', 'Armco');
  await codeBox(page).fill('ar-010');
  await page.getByLabel('Notes (optional)').fill('Three rails');
  await button(page, 'Save and add next').click();
  await expect(codeBox(page)).toHaveAttribute('aria-invalid', 'true');
  await codeBox(page).fill('AR-009');
  await button(page, 'Save and add next').click();

  await expect(codeBox(page)).toHaveValue('AR-011');
  await expect(button(page, 'Type: Armco')).toBeVisible();
  await expect(button(page, 'Sector: T2')).toBeVisible();
  await expect(page.getByLabel('Notes (optional)')).toHaveValue('');
  await expect(placeLine(page)).toHaveText('Tap the map to place the pin');
  await expect(theMap(page)).toHaveAccessibleName(/2 pins/);

  await tapAt(page, outline, circuit.track.positionAt(1630, 'left'));
  await button(page, 'Save').click();
  await expect
    .poll(() => storedAssets(circuit))
    .toMatchObject([
      { code: 'AR-009', type: 'barrier_armco', sectorId: circuit.sectors.T2.id, notes: 'Three rails' },
      { code: 'AR-010' },
      { code: 'AR-011', type: 'barrier_armco', sectorId: circuit.sectors.T2.id, notes: '' },
    ]);
});

test('a half-filled form survives a reload', async ({ circuit, openAs }) => {
  const page = await openAs(circuit.admin, circuit.paths.newAsset);
  await codeBox(page).fill('KB-7');
  await typeMetres(page, '412', "Driver's right");
  await expect(button(page, 'Sector: T1')).toBeVisible();
  await page.reload();
  await expect(codeBox(page)).toHaveValue('KB-7');
  await expect(placeLine(page)).toHaveText("T1 · driver's right · 412 m");
  await button(page, 'Discard them').click();
  await expect(codeBox(page)).toHaveValue('');
});

test('an edit sends only what changed, and never moves the asset', async ({ circuit, openAs }) => {
  const asset = await circuit.addAsset();
  const page = await openAs(circuit.admin, circuit.paths.editAsset(asset.id));
  await standAt(page, circuit.track.positionAt(3000, 'left'));
  await expect(placeLine(page)).toHaveText("T1 · driver's right · 400 m");
  await circuit.admin.send('PATCH', `${circuit.route}/assets/${asset.id}`, { type: 'fence' });

  await page.getByLabel('Notes (optional)').fill('Belt renewed');
  const sent = page.waitForRequest((request) => request.method() === 'PATCH');
  await button(page, 'Save').click();
  const { observedAt, sentAt, ...fields } = (await sent).postDataJSON();
  expect(fields).toEqual({ notes: 'Belt renewed' });
  await expect(page).toHaveURL(circuit.paths.asset(asset.id));
  await expect
    .poll(() => storedAssets(circuit))
    .toMatchObject([{ type: 'fence', notes: 'Belt renewed', lat: asset.lat, lng: asset.lng }]);
});

test('unplaced assets are placed one after another', async ({ circuit, openAs }) => {
  const file = Buffer.from('code,type,sector\nDR-1,drain,T1\nDR-2,drain,T1\nDR-3,drain,T2\n');
  await circuit.admin.send('POST', `${circuit.route}/assets/import`, file);
  const page = await openAs(circuit.admin, circuit.paths.placeAssets);
  await expect(page.getByText('3 assets not placed')).toBeVisible();
  await button(page, 'Save and next').click();
  await expect(page.getByText('Place the pin first.')).toBeVisible();

  const spot = circuit.track.positionAt(700, 'right', 30);
  await tapAt(page, outline, spot);
  await expect(drawn(page, 'chosen')).toBeVisible();
  await button(page, 'Save and next').click();
  await expect(page.getByText('DR-2', { exact: true })).toBeVisible();
  await button(page, 'Skip').click();
  await typeMetres(page, '2000', "Driver's left");
  await button(page, 'Save and next').click();
  await expect(page.getByText('1 asset skipped')).toBeVisible();

  await expect
    .poll(async () => (await storedAssets(circuit)).map(({ lat }) => lat !== null))
    .toEqual([true, false, true]);
  const [{ lat, lng }] = (await storedAssets(circuit)) as [Asset];
  expect(metresBetween({ lat: lat!, lng: lng! }, spot)).toBeLessThan(8);
});
