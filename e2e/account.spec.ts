import { expect, expectAccessible, signIn, test } from './support/fixtures';
import { freshEmail } from './support/person';
import { button, shown } from './support/screen';

test('a wrong code is explained at its field', async ({ newDevice, server }) => {
  const [page, email] = [await newDevice(), freshEmail()];
  await page.goto('/');
  await page.getByLabel('E-mail address').fill(email);
  await expectAccessible(page);
  const code = await server.codeAfter(email, () => page.keyboard.press('Enter'));
  await page.getByLabel('Code', { exact: true }).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText(/wrong|expired/);
  await page.getByLabel('Code', { exact: true }).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(shown(page, 'No circuits yet')).toBeVisible();
});

test('the sample circuit opens, and is labelled as one', async ({ openAs }) => {
  const page = await openAs({ email: freshEmail() });
  await button(page, 'Try a sample circuit').click();
  await expect(shown(page, /^Sample · .* assets$/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Sample data/)).toContainText('open action');
  await expectAccessible(page);
});

test('a name and Daylight outlast a reload, and the next user sees nothing of the last', async ({
  circuit,
  openAs,
  server,
}) => {
  const page = await openAs(circuit.admin, '/account');
  await page.getByLabel('Your name').fill('Clerk of the course');
  await button(page, 'Save name').click();
  await expect(shown(page, 'Name saved')).toBeVisible();
  await page.getByRole('switch', { name: 'Daylight' }).click();
  await page.reload();
  await expect(page.getByLabel('Your name')).toHaveValue('Clerk of the course');
  await expect(page.getByRole('switch', { name: 'Daylight' })).toBeChecked();
  await expectAccessible(page);

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await signIn(page, server, freshEmail());
  await expect(shown(page, 'No circuits yet')).toBeVisible();
});

test("an Admin changes the circuit's settings", async ({ circuit, openAs }) => {
  const page = await openAs(circuit.admin, circuit.paths.settings);
  await page.getByLabel('Lap length in metres').fill('4 100');
  await button(page, /^Time zone/).click();
  await page.getByRole('searchbox').fill('auckland');
  await page.getByRole('radio', { name: 'Pacific/Auckland' }).click();
  await button(page, 'Save').click();
  await expect
    .poll(() => circuit.admin.send('GET', circuit.route))
    .toMatchObject({ name: 'Test Ring', lengthM: 4100, timeZone: 'Pacific/Auckland' });
});
