import { changedFields, valuesBefore } from './records/compare';
import type { Change, Entity, Timestamp } from './records/types';

export interface AuditedChange {
  entity: Entity;
  entityId: string;
  change: 'created' | 'updated' | 'deleted';
  /** The fields that changed, as they were and as they became. */
  old: Record<string, unknown> | null;
  new: Record<string, unknown> | null;
}

export interface AuditEntry extends AuditedChange {
  id: string;
  circuitId: string;
  seq: number;
  /** The name of the command, such as `finding.report`. */
  cause: string;
  by: string;
  at: Timestamp;
  observedAt: Timestamp;
}

/** Said elsewhere in the entry, mere bookkeeping, or a secret. */
const UNAUDITED_FIELDS = new Set([
  'id',
  'circuitId',
  'revision',
  'updatedAt',
  'updatedBy',
  'conditionEntryId',
  'conditionObservedAt',
  'secret',
]);

function audited(values: object): Record<string, unknown> {
  const kept: Record<string, unknown> = {};
  for (const field in values)
    if (!UNAUDITED_FIELDS.has(field)) kept[field] = (values as Record<string, unknown>)[field];
  return kept;
}

/** Null where the log has nothing to add: a record sent again, or one that only details another of the same write. */
export function auditOf({ entity, id: entityId, before, record }: Change): AuditedChange | null {
  if (before === record || entity === 'assetEdit' || entity === 'gripReadings') return null;
  if (!before || !record) {
    return {
      entity,
      entityId,
      change: record ? 'created' : 'deleted',
      old: before && audited(before),
      new: record && audited(record),
    };
  }
  const changed = audited(changedFields(before, record));
  if (Object.keys(changed).length === 0) return null;
  return {
    entity,
    entityId,
    change: 'updated',
    old: { ...valuesBefore<object>(before, changed) },
    new: changed,
  };
}
