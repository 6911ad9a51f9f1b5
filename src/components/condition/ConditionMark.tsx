import type { Condition } from '@racetrack/domain';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/theme/use-palette';

/** On a grid of 16: a circle, a diamond, a triangle, and a square with a cross cut out. */
const SHAPES: Record<Condition, string> = {
  good: 'M2.5 8a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0-11 0z',
  monitor: 'M8 1l7 7-7 7-7-7z',
  poor: 'M8 1.5l7.5 13H.5z',
  failed:
    'M3.5 1.5h9a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2h-9a2 2 0 0 1-2-2v-9a2 2 0 0 1 2-2zM5.7 4.4L4.4 5.7 6.7 8l-2.3 2.3 1.3 1.3L8 9.3l2.3 2.3 1.3-1.3L9.3 8l2.3-2.3-1.3-1.3L8 6.7z',
};

interface ConditionMarkProps {
  condition: Condition;
  size?: number;
}

/** A condition's shape in its colour. Its word must stand beside it. */
export const ConditionMark = memo(function ConditionMark({ condition, size = 16 }: ConditionMarkProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 16 16">
      <Path d={SHAPES[condition]} fill={usePalette()[condition]} fillRule="evenodd" />
    </Svg>
  );
});
