import { Refusal, shortTextField, type Account } from '@racetrack/domain';
import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';
import * as z from 'zod';
import { signIn } from '../lib/auth/accounts';
import { admitAccount } from '../lib/auth/admission';
import { countAttempt, networkOf } from '../lib/auth/attempts';
import {
  enrolmentOptions,
  enrolPasskey,
  holderOf,
  passkeysOf,
  removePasskey,
  signInOptions,
} from '../lib/auth/passkeys';
import { setMediaCookie } from '../middleware/media-cookie';
import { accountRoute, bearerToken, openRoute, type Call, type Route } from './route';

const HINT = "Send the authenticator's response, as WebAuthn's JSON.";
/** The library checks the rest. */
const credentialField = z.looseObject(
  {
    id: z.string(HINT).regex(/^[\w-]{1,1400}$/, HINT),
    response: z.looseObject({ clientDataJSON: z.string(HINT) }, HINT),
  },
  HINT,
);

/** A token that has lapsed is refused, so that an enrolment never turns into a sign-in. */
async function accountIfAny({ req, services }: Call): Promise<Account | undefined> {
  const token = bearerToken(req);
  return token ? (await admitAccount(services, token)).account : undefined;
}

const notSetUp = (): Refusal => new Refusal('not_found', 'This server names no phone app.');

export const passkeyRoutes: Route[] = [
  openRoute({
    method: 'POST',
    path: '/auth/passkey/options',
    summary: 'Get WebAuthn options: to enrol a passkey when signed in, and otherwise to sign in with one',
    async handle(call) {
      const { req, services } = call;
      const account = await accountIfAny(call);
      await countAttempt(services.db, `passkey ${networkOf(req.ip)}`, services.settings.codesPerNetwork);
      return account ? enrolmentOptions(services, account) : signInOptions(services);
    },
  }),
  openRoute({
    method: 'POST',
    path: '/auth/passkey/verify',
    summary: 'Enrol the passkey when signed in, and otherwise exchange its signature for a session token',
    input: z.object({ credential: credentialField, name: shortTextField.optional() }),
    async handle(call) {
      const { res, services, input } = call;
      const credential: unknown = input.credential;
      const account = await accountIfAny(call);
      if (account)
        return enrolPasskey(
          services,
          account.id,
          credential as RegistrationResponseJSON,
          input.name || 'Passkey',
        );
      const session = await signIn(
        services,
        await holderOf(services, credential as AuthenticationResponseJSON),
      );
      setMediaCookie(res, services.settings, session.token);
      return session;
    },
  }),
  accountRoute({
    method: 'GET',
    path: '/auth/passkeys',
    summary: 'List your passkeys, oldest first',
    handle: async ({ services, account }) => ({
      items: await passkeysOf(services.db, account.id),
      next: null,
    }),
  }),
  accountRoute({
    method: 'DELETE',
    path: '/auth/passkeys/:passkeyId',
    summary: 'Remove one of your passkeys',
    handle: ({ services, account, id }) => removePasskey(services.db, account.id, id('passkeyId')),
  }),
  openRoute({
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    summary: "Let the iOS app use this domain's passkeys",
    handle({ services: { settings } }) {
      if (!settings.appleAppId) throw notSetUp();
      return { webcredentials: { apps: [settings.appleAppId] } };
    },
  }),
  openRoute({
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    summary: "Let the Android app use this domain's passkeys",
    handle({ services: { settings } }) {
      if (!settings.androidAppId) throw notSetUp();
      const target = {
        namespace: 'android_app',
        package_name: settings.androidAppId,
        sha256_cert_fingerprints: settings.androidCertificates,
      };
      const relation = ['handle_all_urls', 'get_login_creds'].map(
        (name) => `delegate_permission/common.${name}`,
      );
      return [{ relation, target }];
    },
  }),
];
