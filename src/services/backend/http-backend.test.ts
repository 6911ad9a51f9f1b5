import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { isPassing, Unreachable } from './errors';
import { createHttpBackend } from './http-backend';
import type { Write } from './types';

const WRITE: Write = {
  key: 'key-1',
  circuitId: 'c',
  name: 'walk.start',
  input: {},
  observedAt: '2027-03-01T09:00:00.000Z',
};

async function backendOn(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return createHttpBackend(
    `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async () => 'secret',
  );
}

const answering = (status: number, type: string, body: string, headers = {}) =>
  backendOn((_, res) => res.writeHead(status, { 'content-type': type, ...headers }).end(body));

test.each([
  ["a Wi-Fi login page's 200", 200, 'text/html', '<h1>Welcome to the paddock</h1>'],
  ["a Wi-Fi login page's JSON", 200, 'application/json', '{"captive":true}'],
  ["a proxy's 401", 401, 'text/html', 'Sign in to the proxy'],
  ["a proxy's 404", 404, 'application/json', '{"error":"no route"}'],
  ["a proxy's 502", 502, 'text/html', 'Bad gateway'],
])('%s is no answer: it neither acknowledges nor refuses', async (_, status, type, body) => {
  const backend = await answering(status, type, body);
  for (const call of [() => backend.send(WRITE), () => backend.changes('c', 0), () => backend.listCircuits()])
    await expect(call()).rejects.toBeInstanceOf(Unreachable);
});

test('a login page is not taken for a download', async () => {
  const backend = await answering(200, 'text/html', '<h1>Welcome</h1>');
  await expect(backend.request({ method: 'GET', path: '/export', text: true })).rejects.toBeInstanceOf(
    Unreachable,
  );
});

test('only the echo of its own key acknowledges a write', async () => {
  const echoing = (key: string) =>
    answering(201, 'application/json', '{}', { 'Idempotency-Key': key, 'Racetrack-Seq': '7' });
  await expect((await echoing('key-2')).send(WRITE)).rejects.toBeInstanceOf(Unreachable);
  expect(await (await echoing('key-1')).send(WRITE)).toEqual({ answer: {}, seq: 7 });
});

test.each([
  [429, 'too_many', true],
  [500, 'server_fault', true],
  [503, 'unavailable', true],
  [409, 'locked', false],
])('a %s with the code %s is a refusal (worth repeating: %s)', async (status, code, passing) => {
  const backend = await answering(
    status,
    'application/json',
    JSON.stringify({ error: { code, message: 'No.' } }),
  );
  const failure = await backend.send(WRITE).catch((error) => error);
  expect([failure.code, failure.message, isPassing(failure)]).toEqual([code, 'No.', passing]);
});

test("a proxy's size limit refuses for good, so that one write cannot block the outbox", async () => {
  const backend = await answering(413, 'text/html', 'Too large');
  await expect(backend.send(WRITE)).rejects.toMatchObject({ code: 'too_large' });
});

test('a request that stalls is given up', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const backend = await backendOn(() => void setImmediate(() => vi.advanceTimersByTime(20_000)));
  await expect(backend.send(WRITE)).rejects.toBeInstanceOf(Unreachable);
});

test('a file goes as the raw body, only its own bytes, with progress', async () => {
  const backend = await backendOn(async (req, res) => {
    const seen = { url: req.url, bytes: [...(await buffer(req))], token: req.headers.authorization };
    res.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(seen));
  });
  const file = new Uint8Array([1, 2, 3, 4]).subarray(1, 3);
  const onProgress = vi.fn();
  const query = { dryRun: true, dateOrder: undefined };
  expect(await backend.request({ method: 'POST', path: '/import', query, file, onProgress })).toEqual({
    url: '/import?dryRun=true',
    bytes: [2, 3],
    token: 'Bearer secret',
  });
  expect(onProgress).toHaveBeenLastCalledWith(1);
});
