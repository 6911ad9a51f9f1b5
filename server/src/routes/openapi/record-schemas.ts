import * as domain from '@racetrack/domain';
import * as z from 'zod';
import { count, describe, moment, text, uuid } from './parts';

const day = z.iso.date();
const number = z.number();
const ids = z.array(uuid);
export const condition = z.enum(domain.CONDITIONS);
const severity = z.enum(domain.SEVERITIES);
const actionStatus = z.enum(domain.ACTION_STATUSES);
const checkResult = z.enum(domain.CHECK_RESULTS);
export const role = z.enum(domain.ROLES);

const inCircuit = { id: uuid, circuitId: uuid };
const authored = { ...inCircuit, createdAt: moment, createdBy: uuid };
const position = { lat: number, lng: number };
const line = z.array(z.tuple([number, number])).describe('Positions as [lng, lat]');

export const account = describe<domain.Account>('Account', { id: uuid, email: text, name: text.nullable() });

const circuitFields = {
  id: uuid,
  name: text,
  country: text,
  lengthM: number,
  timeZone: text,
  centre: z.object(position).nullable(),
  outline: line.nullable(),
  isSample: z.boolean(),
  createdAt: moment,
};
export const circuit = describe<domain.CircuitView>('Circuit', {
  ...circuitFields,
  role,
  openActions: count,
  openIncidents: count,
});

export const member = describe<domain.Member>('Member', {
  ...inCircuit,
  userId: uuid.nullable(),
  email: text,
  name: text.nullable(),
  role,
  status: z.enum(['invited', 'active', 'removed']),
});

export const sector = describe<domain.Sector>('Sector', {
  ...inCircuit,
  name: text,
  order: count,
  startM: number,
  endM: number,
  archivedAt: moment.nullable(),
});

const assetDetails = {
  type: z.enum(domain.ASSET_TYPES),
  code: text,
  sectorId: uuid,
  lat: number.nullable(),
  lng: number.nullable(),
  installedOn: day.nullable(),
  notes: text,
  mediaIds: ids,
  archivedAt: moment.nullable(),
};
export const asset = describe<domain.Asset>('Asset', {
  ...inCircuit,
  ...assetDetails,
  condition,
  conditionSince: moment,
  conditionObservedAt: moment.nullable(),
  conditionEntryId: uuid,
  lastCheckedAt: moment.nullable(),
  revision: count,
  createdAt: moment,
  updatedAt: moment,
  updatedBy: uuid,
});

const assetEvent = { ...inCircuit, assetId: uuid, revision: count, by: uuid, at: moment };
export const conditionEntry = describe<domain.ConditionEntry>('ConditionEntry', {
  ...assetEvent,
  from: condition.nullable(),
  to: condition.nullable().describe('Null for a check that changed nothing'),
  cause: z.enum(['created', 'manual', 'check', 'finding', 'repair', 'import']),
  note: text,
  observedAt: moment,
  superseded: z.boolean().describe('An improvement that a later observation overruled'),
  laterObservedAt: moment.optional(),
  findingId: uuid.optional(),
  found: condition
    .optional()
    .describe('What the finding alone called for, where the asset was worse already'),
  actionId: uuid.optional(),
  corrects: uuid.optional(),
});

export const finding = describe<domain.Finding>('Finding', {
  ...authored,
  ...position,
  walkId: uuid.nullable(),
  incidentId: uuid.nullable(),
  assetId: uuid.nullable(),
  itemCode: text.nullable(),
  severity,
  peakSeverity: severity,
  note: text,
  mediaIds: ids,
  observedAt: moment,
});

export const action = describe<domain.Action>('Action', {
  ...authored,
  title: text,
  description: text,
  origin: z.enum(domain.ORIGINS),
  originId: uuid.nullable(),
  findingId: uuid.nullable(),
  assetId: uuid.nullable(),
  assigneeId: uuid.nullable(),
  priority: z.enum(domain.PRIORITIES),
  dueOn: day.nullable(),
  evidenceRequired: z.boolean(),
  evidenceMediaIds: ids,
  status: actionStatus,
  declineReason: text.nullable(),
  history: z.array(z.object({ status: actionStatus, by: uuid, at: moment, reason: text.optional() })),
  startM: number.nullable(),
  endM: number.nullable(),
});

const walkFields = {
  ...inCircuit,
  inspectorId: uuid,
  startedAt: moment,
  endedAt: moment.nullable(),
  status: z.enum(['draft', 'published']),
  publishedAt: moment.nullable(),
  checklistVersion: count,
};
const routePoints = z.array(z.object({ ...position, t: moment }));
export const storedWalk = describe<domain.Walk>('StoredWalk', walkFields);
export const walk = describe<domain.WalkView>('Walk', {
  ...walkFields,
  route: routePoints,
  checklist: z.array(z.object({ walkId: uuid, sectorId: uuid, itemCode: text, result: checkResult })),
});

export const sectorCheck = describe<domain.SectorCheck>('SectorCheck', {
  ...inCircuit,
  walkId: uuid,
  sectorId: uuid,
  results: z.record(text, checkResult),
});

export const incident = describe<domain.Incident>('Incident', {
  ...authored,
  ...position,
  occurredAt: moment,
  session: text,
  sectorId: uuid,
  type: z.enum(domain.INCIDENT_TYPES),
  cars: count,
  description: text,
  damagedAssetIds: ids,
  mediaIds: ids,
  status: z.enum(['open', 'closed']),
});

export const gripSurveyFields = {
  ...authored,
  surveyedOn: day,
  provider: text,
  pointCount: count,
  segments: z.array(
    z.object({
      startM: number,
      endM: number,
      mu: number.nullable(),
      minMu: number.nullable(),
      band: z.enum(Object.keys(domain.GRIP_BAND_LABELS) as domain.GripBand[]),
      path: line,
    }),
  ),
};
export const gripSurvey = describe<domain.GripSurvey>('GripSurvey', gripSurveyFields);

export const mediaFields = {
  ...authored,
  kind: z.enum(domain.MEDIUMS),
  name: text.nullable(),
  storagePath: text,
  mime: text,
  sizeBytes: count,
  uploadState: z.enum(['pending', 'uploaded', 'failed']),
  owner: z.object({ entity: z.enum(['asset', 'finding', 'action', 'incident']), id: uuid }).nullable(),
};
export const media = describe<domain.Media>('Media', mediaFields);

export const reportFields = {
  ...authored,
  from: day,
  to: day,
  secret: text,
  expiresAt: moment,
  revokedAt: moment.nullable(),
};

/** Each kind of record as `changes` and the live socket carry it. Grip readings never leave the server that way. */
export const STORED_RECORDS: {
  [E in Exclude<domain.Entity, 'gripReadings'>]: z.ZodType<domain.RecordOf[E]>;
} = {
  circuit: describe<domain.Circuit>('StoredCircuit', circuitFields),
  member,
  sector,
  asset,
  conditionEntry,
  assetEdit: describe<domain.AssetEdit>('AssetEdit', {
    ...assetEvent,
    before: z.object(assetDetails).partial(),
  }),
  finding,
  action,
  walk: storedWalk,
  routeLeg: describe<domain.RouteLeg>('RouteLeg', { ...inCircuit, walkId: uuid, points: routePoints }),
  sectorCheck,
  incident,
  gripSurvey,
  media,
  report: describe<domain.Report>('StoredReport', reportFields),
};
