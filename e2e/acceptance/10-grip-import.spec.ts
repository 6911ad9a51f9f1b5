import { pickFile } from '../support/files';
import { expect, test } from '../support/fixtures';
import { button, shown } from '../support/screen';

test('Check 10: Grip import', async ({ circuit, openAs }) => {
  const rows = [10, 40, 60, 90].map((metres) => {
    const { lat, lng } = circuit.track.positionAt(metres);
    return `${metres},${lat},${lng},${metres < 50 ? '0.40' : '0.70'}`;
  });
  const page = await openAs(circuit.admin, circuit.paths.grip);
  await button(page, 'Import survey').click();
  await pickFile(page, 'Choose a file', ['distance_m,lat,lng,mu', ...rows].join('\n'));
  await page.getByLabel('Provider').fill('Synthetic tester');
  await button(page, 'Import').click();

  await expect(shown(page, 'Poor 1')).toBeVisible();
  await expect(shown(page, 'Good 1')).toBeVisible();
  await button(page, 'Create action for 0 to 50 m').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveCount(0);

  await page.goto(circuit.paths.actions);
  await page.getByRole('tab', { name: /^Open/ }).click();
  await expect(shown(button(page, /^Restore grip from 0 m to 50 m/), 'Grip')).toBeVisible();
  await expect
    .poll(async () => (await circuit.admin.send('GET', `${circuit.route}/actions`)).items)
    .toMatchObject([{ origin: 'grip', startM: 0, endM: 50 }]);
});
