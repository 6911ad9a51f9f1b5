import * as z from 'zod';

/** A schema for JSON, or the media type of anything else. */
export type Answer = z.ZodType | `${string}/${string}`;

export const CIRCUIT = '/circuits/:circuitId';

/** The compiler holds each schema to its type in the domain: a field added there is missed here until it is added. */
export function describe<Value>(
  id: string,
  fields: { [Field in keyof Value]-?: z.ZodType<Value[Field]> },
): z.ZodObject & z.ZodType<Value> {
  return z.strictObject(fields).meta({ id }) as z.ZodObject & z.ZodType<Value>;
}

export const uuid = z.guid();
export const moment = z.iso.datetime();
export const text = z.string();
export const count = z.int();
export const rejectedLines = z.array(z.object({ line: count, reason: text }));

export const pageOf = (item: z.ZodType) =>
  z.object({
    items: z.array(item),
    next: text.nullable().describe('Pass it as `after`. Null on the last page'),
  });
