import { derivedId, type Entity, type Records } from '@racetrack/domain';
import { buildSample } from '@racetrack/domain/sample';
import { describe, expect, test, vi } from 'vitest';
import { CIRCUIT_ID, openOn, pass, SPOT, testCircuit, withFakeClock, type OpenApp } from '@/test/sync-rig';

withFakeClock();

const SAMPLE_ID = derivedId('sample circuit');
const sorted = (records: Records, entity: Entity) =>
  [...records.all(entity)].sort((a, b) => (a.id < b.id ? -1 : 1));
const storedCharacters = (app: OpenApp) =>
  [...app.device.entries.values()].reduce((sum, text) => sum + text.length, 0);

function sampleCircuit(assets: number) {
  const circuit = testCircuit();
  const hosted = circuit.server.circuit(SAMPLE_ID);
  const options = {
    circuitId: SAMPLE_ID,
    account: circuit.admin.user,
    now: new Date().toISOString(),
    assets,
  };
  for (const { changes } of buildSample(options)) hosted.commit(changes);
  return { ...circuit, hosted };
}

function restartOffline(app: OpenApp, who: Parameters<typeof openOn>[1]) {
  app.kill();
  app.device.online = false;
  return openOn(app.device, who, app.data.circuitId);
}

describe('storage', () => {
  test('a large circuit opens with no network, its history after its assets, from entries that Android can read', async () => {
    const { admin, hosted, newDevice } = sampleCircuit(1_000);
    const first = openOn(newDevice(), admin, SAMPLE_ID);
    await pass();
    expect(Math.max(...[...first.device.entries.values()].map((text) => text.length))).toBeLessThan(300_000);

    const app = restartOffline(first, admin);
    await pass(1);
    expect([app.phase(), app.data.state.getState().historyReady]).toEqual(['ready', false]);
    expect([app.records().count('asset'), app.records().count('conditionEntry')]).toEqual([
      hosted.records.count('asset'),
      0,
    ]);
    await pass(1_000);
    expect(app.data.state.getState().historyReady).toBe(true);
    for (const entity of ['asset', 'conditionEntry', 'assetEdit', 'action'] as const)
      expect(sorted(app.records(), entity)).toEqual(sorted(hosted.records, entity));
  });

  test('what a change writes does not grow with the circuit', async () => {
    async function charactersPerSave(assets: number) {
      const { admin, newDevice } = sampleCircuit(assets);
      const app = openOn(newDevice(), admin, SAMPLE_ID);
      await pass();
      const assetId = app
        .records()
        .all('asset')
        .find(({ archivedAt }) => !archivedAt)!.id;
      app.device.charactersWritten = 0;
      await app.save('condition.check', { assetId });
      await pass();
      return [app.device.charactersWritten, storedCharacters(app)] as const;
    }
    const [written, stored] = await charactersPerSave(2_000);
    expect(written).toBeLessThan(stored / 500);
  });

  test('thousands of edits leave few entries, and no more stale rows than live ones', async () => {
    const { open, run, admin, asset } = testCircuit();
    const first = await open();
    for (let edit = 1; edit <= 1_200; edit++) {
      run('asset.update', { assetId: asset.id, lat: 52 + edit / 1e6 });
      await pass(1);
    }
    expect(first.device.entries.size).toBeLessThan(60);
    expect([...first.device.entries.values()].join().split('["asset",').length).toBeLessThan(30);
    const app = restartOffline(first, admin);
    await pass(1_000);
    expect([app.records().get('asset', asset.id)?.revision, app.records().count('assetEdit')]).toEqual([
      1_201, 1_200,
    ]);
  });

  test('an acknowledged write shows after a restart though the replica could not be stored', async () => {
    const { open, admin, asset } = testCircuit();
    const first = await open();
    first.device.storageMishap = (operation, key) =>
      operation === 'write' && key.endsWith('manifest') ? 'fails' : undefined;
    await first.save('condition.set', { assetId: asset.id, condition: 'failed' });
    await pass();
    const app = restartOffline(first, admin);
    await pass();
    expect([app.records().get('asset', asset.id)?.condition, app.counts().waiting]).toEqual(['failed', 0]);
    expect(app.records().related('entriesOfAsset', asset.id)).toHaveLength(2);
  });

  test.each(['"asset"', '"conditionEntry"'])(
    'a lost chunk of %s rows makes the circuit be fetched again',
    async (entity) => {
      const { admin, hosted, newDevice } = sampleCircuit(300);
      const first = openOn(newDevice(), admin, SAMPLE_ID);
      await pass();
      first.kill();
      first.device.entries.delete(
        [...first.device.entries].find(([, text]) => text.includes(`[${entity},`))![0],
      );
      const second = openOn(first.device, admin, SAMPLE_ID);
      await pass(5_000);
      const app = restartOffline(second, admin);
      await pass(1_000);
      expect(app.data.state.getState().historyReady).toBe(true);
      expect(app.records().count('conditionEntry')).toBe(hosted.records.count('conditionEntry'));
    },
  );

  test('a first fetch that is cut off shows nothing, and goes on from its last stored page', async () => {
    const { server, admin, hosted, newDevice } = sampleCircuit(100);
    server.pageSize = 100;
    const device = newDevice();
    let requests = 0;
    device.requestMishap = () => (++requests > 4 ? 'fails' : undefined);
    const first = openOn(device, admin, SAMPLE_ID);
    await pass();
    expect([first.phase(), first.records().count('asset')]).toEqual(['failed', 0]);

    first.kill();
    device.requestMishap = () => undefined;
    const page = vi.spyOn(hosted, 'page');
    const app = openOn(device, admin, SAMPLE_ID);
    await pass();
    expect(page.mock.calls[0]?.[1]).toBe(first.data.replica.cursor);
    expect(sorted(app.records(), 'conditionEntry')).toEqual(sorted(hosted.records, 'conditionEntry'));
  });

  test('a passing failure to read storage does not keep the circuit shut', async () => {
    const { open, admin } = testCircuit();
    const first = await open();
    const mishaps = ['fails' as const];
    first.device.storageMishap = (_, key) => (key.endsWith('manifest') ? mishaps.pop() : undefined);
    const app = restartOffline(first, admin);
    await pass(5_000);
    expect(app.phase()).toBe('ready');
  });
});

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

