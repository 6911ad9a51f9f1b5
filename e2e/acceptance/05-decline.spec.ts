import { expect, test } from '../support/fixtures';
import { button, shown } from '../support/screen';

test('Check 5: Open action', async ({ circuit, openAs }) => {
  const assignee = await circuit.addMember('assignee');
  const { id } = await circuit.admin.send('POST', `${circuit.route}/actions`, {
    title: 'Mend the gate',
    assigneeId: assignee.id,
  });
  const stored = () => assignee.send('GET', `${circuit.route}/actions/${id}`);
  const page = await openAs(assignee, circuit.paths.action(id));

  await button(page, 'Decline').click();
  await button(page, 'Decline action').click();
  await expect(page.getByRole('alert')).toHaveText('Give a reason of at least 5 characters.');
  expect((await stored()).status).toBe('open');

  await page.getByLabel('Reason').fill('Not our asset');
  await button(page, 'Decline action').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(shown(page, 'Declined').first()).toBeVisible();
  await expect(shown(page, 'Not our asset')).toBeVisible();
  await expect.poll(stored).toMatchObject({ status: 'declined', declineReason: 'Not our asset' });
});
