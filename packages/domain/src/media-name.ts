import type { Media } from './records/types';

/** Where a type's second half is not its usual extension. */
const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'video/quicktime': 'mov',
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
  'application/octet-stream': 'bin',
};

/** What a saved copy is called. It is safe as a file name on any system, and as part of a file URL. */
export function mediaFileName({
  id,
  kind,
  name,
  mime,
}: Pick<Media, 'id' | 'kind' | 'name' | 'mime'>): string {
  // Phones allow 255 bytes, a character takes up to four, and the end holds the extension.
  const given = Array.from(name ?? '')
    .slice(-60)
    .join('')
    // Android's file URLs also refuse brackets and carets, which expo-file-system leaves unescaped.
    .replace(/[\p{C}/\\:*?"<>|#%[\]^]/gu, '_')
    .replace(/^[.\s]+/, '');
  if (given) return given;
  const [type = ''] = mime.split(';');
  return `${kind}-${id.slice(0, 8)}.${EXTENSIONS[type] ?? type.replace(/^.*\/(x-)?/, '')}`;
}
