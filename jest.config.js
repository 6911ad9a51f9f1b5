/** Packages that ship only ES modules or untranspiled source, by the start of their names. */
const NEEDS_BABEL = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  '@gorhom',
  '@shopify',
  '@rnmapbox',
  'cheap-ruler',
  'kdbush',
  'uuid',
];

// `.test.tsx` files run here, once as each phone. `.test.ts` files run under Vitest.
function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, babel] = Object.entries(preset.transform).find(([files]) => new RegExp(files).test('a.ts'));
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${NEEDS_BABEL.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: { '\\.css$': '<rootDir>/src/test/no-styles.ts', '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/src/test/phone-doubles.ts'],
    cacheDirectory: '<rootDir>/.cache/jest',
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000, maxWorkers: 2 };
