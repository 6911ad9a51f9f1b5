import { compareText, foldText, sameValue, type CircuitView } from '@racetrack/domain';
import { createStore } from 'zustand/vanilla';
import { coalesced } from '@/utils/in-turn';
import { untilAborted, type SyncContext } from './context';
import { readAllJson, writeJson } from './device/stored-json';
import { backoffMs } from './outbox/backoff';
import type { Outbox } from './outbox/outbox';
import { storageKeys } from './storage-keys';

export interface CircuitListState {
  /** By name. */
  circuits: readonly CircuitView[];
  /** `failed` where the device holds no circuit and the server could not be asked. */
  status: 'loading' | 'ready' | 'failed';
}

const byName = (a: CircuitView, b: CircuitView) =>
  compareText(foldText(a.name) + a.id, foldText(b.name) + b.id);

/** The user's circuits as last seen, for use with no connection. Storage is only a cache, so its failures pass. */
export class CircuitList {
  readonly state = createStore<CircuitListState>(() => ({ circuits: [], status: 'loading' }));
  private readonly prefix: string;
  private readonly loaded: Promise<void>;
  private failuresInARow = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: SyncContext,
    private readonly outbox: Outbox,
    private readonly onLost: (circuitId: string) => Promise<void>,
  ) {
    this.prefix = storageKeys(context.account.id).circuitList;
    this.loaded = readAllJson<CircuitView>(context.storage, this.prefix).then(
      (circuits) => this.show(circuits),
      () => {},
    );
    untilAborted(context.signal, () => clearTimeout(this.timer));
  }

  private get circuits(): readonly CircuitView[] {
    return this.state.getState().circuits;
  }

  /** Asks the server, and keeps asking with backoff until it answers. Never rejects. */
  readonly refresh = coalesced(async () => {
    const { backend, connection, signal } = this.context;
    await this.loaded;
    clearTimeout(this.timer);
    try {
      await this.outbox.load();
      const expected = this.circuits.filter(({ id }) => !this.outbox.isUnsent(id));
      const listed = await connection.track(backend.listCircuits());
      if (signal.aborted) return;
      const saved = listed.map((circuit) => this.put(circuit));
      const lost = expected.filter(({ id }) => !listed.some((circuit) => circuit.id === id));
      this.state.setState({ status: 'ready' });
      this.failuresInARow = 0;
      await Promise.all([...saved, ...lost.map(({ id }) => this.onLost(id).then(() => this.remove(id)))]);
    } catch {
      if (this.state.getState().status === 'loading') this.state.setState({ status: 'failed' });
      if (!signal.aborted) this.timer = setTimeout(this.refresh, backoffMs(++this.failuresInARow));
    }
  });

  async put(circuit: CircuitView): Promise<void> {
    if (this.circuits.some((known) => known.id === circuit.id && sameValue(known, circuit))) return;
    this.show([circuit]);
    await writeJson(this.context.storage, this.prefix + circuit.id, circuit).catch(() => {});
  }

  async remove(circuitId: string): Promise<void> {
    this.state.setState({ circuits: this.circuits.filter(({ id }) => id !== circuitId) });
    await this.context.storage.remove([this.prefix + circuitId]).catch(() => {});
  }

  private show(added: CircuitView[]): void {
    if (added.length === 0) return;
    const others = this.circuits.filter(({ id }) => !added.some((circuit) => circuit.id === id));
    this.state.setState({ circuits: [...others, ...added].sort(byName), status: 'ready' });
  }
}
