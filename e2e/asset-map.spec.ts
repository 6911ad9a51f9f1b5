import { TEST_RING } from '../src/test/test-ring';
import { expect, expectAccessible, standAt, test } from './support/fixtures';
import { boxOf, drawn, middleOf, pixelOf, theMap, zoomInOn } from './support/map';
import type { TestCircuit } from './support/test-circuit';

const { outline } = TEST_RING;

async function addFailed(circuit: TestCircuit, fields: Parameters<TestCircuit['addAsset']>[0]) {
  const asset = await circuit.addAsset(fields);
  await circuit.admin.send('PATCH', `${circuit.route}/assets/${asset.id}`, { condition: 'failed' });
  return asset;
}

test('a pin opens a preview, which leads to the detail', async ({ circuit, openAs }) => {
  const asset = await circuit.addAsset({ code: 'TW-014' });
  const page = await openAs(circuit.admin, circuit.paths.home());
  for (const label of ['Start', 'T1', 'T2', 'T3']) await expect(theMap(page).getByText(label)).toBeVisible();
  await expect(drawn(page, 'direction')).toBeVisible();

  const pin = await middleOf(page, 'pins-good');
  await page.mouse.click(pin.x + 12, pin.y);
  const preview = page.getByRole('status', { name: 'Selected asset' });
  await expect(preview).toContainText('Tyre wall · T1 · right · 400 m');
  expect((await middleOf(page, 'selected')).x).toBeCloseTo(pin.x, 0);
  await expectAccessible(page);
  await preview.getByRole('button', { name: /TW-014/ }).click();
  await expect(page).toHaveURL(circuit.paths.asset(asset.id));
});

test('crowded pins merge and show the worst, and a tap lists them all', async ({ circuit, openAs }) => {
  for (const atM of [396, 398, 402, 404]) await circuit.addAsset({ code: `TW-${atM}`, atM });
  const failed = await addFailed(circuit, { code: 'TW-400', atM: 400 });
  const page = await openAs(circuit.admin, circuit.paths.home());
  await expect(theMap(page)).toHaveAccessibleName('Map of assets. 5 pins: 1 failed, 4 good.');
  await expect(drawn(page, 'pins-good')).toHaveCount(0);

  const pin = await middleOf(page, 'pins-failed');
  await page.mouse.click(pin.x, pin.y);
  const rows = page.getByRole('dialog', { name: '5 assets here' }).getByRole('button', { name: /^TW-/ });
  await expect(rows).toHaveCount(5);
  await rows.first().click();
  await expect(page).toHaveURL(circuit.paths.asset(failed.id));
  await page.getByRole('button', { name: 'Back' }).click();

  await zoomInOn(page, outline, circuit.track.positionAt(400, 'right'), 6);
  await expect(drawn(page, 'pins-good')).toBeVisible();
});

test('the lap strip shows the worst on each side, and a tap zooms there', async ({ circuit, openAs }) => {
  await circuit.addAsset();
  await addFailed(circuit, {
    code: 'AR-1',
    sectorId: circuit.sectors.T3.id,
    ...circuit.track.positionAt(3000, 'left'),
  });
  const page = await openAs(circuit.admin, circuit.paths.home());
  await expect(page.getByRole('button', { name: /^Zoom to .* worst failed$/ }).first()).toBeVisible();
  const bar = (await page.getByTestId('lap-strip-failed').boundingBox())!;
  const goodBar = (await page.getByTestId('lap-strip-good').boundingBox())!;
  expect(bar.y + bar.height / 2).toBeLessThan(goodBar.y);

  const whole = await boxOf(page, 'outline');
  await page.mouse.click(bar.x + bar.width / 2 + 6, bar.y + bar.height / 2);
  await expect.poll(async () => (await boxOf(page, 'outline')).width / whole.width).toBeGreaterThan(3);
  const [pin, map] = [await middleOf(page, 'pins-failed'), (await theMap(page).boundingBox())!];
  expect(Math.hypot(pin.x - map.x - map.width / 2, pin.y - map.y - map.height / 2)).toBeLessThan(50);

  await page.getByRole('button', { name: 'Show the whole circuit' }).click();
  await expect.poll(async () => (await boxOf(page, 'outline')).width).toBeCloseTo(whole.width, 0);
});

test('the map pans, pinches and zooms by its buttons, with a true scale bar', async ({ circuit, openAs }) => {
  const page = await openAs(circuit.admin, circuit.paths.home(), { hasTouch: true });
  const whole = await boxOf(page, 'outline');
  const scale = drawn(page, 'scale');
  const barM = Number((await scale.innerText()).replace(' m', ''));
  expect((await scale.locator('div').last().boundingBox())!.width / barM).toBeCloseTo(whole.width / 1560, 2);

  const { x, y } = await middleOf(page, 'outline');
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 60, y, { steps: 12 });
  await page.mouse.up();
  expect((await boxOf(page, 'outline')).x - whole.x).toBeGreaterThan(45);

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(async () => (await boxOf(page, 'outline')).width / whole.width).toBeCloseTo(2, 1);

  const touch = await page.context().newCDPSession(page);
  const fingers = (apartPx: number) => [-1, 1].map((way) => ({ x: x + way * apartPx, y, id: way + 1 }));
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(120) });
  for (let apartPx = 115; apartPx >= 50; apartPx -= 5) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(apartPx) });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  expect((await boxOf(page, 'outline')).width / whole.width).toBeLessThan(1.3);
});

test('my position shows when asked for', async ({ circuit, openAs }) => {
  const page = await openAs(circuit.admin, circuit.paths.home());
  await page.getByRole('button', { name: 'Show my position' }).click();
  await expect(page.getByText(/Location is off for this app/)).toBeVisible();

  const here = circuit.track.positionAt(1200, 'left');
  await standAt(page, here);
  await page.getByRole('button', { name: 'Show my position' }).click();
  await expect(drawn(page, 'me')).toBeVisible();
  const [dot, expected] = [await middleOf(page, 'me'), await pixelOf(page, outline, here)];
  expect(Math.hypot(dot.x - expected.x, dot.y - expected.y)).toBeLessThan(3);
});
