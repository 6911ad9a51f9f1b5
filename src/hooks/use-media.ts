import { mediaContentPath, type Media } from '@racetrack/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { mediaFiles } from '@/services/device/media-files';
import type { MediaSource } from '@/services/device/media-files-types';
import type { Intake } from '@/services/device/media-pickers';
import type { Capture } from '@/services/media/captures';
import { laneOf } from '@/services/media/lanes';
import { prepareIntake } from '@/services/media/prepare-intake';
import type { UploadLane } from '@/services/media/upload-lane';
import { useCircuit } from './use-circuit';
import { useEngine } from './use-engine';

export function useUploadLane(): UploadLane {
  return laneOf(useEngine());
}

/** The function resolves to the new media's id, once it is safe on the device. */
export function useAddMedia(): (intake: Intake) => Promise<string> {
  const lane = useUploadLane();
  const { circuit } = useCircuit();
  return async (intake) => lane.add(circuit.id, await prepareIntake(intake));
}

function useCapture(mediaId: string): Capture | undefined {
  return useStore(useUploadLane().captures.state, (captures) => captures[mediaId]);
}

export function useWaitingCaptures(circuitId?: string): Capture[] {
  return Object.values(useStore(useUploadLane().captures.state))
    .filter((capture) => capture !== undefined)
    .filter(({ media, uploaded }) => !uploaded && (!circuitId || media.circuitId === circuitId))
    .sort((a, b) => a.keptAt - b.keptAt);
}

export interface Upload {
  /** This device holds the file. */
  isHere: boolean;
  /** From 0 to 1, while its bytes are moving. */
  progress: number | undefined;
  failure: string | null;
}

/** Null once the server holds the file. */
export function useUpload({ id, uploadState }: Pick<Media, 'id' | 'uploadState'>): Upload | null {
  const lane = useUploadLane();
  const capture = useCapture(id);
  const progress = useStore(lane.uploader.progress, (fractions) => fractions[id]);
  const failure = useStore(useEngine().outbox.state, () => (capture ? lane.failureOf(capture) : null));
  if (uploadState === 'uploaded' || capture?.uploaded) return null;
  return { isHere: capture !== undefined, progress, failure };
}

/** The device's own file, else the server's. Undefined while it is looked up, and null where there is neither. */
export function useMediaSource(media: Media, size: 'thumbnail' | 'whole'): MediaSource | null | undefined {
  const { backend } = useEngine();
  const { id, kind } = media;
  const capture = useCapture(id);
  const file = capture?.file;
  const isOnServer = media.uploadState === 'uploaded' || capture?.uploaded === true;
  const [found, setFound] = useState<{ id: string; source: MediaSource | null }>();

  useEffect(() => {
    async function find(): Promise<MediaSource | null> {
      if (size === 'thumbnail' && kind !== 'photo') return null;
      // Only a photo's file outlives its upload.
      const isKept = file && (kind === 'photo' || !isOnServer);
      const uri = isKept && (await mediaFiles.open(file).catch(() => null));
      if (uri) return { uri };
      if (!isOnServer) return null;
      const path = mediaContentPath(id) + (size === 'thumbnail' ? '?size=thumbnail' : '');
      return mediaFiles.remote(backend.urlOf(path), await backend.authorization());
    }
    let isCurrent = true;
    void find()
      .catch(() => null)
      .then((source) => {
        // The same address keeps its object, so that an image does not load again.
        if (isCurrent)
          setFound((last) => (last?.id === id && last.source?.uri === source?.uri ? last : { id, source }));
      });
    return () => {
      isCurrent = false;
    };
  }, [backend, file, id, isOnServer, kind, size]);

  return found?.id === id ? found.source : undefined;
}
