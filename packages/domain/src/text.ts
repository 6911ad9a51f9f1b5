/** The form in which two names or codes count as the same: case, outer spaces and composition aside. */
export function foldText(text: string): string {
  return text.trim().normalize('NFC').toLowerCase();
}

/** Keys that compare as plain text in natural order (TW-2 before TW-10). Hermes's `localeCompare` is too slow. */
export function naturalKey(code: string): string {
  const folded = foldText(code);
  const numbered = folded.replace(
    /0*(\d+)/g,
    (_, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
  // The folded code breaks the tie between 07 and 7.
  return `${numbered}\u0001${folded}`;
}

/** Drops separators and leading zeros, so that `tw 7`, `TW-007` and `tw007` all read `tw7`. */
export function looseKey(code: string): string {
  return foldText(code)
    .replace(/0*(\d+)/g, '$1')
    .replace(/(\d)[\s\-_./]+(?=\d)/g, '$1\u0001')
    .replace(/[\s\-_./]+/g, '');
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** "1 asset", "2,014 assets". */
export function counted(count: number, singular: string, plural = `${singular}s`): string {
  return `${groupDigits(count)} ${count === 1 ? singular : plural}`;
}

/** A whole number with commas between its thousands. */
export function groupDigits(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}
