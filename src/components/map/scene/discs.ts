import type { LatLng, PlanePoint } from '@racetrack/domain';
import type { ColourToken } from '@/theme/tokens';
import type { MapLayers } from '../map-types';
import type { Ground } from './ground';
import { FINGER_REACH_PX, type Marker } from './markers';
import type { Extent } from './strokes';

export interface Disc {
  id: string;
  centres: PlanePoint[];
  radius: Extent;
  fill: ColourToken;
  fillOpacity: number;
  rim: ColourToken;
  rimPx: number;
}

type Look = Omit<Disc, 'id' | 'centres' | 'radius'>;

const HALO: Look = { fill: 'link', fillOpacity: 0.14, rim: 'link', rimPx: 1 };
const RING: Look = { fill: 'ink', fillOpacity: 0, rim: 'ink', rimPx: 2 };
const DOT: Look = { fill: 'accent', fillOpacity: 1, rim: 'ink', rimPx: 2 };
export const CHOSEN_PIN = { fill: 'ink', fillOpacity: 1, rim: 'accent', rimPx: 4 } satisfies Look;
export const CHOSEN_RADIUS_PX = 9;

const knownMetres = (accuracyM = 0): number => (Number.isFinite(accuracyM) ? accuracyM : 0);

/** A selected pin may stand clear of the track or be merged, and its ring must go where it is drawn. */
function drawnAt(position: LatLng, markers: readonly Marker[]): PlanePoint | undefined {
  return markers.find(({ pins }) =>
    pins.some(({ lat, lng }) => lat === position.lat && lng === position.lng),
  );
}

/** Every circle of the map, bottom first. Like the strokes, the list is always the same. */
export function drawDiscs(
  { plane }: Ground,
  markers: readonly Marker[],
  { me, selected, chosen, sketch = [] }: MapLayers,
): Disc[] {
  const at = (position?: LatLng | null): PlanePoint[] => (position ? [plane.toPoint(position)] : []);
  const ringed = selected ? [drawnAt(selected, markers) ?? plane.toPoint(selected)] : [];
  return [
    { id: 'sketch-corners', centres: sketch.map(plane.toPoint), radius: { leastPx: 4 }, ...DOT },
    {
      id: 'me-accuracy',
      centres: at(me),
      radius: { leastPx: 13, metres: knownMetres(me?.accuracyM) },
      ...HALO,
    },
    { id: 'me', centres: at(me), radius: { leastPx: 6 }, ...DOT },
    { id: 'selected', centres: ringed, radius: { leastPx: 15 }, ...RING },
    {
      id: 'chosen-accuracy',
      centres: at(chosen),
      radius: { leastPx: FINGER_REACH_PX, metres: knownMetres(chosen?.accuracyM) },
      ...HALO,
    },
    { id: 'chosen', centres: at(chosen), radius: { leastPx: CHOSEN_RADIUS_PX }, ...CHOSEN_PIN },
  ];
}
