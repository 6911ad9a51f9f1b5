import {
  Accuracy,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationSubscription,
} from 'expo-location';
import { toFix, type WatchFixes } from './fix';

/** Left to its defaults, expo-location is accurate to 100 m and reports only every 100 m. */
const TRACKSIDE = { accuracy: Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 };

export const watchFixes: WatchFixes = (onFix, onProblem) => {
  let stopped = false;
  let subscription: LocationSubscription | undefined;
  const reportUnavailable = (): void => {
    if (!stopped) onProblem('unavailable');
  };

  async function start(): Promise<void> {
    const { granted } = await requestForegroundPermissionsAsync();
    if (stopped) return;
    if (!granted) return onProblem('denied');
    subscription = await watchPositionAsync(TRACKSIDE, (reading) => onFix(toFix(reading)), reportUnavailable);
    if (stopped) subscription.remove();
  }

  start().catch(reportUnavailable);
  return () => {
    stopped = true;
    subscription?.remove();
  };
};
