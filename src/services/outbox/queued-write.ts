import {
  commandNamed,
  commands,
  runCommand,
  type Account,
  type CommandName,
  type Outcome,
  type Records,
  type RefusalBody,
} from '@racetrack/domain';
import type { Write } from '../backend/types';

export type WriteState =
  | { kind: 'waiting' }
  /** The server cannot take it yet. It is tried again unaided, and other writes go past it. */
  | { kind: 'held'; reason: string }
  | { kind: 'refused'; refusal: RefusalBody }
  /** Acknowledged. It stays until the stored replica has reached `seq`, so that it never drops out of sight. */
  | { kind: 'sent'; seq: number };

export interface QueuedWrite extends Write {
  /** Writes are sent in rising order. */
  order: number;
  state: WriteState;
  /** The ids of the records that it made on this device, derived ones included. */
  creates: string[];
  /** The ids of the records that it changed on this device. */
  changes: string[];
  /** Names as they stood, because the records may be gone when the user comes to read about it. */
  circuitName: string;
  about: string | null;
}

export function isUnsent({ state }: QueuedWrite): boolean {
  return state.kind !== 'sent';
}

/** Runs a write on this device's records, which stay as they are. Throws a `Refusal`. */
export function runOnDevice(write: Write, account: Account, records: Records): Outcome<unknown> {
  const { circuitId, key, observedAt } = write;
  const context = { circuitId, account, key, now: observedAt, observedAt, onDevice: true };
  return runCommand(commandNamed(write.name), records, context, write.input);
}

/** The input's field that names the record which the command acts on, where it acts on one. */
export function subjectField(name: CommandName): string | undefined {
  return /:(?!circuitId)(\w+)/.exec(commands[name].route ?? '')?.[1];
}

/** The asset's code, or else the title or name of the record, that a write concerns. */
export function nameOfSubject(records: Records, { input }: Write): string | null {
  const find = <E extends 'asset' | 'action' | 'sector'>(entity: E) =>
    records.get(entity, String(input[`${entity}Id`]));
  return find('asset')?.code ?? find('action')?.title ?? find('sector')?.name ?? null;
}
