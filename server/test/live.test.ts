import { once } from 'node:events';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { renewEpoch } from '../src/db/database';
import { staffedCircuit, type StaffedCircuit } from './circuit';
import { WAIT } from './client';
import { startTestServer, type TestServer } from './harness';

let server: TestServer;
let ring: StaffedCircuit;

async function start(env = {}) {
  server = await startTestServer(env);
  ring = await staffedCircuit(server);
}
beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  return start();
});
afterEach(async () => {
  vi.useRealTimers();
  await server.close();
});

const listenerCount = () => Array.from(server.services.rooms.listeners()).length;

test("a write reaches its circuit's listeners with its new values, in unbroken order, and nobody else", async () => {
  const other = await staffedCircuit(server, 'other.test');
  const [live, elsewhere] = [await ring.viewer.listen(ring.path), await other.viewer.listen(other.path)];
  const { cursor } = await ring.viewer.get(`${ring.path}/changes`);
  const assets = await Promise.all(Array.from({ length: 20 }, () => ring.addAsset()));

  const events = await live.drain();
  expect(events.map(({ seq }) => seq - cursor)).toEqual(Array.from({ length: 40 }, (_, index) => index + 1));
  // Each command made an asset and its first condition entry.
  expect(events.map(({ last }) => last - cursor)).toEqual(events.map((_, index) => index + 2 - (index % 2)));
  for (const asset of assets)
    expect(events.find(({ id }) => id === asset.id)).toMatchObject({ entity: 'asset', change: asset });
  expect(await elsewhere.drain()).toEqual([]);
});

test('a large change is announced once', async () => {
  const assets = await Promise.all(Array.from({ length: 110 }, () => ring.addAsset()));
  const live = await ring.viewer.listen(ring.path);
  const bulk = { assetIds: assets.map(({ id }) => id), change: { kind: 'condition', condition: 'poor' } };
  const { headers } = await ring.admin.send('POST', `${ring.path}/assets/bulk`, bulk);
  expect(await live.drain()).toEqual([{ pull: true, seq: Number(headers.get('racetrack-seq')) }]);
});

test('removal and a change of role close the socket before anything more is sent', async () => {
  const [removed, demoted] = [await ring.viewer.listen(ring.path), await ring.inspector.listen(ring.path)];
  await ring.admin.patch(`${ring.path}/members/${ring.inspector.memberId}`, { role: 'viewer' });
  await removed.drain();
  await ring.admin.delete(`${ring.path}/members/${ring.viewer.memberId}`);
  await ring.addAsset();
  expect([await removed.closed, await demoted.closed]).toEqual([4404, 4409]);
  expect([...removed.messages, ...demoted.messages]).toEqual([]);
});

test('a new epoch makes devices fetch afresh', async () => {
  const before = await ring.viewer.get(`${ring.path}/changes`);
  const live = await ring.viewer.listen(ring.path);
  await renewEpoch(server.services.db);
  const after = await ring.viewer.get(`${ring.path}/changes`);
  expect(after.epoch).not.toBe(before.epoch);
  expect(after.items).toEqual(before.items);
  expect(await live.closed).toBe(4409);
});

test('the heartbeat ends a socket that has gone silent, and keeps one that answers', async () => {
  const [silent, answering] = [await ring.viewer.listen(ring.path), await ring.admin.listen(ring.path)];
  silent.socket.pause();
  for (let beat = 0; beat < 2; beat++) {
    vi.advanceTimersByTime(30_000);
    await once(answering.socket, 'ping');
    await answering.drain();
  }
  await vi.waitFor(() => expect(listenerCount()).toBe(1), WAIT);
  expect(answering.socket.readyState).toBe(WebSocket.OPEN);
  silent.socket.terminate();
});

test('a listener that stops reading is cut off, and holds up nobody', async () => {
  vi.useRealTimers();
  const assetIds = await Promise.all(
    Array.from({ length: 90 }, async () => (await ring.addAsset({ notes: 'n'.repeat(10_000) })).id),
  );
  const [stalled, reading] = [await ring.viewer.listen(ring.path), await ring.admin.listen(ring.path)];
  stalled.socket.pause();
  // About a megabyte a round, until the system's buffers and then ours are full.
  for (let round = 0; round < 60 && listenerCount() === 2; round++) {
    await ring.admin.post(`${ring.path}/assets/bulk`, { assetIds, change: { kind: 'check' } });
    expect(await reading.drain()).toHaveLength(180);
  }
  expect(listenerCount()).toBe(1);
  stalled.socket.terminate();
});

test.each(['not JSON', 'null', '{"token":7}', 'x'.repeat(5_000)])(
  'a bad greeting closes only its own socket: %.12s',
  async (greeting) => {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}${ring.path}/live`);
    await once(socket, 'open');
    socket.send(greeting);
    expect((await once(socket, 'close'))[0]).toBe(greeting.length > 1024 ? 1009 : 4401);
    expect((await ring.viewer.listen(ring.path)).isReady).toBe(true);
  },
);

test('circuits that do not fit in the cache together stay right, and keep their listeners', async () => {
  await server.close();
  await start({ CACHED_RECORDS: '1' });
  const rings = [ring, await staffedCircuit(server, 'other.test')];
  const live = await ring.viewer.listen(ring.path);
  await Promise.all(Array.from({ length: 20 }, (_, index) => rings[index % 2]!.addAsset()));
  for (const { viewer, path } of rings) expect(await viewer.list(`${path}/assets`)).toHaveLength(10);
  expect(server.services.circuits.has(ring.id)).toBe(false);

  await live.drain();
  const asset = await ring.addAsset();
  expect(await live.drain()).toContainEqual(expect.objectContaining({ change: asset }));
});
