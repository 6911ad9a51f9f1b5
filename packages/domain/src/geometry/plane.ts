import CheapRuler from 'cheap-ruler';
import type { LatLng, LngLat } from '../records/types';

/** Metres east and north of a plane's origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

/** The ground around one position, taken as flat. Across a circuit the error is well under a metre. */
export interface Plane {
  toPoint(position: LatLng): PlanePoint;
  toPosition(point: PlanePoint): LatLng;
}

export const toLngLat = ({ lat, lng }: LatLng): LngLat => [lng, lat];
export const toLatLng = ([lng, lat]: LngLat): LatLng => ({ lat, lng });

/** A record's position, or null where it is not placed. */
export function positionOf({ lat, lng }: { lat: number | null; lng: number | null }): LatLng | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Seven decimals of a degree are a centimetre. */
export function roundPosition({ lat, lng }: LatLng): LatLng {
  return { lat: Math.round(lat * 1e7) / 1e7 + 0, lng: Math.round(lng * 1e7) / 1e7 + 0 };
}

const wrapLongitude = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);

export function planeAt(origin: LatLng): Plane {
  const ruler = new CheapRuler(origin.lat, 'meters');
  const metresPerLng = ruler.distance([0, 0], [1, 0]);
  const metresPerLat = ruler.distance([0, 0], [0, 1]);
  return {
    toPoint: ({ lat, lng }) => ({
      x: wrapLongitude(lng - origin.lng) * metresPerLng,
      y: (lat - origin.lat) * metresPerLat,
    }),
    toPosition: ({ x, y }) => ({
      lat: origin.lat + y / metresPerLat,
      lng: wrapLongitude(origin.lng + x / metresPerLng),
    }),
  };
}

export function metresBetween(a: LatLng, b: LatLng): number {
  return new CheapRuler((a.lat + b.lat) / 2, 'meters').distance(toLngLat(a), toLngLat(b));
}