describe('live updates', () => {
  async function watching() {
    const circuit = testCircuit();
    const app = await circuit.open();
    const hosted = circuit.server.circuit(CIRCUIT_ID);
    return {
      app,
      hosted,
      pulls: vi.spyOn(hosted, 'page'),
      set: (condition: 'poor' | 'failed') =>
        circuit.run('condition.set', { assetId: circuit.asset.id, condition }),
      shown: () => app.records().get('asset', circuit.asset.id)?.condition,
    };
  }

  test('come by socket, with no polling', async () => {
    const { pulls, set, shown } = await watching();
    set('poor');
    await pass(1);
    expect(shown()).toBe('poor');
    await pass(120_000);
    expect(pulls).not.toHaveBeenCalled();
  });

  test('a gap causes a pull', async () => {
    const { app, set, shown } = await watching();
    app.device.losesMessage = () => true;
    set('poor');
    await pass(1);
    app.device.losesMessage = () => false;
    set('failed');
    await pass(1);
    expect([shown(), app.records().count('conditionEntry')]).toEqual(['failed', 3]);
  });

  test('the heartbeat finds a half-open socket, and polling stands in until a new one opens', async () => {
    const { app, hosted, pulls, set, shown } = await watching();
    app.device.socketsWork = false;
    set('poor');
    await pass(16_000);
    expect(shown()).toBe('poor');
    set('failed');
    await pass(2_000);
    expect([shown(), app.engine.connection.online]).toEqual(['failed', true]);

    app.device.socketsWork = true;
    await pass(40_000);
    pulls.mockClear();
    await pass(60_000);
    expect([hosted.listeners.size, pulls.mock.calls.length]).toEqual([1, 0]);
  });

  test('leaving the circuit ends its socket and its timers', async () => {
    const { app, hosted } = await watching();
    app.leave();
    await pass();
    expect([hosted.listeners.size, vi.getTimerCount()]).toEqual([0, 0]);
  });
});
