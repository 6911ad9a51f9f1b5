import { MEDIUM_LABELS, type Media, type Medium } from '@racetrack/domain';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';

export const MEDIUM_ICONS: Record<Medium, LucideIcon> = {
  photo: ImageIcon,
  video: Video,
  audio: AudioLines,
  file: FileText,
};

export function mediaTitle({ kind, name }: Pick<Media, 'kind' | 'name'>): string {
  return name || MEDIUM_LABELS[kind];
}

/** "840 KB" or "12.4 MB", which no line break parts. */
export function showBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000 ? `${kilobytes}\u00a0KB` : `${(kilobytes / 1024).toFixed(1)}\u00a0MB`;
}
