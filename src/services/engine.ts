import {
  activeMember,
  circuitView,
  commandNamed,
  commands,
  parseInput,
  Refusal,
  type Account,
  type AnswerOf,
  type Circuit,
  type CommandName,
  type InputOf,
} from '@racetrack/domain';
import { createStore } from 'zustand/vanilla';
import { createTurns } from '@/utils/in-turn';
import { NotStored } from './backend/errors';
import type { Backend, HttpBackend, Write } from './backend/types';
import { CircuitList } from './circuit-list';
import { Connection } from './connection';
import { untilAborted, type Device, type SyncContext } from './context';
import { LiveFeed } from './live/live-feed';
import { Outbox } from './outbox/outbox';
import { nameOfSubject, runOnDevice, type QueuedWrite } from './outbox/queued-write';
import type { PendingUpload } from './outbox/summary';
import { CircuitData } from './replica/circuit-data';

interface EngineOptions<Server> extends Device {
  account: Account;
  backend: Server;
  /** The server has answered 401. The engine has stopped, with its outbox intact. */
  onUnauthorised(): void;
}

/** All that stands between one signed-in user's screens and the server. */
export class SyncEngine<Server extends Backend = HttpBackend> implements SyncContext {
  readonly account: Account;
  readonly userId: string;
  readonly backend: Server;
  readonly storage: Device['storage'];
  readonly tabs: Device['tabs'];
  readonly newId: Device['newId'];
  readonly signal: AbortSignal;
  readonly connection: Connection;
  readonly outbox: Outbox;
  readonly circuitList: CircuitList;
  readonly uploads = createStore<{ pending: readonly PendingUpload[] }>(() => ({ pending: [] }));

  private readonly running = new AbortController();
  private readonly circuits = new Map<string, CircuitData>();
  private readonly feeds = new Map<LiveFeed, CircuitData>();
  private readonly inTurn = createTurns();

  constructor(options: EngineOptions<Server>) {
    this.account = options.account;
    this.userId = options.account.id;
    this.backend = options.backend;
    this.storage = options.storage;
    this.tabs = options.tabs;
    this.newId = options.newId;
    this.signal = this.running.signal;
    this.connection = new Connection(() => {
      if (this.signal.aborted) return;
      this.stop();
      options.onUnauthorised();
    });
    this.outbox = new Outbox(this, (circuitId, { kind }) => {
      const replica = this.circuits.get(circuitId)?.replica;
      // A refusal means that the server knows something that this device does not.
      void (kind === 'refused' ? replica?.pull() : replica?.save());
    });
    this.circuitList = new CircuitList(this, this.outbox, (id) => this.circuit(id).replica.pull());
    this.outbox.onDiscarded(({ name, circuitId }) => {
      if (name === 'circuit.create') void this.circuitList.remove(circuitId);
    });
    untilAborted(this.signal, this.connection.onRetryCue(this.circuitList.refresh));
    // With no circuit open, asking for the list is what finds the server again.
    this.connection.state.subscribe(({ online }) => online || void this.circuitList.refresh());
    void this.circuitList.refresh();
  }

  stop(): void {
    this.running.abort();
    for (const feed of this.feeds.keys()) feed.stop();
  }

  /** The circuit's data, read from the device at first use. */
  circuit(circuitId: string): CircuitData {
    let data = this.circuits.get(circuitId);
    if (!data) this.circuits.set(circuitId, (data = new CircuitData(this, this.outbox, circuitId)));
    return data;
  }

  /** Keeps the circuit up to date until the returned function is called. */
  follow(data: CircuitData): () => void {
    if (this.signal.aborted) return () => {};
    const feed = new LiveFeed(this, this.outbox, data.replica);
    this.feeds.set(feed, data);
    const followed = new Set(this.feeds.values());
    for (const other of this.circuits.values()) {
      if (followed.has(other)) continue;
      other.close();
      this.circuits.delete(other.circuitId);
    }
    return () => {
      feed.stop();
      this.feeds.delete(feed);
      if (!this.signal.aborted) void this.updateListEntry(data);
    };
  }

