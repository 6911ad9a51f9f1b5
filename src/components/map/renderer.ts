import type { PlanePoint } from '@racetrack/domain';
import type { Ground } from './scene/ground';
import type { Scene } from './scene/use-scene';
import type { Camera } from './use-camera';
import type { MapSize } from './viewport';

/** What the plan and the Mapbox view both take. */
export interface RendererProps {
  ground: Ground;
  scene: Scene;
  size: MapSize;
  camera: Camera;
  /** What a screen reader says of the map. */
  description: string;
  onTap: (point: PlanePoint) => void;
  /** The chosen pin, where it may be dragged. */
  handle: { point: PlanePoint; onMove: (point: PlanePoint) => void } | null;
}

export const FLIGHT_MS = 280;
