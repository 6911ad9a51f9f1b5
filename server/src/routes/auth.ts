import { emailField, Refusal, shortTextField } from '@racetrack/domain';
import * as z from 'zod';
import { accountFor, renameAccount, signIn } from '../lib/auth/accounts';
import { issueCode, redeemCode } from '../lib/auth/codes';
import { countAttempt, networkOf } from '../lib/auth/attempts';
import { clearMediaCookie, setMediaCookie } from '../middleware/media-cookie';
import { writeKeyOf } from '../middleware/write-key';
import { accountRoute, openRoute, type Route } from './route';

const nameField = shortTextField.regex(/^\P{Cc}*$/u, 'Write the name on one line.').nullable();

export const authRoutes: Route[] = [
  openRoute({
    method: 'POST',
    path: '/auth/code',
    summary: 'Send a one-time sign-in code to an e-mail address',
    status: 202,
    input: z.object({ email: emailField }),
    async handle({ req, services: { db, settings, mailer, log }, input: { email } }) {
      await countAttempt(db, `network ${networkOf(req.ip)}`, settings.codesPerNetwork);
      await countAttempt(db, `address ${email}`, settings.codesPerAddress);
      const code = await issueCode(db, email);
      await mailer.sendCode(email, code).catch((error: Error) => {
        // A mail server may quote the message that it refuses.
        log.error(`Could not send a sign-in code: ${error.message.replaceAll(code, '******')}`);
        throw new Refusal(
          'unavailable',
          'The e-mail could not be sent. Check the address, and try again shortly.',
        );
      });
      return {};
    },
  }),
  openRoute({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    input: z.object({ email: emailField, code: z.string('Enter the 6-digit code.').trim() }),
    async handle({ res, services, input: { email, code } }) {
      await redeemCode(services.db, email, code);
      const session = await signIn(services, await accountFor(services.db, email));
      setMediaCookie(res, services.settings, session.token);
      return session;
    },
  }),
  accountRoute({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this session, and close its live sockets',
    async handle({ res, services: { sessions, rooms, settings }, tokenHash }) {
      await sessions.end(tokenHash);
      rooms.endSession(tokenHash);
      clearMediaCookie(res, settings);
      return {};
    },
  }),
  accountRoute({
    method: 'GET',
    path: '/account',
    summary: 'Read your account',
    handle: ({ account }) => account,
  }),
  accountRoute({
    method: 'PATCH',
    path: '/account',
    summary: 'Set the name that history shows for you, in all your circuits',
    input: z.object({ name: nameField }),
    handle: ({ req, services, account, body, input }) =>
      renameAccount(services, account.id, input.name || null, writeKeyOf(req, body)),
  }),
];
