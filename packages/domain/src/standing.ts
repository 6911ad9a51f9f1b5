import type { ConditionEntry, Standing, Timestamp } from './records/types';
import { CONDITION_RANK, type Condition } from './vocabulary';

/** How condition entries add up to an asset's condition. */

type Observation = Pick<ConditionEntry, 'id' | 'from' | 'to' | 'found' | 'cause' | 'observedAt'>;

export function isWorse(condition: Condition, than: Condition): boolean {
  return CONDITION_RANK[condition] > CONDITION_RANK[than];
}

export function worseOf(a: Condition, b: Condition): Condition {
  return isWorse(b, a) ? b : a;
}

export function laterOf(a: Timestamp | null, b: Timestamp): Timestamp {
  return a !== null && a > b ? a : b;
}

/** Entering an asset observes nothing, so its first entry supersedes nothing and is no check. */
export function firstStanding({ id, to, observedAt }: Observation): Standing {
  return {
    condition: to ?? 'good',
    conditionSince: observedAt,
    conditionObservedAt: null,
    conditionEntryId: id,
    lastCheckedAt: null,
  };
}

/** A worsening always applies. An improvement yields to a later observation. */
export function isSuperseded(
  standing: Standing,
  { to, observedAt }: Pick<Observation, 'to' | 'observedAt'>,
): boolean {
  return to !== null && isWorse(standing.condition, to) && observedAt < (standing.conditionObservedAt ?? '');
}

/** These stay reports of damage when an earlier mistake is undone, and the asset turns out to have been worse. */
function onlyWorsens({ cause, from, to }: Observation): boolean {
  return cause === 'finding' || (cause === 'import' && from !== null && to !== null && isWorse(to, from));
}

export function standingAfter(standing: Standing, entry: Observation): Standing {
  const { condition, conditionSince, conditionObservedAt, conditionEntryId } = standing;
  // A spreadsheet says nothing of when somebody last looked.
  const lastCheckedAt =
    entry.cause === 'import' ? standing.lastCheckedAt : laterOf(standing.lastCheckedAt, entry.observedAt);
  if (entry.to === null || isSuperseded(standing, entry)) {
    return { condition, conditionSince, conditionObservedAt, conditionEntryId, lastCheckedAt };
  }
  const next = onlyWorsens(entry) ? worseOf(condition, entry.found ?? entry.to) : entry.to;
  return {
    condition: next,
    conditionSince: next === condition ? conditionSince : entry.observedAt,
    conditionObservedAt: laterOf(conditionObservedAt, entry.observedAt),
    conditionEntryId: entry.id,
    lastCheckedAt,
  };
}

export function inRecordedOrder<Event extends { revision: number }>(events: readonly Event[]): Event[] {
  return [...events].sort((a, b) => a.revision - b.revision);
}

/** One asset's standing after each of its entries, had its mistaken ones, and `mistakeId` too, never been made. */
export function standingsOver(entries: readonly ConditionEntry[], mistakeId?: string): Standing[] {
  const mistakes = new Set([mistakeId, ...entries.map(({ corrects }) => corrects)]);
  const standings: Standing[] = [];
  for (const entry of inRecordedOrder(entries)) {
    if (entry.corrects || mistakes.has(entry.id)) continue;
    const last = standings.at(-1);
    // A superseded entry never improves, and is then only a check. Damage that a mistake held back does count.
    const yields = entry.superseded && last && entry.to && isWorse(last.condition, entry.to);
    const observation = yields ? { ...entry, to: null } : entry;
    standings.push(last ? standingAfter(last, observation) : firstStanding(observation));
  }
  return standings;
}

/** Why this entry cannot be corrected, or null where it can. `entries` are all of its asset's. */
export function correctionBar(entry: ConditionEntry, entries: readonly ConditionEntry[]): string | null {
  if (entry.revision === 1) return "An asset's first entry cannot be corrected. Set its condition instead.";
  if (entry.corrects) return 'A correction cannot be corrected. Set the condition instead.';
  if (entry.superseded) return 'This entry never applied, so there is nothing to correct.';
  return entries.some(({ corrects }) => corrects === entry.id)
    ? 'This entry has been corrected already.'
    : null;
}
