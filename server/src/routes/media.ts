import { basename, dirname } from 'node:path';
import {
  commands,
  mayChangeMedia,
  mediaFileName,
  Refusal,
  requireRecord,
  type Media,
} from '@racetrack/domain';
import type { Request, Response } from 'express';
import * as z from 'zod';
import { runs } from '../lib/circuits/operation';
import { checkLength } from '../lib/media/media-store';
import { removeDeletedFiles } from '../lib/media/sweep';
import { mediaCookieOf, setMediaCookie } from '../middleware/media-cookie';
import { bearerToken, memberRoute, write, type MemberCall, type Route } from './route';

const CONTENT = '/media/:mediaId/content';
/** Whole files are checked against membership at each use. A thumbnail seen once still shows with no signal. */
const CACHING = { whole: 'private, no-cache, no-transform', thumbnail: 'private, max-age=604800' };

const mediaOf = ({ records, id }: MemberCall): Media => requireRecord(records, 'media', id('mediaId'));

/** Leaves the connection open when the reader stops early, so that it can still carry a refusal. */
async function* bodyOf(req: Request): AsyncIterable<Buffer> {
  try {
    yield* req.iterator({ destroyOnReturn: false });
  } catch {
    throw new Refusal('bad_input', 'The request ended before its body did.');
  } finally {
    req.resume();
  }
}

async function upload(call: MemberCall): Promise<Media> {
  const { req, actor, services } = call;
  const media = mediaOf(call);
  if (!mayChangeMedia(actor, media))
    throw new Refusal('not_allowed', 'Only the person who added this, or an Admin, can upload it.');
  checkLength(Number(req.headers['content-length'] ?? media.sizeBytes), media);
  try {
    const { mime, hash } = await services.media.receive(media, bodyOf(req));
    const finish = runs('media.finishUpload', commands['media.finishUpload'], { mediaId: media.id, mime });
    return (await write(call, finish, { contentHash: hash })).answer;
  } catch (error) {
    // It may have been deleted while its bytes were on their way.
    await removeDeletedFiles(services.db, services.media, media.id).catch(() => undefined);
    throw (error as NodeJS.ErrnoException).code === 'ENOENT' ? deleted() : error;
  }
}

const deleted = (): Refusal => new Refusal('not_found', 'That photo or file has been deleted.');

function sendContent(res: Response, path: string, headers: Record<string, string>): Promise<void> {
  // With a root, a dot in the data folder's own path does not count as a hidden file.
  const options = { root: dirname(path), cacheControl: false, headers };
  return new Promise((resolve, reject) =>
    res.sendFile(basename(path), options, (error?: NodeJS.ErrnoException & { status?: number }) => {
      // Players drop a request at every seek.
      if (!error || res.headersSent || error.code === 'ECONNABORTED') return resolve();
      if (error.status === 404)
        return reject(new Refusal('server_fault', 'The file is missing from the server.'));
      if (error.status !== 416 && error.status !== 412) return reject(error);
      res.status(error.status).end();
      resolve();
    }),
  );
}

async function download(call: MemberCall<{ size?: 'thumbnail' }>): Promise<void> {
  const { req, res, query, services } = call;
  const media = mediaOf(call);
  if (media.uploadState !== 'uploaded')
    throw new Refusal('not_found', 'That file has not been uploaded yet.');
  const thumbnail =
    query.size && media.kind === 'photo'
      ? await services.media.thumbnail(media).catch((err: unknown) => {
          services.log.warn({ err }, 'Could not make a thumbnail, so the whole photo is sent');
        })
      : undefined;
  const cookie = bearerToken(req) ? undefined : mediaCookieOf(req);
  if (cookie) setMediaCookie(res, services.settings, cookie);
  if (media.kind === 'file') res.attachment(mediaFileName(media));
  const type = media.kind === 'file' ? 'application/octet-stream' : media.mime;
  await sendContent(res.vary('Authorization').vary('Cookie'), thumbnail || services.media.pathOf(media), {
    'Content-Type': thumbnail ? 'image/jpeg' : type,
    'Content-Security-Policy': "default-src 'none'; sandbox",
    'Cache-Control': thumbnail ? CACHING.thumbnail : CACHING.whole,
  });
}

/** Announcing and deleting media are commands, and have their routes with the others. */
export const mediaRoutes: Route[] = [
  memberRoute({
    method: 'GET',
    path: '/media/:mediaId',
    summary: 'Read one media record, which says whether its upload is complete',
    audience: 'member',
    handle: mediaOf,
  }),
  memberRoute({
    method: 'PUT',
    path: CONTENT,
    summary: 'Upload the announced bytes. A repeat changes nothing',
    audience: 'member',
    handle: upload,
  }),
  memberRoute({
    method: 'GET',
    path: CONTENT,
    summary: "Download the content or a photo's thumbnail. Honours Range, and accepts the media cookie",
    audience: 'member',
    query: z.object({ size: z.literal('thumbnail', 'The only size is "thumbnail".').optional() }),
    tokenOf: (req) => bearerToken(req) ?? mediaCookieOf(req),
    handle: download,
  }),
];
