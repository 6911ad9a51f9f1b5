import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const APP = ['app', 'src'];
const DOMAIN = 'packages/domain';
const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** A folder may import from those on its own line and below. */
const APP_LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/services'],
  ['src/store'],
  ['src/utils', 'src/theme'],
];
const SERVER_LAYERS = [
  ['server/src/cli'],
  ['server/src/routes'],
  ['server/src/middleware'],
  ['server/src/lib', 'server/src/db'],
];

const oneWay = (layers) =>
  layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
    message: `Imports run one way: ${layers.map((layer) => layer.join(', ')).join(' → ')}.`,
  }));

const ZONES = [
  ...oneWay(APP_LAYERS),
  ...oneWay(SERVER_LAYERS),
  { target: APP, from: 'server', message: 'The app never imports the server.' },
  { target: 'server/src', from: APP, message: 'The server never imports the app.' },
  { target: DOMAIN, from: [...APP, 'server'], message: 'The domain imports neither the app nor the server.' },
];

// Node and Chromium have all of these, so no test would miss them.
const HERMES = 'Hermes, which runs the app on a phone, lacks this.';
const NOT_ON_HERMES = {
  globals: [{ name: 'crypto', message: `${HERMES} Use expo-crypto.` }],
  properties: [
    ...['RelativeTimeFormat', 'PluralRules', 'DisplayNames', 'ListFormat', 'Segmenter'].map((property) => ({
      object: 'Intl',
      property,
      message: HERMES,
    })),
    { object: 'globalThis', property: 'crypto', message: HERMES },
    { property: 'toSorted', message: HERMES },
    { property: 'localeCompare', message: 'This is slow on Hermes. Compare precomputed sort keys.' },
  ],
  syntax: [
    {
      selector:
        "NewExpression[callee.name='TextDecoder'][arguments.length>0]:not([arguments.0.value='utf-8'])",
      message: 'Hermes decodes UTF-8 only.',
    },
  ],
};

const PURE = 'The domain has no clock, randomness or I/O. Take the value as an argument.';
const IMPURE = {
  globals: [
    ...['fetch', 'WebSocket', 'console', 'process', 'window', 'document', 'navigator', 'localStorage'],
    ...['performance', 'setTimeout', 'setInterval'],
  ].map((name) => ({ name, message: PURE })),
  properties: [
    { object: 'Date', property: 'now', message: PURE },
    { object: 'Math', property: 'random', message: PURE },
  ],
  syntax: [
    { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: PURE },
    { selector: "CallExpression[callee.name='Date']", message: PURE },
  ],
};

const forbid = (...lists) =>
  Object.fromEntries(
    ['globals', 'properties', 'syntax'].map((kind) => [
      `no-restricted-${kind}`,
      ['error', ...lists.flatMap((list) => list[kind])],
    ]),
  );

const NODE_MODULES = {
  regex: `^(node:.*|${builtinModules.join('|')})$`,
  message: 'This runs on a phone too.',
};

export default defineConfig(
  globalIgnores(['dist', 'data', '.cache', '.expo', 'ios', 'android', 'test-results', 'playwright-report']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler checks these, and here they would parse every library again.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', 'import/no-unresolved': 'off' },
  },
  {
    // Outside the app there is no React, and Metro writes no settings into the code.
    ignores: ['{app,src}/**'],
    rules: Object.fromEntries(
      expo
        .flatMap(({ rules = {} }) => Object.keys(rules))
        .filter((rule) => /^(react|react-hooks|expo)\//.test(rule))
        .map((rule) => [rule, 'off']),
    ),
  },
  { files: ['*.config.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright reads a fixture's needs from this pattern, also when it has none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  // Tests need no annotations.
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } } },
  {
    files: ['{app,src,packages,server/src}/**'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones: ZONES }] },
  },
  { files: ['{app,src}/**'], ignores: [...TESTS, '**/*.web.*'], rules: forbid(NOT_ON_HERMES) },
  {
    files: ['{app,src}/**'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'This bundles every icon. Import lucide-react-native/icons/<name>.',
            },
            { name: 'react-native', importNames: ['Alert'], message: 'This does nothing in a browser.' },
            {
              name: 'react-native',
              importNames: ['Modal'],
              message: 'iOS loses overlapping modals. Use ModalLayer.',
            },
            {
              name: '@racetrack/domain/files',
              allowTypeImports: true,
              message: 'Files are read on the server.',
            },
          ],
          patterns: [NODE_MODULES],
        },
      ],
    },
  },
  {
    files: [`${DOMAIN}/**`],
    ignores: TESTS,
    rules: {
      ...forbid(NOT_ON_HERMES, IMPURE),
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'uuid', importNames: ['v1', 'v4', 'v6', 'v7'], message: PURE }],
          patterns: [NODE_MODULES, { regex: '^(react|expo)', message: 'This runs on the server too.' }],
        },
      ],
    },
  },
);
