// NetInfo's web build listens to `navigator.connection` alone where there is one, and so misses these events.
const EVENTS = ['online', 'offline', 'visibilitychange'];

export function watchRetryCues(onCue: () => void): () => void {
  const cue = () => document.visibilityState === 'visible' && onCue();
  for (const event of EVENTS) window.addEventListener(event, cue);
  return () => EVENTS.forEach((event) => window.removeEventListener(event, cue));
}
