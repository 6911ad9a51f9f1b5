import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import type { CaptureAccess } from './capture-access-types';

/** The system has one microphone permission, so expo-camera's answer holds for expo-audio too. */
const PERMISSIONS = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
};

export const captureAccess: CaptureAccess = {
  async check(device) {
    const { granted, canAskAgain } = await PERMISSIONS[device].get();
    if (granted) return 'granted';
    // Android also says "denied" once an "Only this time" has lapsed, and will then ask again.
    return canAskAgain ? 'unasked' : 'denied';
  },
  ask: async (device) => (await PERMISSIONS[device].request()).granted,
  openSettings: () => Linking.openSettings(),
};
