import type { MediaSource } from './media-files-types';

/** The browser's own download, which streams and shows its progress. */
export async function handOver({ uri }: MediaSource, name: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
