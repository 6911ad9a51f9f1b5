import { csvFileName, Refusal } from '@racetrack/domain';
import { setStringAsync } from 'expo-clipboard';

/** Some browsers start to read a download only after their user has chosen where it goes. */
const DOWNLOAD_LIFE_MS = 60_000;

export async function shareCsv(title: string, csv: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: csvFileName(title) }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFE_MS);
}

export async function shareLink(_title: string, url: string): Promise<'offered' | 'copied'> {
  if (await setStringAsync(url)) return 'copied';
  throw new Refusal(
    'not_allowed',
    'The browser would not copy the link. Open the report and copy its address.',
  );
}
