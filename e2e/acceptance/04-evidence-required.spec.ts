import { expect, test } from '../support/fixtures';
import { button, shown, takePhoto } from '../support/screen';

test('Check 4: Action with evidence required, in progress', async ({ circuit, openAs }) => {
  const assignee = await circuit.addMember('assignee');
  const { id } = await circuit.admin.send('POST', `${circuit.route}/actions`, {
    title: 'Refit the belt',
    assigneeId: assignee.id,
    evidenceRequired: true,
  });
  const stored = () => assignee.send('GET', `${circuit.route}/actions/${id}`);
  const page = await openAs(assignee, circuit.paths.action(id));
  await button(page, 'Accept').click();
  await button(page, 'Start').click();

  await button(page, 'Complete').click();
  await expect(page.getByRole('alert')).toContainText('This action needs evidence');
  await expect.poll(stored).toMatchObject({ status: 'in_progress' });

  await button(page, 'Add evidence').click();
  await takePhoto(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Complete').click();
  await expect(shown(page, 'Completed').first()).toBeVisible();
  await expect.poll(stored).toMatchObject({ status: 'completed', evidenceMediaIds: [expect.any(String)] });
});
