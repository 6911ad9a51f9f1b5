import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { zipSync } from 'fflate';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { staffedCircuit, type StaffedCircuit } from './circuit';
import { emptyStorage, spawnServer } from './command';
import { freshStorage } from './harness';
import { CAN_WATCH_MEMORY, watchMemory } from './resident-memory';
import { gripFile, OUTLINE_FILES, registerFile } from './synthetic-files';

const MB = 1024 * 1024;
/** A server that built an oversized input in memory would die at this cap, and fail every later test. */
const HEAP_CAP_MB = 192;
/** Buffers lie outside the heap, so the whole process is watched too. */
const RESIDENT_CAP_MB = 450;
const GRIP = 'grip?surveyedOn=2027-01-04&provider=Synthetic';

let storage: Awaited<ReturnType<typeof freshStorage>>;
let server: Awaited<ReturnType<typeof spawnServer>>;
let circuit: StaffedCircuit;
let memory: ReturnType<typeof watchMemory>;

beforeAll(async () => {
  storage = await freshStorage();
  server = await spawnServer({ ...storage.env, NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}` });
  circuit = await staffedCircuit(server);
});
beforeEach(() => void (memory = watchMemory(server.pid)));
afterEach(async () => {
  expect(await circuit.admin.list(`${circuit.path}/assets`)).toEqual([]);
  if (CAN_WATCH_MEMORY) expect(memory().peakMb).toBeLessThan(RESIDENT_CAP_MB);
});
afterAll(async () => {
  await server.kill();
  await storage.remove();
});

async function expectTooLarge(method: string, route: string, body: unknown, limit: string) {
  const reply = await circuit.admin.send(
    method,
    route.startsWith('/') ? route : `${circuit.path}/${route}`,
    body,
  );
  expect([reply.status, reply.body.error]).toMatchObject([413, { message: expect.stringContaining(limit) }]);
}

/** The body is never finished, so the answer shows that the server did not wait for it. */
async function answerMidway(
  method: string,
  path: string,
  sending: { announced: number } | { streamed: number },
) {
  const length = 'announced' in sending && { 'content-length': sending.announced };
  const headers = { authorization: `Bearer ${circuit.admin.token}`, ...length };
  const outgoing = request(new URL(path, server.url), { method, headers, agent: false });
  outgoing.flushHeaders();
  if ('streamed' in sending)
    Readable.from(Array(sending.streamed / MB).fill(Buffer.alloc(MB, ' '))).pipe(outgoing, { end: false });
  const [reply] = (await once(outgoing, 'response')) as [IncomingMessage];
  outgoing.on('error', () => {});
  const { error } = (await json(reply)) as any;
  outgoing.destroy();
  return [reply.statusCode, error.code];
}

test.each([
  ['POST', 'assets', 2],
  ['POST', 'assets/import', 20],
  ['POST', GRIP, 20],
  ['PUT', 'outline', 20],
])('%s %s refuses over %i MB without waiting for the body', async (method, route, limitMb) => {
  const path = `${circuit.path}/${route}`;
  expect(await answerMidway(method, path, { announced: limitMb * MB + 1 })).toEqual([413, 'too_large']);
  expect(await answerMidway(method, path, { streamed: (limitMb + 1) * MB })).toEqual([413, 'too_large']);
});

test.each([
  ['photo', 'image/jpeg', 25],
  ['file', 'application/pdf', 25],
  ['audio', 'audio/mp4', 25],
  ['video', 'video/mp4', 200],
])('%s (%s) over %i MB is refused when announced, and when sent regardless', async (kind, mime, limitMb) => {
  const media = { circuitId: circuit.id, kind, mime, sizeBytes: limitMb * MB };
  await expectTooLarge('POST', '/media', { ...media, sizeBytes: limitMb * MB + 1 }, `${limitMb} MB`);
  const { uploadUrl } = await circuit.admin.post('/media', media);
  expect(await answerMidway('PUT', uploadUrl, { announced: limitMb * MB + 1 })).toEqual([413, 'too_large']);
  expect(await answerMidway('PUT', uploadUrl, { streamed: (limitMb + 1) * MB })).toEqual([413, 'too_large']);
});

test('a register of over 50,000 rows is refused, however short they are', async () => {
  await expectTooLarge('POST', 'assets/import', registerFile(50_001), '50,000');
  await expectTooLarge('POST', 'assets/import', `code,type,sector\n${'a,b,c\n'.repeat(3_000_000)}`, '50,000');
});

test.each(['utf8', 'latin1', 'utf16le'] as const)(
  'an accent at the end of a large %s file is read',
  async (encoding) => {
    const text = `${encoding === 'utf16le' ? '\ufeff' : ''}${registerFile(10_000)}\nK-1,kerb,Südkehre,,,,,`;
    const preview = await circuit.admin.post(
      `${circuit.path}/assets/import?dryRun=true`,
      Buffer.from(text, encoding),
    );
    expect(preview.missingSectors).toMatchObject([{ name: 'Südkehre' }]);
  },
);

test('a grip survey of over 200,000 rows is refused, however short they are', async () => {
  await expectTooLarge('POST', GRIP, gripFile(200_001), '200,000');
  await expectTooLarge('POST', GRIP, `distance_m,lat,lng,mu\n${'1,1,1,1\n'.repeat(2_500_000)}`, '200,000');
});

test.each(Object.entries(OUTLINE_FILES))('a %s outline of over 50,000 points is refused', async (_, file) => {
  for (const points of [50_001, 290_000, 450_000])
    await expectTooLarge('PUT', 'outline', file(points), '50,000');
});

test('a workbook that unpacks to over 100 MB is refused', async () => {
  const workbook = zipSync({ 'xl/worksheets/sheet1.xml': Buffer.alloc(101 * MB, ' ') }, { level: 1 });
  await expectTooLarge('POST', 'assets/import', workbook, '100 MB');
});

test('a text of over 10,000 characters is refused at its field', async () => {
  const asset = circuit.assetFields({ notes: 'x'.repeat(10_001) });
  const { status, body } = await circuit.admin.send('POST', `${circuit.path}/assets`, asset);
  expect([status, body.error.fields]).toEqual([400, { notes: 'Use at most 10,000 characters.' }]);
});

test('a JSON body of 2 MB, all tiny values, is refused at its field', async () => {
  const bulk = { assetIds: Array(1_000_000).fill(0), change: { kind: 'check' } };
  const { status, body } = await circuit.admin.send('POST', `${circuit.path}/assets/bulk`, bulk);
  expect([status, Object.keys(body.error.fields)]).toEqual([400, ['assetIds']]);
});

test('a circuit takes 50,000 assets and no more', { timeout: 180_000 }, async ({ onTestFinished }) => {
  const full = await spawnServer({ ...(await emptyStorage()), NODE_OPTIONS: '--max-old-space-size=384' });
  onTestFinished(async () => void (await full.kill()));
  const { admin, path, assetFields } = await staffedCircuit(full);
  expect(await admin.post(`${path}/assets/import`, registerFile(50_000))).toMatchObject({ created: 50_000 });
  for (const [route, body] of [
    ['assets', assetFields({ code: 'ONE-MORE' })],
    ['assets/import', 'code,type,sector\nONE-MORE,kerb,T1'],
  ]) {
    const reply = await admin.send('POST', `${path}/${route}`, body);
    expect([reply.status, reply.body.error.message]).toEqual([413, 'A circuit holds at most 50,000 assets.']);
  }
});

test('an address gets 5 sign-in codes, and a network 100', async ({ onTestFinished }) => {
  const env = {
    ...(await emptyStorage()),
    CODES_PER_ADDRESS: '',
    NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}`,
  };
  const { nobody, kill } = await spawnServer(env);
  onTestFinished(async () => void (await kill()));
  const statuses = [];
  for (let asked = 0; asked < 101; asked++) {
    const email = `marshal-${Math.max(asked, 5)}@example.test`;
    statuses.push((await nobody.send('POST', '/auth/code', { email })).status);
  }
  expect(statuses).toEqual([...Array(5).fill(202), 429, ...Array(94).fill(202), 429]);
});
