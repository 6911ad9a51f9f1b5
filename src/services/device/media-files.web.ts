import type { MediaFiles } from './media-files-types';
import { browserDatabase } from './browser-database';

/** A browser never gives up on a request whose bytes have stopped moving. */
const STALL_MS = 60_000;

const blobs = browserDatabase<Blob>('racetrack-media');
const addresses = new Map<string, string>();

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const mediaFiles: MediaFiles = {
  measure: async (uri) => (await blobAt(uri)).size,

  async keep(uri, id) {
    await blobs.write(id, await blobAt(uri));
    URL.revokeObjectURL(uri);
    // Without this, a browser that is short of space may clear the site's data unasked.
    void navigator.storage?.persist();
    return id;
  },

  discard: (uri) => URL.revokeObjectURL(uri),

  async open(name) {
    const blob = await blobs.read(name);
    if (!blob) return null;
    if (!addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
    return addresses.get(name) ?? null;
  },

  async remove(name) {
    await blobs.remove([name]);
    URL.revokeObjectURL(addresses.get(name) ?? '');
    addresses.delete(name);
  },

  async put(name, { url, headers, signal, onProgress }) {
    const blob = await blobs.read(name);
    signal.throwIfAborted();
    // `fetch` reports no upload progress.
    const request = new XMLHttpRequest();
    const abort = (): void => request.abort();
    let stall = setTimeout(abort, STALL_MS);
    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(stall);
      stall = setTimeout(abort, STALL_MS);
      onProgress(loaded / total);
    };
    signal.addEventListener('abort', abort);
    request.open('PUT', url);
    for (const [header, value] of Object.entries(headers)) request.setRequestHeader(header, value);
    request.send(blob);
    await new Promise((resolve) => (request.onloadend = resolve));
    clearTimeout(stall);
    signal.removeEventListener('abort', abort);
    if (request.status === 0) throw new Error('The upload was cut off.');
    return { status: request.status, body: request.responseText };
  },

  // A browser's players cannot send a header. The server's media cookie signs these requests.
  remote: (uri) => ({ uri }),
};
