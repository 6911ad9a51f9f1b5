import { randomUUID } from 'node:crypto';
import { Refusal } from '@racetrack/domain';
import { describe, expect, test, vi } from 'vitest';
import { CIRCUIT_ID, openOn, pass, SPOT, testCircuit, withFakeClock, type OpenApp } from '@/test/sync-rig';
import { NotStored, Unreachable } from '../backend/errors';
import { titleOf, typedTextsOf } from './describe';

withFakeClock();

const finding = (note: string, more = {}) => ({ severity: 'critical' as const, note, ...SPOT, ...more });
const photo = { circuitId: CIRCUIT_ID, kind: 'photo' as const, mime: 'image/jpeg', sizeBytes: 1000 };
const refusedOf = (app: OpenApp) => app.engine.outbox.writes.filter(({ state }) => state.kind === 'refused');
const MINUTES = 60_000;

describe('sending', () => {
  test('a write whose reply is lost ten times is made once', async () => {
    const { server, open, asset, held } = testCircuit();
    const app = await open();
    server.force('lost reply', 10);
    await app.save('finding.report', finding('Belt torn', { assetId: asset.id }));
    await pass(5 * MINUTES);
    expect([held().count('finding'), held().count('action'), held().count('conditionEntry')]).toEqual([
      1, 1, 2,
    ]);
    expect(app.engine.outbox.writes).toEqual([]);
  });

  test('a finding added after an offline start is sent with no tap', async () => {
    const { open, admin, held } = testCircuit();
    const first = await open();
    first.kill();
    first.device.online = false;
    const app = await open(admin, first.device);
    await app.save('finding.report', finding('Drain cover loose'));
    await pass(120 * MINUTES);
    expect([app.engine.connection.online, app.counts()]).toEqual([false, { waiting: 1, refused: 0 }]);

    app.device.online = true;
    await pass(2_100);
    expect(held().all('finding')).toMatchObject([
      { note: 'Drain cover loose', observedAt: '2027-03-01T09:00:00.200Z' },
    ]);
    expect([app.engine.connection.online, app.counts()]).toEqual([true, { waiting: 0, refused: 0 }]);
  });

  test.each([500, 'timeout'] as const)(
    'a write outlives a %s and a restart, under one key',
    async (fault) => {
      const { server, open, admin, held } = testCircuit();
      const first = await open();
      server.force(fault, 2);
      const saved = await first.save('finding.report', finding('Kerb cracked'));
      await pass();
      first.kill();
      const app = await open(admin, first.device);
      expect(app.records().get('finding', saved.id)?.note).toBe('Kerb cracked');
      await pass(MINUTES);
      expect(held().all('finding')).toMatchObject([{ id: saved.id }]);
    },
  );

  test('where reads pass and a write does not, its retries back off', async () => {
    const app = await testCircuit().open();
    const send = vi.spyOn(app.engine.backend, 'send').mockRejectedValue(new Unreachable());
    await app.save('finding.report', finding('Blocked by a proxy'));
    await pass(10 * MINUTES);
    expect(send.mock.calls.length).toBeGreaterThan(20);
    expect(send.mock.calls.length).toBeLessThan(100);
  });

  test('a write that the server always fails on does not hold up the rest', async () => {
    const { server, open, held, asset } = testCircuit();
    const app = await open();
    server.force(500, 5);
    await app.save('condition.check', { assetId: asset.id });
    await app.save('finding.report', finding('Fence down'));
    while (held().count('finding') === 0) await pass(50);
    expect(app.engine.outbox.writes[0]).toMatchObject({ name: 'condition.check', state: { kind: 'held' } });
    await pass(MINUTES);
    expect(app.engine.outbox.writes).toEqual([]);
  });

  test.each(['fails', 'fails once done'] as const)(
    'where storage %s, nothing is saved, shown or sent',
    async (mishap) => {
      const { open, admin, held } = testCircuit();
      const app = await open();
      const mishaps = [mishap];
      app.device.storageMishap = (operation) => (operation === 'write' ? mishaps.pop() : undefined);
      await expect(app.save('finding.report', finding('Lost?'))).rejects.toBeInstanceOf(NotStored);
      expect(app.records().count('finding')).toBe(0);
      await pass();
      app.kill();
      await open(admin, app.device);
      expect(held().count('finding')).toBe(0);
    },
  );

  test('a full device still sends what it holds', async () => {
    const { open, held } = testCircuit();
    const app = await open();
    app.device.online = false;
    for (const note of ['One', 'Two']) await app.save('finding.report', finding(note));
    app.device.storageMishap = (operation) => (operation === 'write' ? 'fails' : undefined);
    app.device.online = true;
    await pass(MINUTES);
    expect([held().count('finding'), app.counts().waiting]).toEqual([2, 0]);
  });

  test('a 401 pauses five writes, which are sent once and in order after signing in', async () => {
    const { server, open, admin, held } = testCircuit();
    const app = await open();
    app.device.online = false;
    const notes = ['1', '2', '3', '4', '5'];
    await Promise.all(notes.map((note) => app.save('finding.report', finding(note))));
    server.endSession(admin.token);
    app.device.online = true;
    await pass(MINUTES);
    expect([app.lapsed, app.counts().waiting, held().count('finding')]).toEqual([true, 5, 0]);

    await open(server.signIn(admin.user.email), app.device);
    expect(
      held()
        .all('finding')
        .map(({ note }) => note),
    ).toEqual(notes);
  });

  test('a circuit made offline opens at once, and is sent with its records though it is not open', async () => {
    const { server, admin, newDevice } = testCircuit();
    const device = Object.assign(newDevice(), { online: false });
    const first = device.start(admin);
    const { id } = await first.engine.createCircuit({ name: 'New Ring', country: 'BE', lengthM: 7004 });
    first.kill();
    const app = openOn(device, admin, id);
    await app.save('sector.create', { name: 'Hairpin', startM: 0, endM: 400 });
    expect(app.phase()).toBe('ready');
    expect(app.engine.circuitList.state.getState().circuits).toMatchObject([
      { name: 'New Ring', role: 'admin' },
    ]);

    app.leave();
    device.online = true;
    await pass(MINUTES);
    expect(server.circuit(id).records.all('sector')).toMatchObject([{ name: 'Hairpin' }]);
    expect(app.engine.circuitList.state.getState().circuits).toHaveLength(2);
  });

  test('a new circuit stays on show from its creation until the replica holds it', async () => {
    const { admin, newDevice } = testCircuit();
    const device = Object.assign(newDevice(), { networkDelay: () => 40 });
    const { engine } = device.start(admin);
    const { id } = await engine.createCircuit({ name: 'New Ring', country: 'BE', lengthM: 7004 });
    const data = engine.circuit(id);
    const phases = new Set([data.state.getState().availability.phase]);
    data.state.subscribe(({ availability }) => phases.add(availability.phase));
    engine.follow(data);
    await pass(1_000);
    expect([[...phases], data.replica.cursor, engine.outbox.writes]).toEqual([['ready'], 2, []]);
  });

  test("a member's write is never queued", async () => {
    const app = await testCircuit().open();
    const invite = { email: 'viewer@example.test', role: 'viewer' } as const;
    app.device.online = false;
    await expect(app.save('member.invite', invite)).rejects.toBeInstanceOf(Unreachable);
    expect(app.engine.outbox.writes).toEqual([]);
    app.device.online = true;
    const { id } = await app.save('member.invite', invite);
    expect(app.records().get('member', id)).toMatchObject(invite);
  });
});

