import Constants from 'expo-constants';
import type { MapboxRenderer } from './MapboxRenderer';

let loading: Promise<typeof MapboxRenderer | null> | undefined;

/* eslint-disable @typescript-eslint/no-require-imports -- The package throws on import where its native part is absent. */
async function startMapbox(token: string): Promise<typeof MapboxRenderer> {
  const mapbox: typeof import('@rnmapbox/maps') = require('@rnmapbox/maps');
  await mapbox.setAccessToken(token);
  // On Android this makes a map view, which crashes unless the token is already set.
  mapbox.setTelemetryEnabled(false);
  return (require('./MapboxRenderer') as typeof import('./MapboxRenderer')).MapboxRenderer;
}

/** Null with no token, when nothing of Mapbox is touched, and in a build that lacks it, such as Expo Go. */
export function loadMapbox(): Promise<typeof MapboxRenderer | null> {
  const token: unknown = Constants.expoConfig?.extra?.mapboxToken;
  if (typeof token !== 'string' || !token) return Promise.resolve(null);
  loading ??= startMapbox(token).catch((error: unknown) => {
    console.warn('Mapbox could not start, so the plan is drawn.', error);
    return null;
  });
  return loading;
}
