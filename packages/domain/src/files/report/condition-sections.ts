import type { ConditionEntry } from '../../records/types';
import { compareText } from '../../text';
import { ASSET_TYPE_LABELS, CONDITION_LABELS, type ConditionCause } from '../../vocabulary';
import { CSV_ONLY, tabulate, type ReportScope, type ReportSection } from './scope';

const CAUSES: Record<ConditionCause, string> = {
  created: 'Asset added',
  manual: 'Set by hand',
  check: 'Checked, no change',
  finding: 'Finding',
  repair: 'Repair verified',
  import: 'Register import',
};

/** Checks, confirmations and assets entered as good would bury the changes, so they have a table of their own. */
function isChange({ from, to, corrects }: ConditionEntry): boolean {
  return corrects !== undefined || (to !== null && to !== (from ?? 'good'));
}

export function conditionSections(scope: ReportScope): ReportSection[] {
  const all = scope.records.all('conditionEntry');
  const mistakes = new Set(all.map(({ corrects }) => corrects));
  const entries = all
    .filter(({ observedAt, at }) => scope.holds(observedAt, at))
    .sort((a, b) => compareText(a.at, b.at) || a.revision - b.revision);
  const assetOf = ({ assetId }: ConditionEntry) => scope.records.get('asset', assetId)!;

  function causeOf({ id, cause, corrects, superseded }: ConditionEntry): string {
    const words = corrects ? 'Correction' : CAUSES[cause];
    if (superseded) return `${words} (not applied: a later observation stood)`;
    return mistakes.has(id) ? `${words} (later marked as a mistake)` : words;
  }

  const table = (shown: ConditionEntry[]) =>
    tabulate(shown, {
      Observed: ({ observedAt }) => scope.moment(observedAt),
      Recorded: ({ at }) => scope.moment(at),
      Asset: (entry) => assetOf(entry).code,
      [`${CSV_ONLY}Type`]: (entry) => ASSET_TYPE_LABELS[assetOf(entry).type],
      Sector: (entry) => scope.sector(assetOf(entry).sectorId),
      From: ({ from }) => from && CONDITION_LABELS[from],
      To: ({ to }) => to && CONDITION_LABELS[to],
      Cause: causeOf,
      By: ({ by }) => scope.person(by),
      Note: ({ note, findingId }) => note || scope.records.get('finding', findingId ?? '')?.note,
      [`${CSV_ONLY}Recorded (UTC)`]: ({ at }) => at,
      [`${CSV_ONLY}Finding id`]: ({ findingId }) => findingId,
      [`${CSV_ONLY}Action id`]: ({ actionId }) => actionId,
    });

  const routine = entries.filter((entry) => !isChange(entry));
  return [
    {
      name: 'condition-changes',
      title: 'Condition changes',
      about: 'Observed or recorded in the range, in the order recorded.',
      ...table(entries.filter(isChange)),
    },
    {
      name: 'condition-checks',
      title: 'Checks and new assets',
      about: 'Checks that changed nothing, and assets entered as good.',
      ...table(routine),
      csvOnly: true,
    },
  ];
}
