import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

const ITEMS_PER_PIECE = 200;

/** Records are private and change, so nothing on the way may keep them. */
function startJson(res: Response, status: number): void {
  res.statusCode = status;
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.setHeader('Cache-Control', 'no-store');
}

export function sendJsonText(res: Response, status: number, json: string): void {
  startJson(res, status);
  res.setHeader('Content-Length', Buffer.byteLength(json));
  res.end(json);
}

/**
 * Sends `{items, ...rest}`. A long list goes out in pieces as the client takes them, so that it is never whole in
 * memory. `toJson` writes some items with commas between them.
 */
export async function sendList<Item>(
  res: Response,
  items: readonly Item[],
  rest: object,
  toJson: (some: readonly Item[]) => string,
): Promise<void> {
  const [opening, closing] = ['{"items":[', `],${JSON.stringify(rest).slice(1)}`];
  if (items.length <= ITEMS_PER_PIECE) return sendJsonText(res, 200, opening + toJson(items) + closing);
  function* pieces(): Iterable<string> {
    for (let start = 0; start < items.length; start += ITEMS_PER_PIECE)
      yield (start === 0 ? opening : ',') + toJson(items.slice(start, start + ITEMS_PER_PIECE));
    yield closing;
  }
  startJson(res, 200);
  await pipeline(pieces, res).catch((error: NodeJS.ErrnoException) => {
    // A phone that loses its signal midway is no fault of ours.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}

export async function sendAnswer(res: Response, status: number, answer: unknown): Promise<void> {
  const { items, next } = answer as { items?: unknown[]; next?: unknown };
  if (items && next !== undefined)
    await sendList(res, items, { next }, (some) => JSON.stringify(some).slice(1, -1));
  else sendJsonText(res, status, JSON.stringify(answer));
}
