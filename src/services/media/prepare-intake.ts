import { checkMediaSize, fieldRefusal, LIMITS, type Medium } from '@racetrack/domain';
import { mediaFiles } from '../device/media-files';
import type { Intake } from '../device/media-pickers';
import { shrinkPhoto } from '../device/photo';
import type { NewCapture } from './captures';

const USUAL_MIME: Record<Medium, string> = {
  photo: 'image/jpeg',
  video: 'video/mp4',
  audio: 'audio/mp4',
  file: 'application/octet-stream',
};

async function asStoredPhoto(uri: string): Promise<string> {
  try {
    return await shrinkPhoto(uri);
  } catch {
    throw fieldRefusal('photo', 'That picture could not be read. Use a JPEG or PNG, or take a new photo.');
  } finally {
    mediaFiles.discard(uri);
  }
}

/** Shrinks a photo and holds everything to the limits, before any of it is kept. Throws a `Refusal`. */
export async function prepareIntake({
  kind,
  mime,
  name,
  seconds = 0,
  ...intake
}: Intake): Promise<NewCapture> {
  const uri = kind === 'photo' ? await asStoredPhoto(intake.uri) : intake.uri;
  try {
    // A camera that stops at the limit overshoots by a frame or two. A browser's recording may state no length.
    if (Number.isFinite(seconds) && Math.floor(seconds) > LIMITS.videoSeconds)
      throw fieldRefusal(
        'video',
        `That video is over ${LIMITS.videoSeconds / 60} minutes long. Trim it first.`,
      );
    const sizeBytes = await mediaFiles.measure(uri);
    if (!sizeBytes) throw fieldRefusal('sizeBytes', 'This file is empty.');
    checkMediaSize(kind, sizeBytes);
    // The end of a name holds its extension.
    const shortName = name?.slice(-LIMITS.nameCharacters) ?? null;
    return { uri, kind, mime: mime || USUAL_MIME[kind], name: shortName, sizeBytes };
  } catch (error) {
    mediaFiles.discard(uri);
    throw error;
  }
}
