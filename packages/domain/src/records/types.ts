import type {
  ActionStatus,
  AssetType,
  CheckResult,
  Condition,
  ConditionCause,
  GripBand,
  IncidentType,
  Medium,
  Origin,
  Priority,
  Role,
  Severity,
} from '../vocabulary';

/** ISO 8601 in UTC with milliseconds, so that timestamps compare as text. */
export type Timestamp = string;
/** `YYYY-MM-DD`. It belongs to no time zone and never shifts. */
export type CalendarDay = string;
export type LngLat = [lng: number, lat: number];

export interface LatLng {
  lat: number;
  lng: number;
}

export interface Account {
  id: string;
  email: string;
  name: string | null;
}

export interface Passkey {
  id: string;
  /** The kind of device on which it was made. */
  name: string;
  createdAt: Timestamp;
  lastUsedAt: Timestamp | null;
}

interface InCircuit {
  id: string;
  circuitId: string;
}

interface Authored {
  createdAt: Timestamp;
  createdBy: string;
}

export interface Circuit {
  id: string;
  name: string;
  country: string;
  lengthM: number;
  timeZone: string;
  centre: LatLng | null;
  /** From start/finish in the racing direction. The last point repeats the first. */
  outline: LngLat[] | null;
  isSample: boolean;
  createdAt: Timestamp;
}

export interface Member extends InCircuit {
  userId: string | null;
  email: string;
  name: string | null;
  role: Role;
  /** A removed member stays on record, so that history still shows their name. */
  status: 'invited' | 'active' | 'removed';
}

export interface Sector extends InCircuit {
  name: string;
  order: number;
  startM: number;
  endM: number;
  archivedAt: Timestamp | null;
}

/** The fields of an asset that people edit, and that its history tells about. */
export interface AssetDetails {
  type: AssetType;
  code: string;
  sectorId: string;
  lat: number | null;
  lng: number | null;
  installedOn: CalendarDay | null;
  notes: string;
  mediaIds: string[];
  archivedAt: Timestamp | null;
}

/** What an asset's condition entries add up to. */
export interface Standing {
  condition: Condition;
  conditionSince: Timestamp;
  /** The latest observation of the condition. An improvement observed before it is superseded. */
  conditionObservedAt: Timestamp | null;
  /** The entry that last set or confirmed the condition. */
  conditionEntryId: string;
  lastCheckedAt: Timestamp | null;
}

export interface Asset extends InCircuit, AssetDetails, Standing {
  /** Counts the asset's edits and condition entries, which gives them one order on every device. */
  revision: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  updatedBy: string;
}

interface AssetEvent extends InCircuit {
  assetId: string;
  revision: number;
  by: string;
  /** When it was recorded. */
  at: Timestamp;
}

export interface ConditionEntry extends AssetEvent {
  from: Condition | null;
  /** Null where the entry carries no condition: a check, or the correction of one. */
  to: Condition | null;
  cause: ConditionCause;
  note: string;
  observedAt: Timestamp;
  superseded: boolean;
  /** On a superseded entry, when the observation that stood was made. */
  laterObservedAt?: Timestamp;
  findingId?: string;
  /** What the finding alone called for, where the asset was worse already. */
  found?: Condition;
  actionId?: string;
  /** The mistaken entry that this one undoes. */
  corrects?: string;
}

/** Holds the old values only. The new ones are in the next edit, or on the asset. */
export interface AssetEdit extends AssetEvent {
  before: Partial<AssetDetails>;
}

export interface Finding extends InCircuit, Authored, LatLng {
  walkId: string | null;
  incidentId: string | null;
  assetId: string | null;
  itemCode: string | null;
  severity: Severity;
  /** The highest severity that it has had. Its effects are not applied twice. */
  peakSeverity: Severity;
  note: string;
  mediaIds: string[];
  observedAt: Timestamp;
}

export interface ActionStep {
  status: ActionStatus;
  by: string;
  at: Timestamp;
  /** When the step was recorded, where that was later. */
  recordedAt?: Timestamp;
  reason?: string;
}

export interface Action extends InCircuit, Authored {
  title: string;
  description: string;
  origin: Origin;
  originId: string | null;
  findingId: string | null;
  assetId: string | null;
  assigneeId: string | null;
  priority: Priority;
  dueOn: CalendarDay | null;
  evidenceRequired: boolean;
  evidenceMediaIds: string[];
  status: ActionStatus;
  declineReason: string | null;
  history: ActionStep[];
  /** The stretch of the lap that a grip action concerns. */
  startM: number | null;
  endM: number | null;
}

export interface Walk extends InCircuit {
  inspectorId: string;
  startedAt: Timestamp;
  endedAt: Timestamp | null;
  status: 'draft' | 'published';
  publishedAt: Timestamp | null;
  checklistVersion: number;
}

export interface RoutePoint extends LatLng {
  t: Timestamp;
}

/** A route is stored in legs, so that adding points never rewrites the earlier ones. */
export interface RouteLeg extends InCircuit {
  walkId: string;
  points: RoutePoint[];
}

/** One walk's answers in one sector, by item code. An item with no answer is not a pass. */
export interface SectorCheck extends InCircuit {
  walkId: string;
  sectorId: string;
  results: Record<string, CheckResult>;
}

export interface Incident extends InCircuit, Authored, LatLng {
  occurredAt: Timestamp;
  session: string;
  sectorId: string;
  type: IncidentType;
  cars: number;
  description: string;
  damagedAssetIds: string[];
  mediaIds: string[];
  status: 'open' | 'closed';
}

export interface GripPoint extends LatLng {
  distanceM: number;
  mu: number;
}

export interface GripSegment {
  startM: number;
  endM: number;
  mu: number | null;
  minMu: number | null;
  band: GripBand;
  /** A few of its readings' positions, enough to draw it. */
  path: LngLat[];
}

export interface GripSurvey extends InCircuit, Authored {
  surveyedOn: CalendarDay;
  provider: string;
  pointCount: number;
  segments: GripSegment[];
}

/** A survey's raw readings. They stay on the server. */
export interface GripReadings extends InCircuit {
  surveyId: string;
  points: GripPoint[];
}

export type MediaOwner = { entity: 'asset' | 'finding' | 'action' | 'incident'; id: string };

export interface Media extends InCircuit, Authored {
  kind: Medium;
  name: string | null;
  storagePath: string;
  mime: string;
  sizeBytes: number;
  uploadState: 'pending' | 'uploaded' | 'failed';
  owner: MediaOwner | null;
}

export interface Report extends InCircuit, Authored {
  from: CalendarDay;
  to: CalendarDay;
  /** The unguessable part of its link. Only Admins receive report records. */
  secret: string;
  expiresAt: Timestamp;
  revokedAt: Timestamp | null;
}

export interface RecordOf {
  circuit: Circuit;
  member: Member;
  sector: Sector;
  asset: Asset;
  conditionEntry: ConditionEntry;
  assetEdit: AssetEdit;
  finding: Finding;
  action: Action;
  walk: Walk;
  routeLeg: RouteLeg;
  sectorCheck: SectorCheck;
  incident: Incident;
  gripSurvey: GripSurvey;
  gripReadings: GripReadings;
  media: Media;
  report: Report;
}

export type Entity = keyof RecordOf;
export type AnyRecord = RecordOf[Entity];

/** A record's new state. Null deletes it. */
export interface RecordUpdate {
  entity: Entity;
  id: string;
  record: AnyRecord | null;
}

/** `before` is null for a new record, and is `record` itself where one is only sent out again. */
export interface Change extends RecordUpdate {
  before: AnyRecord | null;
}
