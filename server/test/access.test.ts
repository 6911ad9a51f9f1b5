import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ALL_ROUTES } from '../src/routes/all-routes';
import { staffedCircuit, type StaffedCircuit } from './circuit';
import { clientOf, type Person } from './client';
import { startTestServer, type TestServer } from './harness';
import { nameOf, ROLES, ROUTE_CASES, sendSample, type Sample } from './route-cases';

/** A route that is open to all, or to anyone signed in, must be named here. */
const OPEN = [
  'GET /health',
  'GET /openapi.json',
  'POST /auth/code',
  'POST /auth/verify',
  'POST /auth/passkey/options',
  'POST /auth/passkey/verify',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /reports/:secret',
  'GET /reports/:secret/:file',
];
const SIGNED_IN = [
  'GET /account',
  'PATCH /account',
  'POST /auth/sign-out',
  'GET /auth/passkeys',
  'DELETE /auth/passkeys/:passkeyId',
  'GET /circuits',
  'POST /circuits',
  'POST /circuits/sample',
];

let server: TestServer;
let ring: StaffedCircuit;
let other: StaffedCircuit;
let removed: Person;
let signedOut: Person;

beforeAll(async () => {
  server = await startTestServer();
  ring = await staffedCircuit(server);
  other = await staffedCircuit(server, 'other.test');
  const leaver = await ring.addMember('admin', 'removed@example.test');
  await ring.admin.delete(`${ring.path}/members/${leaver.memberId}`);
  removed = leaver;
  signedOut = await server.signIn(ring.admin.email);
  await signedOut.post('/auth/sign-out');
});
afterAll(() => server.close());

const heads = () => Promise.all([ring, other].map(({ id }) => server.services.storage.head(id)));
const namesFor = (...audiences: string[]) =>
  ALL_ROUTES.filter(({ audience }) => audiences.includes(audience))
    .map(nameOf)
    .sort();

test('every route of the server is in this table', () => {
  expect(namesFor('anyone')).toEqual(OPEN.toSorted());
  expect(namesFor('account')).toEqual(SIGNED_IN.toSorted());
  expect(namesFor('member', 'inspector', 'admin')).toEqual(Object.keys(ROUTE_CASES).sort());
});

test('all but the open routes refuse nobody, a made-up token and a revoked one', async () => {
  for (const route of ALL_ROUTES.filter((route) => !OPEN.includes(nameOf(route)))) {
    const sample = (await ROUTE_CASES[nameOf(route)]?.prepare(ring)) ?? {};
    for (const client of [server.nobody, clientOf(server.url, 'made-up'), signedOut])
      expect((await sendSample(client, route, ring.id, sample)).code, nameOf(route)).toBe('not_signed_in');
  }
});

/** The sample once for each id in it, with that one id taken from the other circuit's sample. */
function withForeignIds(ours: Sample, theirs: Sample): [string, Sample][] {
  const idsIn = ({ params, body }: Sample) =>
    JSON.stringify([params, Buffer.isBuffer(body) ? null : body]).match(/[\da-f]{8}-[\da-f-]{27}/g) ?? [];
  const swap = (part: unknown, id: string, foreign: string) =>
    part === undefined || Buffer.isBuffer(part)
      ? part
      : JSON.parse(JSON.stringify(part).replaceAll(id, foreign));
  return idsIn(ours).map((id, index) => {
    const foreign = idsIn(theirs)[index]!;
    return [foreign, { ...ours, params: swap(ours.params, id, foreign), body: swap(ours.body, id, foreign) }];
  });
}

describe.each(
  ALL_ROUTES.filter((route) => ROUTE_CASES[nameOf(route)]).map((route) => [nameOf(route), route] as const),
)('%s', (name, route) => {
  const { may, prepare } = ROUTE_CASES[name]!;

  test(`is for ${may.join(', ')}`, async () => {
    for (const role of ROLES) {
      const sample = await prepare(ring);
      const before = await heads();
      const { status, text } = await sendSample(ring[role], route, ring.id, sample);
      // A draft walk is not there at all for those who may not see it.
      const refusal = name === 'GET C/walks/:walkId' ? 404 : 403;
      expect(status, `${role}: ${text}`).toBe(may.includes(role) ? (route.status ?? 200) : refusal);
      if (!may.includes(role)) expect(await heads()).toEqual(before);
    }
  });

  test('tells a removed member and a stranger no more than it would of a circuit that does not exist', async () => {
    const sample = await prepare(ring);
    const before = await heads();
    const nowhere = randomUUID();
    const body = sample.body?.circuitId ? { ...sample.body, circuitId: nowhere } : sample.body;
    const absent = await sendSample(ring.admin, route, nowhere, { query: sample.query, body });
    expect(absent.status).toBe(404);
    for (const outsider of [removed, other.admin])
      expect((await sendSample(outsider, route, ring.id, sample)).text).toBe(absent.text);
    expect(await heads()).toEqual(before);
  });

  test("refuses each of another circuit's ids, and takes its own", async () => {
    const [ours, theirs] = [await prepare(ring), await prepare(other)];
    const before = await heads();
    for (const [foreignId, sample] of withForeignIds(ours, theirs)) {
      const { status, text } = await sendSample(ring.admin, route, ring.id, sample);
      expect([400, 404], `${JSON.stringify(sample)}: ${text}`).toContain(status);
      expect(text).not.toContain(foreignId);
    }
    expect(await heads()).toEqual(before);
    expect((await sendSample(ring.admin, route, ring.id, ours)).status).toBeLessThan(300);
  });

  if (route.method === 'GET') return;

  test('repeats its answer under a key, until the member is removed', async () => {
    const leaver = await ring.addMember('admin', 'leaver@example.test');
    const [sample, key] = [await prepare(ring), { 'Idempotency-Key': randomUUID() }];
    const send = () => sendSample(leaver, route, ring.id, sample, key);
    const first = await send();
    const before = await heads();
    const again = await send();
    const after = await heads();
    await ring.admin.delete(`${ring.path}/members/${leaver.memberId}`);

    expect(first.status).toBeLessThan(300);
    expect([again.status, again.text]).toEqual([first.status, first.text]);
    expect(again.headers.get('idempotency-key')).toBe(key['Idempotency-Key']);
    expect(after).toEqual(before);
    expect((await send()).status).toBe(404);
  });
});

test("a member of two circuits cannot carry one's record into the other", async () => {
  const both = await ring.addMember('admin', other.admin.email);
  const theirs = await other.addAsset();
  expect((await both.send('GET', `${ring.path}/assets/${theirs.id}`)).status).toBe(404);
  expect(
    (await both.send('POST', `${ring.path}/actions`, { title: 'Mend', assetId: theirs.id })).status,
  ).toBe(404);
  expect(await both.list(`${ring.path}/audit?entityId=${theirs.id}`)).toEqual([]);
});

test('the live socket is for members', async () => {
  for (const role of ROLES) expect((await ring[role].listen(ring.path)).isReady).toBe(true);
  const closeCode = async (client: Pick<Person, 'listen'>, path = ring.path) => {
    const { isReady, closed } = await client.listen(path);
    return isReady || closed;
  };
  expect([await closeCode(server.nobody), await closeCode(signedOut)]).toEqual([4401, 4401]);
  expect([await closeCode(removed), await closeCode(other.viewer)]).toEqual([4404, 4404]);
  expect([
    await closeCode(ring.admin, `/circuits/${randomUUID()}`),
    await closeCode(ring.admin, '/circuits/x'),
  ]).toEqual([4404, 4404]);
});
