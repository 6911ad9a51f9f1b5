import { Refusal } from '@racetrack/domain';

/** What to tell the user about something thrown. Only a refusal's own words are written for them. */
export function explainError(error: unknown): string {
  if (!(error instanceof Refusal)) return 'That did not work. Try again.';
  return error.fields ? [...new Set(Object.values(error.fields))].join(' ') : error.message;
}
