/** The phone's camera, microphone and image decoder. Each refuses what the library's native source refuses. */
import { Component, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { disk, File, resetDisk } from './strict-file-system';

type Permission = 'granted' | 'will grant' | 'will refuse' | 'refused for good';

const AT_FIRST = {
  camera: 'will grant' as Permission,
  microphone: 'will grant' as Permission,
  /** A photo's content is its size as stored, and `turned` where its EXIF orientation is a quarter turn. */
  sensor: '4032x3024 turned',
  /** Decoded images that have not been released. */
  imagesHeld: 0,
  allowsRecording: false,
};

export const phone = { ...AT_FIRST };

export function resetPhone(): void {
  Object.assign(phone, AT_FIRST);
  resetDisk();
}

let serial = 0;
const cached = (extension: string, content: string): string =>
  disk.cache(`${++serial}.${extension}`, content);

function need(device: 'camera' | 'microphone'): void {
  if (phone[device] !== 'granted') throw new Error(`Missing permission: ${device}`);
}

function permissionOf(device: 'camera' | 'microphone') {
  const get = async () => ({
    granted: phone[device] === 'granted',
    canAskAgain: phone[device] !== 'refused for good',
  });
  async function request() {
    if (phone[device] === 'will grant') phone[device] = 'granted';
    // iOS asks once. Android would ask a second time.
    if (phone[device] === 'will refuse' && Platform.OS === 'ios') phone[device] = 'refused for good';
    return get();
  }
  return { get, request };
}

interface CameraProps {
  mode: string;
  mute: boolean;
  videoQuality?: string;
  videoBitrate?: number;
  onCameraReady(): void;
}

class CameraView extends Component<CameraProps> {
  stopRecording = (): void => {};

  componentDidMount(): void {
    need('camera');
    this.props.onCameraReady();
  }

  async takePictureAsync() {
    if (this.props.mode !== 'picture') throw new Error('Image could not be captured');
    return { uri: cached('jpg', phone.sensor) };
  }

  /** The film's content says how it was recorded. */
  async recordAsync({ codec, maxDuration }: { codec?: string; maxDuration?: number } = {}) {
    const { mode, mute, videoQuality, videoBitrate } = this.props;
    if (mode !== 'video') throw new Error('Camera is not ready yet');
    if (!mute) need('microphone');
    await new Promise<void>((resolve) => (this.stopRecording = resolve));
    const bitrate = Platform.OS === 'ios' && !codec ? undefined : videoBitrate;
    return { uri: cached('mp4', JSON.stringify({ videoQuality, bitrate, maxDuration, mute })) };
  }

  render() {
    return null;
  }
}

export const expoCamera = {
  CameraView,
  Camera: {
    getCameraPermissionsAsync: permissionOf('camera').get,
    requestCameraPermissionsAsync: permissionOf('camera').request,
    getMicrophonePermissionsAsync: permissionOf('microphone').get,
    requestMicrophonePermissionsAsync: permissionOf('microphone').request,
  },
};

function held<Shared>(shared: Shared) {
  phone.imagesHeld += 1;
  return { ...shared, release: () => void (phone.imagesHeld -= 1) };
}

export const expoImageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      let resized: { width: number; height: number } | undefined;
      const context = held({
        resize(size: { width: number; height: number }) {
          resized = size;
          return context;
        },
        async renderAsync() {
          const [, across, down, turned] = /^(\d+)x(\d+)( turned)?$/.exec(new File(uri).textSync()) ?? [];
          if (!across) throw new Error('Could not load the image');
          const upright = { width: Number(turned ? down : across), height: Number(turned ? across : down) };
          const { width, height } = resized ?? upright;
          const saveAsync = async ({ format }: { format: string }) => ({
            uri: cached(format, `${width}x${height}`),
          });
          return held({ width, height, saveAsync });
        },
      });
      return context;
    },
  },
};

class Recorder {
  uri: string | null = null;
  private startedAt: number | null = null;

  async prepareToRecordAsync(): Promise<void> {
    need('microphone');
    this.uri = cached('m4a', '');
  }

  record(): void {
    if (Platform.OS === 'ios' && !phone.allowsRecording) throw new Error('Recording not allowed on iOS');
    if (this.uri) this.startedAt = Date.now();
  }

  get durationMillis(): number {
    return this.startedAt === null ? 0 : Date.now() - this.startedAt;
  }

  /** The file is empty until now. Its content is its length. */
  async stop(): Promise<void> {
    if (this.uri && this.startedAt !== null) new File(this.uri).write(`${this.durationMillis} ms`);
    this.startedAt = null;
  }
}

const player = { play: jest.fn(), pause: jest.fn(), seekTo: async () => {} };

export const expoAudio = {
  RecordingPresets: { HIGH_QUALITY: {} },
  async setAudioModeAsync({ allowsRecording = false, playsInSilentMode = false }) {
    if (allowsRecording && !playsInSilentMode) throw new Error('Impossible audio mode');
    phone.allowsRecording = allowsRecording;
  },
  useAudioRecorder: () => useState(() => new Recorder())[0],
  useAudioRecorderState(recorder: Recorder, intervalMs: number) {
    const [durationMillis, setDuration] = useState(0);
    useEffect(() => {
      const poll = setInterval(() => setDuration(recorder.durationMillis), intervalMs);
      return () => clearInterval(poll);
    }, [recorder, intervalMs]);
    return { durationMillis };
  },
  useAudioPlayer: jest.fn(() => player),
  useAudioPlayerStatus: () => ({ playing: false, currentTime: 0, duration: 65, error: null }),
};

const videoPlayer = { addListener: () => ({ remove() {} }) };

export const expoVideo = { VideoView: () => null, useVideoPlayer: jest.fn(() => videoPlayer) };
