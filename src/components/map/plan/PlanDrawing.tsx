import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import type { Scene } from '../scene/use-scene';
import { OVERSCAN } from '../use-camera';
import { toScreen, type MapSize, type Viewport } from '../viewport';
import { DiscLayer, GridLayer, HeatLayer, LabelLayer, MarkerLayer, StrokeLayer } from './PlanLayers';

interface PlanDrawingProps {
  scene: Scene;
  size: MapSize;
  view: Viewport;
  /** The view that the scene was made for. */
  drawn: Viewport;
  squared: boolean;
}

/** During a gesture the drawing is only shifted and stretched as a whole, which costs the same for any number of pins. */
export function PlanDrawing({ scene, size, view, drawn, squared }: PlanDrawingProps) {
  const marginPx = Math.ceil(OVERSCAN * Math.min(size.width, size.height));
  const sheet = useMemo(
    () => ({ width: size.width + 2 * marginPx, height: size.height + 2 * marginPx }),
    [size, marginPx],
  );
  const middle = toScreen(drawn, view, size);
  const canvas = { view: drawn, size: sheet };
  return (
    <View
      aria-hidden
      style={{
        position: 'absolute',
        left: -marginPx,
        top: -marginPx,
        pointerEvents: 'none',
        transform: [
          { translateX: middle.x - size.width / 2 },
          { translateY: middle.y - size.height / 2 },
          { scale: view.pxPerM / drawn.pxPerM },
        ],
      }}
    >
      <Svg {...sheet}>
        {squared && <GridLayer {...canvas} />}
        <StrokeLayer items={scene.strokes} {...canvas} />
        <HeatLayer items={scene.heat} {...canvas} />
        <LabelLayer items={scene.labels} {...canvas} />
        <G opacity={scene.markerOpacity}>
          <MarkerLayer items={scene.markers} {...canvas} />
        </G>
        <DiscLayer items={scene.discs} {...canvas} />
      </Svg>
    </View>
  );
}
