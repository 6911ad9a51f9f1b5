import { Unreachable } from '@/services/backend/errors';
import { StandIn } from '@/services/backend/stand-in';
import type { HttpBackend, TokenSource } from '@/services/backend/types';

/** Takes the place of `@/services/backend/connect` in screen tests. */
export const standIn = new StandIn();

export function connectBackend(token: TokenSource): HttpBackend {
  return {
    ...standIn.connect(token),
    // The stand-in has no file, passkey or report routes, so screens meet these as they would with no signal.
    request: () => Promise.reject(new Unreachable()),
    urlOf: (path) => `https://racetrack.example.test${path}`,
    authorization: async () => ({ Authorization: `Bearer ${await token()}` }),
  };
}
