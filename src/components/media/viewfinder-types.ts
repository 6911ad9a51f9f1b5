import type { Ref } from 'react';

/** At 720p this fills about 60 MB in two minutes, where 1080p at a phone's own rate can pass the limit. */
export const VIDEO_BITS_PER_SECOND = 4_000_000;

/** Each promise resolves to the address of a file in the cache. */
export interface ViewfinderHandle {
  takePhoto(): Promise<string>;
  /** Resolves once `stop` is called or a limit is reached. */
  record(): Promise<string>;
  stop(): void;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  kind: 'photo' | 'video';
  withSound: boolean;
  /** A browser has none. */
  torch: boolean;
  onReady: () => void;
  onFailure: () => void;
}
