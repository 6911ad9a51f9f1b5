import { activeMember, LIVE_CLOSE_CODES, maySee, type LiveMessage, type Role } from '@racetrack/domain';
import type { Head } from '../../db/record-storage';
import type { Commit } from '../circuits/circuit-cache';
import type { CircuitCopy } from '../circuits/circuit-copy';
import { framesOf } from './frames';
import type { Listener } from './listener';

/** A command with more changes than this is announced once, and then pulled. */
const EVENTS_PER_COMMAND = 200;

function messagesFor(role: Role, { records }: CircuitCopy, commits: readonly Commit[]): LiveMessage[] {
  return commits.flatMap(({ events, announceOnce }): LiveMessage[] => {
    const last = events.at(-1)?.seq ?? 0;
    if (announceOnce || events.length > EVENTS_PER_COMMAND) return [{ pull: true, seq: last }];
    return events.map((event) =>
      maySee(records, role, event.entity, event.change) ? { ...event, last } : { seq: event.seq, last },
    );
  });
}

/** Those who listen to one circuit on this instance. */
export class Room {
  readonly members = new Map<Listener, { userId: string; role: Role }>();
  /** The last change announced. */
  seq: number;
  private epoch: string;

  constructor({ seq, epoch }: CircuitCopy) {
    this.seq = seq;
    this.epoch = epoch;
  }

  isBehind({ seq, epoch }: Head): boolean {
    return epoch !== this.epoch || seq > this.seq;
  }

  announce(copy: CircuitCopy, commits: readonly Commit[]): void {
    // A circuit that left the cache is read again, with nothing new in it.
    if (!this.isBehind(copy)) return;
    const restored = copy.epoch !== this.epoch;
    this.seq = copy.seq;
    this.epoch = copy.epoch;

    const framesByRole: Partial<Record<Role, Buffer>> = {};
    for (const [listener, { userId, role }] of this.members) {
      const member = activeMember(copy.records, userId);
      if (!member) listener.close(LIVE_CLOSE_CODES.noAccess);
      else if (restored || member.role !== role) listener.close(LIVE_CLOSE_CODES.refetch);
      else listener.sendFrames((framesByRole[role] ??= framesOf(messagesFor(role, copy, commits))));
    }
  }
}
