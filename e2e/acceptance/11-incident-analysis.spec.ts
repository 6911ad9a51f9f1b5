import { expect, test } from '../support/fixtures';
import { beginIncident } from '../support/incidents';
import { button } from '../support/screen';

test('Check 11: Incident analysis', async ({ circuit, openAs }) => {
  const page = await openAs(circuit.admin, circuit.paths.incidents);
  for (const [type, atM] of [
    ['Collision', 300],
    ['Collision', 420],
    ['Debris', 900],
    ['Fire', 3000],
  ] as const) {
    await beginIncident(page, type, atM);
    await button(page, 'Save incident').click();
    await expect(page.getByRole('heading', { name: type })).toBeVisible();
    await button(page, 'Back').click();
  }

  await button(page, 'Analysis').click();
  for (const name of ['T1: 3 incidents', 'T3: 1 incident', 'Collision: 2 incidents'])
    await expect(page.getByRole('img', { name, exact: true })).toBeVisible();
});
