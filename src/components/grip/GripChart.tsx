import { GRIP_BAND_FLOORS, GRIP_BAND_LABELS, groupDigits, type GripSegment } from '@racetrack/domain';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { usePalette } from '@/theme/use-palette';
import { FONTS } from '@/theme/typography';
import { showMetres } from '@/utils/format';
import { countInBand } from './grip-words';

/** All in dp. */
const HEIGHT = 200;
const MARGIN = { left: 36, right: 4, top: 8, bottom: 22 };
const TICK_ROOM = 56;
const TICK_STEPS_M = [50, 100, 250, 500, 1_000, 2_000, 5_000, 10_000, 25_000];
/** The scale always shows all three bands, and grows to hold the readings. */
const LEAST_SCALE = { low: 0.3, high: 0.8 };

/** Mean mu against distance, as a step for each segment, over the three bands. A gap is a stretch with no data. */
export function GripChart({
  segments,
  chosen,
}: {
  segments: readonly GripSegment[];
  chosen: GripSegment | null;
}) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const means = segments.flatMap(({ mu }) => mu ?? []);
  const low = Math.max(0, Math.min(LEAST_SCALE.low, Math.floor(Math.min(...means) * 10 - 0.2) / 10));
  const high = Math.max(LEAST_SCALE.high, Math.ceil(Math.max(...means) * 10 + 0.2) / 10);
  const lapM = segments[segments.length - 1]!.endM;
  const plotWidth = width - MARGIN.left - MARGIN.right;
  const x = (metres: number): number => MARGIN.left + (metres / lapM) * plotWidth;
  const y = (mu: number): number =>
    MARGIN.top + ((high - mu) / (high - low)) * (HEIGHT - MARGIN.top - MARGIN.bottom);

  const line = segments
    .map(({ startM, endM, mu }, n) => {
      const continues = (segments[n - 1]?.mu ?? null) !== null;
      return mu === null
        ? ''
        : `${continues ? 'L' : 'M'}${x(startM).toFixed(1)} ${y(mu).toFixed(1)}H${x(endM).toFixed(1)}`;
    })
    .join('');
  const stepM = TICK_STEPS_M.find((metres) => (metres / lapM) * plotWidth >= TICK_ROOM) ?? lapM;
  const ticks = Array.from({ length: Math.floor(lapM / stepM) + 1 }, (_, n) => n * stepM).filter(
    (metres) => x(metres) < width - TICK_ROOM / 3,
  );
  const { good, monitor } = GRIP_BAND_FLOORS;
  const bands = [
    { band: 'good', top: high, bottom: good },
    { band: 'monitor', top: good, bottom: monitor },
    { band: 'poor', top: monitor, bottom: low },
  ] as const;
  const label = { fontFamily: FONTS.regular, fontSize: 12, fill: palette.soft };

  return (
    <View
      accessible
      role="img"
      aria-label={`Grip over ${showMetres(lapM)}. Segments: ${bands.map(({ band }) => `${countInBand(segments, band)} ${band}`).join(', ')}.`}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {plotWidth > 0 && (
        <Svg width={width} height={HEIGHT}>
          {bands.map(({ band, top, bottom }) => (
            <G key={band}>
              <Rect
                x={x(0)}
                width={plotWidth}
                y={y(top)}
                height={y(bottom) - y(top)}
                fill={palette[`${band}Tint`]}
              />
              <Path d={`M${x(0)} ${y(bottom)}h${plotWidth}`} stroke={palette[band]} strokeDasharray="4 4" />
              <Text {...label} fill={palette[band]} x={x(lapM) - 6} y={y(bottom) - 6} textAnchor="end">
                {GRIP_BAND_LABELS[band]}
              </Text>
            </G>
          ))}
          {[high, good, monitor, low].map((mu) => (
            <Text key={mu} {...label} x={MARGIN.left - 6} y={y(mu) + 4} textAnchor="end">
              {mu.toFixed(2)}
            </Text>
          ))}
          {ticks.map((metres) => (
            <Text
              key={metres}
              {...label}
              x={x(metres)}
              y={HEIGHT - 4}
              textAnchor={metres === 0 ? 'start' : 'middle'}
            >
              {metres === 0 ? '0 m' : groupDigits(metres)}
            </Text>
          ))}
          {chosen && (
            <Rect
              x={x(chosen.startM) - 1}
              width={x(chosen.endM) - x(chosen.startM) + 2}
              y={y(high)}
              height={y(low) - y(high)}
              fill={palette.link}
              fillOpacity={0.6}
            />
          )}
          <Path d={line} fill="none" stroke={palette.ink} strokeWidth={1.75} strokeLinejoin="round" />
        </Svg>
      )}
    </View>
  );
}
