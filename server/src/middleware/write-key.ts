import { fieldRefusal, Refusal, WRITE_KEY_HEADER } from '@racetrack/domain';
import type { Request, RequestHandler } from 'express';
import type { WriteKey } from '../db/write-keys';
import { sha256 } from '../lib/digest';
import type { JsonObject } from './body';

/** Refusals carry the key too: it tells a device that the answer is ours, and not a Wi-Fi login page's. */
export const echoWriteKey: RequestHandler = (req, res, next) => {
  const key = req.get(WRITE_KEY_HEADER);
  if (key) res.setHeader(WRITE_KEY_HEADER, key);
  next();
};

/** The same text for the same values, in whatever order a client wrote their keys. */
function canonicalJson(value: unknown): string {
  const sortKeys = (_: string, part: unknown) =>
    part && typeof part === 'object' && !Array.isArray(part)
      ? Object.fromEntries(Object.entries(part).sort(([a], [b]) => (a < b ? -1 : 1)))
      : part;
  try {
    return JSON.stringify(value, sortKeys);
  } catch {
    throw new Refusal('bad_input', 'The body is nested too deeply.');
  }
}

/** `content` is the JSON body, or the hash of a file. `sentAt` differs at each sending, so it does not count. */
export function writeKeyOf(req: Request, content: JsonObject | string): WriteKey | undefined {
  const key = req.get(WRITE_KEY_HEADER);
  if (key === undefined) return undefined;
  if (!/^[ -~]{1,200}$/.test(key))
    throw fieldRefusal(WRITE_KEY_HEADER, 'A key has 1 to 200 ASCII characters.');
  const unstamped = (values: object) => ({ ...values, sentAt: undefined });
  const body = typeof content === 'string' ? content : unstamped(content);
  return { key, requestHash: sha256(canonicalJson([req.method, req.path, unstamped(req.query), body])) };
}
