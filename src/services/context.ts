import type { Account } from '@racetrack/domain';
import type { Backend } from './backend/types';
import type { Connection } from './connection';
import type { DeviceStorage } from './device/storage-types';
import type { Tabs } from './device/tabs-types';

export interface Device {
  storage: DeviceStorage;
  tabs: Tabs;
  newId(): string;
}

/** What the parts of one signed-in user's engine share. */
export interface SyncContext extends Device {
  account: Account;
  backend: Backend;
  connection: Connection;
  /** Aborts when the session ends. */
  signal: AbortSignal;
}

const stopsOf = new WeakMap<AbortSignal, (() => void)[]>();

/** Calls `stop` when the signal aborts. One listener serves them all, because Node warns of more than ten. */
export function untilAborted(signal: AbortSignal, stop: () => void): void {
  if (!stopsOf.has(signal)) {
    stopsOf.set(signal, []);
    signal.addEventListener('abort', () => stopsOf.get(signal)?.forEach((each) => each()));
  }
  stopsOf.get(signal)?.push(stop);
}
