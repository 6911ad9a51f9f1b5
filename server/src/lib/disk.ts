import { open } from 'node:fs/promises';

/** A new or renamed file survives a power cut only once its folder is synced too. */
export async function syncFolder(path: string): Promise<void> {
  // Windows cannot sync a folder, and has no need to.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}
