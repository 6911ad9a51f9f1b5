import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { readSettings } from '../src/lib/settings';
import { createAuthenticator } from './authenticator';
import { clientOf } from './client';
import { startTestServer, type TestServer } from './harness';

const SITE = 'https://track.example.test';
const FINGERPRINT = Array(32).fill('AB').join(':');
const PHONE_APPS = {
  APPLE_APP_ID: 'ABCDE12345.test.example.racetrack',
  ANDROID_APP_ID: 'test.example.racetrack',
  ANDROID_CERTIFICATES: FINGERPRINT.toLowerCase(),
};
const OPTIONS = '/auth/passkey/options';
const VERIFY = '/auth/passkey/verify';
const REFUSED = { status: 401, code: 'wrong_code' };

let server: TestServer;
let people = 0;

beforeAll(async () => {
  server = await startTestServer({ PUBLIC_URL: SITE, ...PHONE_APPS });
});
afterEach(() => vi.useRealTimers());
afterAll(() => server.close());

async function enrolled() {
  const person = await server.signIn(`marshal${++people}@example.test`);
  const device = createAuthenticator(SITE);
  const credential = device.create(await person.post(OPTIONS));
  return { person, device, passkey: await person.post(VERIFY, { credential, name: 'iPhone' }) };
}

const challenge = () => server.nobody.post(OPTIONS);
const present = (credential: object, to = server) => to.nobody.send('POST', VERIFY, { credential });

test('an enrolled passkey signs its owner in, until it is removed', async () => {
  const { person, device, passkey } = await enrolled();
  const { body, headers } = await present(device.get(await challenge()));
  expect(await clientOf(server.url, body.token).get('/account')).toMatchObject({ id: person.id });
  expect(headers.get('set-cookie')).toMatch(/HttpOnly; Secure/);
  expect(await person.list('/auth/passkeys')).toEqual([
    { ...passkey, name: 'iPhone', lastUsedAt: expect.any(String) },
  ]);

  await person.delete(`/auth/passkeys/${passkey.id}`);
  expect(await person.list('/auth/passkeys')).toEqual([]);
  expect(await present(device.get(await challenge()))).toMatchObject(REFUSED);
});

test('a challenge from one instance is met at another', async () => {
  const { device } = await enrolled();
  const other = await startTestServer(server.env);
  expect((await present(device.get(await challenge()), other).finally(other.close)).status).toBe(200);
});

test('a challenge works once, for five minutes, and only for its own purpose', async () => {
  const { person, device } = await enrolled();
  const used = await challenge();
  expect((await present(device.get(used))).status).toBe(200);
  expect(await present(device.get(used))).toMatchObject(REFUSED);
  expect(await present(device.get(await person.post(OPTIONS)))).toMatchObject(REFUSED);
  const credential = createAuthenticator(SITE).create(await challenge());
  expect((await person.send('POST', VERIFY, { credential })).status).toBe(400);

  const old = await challenge();
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 301_000 });
  expect(await present(device.get(old))).toMatchObject(REFUSED);
});

test('another site, another key or an unverified user is refused', async () => {
  const { device } = await enrolled();
  expect(
    await present(device.get(await challenge(), { origin: 'https://other.example.test' })),
  ).toMatchObject(REFUSED);
  expect(await present(device.get(await challenge(), { verified: false }))).toMatchObject(REFUSED);
  const genuine = device.get(await challenge());
  const { signature } = createAuthenticator(SITE).get(await challenge()).response;
  expect(await present({ ...genuine, response: { ...genuine.response, signature } })).toMatchObject(REFUSED);
});

test('the Android app is known by its signing key', async () => {
  const { device } = await enrolled();
  const signedWith = (byte: number) => `android:apk-key-hash:${Buffer.alloc(32, byte).toString('base64url')}`;
  expect((await present(device.get(await challenge(), { origin: signedWith(0xab) }))).status).toBe(200);
  expect(await present(device.get(await challenge(), { origin: signedWith(0xac) }))).toMatchObject(REFUSED);
});

test("nobody can see, remove or take over another's passkey", async () => {
  const { person, device, passkey } = await enrolled();
  const other = await server.signIn('other@example.test');
  expect((await server.nobody.post(OPTIONS, { email: person.email })).allowCredentials).toBeUndefined();
  expect(await other.list('/auth/passkeys')).toEqual([]);
  expect((await other.send('DELETE', `/auth/passkeys/${passkey.id}`)).status).toBe(404);
  expect(
    (await other.send('POST', VERIFY, { credential: device.create(await other.post(OPTIONS)) })).status,
  ).toBe(400);
  expect((await present(device.get(await challenge()))).body.user.id).toBe(person.id);
});

test('a malformed response or a lapsed token gets a refusal', async () => {
  expect((await present({})).status).toBe(400);
  expect(await present({ id: 'a', response: { clientDataJSON: 'not json' } })).toMatchObject(REFUSED);
  expect((await clientOf(server.url, 'lapsed').send('POST', OPTIONS)).code).toBe('not_signed_in');
});

test('the association files name the apps of the settings, and are absent without them', async () => {
  const [apple, android] = ['/.well-known/apple-app-site-association', '/.well-known/assetlinks.json'];
  expect(await server.nobody.get(apple)).toEqual({ webcredentials: { apps: [PHONE_APPS.APPLE_APP_ID] } });
  expect(await server.nobody.get(android)).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: {
        namespace: 'android_app',
        package_name: PHONE_APPS.ANDROID_APP_ID,
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
  const plain = await startTestServer();
  const replies = await Promise.all([apple, android].map((path) => plain.nobody.send('GET', path))).finally(
    plain.close,
  );
  expect(replies.map(({ status }) => status)).toEqual([404, 404]);
  expect(() => readSettings({ ANDROID_APP_ID: PHONE_APPS.ANDROID_APP_ID })).toThrow('must be set together');
});
