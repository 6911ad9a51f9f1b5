import {
  requestFor,
  SEQ_HEADER,
  WRITE_KEY_HEADER,
  type ChangesPage,
  type CircuitView,
  type Page,
} from '@racetrack/domain';
import { Unreachable } from './errors';
import { exchange } from './exchange';
import { openSocket } from './socket';
import type { HttpBackend, RouteRequest, TokenSource } from './types';

export function createHttpBackend(address: string, token: TokenSource): HttpBackend {
  const urlOf = (path: string) => address + path;

  async function authorization(): Promise<Record<string, string>> {
    const secret = await token();
    return secret ? { Authorization: `Bearer ${secret}` } : {};
  }

  async function call(route: RouteRequest) {
    return exchange(urlOf(route.path), {
      ...route,
      headers: { ...route.headers, ...(await authorization()) },
    });
  }

  async function request<Answer>(route: RouteRequest): Promise<Answer> {
    return (await call(route)).data as Answer;
  }

  async function readPage<Answer extends { items: unknown[] }>(path: string, query: RouteRequest['query']) {
    const page = await request<Answer | null>({ method: 'GET', path, query });
    if (!Array.isArray(page?.items)) throw new Unreachable();
    return page;
  }

  return {
    request,
    urlOf,
    authorization,
    requestCode: (email) => request({ method: 'POST', path: '/auth/code', body: { email } }),
    verifyCode: (email, code) => request({ method: 'POST', path: '/auth/verify', body: { email, code } }),
    rename: (name) => request({ method: 'PATCH', path: '/account', body: { name } }),
    signOut: () => request({ method: 'POST', path: '/auth/sign-out' }),
    changes: (circuitId, after) => readPage<ChangesPage>(`/circuits/${circuitId}/changes`, { after }),

    async listCircuits() {
      const circuits: CircuitView[] = [];
      let after: string | undefined;
      do {
        const page: Page<CircuitView> = await readPage('/circuits', { after });
        circuits.push(...page.items);
        after = page.next ?? undefined;
      } while (after);
      return circuits;
    },

    async send({ key, circuitId, name, input, observedAt }) {
      const { method, path, body } = requestFor(name, circuitId, input);
      const { data, headers } = await call({
        method,
        path,
        body: { ...body, observedAt, sentAt: new Date().toISOString() },
        headers: { [WRITE_KEY_HEADER]: key },
      });
      if (headers[WRITE_KEY_HEADER.toLowerCase()] !== key) throw new Unreachable();
      return { answer: data, seq: Number(headers[SEQ_HEADER.toLowerCase()]) };
    },

    openLive: (circuitId, listener) =>
      openSocket(urlOf(`/circuits/${circuitId}/live`).replace(/^http/, 'ws'), token, listener),
  };
}
