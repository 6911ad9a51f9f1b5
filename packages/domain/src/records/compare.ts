/** Records hold only JSON values, whose objects are always built with their keys in one order. */
export function sameValue(a: unknown, b: unknown): boolean {
  return (
    a === b || (typeof a === 'object' && typeof b === 'object' && JSON.stringify(a) === JSON.stringify(b))
  );
}

/** Those of `fields` that would change `record`. An undefined field leaves its value alone. */
export function changedFields<R extends object>(record: R, fields: Partial<R>): Partial<R> {
  const changed: Partial<R> = {};
  for (const key of Object.keys(fields) as (keyof R)[]) {
    if (fields[key] !== undefined && !sameValue(record[key], fields[key])) changed[key] = fields[key];
  }
  return changed;
}

/** The values that `record` holds for the keys of `fields`. */
export function valuesBefore<R extends object>(record: R, fields: Partial<R>): Partial<R> {
  const before: Partial<R> = {};
  for (const key of Object.keys(fields) as (keyof R)[]) before[key] = record[key];
  return before;
}
