import type { Condition, GripSegment, LapRange, LatLng, RoutePoint } from '@racetrack/domain';
import type { Fix } from '@/services/device/fix';

/** An asset is one as it stands. A pin with no position is not drawn. */
export interface MapPin {
  id: string;
  lat: number | null;
  lng: number | null;
  condition: Condition;
}

export interface MapLayers<Pin extends MapPin = MapPin> {
  pins?: readonly Pin[];
  route?: readonly RoutePoint[];
  grip?: readonly GripSegment[];
  heat?: readonly LatLng[];
  /** A line that is being drawn, point by point. */
  sketch?: readonly LatLng[];
  /** A highlighted part of the lap. */
  stretch?: LapRange | null;
  me?: Fix | null;
  /** Gets a ring. */
  selected?: LatLng | null;
  /** The position that is being picked. */
  chosen?: (LatLng & { accuracyM?: number }) | null;
}

export type MapFocus = { position: LatLng; spanM?: number } | { range: LapRange };

export interface MapTap<Pin extends MapPin = MapPin> {
  position: LatLng;
  /** The map's scale at the time, which tells how exact the tap can be. */
  pxPerM: number;
  /** Every pin under the finger, merged ones included, worst first. */
  pins: Pin[];
  segment: GripSegment | null;
}
