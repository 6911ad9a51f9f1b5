import { Unreachable } from '@/services/backend/errors';
import { StandIn } from '@/services/backend/stand-in';
import type { HttpBackend, RouteRequest, TokenSource } from '@/services/backend/types';

/** Takes the place of `@/services/backend/connect` in screen tests. */
export const standIn = new StandIn();

/** The stand-in has no file, passkey or report routes. Unless a test answers for them, they have no signal. */
export const fileRoutes = {
  request: (_route: RouteRequest): Promise<unknown> => Promise.reject(new Unreachable()),
};

export function connectBackend(token: TokenSource): HttpBackend {
  return {
    ...standIn.connect(token),
    request: <Answer>(route: RouteRequest) => fileRoutes.request(route) as Promise<Answer>,
    urlOf: (path) => `https://racetrack.example.test${path}`,
    authorization: async () => ({ Authorization: `Bearer ${await token()}` }),
  };
}
