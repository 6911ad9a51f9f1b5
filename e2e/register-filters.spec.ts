import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, standAt, test } from './support/fixtures';
import { expectListed, listedCodes, rowOf, stockRegister, TALL, tap, WORST_FIRST } from './support/register';

const sheetOf = (page: Page) => page.getByRole('dialog', { name: 'Filter assets' });
const chip = (page: Page, name: string) => sheetOf(page).getByRole('checkbox', { name, exact: true });
const search = (page: Page) => page.getByRole('searchbox', { name: 'Search by code' });

test('a tile narrows list, map and lap strip in one tap', async ({ circuit, openAs }) => {
  await stockRegister(circuit);
  const page = await openAs(circuit.admin, circuit.paths.home(), TALL);
  await expectListed(page, WORST_FIRST);
  await expect(rowOf(page, 'AR-2')).toContainText(
    /Armco · T2 · right · 2,000 m\s*No open action · checked today/,
  );
  await expect(rowOf(page, 'TW-007')).toContainText('1 open action');
  await expect(rowOf(page, 'FN-1')).toContainText('never checked');
  await expect(page.getByLabel('Map of assets. 5 pins: 1 failed, 1 poor, 3 good.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Zoom to .*worst poor/ })).toHaveCount(1);
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Failed, 1' }).click();
  await expectListed(page, ['AR-2']);
  await expect(page.getByLabel('Map of assets. 1 pin: 1 failed.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Zoom to .*worst (poor|good)/ })).toHaveCount(0);
  await expect(page.getByTestId('asset-tally')).toHaveText('1 of 5');

  await tap(page, 'Clear filters: Failed');
  await expectListed(page, WORST_FIRST);
});

test('each chip counts under the other filters, also as a colleague works', async ({ circuit, openAs }) => {
  const { ar10 } = await stockRegister(circuit);
  const page = await openAs(circuit.admin, circuit.paths.home(), TALL);
  await tap(page, 'Filter');
  await chip(page, 'Armco, 2').click();
  await expect(chip(page, 'Tyre wall, 2')).not.toBeChecked();
  await expect(chip(page, 'Poor, 0')).toBeVisible();
  await chip(page, 'T1, 1').click();
  await expect(chip(page, 'Armco, 1')).toBeChecked();
  await chip(page, 'Tyre wall, 2').click();
  await circuit.admin.send('PATCH', `${circuit.route}/assets/${ar10.id}`, { condition: 'poor' });
  await expect(chip(page, 'Poor, 2')).toBeVisible();
  await tap(page, '5 more');
  await expect(sheetOf(page).getByRole('group', { name: 'Type' }).getByRole('checkbox')).toHaveCount(10);
  await expectAccessible(page);
  await tap(page, 'Show 3 assets');
  await expectListed(page, ['TW-007', 'AR-10', 'TW-014']);
  await expect(page.getByRole('button', { name: 'Filter', exact: true })).toHaveText('3');
});

test('shows only what needs attention, has an action, is unchecked, unplaced or archived', async ({
  circuit,
  openAs,
}) => {
  await stockRegister(circuit);
  await circuit.admin.send(
    'POST',
    `${circuit.route}/assets/import`,
    Buffer.from('code,type,sector\nDR-1,drain,T1\n'),
  );
  const page = await openAs(circuit.admin, circuit.paths.home(), TALL);
  const cases = {
    'Needs attention, 1': ['AR-2'],
    'Open action, 1': ['TW-007'],
    '30 days, 4': ['DR-1', 'TW-014', 'AR-10', 'FN-1'],
    'Archived, 1': ['OLD-1'],
    'Not placed, 1': ['DR-1'],
  };
  for (const [name, codes] of Object.entries(cases)) {
    await tap(page, 'Filter');
    await tap(page, 'Clear');
    await chip(page, name).click();
    await tap(page, /^Show \d/);
    await expectListed(page, codes);
  }
  await expect(rowOf(page, 'DR-1')).toContainText('Drain · T1 · not placed');
  await tap(page, 'Place assets');
  await expect(page).toHaveURL(circuit.paths.placeAssets);
});

test('searches loosely, and says when nothing matches', async ({ circuit, openAs }) => {
  const { tw7 } = await stockRegister(circuit);
  const page = await openAs(circuit.admin, circuit.paths.home(), TALL);
  await search(page).fill('belted');
  await expectListed(page, ['TW-014']);
  await search(page).fill('%41&x');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await expect(page.getByText('No assets yet')).toBeHidden();
  await expect(page).toHaveURL(/q=/);
  await page.reload();
  await expect(search(page)).toHaveValue('%41&x');
  await tap(page, 'Clear');
  await expectListed(page, WORST_FIRST);

  await search(page).pressSequentially('tw 7');
  await expectListed(page, ['TW-007']);
  await rowOf(page, 'TW-007').click();
  await expect(page).toHaveURL(circuit.paths.asset(tw7.id));
  await page.goBack();
  await expect(search(page)).toHaveValue('tw 7');
});

test('sorts by lap, by code and by distance from me', async ({ circuit, openAs }) => {
  await stockRegister(circuit);
  const page = await openAs(circuit.admin, circuit.paths.home(), TALL);
  async function sortBy(name: string) {
    await tap(page, /^Sort: /);
    await page.getByRole('radio', { name }).click();
  }
  const LAP = ['TW-014', 'TW-007', 'AR-10', 'AR-2', 'FN-1'];
  await sortBy('Lap order');
  await expectListed(page, LAP);
  await sortBy('Code');
  await expectListed(page, ['AR-2', 'AR-10', 'FN-1', 'TW-007', 'TW-014']);
  await sortBy('Nearest to me');
  await expect(page.getByText(/Location is off.*The list follows the lap/)).toBeVisible();
  await expectListed(page, LAP);

  await standAt(page, circuit.track.positionAt(1200));
  await tap(page, 'Update my position');
  await expect(rowOf(page, 'AR-10')).toContainText('12 m away');
  await expect.poll(async () => (await listedCodes(page)).slice(0, 2)).toEqual(['AR-10', 'TW-007']);
});

test('keeps the filter in the route, and remembers it for that circuit alone', async ({
  circuit,
  openAs,
}) => {
  await stockRegister(circuit);
  const other = await circuit.admin.send('POST', '/circuits/sample', {});
  const page = await openAs(circuit.admin, circuit.paths.home({ type: 'barrier_armco' }), TALL);
  await expectListed(page, ['AR-2', 'AR-10']);
  await page.getByRole('checkbox', { name: 'Good, 1' }).click();
  await expect(page).toHaveURL(/condition=good/);

  await page.goto(`/circuit/${other.id}`);
  await expect(page.getByTestId('asset-tally')).toHaveText(/^\d+ assets$/);
  await page.goto(circuit.paths.home());
  await expectListed(page, ['AR-10']);
  await expect(page).toHaveURL(/type=barrier_armco/);
  await page.getByRole('tab', { name: 'Walks' }).click();
  await page.getByRole('tab', { name: 'Assets' }).click();
  await expectListed(page, ['AR-10']);

  await page.goto(circuit.paths.home({ condition: 'failed,nonsense', unchecked: -3, asOf: '2026-02-31' }));
  await expectListed(page, ['AR-2']);
  await tap(page, /^Clear filters/);
  await expect(page).toHaveURL(circuit.paths.home());
  await page.reload();
  await expectListed(page, WORST_FIRST);
});

test('exports the filtered list', async ({ circuit, openAs }) => {
  await stockRegister(circuit);
  const page = await openAs(circuit.admin, circuit.paths.home({ type: 'tyre_wall' }));
  await tap(page, 'List options');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export 2 assets as CSV')]);
  const [, ...rows] = (await readFile(await download.path(), 'utf8')).trim().split(/\r?\n/);
  expect(rows.map((row) => row.split(',')[0])).toEqual(['TW-007', 'TW-014']);
});
