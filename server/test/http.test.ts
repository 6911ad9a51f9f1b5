import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ALL_ROUTES } from '../src/routes/all-routes';
import { staffedCircuit, type StaffedCircuit } from './circuit';
import { startTestServer, type TestServer } from './harness';
import { nameOf, ROUTE_CASES, sendSample } from './route-cases';

const PAGE = '<!doctype html><title>Racetrack</title>';
const BUNDLE = '/_expo/static/js/web/entry-0a1b.js';
const FONT = '/assets/node_modules/@expo-google-fonts/inter/Inter.0a1b.ttf';
const AS_BROWSER = { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' };

// Global installs live under folders such as ~/.nvm, which file servers are apt to hide.
const webDir = mkdtempSync(join(tmpdir(), '.racetrack-web-'));
let server: TestServer;
let ring: StaffedCircuit;

beforeAll(async () => {
  const files = {
    '/index.html': PAGE,
    '/sw.js': '// worker',
    [BUNDLE]: 'void 0;\n'.repeat(1_000),
    [FONT]: 'font',
  };
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(webDir + path), { recursive: true });
    writeFileSync(webDir + path, content);
  }
  server = await startTestServer({ REQUESTS_PER_MINUTE: '1000000' }, { webDir });
  ring = await staffedCircuit(server);
});
afterAll(async () => {
  await server.close();
  rmSync(webDir, { recursive: true });
});

describe('the web app', () => {
  test.each(['/', '/sign-in', '/account', '/circuit/1/asset/2'])(
    'answers %s with its page, which is fetched at each use',
    async (path) => {
      const { text, headers } = await server.nobody.send('GET', path, undefined, AS_BROWSER);
      expect([text, headers.get('cache-control')]).toEqual([PAGE, 'public, max-age=0']);
      expect([headers.get('etag'), headers.get('last-modified')]).toEqual([null, null]);
    },
  );

  test('has its hashed files compressed and kept, and its worker not kept', async () => {
    const headersOf = async (path: string) => (await server.nobody.send('GET', path)).headers;
    expect((await headersOf(BUNDLE)).get('content-encoding')).toMatch(/^(gzip|br)$/);
    for (const path of [BUNDLE, FONT])
      expect((await headersOf(path)).get('cache-control')).toContain('immutable');
    expect((await headersOf('/sw.js')).get('cache-control')).toBe('public, max-age=0');
  });

  test.each(['/_expo/static/js/web/entry-old.js', '/circuits/1/nothing', '/auth/nothing'])(
    'does not stand in for %s',
    async (path) => {
      expect((await server.nobody.send('GET', path, undefined, AS_BROWSER)).code).toBe('not_found');
    },
  );
});

describe('headers', () => {
  test('keep records out of caches and pages out of frames, and let plain HTTP work', async () => {
    const { headers } = await ring.admin.send('GET', ring.path);
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
    const page = (await server.nobody.send('GET', '/')).headers;
    expect(page.get('content-security-policy')).toMatch(/default-src 'self'.*frame-ancestors 'none'/);
    expect(page.get('content-security-policy')).not.toMatch(/upgrade-insecure|unsafe-eval/);
    expect([page.get('strict-transport-security'), page.get('x-powered-by')]).toEqual([null, null]);
  });

  test('insist on HTTPS where the public address has it', async () => {
    const secure = await startTestServer({ PUBLIC_URL: 'https://track.example.test' });
    expect((await secure.nobody.send('GET', '/health')).headers.get('strict-transport-security')).toMatch(
      /max-age/,
    );
    await secure.close();
  });
});

describe('a body', () => {
  test.each([
    ['cut short', '{"name":'],
    ['a list', '[]'],
    ['null', 'null'],
    ['in Windows-1252', Buffer.from('{"name":"Südkehre"}', 'latin1')],
    ['nested without end', `{"x":${'['.repeat(200_000)}${']'.repeat(200_000)}}`],
  ])('that is %s is refused', async (_, body) => {
    expect((await ring.admin.send('PATCH', ring.path, body, { 'Idempotency-Key': 'bad' })).code).toBe(
      'bad_input',
    );
  });

  test.each([
    ['by its stated length', { 'content-length': 3_000_000 }, 10],
    ['once it passes the limit', {}, 2_200_000],
  ])('over 2 MB is refused %s, without waiting for its end', async (_, headers, sentBytes) => {
    const sending = request(`${server.url}/auth/code`, { method: 'POST', headers });
    sending.write(Buffer.alloc(sentBytes, ' '));
    const [reply] = await once(sending, 'response');
    sending.destroy();
    expect(reply.statusCode).toBe(413);
  });

  test('with bad fields gets a message at each one', async () => {
    const { body } = await ring.admin.send(
      'POST',
      `${ring.path}/assets`,
      ring.assetFields({ lat: 91, installedOn: '2023-02-31', notes: 'n'.repeat(10_001) }),
    );
    expect(Object.keys(body.error.fields)).toEqual(['lat', 'installedOn', 'notes']);
  });
});

test.each([
  '/circuits/%00',
  '/circuits/%E0%A4%A',
  '/actions/%00/transition',
  '/%E0%A4%A',
  '/%00',
  '/..%2f..%2fpackage.json',
])('the path %s is no fault of the server', async (path) => {
  for (const method of ['GET', 'POST']) {
    const { status, text } = await ring.admin.send(method, path);
    expect(status < 500 && (status >= 400 || text === PAGE), `${method}: ${status} ${text}`).toBe(true);
  }
});

test('any value in any field or parameter gets a result or a coded refusal, never a 500', async () => {
  const awkward = fc.constantFrom(
    '',
    '\u0000',
    '\ud800',
    '__proto__',
    '9999-12-31T23:59:59-23:59',
    '0000-01-01',
    -1,
    1e308,
    2 ** 31,
    [],
    [null],
    {},
  );
  const values = fc.sample(fc.oneof(awkward, awkward, fc.jsonValue({ maxDepth: 2 })), {
    seed: 7,
    numRuns: 499,
  });
  let turn = 0;
  for (const route of ALL_ROUTES.filter((route) => ROUTE_CASES[nameOf(route)])) {
    const sample = await ROUTE_CASES[nameOf(route)]!.prepare(ring);
    const variants = [
      ...Object.keys(route.query?.shape ?? {}).map((name) => (value: unknown) => ({
        query: { ...sample.query, [name]: typeof value === 'string' ? value : JSON.stringify(value) },
      })),
      ...Object.keys(route.input ? { ...route.input.shape, observedAt: 0 } : {}).map(
        (name) => (value: unknown) => ({ body: { ...sample.body, [name]: value } }),
      ),
    ];
    for (const vary of variants.flatMap((variant) => Array<typeof variant>(5).fill(variant))) {
      const varied = { ...sample, ...vary(values[turn++ % values.length]) };
      const { status, code } = await sendSample(ring.admin, route, ring.id, varied);
      expect(
        status < 300 || (status < 500 && Boolean(code)),
        `${nameOf(route)} ${JSON.stringify(varied)}`,
      ).toBe(true);
    }
  }
});
