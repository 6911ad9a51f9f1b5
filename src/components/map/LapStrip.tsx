import {
  CONDITION_LABELS,
  CONDITIONS,
  groupDigits,
  wrapDistance,
  type Asset,
  type Condition,
  type LapRange,
  type Places,
} from '@racetrack/domain';
import { memo, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { Tappable } from '@/components/ui';
import { SIZES } from '@/theme/tokens';
import { FONTS } from '@/theme/typography';
import { usePalette } from '@/theme/use-palette';
import { worstAlongLap, worstNear, type LapBins } from './lap-bins';
import { describeLength, roundLength } from './viewport';

const HEIGHT_PX = 50;
const MARGIN_PX = 16;
/** The margin, and room for the letters L and R. */
const GUTTER_PX = 30;
const BIN_PX = 4;
const MOST_BINS = 200;
/** The two rows grow away from this line, as the two sides do from the track. */
const MIDLINE_PX = 17;
/** Worse is taller, so the strip can be read without its colours. */
const BAR_PX: Record<Condition, number> = { good: 5, monitor: 8, poor: 12, failed: 16 };
const BAR_OPACITY: Record<Condition, number> = { good: 0.55, monitor: 0.8, poor: 1, failed: 1 };
const FINGER_BINS = 3;
const ZOOM_SPAN_M = 160;

interface LapStripProps {
  assets: readonly Asset[];
  places: Places;
  lengthM: number;
  onPick: (range: LapRange) => void;
}

/** The lap unrolled: the worst condition at each distance, driver's left above and driver's right below. */
export const LapStrip = memo(function LapStrip({ assets, places, lengthM, onPick }: LapStripProps) {
  const [width, setWidth] = useState(0);
  const lapPx = width - GUTTER_PX - MARGIN_PX;
  const binCount = Math.max(1, Math.min(MOST_BINS, Math.floor(lapPx / BIN_PX)));
  const bins = useMemo(
    () => worstAlongLap(assets, places.lapPositionOf, lengthM, binCount),
    [assets, places, lengthM, binCount],
  );
  // Where in its target the finger came down. A key press has no such place.
  const touchedPx = useRef<number | undefined>(undefined);
  const targets = Math.max(0, Math.min(10, Math.floor(lapPx / SIZES.target)));

  function zoomTo(bin: number): void {
    const middleM = ((bin + 0.5) / binCount) * lengthM;
    const halfM = Math.min(lengthM / 4, Math.max(ZOOM_SPAN_M / 2, lengthM / binCount));
    onPick({ startM: wrapDistance(middleM - halfM, lengthM), endM: wrapDistance(middleM + halfM, lengthM) });
  }

  function renderTarget(_: unknown, n: number) {
    const worst = worstNear(bins, Math.floor(((n + 0.5) / targets) * binCount), binCount / targets / 2);
    const [from, to] = [n, n + 1].map((end) => groupDigits((end / targets) * lengthM));
    const state = worst.condition ? `worst ${CONDITION_LABELS[worst.condition].toLowerCase()}` : 'no assets';
    // The targets run on into the margins, so that a finger can miss the first and last bars too.
    const aimedBin = (px: number): number =>
      Math.max(
        0,
        Math.min(binCount - 1, Math.floor((((n * width) / targets + px - GUTTER_PX) / lapPx) * binCount)),
      );
    return (
      <Tappable
        key={n}
        aria-label={`Zoom to ${from} to ${to} m, ${state}`}
        className="flex-1"
        onPressIn={({ nativeEvent }) => (touchedPx.current = nativeEvent.locationX)}
        onPress={() => {
          const px = touchedPx.current;
          touchedPx.current = undefined;
          zoomTo((px === undefined ? worst : worstNear(bins, aimedBin(px), FINGER_BINS)).bin);
        }}
      />
    );
  }

  return (
    <View
      role="group"
      aria-label="Condition along the lap"

      style={{ height: HEIGHT_PX }}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      {lapPx > 0 && <StripDrawing bins={bins} lapPx={lapPx} lengthM={lengthM} />}
      <View className="absolute inset-0 flex-row">{Array.from({ length: targets }, renderTarget)}</View>
    </View>
  );
});

function StripDrawing({ bins, lapPx, lengthM }: { bins: LapBins; lapPx: number; lengthM: number }) {
  const palette = usePalette();
  const binPx = lapPx / bins.left.length;
  const barsOf = (wanted: Condition | null): string =>
    [bins.left, bins.right]
      .flatMap((row, below) => {
        const way = below ? 1 : -1;
        const heightPx = wanted ? BAR_PX[wanted] : 2;
        return row.map((condition, bin) =>
          condition === wanted
            ? `M${(GUTTER_PX + (bin + 0.5) * binPx).toFixed(1)} ${MIDLINE_PX + way}v${way * heightPx}`
            : '',
        );
      })
      .join('');
  const tickM = roundLength((lengthM * 100) / lapPx);
  const ticks = Array.from(
    { length: Math.floor((lengthM * (1 - 20 / lapPx)) / tickM) + 1 },
    (_, n) => n * tickM,
  );
  const text = { fill: palette.muted, fontFamily: FONTS.regular, fontSize: 10 };
  return (
    <Svg aria-hidden width={lapPx + GUTTER_PX} height={HEIGHT_PX}>
      <SvgText x={MARGIN_PX} y={MIDLINE_PX - 2} {...text}>
        L
      </SvgText>
      <SvgText x={MARGIN_PX} y={MIDLINE_PX + 9} {...text}>
        R
      </SvgText>
      {[null, ...CONDITIONS].map((condition) => (
        <Path
          key={condition}
          testID={`lap-strip-${condition ?? 'empty'}`}
          d={barsOf(condition)}
          stroke={palette[condition ?? 'line']}
          strokeOpacity={condition ? BAR_OPACITY[condition] : 1}
          strokeWidth={binPx - 1}
        />
      ))}
      {ticks.map((metres) => (
        <SvgText
          key={metres}
          x={GUTTER_PX + (metres / lengthM) * lapPx}
          y={HEIGHT_PX - 5}
          textAnchor={metres === 0 ? 'start' : 'middle'}
          {...text}
        >
          {metres === 0 ? '0' : describeLength(metres)}
        </SvgText>
      ))}
    </Svg>
  );
}
