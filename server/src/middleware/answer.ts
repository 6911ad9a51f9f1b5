import type { Response } from 'express';

/** Records are private and change, so nothing on the way may keep them. */
export function sendJsonText(res: Response, status: number, json: string): void {
  const body = Buffer.from(json);
  res.statusCode = status;
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.setHeader('Content-Length', body.length);
  res.setHeader('Cache-Control', 'no-store');
  res.end(body);
}
