import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';
import { expectListed, rowOf, stockRegister, TALL, tap, WORST_FIRST } from './support/register';

const SMALL = { viewport: { width: 360, height: 640 } };
const mapOf = (page: Page) => page.getByTestId('map-frame');

test('an empty register offers Add, Import and an outline to an Admin only', async ({ circuit, openAs }) => {
  await circuit.admin.send('PATCH', circuit.route, { outline: null });
  const page = await openAs(circuit.admin, circuit.paths.home(), SMALL);
  await expect(page.getByText('No assets yet')).toBeVisible();
  for (const name of ['Add asset', 'Import', /Load the track's outline/])
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  const viewer = await openAs(await circuit.addMember('viewer'), circuit.paths.home());
  await expect(viewer.getByText('No assets yet')).toBeVisible();
  await expect(viewer.getByRole('button', { name: /Add asset|Import|outline/ })).toHaveCount(0);
  await circuit.addAsset({ code: 'TW-1' });
  await expectListed(viewer, ['TW-1']);
});

test('an inspector cannot add, select, import or export', async ({ circuit, openAs }) => {
  await stockRegister(circuit);
  const page = await openAs(await circuit.addMember('inspector'), circuit.paths.home(), TALL);
  await expectListed(page, WORST_FIRST);
  await expect(page.getByRole('button', { name: 'Add asset' })).toBeHidden();
  await tap(page, 'List options');
  await expect(page.getByRole('button', { name: 'Larger map' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Select|Export|Import/ })).toHaveCount(0);
});

test('on a small phone the map gives way to a tap, a drag and a scroll', async ({ circuit, openAs }) => {
  await stockRegister(circuit);
  const page = await openAs(circuit.admin, circuit.paths.home(), SMALL);
  await expect(mapOf(page)).toBeVisible();
  await expect(rowOf(page, 'AR-2')).toBeInViewport({ ratio: 1 });
  await rowOf(page, 'AR-2').hover();
  await page.mouse.wheel(0, 40);
  await expect(mapOf(page)).toBeHidden();
  await expect(rowOf(page, 'AR-10')).toBeInViewport({ ratio: 0.9 });

  await tap(page, 'Show map');
  await expect(mapOf(page)).toBeVisible();
  await tap(page, 'Hide map');
  await expect(mapOf(page)).toBeHidden();

  const tile = page.getByRole('checkbox', { name: 'Poor, 1' });
  const { x, y } = (await tile.boundingBox())!;
  await page.mouse.move(x + 20, y - 10);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 150, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Hide map' })).toBeVisible();
  await expect(tile).not.toBeChecked();
});

test('on a wide window map and list stand side by side', async ({ circuit, openAs }) => {
  await stockRegister(circuit);
  const page = await openAs(circuit.admin, circuit.paths.home(), { viewport: { width: 1280, height: 800 } });
  await expectListed(page, WORST_FIRST);
  const [map, row] = [(await mapOf(page).boundingBox())!, (await rowOf(page, 'AR-2').boundingBox())!];
  expect(map.x + map.width).toBeLessThan(row.x);
  expect(map.height).toBeGreaterThan(500);
  await expectAccessible(page);
});

test('a long list keeps its place and draws few rows behind an asset, and a new filter starts from the top', async ({
  circuit,
  openAs,
}) => {
  const rows = Array.from({ length: 150 }, (_, n) => `K-${n + 1},kerb,T1,${n * 3},left`);
  const file = Buffer.from(['code,type,sector,distance_m,side', ...rows].join('\n'));
  await circuit.admin.send('POST', `${circuit.route}/assets/import`, file);
  const page = await openAs(circuit.admin, circuit.paths.home({ sort: 'code' }));
  await rowOf(page, 'K-1').click();
  await expect(page.getByRole('heading', { name: 'K-1', exact: true })).toBeVisible();
  expect(await page.getByTestId('asset-row').count()).toBeLessThan(60);
  await tap(page, 'Back');

  await rowOf(page, 'K-1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(rowOf(page, 'K-150')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [50], timeout: 40_000 });

  await rowOf(page, 'K-150').click();
  await expect(page.getByRole('heading', { name: 'K-150' })).toBeVisible();
  await tap(page, 'Back');
  await expect(rowOf(page, 'K-150')).toBeInViewport();

  await page.getByRole('checkbox', { name: 'Good, 150' }).click();
  await expect(rowOf(page, 'K-1')).toBeInViewport();
});
