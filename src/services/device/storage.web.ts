import { browserDatabase } from './browser-database';
import type { DeviceStorage } from './storage-types';

/** AsyncStorage's web build fills up at 5 MB, so the browser uses IndexedDB. */
export const deviceStorage: DeviceStorage = browserDatabase<string>('racetrack');
