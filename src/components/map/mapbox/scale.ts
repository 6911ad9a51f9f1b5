import type { LineLayerStyle } from '@rnmapbox/maps';
import type { Extent } from '../scene/strokes';

const EQUATOR_M = 40_075_016.686;
/** At zoom 0, Mapbox draws the world this wide. */
const WORLD_PX = 512;
const LAST_ZOOM = 24;

const pxPerMetreAtZoomZero = (lat: number): number =>
  WORLD_PX / (EQUATOR_M * Math.cos((lat * Math.PI) / 180));

export const toZoom = (pxPerM: number, lat: number): number => Math.log2(pxPerM / pxPerMetreAtZoomZero(lat));
export const fromZoom = (zoom: number, lat: number): number => pxPerMetreAtZoomZero(lat) * 2 ** zoom;

/** A style value that follows an extent through a pinch. Below its first stop, Mapbox holds that stop's value. */
export function extentStyle({ leastPx, metres = 0 }: Extent, lat: number): LineLayerStyle['lineWidth'] {
  const lastPx = metres * fromZoom(LAST_ZOOM, lat);
  if (lastPx <= leastPx) return leastPx;
  const firstZoom = toZoom(leastPx / metres, lat);
  return ['interpolate', ['exponential', 2], ['zoom'], firstZoom, leastPx, LAST_ZOOM, lastPx];
}
