import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { RendererProps } from '../renderer';
import { MapSurface } from './MapSurface';
import { PlanDrawing } from './PlanDrawing';
import { useFlight, usePlanGestures } from './use-plan-gestures';

/** The built-in map, which needs no account, tiles or signal. */
export function Plan(props: RendererProps) {
  const { ground, scene, size, camera, description, onTap } = props;
  const gestures = usePlanGestures(props);
  useFlight(camera);
  return (
    <MapSurface camera={camera} size={size} description={description} onTap={onTap}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} className="flex-1 bg-surface">
          <PlanDrawing
            scene={scene}
            size={size}
            view={camera.view}
            drawn={camera.drawn}
            squared={!ground.track}
          />
        </View>
      </GestureDetector>
    </MapSurface>
  );
}
