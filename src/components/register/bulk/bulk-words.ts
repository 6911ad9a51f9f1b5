import {
  CONDITION_LABELS,
  counted,
  groupDigits,
  isWorse,
  type Asset,
  type BulkChange,
} from '@racetrack/domain';

const NAMED_CODES = 6;

export const BULK_KIND_LABELS: Record<BulkChange['kind'], string> = {
  condition: 'Set condition',
  check: 'Mark checked',
  move: 'Move sector',
  archive: 'Archive',
  restore: 'Restore',
};

/** "TW-001, TW-002 and 12 more". */
export function nameSome(assets: readonly Asset[]): string {
  const named = assets
    .slice(0, NAMED_CODES)
    .map(({ code }) => code)
    .join(', ');
  return assets.length > NAMED_CODES
    ? `${named} and ${groupDigits(assets.length - NAMED_CODES)} more`
    : named;
}

/** The change as a question and as a fact. `sectorName` is that of a move's destination. */
export function wordChange(
  change: BulkChange,
  count: number,
  sectorName = '',
): { question: string; fact: string } {
  const assets = counted(count, 'asset');
  const say = (verb: string, done: string, rest = '') => ({
    question: `${verb} ${assets}${rest}?`,
    fact: `${done} ${assets}${rest}`,
  });
  switch (change.kind) {
    case 'condition':
      return say('Set', 'Set', ` to ${CONDITION_LABELS[change.condition]}`);
    case 'check':
      return say('Mark', 'Marked', ' as checked');
    case 'move':
      return say('Move', 'Moved', ` to ${sectorName}`);
    case 'archive':
      return say('Archive', 'Archived');
    case 'restore':
      return say('Restore', 'Restored');
  }
}

/** A poor or failed asset must not drop out of sight unnoticed among many others. */
export function warnOfChange(change: BulkChange, assets: readonly Asset[]): string | null {
  const unsafe = assets.filter(({ condition, archivedAt }) => !archivedAt && isWorse(condition, 'monitor'));
  const lost = unsafe.filter(
    ({ condition }) =>
      change.kind === 'archive' || (change.kind === 'condition' && isWorse(condition, change.condition)),
  );
  if (lost.length === 0) return null;
  const verb = change.kind === 'archive' ? 'includes' : 'improves';
  return `This ${verb} ${counted(lost.length, 'poor or failed asset')}: ${nameSome(lost)}.`;
}
