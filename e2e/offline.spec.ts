import type { Page } from '@playwright/test';
import { expect, expectAccessible, signIn, standAt, test as base } from './support/fixtures';
import { choose } from './support/map';
import { loseSignal, regainSignal } from './support/offline';
import { freshEmail, type Person } from './support/person';
import { button, shown, takePhoto } from './support/screen';
import type { TestCircuit } from './support/test-circuit';

const listed = async ({ admin, route }: TestCircuit, kind: string) =>
  (await admin.send('GET', `${route}/${kind}`)).items;

/** From Asset detail. */
async function reportFinding(page: Page, note: string, { withPhoto = false } = {}) {
  await button(page, 'Report finding').click();
  await page.getByRole('radio', { name: 'Low' }).click();
  await page.getByLabel('What did you see?').fill(note);
  if (withPhoto) await takePhoto(page);
  await button(page, 'Save finding').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function signOut(page: Page) {
  await page.goto('/account');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
}

/** `start` opens Asset detail on a new device that stands beside the asset. */
const test = base.extend<{ start: (role?: 'inspector') => Promise<{ page: Page; person: Person }> }>({
  start: ({ circuit, openAs }, provide) =>
    provide(async (role) => {
      const wall = await circuit.addAsset();
      const person = role ? await circuit.addMember(role) : circuit.admin;
      const page = await openAs(person, circuit.paths.asset(wall.id));
      await standAt(page, circuit.track.positionAt(400, 'right'));
      await expect(shown(page, 'Good since today')).toBeVisible();
      return { page, person };
    }),
});

test('the app starts with no network, takes a finding, and sends it with no tap', async ({
  circuit,
  start,
}) => {
  const { page } = await start();
  await loseSignal(page);
  await page.reload();
  await reportFinding(page, 'Belt scuffed');
  await expect(shown(page, 'Pending').first()).toBeVisible();

  await page.goto('/');
  await button(page, /^Test Ring/).click();
  await expect(button(page, /^TW-001/)).toBeVisible();
  await button(page, 'Offline · 1 waiting').click();
  await expect(shown(page, 'Low finding on TW-001')).toBeVisible();
  await expectAccessible(page);

  await regainSignal(page);
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect(await listed(circuit, 'findings')).toMatchObject([{ note: 'Belt scuffed' }]);
});

test('where storage fails, the form says so and keeps its text', async ({ circuit, start }) => {
  const { page } = await start();
  await button(page, 'Report finding').click();
  await page.getByRole('radio', { name: 'Low' }).click();
  await page.getByLabel('What did you see?').fill('Bolt missing');
  const mend = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await button(page, 'Save finding').click();
  await expect(page.getByRole('alert')).toContainText('it is not saved');
  await expect(page.getByLabel('What did you see?')).toHaveValue('Bolt missing');

  await mend.evaluate((restore) => restore());
  await button(page, 'Save finding').click();
  await expect.poll(() => listed(circuit, 'findings')).toMatchObject([{ note: 'Bolt missing' }]);
});

test("a Wi-Fi login page's 200 sends nothing and loses nothing", async ({ circuit, start }) => {
  const { page } = await start();
  await page
    .context()
    .route('**/circuits**', (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Wi-Fi</h1>' }));
  await reportFinding(page, 'Behind the portal');
  await page.goto(circuit.paths.home());
  await expect(button(page, 'Offline · 1 waiting')).toBeVisible();
  await page.context().unrouteAll();
  await expect.poll(() => listed(circuit, 'findings')).toMatchObject([{ note: 'Behind the portal' }]);
});

test('an ended session asks for a sign-in, and then sends what waited', async ({
  circuit,
  server,
  start,
}) => {
  const { page, person } = await start('inspector');
  const [request] = await Promise.all([page.waitForRequest('**/changes*'), page.reload()]);
  const { authorization = '' } = await request.allHeaders();
  await loseSignal(page);
  await reportFinding(page, 'Before the lapse');
  await fetch(`${server.url}/auth/sign-out`, { method: 'POST', headers: { authorization } });
  await regainSignal(page);
  await expect(page).toHaveURL(/sign-in/);
  expect(await listed(circuit, 'findings')).toEqual([]);

  await signIn(page, server, person.email);
  await expect.poll(() => listed(circuit, 'findings')).toMatchObject([{ note: 'Before the lapse' }]);
});

test('a member who is removed while offline can still read three findings, and why they were not sent', async ({
  circuit,
  start,
}) => {
  const { page, person } = await start('inspector');
  await loseSignal(page);
  const notes = ['Belt torn', 'Stack leaning', 'Bolt missing'];
  for (const note of notes) await reportFinding(page, note);
  const member = (await listed(circuit, 'members')).find(({ email }: any) => email === person.email);
  await circuit.admin.send('DELETE', `${circuit.route}/members/${member.id}`);
  await regainSignal(page);
  await expect(shown(page, 'No access to this circuit')).toBeVisible();

  await button(page, 'Your circuits').click();
  await expect(shown(page, 'No circuits yet')).toBeVisible();
  await button(page, '3 not sent').click();
  for (const note of notes) await expect(shown(page, note)).toBeVisible();
  await expect(shown(page, /you are not a member/)).toHaveCount(3);
  await button(page, /^Discard: /)
    .first()
    .click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(shown(page, '2 not sent')).toBeVisible();
});

test('a second user sees nothing of the first, whose outbox is neither sent nor erased', async ({
  circuit,
  server,
  start,
}) => {
  const { page } = await start();
  await loseSignal(page);
  await reportFinding(page, 'First user');
  await signOut(page);
  await expect(page).toHaveURL(/sign-in/);
  await regainSignal(page);
  await signIn(page, server, freshEmail());
  await expect(shown(page, 'No circuits yet')).toBeVisible();
  await page.goto(circuit.paths.home());
  await expect(shown(page, 'No access to this circuit')).toBeVisible();
  await page.goto('/waiting');
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect(await listed(circuit, 'findings')).toEqual([]);

  await signOut(page);
  await signIn(page, server, circuit.admin.email);
  await expect
    .poll(() => listed(circuit, 'findings'))
    .toMatchObject([{ note: 'First user', createdBy: circuit.admin.id }]);
});

for (const isSecure of [true, false]) {
  test(`two tabs share one outbox and one session, ${isSecure ? 'with' : 'without'} what plain HTTP withholds`, async ({
    circuit,
    start,
  }) => {
    const { page } = await start();
    const device = page.context();
    if (!isSecure) {
      await device.addInitScript(() => {
        for (const name of ['locks', 'serviceWorker']) Reflect.deleteProperty(Navigator.prototype, name);
        Reflect.deleteProperty(Crypto.prototype, 'randomUUID');
      });
    }
    const other = await device.newPage();
    await Promise.all([page.reload(), other.goto(page.url())]);
    for (const tab of [page, other]) await expect(shown(tab, 'Good since today')).toBeVisible();
    await device.setOffline(true);
    await reportFinding(other, 'From the second tab');
    await expect(button(page, /From the second tab/)).toBeVisible();
    await reportFinding(page, 'From the first tab');
    await device.setOffline(false);
    await expect(shown(page, 'Pending')).toHaveCount(0);
    await expect
      .poll(async () => (await listed(circuit, 'findings')).map(({ note }: any) => note).sort())
      .toEqual(['From the first tab', 'From the second tab']);

    await signOut(other);
    await expect(page).toHaveURL(/sign-in/);
  });
}

test('with no socket, changes arrive by polling', async ({ circuit, start }) => {
  const { page } = await start();
  await page.routeWebSocket('**/live', (socket) => socket.close());
  await page.reload();
  await expect(shown(page, 'Good since today')).toBeVisible();
  const [{ id }] = await listed(circuit, 'assets');
  await circuit.admin.send('PATCH', `${circuit.route}/assets/${id}`, { condition: 'poor' });
  await expect(shown(page, 'Poor since today')).toBeVisible();
});

test('an asset whose code was taken meanwhile is renamed, and its finding and photo follow', async ({
  circuit,
  openAs,
}) => {
  const page = await openAs(circuit.admin, circuit.paths.newAsset);
  await standAt(page, circuit.track.positionAt(600, 'right'));
  await expect(page.getByLabel('Code', { exact: true })).toBeVisible();
  await loseSignal(page);
  await button(page, 'Use my location').click();
  await choose(page, 'Type', 'Tyre wall');
  await page.getByLabel('Code', { exact: true }).fill('TW-015');
  await button(page, 'Save').click();
  await reportFinding(page, 'Belt torn', { withPhoto: true });
  await circuit.addAsset({ code: 'tw-015' });
  await regainSignal(page);

  await page.goto(circuit.paths.home());
  await button(page, '2 not sent').click();
  await expect(shown(page, 'Another asset already has the code tw-015.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Rename: New asset TW-015').click();
  await page.getByLabel('Code', { exact: true }).fill('TW-015');
  await button(page, 'Save and send').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('already has the code');
  await page.getByLabel('Code', { exact: true }).fill('TW-016');
  await button(page, 'Save and send').click();
  await expect(shown(page, 'Everything is sent')).toBeVisible();

  const renamed = (await listed(circuit, 'assets')).find(({ code }: any) => code === 'TW-016');
  const [finding] = await listed(circuit, 'findings');
  expect(finding).toMatchObject({ assetId: renamed.id, note: 'Belt torn', mediaIds: [expect.any(String)] });
  const { items } = await circuit.admin.send('GET', `${circuit.route}/changes`);
  expect(items.find(({ id }: any) => id === finding.mediaIds[0]).change.uploadState).toBe('uploaded');
});

test('a circuit is created with no network, and reaches the server later', async ({ circuit, openAs }) => {
  const page = await openAs(circuit.admin);
  await expect(button(page, /^Test Ring/)).toBeVisible();
  await loseSignal(page);
  await button(page, /^Test Ring/).click();
  await expect(shown(page, 'Not on this device yet')).toBeVisible();

  await page.goto('/circuit/new');
  await page.getByLabel('Name', { exact: true }).fill('Hill Climb');
  await choose(page, 'Country', 'Belgium');
  await page.getByLabel('Lap length in metres').fill('1200');
  await button(page, 'Create circuit').click();
  await expect(button(page, 'Offline · 1 waiting').last()).toBeVisible();
  await regainSignal(page);
  await expect.poll(async () => (await circuit.admin.send('GET', '/circuits')).items).toHaveLength(2);
});
