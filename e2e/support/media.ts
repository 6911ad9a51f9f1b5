import { expect, type Locator, type Page } from '@playwright/test';
import type { Finding, Media } from '@racetrack/domain';
import sharp from 'sharp';
import { button } from './screen';
import type { TestServer } from './server';
import type { TestCircuit } from './test-circuit';

export const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** A finding by the Admin, with these photos uploaded. */
export async function addFinding(
  { admin, id, route, track }: TestCircuit,
  ...photos: Buffer[]
): Promise<Finding> {
  const mediaIds: string[] = [];
  for (const photo of photos) {
    const described = { circuitId: id, kind: 'photo', mime: 'image/jpeg', sizeBytes: photo.length };
    const media = await admin.send('POST', '/media', described);
    await admin.send('PUT', media.uploadUrl, photo);
    mediaIds.push(media.id);
  }
  const fields = { severity: 'low', note: 'Belt torn', ...track.positionAt(400, 'right'), mediaIds };
  return admin.send('POST', `${route}/findings`, fields);
}

export async function pick(page: Page, control: string, files: Parameters<Locator['setInputFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, control).last().click();
  await (await chooser).setFiles(files);
}

/** Waits until the circuit's only finding has this many uploads on the server, and reads them. */
export async function uploadsOfFinding(server: TestServer, { admin, route }: TestCircuit, count: number) {
  let media: Media[] = [];
  await expect(async () => {
    const { items } = await admin.send<{ items: Finding[] }>('GET', `${route}/findings`);
    expect(items).toHaveLength(1);
    media = await Promise.all(items[0]!.mediaIds.map((id) => admin.send<Media>('GET', `/media/${id}`)));
    expect(media.map(({ uploadState }) => uploadState)).toEqual(Array(count).fill('uploaded'));
  }).toPass({ timeout: 45_000 });
  const headers = { Authorization: `Bearer ${admin.token}` };
  return Promise.all(
    media.map(async (item) => {
      const reply = await fetch(`${server.url}/media/${item.id}/content`, { headers });
      return { ...item, bytes: Buffer.from(await reply.arrayBuffer()) };
    }),
  );
}

/** An image that failed to load has no width. */
export async function expectDrawn(within: Locator): Promise<void> {
  await expect(within.locator('img').last()).not.toHaveJSProperty('naturalWidth', 0);
}
