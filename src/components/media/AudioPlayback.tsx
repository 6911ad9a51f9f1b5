import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Rewind from 'lucide-react-native/icons/rewind';
import { useEffect } from 'react';
import { View } from 'react-native';
import { AppText, GlyphButton, Meter } from '@/components/ui';
import { useTask } from '@/hooks/use-task';
import type { MediaSource } from '@/services/device/media-files-types';
import { showClock } from './recording';

const SKIP_SECONDS = 10;
/** A player that has finished may stand a little short of the stated length. */
const END_SECONDS = 0.1;

export function AudioPlayback({ source, onFailure }: { source: MediaSource; onFailure: () => void }) {
  const player = useAudioPlayer(source, { updateInterval: 250 });
  const { playing, currentTime, duration, didJustFinish, error } = useAudioPlayerStatus(player);
  useEffect(() => {
    if (error) onFailure();
  }, [error, onFailure]);

  const play = useTask(async () => {
    // An iPhone whose ringer is off would otherwise play in silence.
    await setAudioModeAsync({ playsInSilentMode: true });
    if (didJustFinish || (duration > 0 && currentTime >= duration - END_SECONDS)) await player.seekTo(0);
    player.play();
  });
  const skip = useTask((by: number) =>
    player.seekTo(Math.min(duration || Infinity, Math.max(0, currentTime + by))),
  );

  return (
    <View className="w-full max-w-md flex-1 justify-center gap-5 self-center px-6">
      <AppText role="timer" variant="display" className="text-center">
        {duration > 0 ? `${showClock(currentTime)} of ${showClock(duration)}` : showClock(currentTime)}
      </AppText>
      <Meter label="Played" fraction={duration > 0 ? currentTime / duration : 0} />
      <View className="flex-row justify-center gap-4">
        <GlyphButton
          kind="secondary"
          icon={Rewind}
          label={`Back ${SKIP_SECONDS} seconds`}
          onPress={() => skip.run(-SKIP_SECONDS)}
        />
        {playing ? (
          <GlyphButton kind="primary" icon={Pause} label="Pause" onPress={() => player.pause()} />
        ) : (
          <GlyphButton kind="primary" icon={Play} label="Play" onPress={play.run} />
        )}
        <GlyphButton
          kind="secondary"
          icon={FastForward}
          label={`Forward ${SKIP_SECONDS} seconds`}
          onPress={() => skip.run(SKIP_SECONDS)}
        />
      </View>
    </View>
  );
}
