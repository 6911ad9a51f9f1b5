import { CONDITIONS, type PlanePoint } from '@racetrack/domain';
import { memo, useId } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop, Text as SvgText } from 'react-native-svg';
import { FONTS } from '@/theme/typography';
import { usePalette } from '@/theme/use-palette';
import type { Disc } from '../scene/discs';
import { LABEL_SIZE_PX, type MapLabel } from '../scene/labels';
import { showsCount, type Marker } from '../scene/markers';
import { extentPx, type Stroke } from '../scene/strokes';
import { HEAT_RADIUS_PX } from '../scene/use-scene';
import { fromScreen, isOnScreen, roundLength, toScreen, type MapSize, type Viewport } from '../viewport';
import { circlePath, crossPath, linePath, moveTo, pinPath } from './paths';

interface Canvas {
  view: Viewport;
  size: MapSize;
}

type LayerProps<Item> = Canvas & { items: readonly Item[] };

const LABEL_FONT = { fontFamily: FONTS.strong, fontSize: LABEL_SIZE_PX };
/** From the middle of a line of text down to its baseline. */
const BASELINE_PX = 0.36 * LABEL_SIZE_PX;

/** Squared paper, so that a plan with no outline still shows scale and movement. */
export const GridLayer = memo(function GridLayer({ view, size }: Canvas) {
  const stepM = roundLength(90 / view.pxPerM);
  const corner = fromScreen({ x: 0, y: 0 }, view, size);
  const snap = (metres: number): number => Math.round(metres / stepM) * stepM;
  const first = toScreen({ x: snap(corner.x), y: snap(corner.y) }, view, size);
  let path = '';
  for (let px = 0; px < Math.max(size.width, size.height); px += stepM * view.pxPerM) {
    path += `${moveTo({ x: first.x + px, y: 0 })}v${size.height}${moveTo({ x: 0, y: first.y + px })}h${size.width}`;
  }
  return <Path d={path} stroke={usePalette().line} strokeOpacity={0.45} fill="none" />;
});

export const StrokeLayer = memo(function StrokeLayer({ items, view, size }: LayerProps<Stroke>) {
  const palette = usePalette();
  return items
    .filter(({ lines }) => lines.length > 0)
    .map(({ id, lines, colour, width, opacity, dash }) => (
      <Path
        key={id}
        testID={`map-${id}`}
        d={lines.map((line) => linePath(line.map((point) => toScreen(point, view, size)))).join('')}
        fill="none"
        stroke={palette[colour]}
        strokeOpacity={opacity}
        strokeWidth={extentPx(width, view.pxPerM)}
        strokeDasharray={dash?.map((widths) => widths * extentPx(width, view.pxPerM))}
        strokeLinecap={dash ? 'butt' : 'round'}
        strokeLinejoin="round"
      />
    ));
});

export const HeatLayer = memo(function HeatLayer({ items, view, size }: LayerProps<PlanePoint>) {
  const palette = usePalette();
  const glow = `glow${useId().replace(/\W/g, '')}`;
  if (items.length === 0) return null;
  return (
    <G testID="map-heat">
      <Defs>
        <RadialGradient id={glow}>
          <Stop offset={0} stopColor={palette.failed} stopOpacity={0.7} />
          <Stop offset={0.4} stopColor={palette.poor} stopOpacity={0.3} />
          <Stop offset={1} stopColor={palette.monitor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {items.map((point, n) => {
        const { x, y } = toScreen(point, view, size);
        return <Circle key={n} cx={x} cy={y} r={HEAT_RADIUS_PX} fill={`url(#${glow})`} />;
      })}
    </G>
  );
});

export const LabelLayer = memo(function LabelLayer({ items, view, size }: LayerProps<MapLabel>) {
  const palette = usePalette();
  return items.map((label) => {
    const { x, y } = toScreen(label, view, size);
    return (
      <SvgText
        key={label.id}
        x={x}
        y={y + BASELINE_PX}
        textAnchor="middle"
        fill={palette.soft}
        {...LABEL_FONT}
      >
        {label.text}
      </SvgText>
    );
  });
});

/** One path for each colour, however many pins there are. */
export const MarkerLayer = memo(function MarkerLayer({ items, view, size }: LayerProps<Marker>) {
  const palette = usePalette();
  const visible = items
    .map((marker) => ({ marker, at: toScreen(marker, view, size) }))
    .filter(({ at }) => isOnScreen(at, size));

  const shapes = CONDITIONS.map((condition) => {
    const own = visible.filter(({ marker }) => marker.condition === condition);
    if (!own[0]) return null;
    const { radiusPx } = own[0].marker;
    const atEach = (shape: string): string => own.map(({ at }) => moveTo(at) + shape).join('');
    const colour = palette[condition];
    // The stroke rounds the corners.
    const rounding = condition === 'good' ? {} : { stroke: colour, strokeWidth: 2 };
    return (
      <G key={condition} strokeLinejoin="round" strokeLinecap="round">
        <Path
          testID={`map-pins-${condition}`}
          d={atEach(pinPath(condition, condition === 'good' ? radiusPx : radiusPx - 1))}
          fill={colour}
          {...rounding}
        />
        {condition === 'failed' && (
          <Path d={atEach(crossPath(radiusPx))} fill="none" stroke={palette.surface} strokeWidth={1.8} />
        )}
      </G>
    );
  });

  const counts = visible
    .filter(({ marker }) => showsCount(marker, view.pxPerM))
    .map(({ marker, at }) => (
      <SvgText
        key={marker.pins[0]!.id}
        x={at.x + 0.8 * marker.radiusPx}
        y={at.y - 0.9 * marker.radiusPx}
        fill={palette.ink}
        {...LABEL_FONT}
      >
        {marker.pins.length}
      </SvgText>
    ));
  return [...shapes, ...counts];
});

export const DiscLayer = memo(function DiscLayer({ items, view, size }: LayerProps<Disc>) {
  const palette = usePalette();
  return items
    .filter(({ centres }) => centres.length > 0)
    .map(({ id, centres, radius, fill, fillOpacity, rim, rimPx }) => (
      <Path
        key={id}
        testID={`map-${id}`}
        d={centres
          .map((centre) => moveTo(toScreen(centre, view, size)) + circlePath(extentPx(radius, view.pxPerM)))
          .join('')}
        fill={palette[fill]}
        fillOpacity={fillOpacity}
        stroke={palette[rim]}
        strokeWidth={rimPx}
      />
    ));
});
