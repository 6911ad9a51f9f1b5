import { savedBy } from './support/files';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, shown } from './support/screen';

test('a shared report opens with no sign-in until it is revoked', async ({ circuit, openAs, newDevice }) => {
  const { id: assetId, lat, lng } = await circuit.addAsset();
  const note = '<img src=x onerror=alert(1)> Belt torn';
  await circuit.admin.send('POST', `${circuit.route}/findings`, {
    severity: 'critical',
    note,
    assetId,
    lat,
    lng,
  });
  const page = await openAs(circuit.admin, circuit.paths.reports, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const firstDay = await page.getByLabel('First day').inputValue();
  await page.getByLabel('First day').fill('2100-01-01');
  await button(page, 'Create report').click();
  await expect(page.getByRole('alert')).toHaveText('The last day must not be before the first.');
  await page.getByLabel('First day').fill(firstDay);
  await button(page, 'Create report').click();
  await button(page, 'Share link').click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const steward = await newDevice();
  await steward.goto(link);
  await expect(steward.getByRole('heading', { level: 1 })).toHaveText('Test Ring');
  await expect(steward.locator('#findings').getByRole('cell', { name: note })).toBeVisible();
  await expectAccessible(steward);
  const saved = await savedBy(steward, steward.getByRole('link', { name: 'Download condition-changes.csv' }));
  expect(saved.text).toContain('TW-001,Tyre wall,T1,Good,Failed,Finding');

  // The app's offline copy must not answer in the report's place.
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  const own = await page.context().newPage();
  await own.goto(new URL(link).pathname);
  await expect(own.getByRole('heading', { name: 'Audit trail' })).toBeVisible();

  await button(page, 'Revoke').click();
  await button(page, 'Revoke link').click();
  await expect(shown(page, 'Revoked')).toBeVisible();
  await steward.reload();
  await expect(steward.getByRole('heading', { level: 1 })).toHaveText('This report is not available');
});
