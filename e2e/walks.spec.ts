import { expect, expectAccessible, standAt, test } from './support/fixtures';
import { loseSignal, regainSignal } from './support/offline';
import { button, shown, takePhoto } from './support/screen';

test('a walk made wholly offline publishes by itself when the signal returns', async ({
  circuit,
  openAs,
}) => {
  const { admin, route, track } = circuit;
  const page = await openAs(await circuit.addMember('inspector'), circuit.paths.walks);
  await expect(shown(page, 'No walks yet')).toBeVisible();
  await standAt(page, track.positionAt(100));
  await loseSignal(page);

  await button(page, 'Start walk').click();
  await expect(shown(page, 'Recording route')).toBeVisible();
  await standAt(page, track.positionAt(1600));
  await expect(button(page, /^T2/)).toContainText('You are here');

  await button(page, /^T2/).click();
  await page.getByRole('radiogroup', { name: 'Kerbs' }).getByRole('radio', { name: 'Fail' }).click();
  await expect(page.getByRole('heading', { name: 'T2' })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await button(page, 'Add finding: Kerbs').click();
  await page.getByRole('radio', { name: 'Medium' }).click();
  await takePhoto(page);
  await button(page, 'Save finding').click();
  await button(page, 'Pass the rest (17)').click();
  await expect(button(page, /^T2/)).toContainText('1 failed');

  await button(page, 'Publish').click();
  await button(page.getByRole('dialog'), 'Publish').click();
  await expect(shown(page, 'Waiting to publish')).toBeVisible();
  expect((await admin.send('GET', `${route}/walks`)).items).toEqual([]);

  await regainSignal(page);
  await expect
    .poll(() => admin.send('GET', `${route}/walks`), { timeout: 60_000 })
    .toMatchObject({ items: [{ status: 'published' }] });
  await expect(shown(page, 'Waiting to publish')).toHaveCount(0);

  const [{ id }] = (await admin.send('GET', `${route}/walks`)).items;
  const walk = await admin.send('GET', `${route}/walks/${id}`);
  expect([walk.route[0], walk.route.at(-1)]).toMatchObject([track.positionAt(100), track.positionAt(1600)]);
  expect(walk.checklist.filter(({ result }) => result === 'pass')).toHaveLength(17);
  expect((await admin.send('GET', `${route}/findings`)).items).toMatchObject([
    { walkId: id, itemCode: 'kerbs', mediaIds: [expect.any(String)] },
  ]);
});

test('route points outlive a reload in the middle of a walk', async ({ circuit, openAs }) => {
  const { admin, route, track } = circuit;
  const page = await openAs(admin, circuit.paths.walks);
  await standAt(page, track.positionAt(100));
  await button(page, 'Start walk').click();
  await expect(button(page, /^T1/)).toContainText('You are here');
  await standAt(page, track.positionAt(1600));
  await expect(button(page, /^T2/)).toContainText('You are here');
  await page.reload();

  const id = page.url().split('/').at(-1);
  await expect
    .poll(async () => (await admin.send('GET', `${route}/walks/${id}`)).route[0])
    .toMatchObject(track.positionAt(100));
});

test('deleting a draft asks first, and keeps its findings', async ({ circuit, openAs }) => {
  const { admin, route, track } = circuit;
  const walk = await admin.send('POST', `${route}/walks`, {});
  await admin.send('POST', `${route}/findings`, {
    walkId: walk.id,
    severity: 'low',
    ...track.positionAt(50),
  });
  const page = await openAs(admin, circuit.paths.walks);
  await button(page, 'Continue walk').click();
  await button(page, 'More').click();
  await button(page, 'Delete draft').click();
  await button(page.getByRole('dialog', { name: 'Delete this draft?' }), 'Delete draft').click();

  await expect(shown(page, 'No walks yet')).toBeVisible();
  await expect
    .poll(() => admin.send('GET', `${route}/findings`))
    .toMatchObject({ items: [{ walkId: null }] });
});
