import { CONDITION_LABELS, CONDITIONS, counted, groupDigits } from '@racetrack/domain';
import type { Marker } from './scene/markers';

/** "Map of assets. 214 pins: 1 failed, 213 good." */
export function describeMap(label: string, markers: readonly Marker[]): string {
  const counts = { good: 0, monitor: 0, poor: 0, failed: 0 };
  let total = 0;
  for (const { pins } of markers) {
    total += pins.length;
    for (const { condition } of pins) counts[condition]++;
  }
  if (total === 0) return label;
  const parts = [...CONDITIONS]
    .reverse()
    .filter((condition) => counts[condition] > 0)
    .map((condition) => `${groupDigits(counts[condition])} ${CONDITION_LABELS[condition].toLowerCase()}`);
  return `${label}. ${counted(total, 'pin')}: ${parts.join(', ')}.`;
}
