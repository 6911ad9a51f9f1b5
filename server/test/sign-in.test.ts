import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { sweepExpired } from '../src/lib/auth/sweep';
import { staffedCircuit } from './circuit';
import { requestCode } from './client';
import { startTestServer, type TestServer } from './harness';

const EMAIL = 'marshal@example.test';
const [MINUTE, DAY] = [60_000, 86_400_000];

let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(async () => {
  vi.useRealTimers();
  await server.close();
});

async function restartWith(env: Record<string, string>) {
  await server.close();
  server = await startTestServer(env);
}
const later = (ms: number) => vi.setSystemTime(Date.now() + ms);
const newCode = (email = EMAIL) => requestCode(server.url, email, server.printed);
const verify = async (code: string, email = EMAIL) =>
  (await server.nobody.send('POST', '/auth/verify', { email, code })).status;
const wrong = (code: string) => (code === '000000' ? '000001' : '000000');

describe('a code', () => {
  test('has six digits, is in no response, and shows nothing of whether the address is known', async () => {
    await server.signIn(EMAIL);
    for (const email of [EMAIL, 'unknown@example.test']) {
      const { status, text } = await server.nobody.send('POST', '/auth/code', { email });
      expect([status, text]).toEqual([202, '{}']);
      expect(server.printed()).toMatch(new RegExp(`^Sign-in code for ${email}: \\d{6}$`, 'm'));
    }
  });

  test('works once, even when sent twice at once', async () => {
    const code = await newCode();
    expect((await Promise.all([verify(code), verify(code)])).sort()).toEqual([200, 401]);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries gets %i', async (tries, status) => {
    const code = await newCode();
    expect(await Promise.all(Array.from({ length: tries }, () => verify(wrong(code))))).toEqual(
      Array(tries).fill(401),
    );
    expect(await verify(code)).toBe(status);
  });

  test.each([
    [9, 200],
    [10.1, 401],
  ])('after %d minutes gets %i', async (minutes, status) => {
    const code = await newCode();
    later(minutes * MINUTE);
    expect(await verify(code)).toBe(status);
  });

  test('is for one address, however that is typed', async () => {
    const { id } = await server.signIn(EMAIL);
    const code = await newCode();
    expect(await verify(code, 'other@example.test')).toBe(401);
    const { user } = await server.nobody.post('/auth/verify', { email: ' Marshal@Example.TEST ', code });
    expect(user).toEqual({ id, email: EMAIL, name: null });
  });
});

describe('the limits on codes', () => {
  const ask = (email: string, from?: string, on = server) =>
    on.nobody.send('POST', '/auth/code', { email }, from ? { 'x-forwarded-for': from } : {});

  test('allow an address five in ten minutes, across instances', async () => {
    await restartWith({ CODES_PER_ADDRESS: '' });
    const second = await startTestServer(server.env);
    const replies = await Promise.all(
      [1, 2, 3, 4, 5, 6, 7].map((n) => ask(EMAIL, undefined, n % 2 ? server : second)),
    );
    await second.close();
    expect(replies.map(({ status }) => status).sort()).toEqual([202, 202, 202, 202, 202, 429, 429]);
    expect(Number(replies.find(({ status }) => status === 429)!.headers.get('retry-after'))).toBeGreaterThan(
      500,
    );
    expect((await ask('other@example.test')).status).toBe(202);
    later(10.1 * MINUTE);
    expect((await ask(EMAIL)).status).toBe(202);
  });

  test.each([
    ['ignore a forwarded address where no proxy is stated', '', ['192.0.2.1', '192.0.2.2'], 429],
    ['tell clients apart behind a stated proxy', '1', ['192.0.2.1', '192.0.2.2'], 202],
    ['take the proxy by address too', 'loopback, 10.0.0.0/8', ['192.0.2.1', '192.0.2.2'], 202],
    [
      'ignore what the client itself put in front',
      '1',
      ['192.0.2.7, 192.0.2.1', '192.0.2.8, 192.0.2.1'],
      429,
    ],
    ['ignore a port', '1', ['192.0.2.1:5001', '192.0.2.1:5002'], 429],
    ['count an IPv6 subscriber once', '1', ['2001:db8:0:1::a', '[2001:db8:0:1::b]:443'], 429],
    ['tell IPv6 subscribers apart', '1', ['2001:db8:0:1::a', '2001:db8:0:2::a'], 202],
    ['tell IPv4 clients apart on an IPv6 socket', '1', ['::ffff:192.0.2.1', '::ffff:192.0.2.2'], 202],
  ])('%s', async (_, TRUST_PROXY, [first, second], status) => {
    await restartWith({ TRUST_PROXY, CODES_PER_NETWORK: '1' });
    expect((await ask('a@example.test', first)).status).toBe(202);
    expect((await ask('b@example.test', second)).status).toBe(status);
  });
});

