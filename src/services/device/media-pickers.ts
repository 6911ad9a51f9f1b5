import type { Medium } from '@racetrack/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { Platform } from 'react-native';

/** What a camera, recorder or picker left in the cache. */
export interface Intake {
  kind: Medium;
  uri: string;
  /** A guess is enough: the server goes by the content. */
  mime?: string;
  name?: string | null;
  seconds?: number;
}

/** The picker gives a duration in milliseconds on a phone, and in seconds in a browser. */
const TICKS_PER_SECOND = Platform.OS === 'web' ? 1 : 1000;

/** The system's own picker, which needs no permission. */
export async function pickFromLibrary(withVideos: boolean): Promise<Intake[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: withVideos ? ['images', 'videos'] : ['images'],
    allowsMultipleSelection: true,
    // iOS would otherwise hand over HEVC video, which many browsers cannot play.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map(({ type, uri, mimeType, duration }) =>
    type === 'video'
      ? { kind: 'video', uri, mime: mimeType, seconds: (duration ?? 0) / TICKS_PER_SECOND }
      : { kind: 'photo', uri },
  );
}

export async function pickAttachments(): Promise<Intake[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true, base64: false });
  return (assets ?? []).map(({ uri, mimeType, name }) => ({ kind: 'file', uri, mime: mimeType, name }));
}
