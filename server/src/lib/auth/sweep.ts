import type { Database } from '../../db/tables';
import { timestamp } from '../clock';
import { SESSION_LIFE_MS } from './sessions';

/** Frees the space of what has expired. Nothing depends on it: each check looks at the time itself. */
export async function sweepExpired(db: Database): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('expires_at', '<', timestamp()).execute();
  await db.deleteFrom('passkey_challenges').where('expires_at', '<', timestamp()).execute();
  await db.deleteFrom('attempts').where('expires_at', '<', timestamp()).execute();
  await db.deleteFrom('sessions').where('last_used_at', '<', timestamp(-SESSION_LIFE_MS)).execute();
}
