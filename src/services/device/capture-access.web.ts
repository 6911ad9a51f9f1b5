import type { Access, CaptureAccess, CaptureDevice } from './capture-access-types';

async function check(device: CaptureDevice): Promise<Access> {
  // A page on plain HTTP is given no devices at all.
  if (!navigator.mediaDevices) return 'denied';
  const { state } = await navigator.permissions.query({ name: device });
  return state === 'prompt' ? 'unasked' : state;
}

/** expo-camera's web build leaves the microphone on after asking for it. */
export const captureAccess: CaptureAccess = {
  check,
  async ask(device) {
    try {
      if ((await check(device).catch(() => 'unasked')) === 'granted') return true;
      const stream = await navigator.mediaDevices.getUserMedia(
        device === 'camera' ? { video: true } : { audio: true },
      );
      for (const track of stream.getTracks()) track.stop();
      return true;
    } catch {
      return false;
    }
  },
};
