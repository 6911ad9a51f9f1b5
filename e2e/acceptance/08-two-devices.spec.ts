import { expect, test } from '../support/fixtures';
import { button, shown } from '../support/screen';

test('Check 8: Two devices on one circuit', async ({ circuit, openAs }) => {
  const wall = await circuit.addAsset();
  const deviceA = await openAs(circuit.admin, circuit.paths.asset(wall.id));
  const deviceB = await openAs(await circuit.addMember('viewer'), circuit.paths.asset(wall.id));
  await expect(shown(deviceB, 'Good since today')).toBeVisible();

  await button(deviceA, 'Set condition').click();
  await deviceA.getByRole('radio', { name: 'Poor' }).click();
  await button(deviceA, 'Save').click();

  await expect(shown(deviceB, 'Poor since today')).toBeVisible({ timeout: 2_000 });
  await expect(shown(deviceB, 'Good → Poor')).toBeVisible();
});
