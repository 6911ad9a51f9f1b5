import { toLngLat, type PlanePoint } from '@racetrack/domain';
import { Camera, MapView, PointAnnotation, type MapState } from '@rnmapbox/maps';
import type { Feature, Point, Position } from 'geojson';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/use-palette';
import { FLIGHT_MS, type RendererProps } from '../renderer';
import { CHOSEN_PIN, CHOSEN_RADIUS_PX } from '../scene/discs';
import { FINGER_REACH_PX } from '../scene/markers';
import type { Viewport } from '../viewport';
import { DiscSources, HeatSource, LabelSource, MarkerSource, StrokeSources } from './MapboxLayers';
import { fromZoom, toZoom } from './scale';

/** Barriers and gravel show on imagery, and on no street map. */
const SATELLITE_STYLE = 'mapbox://styles/mapbox/satellite-v9';
const WEST = 270;
/** Mapbox's terms require both. They stand above the scale bar, clear of the buttons. */
const LOGO_POSITION = { bottom: 34, left: 12 };
const ATTRIBUTION_POSITION = { bottom: 34, left: 104 };

export interface MapboxRendererProps extends RendererProps {
  /** False while the style loads, when the plan covers this view and owns the camera. */
  shown: boolean;
  onStyleLoaded: () => void;
  onLoadingError: () => void;
}

export function MapboxRenderer(props: MapboxRendererProps) {
  const { ground, scene, camera, description, handle, shown, onTap, onStyleLoaded, onLoadingError } = props;
  const { plane, origin } = ground;
  const nativeCamera = useRef<Camera>(null);

  const pointAt = ([lng, lat]: Position): PlanePoint => plane.toPoint({ lat: lat!, lng: lng! });
  const stopAt = (view: Viewport) => ({
    centerCoordinate: toLngLat(plane.toPosition(view)),
    zoomLevel: toZoom(view.pxPerM, origin.lat),
    heading: ground.turned ? WEST : 0,
  });
  const [opening] = useState(() => stopAt(camera.view));

  const send = useEffectEvent((goal: Viewport | null) =>
    nativeCamera.current?.setCamera({
      ...stopAt(goal ?? camera.view),
      animationMode: goal ? 'easeTo' : 'none',
      animationDuration: goal ? FLIGHT_MS : 0,
    }),
  );
  // The user may have moved the plan while the style loaded.
  useEffect(() => void (shown && send(null)), [shown]);
  useEffect(() => void (shown && camera.goal && send(camera.goal)), [shown, camera.goal]);

  function follow({ properties: { center, zoom }, gestures }: MapState): void {
    if (!shown) return;
    const view = { ...pointAt(center), pxPerM: fromZoom(zoom, origin.lat) };
    if (gestures.isGestureActive) camera.steer(() => view);
    else camera.report(view);
  }

  const drag = ({ geometry }: Feature<Point>): void => handle?.onMove(pointAt(geometry.coordinates));

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      accessibilityLabel={description}
      styleURL={SATELLITE_STYLE}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={LOGO_POSITION}
      attributionPosition={ATTRIBUTION_POSITION}
      // On Android: a texture view is clipped like any other view, and a scrolling form leaves pans to the map.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      onDidFinishLoadingStyle={onStyleLoaded}
      onMapLoadingError={onLoadingError}
      onCameraChanged={follow}
      onPress={({ geometry }) => onTap(pointAt(geometry.coordinates))}
    >
      <Camera ref={nativeCamera} defaultSettings={opening} />
      <StrokeSources ground={ground} items={scene.strokes} />
      <HeatSource ground={ground} items={scene.heat} />
      <LabelSource ground={ground} items={scene.labels} />
      <MarkerSource
        ground={ground}
        items={scene.markers}
        opacity={scene.markerOpacity}
        pxPerM={camera.drawn.pxPerM}
      />
      <DiscSources ground={ground} items={scene.discs} />
      {handle && (
        <PointAnnotation
          id="chosen"
          draggable
          coordinate={toLngLat(plane.toPosition(handle.point))}
          onDrag={drag}
          onDragEnd={drag}
        >
          <DragHandle />
        </PointAnnotation>
      )}
    </MapView>
  );
}

/** A layer cannot be dragged, so this one annotation covers the chosen pin. A long press picks it up. */
function DragHandle() {
  const palette = usePalette();
  const across = 2 * (CHOSEN_RADIUS_PX + CHOSEN_PIN.rimPx);
  return (
    <View collapsable={false} style={{ padding: FINGER_REACH_PX - across / 2 }}>
      <View
        style={{
          width: across,
          height: across,
          borderRadius: across / 2,
          borderWidth: CHOSEN_PIN.rimPx,
          borderColor: palette[CHOSEN_PIN.rim],
          backgroundColor: palette[CHOSEN_PIN.fill],
        }}
      />
    </View>
  );
}