describe('refusals', () => {
  async function clash() {
    const circuit = testCircuit();
    const app = await circuit.open();
    app.device.online = false;
    const picture = await app.save('media.create', { ...photo, id: randomUUID() });
    const mine = await app.save('asset.create', { ...circuit.assetNamed('TW-2'), mediaIds: [picture.id] });
    await app.save('condition.set', { assetId: mine.id, condition: 'monitor' });
    await app.save('finding.report', finding('On mine', { assetId: mine.id }));
    await app.save('action.update', { actionId: app.records().all('action')[0]!.id, title: 'Rebuild it' });
    await app.save('finding.report', finding('Elsewhere'));
    circuit.run('asset.create', circuit.assetNamed('tw-2'));
    app.device.online = true;
    await pass(MINUTES);
    return { ...circuit, app, mine, picture };
  }

  test('the device refuses at once what it can tell is wrong', async () => {
    const { open, assetNamed } = testCircuit();
    const app = await open();
    const refusal = await app.save('asset.create', assetNamed('tw-1')).catch((error) => error);
    expect(refusal).toBeInstanceOf(Refusal);
    expect([Object.keys(refusal.fields), app.engine.outbox.writes]).toEqual([['code'], []]);
  });

  test('a taken code is set aside with its dependants, which follow it once it is renamed', async () => {
    const { app, held, mine, picture } = await clash();
    expect(app.counts()).toEqual({ waiting: 0, refused: 4 });
    expect(held().all('finding')).toMatchObject([{ note: 'Elsewhere' }]);

    const [refused] = refusedOf(app);
    await expect(app.engine.fix(refused!, { code: ' ' })).rejects.toMatchObject({
      fields: { code: expect.any(String) },
    });
    await app.engine.fix(refused!, { code: 'TW-3' });
    await pass();
    expect(held().get('asset', mine.id)).toMatchObject({
      code: 'TW-3',
      condition: 'failed',
      mediaIds: [picture.id],
    });
    expect(held().related('actionsOfAsset', mine.id)).toMatchObject([{ title: 'Rebuild it' }]);
    expect(app.engine.outbox.writes).toEqual([]);
  });

  test('discarding an asset drops the changes to it, and keeps the finding on it', async () => {
    const { app, held } = await clash();
    const discarded: string[] = [];
    app.engine.outbox.onDiscarded(({ name }) => discarded.push(name));
    await app.engine.outbox.discard(refusedOf(app)[0]!.key);
    await pass();
    expect(discarded).toEqual(['asset.create', 'condition.set']);
    expect(held().all('finding')).toMatchObject([{ note: 'Elsewhere' }, { note: 'On mine', assetId: null }]);
    expect(app.engine.outbox.writes).toEqual([]);
  });

  test('a removed member loses the circuit, and keeps three findings to read with the reason', async () => {
    const { open, addMember, run } = testCircuit();
    const inspector = addMember('inspector');
    const first = await open(inspector);
    first.device.online = false;
    for (const note of ['One', 'Two', 'Three']) await first.save('finding.report', finding(note));
    run('member.remove', { memberId: inspector.memberId });
    first.device.online = true;
    await pass(MINUTES);
    expect([first.phase(), first.records().count('asset')]).toEqual(['no-access', 0]);
    expect([...first.device.entries.keys()].filter((key) => !key.startsWith('outbox/'))).toEqual([]);

    first.kill();
    const app = await open(inspector, first.device);
    expect(app.counts()).toEqual({ waiting: 0, refused: 3 });
    expect(refusedOf(app).map(({ input }) => typedTextsOf(input)[0]?.text)).toEqual(['One', 'Two', 'Three']);
    expect(refusedOf(app)[0]).toMatchObject({
      circuitName: 'Test Ring',
      state: { refusal: { message: expect.stringContaining('not a member') } },
    });
  });

  test('a move that a colleague made first is refused in words, and the action shows its true state', async () => {
    const { open, run } = testCircuit();
    const { id: actionId } = run('action.create', { title: 'Sweep gravel' });
    const app = await open();
    app.device.online = false;
    await app.save('action.move', { actionId, expected: 'open', to: 'accepted' });
    run('action.move', { actionId, expected: 'open', to: 'declined', reason: 'Not our asset' });
    Object.assign(app.device, { online: true, socketsWork: false });
    await app.engine.outbox.send();
    await pass(10);
    const [refused] = refusedOf(app);
    expect(titleOf(refused!)).toBe('Mark “Sweep gravel” as accepted');
    expect(refused?.state).toMatchObject({
      refusal: { message: expect.stringContaining('made it declined') },
    });
    expect(app.records().get('action', actionId)?.status).toBe('declined');
  });

  test('a finding for a walk that was published meanwhile is kept outside it, with its effects', async () => {
    const { open, run, asset } = testCircuit();
    const { id: walkId } = run('walk.start', {});
    const app = await open();
    app.device.online = false;
    const { id } = await app.save('finding.report', finding('Late', { walkId, assetId: asset.id }));
    run('walk.publish', { walkId });
    app.device.online = true;
    await pass(MINUTES);
    expect(app.records().get('finding', id)?.walkId).toBeNull();
    expect([app.records().get('asset', asset.id)?.condition, app.records().count('action')]).toEqual([
      'failed',
      1,
    ]);
  });

  test('a walk is not published without a finding of its own that was set aside', async () => {
    const { open, run, held, assetNamed } = testCircuit();
    const app = await open();
    app.device.online = false;
    const { id: walkId } = await app.save('walk.start', {});
    const { id: assetId } = await app.save('asset.create', assetNamed('TW-2'));
    await app.save('finding.report', finding('In the walk', { walkId, assetId }));
    await app.save('walk.publish', { walkId });
    run('asset.create', assetNamed('TW-2'));
    app.device.online = true;
    await pass(MINUTES);
    expect(held().get('walk', walkId)?.status).toBe('draft');
    await app.engine.fix(refusedOf(app)[0]!, { code: 'TW-9' });
    await pass();
    expect([held().get('walk', walkId)?.status, held().all('finding')[0]?.walkId]).toEqual([
      'published',
      walkId,
    ]);
  });

  test('Complete waits for its evidence, with later moves of that action, while other writes go on', async () => {
    const { open, run, held } = testCircuit();
    const { id: actionId } = run('action.create', { title: 'Refit belt', evidenceRequired: true });
    const app = await open();
    const { id: mediaId } = await app.save('media.create', photo);
    await app.save('action.update', { actionId, evidenceMediaIds: [mediaId] });
    const states = ['open', 'accepted', 'in_progress', 'completed', 'verified'] as const;
    for (const [i, to] of states.slice(1).entries())
      await app.save('action.move', { actionId, expected: states[i]!, to });
    await app.save('finding.report', finding('Meanwhile'));
    await pass(10 * MINUTES);
    expect([held().get('action', actionId)?.status, held().count('finding')]).toEqual(['in_progress', 1]);
    expect(app.counts()).toEqual({ waiting: 2, refused: 0 });

    run('media.finishUpload', { mediaId, mime: 'image/jpeg' });
    app.engine.outbox.releaseHeld();
    await pass(10);
    expect(held().get('action', actionId)?.status).toBe('verified');
  });
});

