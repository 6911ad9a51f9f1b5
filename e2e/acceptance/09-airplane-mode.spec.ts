import sharp from 'sharp';
import { expect, standAt, test } from '../support/fixtures';
import { expectDrawn, uploadsOfFinding } from '../support/media';
import { loseSignal, regainSignal } from '../support/offline';
import { button, shown, takePhoto } from '../support/screen';

test('Check 9: Airplane mode', async ({ circuit, openAs, server }) => {
  const asset = await circuit.addAsset();
  const page = await openAs(await circuit.addMember('inspector'), circuit.paths.asset(asset.id));
  await standAt(page, circuit.track.positionAt(400, 'right'));
  await expect(button(page, 'Report finding')).toBeVisible();
  await loseSignal(page);
  await page.reload();

  await button(page, 'Report finding').click();
  await page.getByRole('radio', { name: 'Medium' }).click();
  await page.getByLabel('What did you see?').fill('Belt torn');
  await takePhoto(page);
  await button(page, 'Save finding').click();
  await page
    .getByRole('button', { name: /Belt torn/ })
    .first()
    .click();

  async function expectPending() {
    await expect(page).toHaveURL(/\/finding\//);
    await expectDrawn(button(page, 'Photo, pending'));
    // One mark is the photo's, and one the finding's.
    await expect(page.getByText('Pending', { exact: true }).filter({ visible: true })).toHaveCount(2);
  }
  await expectPending();
  await page.reload();
  await expectPending();
  expect((await circuit.admin.send('GET', `${circuit.route}/findings`)).items).toEqual([]);

  await regainSignal(page);
  const [photo] = await uploadsOfFinding(server, circuit, 1);
  expect((await sharp(photo!.bytes).stats()).entropy).toBeGreaterThan(0);
  await expect(shown(page, 'Pending')).toHaveCount(0);
  await expectDrawn(button(page, 'Photo'));
});
