import { once } from 'node:events';
import { createServer, type Server, type ServerOptions as HttpOptions } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pino, stdSerializers, type DestinationStream } from 'pino';
import { createApp, mountRoutes } from './app';
import { openDatabase } from './db/database';
import { sweepExpired } from './lib/auth/sweep';
import { HOUR_MS, MINUTE_MS } from './lib/clock';
import { sweepMedia } from './lib/media/sweep';
import { createServices, type Services } from './lib/services';
import { SetupError, type Settings } from './lib/settings';
import { LiveEndpoint } from './routes/live';

/** Under the ten seconds that Docker allows between SIGTERM and SIGKILL. A cut-off upload is sent again. */
const DRAIN_MS = 8_000;

export interface ServerOptions {
  /** The folder of the web export. Without it, only the API is served. */
  webDir?: string;
  /** Takes the log, and sign-in codes while no mail server is set. Standard output by default. */
  output?: DestinationStream;
}

export interface RunningServer {
  /** Where it listens, which may differ from `PUBLIC_URL`. */
  url: string;
  services: Services;
  /** Takes no new request, lets those under way finish, and closes the database. */
  close(): Promise<void>;
}

async function listen({ host, port }: Settings, classes: HttpOptions): Promise<Server> {
  // A 200 MB video over a poor signal takes far longer than Node's five minutes. Silence still ends a request.
  // Connections are kept longer than a proxy keeps them, so that it never reuses one that we are closing.
  const server = createServer({
    ...classes,
    requestTimeout: 6 * HOUR_MS,
    keepAliveTimeout: 75_000,
  }).setTimeout(2 * MINUTE_MS);
  try {
    await once(server.listen(port, host), 'listening');
    return server;
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    const reason = code === 'EADDRINUSE' ? 'another program uses it' : message;
    throw new SetupError(`Cannot listen on ${host}, port ${port}: ${reason}. Set HOST or PORT.`, { cause });
  }
}

async function drain(server: Server): Promise<void> {
  // `close` ends only the connections that are idle at that moment.
  const reaper = setInterval(() => server.closeIdleConnections(), 20);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await once(server.close(), 'close');
  clearInterval(reaper);
  clearTimeout(deadline);
}

async function followOtherInstances(databaseUrl: string, services: Services, live: LiveEndpoint) {
  const { rooms, circuits, background, log } = services;
  const { listenToPostgres } = await import('./db/notifications');
  return listenToPostgres(
    databaseUrl,
    {
      circuitChanged({ id, ...head }) {
        if (rooms.of(id)?.isBehind(head))
          background.run("follow another instance's write", () => circuits.open(id, head));
      },
      sessionEnded: (tokenHash) => rooms.endSession(tokenHash),
      resumed: () => background.run('check the live sockets', () => live.recheckAll()),
    },
    log,
  );
}

/** A database fault can carry a row's values or a whole connection, and neither belongs in a log. */
function describeError(error: Error): object {
  const { type, message, stack, code } = stdSerializers.err(error);
  return { type, message, code, stack };
}

export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const { webDir, output = process.stdout } = options;
  const log = pino({ level: settings.logLevel, serializers: { err: describeError } }, output);
  const db = await openDatabase(settings);
  const { app, classes } = createApp();
  const server = await listen(settings, classes).catch(async (error) => {
    await db.destroy();
    throw error;
  });
  const { address, family, port } = server.address() as AddressInfo;
  const publicUrl = settings.publicUrl ?? `http://localhost:${port}`;
  const services = createServices({ ...settings, publicUrl }, db, log, (line) => output.write(`${line}\n`));

  server.on('request', mountRoutes(app, services, webDir));
  const live = new LiveEndpoint(server, services);
  services.background.every(HOUR_MS, 'clear expired sign-ins', () => sweepExpired(db));
  services.background.every(HOUR_MS, 'clear leftover media files', () => sweepMedia(db, services.media));
  let stopFollowing: (() => Promise<void>) | undefined;

  async function shutDown(): Promise<void> {
    live.close();
    await drain(server);
    await stopFollowing?.();
    await services.background.finish();
    await db.destroy();
  }

  try {
    if (settings.databaseUrl)
      stopFollowing = await followOtherInstances(settings.databaseUrl, services, live);
  } catch (error) {
    await shutDown();
    throw error;
  }
  let closing: Promise<void> | undefined;
  const url = `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
  return { url, services, close: () => (closing ??= shutDown()) };
}
