import {
  CONDITION_LABELS,
  counted,
  ESCALATIONS,
  isWorse,
  type Asset,
  type Severity,
} from '@racetrack/domain';
import type { Tone } from '@/theme/tokens';

export const SEVERITY_TONES: Record<Severity, Tone> = {
  low: 'neutral',
  medium: 'monitor',
  high: 'poor',
  critical: 'failed',
};

/** What saving a finding of this severity will do. */
export function severityEffect(severity: Severity, asset: Asset | undefined): string {
  const escalation = ESCALATIONS[severity];
  if (!escalation)
    return asset
      ? `Goes on record. ${asset.code} keeps its condition, and no action is created.`
      : 'Goes on record. No action is created.';
  const { condition, priority, dueInDays } = escalation;
  const action = `${priority === 'urgent' ? 'an urgent action' : 'an action'}, due ${dueInDays === 0 ? 'today' : `in ${counted(dueInDays, 'day')}`}`;
  if (!asset) return `Creates ${action}.`;
  return isWorse(condition, asset.condition)
    ? `Sets ${asset.code} to ${CONDITION_LABELS[condition].toLowerCase()} and creates ${action}.`
    : `Creates ${action}. ${asset.code} stays ${CONDITION_LABELS[asset.condition].toLowerCase()}.`;
}
