import { dayInZone, shiftDay } from './calendar';
import { inspectionItem } from './checklist';
import { LIMITS } from './limits';
import type { Records } from './records/store';
import type { Action, Finding } from './records/types';
import { SEVERITIES, SEVERITY_LABELS, type Condition, type Priority, type Severity } from './vocabulary';

export interface Escalation {
  condition: Condition;
  priority: Priority;
  dueInDays: number;
}

/** What a finding sets off by itself. Low and medium findings change nothing. */
export const ESCALATIONS: Partial<Record<Severity, Escalation>> = {
  high: { condition: 'poor', priority: 'normal', dueInDays: 7 },
  critical: { condition: 'failed', priority: 'urgent', dueInDays: 0 },
};

export function isMoreSevere(severity: Severity, than: Severity): boolean {
  return SEVERITIES.indexOf(severity) > SEVERITIES.indexOf(than);
}

/** A finding in one line: the start of its note, else its checklist topic, else its severity. */
export function findingHeadline({ note, itemCode, severity }: Finding): string {
  return (
    note.split('\n')[0]?.trim() || inspectionItem(itemCode)?.topic || `${SEVERITY_LABELS[severity]} finding`
  );
}

const TITLE_CHARACTERS = LIMITS.nameCharacters / 2;

/** The action that a finding calls for: made by itself for a serious one, and offered in the form for any. */
export function actionForFinding(
  records: Records,
  finding: Finding,
  raisedAt: string,
): Pick<Action, 'title' | 'description' | 'priority' | 'dueOn' | 'evidenceRequired'> {
  const escalation = ESCALATIONS[finding.severity];
  const code = finding.assetId && records.get('asset', finding.assetId)?.code;
  const title = Array.from(code ? `${code}: ${findingHeadline(finding)}` : findingHeadline(finding));
  const today = dayInZone(raisedAt, records.get('circuit', finding.circuitId)?.timeZone ?? 'UTC');
  return {
    title:
      title.length > TITLE_CHARACTERS ? `${title.slice(0, TITLE_CHARACTERS - 1).join('')}…` : title.join(''),
    description: finding.note,
    priority: escalation?.priority ?? 'low',
    dueOn: escalation ? shiftDay(today, escalation.dueInDays) : null,
    evidenceRequired: Boolean(escalation),
  };
}
