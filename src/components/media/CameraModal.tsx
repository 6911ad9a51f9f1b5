import { LIMITS } from '@racetrack/domain';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { AppText, BlankState, GlyphButton } from '@/components/ui';
import { useTask } from '@/hooks/use-task';
import { mediaFiles } from '@/services/device/media-files';
import type { Intake } from '@/services/device/media-pickers';
import { dotted } from '@/utils/format';
import { KeepAwake } from './KeepAwake';
import { MediaFrame } from './MediaFrame';
import { askToDiscardRecording, showClock } from './recording';
import { ShutterButton } from './ShutterButton';
import { Viewfinder } from './Viewfinder';
import type { ViewfinderHandle } from './viewfinder-types';

interface CameraModalProps {
  kind: 'photo' | 'video';
  withSound: boolean;
  /** The camera stays up until this has kept the capture, so the form cannot be saved without it. */
  onCapture: (intake: Intake) => Promise<void>;
  onClose: () => void;
}

function useSecondsSince(startedAt: number | null): number {
  const [now, setNow] = useState(0);
  useEffect(() => {
    if (startedAt === null) return;
    const ticker = setInterval(() => setNow(Date.now()), 250);
    return () => clearInterval(ticker);
  }, [startedAt]);
  return startedAt === null ? 0 : Math.max(0, now - startedAt) / 1000;
}

export function CameraModal({ kind, withSound, onCapture, onClose }: CameraModalProps) {
  const viewfinder = useRef<ViewfinderHandle>(null);
  const discarded = useRef(false);
  const [status, setStatus] = useState<'starting' | 'ready' | 'broken'>('starting');
  const [torch, setTorch] = useState(false);
  const [startedAt, setStartedAt] = useState<number | null>(null);
  const seconds = useSecondsSince(startedAt);
  const recording = startedAt !== null;

  function record(camera: ViewfinderHandle): Promise<string> {
    setStartedAt(Date.now());
    return camera.record().finally(() => setStartedAt(null));
  }

  const capture = useTask(async () => {
    const camera = viewfinder.current!;
    const uri = await (kind === 'photo' ? camera.takePhoto() : record(camera));
    if (discarded.current) mediaFiles.discard(uri);
    else await onCapture({ kind, uri });
    onClose();
  });

  async function close(): Promise<void> {
    if (!capture.busy) return onClose();
    if (!recording || !(await askToDiscardRecording())) return;
    // The recording ends before the camera closes, or its file would stay in the cache.
    discarded.current = true;
    viewfinder.current?.stop();
  }

  const torchButton = (
    <GlyphButton
      icon={torch ? Flashlight : FlashlightOff}
      label={torch ? 'Turn the torch off' : 'Turn the torch on'}
      onPress={() => setTorch(!torch)}
    />
  );
  const clock = dotted(
    `${showClock(seconds)} of ${showClock(LIMITS.videoSeconds)}`,
    !withSound && 'no sound',
  );
  const saving = capture.busy && !recording;
  return (
    <MediaFrame
      title={kind === 'photo' ? 'Camera' : 'Video camera'}
      onClose={close}
      aside={Platform.OS !== 'web' && torchButton}
      footer={
        <>
          <AppText variant="label" tone={recording ? 'failed' : 'soft'} className="text-center">
            {saving ? 'Saving' : kind === 'video' ? clock : 'One tap takes and keeps the photo'}
          </AppText>
          <ShutterButton
            face={kind === 'photo' ? 'photo' : recording ? 'stop' : 'start'}
            disabled={status !== 'ready' || saving}
            onPress={recording ? () => viewfinder.current?.stop() : capture.run}
          />
        </>
      }
    >
      {recording && <KeepAwake />}
      {status === 'broken' ? (
        <BlankState
          icon={CameraOff}
          title="The camera did not start"
          message="Another app may be using it. Close this and try again, or choose from the library."
        />
      ) : (
        <Viewfinder
          ref={viewfinder}
          kind={kind}
          withSound={withSound}
          torch={torch}
          onReady={() => setStatus('ready')}
          onFailure={() => setStatus('broken')}
        />
      )}
    </MediaFrame>
  );
}
