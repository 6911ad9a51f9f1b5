import { LIMITS, Refusal } from '@racetrack/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { readPicked } from './read-picked';

export interface PickedFile {
  name: string;
  /** Read at once, so that what is imported is what was previewed, even if the file is saved again meanwhile. */
  bytes: Uint8Array;
}

/** Lets the user choose a table or an outline. Null where they cancel. */
export async function pickFile(): Promise<PickedFile | null> {
  // Any type, because a filter for CSV greys out such files on some Android phones.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const [picked] = assets ?? [];
  if (!picked) return null;
  if ((picked.size ?? 0) > LIMITS.tableFileBytes) {
    throw new Refusal(
      'too_large',
      `${picked.name} is over the limit of ${LIMITS.tableFileBytes / 2 ** 20} MB.`,
    );
  }
  return { name: picked.name, bytes: await readPicked(picked) };
}
