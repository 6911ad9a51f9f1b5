import { LIMITS } from '@racetrack/domain';
import { RecordingPresets, setAudioModeAsync, useAudioRecorder, useAudioRecorderState } from 'expo-audio';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { AppText, BlankState, Glyph } from '@/components/ui';
import { useTask } from '@/hooks/use-task';
import { mediaFiles } from '@/services/device/media-files';
import type { Intake } from '@/services/device/media-pickers';
import { KeepAwake } from './KeepAwake';
import { MediaFrame } from './MediaFrame';
import { askToDiscardRecording, showClock } from './recording';
import { ShutterButton } from './ShutterButton';

/** AAC, which every platform plays. Ten minutes take about 5 MB. */
const SPEECH = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };
const POLL_MS = 250;

/** iOS refuses to record unless both are set, and plays through the earpiece for as long as recording is allowed. */
const allowRecording = (allowsRecording: boolean): Promise<void> =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

interface RecorderModalProps {
  onCapture: (intake: Intake) => Promise<void>;
  onClose: () => void;
}

/** Records from the moment that it opens. */
export function RecorderModal({ onCapture, onClose }: RecorderModalProps) {
  const recorder = useAudioRecorder(SPEECH);
  const seconds = useAudioRecorderState(recorder, POLL_MS).durationMillis / 1000;
  const [status, setStatus] = useState<'starting' | 'recording' | 'stopped' | 'broken'>('starting');

  useEffect(() => {
    async function start(): Promise<void> {
      await allowRecording(true);
      await recorder.prepareToRecordAsync();
      recorder.record();
      setStatus('recording');
    }
    start().catch(() => setStatus('broken'));
    return () => void allowRecording(false).catch(() => undefined);
  }, [recorder]);

  const finish = useTask(async (keep: boolean) => {
    setStatus('stopped');
    try {
      await recorder.stop();
      if (keep) await onCapture({ kind: 'audio', uri: recorder.uri! });
      else mediaFiles.discard(recorder.uri!);
    } finally {
      onClose();
    }
  });

  const atLimit = seconds >= LIMITS.audioSeconds - POLL_MS / 1000;
  const keepAtLimit = useEffectEvent(() => finish.run(true));
  useEffect(() => {
    if (atLimit) void keepAtLimit();
  }, [atLimit]);

  async function close(): Promise<void> {
    if (status === 'starting' || status === 'broken') onClose();
    else if (status === 'recording' && (await askToDiscardRecording())) await finish.run(false);
  }

  return (
    <MediaFrame
      title="Audio note"
      onClose={close}
      footer={
        <ShutterButton face="stop" disabled={status !== 'recording'} onPress={() => finish.run(true)} />
      }
    >
      <KeepAwake />
      {status === 'broken' ? (
        <BlankState
          icon={MicOff}
          title="The microphone did not start"
          message="A call or another app may be using it. Close this and try again."
        />
      ) : (
        <View className="flex-1 items-center justify-center gap-2">
          <View className="mb-2 h-24 w-24 items-center justify-center rounded-full bg-failedTint">
            <Glyph icon={Mic} tone="failed" size={40} />
          </View>
          <AppText role="timer" variant="display">
            {showClock(seconds)}
          </AppText>
          <AppText tone="soft">
            {status === 'stopped' ? 'Saving' : `Recording, for up to ${LIMITS.audioSeconds / 60} minutes`}
          </AppText>
        </View>
      )}
    </MediaFrame>
  );
}
