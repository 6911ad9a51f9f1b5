import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { PLACE, staffedCircuit, type StaffedCircuit } from './circuit';
import { startTestServer, type TestServer } from './harness';

let server: TestServer;
let ring: StaffedCircuit;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (ring = await staffedCircuit(server)));
afterAll(() => server.close());

const keyed = (key: string = randomUUID()) => ({ 'Idempotency-Key': key });
const times = <T>(count: number, make: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

describe('a write that is sent again', () => {
  test('makes one finding, one action and one set of audit entries, in turn or at once', async () => {
    const asset = await ring.addAsset();
    const key = keyed();
    const auditBefore = (await ring.admin.list(`${ring.path}/audit`)).length;
    const send = (index: number) => {
      const finding = {
        severity: 'critical',
        assetId: asset.id,
        ...PLACE,
        sentAt: `2027-01-01T10:00:0${index}Z`,
      };
      return ring.inspector.send('POST', `${ring.path}/findings`, finding, key);
    };
    const replies = await times(10, send);
    for (let index = 0; index < 10; index++) replies.push(await send(index));

    for (const { status, text, headers } of replies) {
      expect([status, text]).toEqual([201, replies[0]!.text]);
      expect(headers.get('idempotency-key')).toBe(key['Idempotency-Key']);
      expect(headers.get('racetrack-seq')).toBe(replies[0]!.headers.get('racetrack-seq'));
    }
    expect(await ring.admin.list(`${ring.path}/findings`)).toHaveLength(1);
    expect(await ring.admin.list(`${ring.path}/actions`)).toHaveLength(1);
    const added = (await ring.admin.list(`${ring.path}/audit`)).slice(0, -auditBefore);
    expect(added.map(({ entity }) => entity).sort()).toEqual([
      'action',
      'asset',
      'conditionEntry',
      'finding',
    ]);
    expect(added.find(({ entity }) => entity === 'asset')).toMatchObject({
      cause: 'finding.report',
      by: ring.inspector.id,
      old: { condition: 'good' },
      new: { condition: 'failed' },
    });
  });

  test('is no false 409 for a transition, while a new key is a true one', async () => {
    const action = await ring.admin.post(`${ring.path}/actions`, {
      title: 'Restack',
      assigneeId: ring.assignee.id,
    });
    const move = (key: Record<string, string>) =>
      ring.assignee.send(
        'POST',
        `/actions/${action.id}/transition`,
        { expected: 'open', to: 'accepted' },
        key,
      );
    const key = keyed();
    expect([(await move(key)).status, (await move(key)).status]).toEqual([200, 200]);
    expect((await move(keyed())).code).toBe('state_moved');
  });

  test('does not undo a later write, even where it changed nothing the first time', async () => {
    const path = `${ring.path}/assets/${(await ring.addAsset({ notes: 'first' })).id}`;
    const key = keyed();
    await ring.admin.patch(path, { notes: 'first' }, key);
    await ring.admin.patch(path, { notes: 'second' });
    expect((await ring.admin.patch(path, { notes: 'first' }, key)).notes).toBe('first');
    expect((await ring.admin.get(path)).notes).toBe('second');
  });

  test.each(['/circuits', '/circuits/sample'])('to %s makes one circuit', async (path) => {
    const founder = await server.signIn(`${randomUUID()}@example.test`);
    const key = keyed();
    const made = await times(3, () =>
      founder.post(path, { name: 'Once', country: 'BE', lengthM: 7004 }, key),
    );
    expect(await founder.list('/circuits')).toEqual([made[0]]);
    expect(made[2]).toEqual(made[0]);
  });

  test('is known after a restart', async () => {
    const [key, fields] = [keyed(), ring.assetFields()];
    const first = await ring.admin.post(`${ring.path}/assets`, fields, key);
    const second = await startTestServer(server.env);
    const admin = await second.signIn(ring.admin.email);
    expect(await admin.post(`${ring.path}/assets`, fields, key)).toEqual(first);
    await second.close();
  });
});

describe('a key', () => {
  test('refuses another request, but not the same one with its fields in another order', async () => {
    const key = keyed();
    await ring.admin.post(`${ring.path}/sectors`, { name: 'T2', startM: 1, endM: 2 }, key);
    await ring.admin.post(`${ring.path}/sectors`, { endM: 2, startM: 1, name: 'T2' }, key);
    const other = await ring.admin.send(
      'POST',
      `${ring.path}/sectors`,
      { name: 'T3', startM: 1, endM: 2 },
      key,
    );
    expect([other.status, other.code]).toEqual([409, 'key_reused']);
    expect(other.headers.get('idempotency-key')).toBe(key['Idempotency-Key']);
  });

  test('serves one request when two circuits get it at once', async () => {
    const other = await staffedCircuit(server);
    const key = keyed();
    const replies = await Promise.all(
      [ring, other].map(({ admin, path }) => admin.send('POST', `${path}/walks`, {}, key)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('belongs to its user', async () => {
    const key = keyed();
    const walks = [
      await ring.admin.post(`${ring.path}/walks`, {}, key),
      await ring.inspector.post(`${ring.path}/walks`, {}, key),
    ];
    expect(walks.map(({ inspectorId }) => inspectorId)).toEqual([ring.admin.id, ring.inspector.id]);
  });

  test('is not used up by a refusal', async () => {
    const { code } = await ring.addAsset();
    const key = keyed();
    expect((await ring.admin.send('POST', `${ring.path}/assets`, ring.assetFields({ code }), key)).code).toBe(
      'code_taken',
    );
    expect((await ring.admin.send('POST', `${ring.path}/assets`, ring.assetFields(), key)).status).toBe(201);
  });

  test('still gives its answer after a demotion, and none after a removal', async () => {
    const key = keyed();
    const start = () => ring.inspector.send('POST', `${ring.path}/walks`, {}, key);
    await start();
    await ring.admin.patch(`${ring.path}/members/${ring.inspector.memberId}`, { role: 'viewer' });
    expect((await start()).status).toBe(201);
    await ring.admin.delete(`${ring.path}/members/${ring.inspector.memberId}`);
    expect((await start()).status).toBe(404);
  });
});

describe('writes at once', () => {
  test('cannot remove or demote the last Admin', async () => {
    const second = await ring.addMember('admin', 'second@example.test');
    const first = (await ring.admin.list(`${ring.path}/members`)).find(
      ({ userId }) => userId === ring.admin.id,
    );
    const replies = await Promise.all([
      ring.admin.send('PATCH', `${ring.path}/members/${first.id}`, { role: 'viewer' }),
      second.send('DELETE', `${ring.path}/members/${second.memberId}`),
    ]);
    expect(replies.map(({ code }) => code).sort()).toEqual(['last_admin', undefined]);
    expect(
      (await ring.viewer.list(`${ring.path}/members`)).filter(({ role }) => role === 'admin'),
    ).toHaveLength(1);
  });

  test('give a code to one asset', async () => {
    const replies = await times(8, () =>
      ring.admin.send('POST', `${ring.path}/assets`, ring.assetFields({ code: 'SAME' })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409, 409, 409, 409]);
  });

  test("to one asset are all audited, each one's old value being the last one's new", async () => {
    const asset = await ring.addAsset({ notes: 'start' });
    await times(80, (index) =>
      ring.admin.patch(`${ring.path}/assets/${asset.id}`, { notes: `note ${index}` }, keyed()),
    );
    const entries = (await ring.admin.list(`${ring.path}/audit?entityId=${asset.id}`)).reverse();
    expect(entries).toHaveLength(81);
    expect(entries.slice(1).map((entry) => entry.old.notes)).toEqual(
      entries.slice(0, -1).map((entry) => entry.new.notes),
    );
    const stored = (await ring.admin.list(`${ring.path}/changes`)).find(({ id }) => id === asset.id);
    expect(stored.change).toEqual(await ring.admin.get(`${ring.path}/assets/${asset.id}`));
    expect(stored.change.notes).toBe(entries.at(-1).new.notes);
  });
});

describe('a client-made id', () => {
  test("that any circuit or record uses is refused, and spoils nobody else's write", async () => {
    const other = await staffedCircuit(server, 'other.test');
    const theirs = await other.addAsset();
    const before = await other.admin.get(`${other.path}/changes`);
    const ids = [randomUUID(), theirs.id, randomUUID(), other.id, ring.sector.id, randomUUID()];
    const replies = await Promise.all(
      ids.map((id) => ring.admin.send('POST', `${ring.path}/assets`, ring.assetFields({ id }))),
    );
    expect(replies.map(({ code, status }) => code ?? status)).toEqual([
      201,
      'id_taken',
      201,
      'id_taken',
      'id_taken',
      201,
    ]);
    expect(await ring.admin.list(`${ring.path}/assets`)).toHaveLength(3);

    for (const id of [other.id, theirs.id])
      for (const path of ['/circuits', '/circuits/sample'])
        expect(
          (await ring.admin.send('POST', path, { id, name: 'X', country: 'GB', lengthM: 900 })).code,
        ).toBe('id_taken');
    expect(await other.admin.get(`${other.path}/changes`)).toEqual(before);
  });

  test('goes to one of two kinds of record that ask for it at once', async () => {
    const id = randomUUID();
    const replies = await Promise.all([
      ring.admin.send('POST', `${ring.path}/walks`, { id }),
      ring.admin.send('POST', `${ring.path}/actions`, { id, title: 'Sweep' }),
    ]);
    expect(replies.map(({ code }) => code).sort()).toEqual(['id_taken', undefined]);
  });
});

test("a device's clock counts only for how long ago something was seen", async () => {
  const asset = await ring.addAsset();
  const stamps = { observedAt: '2001-01-01T08:00:00Z', sentAt: '2001-01-01T10:00:00Z' };
  const entry = await ring.inspector.post(`${ring.path}/assets/${asset.id}/conditions`, {
    condition: 'poor',
    ...stamps,
  });
  expect((Date.parse(entry.at) - Date.parse(entry.observedAt)) / 3_600_000).toBeCloseTo(2, 1);
});

test('text stays as it was typed, on disk too', async () => {
  const notes = `'); drop table records; -- <script>=1+1 \u0000 Südkehre 🏁 \ud800 $1 ?`;
  const asset = await ring.addAsset({ code: '007', notes });
  const stored = (await ring.admin.list(`${ring.path}/changes`)).find(({ id }) => id === asset.id);
  expect(stored.change).toMatchObject({ code: '007', notes });
});
