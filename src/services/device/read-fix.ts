import { isTrusted, type Fix, type LocationProblem } from './fix';
import { watchFixes } from './location';

const FIRST_FIX_WAIT_MS = 15_000;
/** A receiver's first answer is often rough or remembered, and a good one follows within seconds. */
const BETTER_FIX_WAIT_MS = 5000;

/** The first trusted fix, else the latest doubtful one when time runs out, else the reason for having none. */
export function readFix(): Promise<Fix | LocationProblem> {
  return new Promise((resolve) => {
    let latest: Fix | null = null;
    const giveUp = (): void => finish(latest ?? 'unavailable');
    let timer = setTimeout(giveUp, FIRST_FIX_WAIT_MS);

    function finish(answer: Fix | LocationProblem): void {
      clearTimeout(timer);
      stop();
      resolve(answer);
    }

    const stop = watchFixes(
      (fix) => {
        if (isTrusted(fix, Date.now())) return finish(fix);
        if (!latest) {
          clearTimeout(timer);
          timer = setTimeout(giveUp, BETTER_FIX_WAIT_MS);
        }
        latest = fix;
      },
      (problem) => finish(latest ?? problem),
    );
  });
}
