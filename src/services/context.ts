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

/** Calls `stop` when the signal aborts. */
export function untilAborted(signal: AbortSignal, stop: () => void): void {
  signal.addEventListener('abort', stop);
}
