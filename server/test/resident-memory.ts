import { readFileSync, writeFileSync } from 'node:fs';

/** Only Linux tells one process of another's peak. */
export const CAN_WATCH_MEMORY = process.platform === 'linux';

function megabytes(pid: number, field: 'VmRSS' | 'VmHWM'): number {
  if (!CAN_WATCH_MEMORY) return NaN;
  return (
    Number(new RegExp(`${field}:\\s*(\\d+)`).exec(readFileSync(`/proc/${pid}/status`, 'utf8'))?.[1]) / 1024
  );
}

/** Returns a way to read the process's peak resident memory from now on, and how far that is above now. */
export function watchMemory(pid: number): () => { peakMb: number; riseMb: number } {
  // Writing 5 resets the kernel's high-water mark.
  if (CAN_WATCH_MEMORY) writeFileSync(`/proc/${pid}/clear_refs`, '5');
  const beforeMb = megabytes(pid, 'VmRSS');
  return () => {
    const peakMb = megabytes(pid, 'VmHWM');
    return { peakMb, riseMb: peakMb - beforeMb };
  };
}
