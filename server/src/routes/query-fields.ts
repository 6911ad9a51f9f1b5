import * as z from 'zod';

export function oneOf<const Values extends readonly [string, ...string[]]>(values: Values) {
  return z.enum(values, `Give one of: ${values.join(', ')}.`);
}

/** `a,b`, or the parameter given twice. An empty one filters nothing. */
export function commaList<Value extends string>(item: z.ZodType<Value, string>) {
  return z
    .union([z.string(), z.array(z.string())])
    .transform((given) => String(given).split(',').filter(Boolean))
    .pipe(z.array(item))
    .optional()
    .describe('A comma list');
}
