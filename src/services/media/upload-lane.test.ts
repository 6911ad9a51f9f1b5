import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { MediaDevice, type Interference } from '@/test/media-rig';
import { PLACE, staffedCircuit, type StaffedCircuit } from '../../../server/test/circuit';
import { WAIT } from '../../../server/test/client';
import { startTestServer, type TestServer } from '../../../server/test/harness';
import { NotStored } from '../backend/errors';
import { storageKeys } from '../storage-keys';

let server: TestServer;
let ring: StaffedCircuit;
let device: MediaDevice;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ring = await staffedCircuit(server);
  device = new MediaDevice(server.url);
});
afterEach(() => vi.useRealTimers());
afterAll(() => server.close());

const open = (who = ring.inspector) => device.open(who, ring.id);
type App = Awaited<ReturnType<typeof open>>;

const until = (check: () => unknown) => vi.waitFor(check, WAIT);
const drained = (app: App) => until(() => expect(app.pending()).toEqual([]));
const statusOf = async (id: string) => (await ring.admin.send('GET', `/media/${id}`)).status;
const report = (app: App, mediaIds: string[], fields = {}) =>
  app.engine.submit(ring.id, 'finding.report', {
    severity: 'low',
    note: 'Loose',
    ...PLACE,
    mediaIds,
    ...fields,
  });

async function expectOnServer({ id, bytes }: { id: string; bytes: Buffer }) {
  await until(async () =>
    expect((await ring.admin.send('GET', `/media/${id}/content`)).bytes).toEqual(bytes),
  );
}

const cutOff: Interference = () => Promise.reject(new Error('Network request failed'));

/** Holds one upload half way, until it is let through or aborted. */
function holdUpload() {
  let letThrough = () => {};
  device.interferences.push(async (send, _, { signal, onProgress }) => {
    onProgress(0.5);
    await new Promise<void>((resolve) => {
      letThrough = resolve;
      signal.addEventListener('abort', () => resolve());
    });
    return send();
  });
  return {
    started: () => until(() => expect(device.interferences).toEqual([])),
    letThrough: () => letThrough(),
  };
}

test('three photos, cut off during the second, end whole on one finding', async () => {
  const app = await open();
  device.online = false;
  const photos = [await app.capture(), await app.capture(), await app.capture()];
  await report(
    app,
    photos.map(({ id }) => id),
  );
  device.interferences.push(undefined, cutOff);
  device.online = true;

  for (const photo of photos) await expectOnServer(photo);
  await drained(app);
  expect(device.puts).toHaveLength(4);
  await until(async () =>
    expect(await ring.admin.list(`${ring.path}/findings`)).toMatchObject([
      { mediaIds: photos.map(({ id }) => id) },
    ]),
  );
});

test.each<[string, Interference]>([
  ['a 500', async () => ({ status: 500, body: '{"error":{"code":"server_fault","message":"Sorry"}}' })],
  ['a timeout', cutOff],
  ["a Wi-Fi login page's 200", async () => ({ status: 200, body: '<html>Log in</html>' })],
])('after %s the file remains, and goes up after a restart', async (_, mishap) => {
  const app = await open();
  device.interferences.push(...Array(20).fill(mishap));
  const photo = await app.capture();
  await until(() => expect(device.puts.length).toBeGreaterThan(1));
  expect(app.pending()).toMatchObject([{ mediaId: photo.id, failed: false }]);
  app.kill();

  device.interferences.length = 0;
  await open();
  await expectOnServer(photo);
});

test('after a lost reply it asks the server, and sends nothing twice', async () => {
  const app = await open();
  device.interferences.push((send) => send().then(() => Promise.reject(new Error('Timed out'))));
  const video = await app.capture('video');
  await drained(app);
  expect(device.puts).toEqual([video.id]);
  await until(() => expect(device.files.size).toBe(0));
});

test('a short upload is refused and shown as failed, and Retry sends it whole', async () => {
  const app = await open();
  device.interferences.push((send, bytes) => send(bytes.subarray(0, 100)));
  const photo = await app.capture();
  await until(() => expect(app.pending()).toMatchObject([{ failed: true }]));
  expect(app.lane.captures.get(photo.id)?.failure).toContain('incomplete');
  await app.lane.retry(photo.id);
  await expectOnServer(photo);
});

test('photos go before a video, and a video under way holds up no photo or finding', async () => {
  const app = await open();
  const first = holdUpload();
  const photo = await app.capture();
  await first.started();
  const [video, second] = [await app.capture('video'), await app.capture()];
  await app.engine.outbox.send();
  device.interferences.push(undefined);
  const slowVideo = holdUpload();
  first.letThrough();
  await slowVideo.started();
  expect(device.puts).toEqual([photo.id, second.id, video.id]);
  expect(app.lane.uploader.progress.getState()[video.id]).toBe(0.5);

  const late = await app.capture();
  await report(app, [video.id, late.id]);
  await expectOnServer(late);
  await until(async () => expect(await ring.admin.list(`${ring.path}/findings`)).toHaveLength(1));
  slowVideo.letThrough();
  await expectOnServer(video);
});

