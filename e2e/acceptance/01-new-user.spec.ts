import { expect, test } from '../support/fixtures';
import { freshEmail } from '../support/person';
import { button, shown } from '../support/screen';

test('Check 1: New user, no circuits', async ({ openAs }) => {
  const page = await openAs({ email: freshEmail() });
  await expect(shown(page, 'No circuits yet')).toBeVisible();

  await button(page, 'Create circuit').click();
  await page.getByLabel('Name', { exact: true }).fill('Test Ring');
  await button(page, /^Country/).click();
  await page.getByRole('searchbox').fill('united k');
  await page.getByRole('radio', { name: /United Kingdom/ }).click();
  await page.getByLabel('Lap length in metres').fill('4,810');
  await button(page, 'Create circuit').click();

  const row = button(page, /^Test Ring/);
  await expect(row).toContainText('Admin');
  await expect(row).toContainText('GB · 4,810 m');
  await page.reload();
  await expect(row).toContainText('Admin');
});
