import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { button } from './screen';

const SHARED_DATA = join(__dirname, '../../../shared/data');

export const hasSharedData = existsSync(SHARED_DATA);
export const sharedFile = (name: string): Buffer => readFileSync(join(SHARED_DATA, name));

/** Presses a button that opens the file picker, and picks a file with this content. */
export async function pickFile(page: Page, buttonName: string, content: string | Buffer, name = 'file.csv') {
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await picker.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Presses a control, and reads the file that it saves. */
export async function savedBy(page: Page, control: { click(): Promise<void> }) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}
