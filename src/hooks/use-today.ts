import { dayInZone, type CalendarDay } from '@racetrack/domain';
import { useSyncExternalStore } from 'react';

function everyMinute(look: () => void): () => void {
  const timer = setInterval(look, 60_000);
  return () => clearInterval(timer);
}

/** Turns over at that zone's midnight, also on a screen that is left open. */
export function useToday(timeZone: string): CalendarDay {
  return useSyncExternalStore(everyMinute, () => dayInZone(Date.now(), timeZone));
}
