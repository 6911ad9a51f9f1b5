export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** A queue that runs its tasks one at a time, in order. A failure reaches its own caller only. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}

/** For work that one run brings up to date: calls made while a run waits to start share that run. */
export function coalesced(work: () => Promise<void>): () => Promise<void> {
  const inTurn = createTurns();
  let waiting: Promise<void> | undefined;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = undefined;
      return work();
    }));
}
