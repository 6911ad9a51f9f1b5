import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { MediaSource } from '@/services/device/media-files-types';

export function VideoPlayback({ source, onFailure }: { source: MediaSource; onFailure: () => void }) {
  const player = useVideoPlayer(source);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onFailure());
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      fullscreenOptions={{ enable: true }}
      contentFit="contain"
      style={{ flex: 1, width: '100%', minHeight: 0 }}
    />
  );
}
