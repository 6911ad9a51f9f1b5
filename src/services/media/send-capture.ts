import { mediaContentPath, Refusal, type Media, type RefusalCode } from '@racetrack/domain';
import { Unreachable } from '../backend/errors';
import { failureOf } from '../backend/exchange';
import type { RouteRequest } from '../backend/types';
import type { MediaFiles, Transfer } from '../device/media-files-types';
import type { SyncEngine } from '../engine';
import type { Announcement, Capture } from './captures';

/** The server's record, or null where it answers with the refusal `absence`. */
export async function askAboutMedia(
  { connection, backend }: SyncEngine,
  request: RouteRequest,
  absence: RefusalCode = 'not_found',
): Promise<Media | null> {
  try {
    return await connection.track(backend.request<Media>(request));
  } catch (error) {
    if (error instanceof Refusal && error.code === absence) return null;
    throw error;
  }
}

/** A 404 may mean deleted, lost in a restore, or no access. This tells them apart: only a deleted id is taken. */
async function announceAgain(engine: SyncEngine, media: Announcement): Promise<Media | null> {
  await engine.outbox.reload();
  if (engine.outbox.isUnsent(media.id)) throw new Error('Another tab has yet to announce it.');
  return askAboutMedia(engine, { method: 'POST', path: '/media', body: media }, 'id_taken');
}

function parseAnswer(body: string): Partial<Media> | null {
  try {
    return JSON.parse(body) as Partial<Media>;
  } catch {
    return null;
  }
}

/** One try. Rejects with the server's `Refusal`, or with anything else where no answer came. */
export async function sendCapture(
  engine: SyncEngine,
  files: MediaFiles,
  { media, file }: Capture,
  watch: Pick<Transfer, 'signal' | 'onProgress'>,
): Promise<'uploaded' | 'deleted'> {
  // Asking first spares a second 200 MB after a lost reply.
  const known =
    (await askAboutMedia(engine, { method: 'GET', path: `/media/${media.id}` })) ??
    (await announceAgain(engine, media));
  if (!known) return 'deleted';
  if (known.uploadState === 'uploaded') return 'uploaded';
  if (!(await files.open(file)))
    throw new Refusal('bad_file', 'Its file is no longer on this device. Remove it and add it again.');

  const { backend } = engine;
  const { status, body } = await files.put(file, {
    ...watch,
    url: backend.urlOf(mediaContentPath(media.id)),
    headers: { ...(await backend.authorization()), 'Content-Type': 'application/octet-stream' },
  });
  const answer = parseAnswer(body);
  // It was deleted on the way, or access has ended. The next try finds out which.
  if (status === 404) throw new Unreachable();
  // A Wi-Fi login page also says 200.
  if (answer?.id !== media.id || answer.uploadState !== 'uploaded') throw failureOf(status, answer);
  return 'uploaded';
}
