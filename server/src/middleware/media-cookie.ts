import type { CookieOptions, Request, Response } from 'express';
import { DAY_MS } from '../lib/clock';
import type { RunningSettings } from '../lib/settings';

/** A browser's `<img>` and players cannot send a bearer header. Only the route that serves content reads this. */
const NAME = 'racetrack_media';
const VALUE = new RegExp(`(?:^|; *)${NAME}=([\\w-]+)`);
/** The longest that browsers allow. The session behind it may end sooner. */
const LIFE_MS = 400 * DAY_MS;

function attributes({ publicUrl }: RunningSettings): CookieOptions {
  return { path: '/media', httpOnly: true, sameSite: 'strict', secure: publicUrl.startsWith('https:') };
}

export function setMediaCookie(res: Response, settings: RunningSettings, token: string): void {
  res.cookie(NAME, token, { ...attributes(settings), maxAge: LIFE_MS });
}

export function clearMediaCookie(res: Response, settings: RunningSettings): void {
  res.clearCookie(NAME, attributes(settings));
}

export function mediaCookieOf(req: Request): string | undefined {
  return VALUE.exec(req.headers.cookie ?? '')?.[1];
}
