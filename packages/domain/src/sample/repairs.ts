import type { Action, Finding } from '../records/types';
import type { ActionStatus, Severity } from '../vocabulary';
import { anyAsset, HISTORY_DAYS } from './register';
import type { Script } from './script';
import { STOCK } from './stock';

const FULL_REPAIR: readonly ActionStatus[] = ['accepted', 'in_progress', 'completed', 'verified'];
const ASSETS_PER_PAST_REPAIR = 25;

/** What is under way today: one action in each state. */
const RECENT: readonly { daysAgo: number; severity: Severity; moves: readonly ActionStatus[] }[] = [
  { daysAgo: 12, severity: 'high', moves: ['accepted'] },
  { daysAgo: 6, severity: 'high', moves: ['accepted', 'in_progress', 'completed'] },
  { daysAgo: 3, severity: 'medium', moves: [] },
  { daysAgo: 0.9, severity: 'critical', moves: ['accepted', 'in_progress'] },
  { daysAgo: 0.09, severity: 'critical', moves: ['declined'] },
];

export function reportFault(
  script: Script,
  assetCount: number,
  severity: Severity,
  walkId?: string,
): Finding {
  const { id: assetId, type, lat, lng } = anyAsset(script, assetCount);
  const { itemCode, fault: note } = STOCK[type];
  return script.run('finding.report', {
    assetId,
    walkId,
    itemCode,
    severity,
    note,
    lat: lat ?? 0,
    lng: lng ?? 0,
  });
}

function move(script: Script, { id: actionId, status: expected }: Action, to: ActionStatus): void {
  if (to === 'accepted') script.run('action.update', { actionId, assigneeId: script.account.id });
  // The sample holds no photos, so its finished actions cannot ask for any.
  if (to === 'completed') script.run('action.update', { actionId, evidenceRequired: false });
  script.run('action.move', {
    actionId,
    expected,
    to,
    reason: to === 'declined' ? 'Needs the specialist contractor' : undefined,
    condition: to === 'verified' ? 'good' : undefined,
  });
}

function scheduleRepair(
  script: Script,
  assetCount: number,
  { daysAgo, severity, moves }: (typeof RECENT)[number],
): void {
  let findingId = '';
  script.schedule(daysAgo, () => (findingId = reportFault(script, assetCount, severity).id));
  const stepDays = Math.min(daysAgo / (FULL_REPAIR.length + 1), 3);
  moves.forEach((to, step) =>
    script.schedule(daysAgo - (step + 1) * stepDays, () => {
      for (const action of script.records.related('actionsOfFinding', findingId)) move(script, action, to);
    }),
  );
}

export function scheduleRepairs(script: Script, assetCount: number): void {
  const { dice } = script;
  for (let repair = 0; repair < assetCount / ASSETS_PER_PAST_REPAIR; repair++) {
    const story = {
      daysAgo: dice.between(30, HISTORY_DAYS - 30),
      severity: dice.pick<Severity>(['high', 'critical']),
      moves: FULL_REPAIR,
    };
    scheduleRepair(script, assetCount, story);
  }
  for (const story of RECENT) scheduleRepair(script, assetCount, story);
}
