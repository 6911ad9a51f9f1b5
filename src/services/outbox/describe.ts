import {
  ACTION_STATUS_LABELS,
  CONDITION_LABELS,
  counted,
  MEDIUM_LABELS,
  SEVERITY_LABELS,
  type CommandName,
  type InputOf,
} from '@racetrack/domain';
import type { QueuedWrite } from './queued-write';

type Titles = { [Name in CommandName]?: (input: InputOf<Name>, about: string | null) => string };

const lower = (label: string) => label.toLowerCase();
const on = (about: string | null) => (about ? ` on ${about}` : '');

/** Commands that a device never queues have no title. */
const TITLES: Titles = {
  'circuit.create': ({ name }) => `New circuit ${name}`,
  'circuit.update': (input) => ('outline' in input ? 'Outline of the circuit' : 'Details of the circuit'),
  'sector.create': ({ name }) => `New sector ${name}`,
  'sector.update': (_, about) => `Edit sector ${about}`,
  'sector.reorder': () => 'Order of the sectors',
  'sector.archive': (_, about) => `Archive sector ${about}`,
  'asset.create': ({ code }) => `New asset ${code}`,
  'asset.update': (_, about) => `Edit ${about}`,
  'asset.archive': (_, about) => `Archive ${about}`,
  'asset.restore': (_, about) => `Restore ${about}`,
  'asset.bulk': ({ assetIds }) => `Change ${counted(assetIds.length, 'asset')}`,
  'condition.set': ({ condition }, about) => `Set ${about} to ${lower(CONDITION_LABELS[condition])}`,
  'condition.check': (_, about) => `${about} checked, no change`,
  'condition.correct': ({ entryIds }) =>
    `Undo ${counted(entryIds.length, 'condition entry', 'condition entries')}`,
  'finding.report': ({ severity }, about) => `${SEVERITY_LABELS[severity]} finding${on(about)}`,
  'finding.update': () => 'Edit a finding',
  'action.create': ({ title }) => `New action “${title}”`,
  'action.update': ({ evidenceMediaIds }, about) =>
    `${evidenceMediaIds ? 'Evidence for' : 'Edit'} “${about}”`,
  'action.move': ({ to }, about) => `Mark “${about}” as ${lower(ACTION_STATUS_LABELS[to])}`,
  'walk.start': () => 'Start of a walk',
  'walk.update': () => 'Change to a walk',
  'walk.extendRoute': ({ points }) => `${counted(points.length, 'point')} of a walk's route`,
  'walk.answerChecklist': (_, about) => `Checklist for ${about}`,
  'walk.publish': () => 'Publish a walk',
  'walk.delete': () => 'Delete a draft walk',
  'incident.log': (_, about) => `Incident in ${about}`,
  'incident.update': () => 'Edit an incident',
  'media.create': ({ kind }) => MEDIUM_LABELS[kind],
  'media.delete': () => 'Delete a photo or file',
};

export function titleOf({ name, input, about }: QueuedWrite): string {
  return TITLES[name]?.(input as never, about) ?? 'A change';
}

const TEXT_FIELDS = {
  code: { label: 'Code', isLong: false },
  name: { label: 'Name', isLong: false },
  title: { label: 'Title', isLong: false },
  session: { label: 'Session', isLong: false },
  description: { label: 'Description', isLong: true },
  note: { label: 'Note', isLong: true },
  notes: { label: 'Notes', isLong: true },
  conditionNote: { label: 'Note on the condition', isLong: true },
  reason: { label: 'Reason', isLong: true },
};

export interface TypedText {
  field: string;
  label: string;
  isLong: boolean;
  text: string;
}

/** What the user typed into a write, which must stay readable whatever becomes of it. */
export function typedTextsOf(input: object): TypedText[] {
  return Object.entries(TEXT_FIELDS).flatMap(([field, look]) => {
    const text = (input as Record<string, unknown>)[field];
    return typeof text === 'string' && text ? [{ field, ...look, text }] : [];
  });
}
