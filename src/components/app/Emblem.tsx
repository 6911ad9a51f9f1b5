import Svg, { Circle, Path } from 'react-native-svg';
import { EMBLEM } from '@/theme/emblem';
import { usePalette } from '@/theme/use-palette';

export function Emblem({ size }: { size: number }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={EMBLEM.lap} fill="none" stroke={palette.accent} strokeWidth={EMBLEM.lapWidth} />
      <Circle {...EMBLEM.pin} fill={palette.good} stroke={palette.page} strokeWidth={EMBLEM.pinRing} />
    </Svg>
  );
}
