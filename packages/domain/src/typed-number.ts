/** `value` is null for an empty field. */
export type TypedNumber = { value: number | null } | { problem: string };

const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** Digits in threes behind one kind of mark, then perhaps decimals behind another. */
const GROUPED = /^(-?[1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/**
 * Reads a number as people type it: `1,5` is 1.5, and `5,793` is 5793 because the app prints it so.
 * `5.793` is either, depending on the typist's country, so it gets a question.
 */
export function readTypedNumber(typed: string): TypedNumber {
  const text = typed.trim();
  if (text === '') return { value: null };
  const [, grouped, mark, decimals] = GROUPED.exec(text) ?? [];
  if (grouped) {
    const whole = grouped.replace(/[^\d-]/g, '');
    const couldBeDecimal = mark === '.' && !decimals && grouped.length === whole.length + 1;
    if (couldBeDecimal) return { problem: `Type ${whole} if you mean that, or use at most two decimals.` };
    return { value: Number(`${whole}.${decimals ?? 0}`) };
  }
  if (PLAIN.test(text)) return { value: Number(text.replace(',', '.')) };
  return { problem: 'Use digits only, such as 1250 or 12.5.' };
}
