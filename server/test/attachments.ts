import { createHash } from 'node:crypto';
import type { clientOf } from './client';

/** Bytes that follow from the name alone, so that any copy can be checked. */
export const bytesNamed = (name: string, size: number) =>
  createHash('shake128', { outputLength: size }).update(name).digest();

export const announcementOf = (circuitId: string, bytes: Buffer) => ({
  circuitId,
  kind: 'file',
  mime: 'application/octet-stream',
  sizeBytes: bytes.length,
});

/** Announces and uploads a file, and returns its media record. */
export async function attach(person: ReturnType<typeof clientOf>, circuitId: string, bytes: Buffer) {
  const { uploadUrl } = await person.post('/media', announcementOf(circuitId, bytes));
  return person.put(uploadUrl, bytes);
}
