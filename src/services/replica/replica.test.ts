import { commands } from '@racetrack/domain';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { pass, sorted, SPOT, testCircuit, withFakeClock } from '@/test/sync-rig';

withFakeClock();

describe('what screens see', () => {
  test('a save leaves other lists as they were', async () => {
    const { open, asset } = testCircuit();
    const app = await open();
    app.device.online = false;
    await app.save('condition.check', { assetId: asset.id });
    const [assets, sectors] = [app.records().all('asset'), app.records().all('sector')];
    await app.save('finding.report', { severity: 'low', ...SPOT });
    await pass(10_000);
    expect(app.records().all('asset')).toBe(assets);
    expect(app.records().all('sector')).toBe(sectors);
  });

  test.each([true, false])("a command's changes show together (by socket: %s)", async (socketsWork) => {
    const { server, open, run, asset, admin, newDevice } = testCircuit();
    server.pageSize = 1;
    const app = await open(admin, Object.assign(newDevice(), { socketsWork }));
    const seen = new Set<string>();
    app.data.state.subscribe(({ records }) =>
      seen.add(
        [records.count('finding'), records.count('action'), records.get('asset', asset.id)?.condition].join(),
      ),
    );
    run('finding.report', { severity: 'critical', assetId: asset.id, ...SPOT });
    await pass(2_000);
    expect([...seen]).toEqual(['1,1,failed']);
  });

  test('a write is not applied twice when its change arrives before its acknowledgement', async () => {
    const { server, open, asset, run } = testCircuit();
    const app = await open();
    server.force('lost reply');
    server.force('timeout', 100);
    await app.save('condition.set', { assetId: asset.id, condition: 'poor' });
    await pass();
    run('condition.set', { assetId: asset.id, condition: 'failed' });
    await pass();
    expect(app.records().get('asset', asset.id)).toMatchObject({ condition: 'failed', revision: 3 });
  });

  test('draining a long outbox replays each write a few times, not once for each answer', async () => {
    const { open, asset, held } = testCircuit();
    const app = await open();
    app.device.online = false;
    for (let count = 0; count < 400; count++) await app.save('condition.check', { assetId: asset.id });
    const run = vi.spyOn(commands['condition.check'], 'run');
    onTestFinished(() => run.mockRestore());
    Object.assign(app.device, { online: true, networkDelay: () => 10 });
    await pass(60_000);
    expect([held().count('conditionEntry'), app.records().count('conditionEntry')]).toEqual([401, 401]);
    expect(run.mock.calls.length).toBeLessThan(400 * 20);
  });

  test('a change of role refetches, so draft walks come and go with it', async () => {
    const { open, run, addMember } = testCircuit();
    const viewer = addMember('viewer');
    run('walk.start', {});
    const app = await open(viewer);
    expect(app.records().count('walk')).toBe(0);
    run('member.changeRole', { memberId: viewer.memberId, role: 'inspector' });
    await pass();
    expect(app.records().count('walk')).toBe(1);
    run('member.changeRole', { memberId: viewer.memberId, role: 'viewer' });
    await pass(2_000);
    expect(app.records().count('walk')).toBe(0);
    expect([...app.device.entries.values()].join()).not.toContain('["walk"');
  });

  test('a restored server is fetched afresh, and the outbox is kept', async () => {
    const { server, open, run, assetNamed, held } = testCircuit();
    const restore = server.backUp();
    const app = await open();
    run('asset.create', assetNamed('LOST-1'));
    await pass();
    app.device.online = false;
    await app.save('asset.create', assetNamed('MINE-1'));
    restore();
    for (const code of ['NEW-1', 'NEW-2']) run('asset.create', assetNamed(code));
    app.device.online = true;
    await pass(60_000);
    expect(
      app
        .records()
        .all('asset')
        .map(({ code }) => code)
        .sort(),
    ).toEqual(['MINE-1', 'NEW-1', 'NEW-2', 'TW-1']);
    expect(sorted(app.records(), 'asset')).toEqual(sorted(held(), 'asset'));
  });

  test('a circuit that is not open is taken off the device when the list no longer has it', async () => {
    const { open, run, addMember } = testCircuit();
    const viewer = addMember('viewer');
    const first = await open(viewer);
    first.kill();
    run('member.remove', { memberId: viewer.memberId });
    const { engine } = first.device.start(viewer);
    await pass();
    expect([engine.circuitList.state.getState(), first.device.entries.size]).toEqual([
      { circuits: [], status: 'ready' },
      0,
    ]);
  });
});
