import { LIMITS } from '@racetrack/domain';
import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { VIDEO_BITS_PER_SECOND, type ViewfinderProps } from './viewfinder-types';

const RECORDING = {
  maxDuration: LIMITS.videoSeconds,
  // The file's index is written after the recorder has stopped, so it needs some room.
  maxFileSize: Math.floor(LIMITS.mediaBytes.video * 0.95),
  // iOS ignores the bit rate unless a codec is named. Every browser plays this one.
  codec: 'avc1',
} as const;

async function uriOf(capture: Promise<{ uri: string } | undefined> | undefined): Promise<string> {
  const captured = await capture;
  if (!captured) throw new Error('The camera has closed.');
  return captured.uri;
}

export function Viewfinder({ ref, kind, withSound, torch, onReady, onFailure }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: () => uriOf(camera.current?.takePictureAsync()),
    record: () => uriOf(camera.current?.recordAsync(RECORDING)),
    stop: () => camera.current?.stopRecording(),
  }));
  return (
    <CameraView
      ref={camera}
      style={{ flex: 1 }}
      mode={kind === 'photo' ? 'picture' : 'video'}
      mute={!withSound}
      enableTorch={torch}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onFailure}
    />
  );
}
