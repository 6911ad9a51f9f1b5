import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, utimesSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { sweepMedia } from '../src/lib/media/sweep';
import { PLACE, staffedCircuit, type StaffedCircuit } from './circuit';
import { requestCode, WAIT, type Person } from './client';
import { startTestServer, type TestServer } from './harness';

const MB = 1024 * 1024;

let server: TestServer;
let ring: StaffedCircuit;
let photo: Buffer;

const jpeg = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
const mp4 = (size = 50_000, brand = 'isom') =>
  Buffer.concat([Buffer.from(`\0\0\0\x18ftyp${brand}`), randomBytes(size - 12)]);

beforeAll(async () => {
  server = await startTestServer();
  ring = await staffedCircuit(server);
  photo = await jpeg(800, 600).toBuffer();
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

async function announce(bytes: { length: number }, fields = {}, by: Person = ring.inspector) {
  const body = { circuitId: ring.id, kind: 'photo', mime: 'image/jpeg', sizeBytes: bytes.length, ...fields };
  const media = await by.post('/media', body);
  return { ...media, path: `/media/${media.id}`, content: `/media/${media.id}/content` };
}

async function uploaded(bytes: Buffer, fields = {}) {
  const media = await announce(bytes, fields);
  return { ...media, ...(await ring.inspector.put(media.content, bytes)) };
}

const onDisk = (...path: string[]) => join(server.env.DATA_DIR!, 'media', ...path);
const incoming = () => readdirSync(onDisk('incoming'));
const stateOf = async ({ path }: { path: string }) => (await ring.admin.get(path)).uploadState;

/** An upload whose bytes the test sends by hand. With no `length`, it is chunked. */
function startUpload(path: string, length?: number) {
  const headers = {
    authorization: `Bearer ${ring.inspector.token}`,
    ...(length && { 'content-length': length }),
  };
  const sending = request(server.url + path, { method: 'PUT', headers, agent: false }).on('error', () => {});
  sending.flushHeaders();
  const answered = once(sending, 'response');
  answered.catch(() => {});
  const reply = async () => {
    const [res] = await answered;
    return { status: res.statusCode, body: JSON.parse(await text(res)) };
  };
  return { sending, reply };
}

const untilIncoming = (count: number) => vi.waitFor(() => expect(incoming()).toHaveLength(count), WAIT);

describe('uploading', () => {
  test('the bytes sent to uploadUrl come back whole, and the change is audited once', async () => {
    const media = await announce(photo, { mime: 'image/png' });
    expect(media.uploadUrl).toBe(server.services.settings.publicUrl + media.content);
    expect((await ring.viewer.send('GET', media.content)).status).toBe(404);

    const answer = await ring.inspector.put(new URL(media.uploadUrl).pathname, photo);
    expect(answer).toMatchObject({ id: media.id, uploadState: 'uploaded', mime: 'image/jpeg' });
    expect(await ring.inspector.put(media.content, photo)).toEqual(answer);
    const { bytes, headers } = await ring.viewer.send('GET', media.content);
    expect(bytes.equals(photo)).toBe(true);
    expect(headers.get('content-type')).toBe('image/jpeg');
    const audit = await ring.admin.list(`${ring.path}/audit?entityId=${media.id}`);
    expect(audit.map(({ cause }) => cause)).toEqual(['media.finishUpload', 'media.create']);
  });

  test.each([
    ['empty', 0, 400],
    ['short', -1, 400],
    ['long', 1, 413],
  ])(
    'an upload that is %s is refused, stated or chunked, and a whole one then succeeds',
    async (_, change, status) => {
      const media = await announce(photo);
      const wrong = change === 0 ? Buffer.alloc(0) : Buffer.concat([photo, photo], photo.length + change);
      expect((await ring.inspector.send('PUT', media.content, wrong)).status).toBe(status);
      const chunked = startUpload(media.content);
      chunked.sending.end(wrong);
      expect((await chunked.reply()).status).toBe(status);
      expect([await stateOf(media), existsSync(onDisk(media.storagePath)), incoming()]).toEqual([
        'pending',
        false,
        [],
      ]);
      expect((await ring.inspector.put(media.content, photo)).uploadState).toBe('uploaded');
    },
  );

  test('201 MB is refused before a byte of it is sent', async () => {
    const video = { circuitId: ring.id, kind: 'video', mime: 'video/mp4' };
    expect((await ring.inspector.send('POST', '/media', { ...video, sizeBytes: 201 * MB })).status).toBe(413);
    const { sending, reply } = startUpload((await announce({ length: 200 * MB }, video)).content, 201 * MB);
    expect(await reply()).toMatchObject({ status: 413, body: { error: { code: 'too_large' } } });
    sending.destroy();
  });

  test('an upload that is cut off leaves nothing behind', async () => {
    const media = await announce(photo);
    const { sending } = startUpload(media.content, photo.length);
    sending.write(photo.subarray(0, 500));
    await untilIncoming(1);
    sending.destroy();
    await untilIncoming(0);
    expect([await stateOf(media), existsSync(onDisk(media.storagePath))]).toEqual(['pending', false]);
  });

  test('other bytes cannot replace an upload, whether they come later or at the same time', async () => {
    const [first, second] = [mp4(), mp4()];
    const media = await announce(first, { kind: 'video' });
    const rival = startUpload(media.content, second.length);
    rival.sending.write(second.subarray(0, 500));
    await untilIncoming(1);
    await ring.inspector.put(media.content, first);
    rival.sending.end(second.subarray(500));
    expect((await rival.reply()).status).toBe(200);
    await ring.admin.put(media.content, second);
    expect((await ring.viewer.send('GET', media.content)).bytes.equals(first)).toBe(true);
  });

  test.each([
    ['photo', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>')],
    ['photo', mp4(100, 'heic')],
    ['video', Buffer.from('<!doctype html><title>Log in to the Wi-Fi</title>')],
    ['audio', Buffer.from('%PDF-1.7 a document, not a recording')],
  ])('content that is no %s is refused', async (kind, bytes) => {
    const media = await announce(bytes, { kind });
    expect(await ring.inspector.send('PUT', media.content, bytes)).toMatchObject({
      status: 400,
      code: 'bad_file',
    });
    expect([await stateOf(media), existsSync(onDisk(media.storagePath))]).toEqual(['pending', false]);
  });

  test.each(['M4A ', 'mp42'])("a phone's recording of brand %s is served as audio", async (brand) => {
    expect((await uploaded(mp4(100, brand), { kind: 'audio' })).mime).toBe('audio/mp4');
  });

  test('only its author or an Admin may upload', async () => {
    const media = await announce(photo);
    expect((await ring.assignee.send('PUT', media.content, photo)).status).toBe(403);
    expect(existsSync(onDisk(media.storagePath))).toBe(false);
  });

  test('a full disk gives a clear 503, and the upload succeeds once there is room', async () => {
    const media = await announce(photo);
    const handle = await open(__filename);
    const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    vi.spyOn(Object.getPrototypeOf(handle), 'appendFile').mockRejectedValueOnce(full);
    await handle.close();
    const reply = await ring.inspector.send('PUT', media.content, photo);
    expect([reply.status, reply.body.error.message]).toEqual([503, expect.stringContaining('no disk space')]);
    expect([await stateOf(media), incoming()]).toEqual(['pending', []]);
    expect((await ring.inspector.put(media.content, photo)).uploadState).toBe('uploaded');
  });
});

describe('deleting', () => {
  test('takes the file and its thumbnail, and a later upload does not bring them back', async () => {
    const media = await uploaded(photo);
    await ring.viewer.get(`${media.content}?size=thumbnail`);
    const files = [onDisk(media.storagePath), onDisk('thumbnails', `${media.id}.jpg`)];
    expect(files.map(existsSync)).toEqual([true, true]);
    await ring.admin.delete(media.path);
    expect((await ring.inspector.send('PUT', media.content, photo)).status).toBe(404);
    expect((await ring.inspector.send('GET', media.content)).status).toBe(404);
    expect(files.map(existsSync)).toEqual([false, false]);
  });

  test('a photo that is deleted while its upload is under way stays deleted', async () => {
    const media = await announce(photo);
    const fields = { severity: 'low', note: 'Loose belt', ...PLACE, mediaIds: [media.id] };
    const finding = await ring.inspector.post(`${ring.path}/findings`, fields);
    const { sending, reply } = startUpload(media.content, photo.length);
    sending.write(photo.subarray(0, 500));
    await untilIncoming(1);
    await ring.admin.delete(media.path);
    sending.end(photo.subarray(500));
    expect((await reply()).status).toBe(404);
    expect(existsSync(onDisk(media.storagePath))).toBe(false);
    expect((await ring.admin.get(`${ring.path}/findings/${finding.id}`)).mediaIds).toEqual([]);
  });

  test('the sweep clears what a crash left, and nothing else', async () => {
    const [kept, deleted] = [await uploaded(photo), await uploaded(photo)];
    await ring.admin.delete(deleted.path);
    const files = [onDisk(deleted.storagePath), onDisk('incoming', 'stale'), onDisk('incoming', 'live')];
    for (const file of files) writeFileSync(file, 'x');
    utimesSync(files[1]!, 0, 0);
    await sweepMedia(server.services.db, server.services.media);
    expect([...files, onDisk(kept.storagePath)].map(existsSync)).toEqual([false, false, true, true]);
    utimesSync(files[2]!, 0, 0);
    await sweepMedia(server.services.db, server.services.media);
  });
});

describe('serving', () => {
  test('honours Range', async () => {
    const video = mp4();
    const { content } = await uploaded(video, { kind: 'video' });
    const part = await ring.viewer.send('GET', content, undefined, { range: 'bytes=100-199' });
    expect([part.status, part.headers.get('content-range')]).toEqual([206, `bytes 100-199/${video.length}`]);
    expect(part.bytes.equals(video.subarray(100, 200))).toBe(true);
    expect((await ring.viewer.send('GET', content, undefined, { range: 'bytes=999999-' })).status).toBe(416);
  });

  test('a thumbnail is small and upright, and a damaged photo is sent as it is', async () => {
    const { content } = await uploaded(await jpeg(4032, 3024).withMetadata({ orientation: 6 }).toBuffer());
    const { bytes } = await ring.viewer.send('GET', `${content}?size=thumbnail`);
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 360, height: 480, format: 'jpeg' });
    const damaged = photo.subarray(0, 60);
    const reply = await ring.viewer.send('GET', `${(await uploaded(damaged)).content}?size=thumbnail`);
    expect(reply.bytes.equals(damaged)).toBe(true);
  });

  test('an attached page can only be downloaded, under a harmless name', async () => {
    const page = Buffer.from('<script>alert(1)</script>'.repeat(100));
    const { content } = await uploaded(page, { kind: 'file', mime: 'text/html', name: '../plan "v2".html' });
    const { headers, bytes } = await ring.viewer.send('GET', content);
    expect(bytes.equals(page)).toBe(true);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment; filename="_plan _v2_.html"',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  });

  test('is for members only, and ends with membership', async () => {
    const { content, path } = await uploaded(photo);
    const leaver = await ring.addMember('viewer', 'leaver@example.test');
    expect((await leaver.send('GET', content)).status).toBe(200);
    await ring.admin.delete(`${ring.path}/members/${leaver.memberId}`);
    for (const address of [content, `${content}?size=thumbnail`, path]) {
      expect((await leaver.send('GET', address)).status).toBe(404);
      expect((await server.nobody.send('GET', address)).status).toBe(401);
    }
  });

  test('the cookie opens content and nothing else, and ends at sign-out', async () => {
    const { content, path } = await uploaded(photo);
    const { email } = ring.admin;
    const code = await requestCode(server.url, email, server.printed);
    const signedIn = await server.nobody.send('POST', '/auth/verify', { email, code });
    const [cookie = '', ...attributes] = signedIn.headers.get('set-cookie')!.split('; ');
    expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Path=/media']));
    const statusOf = async (method: string, address: string) =>
      (await server.nobody.send(method, address, undefined, { cookie: `other=1; ${cookie}` })).status;
    expect(await statusOf('GET', content)).toBe(200);
    for (const [method, address] of [
      ['PUT', content],
      ['DELETE', path],
      ['GET', path],
      ['GET', '/circuits'],
    ] as const)
      expect(await statusOf(method, address)).toBe(401);

    const authorization = `Bearer ${signedIn.body.token}`;
    const signedOut = await server.nobody.send('POST', '/auth/sign-out', undefined, { authorization });
    expect(signedOut.headers.get('set-cookie')).toMatch(
      /^racetrack_media=; Path=\/media; Expires=Thu, 01 Jan 1970/,
    );
    expect(await statusOf('GET', content)).toBe(401);
  });
});
