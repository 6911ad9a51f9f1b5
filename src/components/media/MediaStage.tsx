import type { Media } from '@racetrack/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { View } from 'react-native';
import { BlankState, BusyState, Notice } from '@/components/ui';
import { useMediaSource } from '@/hooks/use-media';
import type { MediaSource } from '@/services/device/media-files-types';
import { AudioPlayback } from './AudioPlayback';
import { MEDIUM_ICONS, mediaTitle, showBytes } from './describe-media';
import { VideoPlayback } from './VideoPlayback';
import { ZoomablePhoto } from './ZoomablePhoto';

/** Shows or plays one item. */
export function MediaStage({ media }: { media: Media }) {
  const source = useMediaSource(media, 'whole');
  const thumbnail = useMediaSource(media, 'thumbnail') ?? null;
  const [attempt, setAttempt] = useState(0);
  const [failedSource, setFailedSource] = useState<MediaSource | null>(null);

  if (source === undefined) return <BusyState />;
  if (source === null)
    return (
      <BlankState
        icon={CloudUpload}
        title="Not uploaded yet"
        message="It shows here once the device that holds it has sent it."
      />
    );
  if (media.kind === 'file')
    return (
      <BlankState icon={MEDIUM_ICONS.file} title={mediaTitle(media)} message={showBytes(media.sizeBytes)} />
    );

  function retry(): void {
    setFailedSource(null);
    setAttempt(attempt + 1);
  }

  const shown = { source, onFailure: () => setFailedSource(source) };
  return (
    <View key={attempt} className="flex-1">
      {failedSource === source && (
        <View className="w-full max-w-column self-center px-4 pb-2">
          <Notice
            tone="failed"
            message="This could not be loaded. Check the connection, or save it and open it in another app."
            action={{ label: 'Try again', onPress: retry }}
          />
        </View>
      )}
      {media.kind === 'photo' && <ZoomablePhoto {...shown} thumbnail={thumbnail} />}
      {media.kind === 'video' && <VideoPlayback {...shown} />}
      {media.kind === 'audio' && <AudioPlayback {...shown} />}
    </View>
  );
}
