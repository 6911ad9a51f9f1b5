import { Refusal } from '@racetrack/domain';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDiskFull, isOutage } from '../db/faults';
import { TooMany } from '../lib/too-many';
import { sendJsonText } from './answer';

export const unknownRoute: RequestHandler = () => {
  throw new Refusal('not_found', 'There is no such route.');
};

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isDiskFull(error))
    return new Refusal(
      'unavailable',
      'The server has no disk space left, so nothing was saved. Tell its operator.',
    );
  if (isOutage(error))
    return new Refusal('unavailable', 'The server cannot use its database just now. Try again shortly.');
  // Express marks a request that it cannot read, such as a path with a broken escape.
  const status = (error as { status?: number } | null)?.status ?? 500;
  if (status >= 400 && status < 500) return new Refusal('bad_input', 'The request could not be read.');
  return new Refusal('server_fault', 'Something went wrong on the server. Try again shortly.');
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error, req, res, _next) => {
    const refusal = refusalFor(error);
    // The route's pattern, never the address: a report's link is a secret.
    if (refusal.status >= 500)
      log.error({ err: error, method: req.method, route: req.route?.path }, refusal.message);
    if (res.headersSent) return void res.destroy();
    if (refusal instanceof TooMany) res.setHeader('Retry-After', Math.ceil(refusal.retryAfterMs / 1000));
    if (refusal.status === 401) res.setHeader('WWW-Authenticate', 'Bearer');
    sendJsonText(res, refusal.status, JSON.stringify({ error: refusal }));
  };
}
