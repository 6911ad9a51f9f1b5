import { csvFileName } from '@racetrack/domain';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

/** Opens the share sheet, from which a file can also be saved. `title` becomes its name. */
export async function shareCsv(title: string, csv: string): Promise<void> {
  const file = new File(Paths.cache, csvFileName(title));
  file.create({ overwrite: true });
  file.write(csv);
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: title,
  });
}

/** expo-sharing takes only files on Android, where React Native's own sheet reads only `message`. */
export async function shareLink(title: string, url: string): Promise<'offered' | 'copied'> {
  await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }, { subject: title });
  return 'offered';
}
