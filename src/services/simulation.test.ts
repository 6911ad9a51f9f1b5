import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { Simulation } from '@/test/simulation';
import { schedules } from '@/test/simulation-steps';

const SCHEDULES = Number(process.env.SYNC_SCHEDULES ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 1);

test(
  'every saved write ends on the server once or is visibly refused, replicas agree, and queues drain unaided',
  { timeout: Math.max(120_000, SCHEDULES * 1_000) },
  async ({ annotate }) => {
    const total = { saved: 0, refused: 0 };
    const property = fc.asyncProperty(schedules, async ({ seed, steps }) => {
      vi.useFakeTimers({ now: new Date('2027-03-01T09:00:00Z') });
      try {
        const simulation = new Simulation(seed);
        await simulation.play(steps);
        total.saved += simulation.tally.saved;
        total.refused += simulation.tally.refused;
      } finally {
        vi.useRealTimers();
        vi.restoreAllMocks();
      }
    });
    await fc.assert(property, { numRuns: SCHEDULES, seed: SEED, endOnFailure: true });
    await annotate(`${SCHEDULES} schedules, ${total.saved} saved writes, ${total.refused} of them refused`);
    // The schedules must reach both endings, or the checks above prove little.
    expect(total.refused).toBeGreaterThan(0);
    expect(total.saved).toBeGreaterThan(total.refused * 2);
  },
);
