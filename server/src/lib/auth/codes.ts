import { randomInt } from 'node:crypto';
import { fieldRefusal } from '@racetrack/domain';
import type { Database } from '../../db/tables';
import { MINUTE_MS, timestamp } from '../clock';
import { sha256 } from '../digest';

const CODE_LIFE_MS = 10 * MINUTE_MS;
const TRIES = 5;

const hashOf = (email: string, code: string): string => sha256(`${email} ${code}`);

/** A new code replaces the address's last one. */
export async function issueCode(db: Database, email: string): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = { code_hash: hashOf(email, code), tries: 0, expires_at: timestamp(CODE_LIFE_MS) };
  await db
    .insertInto('sign_in_codes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
  return code;
}

/** The try is counted before the code is compared, so guesses sent at once get no more than five either. */
export async function redeemCode(db: Database, email: string, code: string): Promise<void> {
  const code_hash = hashOf(email, code);
  const tried = await db
    .updateTable('sign_in_codes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', TRIES)
    .where('expires_at', '>', timestamp())
    .returning('code_hash')
    .executeTakeFirst();
  const used =
    tried?.code_hash === code_hash &&
    (await db
      .deleteFrom('sign_in_codes')
      .where((row) => row.and({ email, code_hash }))
      .returning('email')
      .executeTakeFirst());
  if (!used)
    throw fieldRefusal(
      'code',
      'That code is wrong or has expired. Use the latest one, or ask for another.',
      'wrong_code',
    );
}
