import { Refusal } from '@racetrack/domain';
import { WordedError } from '@/utils/explain-error';

/** No answer came from our server. The request may still have arrived. */
export class Unreachable extends WordedError {
  constructor(cause?: unknown) {
    super('The server cannot be reached. This needs a connection, so try again when you have one.', {
      cause,
    });
    this.name = 'Unreachable';
  }
}

/** The device would not keep a write, so it was not saved. */
export class NotStored extends WordedError {
  constructor(cause: unknown) {
    super('This device could not store it, so it is not saved. Free some space and try again.', { cause });
    this.name = 'NotStored';
  }
}

/** Whether the same request may succeed later with nothing changed. */
export function isPassing(error: unknown): boolean {
  return !(error instanceof Refusal) || error.status >= 500 || error.status === 429 || error.status === 401;
}
