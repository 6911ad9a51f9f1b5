import { Notice } from '@/components/ui';
import { captureAccess } from '@/services/device/capture-access';
import type { CaptureDevice } from '@/services/device/capture-access-types';

/** Says why a capture button is missing, and how to get it back. */
export function AccessHint({ denied }: { denied: CaptureDevice[] }) {
  if (denied.length === 0) return null;
  const { openSettings } = captureAccess;
  const where = openSettings ? 'Settings' : "your browser's settings for this site";
  return (
    <Notice
      tone="neutral"
      message={`Access to the ${denied.join(' and ')} is off. Allow it in ${where}.`}
      action={openSettings && { label: 'Open Settings', onPress: openSettings }}
    />
  );
}
