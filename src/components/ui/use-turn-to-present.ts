import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

/** iOS drops a modal that is presented while another is being dismissed, and an unmounted modal reports no end. */
export const DISMISSAL_MS = Platform.OS === 'ios' ? 200 : 0;

let lastClosedAt = -Infinity;

/** Calls `present` once no modal is being dismissed. Returns what to call when this one closes. */
function takeTurn(present: () => void): () => void {
  const sinceMs = Date.now() - lastClosedAt;
  const mustWait = sinceMs >= 0 && sinceMs < DISMISSAL_MS;
  const timer = mustWait ? setTimeout(present, DISMISSAL_MS - sinceMs) : undefined;
  if (!mustWait) present();
  return () => {
    clearTimeout(timer);
    lastClosedAt = Date.now();
  };
}

/** Whether a modal may show: at once, unless another has only just closed. */
export function useTurnToPresent(): boolean {
  const [isTurn, setIsTurn] = useState(DISMISSAL_MS === 0);
  // Where one render swaps two modals, React cleans up after the old one before it runs this for the new.
  useLayoutEffect(() => takeTurn(() => setIsTurn(true)), []);
  return isTurn;
}
