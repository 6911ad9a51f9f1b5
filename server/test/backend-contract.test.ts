import { randomUUID } from 'node:crypto';
import { RecordStore, type CommandName, type InputOf, type LiveMessage, type Role } from '@racetrack/domain';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createHttpBackend } from '@/services/backend/http-backend';
import { StandIn } from '@/services/backend/stand-in';
import type { Backend, TokenSource } from '@/services/backend/types';
import { runOnDevice } from '@/services/outbox/queued-write';
import { WAIT } from './client';
import { startTestServer } from './harness';

interface Host {
  connect(token: TokenSource): Backend;
  lastCodeFor(email: string): string | undefined;
  close(): unknown;
}

const HOSTS: Record<string, () => Promise<Host>> = {
  'the stand-in': async () => {
    const standIn = new StandIn();
    return {
      connect: (token) => standIn.connect(token),
      lastCodeFor: (email) => standIn.codes.get(email),
      close() {},
    };
  },
  'the server': async () => {
    // Node 20 has no WebSocket of its own.
    vi.stubGlobal('WebSocket', WebSocket);
    const server = await startTestServer();
    return {
      connect: (token) => createHttpBackend(server.url, token),
      lastCodeFor: (email) => server.printed().split(`Sign-in code for ${email}: `).at(-1)?.slice(0, 6),
      close: server.close,
    };
  },
};

const SPOT = { lat: 52, lng: -1 };

