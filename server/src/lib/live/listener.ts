import type { Duplex } from 'node:stream';
import type { LiveMessage } from '@racetrack/domain';
import type { WebSocket } from 'ws';

/** A device this far behind is cut off, so that it cannot fill our memory. It reconnects and pulls. */
const MOST_UNSENT_BYTES = 2 * 1024 * 1024;
const AS_TEXT = { binary: false };

/** One open socket. */
export class Listener {
  /** Known once the first message has come. */
  token: string | undefined;
  tokenHash: string | undefined;
  private heardFrom = true;

  constructor(
    readonly circuitId: string,
    private readonly socket: WebSocket,
    private readonly wire: Duplex,
  ) {
    socket.on('pong', () => (this.heardFrom = true));
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(message: LiveMessage): void {
    this.sendFrames([Buffer.from(JSON.stringify(message))]);
  }

  sendFrames(frames: readonly Buffer[]): void {
    if (!this.isOpen) return;
    if (this.socket.bufferedAmount > MOST_UNSENT_BYTES) return this.socket.terminate();
    // Corked, a command's events leave in one system call.
    this.wire.cork();
    for (const frame of frames) this.socket.send(frame, AS_TEXT);
    this.wire.uncork();
  }

  /** Ends a socket that did not answer the last beat: a phone that lost its signal sends no goodbye. */
  beat(): void {
    if (!this.heardFrom) return this.socket.terminate();
    this.heardFrom = false;
    this.socket.ping();
  }

  close(code: number): void {
    this.socket.close(code);
  }
}
