import { counted } from '@racetrack/domain';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { Database } from '../../db/tables';
import { MINUTE_MS, timestamp } from '../clock';
import { TooMany } from '../too-many';

const WINDOW_MS = 10 * MINUTE_MS;

/** One IPv6 subscriber holds a whole /64, so it counts as one address. */
export function networkOf(ip = ''): string {
  // Some proxies add the port, which is new at each connection.
  const bare = ip.replace(/^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/, '$1$2');
  if (!ipaddr.isValid(bare)) return 'unknown';
  return ipaddr.process(bare).toByteArray().slice(0, 8).join('.');
}

/** Counts one more attempt, and refuses past `limit` in ten minutes. The database counts, so instances share the limit. */
export async function countAttempt(db: Database, key: string, limit: number): Promise<void> {
  const lapsed = sql`attempts.expires_at <= ${timestamp()}`;
  const { count, expires_at } = await db
    .insertInto('attempts')
    .values({ key, count: 1, expires_at: timestamp(WINDOW_MS) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
        expires_at: sql`case when ${lapsed} then excluded.expires_at else attempts.expires_at end`,
      }),
    )
    .returning(['count', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (count <= limit) return;
  const waitMs = Date.parse(expires_at) - Date.now();
  const wait = counted(Math.ceil(waitMs / MINUTE_MS), 'minute');
  throw new TooMany(`Too many attempts. Try again in ${wait}.`, waitMs);
}
