import { toFix, type Fix, type WatchFixes } from './fix';

/** The last fix of each watch that is running. */
const running = new Map<number, Fix>();

/** expo-location's watch never calls back in a browser. */
export const watchFixes: WatchFixes = (onFix, onProblem) => {
  const watch = navigator.geolocation.watchPosition(
    (reading) => {
      const fix = toFix(reading);
      running.set(watch, fix);
      onFix(fix);
    },
    (error) => onProblem(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  // Beside another watch, such as a walk's, a new one hears nothing until the device moves.
  const catchUp = setTimeout(() => {
    const [latest] = running.values();
    if (latest && !running.has(watch)) onFix(latest);
  });
  return () => {
    clearTimeout(catchUp);
    running.delete(watch);
    navigator.geolocation.clearWatch(watch);
  };
};
