import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { staffedCircuit, type StaffedCircuit } from './circuit';
import { clientOf, WAIT, type Person } from './client';
import { spawnServer } from './command';
import { freshStorage, POSTGRES_URL } from './harness';

describe.runIf(POSTGRES_URL)('two processes that start and migrate at once on one PostgreSQL', () => {
  let storage: Awaited<ReturnType<typeof freshStorage>>;
  let first: Awaited<ReturnType<typeof spawnServer>>;
  let second: typeof first;
  let ring: StaffedCircuit;
  const onSecond = ({ token }: Person) => clientOf(second.url, token);

  beforeEach(async () => {
    storage = await freshStorage();
    [first, second] = await Promise.all([spawnServer(storage.env), spawnServer(storage.env)]);
    ring = await staffedCircuit(first);
  });
  afterEach(async () => {
    await Promise.all([first.kill(), second.kill()]);
    await storage.remove();
  });

  test("pass a write to the other's sockets and readers, with drafts still hidden", async () => {
    const live = await onSecond(ring.viewer).listen(ring.path);
    await ring.inspector.post(`${ring.path}/walks`);
    const asset = await ring.addAsset();
    await vi.waitFor(
      () =>
        expect(live.messages.map(({ entity }) => entity).sort()).toEqual([
          'asset',
          'conditionEntry',
          undefined,
        ]),
      WAIT,
    );
    expect(live.messages.find(({ id }) => id === asset.id).change).toEqual(asset);

    live.socket.close();
    for (const notes of ['one', 'two', 'three']) {
      await ring.admin.patch(`${ring.path}/assets/${asset.id}`, { notes });
      expect((await onSecond(ring.viewer).get(`${ring.path}/assets/${asset.id}`)).notes).toBe(notes);
    }
  });

  test('end access on both at a removal or a sign-out', async () => {
    const [removed, signedOut] = [onSecond(ring.viewer), onSecond(ring.assignee)];
    const sockets = [await removed.listen(ring.path), await signedOut.listen(ring.path)];
    await ring.admin.delete(`${ring.path}/members/${ring.viewer.memberId}`);
    expect((await removed.send('GET', ring.path)).status).toBe(404);
    await ring.assignee.post('/auth/sign-out');
    expect((await signedOut.send('GET', ring.path)).status).toBe(401);
    expect(await Promise.all(sockets.map(({ closed }) => closed))).toEqual([4404, 4401]);
  });

  test('agree on keys, codes, new circuits and the last Admin when both are asked at once', async () => {
    const both = async (method: string, path: string, body: unknown, headers = {}) => {
      const replies = await Promise.all(
        [ring.admin, onSecond(ring.admin)].map((admin) => admin.send(method, path, body, headers)),
      );
      return replies.map(({ body }) => body.id ?? body.error.code);
    };
    for (let round = 0; round < 10; round++) {
      const [walk, sameWalk] = await both(
        'POST',
        `${ring.path}/walks`,
        {},
        { 'Idempotency-Key': `walk ${round}` },
      );
      const [circuit, sameCircuit] = await both(
        'POST',
        '/circuits',
        { name: 'Twin', country: 'GB', lengthM: 900 },
        { 'Idempotency-Key': `circuit ${round}` },
      );
      expect([sameWalk, sameCircuit]).toEqual([walk, circuit]);
      expect(await both('POST', `${ring.path}/assets`, ring.assetFields())).toContain('code_taken');
    }
    for (const [list, length] of [
      [`${ring.path}/walks`, 10],
      [`${ring.path}/assets`, 10],
      ['/circuits', 11],
    ] as const)
      expect(await ring.admin.list(list)).toHaveLength(length);

    const deputy = await ring.addMember('admin', 'deputy@example.test');
    const founder = (await deputy.list(`${ring.path}/members`)).find(
      ({ userId }) => userId === ring.admin.id,
    );
    const replies = await Promise.all([
      ring.admin.send('DELETE', `${ring.path}/members/${founder.id}`),
      onSecond(deputy).send('DELETE', `${ring.path}/members/${deputy.memberId}`),
    ]);
    expect(replies.map(({ code }) => code).sort()).toEqual(['last_admin', undefined]);
  });

  test('lose nothing when one is killed amid writes that are then sent to the other', async () => {
    const acknowledged: any[] = [];
    await Promise.all(
      Array.from({ length: 8 }, async () => {
        for (let count = 0; count < 12; count++) {
          const fields = ring.assetFields();
          const send = (admin: Pick<Person, 'post'>) =>
            admin.post(`${ring.path}/assets`, fields, { 'Idempotency-Key': fields.code });
          const asset = await send(ring.admin).catch(() => send(onSecond(ring.admin)));
          if (acknowledged.push(asset) === 30) void first.kill();
        }
      }),
    );
    const admin = onSecond(ring.admin);
    expect(new Set(await admin.list(`${ring.path}/assets`))).toEqual(new Set(acknowledged));
    expect((await admin.list(`${ring.path}/audit`)).filter(({ entity }) => entity === 'asset')).toHaveLength(
      96,
    );
  });
});
