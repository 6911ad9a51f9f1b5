import { Directory, File, Paths } from 'expo-file-system';
import type { MediaFiles } from './media-files-types';

const folder = (): Directory => new Directory(Paths.document, 'media');
const kept = (name: string): File => new File(folder(), name);

/** `delete` throws on a file that is absent. */
function erase(file: File): void {
  if (file.exists) file.delete();
}

export const mediaFiles: MediaFiles = {
  measure: async (uri) => new File(uri).size,

  async keep(uri, id) {
    const file = new File(uri);
    // iOS chooses a player for a local file by its extension.
    const name = `${id}${file.extension}`;
    folder().create({ idempotent: true });
    await file.move(kept(name));
    return name;
  },

  discard: (uri) => erase(new File(uri)),

  async open(name) {
    const file = kept(name);
    return file.exists ? file.uri : null;
  },

  remove: async (name) => erase(kept(name)),

  put: (name, { url, headers, signal, onProgress }) =>
    kept(name).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),

  remote: (uri, headers) => ({ uri, headers }),
};