describe('a session', () => {
  test('is stored as a hash, and never logged', async () => {
    const { token } = await server.signIn(EMAIL);
    const rows = await server.services.db.selectFrom('sessions').selectAll().execute();
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows) + server.printed()).not.toContain(token);
  });

  test('lasts 90 days from its last use', async () => {
    const [used, unused] = [await server.signIn(EMAIL), await server.signIn(EMAIL)];
    later(89 * DAY);
    await used.get('/account');
    later(2 * DAY);
    expect((await unused.send('GET', '/account')).status).toBe(401);
    await sweepExpired(server.services.db);
    expect((await used.send('GET', '/account')).status).toBe(200);
    expect(await server.services.db.selectFrom('sessions').selectAll().execute()).toHaveLength(1);
  });

  test("ends at sign-out, with its sockets, and leaves the person's other devices alone", async () => {
    const { admin: phone, path } = await staffedCircuit(server);
    const laptop = await server.signIn(phone.email);
    const [onPhone, onLaptop] = [await phone.listen(path), await laptop.listen(path)];
    await phone.post('/auth/sign-out');
    expect(await onPhone.closed).toBe(4401);
    expect((await phone.send('GET', path)).status).toBe(401);
    await laptop.patch(path, { name: 'Renamed' });
    expect(await onLaptop.drain()).toHaveLength(1);
  });
});

describe('an account', () => {
  test('takes up an invitation at sign-in, or on listing its circuits, and not before', async () => {
    const early = await server.signIn(EMAIL);
    const { admin, path, viewer } = await staffedCircuit(server);
    expect(await viewer.get(`${path}/members/${viewer.memberId}`)).toMatchObject({
      status: 'active',
      userId: viewer.id,
    });

    const { id } = await admin.post(`${path}/members`, { email: EMAIL.toUpperCase(), role: 'inspector' });
    expect((await early.send('GET', path)).status).toBe(404);
    expect(await early.list('/circuits')).toMatchObject([{ name: 'Test Ring', role: 'inspector' }]);
    await admin.delete(`${path}/members/${id}`);
    expect(await (await server.signIn(EMAIL)).list('/circuits')).toEqual([]);
  });

  test('shows its name in every circuit, and a repeated rename does not undo a later one', async () => {
    const rings = [await staffedCircuit(server), await staffedCircuit(server)];
    const { viewer } = rings[0]!;
    const key = { 'Idempotency-Key': 'rename' };
    await viewer.patch('/account', { name: 'Post 4' }, key);
    await viewer.patch('/account', { name: ' Post 9 ' });
    expect((await viewer.patch('/account', { name: 'Post 4' }, key)).name).toBe('Post 4');
    expect((await viewer.get('/account')).name).toBe('Post 9');
    for (const ring of rings)
      expect((await viewer.get(`${ring.path}/members/${ring.viewer.memberId}`)).name).toBe('Post 9');
    expect((await viewer.send('PATCH', '/account', { name: 'a\u0000b' })).body.error.fields).toHaveProperty(
      'name',
    );
  });

  test.each([
    ['chief@example.test', 201],
    ['anyone@circuit.test', 201],
    ['deputy-chief@example.test', 403],
    ['anyone@not-circuit.test', 403],
  ])('of %s gets %i for a new circuit where the operator names the creators', async (email, status) => {
    await restartWith({ CIRCUIT_CREATORS: 'Chief@example.test, @circuit.test' });
    const person = await server.signIn(email);
    for (const path of ['/circuits', '/circuits/sample'])
      expect((await person.send('POST', path, { name: 'Ring', country: 'GB', lengthM: 900 })).status).toBe(
        status,
      );
  });

  test('has its own limit of requests', async () => {
    await restartWith({ REQUESTS_PER_MINUTE: '3' });
    const [busy, quiet] = [await server.signIn(EMAIL), await server.signIn('quiet@example.test')];
    for (let count = 0; count < 3; count++) await busy.get('/account');
    const refused = await busy.send('GET', '/account');
    expect([refused.status, refused.code]).toEqual([429, 'too_many']);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await quiet.send('GET', '/account')).status).toBe(200);
    later(1.1 * MINUTE);
    expect((await busy.send('GET', '/account')).status).toBe(200);
  });
});
