import type { LiveMessage } from '@racetrack/domain';
import type { LiveSocket } from '../backend/types';
import type { SyncContext } from '../context';
import { backoffMs } from '../outbox/backoff';
import type { Outbox } from '../outbox/outbox';
import type { Replica } from '../replica/replica';

const POLL_MS = 2_000;
/** A socket that has been quiet this long is pinged. Android's WebSocket has no heartbeat of its own. */
const QUIET_MS = 10_000;
/** A socket that does not open, or answer a ping, in this time is given up. */
const ANSWER_MS = 6_000;

/** Keeps an open circuit's replica up to date: by socket while there is one, and by polling while there is not. */
export class LiveFeed {
  private socket: LiveSocket | null = null;
  private isUp = false;
  private isPolling = false;
  private failuresInARow = 0;
  /** The socket's one next step: to ping, to give up, or to connect again. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly pollTimer = setInterval(() => void this.poll(), POLL_MS);
  private readonly stopWatching: (() => void)[];

  constructor(
    private readonly context: SyncContext,
    private readonly outbox: Outbox,
    private readonly replica: Replica,
  ) {
    let awaitsCreation = false;
    const followCreation = () => {
      const wasAwaiting = awaitsCreation;
      awaitsCreation = outbox.isUnsent(replica.circuitId);
      if (wasAwaiting && !awaitsCreation) this.tryNow();
    };
    this.stopWatching = [
      context.connection.onRetryCue(() => this.tryNow()),
      outbox.subscribe(followCreation),
    ];
    followCreation();
    this.tryNow();
  }

  stop(): void {
    clearInterval(this.pollTimer);
    clearTimeout(this.timer);
    for (const stopWatching of this.stopWatching) stopWatching();
    this.socket?.close();
  }

  private tryNow(): void {
    if (this.isUp) this.ping();
    else if (!this.socket) this.connect();
    void this.replica.pull();
  }

  private async poll(): Promise<void> {
    const isInStep = this.isUp && !this.replica.needsPull && this.context.connection.online;
    if (isInStep || this.isPolling || this.replica.denied) return;
    this.isPolling = true;
    await this.replica.pull();
    this.isPolling = false;
  }

  private connect(): void {
    const { circuitId } = this.replica;
    if (this.outbox.isUnsent(circuitId)) return;
    this.next(() => this.giveUp(), ANSWER_MS);
    this.socket = this.context.backend.openLive(circuitId, {
      onMessage: (message) => this.hear(message),
      onClose: () => this.giveUp(),
    });
  }

  private hear(message: LiveMessage): void {
    this.next(() => this.ping(), QUIET_MS);
    if (!('ready' in message)) {
      this.failuresInARow = 0;
      return this.replica.receive(message);
    }
    this.isUp = true;
    // Events carry no epoch or role, and some were missed. The pull checks both before any event is applied.
    void this.replica.pull();
  }

  private ping(): void {
    this.next(() => this.giveUp(), ANSWER_MS);
    this.socket?.ping();
  }

  private giveUp(): void {
    this.socket?.close();
    this.socket = null;
    this.next(() => this.connect(), backoffMs(++this.failuresInARow));
    // The pull learns why it closed: a new role, lost access, an ended session or no signal.
    if (this.isUp) void this.replica.pull();
    this.isUp = false;
  }

  private next(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }
}
