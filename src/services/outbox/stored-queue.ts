import { compareText, sameValue } from '@racetrack/domain';
import { createStore } from 'zustand/vanilla';
import { createTurns } from '@/utils/in-turn';
import { NotStored } from '../backend/errors';
import { untilAborted, type SyncContext } from '../context';
import { readAllJson, readJson, writeJson } from '../device/stored-json';
import { storageKeys } from '../storage-keys';
import type { QueuedWrite, WriteState } from './queued-write';

const byOrder = (a: QueuedWrite, b: QueuedWrite) => a.order - b.order || compareText(a.key, b.key);

/** One user's writes, each under a storage key of its own, mirrored in memory and across tabs. */
export class StoredQueue {
  readonly state = createStore<{ writes: readonly QueuedWrite[] }>(() => ({ writes: [] }));
  private readonly prefix: string;
  private readonly inTurn = createTurns();
  private loaded = false;

  constructor(private readonly context: SyncContext) {
    this.prefix = storageKeys(context.account.id).outbox;
    const hear = (storageKey: string) => {
      // A failed read is made up for by the next `reload`.
      if (storageKey.startsWith(this.prefix))
        this.reread(storageKey.slice(this.prefix.length)).catch(() => {});
    };
    untilAborted(context.signal, context.tabs.onAnnounced(hear));
  }

  get writes(): readonly QueuedWrite[] {
    return this.state.getState().writes;
  }

  find(key: string): QueuedWrite | undefined {
    return this.writes.find((write) => write.key === key);
  }

  async load(): Promise<void> {
    if (!this.loaded) await this.reload();
  }

  reload(): Promise<void> {
    return this.inTurn(async () => {
      const writes = (await readAllJson<QueuedWrite>(this.context.storage, this.prefix)).sort(byOrder);
      this.loaded = true;
      if (!sameValue(writes, this.writes)) this.state.setState({ writes });
    });
  }

  /** Takes in what another tab has done to one write. Resolves to whether it had changed. */
  reread(key: string): Promise<boolean> {
    return this.inTurn(async () => {
      const stored = await readJson<QueuedWrite>(this.context.storage, this.prefix + key);
      const changed = !sameValue(stored, this.find(key) ?? null);
      if (changed) this.show([key], stored);
      return changed;
    });
  }

  /** Adds or replaces a write. It shows only once it is stored. */
  put(write: QueuedWrite): Promise<void> {
    return this.inTurn(async () => {
      try {
        await this.store(write);
      } catch (error) {
        // Storage may fail after it has written, and a write reported as not saved must not come back.
        if (!this.find(write.key))
          await this.context.storage.remove([this.prefix + write.key]).catch(() => {});
        throw new NotStored(error);
      }
      this.show([write.key], write);
    });
  }

  /** Records the server's word even where storage is full: at worst the write is sent again, which is harmless. */
  mark(key: string, state: WriteState): Promise<void> {
    return this.inTurn(async () => {
      const write = this.find(key);
      if (!write || sameValue(write.state, state)) return;
      const marked = { ...write, state };
      this.show([key], marked);
      await this.store(marked).catch(() => {});
    });
  }

  remove(keys: readonly string[]): Promise<void> {
    return this.inTurn(async () => {
      const storageKeysOfWrites = keys.map((key) => this.prefix + key);
      await this.context.storage.remove(storageKeysOfWrites);
      for (const storageKey of storageKeysOfWrites) this.context.tabs.announce(storageKey);
      this.show(keys, null);
    });
  }

  private async store(write: QueuedWrite): Promise<void> {
    await writeJson(this.context.storage, this.prefix + write.key, write);
    this.context.tabs.announce(this.prefix + write.key);
  }

  private show(replacedKeys: readonly string[], write: QueuedWrite | null): void {
    const replaced = new Set(replacedKeys);
    const writes = this.writes.filter(({ key }) => !replaced.has(key));
    this.state.setState({ writes: write ? [...writes, write].sort(byOrder) : writes });
  }
}
