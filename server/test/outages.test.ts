import { once } from 'node:events';
import { request } from 'node:http';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { staffedCircuit } from './circuit';
import { WAIT } from './client';
import { spawnServer } from './command';
import { freshStorage, POSTGRES_URL, startTestServer } from './harness';

const FULL_DISK = POSTGRES_URL
  ? {
      fill: `create function disk_full() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
        create trigger disk_full before insert on audit execute function disk_full()`,
      free: 'drop function disk_full cascade',
    }
  : { fill: 'pragma max_page_count = 1', free: 'pragma max_page_count = 1000000' };

test('a full disk gives a clear 503, stores nothing by halves, leaves reading alone, and needs no restart', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { admin, path, assetFields } = await staffedCircuit(server);
  const before = await admin.get(`${path}/changes`);
  const fields = [1, 2, 3].map(() => assetFields({ notes: 'n'.repeat(10_000) }));
  const addAll = () =>
    Promise.all(
      fields.map((asset) => admin.send('POST', `${path}/assets`, asset, { 'Idempotency-Key': asset.code })),
    );

  await sql.raw(FULL_DISK.fill).execute(server.services.db);
  for (const { status, body } of await addAll())
    expect([status, body.error.message]).toEqual([503, expect.stringContaining('disk space')]);
  expect(await admin.list(`${path}/assets`)).toEqual([]);
  expect(await admin.get(`${path}/changes`)).toEqual(before);

  await sql.raw(FULL_DISK.free).execute(server.services.db);
  expect((await addAll()).map(({ status }) => status)).toEqual([201, 201, 201]);
  expect(await admin.list(`${path}/assets`)).toHaveLength(3);
});

test('SIGTERM lets a request under way finish, says goodbye to sockets, and ends cleanly', async () => {
  const storage = await freshStorage();
  onTestFinished(storage.remove);
  const server = await spawnServer(storage.env);
  onTestFinished(async () => void (await server.kill()));
  const { admin, path } = await staffedCircuit(server);
  const live = await admin.listen(path);
  const slow = request(server.url + path, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${admin.token}`, expect: '100-continue' },
  });
  await once(slow, 'continue');

  const ended = server.kill('SIGTERM');
  expect(await live.closed).toBe(1001);
  await expect(server.nobody.get('/health').then(() => server.nobody.get('/health'))).rejects.toThrow();
  const [reply] = await once(slow.end('{"name":"Saved while draining"}'), 'response');
  expect([reply.statusCode, await text(reply)]).toEqual([
    200,
    expect.stringContaining('Saved while draining'),
  ]);
  expect(await ended).toMatchObject({ status: 0, stderr: '' });
});

/** Stands between a server and its PostgreSQL, so that a test can pull the cable. */
async function cableTo(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const ends = new Set<Socket>();
  const cable = {
    state: 'whole' as 'whole' | 'cut' | 'silent' | 'losing a commit',
    swallowed: 0,
    cut() {
      cable.state = 'cut';
      for (const end of ends) end.destroy();
    },
  };
  const relay = createServer((near) => {
    if (cable.state === 'cut') return void near.destroy();
    const far = connect(Number(port), hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      ends.add(from.setNoDelay());
      from.on('error', () => to.destroy()).on('close', () => to.destroy());
      from.on('data', (bytes) => {
        if (cable.state === 'silent') cable.swallowed++;
        else if (cable.state === 'losing a commit' && from === far && bytes.includes('COMMIT'))
          near.destroy();
        else to.write(bytes);
      });
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  return {
    cable,
    url: Object.assign(new URL(databaseUrl), { port: (relay.address() as AddressInfo).port }).href,
  };
}

describe.runIf(POSTGRES_URL)('a PostgreSQL', () => {
  async function setUp() {
    const direct = await startTestServer();
    onTestFinished(direct.close);
    const { cable, url } = await cableTo(direct.env.DATABASE_URL!);
    const server = await startTestServer({ ...direct.env, DATABASE_URL: url });
    onTestFinished(server.close);
    return { direct, server, cable, ...(await staffedCircuit(server)) };
  }

  test('that is lost gives 503s, and when it is back listeners hear what they missed', async () => {
    const { direct, server, cable, admin, path, addAsset } = await setUp();
    const live = await admin.listen(path);
    await addAsset();
    cable.cut();
    const replies = [
      await server.nobody.send('GET', '/health'),
      await admin.send('GET', path),
      await admin.send('PATCH', path, { name: 'Lost' }),
    ];
    expect(replies.map(({ code }) => code)).toEqual(['unavailable', 'unavailable', 'unavailable']);
    await (await direct.signIn(admin.email)).patch(path, { name: 'Meanwhile' });

    cable.state = 'whole';
    await vi.waitFor(() => expect(live.messages.at(-1).change.name).toBe('Meanwhile'), WAIT);
    expect((await admin.patch(path, { name: 'Back' })).name).toBe('Back');
    expect(server.printed()).not.toContain(admin.token);
  });

  test('that commits while its answer is lost holds the write once, however often it is sent', async () => {
    const { cable, admin, path } = await setUp();
    const send = () => admin.send('POST', `${path}/walks`, {}, { 'Idempotency-Key': 'once' });
    cable.state = 'losing a commit';
    expect((await send()).status).toBe(503);
    cable.state = 'whole';
    expect([(await send()).body]).toEqual(await admin.list(`${path}/walks`));
  });

  test('that falls silent is given up on, and does not hold its circuit up for good', async () => {
    const { cable, admin, path } = await setUp();
    cable.state = 'silent';
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
    onTestFinished(() => void vi.useRealTimers());
    const stuck = admin.send('PATCH', path, { name: 'Unheard' });
    await vi.waitUntil(() => cable.swallowed, WAIT);
    vi.advanceTimersByTime(30_000);
    expect((await stuck).status).toBe(503);
    vi.useRealTimers();
    cable.state = 'whole';
    expect((await admin.patch(path, { name: 'Heard' })).name).toBe('Heard');
  });
});
