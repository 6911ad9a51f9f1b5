import { derivedId } from '@racetrack/domain';
import { buildSample } from '@racetrack/domain/sample';
import { describe, expect, test, vi } from 'vitest';
import { openOn, pass, sorted, testCircuit, withFakeClock, type OpenApp } from '@/test/sync-rig';

withFakeClock();

const SAMPLE_ID = derivedId('sample circuit');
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