describe.each(Object.keys(HOSTS))("the app's backend, on %s", (name) => {
  let host: Host;
  beforeAll(async () => void (host = await HOSTS[name]!()));
  afterAll(() => host.close());

  async function signIn(email: string) {
    const nobody = host.connect(async () => null);
    await nobody.requestCode(email);
    const code = host.lastCodeFor(email)!;
    const { token, user } = await nobody.verifyCode(email, code);
    return { ...host.connect(async () => token), user, code };
  }

  async function setUp() {
    const circuitId = randomUUID();
    const admin = await signIn(`admin-${circuitId}@example.test`);
    const write = <Name extends CommandName>(command: Name, input: InputOf<Name>) => ({
      key: randomUUID(),
      circuitId,
      name: command,
      input: input as Record<string, unknown>,
      observedAt: new Date().toISOString(),
    });
    const run = async <Name extends CommandName>(
      command: Name,
      input: InputOf<Name>,
      who = admin,
    ): Promise<any> => (await who.send(write(command, input))).answer;
    await run('circuit.create', { id: circuitId, name: 'Test Ring', country: 'GB', lengthM: 4000 });
    const sector = await run('sector.create', { name: 'T1', startM: 0, endM: 1500 });
    const assetNamed = (code: string) => ({ type: 'kerb' as const, code, sectorId: sector.id, ...SPOT });
    const asset = await run('asset.create', assetNamed('K-1'));

    async function addMember(role: Role) {
      const email = `${role}-${circuitId}@example.test`;
      const { id: memberId } = await run('member.invite', { email, role });
      return { ...(await signIn(email)), memberId };
    }

    async function listen(who: Backend) {
      const heard = { messages: [] as LiveMessage[], closed: false };
      const socket = who.openLive(circuitId, {
        onMessage: (message) => heard.messages.push(message),
        onClose: () => (heard.closed = true),
      });
      onTestFinished(() => socket.close());
      await vi.waitUntil(() => heard.closed || heard.messages.length > 0, WAIT);
      const take = async (count: number) => {
        await vi.waitUntil(() => heard.messages.length >= count, WAIT);
        return heard.messages.splice(0);
      };
      return { socket, take, heard };
    }

    return { circuitId, admin, asset, assetNamed, write, run, addMember, listen };
  }

  test('signs in with a code that works once, renames, and signs out', async () => {
    const email = `${randomUUID()}@example.test`;
    const person = await signIn(email);
    await expect(person.verifyCode(email, person.code)).rejects.toMatchObject({
      code: 'wrong_code',
    });
    expect(await person.rename('Post 4')).toEqual({ id: person.user.id, email, name: 'Post 4' });
    expect(await person.listCircuits()).toEqual([]);
    await person.signOut();
    await expect(person.listCircuits()).rejects.toMatchObject({ code: 'not_signed_in', status: 401 });
  });

  test("lists a member's circuits with their role and counts", async () => {
    const { circuitId, run, addMember } = await setUp();
    await run('action.create', { title: 'Sweep gravel' });
    const viewer = await addMember('viewer');
    expect(await viewer.listCircuits()).toMatchObject([
      { id: circuitId, role: 'viewer', openActions: 1, openIncidents: 0 },
    ]);
  });

  test('answers ten repeats of a write as it answered the first, and changes nothing', async () => {
    const { circuitId, admin, asset, write, run } = await setUp();
    const finding = write('finding.report', { severity: 'critical', assetId: asset.id, ...SPOT });
    const first = await admin.send(finding);
    const { items, cursor } = await admin.changes(circuitId, 0);
    expect(cursor).toBe(first.seq);
    const actionId = items.find(({ entity }) => entity === 'action')!.id;
    const move = write('action.move', { actionId, expected: 'open', to: 'accepted' });
    const moved = await admin.send(move);
    await run('condition.check', { assetId: asset.id });
    const before = await admin.changes(circuitId, 0);

    for (let repeat = 0; repeat < 10; repeat++)
      expect([await admin.send(finding), await admin.send(move)]).toEqual(
        [first, moved].map(({ answer }) => ({ answer, seq: before.cursor })),
      );
    expect(await admin.changes(circuitId, 0)).toEqual(before);
    await expect(
      admin.send({ ...finding, input: { ...finding.input, note: 'Other' } }),
    ).rejects.toMatchObject({ code: 'key_reused' });
  });

  test('gives derived records the ids that the device gave them', async () => {
    const { circuitId, admin, asset, write } = await setUp();
    const finding = write('finding.report', { severity: 'high', assetId: asset.id, ...SPOT });
    const before = await admin.changes(circuitId, 0);
    const records = new RecordStore();
    for (const { entity, id, change } of before.items) records.set(entity, id, change);
    await admin.send(finding);
    const after = await admin.changes(circuitId, before.cursor);
    expect(after.items.map(({ id }) => id)).toEqual(
      runOnDevice(finding, admin.user, records).changes.map(({ id }) => id),
    );
  });

  test('refuses with a code and fields, and leaves the key free for the mended write', async () => {
    const { admin, assetNamed, write, run, addMember } = await setUp();
    const clash = write('asset.create', assetNamed('k-1'));
    await expect(admin.send(clash)).rejects.toMatchObject({
      status: 409,
      code: 'code_taken',
      fields: { code: expect.any(String) },
    });
    expect((await admin.send({ ...clash, input: assetNamed('K-2') })).answer).toMatchObject({ code: 'K-2' });

    await expect(run('asset.create', assetNamed(''))).rejects.toMatchObject({ status: 400 });
    await expect(run('asset.create', assetNamed('K-3'), await addMember('viewer'))).rejects.toMatchObject({
      status: 403,
    });
    const { id: actionId } = await run('action.create', { title: 'Sweep gravel' });
    await expect(
      run('action.move', { actionId, expected: 'accepted', to: 'in_progress' }),
    ).rejects.toMatchObject({ code: 'state_moved' });
  });

  test('takes a write whose only field is in its path, and reports its deletion as a change', async () => {
    const { circuitId, admin, run } = await setUp();
    const { id: mediaId } = await run('media.create', {
      circuitId,
      kind: 'photo',
      mime: 'image/jpeg',
      sizeBytes: 9,
    });
    const { cursor } = await admin.changes(circuitId, 0);
    await run('media.delete', { mediaId });
    expect((await admin.changes(circuitId, cursor)).items).toEqual([
      { entity: 'media', id: mediaId, change: null, seq: cursor + 1 },
    ]);
  });

  test('holds back Publish while an upload is pending', async () => {
    const { circuitId, run } = await setUp();
    const { id: walkId } = await run('walk.start', {});
    const media = await run('media.create', { circuitId, kind: 'photo', mime: 'image/jpeg', sizeBytes: 9 });
    await run('finding.report', { severity: 'low', walkId, mediaIds: [media.id], ...SPOT });
    await expect(run('walk.publish', { walkId })).rejects.toMatchObject({ code: 'uploads_pending' });
  });

  test('keeps when a queued write was observed', async () => {
    const { admin, asset, write } = await setUp();
    const observedAt = new Date(Date.now() - 7_200_000).toISOString();
    const { answer }: any = await admin.send({
      ...write('condition.check', { assetId: asset.id }),
      observedAt,
    });
    expect(Math.round((Date.parse(answer.at) - Date.parse(answer.observedAt)) / 60_000)).toBe(120);
  });

  test('hides a draft walk from a Viewer, in changes and on the socket, until it is published', async () => {
    const { circuitId, run, addMember, listen } = await setUp();
    const viewer = await addMember('viewer');
    const { cursor, epoch } = await viewer.changes(circuitId, 0);
    const live = await listen(viewer);
    expect(await live.take(1)).toEqual([{ ready: true }]);

    const { id: walkId } = await run('walk.start', {});
    expect(await live.take(1)).toEqual([{ seq: cursor + 1, last: cursor + 1 }]);
    expect(await viewer.changes(circuitId, cursor)).toEqual({
      items: [],
      cursor: cursor + 1,
      more: false,
      epoch,
      role: 'viewer',
    });
    await run('walk.publish', { walkId });
    expect(await live.take(2)).toMatchObject([
      { entity: 'walk', change: { status: 'published' }, seq: cursor + 2 },
      { entity: 'sectorCheck', change: { walkId, results: {} }, seq: cursor + 3 },
    ]);
  });

  test("sends a command's changes in order with its last seq, and answers a ping", async () => {
    const { circuitId, admin, asset, run, listen } = await setUp();
    const { cursor } = await admin.changes(circuitId, 0);
    const live = await listen(admin);
    await live.take(1);
    await run('condition.set', { assetId: asset.id, condition: 'poor' });
    const { items } = await admin.changes(circuitId, cursor);
    expect(await live.take(2)).toEqual(items.map((item) => ({ ...item, last: cursor + 2 })));
    live.socket.ping();
    expect(await live.take(1)).toEqual([{ pong: true, seq: cursor + 2 }]);
  });

  test("ends a removed member's reads, writes and socket at once", async () => {
    const { circuitId, asset, run, addMember, listen } = await setUp();
    const inspector = await addMember('inspector');
    const live = await listen(inspector);
    await run('member.remove', { memberId: inspector.memberId });
    await vi.waitUntil(() => live.heard.closed, WAIT);
    const gone = { code: 'not_found' };
    await expect(inspector.changes(circuitId, 0)).rejects.toMatchObject(gone);
    await expect(run('condition.check', { assetId: asset.id }, inspector)).rejects.toMatchObject(gone);
    expect((await listen(inspector)).heard).toEqual({ messages: [], closed: true });
  });
});
