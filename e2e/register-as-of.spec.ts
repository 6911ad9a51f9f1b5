import { CONDITION_LABELS, CONDITIONS, dayInZone, shiftDay } from '@racetrack/domain';
import { expect, expectAccessible, test } from './support/fixtures';
import { signUp } from './support/person';
import { tap } from './support/register';

test('a past day redraws counts, list and map from the history, and changes nothing', async ({
  server,
  openAs,
}) => {
  const admin = await signUp(server);
  const { id, timeZone } = await admin.send('POST', '/circuits/sample', {});
  const today = dayInZone(Date.now(), timeZone);
  const day = shiftDay(today, -200);

  // What the API's own histories say of that day.
  const then: Record<string, string[]> = { good: [], monitor: [], poor: [], failed: [] };
  for (const archived of [false, true]) {
    const { items } = await admin.send('GET', `/circuits/${id}/assets?limit=10000&archived=${archived}`);
    for (const asset of items) {
      if (asset.archivedAt && dayInZone(asset.archivedAt, timeZone) <= day) continue;
      const history = await admin.send('GET', `/circuits/${id}/assets/${asset.id}/conditions`);
      const standing = history.items.find(
        (entry: any) => entry.to && !entry.superseded && dayInZone(entry.at, timeZone) <= day,
      );
      if (standing) then[standing.to]!.push(asset.code);
    }
  }

  const page = await openAs(admin, `/circuit/${id}`);
  const monitorTile = page.getByRole('checkbox', { name: /^Monitor, / });
  const monitoredToday = await monitorTile.getAttribute('aria-label');
  expect(monitoredToday).not.toBe(`Monitor, ${then.monitor!.length}`);

  await tap(page, 'Filter');
  await page.getByLabel('Condition as of').fill(shiftDay(today, 1));
  await expect(page.getByText('Choose today or an earlier day.')).toBeVisible();
  await page.getByLabel('Condition as of').fill(day);
  await tap(page, /^Show \d/);
  const banner = page.getByText(/^Condition as of \d/);
  await expect(banner).toBeVisible();
  for (const condition of CONDITIONS) {
    const name = `${CONDITION_LABELS[condition]}, ${then[condition]!.length}`;
    await expect(page.getByRole('checkbox', { name, exact: true })).toBeVisible();
  }
  await expect(page.getByRole('button', { name: 'Add asset' })).toBeHidden();
  await expectAccessible(page);

  await monitorTile.click();
  await expect(page.getByLabel(new RegExp(`pins: ${then.monitor!.length} monitor\\.$`))).toBeVisible();
  expect(then.monitor).toEqual(
    expect.arrayContaining(await page.getByTestId('asset-code').allTextContents()),
  );
  await expect(page.getByTestId('asset-row').first()).toContainText(/checked \d+ \w{3} \d{4}/);

  await expect(page).toHaveURL(new RegExp(`asOf=${day}`));
  await page.reload();
  await expect(banner).toBeVisible();
  await page.goto(`/circuit/${id}`);
  await expect(monitorTile).toHaveAttribute('aria-label', monitoredToday!);
  await expect(banner).toBeHidden();

  await tap(page, 'List options');
  await tap(page, 'Look at a past day');
  await page.getByLabel('Condition as of').fill('2001-01-01');
  await tap(page, 'Done');
  await expect(page.getByText('No assets on that day')).toBeVisible();
  await tap(page, 'Back to today');
  await expect(monitorTile).toHaveAttribute('aria-label', monitoredToday!);
});
