import { planeAt, toLatLng, type LngLat } from '@racetrack/domain';
import Flag from 'lucide-react-native/icons/flag';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { Glyph } from '@/components/ui';
import { usePalette } from '@/theme/use-palette';

const SIZE = 72;
const DRAWN = 56;
const MOST_POINTS = 200;

function fitToThumb(outline: LngLat[]): string {
  const plane = planeAt(toLatLng(outline[0]!));
  const step = Math.ceil(outline.length / MOST_POINTS);
  const points = outline
    .filter((_, index) => index % step === 0)
    .map((point) => plane.toPoint(toLatLng(point)));
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [west, east, south, north] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const scale = DRAWN / Math.max(east - west, north - south);
  return points
    .map(({ x, y }) => [
      SIZE / 2 + (x - (west + east) / 2) * scale,
      SIZE / 2 - (y - (south + north) / 2) * scale,
    ])
    .join(' ');
}

/** A circuit's shape, north up, by which people know it faster than by its name. */
export function OutlineThumb({ outline }: { outline: LngLat[] | null }) {
  const { link } = usePalette();
  const points = useMemo(() => outline && fitToThumb(outline), [outline]);
  return (
    <View
      className="items-center justify-center rounded-field bg-surface"
      style={{ width: SIZE, height: SIZE }}
    >
      {points ? (
        <Svg aria-hidden width={SIZE} height={SIZE}>
          <Polygon points={points} fill="none" stroke={link} strokeWidth={2.5} strokeLinejoin="round" />
        </Svg>
      ) : (
        <Glyph icon={Flag} tone="muted" size={26} />
      )}
    </View>
  );
}
