import { createStore } from 'zustand/vanilla';
import { explainError } from '@/utils/explain-error';
import { isPassing } from '../backend/errors';
import { untilAborted } from '../context';
import type { MediaFiles } from '../device/media-files-types';
import type { SyncEngine } from '../engine';
import { backoffMs } from '../outbox/backoff';
import type { Capture, Captures } from './captures';
import { sendCapture } from './send-capture';

/** Cues can come in a stream while the connection flaps. */
const LEAST_WAIT_MS = 1_000;

interface Setback {
  count: number;
  /** Both in epoch milliseconds. */
  failedAt: number;
  dueAt: number;
}

export const uploadLock = (id: string): string => `upload ${id}`;

const isPhoto = ({ media }: Capture): boolean => media.kind === 'photo';

/**
 * Sends captures beside the outbox, never through it. Photos go one at a time, oldest first. The rest go smallest
 * first, and start only while no photo is being sent. A photo never waits for one of them.
 */
export class Uploader {
  /** From 0 to 1, for each capture whose bytes are moving. */
  readonly progress = createStore<Record<string, number | undefined>>(() => ({}));
  private readonly running = new Map<string, { capture: Capture; cancel: AbortController }>();
  private readonly setbacks = new Map<string, Setback>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly engine: SyncEngine,
    private readonly files: MediaFiles,
    private readonly captures: Captures,
    private readonly mayStart: (id: string) => boolean,
    private readonly onSettled: (capture: Capture, outcome: 'uploaded' | 'deleted') => Promise<void>,
  ) {
    untilAborted(engine.signal, () => {
      clearTimeout(this.timer);
      for (const id of this.running.keys()) this.cancel(id);
    });
  }

  /** Starts what can start, and arranges the next try for the rest. */
  readonly wake = (): void => {
    clearTimeout(this.timer);
    if (this.engine.signal.aborted) return;
    const now = Date.now();
    const dueAt = ({ media }: Capture): number => this.setbacks.get(media.id)?.dueAt ?? 0;
    const waiting = this.captures
      .all()
      .filter(({ media, uploaded, failure }) => !uploaded && !failure && this.mayStart(media.id))
      .filter(({ media }) => !this.running.has(media.id));
    const due = waiting.filter((capture) => dueAt(capture) <= now);
    const [photo] = due.filter(isPhoto).sort((a, b) => a.keptAt - b.keptAt);
    const [other] = due
      .filter((capture) => !isPhoto(capture))
      .sort((a, b) => a.media.sizeBytes - b.media.sizeBytes);
    if (photo && ![...this.running.values()].some(({ capture }) => isPhoto(capture))) void this.send(photo);
    if (other && this.running.size === 0) void this.send(other);

    const nextAt = Math.min(...waiting.map(dueAt).filter((at) => at > now));
    if (nextAt < Infinity) this.timer = setTimeout(this.wake, nextAt - now);
  };

  /** Cuts every wait short. */
  hurry(): void {
    for (const setback of this.setbacks.values())
      setback.dueAt = Math.min(setback.failedAt, Date.now()) + LEAST_WAIT_MS;
    this.wake();
  }

  cancel(id: string): void {
    this.running.get(id)?.cancel.abort();
  }

  private async send(capture: Capture): Promise<void> {
    const { id } = capture.media;
    const cancel = new AbortController();
    this.running.set(id, { capture, cancel });
    try {
      await this.engine.tabs.exclusive(uploadLock(id), () => this.attempt(id, cancel.signal));
      this.setbacks.delete(id);
    } catch {
      const count = (this.setbacks.get(id)?.count ?? 0) + 1;
      this.setbacks.set(id, { count, failedAt: Date.now(), dueAt: Date.now() + backoffMs(count) });
    }
    this.running.delete(id);
    this.progress.setState({ [id]: undefined });
    this.wake();
  }

  /** Rejects where a later try may succeed. */
  private async attempt(id: string, signal: AbortSignal): Promise<void> {
    // Another tab may have sent or removed it.
    await this.captures.reread(id);
    const capture = this.captures.get(id);
    if (!capture || capture.uploaded || capture.failure) return;
    const onProgress = (fraction: number): void => this.progress.setState({ [id]: fraction });
    try {
      await this.onSettled(
        capture,
        await sendCapture(this.engine, this.files, capture, { signal, onProgress }),
      );
    } catch (error) {
      if (isPassing(error)) throw error;
      await this.captures.amend(id, { failure: explainError(error) });
    }
  }
}
