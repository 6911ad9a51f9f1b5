import { expect, expectAccessible, test } from './support/fixtures';
import { freshEmail } from './support/person';
import { button, shown } from './support/screen';

test('an Admin invites a member, changes their role and removes them', async ({ circuit, openAs }) => {
  const email = freshEmail();
  const page = await openAs(circuit.admin, circuit.paths.home());
  await button(page, 'Circuit menu').click();
  await button(page, 'Members').click();
  await button(page, 'Invite member').click();
  await page.getByLabel('E-mail address').fill('not an address');
  await button(page, 'Send invitation').click();
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
  await expectAccessible(page);
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send invitation').click();
  const row = button(page, new RegExp(`^${email}`));
  await expect(row).toContainText('Invited');

  const guest = await openAs({ email }, circuit.paths.walks);
  await expect(button(guest, 'Start walk')).toBeVisible();
  await expect(row).not.toContainText('Invited');

  await row.click();
  await page.getByRole('radio', { name: 'Viewer' }).click();
  await button(page, 'Save role').click();
  await expect(row).toContainText('Viewer');
  await expect(shown(guest, 'Walks show here once an inspector publishes them.')).toBeVisible();

  await row.click();
  await button(page, 'Remove').click();
  await button(page, 'Remove member').click();
  await expect(row).toHaveCount(0);
  await expect(shown(guest, 'No access to this circuit')).toBeVisible();
});

test('sectors are added, renamed, reordered and archived', async ({ circuit, openAs }) => {
  await circuit.addAsset();
  const page = await openAs(circuit.admin, circuit.paths.sectors);
  const stored = async () =>
    (await circuit.admin.send('GET', `${circuit.route}/sectors`)).items.map(
      ({ name, startM, endM }) => `${name} ${startM}-${endM}`,
    );

  await button(page, 'Add sector').click();
  await page.getByLabel('Name').fill('Pit lane');
  await page.getByLabel('Start (m)').fill('3.800');
  await page.getByLabel('End (m)').fill('1,5');
  await button(page, 'Save sector').click();
  await expect(page.getByRole('alert')).toContainText('Type 3800');
  await page.getByLabel('Start (m)').fill('3,800');
  await button(page, 'Save sector').click();
  await button(page, 'Move Pit lane up').click();

  await button(page, /^T3/).click();
  await page.getByLabel('Name').fill('Südkehre');
  await button(page, 'Save sector').click();

  await button(page, /^T2/).click();
  await button(page, 'Archive').click();
  await button(page, 'Archive sector').click();
  await expect.poll(stored).toEqual(['T1 0-1500', 'Pit lane 3800-1.5', 'Südkehre 2500-4000']);

  await button(page, /^T1/).click();
  await button(page, 'Archive').click();
  await button(page, 'Archive sector').click();
  await expect(page.getByRole('alert')).toContainText('T1 still holds 1 asset');
});

test('a sheet works by keyboard, and Escape asks before it drops typed text', async ({ circuit, openAs }) => {
  const page = await openAs(circuit.admin, circuit.paths.sectors);
  const sheet = page.getByRole('dialog', { name: 'Add sector' });
  await button(page, 'Add sector').press('Enter');
  await expect(button(sheet, 'Close')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.type('Hairpin');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(sheet.getByLabel('Name')).toHaveValue('Hairpin');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();
  await expect(sheet).toHaveCount(0);
});
