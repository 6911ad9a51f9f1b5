import type { IncomingMessage } from 'node:http';
import { LIMITS, Refusal } from '@racetrack/domain';

const MB = 1024 * 1024;

/**
 * The whole body, whatever its content type. Express's parsers read an oversized body to its end before they
 * refuse it. This refuses at once, and Node discards the rest.
 */
export function readBytes(req: IncomingMessage, maxBytes: number): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const refuse = () =>
      reject(new Refusal('too_large', `That is too large. The limit is ${maxBytes / MB} MB.`));
    const cutOff = () => reject(new Refusal('bad_input', 'The request ended before its body did.'));
    if (Number(req.headers['content-length']) > maxBytes) return refuse();
    if (req.destroyed) return cutOff();
    const chunks: Buffer[] = [];
    let size = 0;
    req.on('data', (chunk: Buffer) => {
      if ((size += chunk.length) <= maxBytes) return void chunks.push(chunk);
      chunks.length = 0;
      req.removeAllListeners('data');
      refuse();
    });
    req.on('end', () => resolve(Buffer.concat(chunks)));
    req.on('error', cutOff);
  });
}

export type JsonObject = Record<string, unknown>;

/** An empty body counts as `{}`. */
export async function readJson(req: IncomingMessage): Promise<JsonObject> {
  const bytes = await readBytes(req, LIMITS.jsonBodyBytes);
  let body: unknown;
  try {
    body = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes) || '{}');
  } catch {
    throw new Refusal('bad_input', 'The body is not valid JSON in UTF-8.');
  }
  if (typeof body === 'object' && body !== null && !Array.isArray(body)) return body as JsonObject;
  throw new Refusal('bad_input', 'The body must be a JSON object.');
}
