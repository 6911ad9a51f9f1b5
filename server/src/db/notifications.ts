import pg from 'pg';
import type { Logger } from 'pino';
import { connectionOptions } from './postgres';
import type { Tables } from './tables';

const CHECK_EVERY_MS = 1_000;

export interface NotificationHandlers {
  circuitChanged(head: Tables['circuits']): void;
  sessionEnded(tokenHash: string): void;
  /** Listening has begun again after a gap, in which anything may have happened. */
  resumed(): void;
}

/** Hears what other instances commit to the same PostgreSQL, and keeps trying while it is away. Returns how to stop. */
export async function listenToPostgres(
  url: string,
  handlers: NotificationHandlers,
  log: Logger,
): Promise<() => Promise<void>> {
  let client: pg.Client | undefined;

  async function connect(): Promise<void> {
    const fresh = (client = new pg.Client(connectionOptions(url)));
    fresh.on('error', (err) => log.warn({ err }, 'Lost the connection that carries live events'));
    fresh.on('end', () => {
      if (client === fresh) client = undefined;
    });
    fresh.on('notification', ({ channel, payload = '' }) => {
      if (channel === 'circuit_changed') handlers.circuitChanged(JSON.parse(payload));
      else handlers.sessionEnded(payload);
    });
    try {
      await fresh.connect();
      await fresh.query('listen circuit_changed; listen session_ended');
    } catch (error) {
      client = undefined;
      void fresh.end();
      throw error;
    }
  }

  await connect();
  const timer = setInterval(() => {
    if (!client) connect().then(handlers.resumed, (err) => log.debug({ err }, 'Still no database'));
  }, CHECK_EVERY_MS);
  return async () => {
    clearInterval(timer);
    await client?.end();
  };
}
