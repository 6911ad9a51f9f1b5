import { randomBytes } from 'node:crypto';
import { Refusal, type Account } from '@racetrack/domain';
import type { Logger } from 'pino';
import { compileOnce, SLOT } from '../../db/compiled';
import type { Head } from '../../db/record-storage';
import type { Database } from '../../db/tables';
import { DAY_MS, HOUR_MS, timestamp } from '../clock';
import { sha256 } from '../digest';

export const SESSION_LIFE_MS = 90 * DAY_MS;
/** A use is noted this often at most, so that reading does not turn into writing. */
const NOTE_USE_EVERY_MS = HOUR_MS;

export interface Caller {
  account: Account;
  tokenHash: string;
  /** Where the circuit that was asked about stands, if it exists. It rides on the same statement. */
  head?: Head;
}

export class Sessions {
  private readonly find;

  constructor(
    private readonly db: Database,
    private readonly log: Logger,
  ) {
    this.find = compileOnce(
      db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.user_id')
        .leftJoin('circuits', (join) => join.on('circuits.id', '=', SLOT))
        .select(['users.id', 'email', 'name', 'last_used_at', 'seq', 'epoch'])
        .where('token_hash', '=', SLOT),
    );
  }

  /** Returns the token. Only its hash is stored. */
  async start(userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const now = timestamp();
    const session = { token_hash: sha256(token), user_id: userId, created_at: now, last_used_at: now };
    await this.db.insertInto('sessions').values(session).execute();
    return token;
  }

  /** Asks the database each time, so that a sign-out on any instance holds at once on all. */
  async identify(token: string | undefined, circuitId = ''): Promise<Caller> {
    const tokenHash = sha256(token ?? '');
    const [found] = token ? await this.find(this.db, circuitId, tokenHash) : [];
    const unusedMs = found ? Date.now() - Date.parse(found.last_used_at) : Infinity;
    if (!found || unusedMs > SESSION_LIFE_MS) throw new Refusal('not_signed_in', 'Sign in to continue.');
    if (unusedMs > NOTE_USE_EVERY_MS) await this.noteUse(tokenHash);
    const { id, email, name, seq, epoch } = found;
    const head = seq === null || epoch === null ? undefined : { seq, epoch };
    return { account: { id, email, name }, tokenHash, head };
  }

  async end(tokenHash: string): Promise<void> {
    await this.db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
  }

  /** A full disk must not stop people from reading. */
  private async noteUse(tokenHash: string): Promise<void> {
    await this.db
      .updateTable('sessions')
      .set({ last_used_at: timestamp() })
      .where('token_hash', '=', tokenHash)
      .execute()
      .catch((err) => this.log.warn({ err }, 'Could not extend a session'));
  }
}
