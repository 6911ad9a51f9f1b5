import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { PLACE, staffedCircuit, type StaffedCircuit } from './circuit';
import { startTestServer, type TestServer } from './harness';

let server: TestServer;
let ring: StaffedCircuit;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (ring = await staffedCircuit(server)));
afterAll(() => server.close());

const codesAt = async (query: string) =>
  (await ring.viewer.list(`${ring.path}/assets?${query}`)).map(({ code }) => code);

async function inPages(path: string, limit: number) {
  const items = [];
  for (let after = ''; after !== null;) {
    const page = await ring.admin.get(
      `${path}${path.includes('?') ? '&' : '?'}limit=${limit}&after=${after}`,
    );
    expect(page.items.length).toBeLessThanOrEqual(limit);
    items.push(...page.items);
    after = page.next;
  }
  return items;
}

describe('assets', () => {
  test('come in natural code order, and are filtered by comma lists', async () => {
    const t2 = await ring.admin.post(`${ring.path}/sectors`, { name: 'T2', startM: 1000, endM: 2000 });
    const [, tw2] = [await ring.addAsset({ code: 'TW-10' }), await ring.addAsset({ code: 'tw-2' })];
    await ring.addAsset({ code: 'K-1', type: 'kerb', sectorId: t2.id });
    await ring.admin.delete(`${ring.path}/assets/${(await ring.addAsset({ code: 'OLD' })).id}`);
    await ring.inspector.patch(`${ring.path}/assets/${tw2.id}`, { condition: 'poor' });

    expect(await codesAt('type=&archived=false')).toEqual(['K-1', 'tw-2', 'TW-10']);
    expect(await codesAt('type=kerb,drain')).toEqual(['K-1']);
    expect(await codesAt('condition=poor&condition=failed')).toEqual(['tw-2']);
    expect(await codesAt(`sectorId=${ring.sector.id}&condition=good`)).toEqual(['TW-10']);
    expect(await codesAt('archived=true')).toEqual(['OLD']);
  });

  test('are searched loosely, and % is literal', async () => {
    await ring.addAsset({ code: 'TW-07' });
    await ring.addAsset({ code: 'AR-1', notes: '50% worn' });
    for (const q of ['tw 7', 'TW-007', 'tw007']) expect(await codesAt(`q=${q}`)).toEqual(['TW-07']);
    expect(await codesAt('q=%25')).toEqual(['AR-1']);
  });

  test('are neither skipped nor repeated when the list changes between pages', async () => {
    for (const code of ['B', 'C', 'D', 'E']) await ring.addAsset({ code });
    const first = await ring.viewer.get(`${ring.path}/assets?limit=2`);
    await ring.admin.delete(`${ring.path}/assets/${first.items[1].id}`);
    for (const code of ['A1', 'A2', 'A3']) await ring.addAsset({ code });
    expect(await ring.viewer.get(`${ring.path}/assets?limit=2&after=${first.next}`)).toMatchObject({
      items: [{ code: 'D' }, { code: 'E' }],
      next: null,
    });
  });

  test('list their condition entries, last recorded first', async () => {
    const path = `${ring.path}/assets/${(await ring.addAsset()).id}`;
    await ring.inspector.patch(path, { condition: 'monitor', conditionNote: 'Belt frayed' });
    expect(await ring.viewer.list(`${path}/conditions`)).toMatchObject([
      {
        from: 'good',
        to: 'monitor',
        cause: 'manual',
        by: ring.inspector.id,
        note: 'Belt frayed',
        superseded: false,
      },
      { from: null, to: 'good', cause: 'created' },
    ]);
  });

  test.each([
    'limit=0',
    'limit=10001',
    'limit=1.5',
    'limit=x',
    'after=nonsense',
    'type=wall',
    'sectorId=1',
    'archived=1',
    'q=a&q=b',
  ])('refuse %s at its field', async (query) => {
    const { status, body } = await ring.viewer.send('GET', `${ring.path}/assets?${query}`);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [query.split('=')[0]]]);
  });
});

test('every list of the sample circuit is the same in small pages as in one', async () => {
  const sample = await ring.admin.post('/circuits/sample');
  expect(sample).toMatchObject({ isSample: true, role: 'admin' });
  const path = `/circuits/${sample.id}`;
  await ring.admin.post(`${path}/walks`);
  const [asset] = await ring.admin.list(`${path}/assets?condition=failed`);
  const lists = [
    'sectors',
    'assets',
    'assets?q=1',
    'findings',
    'actions',
    'walks',
    'incidents',
    'audit',
    `assets/${asset.id}/conditions`,
  ];
  for (const list of ['/circuits', `${ring.path}/members`, ...lists.map((name) => `${path}/${name}`)]) {
    const whole = await inPages(list, 10_000);
    expect(whole.length, list).toBeGreaterThan(1);
    expect(await inPages(list, Math.ceil(whole.length / 7)), list).toEqual(whole);
  }
  expect((await ring.admin.get(`${path}/assets`)).items).toHaveLength(100);
});

