import { Refusal, type Media } from '@racetrack/domain';

/** For each kind, the types that content may show, none of which can hold a script. */
const ACCEPTED = {
  photo: { types: /^image\/(jpeg|png|apng|webp|gif|avif)$/, examples: 'JPEG, PNG or WebP' },
  video: { types: /^video\//, examples: 'MP4, MOV or WebM' },
  // A container's first bytes do not tell a recording of sound alone from a film.
  audio: { types: /^audio\/|^video\/(mp4|webm|3gpp)$/, examples: 'M4A, MP3, WebM or WAV' },
};

/** The type that the file's content shows, whatever its sender called it. Refuses one that is not of its kind. */
export async function checkedType(path: string, { kind, mime }: Media): Promise<string> {
  // An attachment is only ever served as a download, so it may hold anything.
  if (kind === 'file') return mime;
  const shown = (await (await import('file-type')).fileTypeFromFile(path))?.mime ?? '';
  const { types, examples } = ACCEPTED[kind];
  if (!types.test(shown))
    throw new Refusal('bad_file', `That is not a ${kind} file that can be shown. Use ${examples}.`);
  return kind === 'audio' ? shown.replace(/^video/, 'audio').replace('x-m4a', 'mp4') : shown;
}
