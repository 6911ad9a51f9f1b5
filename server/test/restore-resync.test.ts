import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createHttpBackend } from '@/services/backend/http-backend';
import { openOn } from '@/test/sync-rig';
import { TestDevice } from '@/test/test-device';
import { staffedCircuit } from './circuit';
import { WAIT, type Person } from './client';
import { emptyStorage, racetrack } from './command';
import { startTestServer } from './harness';

vi.stubGlobal('WebSocket', WebSocket);

test("after a restore, the app's own engine fetches afresh and sends its outbox", async () => {
  const env = await emptyStorage();
  let server = await startTestServer(env);
  onTestFinished(() => server.close());
  const { url } = server;
  const { id, path, admin, inspector, addAsset } = await staffedCircuit(server);

  function open(
    { token, id: userId, email }: Person,
    device = new TestDevice((of) => createHttpBackend(url, of)),
  ) {
    const app = openOn(device, { token: token!, user: { id: userId, email, name: null } }, id);
    onTestFinished(app.kill);
    return app;
  }
  const expectToShow = (app: ReturnType<typeof open>, assets: string[]) =>
    vi.waitFor(() => {
      const shown = app.records().all('asset');
      expect(shown.map(({ code, condition }) => `${code} ${condition}`).sort()).toEqual(assets);
    }, WAIT);

  const kept = await addAsset({ code: 'KEPT' });
  const archive = join(env.DATA_DIR!, 'backup.tar');
  expect((await racetrack(env, 'backup', archive)).status).toBe(0);
  const lost = await addAsset({ code: 'LOST' });

  // One device stays open throughout. The other works with no signal, and is restarted afterwards.
  const [watching, walking] = [open(admin), open(inspector)];
  for (const app of [watching, walking]) await expectToShow(app, ['KEPT good', 'LOST good']);
  walking.device.online = false;
  await walking.save('condition.set', { assetId: lost.id, condition: 'poor', note: 'Bolts sheared' });
  await walking.save('condition.set', { assetId: kept.id, condition: 'failed', note: 'Belt torn' });
  walking.kill();

  await server.stop();
  expect((await racetrack(env, 'restore', archive, '--overwrite')).status).toBe(0);
  server = await startTestServer({ ...env, PORT: new URL(url).port });
  // The restored count passes the devices' cursors, so only the epoch can tell them that their copies are void.
  for (const code of ['NEW-1', 'NEW-2']) await addAsset({ code });

  walking.device.online = true;
  const restarted = open(inspector, walking.device);
  for (const app of [restarted, watching])
    await expectToShow(app, ['KEPT failed', 'NEW-1 good', 'NEW-2 good']);
  const notes = (await admin.list(`${path}/assets/${kept.id}/conditions`)).map(({ note }) => note);
  expect(notes).toEqual(['Belt torn', '']);
  // The write on an asset that the backup lacks is set aside with its text, for its author to deal with.
  await vi.waitFor(() => {
    expect(restarted.engine.outbox.writes).toMatchObject([
      { input: { note: 'Bolts sheared' }, state: { kind: 'refused' } },
    ]);
  }, WAIT);
});
