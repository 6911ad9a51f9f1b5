import type { Condition } from '@racetrack/domain';
import type { ScreenPoint } from '../viewport';

const tenth = (value: number): number => Math.round(value * 10) / 10;

export const moveTo = ({ x, y }: ScreenPoint): string => `M${tenth(x)} ${tenth(y)}`;

export function linePath(points: readonly ScreenPoint[]): string {
  return points.map(({ x, y }, n) => `${n === 0 ? 'M' : 'L'}${tenth(x)} ${tenth(y)}`).join('');
}

export function circlePath(radiusPx: number): string {
  const r = tenth(radiusPx);
  return `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
}

/** A condition's shape around the current point. It is relative, so one string serves every pin of a colour. */
export function pinPath(condition: Condition, radiusPx: number): string {
  const r = tenth(radiusPx);
  switch (condition) {
    case 'good':
      return circlePath(r);
    case 'monitor':
      return `m0 ${-r}l${r} ${r} ${-r} ${r} ${-r} ${-r}z`;
    case 'poor':
      return `m0 ${-r}l${r} ${tenth(1.75 * r)}h${-2 * r}z`;
    case 'failed':
      return `m${-r} ${-r}h${2 * r}v${2 * r}h${-2 * r}z`;
  }
}

export function crossPath(radiusPx: number): string {
  const arm = tenth(radiusPx * 0.42);
  return `m${-arm} ${-arm}l${2 * arm} ${2 * arm}m0 ${-2 * arm}l${-2 * arm} ${2 * arm}`;
}
