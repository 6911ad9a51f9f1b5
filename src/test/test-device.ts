import { randomUUID } from 'node:crypto';
import { Unreachable } from '@/services/backend/errors';
import type { Backend, LiveListener, LiveSocket, SignedIn, TokenSource } from '@/services/backend/types';
import type { DeviceStorage } from '@/services/device/storage-types';
import type { Tabs } from '@/services/device/tabs-types';
import { SyncEngine } from '@/services/engine';
import { createTurns, type InTurn } from '@/utils/in-turn';

type Mishap = 'fails' | 'fails once done' | undefined;

const NEVER = new Promise<never>(() => {});

/** One running copy of the app. */
export interface Tab {
  engine: SyncEngine<Backend>;
  /** The server answered 401. */
  lapsed: boolean;
  /** Ends it at once: what it had under way in storage or on the network may or may not happen. */
  kill(): void;
}

/** A phone or browser whose storage outlives its tabs, and whose storage and signal a test can spoil. */
export class TestDevice {
  readonly entries = new Map<string, string>();
  charactersWritten = 0;
  online = true;
  /** With this off, an open socket goes silent and never closes. */
  socketsWork = true;
  hasLocks = true;
  storageMishap: (operation: 'read' | 'write', key: string) => Mishap = () => undefined;
  requestMishap: () => Mishap = () => undefined;
  losesMessage = () => false;
  /** Milliseconds that one step takes. */
  storageDelay = () => 0;
  networkDelay = () => 0;
  newId: () => string = randomUUID;

  private readonly locks = new Map<string, InTurn>();
  private readonly hearers = new Map<(key: string) => void, Tabs>();

  constructor(private readonly connect: (token: TokenSource) => Backend) {}

  start({ token, user }: SignedIn): Tab {
    let alive = true;
    let die = () => {};
    const death = new Promise<void>((resolve) => (die = resolve));
    const pause = async (ms: number) =>
      void (ms > 0 && (await new Promise((resolve) => setTimeout(resolve, ms))));
    const step = async <Result>(delay: () => number, mishap: Mishap, failure: Error, work: () => Result) => {
      if (!alive) return NEVER;
      await pause(delay());
      const outcome = (async () => (mishap === 'fails' ? Promise.reject(failure) : work()))();
      await outcome.catch(() => {});
      await pause(delay());
      if (!alive) return NEVER;
      return mishap ? Promise.reject(failure) : outcome;
    };

    const stored = <Result>(operation: 'read' | 'write', key: string, work: () => Result) =>
      step(this.storageDelay, this.storageMishap(operation, key), new Error('Storage failed.'), () =>
        alive ? work() : NEVER,
      ) as Promise<Result>;
    const sent = <Result>(work: () => Promise<Result>) =>
      step(this.networkDelay, this.online ? this.requestMishap() : 'fails', new Unreachable(), work);

    const server = this.connect(async () => token);
    const tab: Tab = {
      lapsed: false,
      kill() {
        alive = false;
        tab.engine.stop();
        die();
      },
      engine: new SyncEngine<Backend>({
        account: user,
        storage: this.storageThrough(stored),
        tabs: this.tabsUntil(death),
        newId: () => this.newId(),
        onUnauthorised: () => (tab.lapsed = true),
        backend: {
          ...server,
          listCircuits: () => sent(() => server.listCircuits()),
          changes: (circuitId, after) => sent(() => server.changes(circuitId, after)),
          send: (write) => sent(() => server.send(write)),
          openLive: (circuitId, listener) => this.socketTo(server, circuitId, listener),
        },
      }),
    };
    return tab;
  }

  private storageThrough(
    stored: <Result>(operation: 'read' | 'write', key: string, work: () => Result) => Promise<Result>,
  ): DeviceStorage {
    const { entries } = this;
    return {
      read: (key) => stored('read', key, () => entries.get(key) ?? null),
      readMany: (keys) => stored('read', keys[0] ?? '', () => keys.map((key) => entries.get(key) ?? null)),
      keys: (prefix) =>
        stored('read', prefix, () => [...entries.keys()].filter((key) => key.startsWith(prefix))),
      write: (key, value) =>
        stored('write', key, () => {
          this.charactersWritten += value.length;
          entries.set(key, value);
        }),
      // Removing several keys is not atomic on iOS.
      async remove(keys) {
        for (const key of keys) await stored('write', key, () => entries.delete(key));
      },
    };
  }

  private tabsUntil(death: Promise<void>): Tabs {
    const tabs: Tabs = {
      exclusive: (name, work) => {
        if (!this.hasLocks) return work();
        const inTurn = this.locks.get(name) ?? createTurns();
        this.locks.set(name, inTurn);
        return new Promise(
          (resolve, reject) => void inTurn(() => Promise.race([work().then(resolve, reject), death])),
        );
      },
      announce: (key) => this.hearers.forEach((owner, hear) => owner !== tabs && setTimeout(hear, 0, key)),
      onAnnounced: (hear) => {
        this.hearers.set(hear, tabs);
        return () => this.hearers.delete(hear);
      },
    };
    return tabs;
  }

  private socketTo(server: Backend, circuitId: string, listener: LiveListener): LiveSocket {
    let isOpen = true;
    const pass = (tell: () => void) => {
      if (!this.online || !this.socketsWork || this.losesMessage()) return;
      setTimeout(() => isOpen && tell(), this.networkDelay());
    };
    const socket = server.openLive(circuitId, {
      onMessage: (message) => pass(() => listener.onMessage(message)),
      onClose: () => pass(() => listener.onClose()),
    });
    return {
      ping: socket.ping,
      close() {
        isOpen = false;
        socket.close();
      },
    };
  }
}
