import { expect, test } from '../support/fixtures';
import { button, shown } from '../support/screen';

test('Check 6: Draft walk', async ({ circuit, openAs }) => {
  const inspector = await circuit.addMember('inspector');
  const walk = await inspector.send('POST', `${circuit.route}/walks`, {});
  const page = await openAs(inspector, circuit.paths.walk(walk.id));
  const confirmation = page.getByRole('dialog', { name: 'Publish this walk?' });

  await button(page, 'Publish').click();
  await button(confirmation, 'Cancel').click();
  await expect(shown(page, 'Draft')).toBeVisible();

  await button(page, 'Publish').click();
  await expect(confirmation).toContainText('3 sectors are not fully checked');
  await button(confirmation, 'Publish').click();

  await expect
    .poll(() => inspector.send('GET', `${circuit.route}/walks/${walk.id}`))
    .toMatchObject({ status: 'published' });
  await expect(shown(page, 'Published').first()).toBeVisible();
  for (const control of ['Publish', 'Add finding', 'Pause', 'More'])
    await expect(button(page, control)).toHaveCount(0);
  await button(page, /^T1/).click();
  await expect(page.getByRole('dialog', { name: 'T1' })).toContainText('Track surface');
  await expect(page.getByRole('radio')).toHaveCount(0);
});
