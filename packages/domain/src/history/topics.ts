import { isOpenAction } from '../permissions';
import type { TimelineEvent } from './timeline';

export const TIMELINE_TOPIC_LABELS = {
  condition: 'Condition',
  check: 'Checks',
  finding: 'Findings',
  action: 'Actions',
  incident: 'Incidents',
  edit: 'Edits',
};
export type TimelineTopic = keyof typeof TIMELINE_TOPIC_LABELS;

/** The filters under which an event shows. */
export function topicsOf(event: TimelineEvent): TimelineTopic[] {
  if (event.kind === 'step') return ['action'];
  if (event.kind !== 'entry' && event.kind !== 'finding') return [event.kind];
  const topics: TimelineTopic[] = [];
  if (event.kind === 'entry')
    topics.push((event.mistake ?? event.entry).cause === 'check' ? 'check' : 'condition');
  if (event.finding) topics.push('finding');
  if (event.actions.length > 0) topics.push('action');
  return topics;
}

const SUMMARY_LENGTH = 4;

function holdsOpenAction(event: TimelineEvent): boolean {
  return event.kind === 'action'
    ? isOpenAction(event.action)
    : 'actions' in event && event.actions.some(isOpenAction);
}

/** The latest few events that matter. The cause of the present condition, and all open work, are in it however old. */
export function timelineSummary(events: readonly TimelineEvent[]): TimelineEvent[] {
  const notable = events.filter(
    (event) => event.kind !== 'step' && event.kind !== 'edit' && !topicsOf(event).includes('check'),
  );
  const cause = notable.find(
    (event) =>
      event.kind === 'entry' &&
      event.entry.from !== event.entry.to &&
      !event.entry.superseded &&
      !event.correction &&
      !event.mistake,
  );
  return notable.filter(
    (event, index) => index < SUMMARY_LENGTH || event === cause || holdsOpenAction(event),
  );
}
