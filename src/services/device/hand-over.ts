import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { MediaSource } from './media-files-types';

/** Gives a file to another app, under `name`. Android shares only a file that is on the device. */
export async function handOver({ uri, headers }: MediaSource, name: string, mimeType: string): Promise<void> {
  const folder = new Directory(Paths.cache, 'shared-media');
  // The other app may read after the sheet has closed, so a copy goes only when the next is made.
  if (folder.exists) folder.delete();
  folder.create();
  const copy = new File(folder, name);
  await (uri.startsWith('file:') ? new File(uri).copy(copy) : File.downloadFileAsync(uri, copy, { headers }));
  await shareAsync(copy.uri, { mimeType });
}
