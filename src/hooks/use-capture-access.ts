import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { captureAccess } from '@/services/device/capture-access';
import type { CaptureDevice } from '@/services/device/capture-access-types';

type Denials = Record<CaptureDevice, boolean>;

const useDenials = create<Denials>(() => ({ camera: false, microphone: false }));

async function check(device: CaptureDevice): Promise<void> {
  const access = await captureAccess.check(device).catch(() => 'unasked');
  // Android would ask again after one refusal. The refusal stands until the app restarts or the setting changes.
  if (access !== 'unasked') useDenials.setState({ [device]: access === 'denied' });
}

function checkBoth(): void {
  void check('camera');
  void check('microphone');
}

export async function askForAccess(device: CaptureDevice): Promise<boolean> {
  const granted = await captureAccess.ask(device);
  useDenials.setState({ [device]: !granted });
  return granted;
}

/** Looks again whenever the user comes back to the app, perhaps from its settings. */
export function useDeniedDevices(): Denials {
  useEffect(() => {
    checkBoth();
    const watch = AppState.addEventListener('change', (state) => state === 'active' && checkBoth());
    return () => watch.remove();
  }, []);
  return useDenials();
}
