import * as z from 'zod';
import { isTimeZone } from './calendar';
import { LIMITS } from './limits';
import { groupDigits } from './text';

/** The rules of single inputs, declared once for forms and for the server. */

function textUpTo(characters: number, missing: string) {
  return z
    .string(missing)
    .trim()
    .max(characters, `Use at most ${groupDigits(characters)} characters.`);
}

export function requiredText(missing: string, characters: number = LIMITS.nameCharacters) {
  return textUpTo(characters, missing).min(1, missing);
}

export function choiceOfId(missing: string) {
  return z.guid(missing).toLowerCase();
}

function numberBetween(min: number, max: number, message: string) {
  return z.number(message).min(min, message).max(max, message);
}

const isPlausibleYear = (value: string): boolean => value >= '1900' && value < '2200';
const YEAR_RANGE = 'Use a year from 1900 to 2199.';

export const idField = choiceOfId('This must be a UUID.');
export const idsField = z
  .array(idField)
  .max(LIMITS.idsPerWrite, `Send at most ${groupDigits(LIMITS.idsPerWrite)} at once.`);
export const shortTextField = textUpTo(LIMITS.nameCharacters, 'This must be text.');
export const longTextField = textUpTo(LIMITS.textCharacters, 'This must be text.');
export const codeField = requiredText('Enter a code, such as TW-014.', LIMITS.codeCharacters);
export const latField = numberBetween(-90, 90, 'Give a latitude from -90 to 90.');
export const lngField = numberBetween(-180, 180, 'Give a longitude from -180 to 180.');
export const lapMetresField = numberBetween(0, 100_000, 'Enter a distance in metres, from 0 up.');
export const lapLengthField = numberBetween(
  100,
  100_000,
  'Enter the lap length in metres, from 100 to 100,000.',
);
export const dayField = z.iso.date('Give a real date, as YYYY-MM-DD.').refine(isPlausibleYear, YEAR_RANGE);
export const timeZoneField = shortTextField.refine(isTimeZone, 'Choose a time zone, such as Europe/London.');

export const timestampField = z.iso
  .datetime({ offset: true, error: 'Give a date and time in ISO 8601.' })
  .refine(isPlausibleYear, YEAR_RANGE)
  .transform((value) => new Date(value).toISOString());

const EMAIL_HINT = 'Enter an e-mail address, such as name@example.com.';
export const emailField = z
  .string(EMAIL_HINT)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_HINT)
  .pipe(z.email(EMAIL_HINT));

const COUNTRY_HINT = 'Enter a two-letter country code, such as GB.';
export const countryField = z
  .string('Choose a country.')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, COUNTRY_HINT);

/** Any write may carry these beside its own fields. */
export const writeTimesInput = z.object({
  observedAt: timestampField.optional(),
  sentAt: timestampField.optional(),
});
