import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ALL_ROUTES } from '../src/routes/all-routes';
import { staffedCircuit, type StaffedCircuit } from './circuit';
import { POSTGRES_URL, startTestServer, type TestServer } from './harness';
import { nameOf, ROUTE_CASES, sendSample } from './route-cases';

let server: TestServer;
let ring: StaffedCircuit;
beforeAll(async () => {
  server = await startTestServer();
  ring = await staffedCircuit(server);
});
afterAll(() => server.close());

const BOOKKEEPING = [
  'id',
  'circuitId',
  'revision',
  'updatedAt',
  'updatedBy',
  'conditionEntryId',
  'conditionObservedAt',
  'secret',
];

async function snapshot() {
  const { items, cursor } = await ring.admin.get(`${ring.path}/changes?limit=10000`);
  return {
    cursor,
    items: items as any[],
    records: new Map<string, any>(items.map((item: any) => [item.id, item.change])),
  };
}

/** The fields of `record` that `other` does not have the same. */
function differing(record: any, other: any) {
  if (!record) return null;
  const differs = ([field, value]: [string, unknown]) =>
    !BOOKKEEPING.includes(field) && (!other || JSON.stringify(value) !== JSON.stringify(other[field]));
  return Object.fromEntries(Object.entries(record).filter(differs));
}

const writes = ALL_ROUTES.filter((route) => route.method !== 'GET' && ROUTE_CASES[nameOf(route)]);

test.each(writes.map((route) => [nameOf(route), route] as const))(
  '%s audits each record that it changes, with old and new values',
  async (name, route) => {
    const sample = await ROUTE_CASES[name]!.prepare(ring);
    const before = await snapshot();
    expect((await sendSample(ring.admin, route, ring.id, sample)).status).toBeLessThan(300);

    // An asset's edit is a second view of the asset's own entry.
    const changed = (await snapshot()).items.filter(
      ({ seq, entity }) => seq > before.cursor && entity !== 'assetEdit',
    );
    const entries = (await ring.admin.list(`${ring.path}/audit`))
      .filter(({ seq }) => seq > before.cursor)
      .reverse();
    expect(entries).not.toEqual([]);
    expect(entries).toEqual(
      changed.map(({ entity, id, change, seq }) => {
        const old = before.records.get(id);
        return {
          id: expect.any(String),
          circuitId: ring.id,
          seq,
          entity,
          entityId: id,
          change: !old ? 'created' : change ? 'updated' : 'deleted',
          old: differing(old, change),
          new: differing(change, old),
          cause: route.command ?? expect.any(String),
          by: ring.admin.id,
          at: expect.stringMatching(/Z$/),
          observedAt: expect.stringMatching(/Z$/),
        };
      }),
    );
  },
);

test('creating a circuit, joining it and taking a name are audited', async () => {
  const fresh = await staffedCircuit(server, 'fresh.test');
  await fresh.viewer.patch('/account', { name: 'Race Control' });
  expect(await fresh.admin.list(`${fresh.path}/audit?entityId=${fresh.id}`)).toMatchObject([
    { change: 'created', by: fresh.admin.id, new: { name: 'Test Ring' } },
  ]);
  expect(await fresh.admin.list(`${fresh.path}/audit?entityId=${fresh.viewer.memberId}`)).toMatchObject([
    { by: fresh.viewer.id, old: { name: null }, new: { name: 'Race Control' } },
    { by: fresh.viewer.id, old: { status: 'invited' }, new: { status: 'active' } },
    { by: fresh.admin.id, change: 'created' },
  ]);
});

test('saving unchanged values leaves no entry and no change', async () => {
  const { id, code, notes, condition } = await ring.addAsset({ notes: 'As built' });
  const before = await snapshot();
  await ring.admin.patch(`${ring.path}/assets/${id}`, { code, notes, condition });
  expect((await snapshot()).cursor).toBe(before.cursor);
  expect(await ring.admin.list(`${ring.path}/audit?entityId=${id}`)).toHaveLength(1);
});

test.each([
  `update audit set json = '{}'`,
  'delete from audit',
  ...(POSTGRES_URL
    ? [
        'truncate audit',
        `insert into audit select * from audit on conflict (circuit_id, seq) do update set json = '{}'`,
      ]
    : [`replace into audit select circuit_id, seq, entity, entity_id, '{}' from audit`]),
])('the database itself refuses: %s', async (statement) => {
  await expect(sql.raw(statement).execute(server.services.db)).rejects.toThrow('append-only');
});

test('a write whose audit entry cannot be stored is not stored or announced either', async () => {
  const asset = await ring.addAsset({ notes: 'As built' });
  const path = `${ring.path}/assets/${asset.id}`;
  const live = await ring.viewer.listen(ring.path);
  const { schema } = server.services.db;
  const key = { 'Idempotency-Key': 'no-audit' };

  await schema.alterTable('audit').renameTo('away').execute();
  const failed = await ring.admin.send('PATCH', path, { notes: 'Changed' }, key);
  await schema.alterTable('away').renameTo('audit').execute();

  expect(failed.status).toBe(500);
  expect(await ring.admin.get(path)).toEqual(asset);
  expect((await snapshot()).records.get(asset.id)).toEqual(asset);
  expect(await live.drain()).toEqual([]);
  expect((await ring.admin.patch(path, { notes: 'Changed' }, key)).notes).toBe('Changed');
});
