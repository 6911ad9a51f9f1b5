import type { Media } from '@racetrack/domain';
import { createStore } from 'zustand/vanilla';
import { createTurns } from '@/utils/in-turn';
import { untilAborted, type SyncContext } from '../context';
import { readAllJson, readJson, writeJson } from '../device/stored-json';
import { storageKeys } from '../storage-keys';

/** The input of `media.create`. */
export type Announcement = Pick<Media, 'id' | 'circuitId' | 'kind' | 'mime' | 'name' | 'sizeBytes'>;
export type NewCapture = Omit<Announcement, 'id' | 'circuitId'> & { uri: string };

/** Media that was added on this device. */
export interface Capture {
  media: Announcement;
  /** Its name among the device's media files. */
  file: string;
  /** By the device's clock, in epoch milliseconds. */
  keptAt: number;
  uploaded: boolean;
  /** Why it will not be tried again until the user asks. */
  failure: string | null;
}

/** One user's captures, each under a key of its own, so that no write can damage another. */
export class Captures {
  readonly state = createStore<Record<string, Capture | undefined>>(() => ({}));
  private readonly prefix: string;
  /** Keeps an amendment from bringing back a capture that is being removed. */
  private readonly inTurn = createTurns();
  private loaded = false;

  constructor(private readonly context: SyncContext) {
    this.prefix = storageKeys(context.account.id).captures;
    const follow = (key: string): void => {
      if (key.startsWith(this.prefix)) this.reread(key.slice(this.prefix.length)).catch(() => {});
    };
    untilAborted(context.signal, context.tabs.onAnnounced(follow));
  }

  get(id: string): Capture | undefined {
    return this.state.getState()[id];
  }

  all(): Capture[] {
    return Object.values(this.state.getState()).filter((capture) => capture !== undefined);
  }

  /** Reads storage once. A read that failed is made again at the next call. */
  load(): Promise<void> {
    return this.inTurn(async () => {
      if (this.loaded) return;
      const stored = await readAllJson<Capture>(this.context.storage, this.prefix);
      this.loaded = true;
      this.state.setState(Object.fromEntries(stored.map((capture) => [capture.media.id, capture])));
    });
  }

  /** Takes in what another tab has done to it. */
  reread(id: string): Promise<void> {
    return this.inTurn(async () => {
      const stored = await readJson<Capture>(this.context.storage, this.prefix + id);
      this.state.setState({ [id]: stored ?? undefined });
    });
  }

  add(capture: Capture): Promise<void> {
    return this.inTurn(() => this.store(capture.media.id, capture));
  }

  /** Does nothing to a capture that was removed meanwhile. */
  amend(id: string, fields: Partial<Capture>): Promise<void> {
    return this.inTurn(async () => {
      const capture = this.get(id);
      if (capture) await this.store(id, { ...capture, ...fields });
    });
  }

  remove(id: string): Promise<void> {
    return this.inTurn(() => this.store(id, undefined));
  }

  private async store(id: string, capture: Capture | undefined): Promise<void> {
    const { storage, tabs } = this.context;
    const key = this.prefix + id;
    await (capture ? writeJson(storage, key, capture) : storage.remove([key]));
    this.state.setState({ [id]: capture });
    tabs.announce(key);
  }
}
