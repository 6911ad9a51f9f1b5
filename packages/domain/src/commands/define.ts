import type { output, ZodObject } from 'zod';
import { mayInspect, mayManage, type Actor } from '../permissions';
import type { Records } from '../records/store';
import type { Change } from '../records/types';
import { parseInput } from '../refusal';
import { refuseUnless, Work, type CommandContext } from './work';

export type WriteMethod = 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Command<Schema extends ZodObject = ZodObject, Answer = unknown> {
  summary: string;
  /** Path parameters are fields of the input, apart from `circuitId`. Absent where only the server starts the command. */
  route?: `${WriteMethod} /${string}`;
  /** Answers 201. */
  creates?: boolean;
  /** Never queued on a device. */
  needsConnection?: boolean;
  /** The least standing that may ask. The command may narrow it for the record at hand. */
  audience: 'account' | 'member' | 'inspector' | 'admin';
  input: Schema;
  run(work: Work, input: output<Schema>): Answer;
}

export interface Outcome<Answer> {
  answer: Answer;
  changes: readonly Change[];
}

export function defineCommand<Schema extends ZodObject, Answer>(
  command: Command<Schema, Answer>,
): Command<Schema, Answer> {
  return command;
}

export function checkAudience(audience: Command['audience'], actor: Actor): void {
  if (audience === 'admin') refuseUnless(mayManage(actor), 'Only an Admin can do this.');
  if (audience === 'inspector') refuseUnless(mayInspect(actor), 'Only an Admin or an Inspector can do this.');
}

/** Runs a command and leaves `records` as they are: the host stores the changes. Throws a `Refusal`. */
export function runCommand<Schema extends ZodObject, Answer>(
  command: Command<Schema, Answer>,
  records: Records,
  context: CommandContext,
  input: unknown,
): Outcome<Answer> {
  const work = new Work(records, context);
  if (command.audience !== 'account') checkAudience(command.audience, work.actor);
  const answer = command.run(work, parseInput(command.input, input) as output<Schema>);
  return { answer, changes: work.records.changes };
}
