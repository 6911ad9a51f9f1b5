import { expect, test } from 'vitest';
import frozen from '@/test/device-storage-v1.json';
import { CIRCUIT_ID, pass, testCircuit, withFakeClock } from '@/test/sync-rig';
import { readJson } from './device/stored-json';
import { FormDraft } from './form-draft';
import { titleOf } from './outbox/describe';

// The sample is synthetic, and is what version 1 of the stored formats wrote. Never regenerate it: a phone that
// updates with unsent work holds the same. A new format gets a new sample beside it.

withFakeClock();

async function openFrozen() {
  const circuit = testCircuit();
  const device = Object.assign(circuit.newDevice(), { online: false });
  for (const [key, text] of Object.entries(frozen)) device.entries.set(key, text);
  return { ...circuit, app: await circuit.open(circuit.admin, device) };
}

test('the session, circuit list, replica and draft of version 1 open with no network', async () => {
  const { app, admin, asset } = await openFrozen();
  const { storage, circuitList } = app.engine;
  expect(await readJson(storage, 'session')).toMatchObject({ user: admin.user });
  expect(circuitList.state.getState().circuits).toMatchObject([{ name: 'Test Ring', role: 'admin' }]);
  expect(
    app
      .records()
      .related('entriesOfAsset', asset.id)
      .map(({ to }) => to),
  ).toEqual(['good', 'monitor', 'failed']);
  const draft = new Promise((resolve) =>
    new FormDraft(storage, admin.user.id, `${CIRCUIT_ID}/finding`).read(resolve),
  );
  expect(await draft).toEqual({ note: 'Half a sen' });
});

test('the outbox of version 1 keeps each write in its state, and sends what waits', async () => {
  const { app, held } = await openFrozen();
  expect(app.engine.outbox.writes.map((write) => `${titleOf(write)}: ${write.state.kind}`)).toEqual([
    'New asset TW-2: refused',
    'Low finding on TW-2: waiting',
    'Start of a walk: sent',
    'Photo: sent',
    'Low finding: sent',
    'Publish a walk: held',
    'Critical finding on TW-1: waiting',
  ]);
  app.device.online = true;
  await pass(60_000);
  expect(
    held()
      .all('finding')
      .map(({ note }) => note),
  ).toContain('Belt torn');
});
