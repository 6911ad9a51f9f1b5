import type { Records } from '../records/store';
import { foldText } from '../text';

/** Counts up a code's last number and keeps its zeros: TW-009 is followed by TW-010, and GATE by GATE-2. */
function following(code: string): string {
  const match = /(\d+)(\D*)$/.exec(code);
  if (!match) return `${code}-2`;
  const [, digits = '', suffix] = match;
  return (
    code.slice(0, match.index) + String(BigInt(digits) + BigInt(1)).padStart(digits.length, '0') + suffix
  );
}

/** The first code after this one that no asset has, archived ones included. */
export function nextFreeCode(records: Records, code: string): string {
  let next = following(code);
  while (records.related('assetsByCode', foldText(next)).length > 0) next = following(next);
  return next;
}
