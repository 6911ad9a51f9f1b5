import type { AuditEntry } from '../../audit';
import { maySee } from '../../permissions';
import { CSV_ONLY, tabulate, type ReportScope, type ReportSection } from './scope';

/** An outline or a route would overflow a spreadsheet's cell. */
const MOST_LISTED = 20;
/** Fields that give a record a name that people know it by. */
const NAMING_FIELDS = ['code', 'title', 'name', 'email', 'provider'];
/** Bookkeeping that the page leaves to the CSV file. */
const UNREAD_FIELD = /(Id|Ids|At|By|Since)$|^history$/;

/** Anyone may open a report, so it shows no more of walks than a Viewer sees. */
export function isReported(scope: ReportScope, { entity, entityId, at }: AuditEntry): boolean {
  const record = scope.records.get(entity, entityId) ?? null;
  return scope.holds(at) && (entity === 'report' || maySee(scope.records, 'viewer', entity, record));
}

function asJson(value: unknown): string {
  return JSON.stringify(value, (_, part: unknown) =>
    Array.isArray(part) && part.length > MOST_LISTED ? `${part.length} items` : part,
  );
}

function recordName(scope: ReportScope, { entity, entityId }: AuditEntry): string {
  const record = (scope.records.get(entity, entityId) ?? {}) as Record<string, string | null | undefined>;
  const name =
    NAMING_FIELDS.map((field) => record[field]).find(Boolean) ?? scope.code(record.assetId ?? null);
  return `${entity.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`)} ${name}`.trim();
}

function describeChange({ change, old, new: values }: AuditEntry): string {
  if (!old || !values) return change;
  const shown = (value: unknown): string => (typeof value === 'string' && value ? value : asJson(value));
  const fields = Object.keys(values);
  const read = fields.filter((field) => !UNREAD_FIELD.test(field));
  if (read.length === 0) return `changed ${fields.join(', ')}`;
  return read.map((field) => `${field}: ${shown(old[field])} → ${shown(values[field])}`).join('\n');
}

/** The section for these entries. The log can be long, so the server asks for it a part at a time. */
export function auditSection(scope: ReportScope, entries: readonly AuditEntry[]): ReportSection {
  return {
    name: 'audit-trail',
    title: 'Audit trail',
    about: 'Every change recorded in the range, newest first. The CSV file has all old and new values.',
    ...tabulate(entries, {
      'No.': ({ seq }) => seq,
      Recorded: ({ at }) => scope.moment(at),
      By: ({ by }) => scope.person(by),
      Cause: ({ cause }) => cause,
      Record: (entry) => recordName(scope, entry),
      Change: describeChange,
      [`${CSV_ONLY}Old values`]: ({ old }) => old && asJson(old),
      [`${CSV_ONLY}New values`]: (entry) => entry.new && asJson(entry.new),
      [`${CSV_ONLY}Recorded (UTC)`]: ({ at }) => at,
      [`${CSV_ONLY}Record id`]: ({ entityId }) => entityId,
    }),
  };
}
