import { registerOf, type AssetRegister, type CalendarDay } from '@racetrack/domain';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import type { Fix } from '@/services/device/fix';
import { useLocate } from './use-location';
import { useHistoryReady, useRecordsView } from './use-records';

/**
 * The register for a screen, which stands still while that screen is covered and catches up when it shows again.
 * Null until it first shows, and while the history that a past day needs is being read.
 */
export function useRegister(asOf: CalendarDay | null): AssetRegister | null {
  const records = useRecordsView();
  const isWaiting = !useHistoryReady() && asOf !== null;
  const isShowing = useIsFocused();
  const current = useMemo(
    () => (isShowing && !isWaiting ? registerOf(records, asOf ?? undefined) : null),
    [isShowing, isWaiting, records, asOf],
  );
  const [last, setLast] = useState(current);
  if (isShowing && current !== last) setLast(current);
  return isShowing ? current : last;
}

export interface Whereabouts {
  fix: Fix | null;
  /** When the fix was received, in milliseconds since 1970. */
  receivedAt: number;
  problem: string | null;
  refresh: () => void;
}

/** One fix each time the screen shows. A list that followed every step would move under the finger. */
export function useWhereabouts(enabled: boolean): Whereabouts | null {
  const { locate, problem } = useLocate();
  const [reading, setReading] = useState({ fix: null as Fix | null, receivedAt: 0 });
  const refresh = useCallback(() => {
    if (enabled) void locate().then((fix) => setReading({ fix, receivedAt: Date.now() }));
  }, [enabled, locate]);
  useFocusEffect(refresh);
  return enabled ? { ...reading, problem, refresh } : null;
}