test('a circuit shows your role and counts what is open', async () => {
  const { admin, path, sector } = ring;
  const [open, declined] = [
    await admin.post(`${path}/actions`, { title: 'A' }),
    await admin.post(`${path}/actions`, { title: 'B' }),
  ];
  await admin.post(`/actions/${declined.id}/transition`, {
    expected: 'open',
    to: 'declined',
    reason: 'Not our asset',
  });
  await admin.post(`${path}/incidents`, {
    occurredAt: '2026-05-01T12:00:00Z',
    sectorId: sector.id,
    type: 'fire',
    ...PLACE,
  });
  const circuit = await ring.viewer.get(path);
  expect(circuit).toMatchObject({ role: 'viewer', openActions: 1, openIncidents: 1 });
  expect(await ring.viewer.list('/circuits')).toContainEqual(circuit);
  expect(await admin.list(`${path}/actions?status=open,accepted`)).toEqual([open]);
});

describe('changes', () => {
  test('give each record once, as it now stands, in commit order, with deletions', async () => {
    const { admin, path } = ring;
    const start = await admin.get(`${path}/changes`);
    const walk = await admin.post(`${path}/walks`);
    await admin.patch(path, { name: 'First' });
    await admin.patch(`${path}/sectors/${ring.sector.id}`, { name: 'Hairpin' });
    await admin.patch(path, { name: 'Second' });
    await admin.delete(`${path}/walks/${walk.id}`);

    const first = await admin.get(`${path}/changes?after=${start.cursor}&limit=2`);
    expect(first).toMatchObject({
      items: [{ change: { name: 'Hairpin' } }, { change: { name: 'Second' } }],
      more: true,
      epoch: start.epoch,
      role: 'admin',
    });
    const cursor = start.cursor + 5;
    expect(await admin.get(`${path}/changes?after=${first.cursor}&limit=1`)).toMatchObject({
      items: [{ entity: 'walk', id: walk.id, change: null, seq: cursor }],
      cursor,
      more: false,
    });
    expect(await admin.get(`${path}/changes?after=${cursor}`)).toMatchObject({
      items: [],
      cursor,
      more: false,
    });
  });

  test('miss nothing for a reader who pages while others write', async () => {
    const assets = await Promise.all(Array.from({ length: 10 }, () => ring.addAsset()));
    let isWriting = true;
    const writing = Promise.all(
      assets.map(async ({ id }) => {
        for (let round = 0; round < 8; round++)
          await ring.admin.patch(`${ring.path}/assets/${id}`, { notes: `round ${round}` });
      }),
    ).finally(() => (isWriting = false));

    const replica = new Map();
    for (let cursor = 0, isDone = false; !isDone;) {
      const wasWriting = isWriting;
      const page = await ring.viewer.get(`${ring.path}/changes?after=${cursor}&limit=7`);
      for (const { id, change } of page.items) replica.set(id, change);
      [cursor, isDone] = [page.cursor, !wasWriting && !page.more];
    }
    await writing;
    expect(replica).toEqual(
      new Map((await ring.viewer.list(`${ring.path}/changes`)).map(({ id, change }) => [id, change])),
    );
  });
});

test('a draft walk is hidden from a Viewer in lists, changes, audit and socket alike, and comes whole on publishing', async () => {
  const { inspector, viewer, path } = ring;
  const live = await viewer.listen(path);
  const { cursor } = await viewer.get(`${path}/changes`);
  const walk = await inspector.post(`${path}/walks`);
  const points = [{ ...PLACE, t: '2026-05-01T12:00:00.000Z' }];
  await inspector.post(`${path}/walks/${walk.id}/route`, { points });
  await inspector.post(`${path}/findings`, { severity: 'low', walkId: walk.id, ...PLACE });
  const entities = (items: any[]) => items.map(({ entity }) => entity);
  const audited = async () =>
    entities((await viewer.list(`${path}/audit`)).filter(({ seq }) => seq > cursor));

  const hidden = await viewer.get(`${path}/changes?after=${cursor}`);
  expect(entities(hidden.items)).toEqual(['finding']);
  expect(await viewer.list(`${path}/walks`)).toEqual([]);
  expect(await audited()).toEqual(['finding']);
  expect(await live.drain()).toEqual([
    { seq: cursor + 1, last: cursor + 1 },
    { seq: cursor + 2, last: cursor + 2 },
    expect.objectContaining({ entity: 'finding' }),
  ]);

  await inspector.post(`${path}/walks/${walk.id}/publish`);
  expect(entities(await viewer.list(`${path}/changes?after=${hidden.cursor}`))).toEqual([
    'walk',
    'routeLeg',
    'sectorCheck',
  ]);
  expect(entities(await live.drain())).toEqual(['walk', 'routeLeg', 'sectorCheck']);
  expect(await viewer.list(`${path}/walks`)).toMatchObject([{ status: 'published', route: points }]);
  expect(await audited()).toEqual(['sectorCheck', 'walk', 'finding', 'routeLeg', 'walk']);
});

test('the audit log pages past a long run of hidden entries', async () => {
  const visible = await ring.viewer.list(`${ring.path}/audit`);
  await Promise.all(Array.from({ length: 210 }, () => ring.inspector.post(`${ring.path}/walks`)));
  expect((await ring.viewer.get(`${ring.path}/audit?limit=2`)).items).toEqual(visible.slice(0, 2));
});
