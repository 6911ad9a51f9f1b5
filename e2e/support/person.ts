import { randomUUID } from 'node:crypto';
import type { TestServer } from './server';

/** A signed-in user of the API. */
export interface Person {
  id: string;
  email: string;
  token: string;
  /** Sends JSON, or a Buffer as a raw file. Throws unless the answer is a success. */
  send: ReturnType<typeof clientOf>;
}

function clientOf(server: TestServer, token?: string) {
  return async <Answer = any>(method: string, path: string, body?: object): Promise<Answer> => {
    const isFile = Buffer.isBuffer(body);
    const response = await fetch(new URL(path, server.url), {
      method,
      headers: {
        'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: isFile ? new Uint8Array(body) : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text && response.headers.get('Content-Type')?.includes('json')
      ? JSON.parse(text)
      : (text as Answer);
  };
}

/** Tests share a server, so each needs addresses of its own. */
export function freshEmail(role = 'user'): string {
  return `${role}-${randomUUID().slice(0, 6)}@example.test`;
}

export async function signUp(server: TestServer, email = freshEmail()): Promise<Person> {
  const anonymous = clientOf(server);
  const code = await server.codeAfter(email, () => anonymous('POST', '/auth/code', { email }));
  const { token, user } = await anonymous('POST', '/auth/verify', { email, code });
  const send = clientOf(server, token);
  return { id: user.id, email, token, send };
}
