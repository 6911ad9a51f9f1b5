import { mediaFiles } from '../device/media-files';
import type { SyncEngine } from '../engine';
import { UploadLane } from './upload-lane';

const lanes = new WeakMap<SyncEngine, UploadLane>();

/** The engine's upload lane, which starts at the first call and stops with the engine. */
export function laneOf(engine: SyncEngine): UploadLane {
  let lane = lanes.get(engine);
  if (!lane) lanes.set(engine, (lane = new UploadLane(engine, mediaFiles)));
  return lane;
}
