import { randomUUID } from 'node:crypto';
import type { Route } from '../src/routes/route';
import { PLACE, type StaffedCircuit } from './circuit';
import type { clientOf } from './client';

export const ROLES = ['admin', 'inspector', 'assignee', 'viewer'] as const;
type Role = (typeof ROLES)[number];

/** A request that succeeds for those who may make it. `params` fill the path, apart from `circuitId`. */
export interface Sample {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: any;
}

export interface RouteCase {
  /** Written from the table of roles, and not from the route's own declaration. */
  may: readonly Role[];
  prepare(ring: StaffedCircuit): Promise<Sample> | Sample;
}

const ALL = ROLES;
const ADMIN = ['admin'] as const;
const INSPECTORS = ['admin', 'inspector'] as const;

const CONTENT = Buffer.from('Delivery note');
const SURVEY = { surveyedOn: '2026-05-01', provider: 'Synthetic' };
const RANGE = { from: '2026-05-01', to: '2026-05-31' };
const GRIP_FILE = Buffer.from('distance_m,lat,lng,mu\n0,52.07,-1.01,0.4\n60,52.0705,-1.01,0.7');

const unique = () => randomUUID().slice(0, 8);
const idOf = async (made: Promise<any>): Promise<string> => (await made).id;

// The Inspector is the author of walks and findings, the Assignee holds the actions, and the Viewer logs incidents.
const asset = (ring: StaffedCircuit) => idOf(ring.addAsset());
const sector = ({ admin, path }: StaffedCircuit) =>
  idOf(admin.post(`${path}/sectors`, { name: unique(), startM: 5, endM: 9 }));
const member = ({ admin, path }: StaffedCircuit) =>
  idOf(admin.post(`${path}/members`, { email: `${unique()}@example.test`, role: 'viewer' }));
const walk = ({ inspector, path }: StaffedCircuit) => idOf(inspector.post(`${path}/walks`, {}));
const finding = ({ inspector, path }: StaffedCircuit) =>
  idOf(inspector.post(`${path}/findings`, { severity: 'low', ...PLACE }));
const action = ({ admin, assignee, path }: StaffedCircuit) =>
  idOf(admin.post(`${path}/actions`, { title: 'Restack', assigneeId: assignee.id }));
const incidentFields = (ring: StaffedCircuit) => ({
  occurredAt: '2026-05-01T12:00:00Z',
  sectorId: ring.sector.id,
  type: 'debris',
  ...PLACE,
});
const incident = (ring: StaffedCircuit) =>
  idOf(ring.viewer.post(`${ring.path}/incidents`, incidentFields(ring)));
const mediaFields = ({ id }: StaffedCircuit) => ({
  circuitId: id,
  kind: 'file',
  mime: 'text/plain',
  sizeBytes: CONTENT.length,
});
const media = (ring: StaffedCircuit) => idOf(ring.assignee.post('/media', mediaFields(ring)));

const plain = (may: readonly Role[], body?: (ring: StaffedCircuit) => unknown): RouteCase => ({
  may,
  prepare: async (ring) => ({ body: await body?.(ring) }),
});

/** A route whose path names one record. */
const on = (
  name: string,
  make: (ring: StaffedCircuit) => Promise<string>,
  may: readonly Role[],
  body?: (ring: StaffedCircuit) => unknown,
): RouteCase => ({
  may,
  prepare: async (ring) => ({ params: { [name]: await make(ring) }, body: await body?.(ring) }),
});

async function archivedAsset(ring: StaffedCircuit) {
  return idOf(ring.admin.delete(`${ring.path}/assets/${await asset(ring)}`));
}

async function uploadedMedia(ring: StaffedCircuit) {
  return idOf(ring.assignee.put(`/media/${await media(ring)}/content`, CONTENT));
}

const survey = ({ admin, path }: StaffedCircuit) =>
  idOf(admin.post(`${path}/grip?${new URLSearchParams(SURVEY)}`, GRIP_FILE));
