import type { Duplex } from 'node:stream';
import type { LiveMessage } from '@racetrack/domain';
import type { WebSocket } from 'ws';
import { framesOf } from './frames';

/** A device this far behind is cut off, so that it cannot fill our memory. It reconnects and pulls. */
const MOST_UNSENT_BYTES = 2 * 1024 * 1024;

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
    this.sendFrames(framesOf([message]));
  }

  /** With compression off, `ws` queues nothing of its own, so its pings and these frames keep their order. */
  sendFrames(frames: Buffer): void {
    if (!this.isOpen) return;
    if (this.socket.bufferedAmount > MOST_UNSENT_BYTES) return this.socket.terminate();
    this.wire.write(frames);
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
