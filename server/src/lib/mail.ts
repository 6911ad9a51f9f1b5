import { ROLE_LABELS, type Circuit, type Member } from '@racetrack/domain';
import type { RunningSettings } from './settings';

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
  sendInvitation(member: Member, circuit: Circuit, invitedBy: string): Promise<void>;
}

/** Nodemailer would wait minutes, and someone is looking at the sign-in screen meanwhile. */
const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

function smtpMailer(url: string, { mailFrom, publicUrl }: RunningSettings): Mailer {
  // Plain text only, so that a circuit's or a person's name can never become markup.
  async function send(to: string, subject: string, ...paragraphs: string[]): Promise<void> {
    const { createTransport } = await import('nodemailer');
    await createTransport({ url, ...TIMEOUTS_MS }).sendMail({
      from: mailFrom,
      to,
      subject,
      text: `${paragraphs.join('\n\n')}\n`,
    });
  }
  return {
    sendCode: (email, code) =>
      send(
        email,
        `${code} is your Racetrack sign-in code`,
        `Your sign-in code is ${code}.`,
        'It works once, within 10 minutes. If you did not ask for it, you can ignore this message.',
      ),
    sendInvitation: ({ email, role }, { name }, invitedBy) =>
      send(
        email,
        `You are invited to ${name} on Racetrack`,
        `${invitedBy} has invited you to ${name}, with the role ${ROLE_LABELS[role]}.`,
        `To join, sign in as ${email}:\n${publicUrl}`,
      ),
  };
}

/** With no mail server set, messages are printed for whoever runs the server. */
export function createMailer(settings: RunningSettings, print: (line: string) => void): Mailer {
  if (settings.smtpUrl) return smtpMailer(settings.smtpUrl, settings);
  return {
    sendCode: async (email, code) => print(`Sign-in code for ${email}: ${code}`),
    sendInvitation: async ({ email }) => print(`Invitation for ${email}: sign in at ${settings.publicUrl}`),
  };
}
