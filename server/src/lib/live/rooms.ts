import { LIVE_CLOSE_CODES, type Actor } from '@racetrack/domain';
import type { CommitListener } from '../circuits/circuit-cache';
import type { CircuitCopy } from '../circuits/circuit-copy';
import type { Listener } from './listener';
import { Room } from './room';

/** Every admitted socket of this instance, by circuit. */
export class Rooms {
  private readonly byCircuit = new Map<string, Room>();

  readonly announce: CommitListener = (copy, commits) => this.byCircuit.get(copy.id)?.announce(copy, commits);

  of(circuitId: string): Room | undefined {
    return this.byCircuit.get(circuitId);
  }

  enter(listener: Listener, copy: CircuitCopy, actor: Actor): void {
    const room = this.byCircuit.get(copy.id) ?? new Room(copy);
    this.byCircuit.set(copy.id, room);
    room.members.set(listener, actor);
  }

  leave(listener: Listener): void {
    const room = this.byCircuit.get(listener.circuitId);
    room?.members.delete(listener);
    if (room?.members.size === 0) this.byCircuit.delete(listener.circuitId);
  }

  *listeners(): Iterable<Listener> {
    for (const room of this.byCircuit.values()) yield* room.members.keys();
  }

  endSession(tokenHash: string): void {
    for (const listener of this.listeners())
      if (listener.tokenHash === tokenHash) listener.close(LIVE_CLOSE_CODES.notSignedIn);
  }
}
