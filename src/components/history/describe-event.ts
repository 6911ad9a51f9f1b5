import {
  CONDITION_LABELS,
  editSentences,
  INCIDENT_TYPE_LABELS,
  SEVERITY_LABELS,
  type ConditionEntry,
  type Records,
  type TimelineEvent,
  type Timestamp,
} from '@racetrack/domain';
import { stepWord } from '@/components/action/action-words';
import { showDay, showMoment } from '@/utils/format';

export interface EventWords {
  headline: string;
  cause?: string;
  by: string;
  /** When it happened, which can be before it was recorded. */
  at: Timestamp;
  /** What the person wrote. */
  note?: string;
  /** What a reader must know to take the event rightly. */
  caveats?: string[];
}

/** A shorter wait between seeing and recording is not worth a line. */
const NOTABLE_DELAY_MS = 5 * 60_000;

const CAUSES = {
  created: undefined,
  manual: 'Set by hand',
  check: undefined,
  finding: 'Finding',
  repair: 'Repair verified',
  import: 'Register import',
};

export function entryHeadline({ from, to, cause, corrects }: ConditionEntry): string {
  if (!to) return corrects ? 'Earlier entry withdrawn' : 'Checked, no change';
  if (!from) return `${cause === 'import' ? 'Imported' : 'Added'} as ${CONDITION_LABELS[to].toLowerCase()}`;
  return from === to
    ? `Still ${CONDITION_LABELS[to].toLowerCase()}`
    : `${CONDITION_LABELS[from]} → ${CONDITION_LABELS[to]}`;
}

function describeEntry(
  { entry, finding, correction, mistake }: TimelineEvent & { kind: 'entry' },
  timeZone: string,
): EventWords {
  const moment = (at: Timestamp): string => showMoment(at, timeZone);
  const caveats = [
    entry.laterObservedAt &&
      `Not applied: a later observation (${moment(entry.laterObservedAt)}) already stood when this one arrived.`,
    correction && `Marked as a mistake (${moment(correction.at)}).`,
    mistake && `Undoes “${entryHeadline(mistake)}” (${moment(mistake.observedAt)}).`,
    Date.parse(entry.at) - Date.parse(entry.observedAt) > NOTABLE_DELAY_MS &&
      `Reached the register later (${moment(entry.at)}).`,
  ];
  const ownCause = entry.corrects ? 'Correction' : entry.from ? CAUSES[entry.cause] : undefined;
  return {
    headline: entryHeadline(entry),
    cause: finding ? `${SEVERITY_LABELS[finding.severity]} finding` : ownCause,
    by: entry.by,
    at: entry.observedAt,
    note: entry.note,
    caveats: caveats.filter((caveat) => typeof caveat === 'string'),
  };
}

export function describeEvent(event: TimelineEvent, records: Records, timeZone: string): EventWords {
  switch (event.kind) {
    case 'entry':
      return describeEntry(event, timeZone);
    case 'finding':
      return {
        headline: `${SEVERITY_LABELS[event.finding.severity]} finding`,
        by: event.finding.createdBy,
        at: event.finding.observedAt,
      };
    case 'action':
      return { headline: 'Action created', by: event.action.createdBy, at: event.at };
    case 'step': {
      const { by, at, reason } = event.step;
      return { headline: `Action ${stepWord(event.action, event.step).toLowerCase()}`, by, at, note: reason };
    }
    case 'incident': {
      const { type, createdBy, occurredAt } = event.incident;
      return {
        headline: 'Damaged in an incident',
        cause: INCIDENT_TYPE_LABELS[type],
        by: createdBy,
        at: occurredAt,
      };
    }
    case 'edit':
      return {
        headline: editSentences(records, event, showDay).join('\n') || 'Edited',
        by: event.edit.by,
        at: event.at,
      };
  }
}