const report = ({ admin, path }: StaffedCircuit) => idOf(admin.post(`${path}/exports`, RANGE));

let outlines = 0;
/** A triangle of about the lap's length, never the same twice. */
function outlineFile() {
  const coordinates = [
    [0, 0],
    [0.015, 0],
    [0.007 + ++outlines / 1e5, 0.013],
    [0, 0],
  ];
  return Buffer.from(JSON.stringify({ type: 'LineString', coordinates }));
}

async function entry(ring: StaffedCircuit) {
  return idOf(
    ring.inspector.post(`${ring.path}/assets/${await asset(ring)}/conditions`, { condition: 'poor' }),
  );
}

/** One for each route of a circuit. `C` stands for `/circuits/:circuitId`. */
export const ROUTE_CASES: Record<string, RouteCase> = {
  'GET C': plain(ALL),
  'PATCH C': plain(ADMIN, () => ({ name: unique() })),
  'GET C/audit': plain(ALL),
  'GET C/changes': plain(ALL),

  'GET C/members': plain(ALL),
  'GET C/members/:memberId': on('memberId', member, ALL),
  'POST C/members': plain(ADMIN, () => ({ email: `${unique()}@example.test`, role: 'admin' })),
  'PATCH C/members/:memberId': on('memberId', member, ADMIN, () => ({ role: 'admin' })),
  'DELETE C/members/:memberId': on('memberId', member, ADMIN),

  'GET C/sectors': plain(ALL),
  'GET C/sectors/:sectorId': on('sectorId', sector, ALL),
  'POST C/sectors': plain(ADMIN, () => ({ name: unique(), startM: 10, endM: 20 })),
  'PATCH C/sectors/:sectorId': on('sectorId', sector, ADMIN, () => ({ name: unique() })),
  'PUT C/sectors/order': plain(ADMIN, async (ring) => ({ sectorIds: [await sector(ring)] })),
  'DELETE C/sectors/:sectorId': on('sectorId', sector, ADMIN),

  'GET C/assets': plain(ALL),
  'GET C/assets/:assetId': on('assetId', asset, ALL),
  'GET C/assets/:assetId/conditions': on('assetId', asset, ALL),
  'POST C/assets': plain(ADMIN, async (ring) => ring.assetFields({ mediaIds: [await media(ring)] })),
  'PATCH C/assets/:assetId': on('assetId', asset, ADMIN, async (ring) => ({
    sectorId: await sector(ring),
    mediaIds: [await media(ring)],
  })),
  'DELETE C/assets/:assetId': on('assetId', asset, ADMIN),
  'POST C/assets/:assetId/restore': on('assetId', archivedAsset, ADMIN),
  'POST C/assets/bulk': plain(ADMIN, async (ring) => ({
    assetIds: [await asset(ring)],
    change: { kind: 'move', sectorId: await sector(ring) },
  })),
  'POST C/assets/:assetId/conditions': on('assetId', asset, INSPECTORS, () => ({ condition: 'failed' })),
  'POST C/assets/:assetId/checks': on('assetId', asset, INSPECTORS),
  'POST C/corrections': plain(INSPECTORS, async (ring) => ({ entryIds: [await entry(ring)] })),

  'GET C/findings': plain(ALL),
  'GET C/findings/:findingId': on('findingId', finding, ALL),
  'POST C/findings': plain(INSPECTORS, async (ring) => ({
    severity: 'high',
    ...PLACE,
    assetId: await asset(ring),
    walkId: await walk(ring),
    incidentId: await incident(ring),
    mediaIds: [await media(ring)],
  })),
  'PATCH C/findings/:findingId': on('findingId', finding, INSPECTORS, async (ring) => ({
    assetId: await asset(ring),
    mediaIds: [await media(ring)],
  })),

  'GET C/walks': plain(ALL),
  'GET C/walks/:walkId': on('walkId', walk, INSPECTORS),
  'POST C/walks': plain(INSPECTORS),
  'PATCH C/walks/:walkId': on('walkId', walk, INSPECTORS, () => ({ endedAt: '2026-05-01T12:00:00Z' })),
  'POST C/walks/:walkId/route': on('walkId', walk, INSPECTORS, () => ({
    points: [{ ...PLACE, t: '2026-05-01T12:00:00Z' }],
  })),
  'POST C/walks/:walkId/checklist': on('walkId', walk, INSPECTORS, (ring) => ({
    sectorId: ring.sector.id,
    results: { surface: 'pass' },
  })),
  'POST C/walks/:walkId/publish': on('walkId', walk, INSPECTORS),
  'DELETE C/walks/:walkId': on('walkId', walk, INSPECTORS),

  'GET C/actions': plain(ALL),
  'GET C/actions/:actionId': on('actionId', action, ALL),
  'POST C/actions': plain(INSPECTORS, async (ring) => ({
    title: 'Sweep',
    assigneeId: ring.assignee.id,
    assetId: await asset(ring),
    findingId: await finding(ring),
    origin: 'incident',
    originId: await incident(ring),
  })),
  'PATCH C/actions/:actionId': on('actionId', action, ['admin', 'assignee'], async (ring) => ({
    assigneeId: ring.assignee.id,
    evidenceMediaIds: [await media(ring)],
  })),
  'POST /actions/:actionId/transition': on('actionId', action, ['admin', 'assignee'], () => ({
    expected: 'open',
    to: 'accepted',
  })),

  'GET C/incidents': plain(ALL),
  'GET C/incidents/:incidentId': on('incidentId', incident, ALL),
  'POST C/incidents': plain(ALL, async (ring) => ({
    ...incidentFields(ring),
    damagedAssetIds: [await asset(ring)],
    mediaIds: [await media(ring)],
  })),
  'PATCH C/incidents/:incidentId': on('incidentId', incident, ['admin', 'viewer'], async (ring) => ({
    sectorId: await sector(ring),
    damagedAssetIds: [await asset(ring)],
    mediaIds: [await media(ring)],
  })),

  'PUT C/outline': plain(ADMIN, outlineFile),
  'POST C/assets/import': plain(ADMIN, () => Buffer.from(`code,type,sector\n${unique()},kerb,T1`)),
  'GET C/assets/export': plain(ADMIN),
  'GET C/grip': plain(ALL),
  'GET C/grip/:surveyId': on('surveyId', survey, ALL),
  'POST C/grip': { may: ADMIN, prepare: () => ({ query: SURVEY, body: GRIP_FILE }) },
  'GET C/exports': plain(ADMIN),
  'POST C/exports': plain(ADMIN, () => RANGE),
  'DELETE C/exports/:reportId': on('reportId', report, ADMIN),

  'GET /media/:mediaId': on('mediaId', media, ALL),
  'PUT /media/:mediaId/content': on('mediaId', media, ['admin', 'assignee'], () => CONTENT),
  'GET /media/:mediaId/content': on('mediaId', uploadedMedia, ALL),
  'POST /media': plain(ALL, mediaFields),
  'DELETE /media/:mediaId': on('mediaId', media, ['admin', 'assignee']),
};

export const nameOf = ({ method, path }: Route) => `${method} ${path.replace('/circuits/:circuitId', 'C')}`;

export function sendSample(
  client: ReturnType<typeof clientOf>,
  route: Route,
  circuitId: string,
  { params, query, body }: Sample,
  headers?: Record<string, string>,
) {
  const values: Record<string, string> = { circuitId, ...params };
  const path = route.path.replace(/:(\w+)/g, (_, name) => values[name] ?? randomUUID());
  return client.send(route.method, `${path}?${new URLSearchParams(query)}`, body, headers);
}
