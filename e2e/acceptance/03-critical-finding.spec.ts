import { expect, standAt, test } from '../support/fixtures';
import { button, takePhoto } from '../support/screen';

test('Check 3: Draft walk', async ({ circuit, openAs }) => {
  const asset = await circuit.addAsset();
  const page = await openAs(await circuit.addMember('inspector'), circuit.paths.walks);
  await standAt(page, circuit.track.positionAt(395, 'right'));
  await button(page, 'Start walk').click();

  await button(page, 'Add finding').click();
  await page.getByRole('radio', { name: 'Critical' }).click();
  await button(page, /^TW-001, \d+ m away/).click();
  await takePhoto(page);
  await button(page, 'Save finding').click();
  await expect(button(page, /Critical/)).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Actions' }).click();
  await page.getByRole('tab', { name: /^Open/ }).click();
  await expect(button(page, /TW-001/)).toContainText('Walk');
  await expect(button(page, /TW-001/)).toContainText('Open');
  await page.getByRole('tab', { name: 'Assets' }).click();
  await expect(button(page, /^TW-001/)).toContainText('Failed');

  await expect
    .poll(() => circuit.admin.send('GET', `${circuit.route}/findings`))
    .toMatchObject({
      items: [{ assetId: asset.id, walkId: expect.any(String), mediaIds: [expect.any(String)] }],
    });
  expect(await circuit.admin.send('GET', `${circuit.route}/assets/${asset.id}`)).toMatchObject({
    condition: 'failed',
  });
});