test('a photo that someone deletes during its upload stays deleted', async () => {
  const app = await open();
  const upload = holdUpload();
  const photo = await app.capture();
  await upload.started();
  await ring.admin.delete(`/media/${photo.id}`);
  upload.letThrough();
  await drained(app);
  expect([await statusOf(photo.id), device.files.size]).toEqual([404, 0]);
});

test.each(['finishes', 'is removed'])(
  'a walk is published by itself once its last upload %s',
  async (outcome) => {
    const app = await open();
    const upload = holdUpload();
    const walk = await app.engine.submit(ring.id, 'walk.start', {});
    const video = await app.capture('video');
    await report(app, [video.id], { walkId: walk.id });
    await app.engine.submit(ring.id, 'walk.publish', { walkId: walk.id });
    await upload.started();
    await until(() => expect(app.engine.outbox.writes.at(-1)?.state.kind).toBe('held'));

    if (outcome === 'finishes') upload.letThrough();
    else await app.lane.delete({ id: video.id, circuitId: ring.id });
    await until(async () =>
      expect((await ring.admin.get(`${ring.path}/walks/${walk.id}`)).status).toBe('published'),
    );
    expect(await statusOf(video.id)).toBe(outcome === 'finishes' ? 200 : 404);
    await until(() => expect(device.files.size).toBe(0));
  },
);

test.each(['capture/', 'outbox/'])(
  'when storage throws on %s, nothing is called saved or left behind',
  async (prefix) => {
    const app = await open();
    device.storageMishap = (operation, key) =>
      operation === 'write' && key.startsWith(prefix) && !device.entries.has(key) ? 'fails' : undefined;
    await expect(app.capture()).rejects.toBeInstanceOf(NotStored);
    expect([device.files.size, app.pending()]).toEqual([0, []]);
  },
);

test("a second user neither sees, sends nor erases the first one's photo", async () => {
  const first = await open();
  device.online = false;
  const photo = await first.capture();
  first.kill();
  device.online = true;

  const second = await open(ring.assignee);
  const own = await second.capture();
  await expectOnServer(own);
  expect([device.puts, second.lane.captures.get(photo.id)]).toEqual([[own.id], undefined]);
  second.kill();
  await open();
  await expectOnServer(photo);
});

test('a member who is removed keeps the photo, and is told why it was not sent', async () => {
  const app = await open();
  const upload = holdUpload();
  const announced = await app.capture();
  await upload.started();
  device.online = false;
  const unannounced = await app.capture();
  await ring.admin.delete(`${ring.path}/members/${ring.inspector.memberId}`);
  device.online = true;
  upload.letThrough();

  await until(() => expect(app.pending().map(({ failed }) => failed)).toEqual([true, true]));
  expect([...device.files.keys()]).toEqual([announced.id, unannounced.id]);
  for (const capture of app.lane.captures.all()) {
    expect(app.lane.failureOf(capture)).toContain('not a member');
    await app.lane.delete(capture.media);
  }
  await until(() => expect([app.pending(), device.files.size]).toEqual([[], 0]));
});

test('signing out drops the photos that the server holds, and keeps the rest', async () => {
  const app = await open();
  await app.capture();
  await drained(app);
  device.online = false;
  const unsent = await app.capture();
  await app.lane.dropUploadedFiles();
  expect([...device.files.keys()]).toEqual([unsent.id]);
});

test('two tabs send a photo once', async () => {
  const [one, two] = [await open(), await open()];
  const photo = await one.capture();
  await expectOnServer(photo);
  await until(() => expect(two.lane.captures.get(photo.id)?.uploaded).toBe(true));
  expect(device.puts).toEqual([photo.id]);
  expect(one.engine.outbox.writes.filter(({ state }) => state.kind === 'refused')).toEqual([]);
});

test("after a week an abandoned form's photo is deleted, but not one that a record or a draft names", async () => {
  const app = await open();
  const [abandoned, attached, drafted] = [await app.capture(), await app.capture(), await app.capture()];
  await report(app, [attached.id]);
  device.entries.set(
    `${storageKeys(ring.inspector.id).drafts}finding`,
    JSON.stringify({ mediaIds: [drafted.id] }),
  );
  await drained(app);
  await app.engine.outbox.send();
  await app.engine.circuit(ring.id).replica.pull();
  await until(() => expect(app.engine.outbox.writes).toEqual([]));
  app.kill();

  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 8 * 24 * 3_600_000, shouldAdvanceTime: true });
  await open();
  await until(() => expect([...device.files.keys()]).toEqual([drafted.id]));
  expect(await Promise.all([abandoned, attached, drafted].map(({ id }) => statusOf(id)))).toEqual([
    404, 200, 200,
  ]);
});