  /** Runs a command on the device, and resolves once it is in the stored outbox. Throws `Refusal` or `NotStored`. */
  submit<Name extends CommandName>(
    circuitId: string,
    name: Name,
    input: InputOf<Name>,
  ): Promise<AnswerOf<Name>> {
    if (commands[name].needsConnection) return this.submitOnline(circuitId, name, input);
    const write = this.writeOf(circuitId, name, input);
    // In turn, so that each write runs on the records that the one before it left.
    return this.inTurn(async () => {
      const data = this.circuit(circuitId);
      await this.outbox.load().catch((error: unknown) => Promise.reject(new NotStored(error)));
      await data.opened;
      const records = data.current();
      const { answer, changes } = runOnDevice(write, this.account, records);
      await this.outbox.add({
        ...write,
        creates: changes.filter(({ before }) => !before).map(({ id }) => id),
        changes: changes.filter(({ before, record }) => before && before !== record).map(({ id }) => id),
        circuitName: (records.get('circuit', circuitId) ?? (answer as Circuit)).name,
        about: nameOfSubject(records, write),
      });
      data.settle();
      return answer as AnswerOf<Name>;
    });
  }

  /** Sends a command past the outbox, and resolves once the replica shows it. Throws `Refusal` or `Unreachable`. */
  private async submitOnline<Name extends CommandName>(
    circuitId: string,
    name: Name,
    input: InputOf<Name>,
  ): Promise<AnswerOf<Name>> {
    parseInput(commandNamed(name).input, input);
    await this.flush(circuitId);
    const { answer } = await this.connection.track(this.backend.send(this.writeOf(circuitId, name, input)));
    await this.circuit(circuitId).replica.pull();
    return answer as AnswerOf<Name>;
  }

  /** Gives the circuit's waiting writes a try, so that a request that passes the outbox does not overtake them. */
  async flush(circuitId?: string): Promise<void> {
    const isWaiting = (write: QueuedWrite) =>
      write.state.kind === 'waiting' && (!circuitId || write.circuitId === circuitId);
    if (this.connection.online && this.outbox.writes.some(isWaiting)) await this.outbox.send();
  }

  async createCircuit(input: InputOf<'circuit.create'>): Promise<Circuit> {
    const id = input.id ?? this.newId();
    const circuit = await this.submit(id, 'circuit.create', { ...input, id });
    await this.circuitList.put(circuit);
    return circuit;
  }

  /** Sends a refused write again with other values. Throws a `Refusal` where they are plainly no better. */
  async fix(write: QueuedWrite, fields: Write['input']): Promise<void> {
    const input = { ...write.input, ...fields };
    const data = this.circuit(write.circuitId);
    await data.opened;
    parseInput(commandNamed(write.name).input, input);
    try {
      runOnDevice({ ...write, input }, this.account, data.current());
    } catch (error) {
      // Of anything but the values that were typed, the server is the judge.
      if (error instanceof Refusal && Object.keys(error.fields ?? {}).some((field) => field in fields))
        throw error;
    }
    await this.outbox.retry(write.key, input);
  }

  /** The upload lane's files that the server does not hold yet. */
  reportUploads(pending: readonly PendingUpload[]): void {
    this.uploads.setState({ pending });
  }

  private writeOf(circuitId: string, name: CommandName, input: object): Write {
    // Through JSON, so that the device runs exactly what it stores and the server receives.
    const plain = JSON.parse(JSON.stringify(input)) as Write['input'];
    return { key: this.newId(), circuitId, name, input: plain, observedAt: new Date().toISOString() };
  }

  private async updateListEntry(data: CircuitData): Promise<void> {
    if (data.replica.denied) return this.circuitList.remove(data.circuitId);
    const records = data.current();
    const circuit = records.get('circuit', data.circuitId);
    const member = activeMember(records, this.userId);
    if (circuit && member) await this.circuitList.put(circuitView(records, circuit, member.role));
  }
}
