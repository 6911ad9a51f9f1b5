import { attach } from '../attachments';
import { PLACE, staffedCircuit } from '../circuit';
import { createAuthenticator } from '../authenticator';
import type { TestServer } from '../harness';
import { gripFile, OUTLINE_FILES } from '../synthetic-files';

/** Fills a server with a small synthetic circuit that has every kind of record, and a row in every table. */
export async function storeEveryRecord(server: TestServer) {
  const { id, path, sector, admin, inspector, assignee, viewer, addAsset, addMember } =
    await staffedCircuit(server);
  await admin.put(`${path}/outline`, OUTLINE_FILES.geojson(24));
  await admin.delete(`${path}/members/${(await addMember('viewer', 'leaver@example.test')).memberId}`);
  await admin.post(`${path}/members`, { email: 'invited@example.test', role: 'viewer' });

  const note = await attach(admin, id, Buffer.from('Synthetic delivery note'));
  const asset = await addAsset({ notes: 'Südkehre', installedOn: '2019-04-01', mediaIds: [note.id] });
  await admin.patch(`${path}/assets/${asset.id}`, { code: 'TW-007' });
  await admin.delete(`${path}/assets/${(await addAsset()).id}`);
  await admin.delete(`/media/${(await attach(admin, id, Buffer.from('Deleted'))).id}`);
  await admin.post('/media', { circuitId: id, kind: 'photo', mime: 'image/jpeg', sizeBytes: 1 });

  const walk = `${path}/walks/${(await inspector.post(`${path}/walks`, {})).id}`;
  await inspector.post(`${walk}/route`, { points: [{ ...PLACE, t: new Date().toISOString() }] });
  await inspector.post(`${walk}/checklist`, {
    sectorId: sector.id,
    results: { surface: 'pass', kerbs: 'fail' },
  });
  const finding = {
    ...PLACE,
    severity: 'critical',
    note: 'Belt torn',
    assetId: asset.id,
    walkId: walk.split('/').pop(),
  };
  const keyedWrite = { path: `${path}/findings`, body: finding, key: 'frozen-finding' };
  await inspector.post(keyedWrite.path, finding, { 'Idempotency-Key': keyedWrite.key });
  await inspector.post(`${walk}/publish`, {});

  const [action] = await admin.list(`${path}/actions`);
  await admin.patch(`${path}/actions/${action.id}`, { assigneeId: assignee.id });
  await assignee.post(`/actions/${action.id}/transition`, { expected: 'open', to: 'accepted' });
  const incident = { ...PLACE, sectorId: sector.id, type: 'barrier_impact', damagedAssetIds: [asset.id] };
  await viewer.post(`${path}/incidents`, { ...incident, occurredAt: new Date().toISOString() });
  const survey = await admin.post(`${path}/grip?surveyedOn=2026-05-01&provider=Synthetic`, gripFile(12));
  const report = await admin.post(`${path}/exports`, {
    from: '2026-01-01',
    to: new Date().toISOString().slice(0, 10),
  });

  const passkey = createAuthenticator(server.services.settings.publicUrl);
  await admin.post('/auth/passkey/verify', {
    credential: passkey.create(await admin.post('/auth/passkey/options')),
  });
  await server.nobody.post('/auth/passkey/options');
  await server.nobody.post('/auth/code', { email: 'invited@example.test' });

  const reads = [
    ...[`${path}/changes`, `${path}/audit?limit=1000`, `${path}/grip/${survey.id}`, walk, '/auth/passkeys'],
    ...[`/media/${note.id}/content`, new URL(report.url).pathname],
  ];
  return { admin, path, keyedWrite, reads };
}
