import { expect, test } from '../support/fixtures';
import { addFinding, expectDrawn, picture } from '../support/media';
import { button } from '../support/screen';

test('Check 7: Photo on a finding', async ({ circuit, openAs }) => {
  const finding = await addFinding(circuit, await picture(800, 600).jpeg().toBuffer());
  const onServer = () => circuit.admin.send('GET', `/media/${finding.mediaIds[0]}`);
  const page = await openAs(circuit.admin, circuit.paths.finding(finding.id));
  const question = page.getByRole('dialog', { name: 'Delete this photo?' });

  await button(page, 'Photo').click();
  await button(page, 'Delete').click();
  await question.getByRole('button', { name: 'Cancel' }).click();
  await button(page, 'Close').click();
  await expectDrawn(button(page, 'Photo'));
  expect(await onServer()).toMatchObject({ uploadState: 'uploaded' });

  await button(page, 'Photo').click();
  await button(page, 'Delete').click();
  await question.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, 'Photo')).toHaveCount(0);
  await expect(() => expect(onServer()).rejects.toThrow('404')).toPass();
});