describe('one device', () => {
  test('a second user sees nothing of the first, whose outbox is neither sent nor erased', async () => {
    const { server, open, admin, held } = testCircuit();
    const first = await open();
    first.device.online = false;
    await first.save('finding.report', finding('Private'));
    first.kill();
    const second = await open(server.signIn('stranger@example.test'), first.device);
    expect([second.records().count('asset'), second.engine.outbox.writes]).toEqual([0, []]);
    expect(second.engine.circuitList.state.getState().circuits).toEqual([]);
    first.device.online = true;
    await pass(MINUTES);
    expect(held().count('finding')).toBe(0);

    second.kill();
    await open(admin, first.device);
    expect(held().all('finding')).toMatchObject([{ note: 'Private', createdBy: admin.user.id }]);
  });

  test.each([true, false])('two tabs share one outbox (with locks: %s)', async (hasLocks) => {
    const { open, admin, held, newDevice } = testCircuit();
    const device = Object.assign(newDevice(), { hasLocks });
    const [left, right] = [await open(admin, device), await open(admin, device)];
    device.online = false;
    const { id: findingId } = await left.save('finding.report', finding('From the left'));
    await pass();
    await right.save('finding.update', { findingId, note: 'Edited on the right' });
    await pass();
    expect(left.records().get('finding', findingId)?.note).toBe('Edited on the right');
    right.kill();
    device.online = true;
    await pass(MINUTES);
    expect(held().all('finding')).toMatchObject([{ note: 'Edited on the right' }]);
    expect(left.engine.outbox.writes).toEqual([]);
  });
});
