/** The fixed lists, each key with the words that people see. Key order is the order of display. */
function keysOf<Key extends string>(labels: Record<Key, string>): [Key, ...Key[]] {
  return Object.keys(labels) as [Key, ...Key[]];
}

export const ROLE_LABELS = { admin: 'Admin', inspector: 'Inspector', assignee: 'Assignee', viewer: 'Viewer' };
export const ROLES = keysOf(ROLE_LABELS);
export type Role = (typeof ROLES)[number];

export const ASSET_TYPE_LABELS = {
  barrier_armco: 'Armco',
  barrier_tecpro: 'Tecpro',
  tyre_wall: 'Tyre wall',
  fence: 'Fence',
  kerb: 'Kerb',
  light_panel: 'Light panel',
  marshal_post: 'Marshal post',
  drain: 'Drain',
  surface_patch: 'Surface patch',
  other: 'Other',
};
export const ASSET_TYPES = keysOf(ASSET_TYPE_LABELS);
export type AssetType = (typeof ASSET_TYPES)[number];

export const CONDITION_LABELS = { good: 'Good', monitor: 'Monitor', poor: 'Poor', failed: 'Failed' };
export const CONDITIONS = keysOf(CONDITION_LABELS);
export type Condition = (typeof CONDITIONS)[number];
/** Higher is worse. */
export const CONDITION_RANK: Record<Condition, number> = { good: 0, monitor: 1, poor: 2, failed: 3 };

export const ASSET_SORT_LABELS = {
  worst: 'Worst first',
  lap: 'Lap order',
  code: 'Code',
  nearest: 'Nearest to me',
};
export const ASSET_SORTS = keysOf(ASSET_SORT_LABELS);
export type AssetSort = (typeof ASSET_SORTS)[number];

export type ConditionCause = 'created' | 'manual' | 'check' | 'finding' | 'repair' | 'import';

export const SEVERITY_LABELS = { low: 'Low', medium: 'Medium', high: 'High', critical: 'Critical' };
export const SEVERITIES = keysOf(SEVERITY_LABELS);
export type Severity = (typeof SEVERITIES)[number];

export const ORIGIN_LABELS = { walk: 'Walk', incident: 'Incident', grip: 'Grip', manual: 'Manual' };
export const ORIGINS = keysOf(ORIGIN_LABELS);
export type Origin = (typeof ORIGINS)[number];

export const PRIORITY_LABELS = { low: 'Low', normal: 'Normal', urgent: 'Urgent' };
export const PRIORITIES = keysOf(PRIORITY_LABELS);
export type Priority = (typeof PRIORITIES)[number];

export const ACTION_STATUS_LABELS = {
  open: 'Open',
  accepted: 'Accepted',
  in_progress: 'In progress',
  completed: 'Completed',
  verified: 'Verified',
  declined: 'Declined',
};
export const ACTION_STATUSES = keysOf(ACTION_STATUS_LABELS);
export type ActionStatus = (typeof ACTION_STATUSES)[number];

export const INCIDENT_TYPE_LABELS = {
  collision: 'Collision',
  barrier_impact: 'Barrier impact',
  off_track: 'Off track',
  fire: 'Fire',
  fluid_spill: 'Fluid spill',
  debris: 'Debris',
  other: 'Other',
};
export const INCIDENT_TYPES = keysOf(INCIDENT_TYPE_LABELS);
export type IncidentType = (typeof INCIDENT_TYPES)[number];

export const CHECK_RESULT_LABELS = { pass: 'Pass', fail: 'Fail', na: 'N/A' };
export const CHECK_RESULTS = keysOf(CHECK_RESULT_LABELS);
export type CheckResult = (typeof CHECK_RESULTS)[number];

export const MEDIUM_LABELS = { photo: 'Photo', video: 'Video', audio: 'Audio', file: 'File' };
export const MEDIUMS = keysOf(MEDIUM_LABELS);
export type Medium = (typeof MEDIUMS)[number];

export const GRIP_BAND_LABELS = { good: 'Good', monitor: 'Monitor', poor: 'Poor', no_data: 'No data' };
export type GripBand = keyof typeof GRIP_BAND_LABELS;
