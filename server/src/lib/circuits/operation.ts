import {
  runCommand,
  type Change,
  type Command,
  type CommandContext,
  type Records,
  type Timestamp,
} from '@racetrack/domain';
import type { ZodObject } from 'zod';

/** Changes that share a cause and a time in the audit log. */
export interface Step {
  cause: string;
  at: Timestamp;
  observedAt?: Timestamp;
  changes: readonly Change[];
}

/** What the write path runs while it holds the lock. It changes nothing itself, and may be run again after a clash. */
export interface Operation<Answer = unknown> {
  /** Creating or joining a circuit is what makes one a member. */
  openToStrangers: boolean;
  run(records: Records, context: CommandContext): { answer: Answer; steps: readonly Step[] };
}

/** `cause` names the command in the audit log. */
export function runs<Schema extends ZodObject, Answer>(
  cause: string,
  command: Command<Schema, Answer>,
  input: unknown,
): Operation<Answer> {
  return {
    openToStrangers: command.audience === 'account',
    run(records, context) {
      const { answer, changes } = runCommand(command, records, context, input);
      return { answer, steps: [{ cause, at: context.now, observedAt: context.observedAt, changes }] };
    },
  };
}
