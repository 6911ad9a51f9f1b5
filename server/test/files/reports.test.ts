import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, dayInZone } from '@racetrack/domain';
import { afterEach, expect, test, vi } from 'vitest';
import { circuitsOnOneServer, lines, TEST_TRACK } from './ring';

const newCircuit = circuitsOnOneServer();
const PLACE = TEST_TRACK.positionAt(400, 'right');
const ALWAYS = { from: '2000-01-01', to: '2100-01-01' };
const HOSTILE = '=1+1 <script>alert("x")</script>';

afterEach(() => void vi.useRealTimers());

async function reportOn(circuit: Awaited<ReturnType<typeof newCircuit>>, range = ALWAYS) {
  const report = await circuit.admin.post(`${circuit.path}/exports`, range);
  const open = (file = '') => circuit.server.nobody.send('GET', report.url + file);
  return {
    ...report,
    open,
    rowsOf: async (name: string) => (await open(`/${name}.csv`)).text.trim().split('\r\n').slice(1),
  };
}

test('a report tells the whole story, keeps text as text, and stays as it was made', async () => {
  const circuit = await newCircuit({ name: 'Ring <b>' });
  const { admin, path } = circuit;
  await circuit.importRegister(lines('code,type,sector', 'TW-1,tyre_wall,T1'));
  const { id: assetId, sectorId } = await circuit.asset('TW-1');
  const walk = await admin.post(`${path}/walks`, {});
  await admin.post(`${path}/findings`, {
    ...PLACE,
    severity: 'critical',
    note: HOSTILE,
    assetId,
    walkId: walk.id,
  });
  await admin.post(`${path}/walks/${walk.id}/publish`, {});
  await admin.post(`${path}/incidents`, {
    ...PLACE,
    occurredAt: '2026-06-01T12:00:00Z',
    session: 'Race 1',
    sectorId,
    type: 'fire',
    cars: 1,
    description: 'Brake fire',
    damagedAssetIds: [assetId],
  });
  await circuit.sendSurvey(lines('distance_m,lat,lng,mu', '60,52,-1,0.4'));

  const report = await reportOn(circuit);
  await admin.patch(`${path}/assets/${assetId}`, { condition: 'good', conditionNote: 'Afterwards' });
  const page = await report.open();
  expect(page.headers.get('content-type')).toContain('text/html');
  expect(page.headers.get('content-security-policy')).toContain("default-src 'none'");
  expect(page.headers.get('cache-control')).toBe('no-store');
  expect(page.text).toContain('=1+1 &#60;script&#62;');
  expect(page.text).not.toMatch(/<script|Ring <b>|Afterwards/);

  expect(await report.rowsOf('condition-changes')).toEqual([
    expect.stringContaining(`TW-1,Tyre wall,T1,Good,Failed,Finding,admin@example.test,"'=1+1 <script>`),
  ]);
  expect(await report.rowsOf('condition-checks')).toEqual([expect.stringContaining('Register import')]);
  expect(await report.rowsOf('walks')).toEqual([expect.stringContaining(walk.id)]);
  expect(await report.rowsOf('findings')).toEqual([expect.stringContaining('Critical,TW-1')]);
  expect(await report.rowsOf('actions')).toEqual([expect.stringContaining('Walk,TW-1,Urgent')]);
  expect(await report.rowsOf('incidents')).toEqual([
    expect.stringContaining('2026-06-01 13:00,Race 1,T1,Fire,1,TW-1'),
  ]);
  expect(await report.rowsOf('grip-surveys')).toEqual([expect.stringContaining('50–100 m: 0.4, poor')]);
  expect((await report.rowsOf('audit-trail')).join()).toContain(
    'finding.report,asset TW-1,condition: good → failed',
  );
  const linked = Array.from(page.text.matchAll(/href="(\/reports\/[^"]+)"/g), ([, href]) => href!);
  expect(linked).toHaveLength(8);
  for (const href of linked)
    expect((await circuit.server.nobody.send('GET', href)).headers.get('content-type')).toContain('text/csv');
});

