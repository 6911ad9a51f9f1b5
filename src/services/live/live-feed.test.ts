import { describe, expect, test, vi } from 'vitest';
import { CIRCUIT_ID, pass, testCircuit, withFakeClock } from '@/test/sync-rig';

withFakeClock();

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
