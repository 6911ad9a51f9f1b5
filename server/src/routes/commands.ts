import {
  commandNamed,
  commands,
  requireRecord,
  splitRoute,
  type AnswerOf,
  type CommandName,
  type Media,
  type Member,
} from '@racetrack/domain';
import { countAttempt } from '../lib/auth/attempts';
import { runs } from '../lib/circuits/operation';
import type { Written } from '../lib/circuits/write-batch';
import { memberRoute, write, type MemberCall, type Route } from './route';

/** Anyone may become an Admin, and must not get a bulk mailer with it. Past this, invitations stand but send no mail. */
const INVITATION_MAILS_IN_TEN_MINUTES = 100;

function sendInvitation({ services, records, circuitId, account }: MemberCall, { answer }: Written): void {
  const circuit = requireRecord(records, 'circuit', circuitId);
  const invitedBy = account.name ? `${account.name} (${account.email})` : account.email;
  services.background.run('send an invitation', async () => {
    await countAttempt(services.db, `invitation ${account.id}`, INVITATION_MAILS_IN_TEN_MINUTES);
    await services.mailer.sendInvitation(answer as Member, circuit, invitedBy);
  });
}

/** What a command sets off outside the database, once it is committed. A repeat sets off nothing. */
const AFTER_COMMIT: Partial<Record<CommandName, (call: MemberCall, written: Written) => unknown>> = {
  'member.invite': sendInvitation,
  // What cannot be removed now goes in the hourly sweep.
  'media.delete': ({ services }, { answer }) =>
    services.media
      .remove(answer as Media)
      .catch((err) => services.log.warn({ err }, 'Could not remove a file')),
};

/** A command knows no host, so it gives only the path. */
function withUploadAddress({ services }: MemberCall, media: AnswerOf<'media.create'>): object {
  return { ...media, uploadUrl: services.settings.publicUrl + media.uploadUrl };
}

export function declareCommand(name: CommandName) {
  const { route, summary, creates, input } = commandNamed(name);
  if (!route) throw new Error(`Only the server starts ${name}.`);
  return { ...splitRoute(route), summary, status: creates ? 201 : 200, input, command: name };
}

function commandRoute(name: CommandName): Route[] {
  const command = commandNamed(name);
  const { audience } = command;
  if (!command.route || audience === 'account') return [];
  const declaration = declareCommand(name);
  const parameters = Array.from(
    declaration.path.matchAll(/:(\w+)/g),
    ([, parameter]) => parameter as `${string}Id`,
  );
  const route = memberRoute({
    ...declaration,
    audience,
    async handle(call) {
      const ids = Object.fromEntries(parameters.map((parameter) => [parameter, call.id(parameter)]));
      const written = await write(call, runs(name, command, { ...call.body, ...ids }));
      if (written.changes.length > 0) await AFTER_COMMIT[name]?.(call, written);
      const { answer } = written;
      return name === 'media.create' ? withUploadAddress(call, answer as AnswerOf<typeof name>) : answer;
    },
  });
  return [route];
}

/** One route for each command of the domain that members may ask for. */
export const commandRoutes: Route[] = (Object.keys(commands) as CommandName[]).flatMap(commandRoute);
