import { toFix, type WatchFixes } from './fix';

/** expo-location's watch never calls back in a browser. */
export const watchFixes: WatchFixes = (onFix, onProblem) => {
  const watch = navigator.geolocation.watchPosition(
    (reading) => onFix(toFix(reading)),
    (error) => onProblem(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watch);
};
