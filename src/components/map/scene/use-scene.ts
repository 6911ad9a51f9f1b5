import type { PlanePoint, Sector } from '@racetrack/domain';
import { useMemo } from 'react';
import type { Home } from '../home-view';
import type { MapLayers, MapPin } from '../map-types';
import { drawDiscs, type Disc } from './discs';
import type { Ground } from './ground';
import { placeLabels, type MapLabel } from './labels';
import { mergePins, type Marker } from './markers';
import { drawStrokes, type Stroke } from './strokes';

/** All that the map shows at one scale, in metres on the plane. The plan and Mapbox both draw just this. */
export interface Scene<Pin extends MapPin = MapPin> {
  strokes: Stroke[];
  heat: PlanePoint[];
  labels: MapLabel[];
  markers: Marker<Pin>[];
  markerOpacity: number;
  discs: Disc[];
}

export const HEAT_RADIUS_PX = 30;

/** Each part keeps its identity until its own input changes, so a filter redraws only the pins. */
export function useScene<Pin extends MapPin>(
  ground: Ground,
  sectors: readonly Sector[] | null,
  layers: MapLayers<Pin>,
  pxPerM: number,
  home: Home,
): Scene<Pin> {
  const { pins, route, grip, heat, sketch, stretch, me, selected, chosen } = layers;
  const markers = useMemo(() => mergePins(pins ?? [], ground, pxPerM), [pins, ground, pxPerM]);
  return {
    markers,
    // Other pins step back from the one that is being placed.
    markerOpacity: chosen ? 0.55 : 1,
    strokes: useMemo(
      () => drawStrokes(ground, sectors ?? [], { route, grip, sketch, stretch }, pxPerM),
      [ground, sectors, route, grip, sketch, stretch, pxPerM],
    ),
    heat: useMemo(() => (heat ?? []).map(ground.plane.toPoint), [heat, ground]),
    labels: useMemo(
      () => (sectors ? placeLabels(ground, sectors, pxPerM, home) : []),
      [ground, sectors, pxPerM, home],
    ),
    discs: useMemo(
      () => drawDiscs(ground, markers, { me, selected, chosen, sketch }),
      [ground, markers, me, selected, chosen, sketch],
    ),
  };
}
