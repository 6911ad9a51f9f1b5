import { randomUUID } from 'node:crypto';
import { Refusal, type Account, type Passkey } from '@racetrack/domain';
import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';
import type { Database } from '../../db/tables';
import { MINUTE_MS, timestamp } from '../clock';
import { sha256 } from '../digest';
import type { Services } from '../services';
import type { RunningSettings } from '../settings';

const CHALLENGE_LIFE_MS = 5 * MINUTE_MS;
/** ES256, EdDSA and RS256, by their COSE numbers. */
const ALGORITHMS = [-7, -8, -257];
/** Stands for the user of a challenge to sign in. */
const NOBODY = '';
const SHOWN = ['id', 'name', 'created_at as createdAt', 'last_used_at as lastUsedAt'] as const;

/** Loaded at first use, because its certificate libraries cost memory and start-up time. */
const webAuthn = () => import('@simplewebauthn/server');

const domainOf = ({ publicUrl }: RunningSettings): string => new URL(publicUrl).hostname;

/** Browsers and iOS name the site as their origin. Android names the key that signed the app. */
function originsOf({ publicUrl, androidCertificates = [] }: RunningSettings): string[] {
  const hashOf = (fingerprint: string) =>
    Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
  return [
    publicUrl,
    ...androidCertificates.map((fingerprint) => `android:apk-key-hash:${hashOf(fingerprint)}`),
  ];
}

/** Challenges live in the database, so that any instance can finish what another began. */
async function remember<Options extends { challenge: string }>(
  db: Database,
  user_id: string,
  options: Options,
) {
  const row = { challenge: sha256(options.challenge), user_id, expires_at: timestamp(CHALLENGE_LIFE_MS) };
  await db.insertInto('passkey_challenges').values(row).execute();
  return options;
}

/** What a response must match. Its challenge is used up here, whether or not the rest holds. */
async function expectations(
  { db, settings }: Services,
  user_id: string,
  clientDataJSON: string,
  refusal: Refusal,
) {
  let challenge: string;
  try {
    challenge = String(JSON.parse(Buffer.from(clientDataJSON, 'base64url').toString()).challenge);
  } catch {
    throw refusal;
  }
  const issued = await db
    .deleteFrom('passkey_challenges')
    .where((row) => row.and({ challenge: sha256(challenge), user_id }))
    .where('expires_at', '>', timestamp())
    .returning('challenge')
    .executeTakeFirst();
  if (!issued) throw refusal;
  return {
    expectedChallenge: challenge,
    expectedOrigin: originsOf(settings),
    expectedRPID: domainOf(settings),
  };
}

export async function enrolmentOptions({ db, settings }: Services, { id, email, name }: Account) {
  const held = await db
    .selectFrom('passkeys')
    .select('credential_id as id')
    .where('user_id', '=', id)
    .execute();
  const options = await (
    await webAuthn()
  ).generateRegistrationOptions({
    rpName: 'Racetrack',
    rpID: domainOf(settings),
    userID: new TextEncoder().encode(id),
    userName: email,
    userDisplayName: name ?? email,
    timeout: CHALLENGE_LIFE_MS,
    excludeCredentials: held,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    supportedAlgorithmIDs: ALGORITHMS,
  });
  return remember(db, id, options);
}

/** Names no credential: the device offers those that it holds, and nobody learns whether an address is known. */
export async function signInOptions({ db, settings }: Services) {
  const options = await (
    await webAuthn()
  ).generateAuthenticationOptions({
    rpID: domainOf(settings),
    timeout: CHALLENGE_LIFE_MS,
    userVerification: 'required',
  });
  return remember(db, NOBODY, options);
}

export async function enrolPasskey(
  services: Services,
  user_id: string,
  response: RegistrationResponseJSON,
  name: string,
): Promise<Passkey> {
  const refusal = new Refusal(
    'bad_input',
    'The passkey could not be checked, so it was not added. Try again.',
  );
  const expected = await expectations(services, user_id, response.response.clientDataJSON, refusal);
  const { registrationInfo } = await (
    await webAuthn()
  )
    .verifyRegistrationResponse({ response, ...expected, supportedAlgorithmIDs: ALGORITHMS })
    .catch(() => Promise.reject(refusal));
  if (!registrationInfo) throw refusal;
  const { id: credential_id, publicKey, counter } = registrationInfo.credential;
  const key = {
    credential_id,
    public_key: Buffer.from(publicKey).toString('base64url'),
    counter: String(counter),
  };
  return services.db
    .insertInto('passkeys')
    .values({ id: randomUUID(), user_id, ...key, name, created_at: timestamp(), last_used_at: null })
    .onConflict((conflict) => conflict.column('credential_id').doNothing())
    .returning(SHOWN)
    .executeTakeFirstOrThrow(() => refusal);
}

/** Whose passkey signed this response. */
export async function holderOf(services: Services, response: AuthenticationResponseJSON): Promise<Account> {
  const { db } = services;
  const refusal = new Refusal('wrong_code', 'That passkey was not accepted. Sign in with a code instead.');
  const expected = await expectations(services, NOBODY, response.response.clientDataJSON, refusal);
  const { public_key, counter, ...account } = await db
    .selectFrom('passkeys')
    .innerJoin('users', 'users.id', 'passkeys.user_id')
    .select(['users.id', 'email', 'users.name', 'public_key', 'counter'])
    .where('credential_id', '=', response.id)
    .executeTakeFirstOrThrow(() => refusal);
  const publicKey = new Uint8Array(Buffer.from(public_key, 'base64url'));
  const credential = { id: response.id, publicKey, counter: Number(counter) };
  const { verified, authenticationInfo } = await (
    await webAuthn()
  )
    .verifyAuthenticationResponse({ response, ...expected, credential })
    .catch(() => Promise.reject(refusal));
  if (!verified) throw refusal;
  await db
    .updateTable('passkeys')
    .set({ counter: String(authenticationInfo.newCounter), last_used_at: timestamp() })
    .where('credential_id', '=', response.id)
    .execute();
  return account;
}

export function passkeysOf(db: Database, userId: string): Promise<Passkey[]> {
  return db
    .selectFrom('passkeys')
    .select(SHOWN)
    .where('user_id', '=', userId)
    .orderBy('created_at')
    .execute();
}

export function removePasskey(db: Database, user_id: string, id: string): Promise<Passkey> {
  return db
    .deleteFrom('passkeys')
    .where((row) => row.and({ id, user_id }))
    .returning(SHOWN)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'You have no such passkey.'));
}
