import { roundPosition, type LatLng, type PlanePoint, type Sector } from '@racetrack/domain';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { describeMap } from './describe-map';
import { findHome } from './home-view';
import type { MapFocus, MapLayers, MapPin, MapTap } from './map-types';
import { MapControls } from './MapControls';
import { MapRenderer } from './MapRenderer';
import { PlanDrawing } from './plan/PlanDrawing';
import type { Ground } from './scene/ground';
import { pinsUnder } from './scene/markers';
import { segmentUnder } from './scene/strokes';
import { useScene } from './scene/use-scene';
import { useCamera } from './use-camera';
import type { MapSize } from './viewport';

export interface MapBehaviour<Pin extends MapPin> {
  /** What the map shows, for a screen reader. A count of its pins is added. */
  label: string;
  /** The map opens here, and flies here whenever this is a new object. */
  focus?: MapFocus | null;
  onTap?: (tap: MapTap<Pin>) => void;
  /** Makes the chosen pin draggable. */
  onChosenMove?: (position: LatLng) => void;
  /** False for a still picture, with no buttons. A still close-up has no labels either. */
  interactive?: boolean;
  /** Further `MapButton`s. */
  buttons?: ReactNode;
}

interface MapFrameProps<Pin extends MapPin> extends MapLayers<Pin>, MapBehaviour<Pin> {
  ground: Ground;
  sectors: readonly Sector[];
  /** What "the whole circuit" takes in. */
  extent: readonly PlanePoint[];
  size: MapSize;
}

/** Joins camera, scene and renderer, once the map's size is known. */
export function MapFrame<Pin extends MapPin>(props: MapFrameProps<Pin>) {
  const { ground, sectors, extent, size, label, focus, chosen, onChosenMove, interactive = true } = props;
  const home = useMemo(() => findHome(extent, size, interactive), [extent, size, interactive]);
  const camera = useCamera(ground, size, home.view, focus);
  const view = interactive ? camera.drawn : (camera.goal ?? camera.view);
  const scene = useScene(ground, interactive || !focus ? sectors : null, props, view.pxPerM, home);
  const description = useMemo(() => describeMap(label, scene.markers), [label, scene.markers]);
  const positionAt = (point: PlanePoint): LatLng => roundPosition(ground.plane.toPosition(point));

  if (!interactive) {
    return (
      <View accessible role="img" aria-label={description} className="flex-1">
        <PlanDrawing scene={scene} size={size} view={view} drawn={view} squared={!ground.track} />
      </View>
    );
  }

  function reportTap(point: PlanePoint): void {
    const { pxPerM } = camera.view;
    props.onTap?.({
      position: positionAt(point),
      pxPerM,
      pins: pinsUnder(scene.markers, point, pxPerM),
      segment: segmentUnder(props.grip ?? [], ground, point, pxPerM),
    });
  }

  const handle =
    chosen && onChosenMove
      ? {
          point: ground.plane.toPoint(chosen),
          onMove: (point: PlanePoint) => onChosenMove(positionAt(point)),
        }
      : null;
  return (
    <>
      <MapRenderer {...{ ground, scene, size, camera, description, handle }} onTap={reportTap} />
      <MapControls camera={camera} home={home.view} upright={home.upright} turned={ground.turned}>
        {props.buttons}
      </MapControls>
    </>
  );
}
