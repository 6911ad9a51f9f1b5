import { expect, test } from './support/fixtures';
import { button, shown } from './support/screen';

test('a check takes one tap, and a mistaken entry is corrected by a further one', async ({
  circuit,
  openAs,
}) => {
  const wall = await circuit.addAsset();
  const page = await openAs(await circuit.addMember('inspector'), circuit.paths.asset(wall.id));
  await expect(shown(page, 'Never')).toBeVisible();
  await button(page, 'Checked, no change').click();
  await expect(shown(page, 'Last checked').locator('..')).toHaveText(/Today, \d\d:\d\d$/);

  await button(page, 'Set condition').click();
  await page.getByRole('radio', { name: 'Failed' }).click();
  await page.getByLabel('Note (optional)').fill('<b>Flattened</b>');
  await button(page, 'Save').click();
  await expect(shown(page, 'Needs attention')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^Condition over time: Good from .*, Failed from/ }),
  ).toBeVisible();

  await button(page, 'Full history').click();
  await button(page, 'Undo: Good → Failed').click();
  await expect(shown(page, 'TW-001 goes back to good.')).toBeVisible();
  await page.getByLabel('What was wrong? (optional)').fill('Wrong wall');
  await button(page, 'Mark as a mistake').click();
  await expect(page.getByRole('listitem')).toHaveText([
    /^Failed → GoodCorrection.*Wrong wallUndoes “Good → Failed”/,
    /^Good → Failed.*<b>Flattened<\/b>Marked as a mistake/,
    /^Checked, no change/,
    /^Added as good/,
  ]);
  await expect
    .poll(() => circuit.admin.send('GET', `${circuit.route}/assets/${wall.id}`))
    .toMatchObject({ condition: 'good', revision: 4 });
});

test('offline, the history reads edits as sentences, says why an entry did not apply, and can be filtered', async ({
  circuit,
  openAs,
}) => {
  const wall = await circuit.addAsset();
  const change = (body: object) => circuit.admin.send('PATCH', `${circuit.route}/assets/${wall.id}`, body);
  await change({ sectorId: circuit.sectors.T2.id, installedOn: '2025-03-12' });
  await change({ condition: 'poor' });
  await change({ condition: 'good', observedAt: '2027-01-01T08:00:00Z', sentAt: '2027-01-01T11:00:00Z' });
  const page = await openAs(await circuit.addMember('viewer'), circuit.paths.assetHistory(wall.id));
  await expect(page.getByRole('listitem')).toHaveCount(4);

  await page.context().setOffline(true);
  await expect(page.getByRole('listitem').first()).toContainText(
    /^Poor → Good.*Not applied: a later observation/,
  );
  await expect(button(page, /^Undo/)).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'Edits, 1' }).click();
  await expect(page.getByRole('listitem')).toHaveText([
    /^Sector changed from T1 to T2\sInstall date set to 12 Mar 2025/,
  ]);
});