test('a draft walk is left out, and its findings are in', async () => {
  const circuit = await newCircuit();
  const walk = await circuit.admin.post(`${circuit.path}/walks`, {});
  await circuit.admin.post(`${circuit.path}/findings`, {
    ...PLACE,
    severity: 'low',
    note: 'Weeds',
    walkId: walk.id,
  });
  const report = await reportOn(circuit);
  expect(await report.rowsOf('walks')).toEqual([]);
  expect(await report.rowsOf('findings')).toEqual([expect.stringContaining('Weeds')]);
  expect((await report.rowsOf('audit-trail')).join()).not.toContain('walk.start');
});

test('a finding that was lowered says what it was', async () => {
  const circuit = await newCircuit();
  const { id } = await circuit.admin.post(`${circuit.path}/findings`, { ...PLACE, severity: 'critical' });
  await circuit.admin.patch(`${circuit.path}/findings/${id}`, { severity: 'low' });
  expect(await (await reportOn(circuit)).rowsOf('findings')).toEqual([
    expect.stringContaining('Low (lowered from Critical)'),
  ]);
});

test("a range is in the circuit's days", async () => {
  const circuit = await newCircuit({ timeZone: 'Pacific/Auckland' });
  const [{ id: sectorId }] = await circuit.admin.list(`${circuit.path}/sectors`);
  for (const time of ['02-28T23:30', '03-01T00:00', '03-02T23:30', '03-03T00:00']) {
    const occurredAt = `2026-${time}:00+13:00`;
    await circuit.admin.post(`${circuit.path}/incidents`, {
      ...PLACE,
      occurredAt,
      session: 'Test',
      sectorId,
      type: 'debris',
      cars: 0,
      description: 'Debris',
    });
  }
  const report = await reportOn(circuit, { from: '2026-03-01', to: '2026-03-02' });
  expect((await report.rowsOf('incidents')).map((row: string) => row.slice(0, 16))).toEqual([
    '2026-03-01 00:00',
    '2026-03-02 23:30',
  ]);
  expect(await report.rowsOf('audit-trail')).toEqual([]);
});

test('a long audit trail is whole in its file, and the page says that it shows a part', async () => {
  const circuit = await newCircuit();
  await circuit.importRegister(
    lines('code,type,sector', ...Array.from({ length: 1200 }, (_, n) => `A-${n},fence,T1`)),
  );
  const today = dayInZone(Date.now(), 'Europe/London');
  const entries = await circuit.auditLength();
  const report = await reportOn(circuit, { from: '2000-01-01', to: today });
  expect(await report.rowsOf('audit-trail')).toHaveLength(entries);
  expect((await report.open()).text).toContain('This page lists the first 300');
});

test('a link ends when it is revoked or after 30 days, and reaches no other file', async () => {
  const circuit = await newCircuit();
  const [revoked, lapsing] = [await reportOn(circuit), await reportOn(circuit)];
  expect(lapsing.url).toMatch(/\/reports\/[\w-]{32}$/);
  await circuit.admin.delete(`${circuit.path}/exports/${revoked.id}`);
  const statuses = async (report: typeof revoked) => [
    (await report.open()).status,
    (await report.open('/actions.csv')).status,
  ];
  expect([await statuses(revoked), await statuses(lapsing)]).toEqual([
    [404, 404],
    [200, 200],
  ]);
  for (const file of ['/other.csv', `/..%2F${revoked.id}%2Factions.csv`, 'x'])
    expect((await lapsing.open(file)).status).toBe(404);
  expect(JSON.stringify(await circuit.admin.list(`${circuit.path}/audit`))).not.toContain(lapsing.secret);

  expect(Date.parse(lapsing.expiresAt) - Date.parse(lapsing.createdAt)).toBe(30 * DAY_MS);
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(lapsing.expiresAt) });
  expect(await statuses(lapsing)).toEqual([404, 404]);
});

test('a repeated request makes one report, and a backward range none', async () => {
  const { admin, path, server } = await newCircuit();
  const send = () => admin.post(`${path}/exports`, ALWAYS, { 'Idempotency-Key': 'one report' });
  const folders = () => readdirSync(join(server.env.DATA_DIR!, 'reports'));
  const [first, stored] = [await send(), folders()];
  expect([await send(), folders()]).toEqual([first, stored]);
  const backward = await admin.send('POST', `${path}/exports`, { from: '2027-01-02', to: '2027-01-01' });
  expect(backward.body.error.fields).toEqual({ to: 'The last day must not be before the first.' });
  expect(await admin.list(`${path}/exports`)).toEqual([first]);
});
