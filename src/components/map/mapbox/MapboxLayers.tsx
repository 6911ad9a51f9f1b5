import { CONDITIONS, toLngLat, type PlanePoint } from '@racetrack/domain';
import {
  CircleLayer,
  HeatmapLayer,
  Image,
  Images,
  LineLayer,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import type { FeatureCollection, GeoJsonProperties, Geometry } from 'geojson';
import { memo } from 'react';
import { View } from 'react-native';
import { ConditionMark } from '@/components/condition/ConditionMark';
import { usePalette } from '@/theme/use-palette';
import type { Disc } from '../scene/discs';
import type { Ground } from '../scene/ground';
import { LABEL_SIZE_PX, type MapLabel } from '../scene/labels';
import { showsCount, type Marker } from '../scene/markers';
import type { Stroke } from '../scene/strokes';
import { HEAT_RADIUS_PX } from '../scene/use-scene';
import { extentStyle } from './scale';

interface LayerProps<Item> {
  ground: Ground;
  items: readonly Item[];
}

const ICON_PX = 24;

function collect<Item>(
  items: readonly Item[],
  geometryOf: (item: Item) => Geometry,
  propertiesOf: (item: Item) => GeoJsonProperties = () => ({}),
): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: items.map((item) => ({
      type: 'Feature',
      geometry: geometryOf(item),
      properties: propertiesOf(item),
    })),
  };
}

const pointOn =
  ({ plane }: Ground) =>
  (point: PlanePoint): Geometry => ({ type: 'Point', coordinates: toLngLat(plane.toPosition(point)) });

const lineOn =
  ({ plane }: Ground) =>
  (line: PlanePoint[]): Geometry => ({
    type: 'LineString',
    coordinates: line.map((point) => toLngLat(plane.toPosition(point))),
  });

// Ids carry a prefix, because a base style has layers of its own with such names as `route`.
const layerId = (name: string): string => `racetrack-${name}`;

function useTextStyle() {
  const { ink, surface } = usePalette();
  return { textSize: LABEL_SIZE_PX, textColor: ink, textHaloColor: surface, textHaloWidth: 1.5 };
}

export const StrokeSources = memo(function StrokeSources({ ground, items }: LayerProps<Stroke>) {
  const palette = usePalette();
  return items.map(({ id, lines, colour, width, opacity = 1, dash }) => (
    <ShapeSource key={id} id={layerId(id)} shape={collect(lines, lineOn(ground))}>
      <LineLayer
        id={layerId(id)}
        style={{
          lineColor: palette[colour],
          lineOpacity: opacity,
          lineWidth: extentStyle(width, ground.origin.lat),
          lineJoin: 'round',
          ...(dash ? { lineDasharray: dash } : { lineCap: 'round' }),
        }}
      />
    </ShapeSource>
  ));
});

export const HeatSource = memo(function HeatSource({ ground, items }: LayerProps<PlanePoint>) {
  const { monitor, poor, failed } = usePalette();
  const ramp = [0, 'rgba(0, 0, 0, 0)', 0.2, monitor, 0.6, poor, 1, failed];
  return (
    <ShapeSource id={layerId('heat')} shape={collect(items, pointOn(ground))}>
      <HeatmapLayer
        id={layerId('heat')}
        style={{
          heatmapRadius: HEAT_RADIUS_PX,
          heatmapOpacity: 0.75,
          heatmapColor: ['interpolate', ['linear'], ['heatmap-density'], ...ramp],
        }}
      />
    </ShapeSource>
  );
});

export const LabelSource = memo(function LabelSource({ ground, items }: LayerProps<MapLabel>) {
  return (
    <ShapeSource id={layerId('labels')} shape={collect(items, pointOn(ground), ({ text }) => ({ text }))}>
      <SymbolLayer id={layerId('labels')} style={{ ...useTextStyle(), textField: ['get', 'text'] }} />
    </ShapeSource>
  );
});

export const MarkerSource = memo(function MarkerSource(
  props: LayerProps<Marker> & { pxPerM: number; opacity: number },
) {
  const { ground, items, pxPerM, opacity } = props;
  const palette = usePalette();
  const shape = collect(items, pointOn(ground), (marker) => ({
    icon: layerId(marker.condition),
    colour: palette[marker.condition],
    radius: marker.radiusPx,
    count: showsCount(marker, pxPerM) ? String(marker.pins.length) : '',
  }));
  return (
    <>
      <Images>
        {CONDITIONS.map((condition) => (
          <Image key={palette[condition]} name={layerId(condition)}>
            <View collapsable={false} style={{ width: ICON_PX, height: ICON_PX }}>
              <ConditionMark condition={condition} size={ICON_PX} />
            </View>
          </Image>
        ))}
      </Images>
      <ShapeSource id={layerId('pins')} shape={shape}>
        {/* Icons are snapshots of views, and arrive late. A dot needs none, so a pin is never missing. */}
        <CircleLayer
          id={layerId('pin-dots')}
          style={{
            circleColor: ['to-color', ['get', 'colour']],
            circleRadius: ['*', ['get', 'radius'], 0.5],
          }}
        />
        <SymbolLayer
          id={layerId('pins')}
          style={{
            ...useTextStyle(),
            iconImage: ['get', 'icon'],
            // A mark fills about five sixths of its box.
            iconSize: ['*', ['get', 'radius'], 2.4 / ICON_PX],
            iconAllowOverlap: true,
            iconOpacity: opacity,
            textField: ['get', 'count'],
            textOffset: [0.9, -0.9],
            textOptional: true,
          }}
        />
      </ShapeSource>
    </>
  );
});

export const DiscSources = memo(function DiscSources({ ground, items }: LayerProps<Disc>) {
  const palette = usePalette();
  return items.map(({ id, centres, radius, fill, fillOpacity, rim, rimPx }) => (
    <ShapeSource key={id} id={layerId(id)} shape={collect(centres, pointOn(ground))}>
      <CircleLayer
        id={layerId(id)}
        style={{
          circleRadius: extentStyle(radius, ground.origin.lat),
          circleColor: palette[fill],
          circleOpacity: fillOpacity,
          circleStrokeColor: palette[rim],
          circleStrokeWidth: rimPx,
        }}
      />
    </ShapeSource>
  ));
});
