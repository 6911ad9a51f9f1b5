import { Refusal } from '@racetrack/domain';

/** A 429 that knows when it is worth asking again. */
export class TooMany extends Refusal {
  constructor(
    message: string,
    readonly retryAfterMs: number,
  ) {
    super('too_many', message);
  }
}
