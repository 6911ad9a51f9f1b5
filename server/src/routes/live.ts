import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { idField, LIVE_CLOSE_CODES, Refusal } from '@racetrack/domain';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import * as z from 'zod';
import { actorIn, admitAccount, openCircuit } from '../lib/auth/admission';
import { Listener } from '../lib/live/listener';
import type { Services } from '../lib/services';

const LIVE_PATH = /^\/circuits\/([^/]+)\/live(?:\?|$)/;
const GREETING_WITHIN_MS = 10_000;
const BEAT_EVERY_MS = 30_000;
const GOING_AWAY = 1001;
const TRY_AGAIN_LATER = 1013;

const liveRequest = z.object({ token: z.string().optional(), ping: z.boolean().optional() });

function readMessage(data: RawData): z.output<typeof liveRequest> {
  try {
    return liveRequest.parse(JSON.parse(String(data)));
  } catch {
    return {};
  }
}

function closeCodeFor(error: unknown): number {
  const code = error instanceof Refusal ? error.code : undefined;
  if (code === 'not_signed_in') return LIVE_CLOSE_CODES.notSignedIn;
  return code === 'not_found' ? LIVE_CLOSE_CODES.noAccess : TRY_AGAIN_LATER;
}

/** The socket at `/circuits/:id/live`. The token comes in the first message, since an address ends up in logs. */
export class LiveEndpoint {
  private readonly sockets = new WebSocketServer({
    noServer: true,
    maxPayload: 1024,
    perMessageDeflate: false,
  });

  constructor(
    server: Server,
    private readonly services: Services,
  ) {
    server.on('upgrade', (req, wire, head) => this.upgrade(req, wire, head));
    services.background.every(BEAT_EVERY_MS, 'check the live sockets', () => {
      for (const listener of services.rooms.listeners()) listener.beat();
      return this.recheckAll();
    });
  }

  /** Finds what no notification told us: an expired session, or anything that happened while we were not listening. */
  async recheckAll(): Promise<void> {
    for (const listener of Array.from(this.services.rooms.listeners())) await this.recheck(listener);
  }

  close(): void {
    this.sockets.close();
    for (const socket of this.sockets.clients) socket.close(GOING_AWAY);
    // A phone with no signal never answers the goodbye.
    setTimeout(() => this.sockets.clients.forEach((socket) => socket.terminate()), 1_000).unref();
  }

  private upgrade(req: IncomingMessage, wire: Duplex, head: Buffer): void {
    const named = LIVE_PATH.exec(req.url ?? '')?.[1];
    if (named) {
      const circuitId = idField.safeParse(named).data ?? '';
      this.sockets.handleUpgrade(req, wire, head, (socket) =>
        this.attend(socket, new Listener(circuitId, socket, wire)),
      );
    } else {
      wire.on('error', () => wire.destroy());
      wire.end('HTTP/1.1 404 Not Found\r\nConnection: close\r\nContent-Length: 0\r\n\r\n', () =>
        wire.destroy(),
      );
    }
  }

  private attend(socket: WebSocket, listener: Listener): void {
    const { rooms, log } = this.services;
    // Not "signed out": on a poor signal the greeting may simply be late.
    const impatience = setTimeout(() => listener.close(TRY_AGAIN_LATER), GREETING_WITHIN_MS);
    socket.on('error', (err) => log.debug({ err }, 'A live socket failed'));
    socket.on('close', () => {
      clearTimeout(impatience);
      rooms.leave(listener);
    });
    socket.on('message', (data) => {
      const room = rooms.of(listener.circuitId);
      if (room?.members.has(listener) && readMessage(data).ping) listener.send({ pong: true, seq: room.seq });
    });
    socket.once('message', (data) => {
      clearTimeout(impatience);
      this.admit(listener, readMessage(data).token).catch((error) => listener.close(closeCodeFor(error)));
    });
  }

  private async admit(listener: Listener, token: string | undefined): Promise<void> {
    const { account, tokenHash, head } = await admitAccount(this.services, token, listener.circuitId);
    const copy = await openCircuit(this.services, account, listener.circuitId, head);
    if (!listener.isOpen) return;
    Object.assign(listener, { token, tokenHash });
    this.services.rooms.enter(listener, copy, actorIn(copy, account));
    listener.send({ ready: true });
    // A sign-out, or a write on another instance, may have passed while it was in no room.
    await this.recheck(listener);
  }

  private async recheck(listener: Listener): Promise<void> {
    const { sessions, circuits, rooms } = this.services;
    try {
      const { head } = await sessions.identify(listener.token, listener.circuitId);
      if (!head) listener.close(LIVE_CLOSE_CODES.noAccess);
      else if (rooms.of(listener.circuitId)?.isBehind(head)) await circuits.open(listener.circuitId, head);
    } catch (error) {
      listener.close(closeCodeFor(error));
    }
  }
}
