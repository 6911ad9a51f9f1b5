import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, expectAccessible, standAt, test } from './support/fixtures';
import { addFinding, expectDrawn, pick, picture, uploadsOfFinding } from './support/media';
import { button, shown, takePhoto } from './support/screen';

test('video and audio are recorded, and play on another device', async ({ circuit, openAs, server }) => {
  const path = circuit.paths.finding((await addFinding(circuit)).id);
  const page = await openAs(circuit.admin, path);
  const twoSecondsOn = /^0:(0[2-9]|[1-5]\d)/;
  await button(page, 'Record video').click();
  await expect(button(page, 'Start recording')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Start recording').click();
  await expect(page.getByText(twoSecondsOn)).toBeVisible();
  await button(page, 'Stop and keep').click();
  await button(page, 'Record audio').click();
  await expect(page.getByRole('timer')).toHaveText(twoSecondsOn);
  await expectAccessible(page);
  await button(page, 'Stop and keep').click();
  expect((await uploadsOfFinding(server, circuit, 2)).map(({ mime }) => mime)).toEqual([
    'video/webm',
    'audio/webm',
  ]);

  const other = await openAs(await circuit.addMember('viewer'), path);
  await button(other, 'Video').click();
  const video = other.locator('video');
  await video.evaluate((player: HTMLVideoElement) => player.play());
  await expect
    .poll(() => video.evaluate((player: HTMLVideoElement) => player.currentTime))
    .toBeGreaterThan(0.5);
  await expect(video).not.toHaveJSProperty('videoWidth', 0);
  await expect(button(other, 'Delete')).toHaveCount(0);
  await button(other, 'Next').click();
  await button(other, 'Play').click();
  await expect(other.getByRole('timer')).toHaveText(/^0:(?!00)/);
  await expect(button(other, 'Play')).toBeVisible({ timeout: 60_000 });
});

test('picked photos end upright, shrunk and never enlarged, and a bad one costs no other', async ({
  circuit,
  openAs,
  server,
}) => {
  const page = await openAs(circuit.admin, circuit.paths.finding((await addFinding(circuit)).id));
  // The sensor's left edge is white. Orientation 6 turns it to the top.
  const edge = { input: await picture(400, 3024).linear(0, 255).png().toBuffer(), left: 0, top: 0 };
  const sideways = await picture(4032, 3024)
    .composite([edge])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await pick(page, 'Choose from library', [
    { name: 'sideways.jpg', mimeType: 'image/jpeg', buffer: sideways },
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') },
    { name: 'small.png', mimeType: 'image/png', buffer: await picture(800, 600).png().toBuffer() },
  ]);
  await expect(shown(page, /That picture could not be read/)).toBeVisible({ timeout: 60_000 });

  const [large, small] = (await uploadsOfFinding(server, circuit, 2)).map(({ bytes }) => sharp(bytes));
  expect(await large!.metadata()).toMatchObject({
    format: 'jpeg',
    autoOrient: { width: 1920, height: 2560 },
  });
  const [redAtTopRight] = await large!.extract({ left: 1900, top: 10, width: 1, height: 1 }).raw().toBuffer();
  expect(redAtTopRight).toBeGreaterThan(240);
  expect(await small!.metadata()).toMatchObject({ format: 'jpeg', width: 800, height: 600 });
});

test('a file is attached and downloaded, and an empty or oversized one is refused', async ({
  circuit,
  openAs,
  server,
}) => {
  const page = await openAs(circuit.admin, circuit.paths.finding((await addFinding(circuit)).id));
  const attach = (buffer: Buffer) =>
    pick(page, 'Attach file', { name: 'Prüfung 1.html', mimeType: 'text/html', buffer });
  await attach(Buffer.alloc(0));
  await expect(shown(page, 'This file is empty.')).toBeVisible();
  await attach(Buffer.alloc(25 * 2 ** 20 + 1));
  await expect(shown(page, 'This file is over the limit of 25 MB.')).toBeVisible();
  await attach(Buffer.from('<h1>Certificate</h1>'));
  await uploadsOfFinding(server, circuit, 1);

  await button(page, 'Prüfung 1.html').click();
  const downloading = page.waitForEvent('download');
  await button(page, 'Download').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Prüfung 1.html');
  expect(await readFile(await download.path(), 'utf8')).toBe('<h1>Certificate</h1>');
});

test('a denied camera and microphone hide their buttons, and say where to allow them', async ({
  circuit,
  openAs,
}) => {
  const path = circuit.paths.finding((await addFinding(circuit)).id);
  const page = await openAs(circuit.admin, path, { permissions: ['geolocation'] });
  await expect(shown(page, /Access to the camera and microphone is off.*settings/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Take photo|Record/ })).toHaveCount(0);
  await expect(button(page, 'Choose from library')).toBeVisible();
});

test("a finding's text and photo outlive the viewer, and the app ending with the camera open", async ({
  circuit,
  openAs,
  server,
}) => {
  const page = await openAs(circuit.admin, circuit.paths.asset((await circuit.addAsset()).id));
  await standAt(page, circuit.track.positionAt(400, 'right'));
  const note = page.getByLabel('What did you see?');
  await button(page, 'Report finding').click();
  await page.getByRole('radio', { name: 'Low' }).click();
  await note.fill('Two stacks loose');
  await takePhoto(page);
  await button(page, 'Photo').click();
  await expectDrawn(page.getByRole('dialog', { name: 'Photo' }));
  await page.keyboard.press('Escape');
  await expect(note).toHaveValue('Two stacks loose');

  await button(page.getByRole('dialog'), 'Take photo').click();
  await expect(button(page, 'Shutter')).toBeEnabled();
  await page.reload();
  await button(page, 'Report finding').click();
  await expect(note).toHaveValue('Two stacks loose');
  await button(page, 'Save finding').click();
  expect(await uploadsOfFinding(server, circuit, 1)).toHaveLength(1);
});

test('the viewer opens by its address, zooms without a pinch, and steps to the next photo', async ({
  circuit,
  openAs,
}) => {
  const photo = await picture(800, 600).jpeg().toBuffer();
  const { mediaIds } = await addFinding(circuit, photo, photo);
  const page = await openAs(await circuit.addMember('viewer'), circuit.paths.media(mediaIds[0]!));
  await expectDrawn(page.getByRole('main'));
  await expect(shown(page, new RegExp(`${circuit.admin.email} · Today`))).toBeVisible();
  await expectAccessible(page);
  const width = async () => (await page.getByRole('img', { name: 'Photo' }).boundingBox())!.width;
  const fitted = await width();
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBe(fitted * 2);
  await button(page, 'Next').click();
  await expect(page.getByRole('heading', { name: 'Photo · 2 of 2' })).toBeVisible();
});

test('an upload that is refused can be retried from the waiting screen', async ({
  circuit,
  openAs,
  server,
}) => {
  const page = await openAs(circuit.admin, circuit.paths.finding((await addFinding(circuit)).id));
  await page
    .context()
    .route('**/media/*/content', (route) => route.fulfill({ status: 413, body: 'A proxy says no' }), {
      times: 1,
    });
  await takePhoto(page);
  await expect(button(page, 'Photo, upload failed')).toBeVisible();
  await page.goto(circuit.paths.waiting);
  await expect(shown(page, 'This is too large for the server.')).toBeVisible();
  await button(page, 'Retry Photo').click();
  await uploadsOfFinding(server, circuit, 1);
  await expect(shown(page, 'Everything is sent')).toBeVisible();
});
