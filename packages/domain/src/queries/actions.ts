import { daysBetween } from '../calendar';
import { isOpenAction, takesEvidence } from '../permissions';
import type { Records } from '../records/store';
import type { Action, CalendarDay } from '../records/types';
import { compareText } from '../text';
import { PRIORITIES } from '../vocabulary';

export function openActionsOn(records: Records, assetId: string): Action[] {
  return records.related('actionsOfAsset', assetId).filter(isOpenAction);
}

/** Days until it is due: 0 is today, and below 0 is overdue. Null where it has no date, or the work is done. */
export function daysUntilDue(action: Action, today: CalendarDay): number | null {
  return action.dueOn && takesEvidence(action) ? daysBetween(today, action.dueOn) : null;
}

/** Open actions first: the soonest due, then the most urgent. The rest follow, last moved first. */
export function inWorkOrder(actions: readonly Action[]): Action[] {
  const lastMoved = ({ history, createdAt }: Action): string => history.at(-1)?.at ?? createdAt;
  const byNeed = (a: Action, b: Action): number =>
    compareText(a.dueOn ?? '9999', b.dueOn ?? '9999') ||
    PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority);
  return [...actions].sort(
    (a, b) =>
      Number(isOpenAction(b)) - Number(isOpenAction(a)) ||
      (isOpenAction(a) ? byNeed(a, b) : 0) ||
      compareText(lastMoved(b), lastMoved(a)),
  );
}
