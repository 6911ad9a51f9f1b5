import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

// docs/phone.md describes these. A browser ignores them, and talks to the server that served it.
const apiUrl = new URL(process.env.API_URL || 'http://localhost:4000');
const appId = process.env.APP_ID || 'org.example.racetrack';
const mapboxToken = process.env.MAPBOX_TOKEN || undefined;

if (!/^https?:$/.test(apiUrl.protocol) || apiUrl.href !== `${apiUrl.origin}/`)
  throw new Error('API_URL must look like https://track.example.com, with no path.');
if (mapboxToken && !mapboxToken.startsWith('pk.'))
  throw new Error(
    'MAPBOX_TOKEN must be a public token, which starts with "pk.". Anyone can read it in the app.',
  );

/** Android's default of 6 MB would not hold one circuit. This is a ceiling, and reserves nothing. */
const STORAGE_MB = 512;

/** The Night palette's page colour. Expo cannot import the theme here. */
const backgroundColor = '#000A14';

const cameraPermission = 'Take photos and videos of assets, damage and repairs.';
const microphonePermission = 'Record audio notes, and the sound of videos.';

const config: ExpoConfig = {
  name: 'Racetrack',
  slug: 'racetrack',
  scheme: 'racetrack',
  version: '0.1.0',
  icon: './assets/icon.png',
  backgroundColor,
  userInterfaceStyle: 'automatic',
  extra: { apiUrl: apiUrl.origin, mapboxToken },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: apiUrl.protocol === 'https:' ? [`webcredentials:${apiUrl.hostname}`] : undefined,
    infoPlist: { NSLocalNetworkUsageDescription: "Reach a Racetrack server on the circuit's own network." },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/emblem.png', backgroundColor },
    // A cloud backup would carry a circuit's records off, and bring back an outbox that was sent long ago.
    allowBackup: false,
    // The template and the libraries ask for these. The system's pickers need no storage permission.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png', themeColor: backgroundColor },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false } }],
    'expo-font',
    ['expo-splash-screen', { image: './assets/emblem.png', imageWidth: 240, backgroundColor }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission,
        photosPermission: 'Attach photos and videos that you have taken.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Place assets and findings where you stand, and record the route of a walk.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    '@rnmapbox/maps',
  ],
};

export default withGradleProperties(config, (gradle) => {
  const key = 'AsyncStorage_db_size_in_MB';
  const others = gradle.modResults.filter((line) => line.type !== 'property' || line.key !== key);
  gradle.modResults = [...others, { type: 'property', key, value: String(STORAGE_MB) }];
  return gradle;
});
