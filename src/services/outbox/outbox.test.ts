import { describe, expect, test, vi } from 'vitest';
import { openOn, pass, criticalFinding, testCircuit, withFakeClock } from '@/test/sync-rig';
import { NotStored, Unreachable } from '../backend/errors';

withFakeClock();

const MINUTES = 60_000;

describe('sending', () => {
  test('a write whose reply is lost ten times is made once', async () => {
    const { server, open, asset, held } = testCircuit();
    const app = await open();
    server.force('lost reply', 10);
    await app.save('finding.report', criticalFinding('Belt torn', { assetId: asset.id }));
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
    await app.save('finding.report', criticalFinding('Drain cover loose'));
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
      const saved = await first.save('finding.report', criticalFinding('Kerb cracked'));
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
    await app.save('finding.report', criticalFinding('Blocked by a proxy'));
    await pass(10 * MINUTES);
    expect(send.mock.calls.length).toBeGreaterThan(20);
    expect(send.mock.calls.length).toBeLessThan(100);
  });

  test('a write that the server always fails on does not hold up the rest', async () => {
    const { server, open, held, asset } = testCircuit();
    const app = await open();
    server.force(500, 5);
    await app.save('condition.check', { assetId: asset.id });
    await app.save('finding.report', criticalFinding('Fence down'));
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
      await expect(app.save('finding.report', criticalFinding('Lost?'))).rejects.toBeInstanceOf(NotStored);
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
    for (const note of ['One', 'Two']) await app.save('finding.report', criticalFinding(note));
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
    await Promise.all(notes.map((note) => app.save('finding.report', criticalFinding(note))));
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

describe('one device', () => {
  test('a second user sees nothing of the first, whose outbox is neither sent nor erased', async () => {
    const { server, open, admin, held } = testCircuit();
    const first = await open();
    first.device.online = false;
    await first.save('finding.report', criticalFinding('Private'));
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
    const { id: findingId } = await left.save('finding.report', criticalFinding('From the left'));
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
