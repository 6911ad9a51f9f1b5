import { once } from 'node:events';
import { expect, vi } from 'vitest';
import { WebSocket } from 'ws';

type Headers = Record<string, string>;

export const WAIT = { timeout: 20_000, interval: 10 };

/** Talks to a server over HTTP. `send` returns any reply. The others return the body, and fail on a refusal. */
export function clientOf(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers: Headers = {}) {
    const isRaw = body === undefined || typeof body === 'string' || body instanceof Uint8Array;
    const reply = await fetch(new URL(path, url), {
      method,
      body: isRaw ? (body as string) : JSON.stringify(body),
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const text = bytes.toString();
    const json: any =
      text && reply.headers.get('content-type')?.includes('json') ? JSON.parse(text) : undefined;
    return { status: reply.status, headers: reply.headers, bytes, text, body: json, code: json?.error?.code };
  }
  const succeed = (method: string) => async (path: string, body?: unknown, headers?: Headers) => {
    const reply = await send(method, path, body, headers);
    if (reply.status >= 300) throw new Error(`${method} ${path}: ${reply.status} ${reply.text}`);
    return reply.body ?? reply.text;
  };
  const get = succeed('GET');
  return {
    url,
    token,
    send,
    get,
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
    list: async (path: string): Promise<any[]> =>
      (await get(`${path}${path.includes('?') ? '&' : '?'}limit=10000`)).items,
    /** Opens the live socket of the circuit at this path, and waits until it is ready or closed. */
    listen: (circuitPath: string) => listen(`${url.replace('http', 'ws')}${circuitPath}/live`, token),
  };
}

async function listen(url: string, token?: string) {
  const socket = new WebSocket(url);
  const messages: any[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closed]);
  const isReady = messages.shift()?.ready === true;
  return {
    socket,
    isReady,
    /** Resolves to the close code. */
    closed,
    /** All that came after `ready`. */
    messages,
    /** Takes all that was sent before now: the answer to a ping comes after it. */
    async drain() {
      socket.send(JSON.stringify({ ping: true }));
      await vi.waitFor(() => expect(messages.at(-1)?.pong).toBe(true), WAIT);
      return messages.splice(0).slice(0, -1);
    },
  };
}

/** Asks for a code, and reads it from what the server printed. */
export async function requestCode(url: string, email: string, printed: () => string) {
  const from = printed().length;
  await clientOf(url).post('/auth/code', { email });
  return vi.waitUntil(
    () => printed().slice(from).split(`Sign-in code for ${email}: `)[1]?.slice(0, 6),
    WAIT,
  ) as Promise<string>;
}

export async function signInAt(url: string, email: string, printed: () => string) {
  const code = await requestCode(url, email, printed);
  const { token, user } = await clientOf(url).post('/auth/verify', { email, code });
  return { ...clientOf(url, token), id: user.id as string, email };
}

export type Person = Awaited<ReturnType<typeof signInAt>>;
