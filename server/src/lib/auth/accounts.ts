import { randomUUID } from 'node:crypto';
import { commands, Refusal, type Account, type Member } from '@racetrack/domain';
import type { Database } from '../../db/tables';
import { firstAnswer, usedKey, type WriteKey } from '../../db/write-keys';
import { runs } from '../circuits/operation';
import { timestamp } from '../clock';
import type { Services } from '../services';

const ACCOUNT_COLUMNS = ['id', 'email', 'name'] as const;
const JOIN = runs('member.join', commands['member.join'], {});

/** The first sign-in of an address makes its account. */
export function accountFor(db: Database, email: string): Promise<Account> {
  return db
    .insertInto('users')
    .values({ id: randomUUID(), email, name: null, created_at: timestamp() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(ACCOUNT_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Takes up the account's invitations and brings its name up to date in each circuit. Returns its memberships. */
export async function joinCircuits({ storage, writePath }: Services, account: Account): Promise<Member[]> {
  const joined: Member[] = [];
  for (const member of await storage.lookUp('member', account.email)) {
    if (member.status === 'active' && member.name === account.name) {
      joined.push(member);
      continue;
    }
    const request = { circuitId: member.circuitId, account, operation: JOIN };
    try {
      joined.push((await writePath.write(request)).answer);
    } catch (error) {
      // A refusal means that they were removed a moment ago.
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return joined;
}

/** What follows any proof of who someone is, by code or by passkey. */
export async function signIn(services: Services, user: Account): Promise<{ token: string; user: Account }> {
  await joinCircuits(services, user);
  return { token: await services.sessions.start(user.id), user };
}

export async function renameAccount(
  services: Services,
  userId: string,
  name: string | null,
  writeKey?: WriteKey,
): Promise<Account> {
  const { db, writeKeys } = services;
  const { answer, current } = await db.transaction().execute(async (trx) => {
    const update = (values: Partial<Account>) =>
      trx
        .updateTable('users')
        .set(values)
        .where('id', '=', userId)
        .returning(ACCOUNT_COLUMNS)
        .executeTakeFirstOrThrow();
    // Locks the row, so that two sendings of one key take turns.
    const before = await update({ id: userId });
    const [used] = await writeKeys.find(trx, writeKey ? [[userId, writeKey.key]] : []);
    if (used && writeKey)
      return { answer: JSON.parse(firstAnswer(used, writeKey)) as Account, current: before };
    const renamed = await update({ name });
    if (writeKey) await writeKeys.add(trx, [usedKey(userId, writeKey, JSON.stringify(renamed), timestamp())]);
    return { answer: renamed, current: renamed };
  });
  await joinCircuits(services, current);
  return answer;
}
