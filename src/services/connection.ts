import { Refusal } from '@racetrack/domain';
import { createStore } from 'zustand/vanilla';
import { Unreachable } from './backend/errors';

/** Where reads pass and writes do not, each read would otherwise set off the next write, with no pause. */
const LEAST_CUE_GAP_MS = 1_500;

/** Whether the server answers, as our own requests find it. The phone's signal bars say nothing of that. */
export class Connection {
  readonly state = createStore(() => ({ online: true }));
  private regainedAt = -Infinity;
  private readonly cueListeners = new Set<() => void>();

  constructor(private readonly onUnauthorised: () => void) {}

  get online(): boolean {
    return this.state.getState().online;
  }

  /** Learns from the outcome of a request, and passes it on. */
  async track<Answer>(request: Promise<Answer>): Promise<Answer> {
    try {
      const answer = await request;
      this.found(true);
      return answer;
    } catch (error) {
      if (error instanceof Unreachable) this.found(false);
      else if (error instanceof Refusal && error.code === 'not_signed_in') this.onUnauthorised();
      else if (error instanceof Refusal) this.found(true);
      throw error;
    }
  }

  /** Tells all that is backing off to try now. */
  cueRetry(): void {
    for (const listener of [...this.cueListeners]) listener();
  }

  onRetryCue(listener: () => void): () => void {
    this.cueListeners.add(listener);
    return () => this.cueListeners.delete(listener);
  }

  private found(online: boolean): void {
    if (online === this.online) return;
    this.state.setState({ online });
    if (!online || Math.abs(Date.now() - this.regainedAt) < LEAST_CUE_GAP_MS) return;
    this.regainedAt = Date.now();
    this.cueRetry();
  }
}
