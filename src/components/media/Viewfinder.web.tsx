import { LIMITS } from '@racetrack/domain';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { VIDEO_BITS_PER_SECOND, type ViewfinderProps } from './viewfinder-types';

/** Wishes only: the browser takes the camera's nearest size. */
const FRAMES = {
  photo: { width: LIMITS.photoLongSidePx },
  video: { width: 1280, height: 720 },
};

async function photograph(picture: HTMLVideoElement): Promise<string> {
  const canvas = new OffscreenCanvas(picture.videoWidth, picture.videoHeight);
  canvas.getContext('2d')?.drawImage(picture, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 1 }));
}

async function film(recorder: MediaRecorder): Promise<string> {
  const limit = setTimeout(() => recorder.stop(), LIMITS.videoSeconds * 1000);
  recorder.start();
  const { data } = await new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
  clearTimeout(limit);
  return URL.createObjectURL(data);
}

/** expo-camera's web build records no video, and takes photos at the size of a video call. */
export function Viewfinder({ ref, kind, withSound, onReady, onFailure }: ViewfinderProps) {
  const picture = useRef<HTMLVideoElement>(null);
  const recorder = useRef<MediaRecorder>(null);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment', ...FRAMES[kind] },
      audio: withSound,
    });
    opening.then((stream) => picture.current && (picture.current.srcObject = stream), fail);
    return () =>
      void opening.then(
        (stream) => stream.getTracks().forEach((track) => track.stop()),
        () => undefined,
      );
  }, [kind, withSound]);

  useImperativeHandle(ref, () => ({
    takePhoto: () => photograph(picture.current!),
    record() {
      const stream = picture.current!.srcObject as MediaStream;
      recorder.current = new MediaRecorder(stream, { videoBitsPerSecond: VIDEO_BITS_PER_SECOND });
      return film(recorder.current);
    },
    stop: () => recorder.current?.stop(),
  }));

  return (
    <video
      ref={picture}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{ flex: 1, minHeight: 0, width: '100%', objectFit: 'contain' }}
    />
  );
}
