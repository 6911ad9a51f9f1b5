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
  /** Keys on which storage failed, before or after it wrote. Memory has the last word on them until `repair`. */
  private readonly inDoubt = new Set<string>();
  /** Another tab has changed something that this one has not read. */
  private isBehind = true;

  constructor(private readonly context: SyncContext) {
    this.prefix = storageKeys(context.account.id).outbox;
    const hear = (storageKey: string) => {
      if (!storageKey.startsWith(this.prefix)) return;
      this.reread(storageKey.slice(this.prefix.length)).catch(() => (this.isBehind = true));
    };
    untilAborted(context.signal, context.tabs.onAnnounced(hear));
  }

  get writes(): readonly QueuedWrite[] {
    return this.state.getState().writes;
  }

  find(key: string): QueuedWrite | undefined {
    return this.writes.find((write) => write.key === key);
  }

  /** Resolves once memory holds all that this tab has heard of. */
  load(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.isBehind) return;
      const stored = await readAllJson<QueuedWrite>(this.context.storage, this.prefix);
      const isInDoubt = ({ key }: QueuedWrite) => this.inDoubt.has(key);
      const writes = [...stored.filter((write) => !isInDoubt(write)), ...this.writes.filter(isInDoubt)].sort(
        byOrder,
      );
      this.isBehind = false;
      if (!sameValue(writes, this.writes)) this.state.setState({ writes });
    });
  }

  reload(): Promise<void> {
    this.isBehind = true;
    return this.load();
  }

  /** Takes in what another tab has done to one write. Resolves to whether it had changed. */
  reread(key: string): Promise<boolean> {
    return this.inTurn(async () => {
      if (this.inDoubt.has(key)) return false;
      const stored = await readJson<QueuedWrite>(this.context.storage, this.prefix + key);
      const changed = !sameValue(stored, this.find(key) ?? null);
      if (changed) this.show([key], stored);
      return changed;
    });
  }

  /** Adds or replaces a write. It shows only once it is stored. Throws `NotStored`. */
  put(write: QueuedWrite): Promise<void> {
    return this.inTurn(async () => {
      await this.store([write.key], write);
      this.show([write.key], write);
    });
  }

  /** Throws `NotStored`. */
  remove(keys: readonly string[]): Promise<void> {
    return this.inTurn(async () => {
      await this.store(keys, null);
      this.show(keys, null);
    });
  }

  /** Records the server's word even where storage is full. A restart then sends the write again, which is harmless. */
  mark(key: string, state: WriteState): Promise<void> {
    return this.inTurn(async () => {
      const write = this.find(key);
      if (!write || sameValue(write.state, state)) return;
      const marked = { ...write, state };
      this.show([key], marked);
      await this.store([key], marked).catch(() => {});
    });
  }

  /** Makes storage agree with memory, so that a write reported as not saved does not come back. Throws `NotStored`. */
  repair(): Promise<void> {
    return this.inTurn(async () => {
      for (const key of [...this.inDoubt]) await this.store([key], this.find(key) ?? null);
    });
  }

  private async store(keys: readonly string[], write: QueuedWrite | null): Promise<void> {
    const { storage, tabs } = this.context;
    try {
      if (write) await writeJson(storage, this.prefix + write.key, write);
      else await storage.remove(keys.map((key) => this.prefix + key));
    } catch (error) {
      for (const key of keys) this.inDoubt.add(key);
      throw new NotStored(error);
    }
    for (const key of keys) {
      this.inDoubt.delete(key);
      tabs.announce(this.prefix + key);
    }
  }

  private show(replacedKeys: readonly string[], write: QueuedWrite | null): void {
    const replaced = new Set(replacedKeys);
    const writes = this.writes.filter(({ key }) => !replaced.has(key));
    this.state.setState({ writes: write ? [...writes, write].sort(byOrder) : writes });
  }
}
