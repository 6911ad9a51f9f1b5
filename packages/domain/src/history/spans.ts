import type { ConditionEntry, Timestamp } from '../records/types';
import { laterOf, standingsOver } from '../standing';
import type { Condition } from '../vocabulary';

export interface ConditionSpan {
  condition: Condition;
  start: Timestamp;
  end: Timestamp;
}

/** One asset's life as unbroken stretches of one condition, oldest first. Corrected mistakes leave no stretch. */
export function conditionSpans(entries: readonly ConditionEntry[], now: Timestamp): ConditionSpan[] {
  const spans: ConditionSpan[] = [];
  for (const { condition, conditionSince } of standingsOver(entries)) {
    const last = spans.at(-1);
    if (last?.condition === condition) continue;
    // A worsening that arrived late may have been observed before the stretch that it ends.
    const start = laterOf(last?.start ?? null, conditionSince);
    if (last) last.end = start;
    spans.push({ condition, start, end: laterOf(start, now) });
  }
  return spans;
}
