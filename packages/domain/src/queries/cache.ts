/** Records and their lists never change in place, so what is derived from one holds for as long as it lives. */

export function cachedBy<Source extends object, Value>(
  derive: (source: Source) => Value,
): (source: Source) => Value {
  const cache = new WeakMap<Source, Value>();
  return (source) => {
    let value = cache.get(source);
    if (value === undefined) cache.set(source, (value = derive(source)));
    return value;
  };
}

/** Like `cachedBy` where there are further inputs. Each source keeps the value for its latest inputs only. */
export function cachedByLatest<Source extends object, Inputs extends unknown[], Value>(
  derive: (source: Source, ...inputs: Inputs) => Value,
): (source: Source, ...inputs: Inputs) => Value {
  const cache = new WeakMap<Source, { inputs: Inputs; value: Value }>();
  return (source, ...inputs) => {
    let latest = cache.get(source);
    if (!latest?.inputs.every((input, n) => input === inputs[n]))
      cache.set(source, (latest = { inputs, value: derive(source, ...inputs) }));
    return latest.value;
  };
}
