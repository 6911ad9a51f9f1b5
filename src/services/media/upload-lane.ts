import { Refusal } from '@racetrack/domain';
import { coalesced } from '@/utils/in-turn';
import { NotStored } from '../backend/errors';
import { untilAborted } from '../context';
import type { MediaFiles } from '../device/media-files-types';
import type { SyncEngine } from '../engine';
import { deleteIfAbandoned } from './abandoned';
import { Captures, type Announcement, type Capture, type NewCapture } from './captures';
import { askAboutMedia } from './send-capture';
import { Uploader, uploadLock } from './uploader';

/** An uploaded photo stays on the device this long, and so shows with no signal. */
const KEEP_MS = 7 * 24 * 60 * 60 * 1000;

/** One user's media, from the shutter until the server holds it. */
export class UploadLane {
  readonly captures: Captures;
  readonly uploader: Uploader;
  /** Not to be sent for the moment: being added or deleted. */
  private readonly paused = new Set<string>();
  private ready = false;

  constructor(
    private readonly engine: SyncEngine,
    private readonly files: MediaFiles,
  ) {
    const { outbox, connection, signal } = engine;
    this.captures = new Captures(engine);
    this.uploader = new Uploader(
      engine,
      files,
      this.captures,
      (id) => this.ready && !this.paused.has(id) && !outbox.isUnsent(id),
      (capture, outcome) => (outcome === 'deleted' ? this.forget(capture.media.id) : this.finish(capture)),
    );
    const subscriptions = [
      this.captures.state.subscribe(this.refresh),
      outbox.subscribe(this.refresh),
      outbox.onDiscarded(({ creates }) => creates.forEach((id) => this.forget(id).catch(() => {}))),
      connection.onRetryCue(() => {
        this.uploader.hurry();
        void this.resume();
      }),
    ];
    untilAborted(signal, () => subscriptions.forEach((stop) => stop()));
    void this.resume();
  }

  /** Resolves to the media's id once file and write are both stored. Throws `Refusal` or `NotStored`. */
  async add(circuitId: string, { uri, ...described }: NewCapture): Promise<string> {
    const media = { ...described, id: this.engine.newId(), circuitId };
    const notStored = (cause: unknown) => Promise.reject(new NotStored(cause));
    const file = await this.files.keep(uri, media.id).catch(notStored);
    // No tab may try the upload between the two stores.
    await this.engine.tabs.exclusive(uploadLock(media.id), () =>
      this.whilePaused(media.id, async () => {
        try {
          await this.captures
            .add({ media, file, keptAt: Date.now(), uploaded: false, failure: null })
            .catch(notStored);
          await this.engine.submit(circuitId, 'media.create', media);
        } catch (error) {
          await Promise.allSettled([this.captures.remove(media.id), this.files.remove(file)]);
          throw error;
        }
      }),
    );
    return media.id;
  }

  async retry(id: string): Promise<void> {
    const refused = this.refusedAnnouncement(id);
    if (refused) await this.engine.outbox.retry(refused.key);
    await this.captures.amend(id, { failure: null });
    this.engine.connection.cueRetry();
  }

  /** Deletes media for everyone, whichever device it came from. */
  delete({ id, circuitId }: Pick<Announcement, 'id' | 'circuitId'>): Promise<void> {
    const { engine } = this;
    return this.whilePaused(id, async () => {
      this.uploader.cancel(id);
      const refused = this.refusedAnnouncement(id);
      if (refused) await engine.outbox.discard(refused.key);
      else
        await engine.submit(circuitId, 'media.delete', { mediaId: id }).catch((error: unknown) => {
          if (!(error instanceof Refusal) || error.code !== 'not_found') throw error;
          // This device holds no copy of the circuit, though the server may still hold the record.
          return askAboutMedia(engine, { method: 'DELETE', path: `/media/${id}` });
        });
      await this.forget(id);
    });
  }

  /** For sign-out. What the server lacks stays, for the user's return. */
  async dropUploadedFiles(): Promise<void> {
    for (const { uploaded, file } of this.captures.all()) if (uploaded) await this.files.remove(file);
  }

  /** Why this capture needs the user, if it does. */
  failureOf({ media, failure }: Capture): string | null {
    return this.refusedAnnouncement(media.id)?.reason ?? failure;
  }

  private refusedAnnouncement(id: string): { key: string; reason: string } | undefined {
    const write = this.engine.outbox.writes.find(({ creates }) => creates.includes(id));
    return write?.state.kind === 'refused'
      ? { key: write.key, reason: write.state.refusal.message }
      : undefined;
  }

  private async whilePaused(id: string, work: () => Promise<void>): Promise<void> {
    this.paused.add(id);
    try {
      await work();
    } finally {
      this.paused.delete(id);
      this.uploader.wake();
    }
  }

  private readonly refresh = (): void => {
    const unsent = this.captures.all().filter(({ uploaded }) => !uploaded);
    this.engine.reportUploads(
      unsent.map((capture) => ({
        circuitId: capture.media.circuitId,
        mediaId: capture.media.id,
        failed: this.failureOf(capture) !== null,
      })),
    );
    this.uploader.wake();
  };

  /** Picks up what an earlier run left, and lets go of old uploads. */
  private readonly resume = coalesced(async () => {
    try {
      await Promise.all([this.captures.load(), this.engine.outbox.load()]);
      this.ready = true;
      this.refresh();
      for (const { media, uploaded, keptAt } of this.captures.all()) {
        const isOld = uploaded && Date.now() - keptAt > KEEP_MS && this.engine.connection.online;
        if (isOld && (await deleteIfAbandoned(this.engine, media.id))) await this.forget(media.id);
      }
    } catch {
      // The next cue tries again.
    }
  });

  private async finish({ media, file }: Capture): Promise<void> {
    await this.captures.amend(media.id, { uploaded: true, keptAt: Date.now() });
    this.engine.outbox.releaseHeld();
    if (media.kind !== 'photo') await this.files.remove(file);
  }

  private async forget(id: string): Promise<void> {
    const capture = this.captures.get(id);
    if (!capture) return;
    await this.files.remove(capture.file);
    await this.captures.remove(id);
  }
}
