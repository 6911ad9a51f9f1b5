import type { AnyRecord, Entity } from './records/types';
import type { Role } from './vocabulary';

/** What a device and the server say to each other to stay in step. A circuit's `seq` counts its changes from 1. */

export const WRITE_KEY_HEADER = 'Idempotency-Key';
/** On the answer to a write, a repeat too: a replica whose cursor has reached this `seq` holds the write. */
export const SEQ_HEADER = 'Racetrack-Seq';

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

/** `change` is the whole record as it now stands, or null where it was deleted. */
export interface RecordEvent {
  entity: Entity;
  id: string;
  change: AnyRecord | null;
  seq: number;
}

/**
 * The answer to `GET /circuits/:id/changes?after=<cursor>`: the present state of each record changed since, in commit
 * order, less those that the member may not see. A device shows nothing of a pull until its last page has come.
 */
export interface ChangesPage {
  items: RecordEvent[];
  /** The `after` of the next request. */
  cursor: number;
  more: boolean;
  /** Changes when the server is restored from a backup. A cursor from another epoch, or another role, is void. */
  epoch: string;
  role: Role;
}

/** `last` is the `seq` of the last change of the same command, so that a device can show them together. */
export type LiveMessage =
  | { ready: true }
  | (RecordEvent & { last: number })
  /** A change that this member may not see. */
  | { seq: number; last: number }
  /** Too many changes to send one by one, such as an import, up to this `seq`. */
  | { pull: true; seq: number }
  | { pong: true; seq: number };

export type LiveRequest = { token: string } | { ping: true };

/** Why the server closed a socket. After a change of role it closes with `refetch`. */
export const LIVE_CLOSE_CODES = { notSignedIn: 4401, noAccess: 4404, refetch: 4409 } as const;
