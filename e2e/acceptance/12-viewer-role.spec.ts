import { expect, test } from '../support/fixtures';
import { button, shown } from '../support/screen';

test('Check 12: Viewer role', async ({ circuit, openAs }) => {
  const { admin, route, paths } = circuit;
  const { id } = await admin.send('POST', `${route}/actions`, { title: 'Clear the drain' });
  const page = await openAs(await circuit.addMember('viewer'), paths.actions);
  await button(page, /^Clear the drain/).click();

  let expected = 'open';
  for (const [to, word] of [
    ['accepted', 'Accepted'],
    ['in_progress', 'In progress'],
    ['completed', 'Completed'],
    ['verified', 'Verified'],
  ]) {
    await expect(page.getByRole('heading', { name: 'Clear the drain' })).toBeVisible();
    await expect(page.getByRole('button')).toHaveCount(1);
    await expect(button(page, 'Back')).toBeVisible();
    await admin.send('POST', `/actions/${id}/transition`, { expected, to });
    await expect(shown(page, word).first()).toBeVisible();
    expected = to;
  }
});
