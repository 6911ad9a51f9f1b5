import { positionOf, toLatLng, trackOf, type LatLng, type LngLat, type PlanePoint } from '@racetrack/domain';
import { useMemo } from 'react';
import { useCircuit } from '@/hooks/use-circuit';
import { useRecords } from '@/hooks/use-records';
import type { MapLayers } from './map-types';
import { layGround, type Ground } from './scene/ground';

/** Where the circuit is: at its outline, else its pins, else its centre. Null while nothing says. */
export function useCircuitAnchor(): LatLng | null {
  const { outline, centre } = useCircuit().circuit;
  const assets = useRecords('asset');
  return useMemo(() => {
    if (outline) return toLatLng(outline[0]!);
    const placed = assets.find((asset) => !asset.archivedAt && positionOf(asset));
    return placed ? positionOf(placed) : centre;
  }, [outline, assets, centre]);
}

export interface GroundOptions {
  /** Drawn in place of the stored outline. */
  outline?: LngLat[] | null;
  /** Where to open when the circuit does not know where it is. */
  around?: LatLng | null;
}

/** The origin is snapped to this, so that the plane stays put as pins come and go. */
const snap = (degrees: number): number => Math.round(degrees * 10) / 10;

/** The circuit laid flat, and the points that its whole view takes in. Null where there is nothing to show. */
export function useGround(
  { outline: draft, around }: GroundOptions,
  { route, grip, heat }: MapLayers,
): { ground: Ground; extent: readonly PlanePoint[] } | null {
  const { circuit } = useCircuit();
  const assets = useRecords('asset');
  const anchor = useCircuitAnchor() ?? around;
  const outline = draft === undefined ? circuit.outline : draft;
  const { lengthM } = circuit;

  const landmarks = useMemo((): LatLng[] | null => {
    if (outline) return null;
    const recorded = [
      ...assets.flatMap((asset) => (!asset.archivedAt && positionOf(asset)) || []),
      ...(route ?? []),
      ...(grip ?? []).flatMap(({ path }) => path.map(toLatLng)),
      ...(heat ?? []),
    ];
    return recorded.length === 0 && anchor ? [anchor] : recorded;
  }, [outline, assets, route, grip, heat, anchor]);

  const first = outline ? toLatLng(outline[0]!) : landmarks?.[0];
  const lat = first && snap(first.lat);
  const lng = first && snap(first.lng);
  const ground = useMemo(() => {
    if (lat === undefined || lng === undefined) return null;
    return layGround({ lat, lng }, outline, trackOf({ outline, lengthM }));
  }, [lat, lng, outline, lengthM]);

  return useMemo(
    () => ground && { ground, extent: landmarks?.map(ground.plane.toPoint) ?? ground.ring },
    [ground, landmarks],
  );
}
