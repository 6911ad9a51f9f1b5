const FIRST_MS = 1_000;
const LONGEST_MS = 30_000;

/** The wait after the `attempt`th failure in a row, from 1. Jitter keeps a circuit's devices from returning as one. */
export function backoffMs(attempt: number): number {
  return Math.min(LONGEST_MS, FIRST_MS * 2 ** (attempt - 1)) * (0.5 + Math.random() / 2);
}
