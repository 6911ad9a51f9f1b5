import { Refusal } from '@racetrack/domain';

/** A failure whose message is written for the user. */
export class WordedError extends Error {}

/** What to tell the user about something thrown. Other errors' messages are not written for them. */
export function explainError(error: unknown): string {
  if (error instanceof WordedError) return error.message;
  if (!(error instanceof Refusal)) return 'That did not work. Try again.';
  return error.fields ? [...new Set(Object.values(error.fields))].join(' ') : error.message;
}
