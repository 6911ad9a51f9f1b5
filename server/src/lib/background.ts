import type { Logger } from 'pino';

/** Work that no request waits for. A failure is logged, and a shutdown lets it finish. */
export class Background {
  private readonly running = new Set<Promise<unknown>>();
  private readonly timers: NodeJS.Timeout[] = [];

  constructor(private readonly log: Logger) {}

  /** `what` completes the sentence "Could not …". */
  run(what: string, work: () => Promise<unknown>): void {
    const task = work()
      .catch((err) => this.log.warn({ err }, `Could not ${what}`))
      .finally(() => this.running.delete(task));
    this.running.add(task);
  }

  every(intervalMs: number, what: string, work: () => Promise<unknown>): void {
    this.timers.push(setInterval(() => this.run(what, work), intervalMs));
  }

  async finish(): Promise<void> {
    for (const timer of this.timers) clearInterval(timer);
    await Promise.all(this.running);
  }
}
