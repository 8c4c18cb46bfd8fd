// Each layer may import only the layers that follow it.
const LAYERS = [
  ['stacks'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['services'],
  ['database', 'api'],
  ['domain'],
];
const LAYERS_WITHOUT_REACT = ['services', 'database', 'api', 'domain'];

const DEVICE_LIBRARIES = [
  '@env',
  '@dr.pogodin/react-native-fs',
  '@notifee/*',
  '@react-native-camera-roll/*',
  '@react-native-clipboard/*',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-app-auth',
  'react-native-background-fetch',
  'react-native-biometrics',
  'react-native-bootsplash',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-mmkv',
  'react-native-pdf',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-video',
  'react-native-view-shot',
  'react-native-vision-camera*',
  'react-native-zip-archive',
];

const DEV_PATTERN = {
  group: ['**/dev/**'],
  message: 'Release code must not import dev/. Hand it in from a dev entry.',
};
const PLATFORM_PATTERN = {
  group: ['**/platform/**', ...DEVICE_LIBRARIES],
  message: 'Device access goes through the injected platform object.',
};
const REACT_PATTERN = {
  group: ['react', 'react-native', '@tanstack/react-query'],
  message: 'This layer also runs headless, without React.',
};
const LARGE_INDEX_PATHS = ['solid', 'regular', 'brands'].map(style => ({
  name: `@fortawesome/free-${style}-svg-icons`,
  message: 'Import each icon from its own file; the index holds all of them.',
}));

function restrictImports(patterns) {
  return {
    'no-restricted-imports': ['error', { paths: LARGE_INDEX_PATHS, patterns }],
  };
}

const TEST_FILES = ['*.test.js', '*.test.jsx'];

const layerOverrides = LAYERS.flatMap((names, layerIndex) => {
  const upperLayers = LAYERS.slice(0, layerIndex).flat();
  const upperLayerPattern = {
    group: upperLayers.map(name => `../**/${name}/**`),
    message: 'Imports point down the layers (docs/architecture.md).',
  };
  return names.map(name => ({
    files: [`src/${name}/**`],
    excludedFiles: TEST_FILES,
    rules: restrictImports([
      DEV_PATTERN,
      PLATFORM_PATTERN,
      ...(upperLayers.length > 0 ? [upperLayerPattern] : []),
      ...(LAYERS_WITHOUT_REACT.includes(name) ? [REACT_PATTERN] : []),
    ]),
  }));
});

const MISSING_IN_HERMES = 'Hermes does not provide this.';
const phoneRuntimeRules = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'TextDecoder', 'structuredClone', 'Buffer'].map(name => ({
      name,
      message: MISSING_IN_HERMES,
    })),
    ...['window', 'document', 'localStorage', '__DEV__'].map(name => ({
      name,
      message: 'Phone code has no browser or development switch.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
    ].map(restriction => ({ ...restriction, message: MISSING_IN_HERMES })),
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2021: true },
  ignorePatterns: ['/android', '/ios', '/build', '/server', '/test-results'],
  rules: {
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    // Sizes that depend on insets, measurements or data cannot be classes.
    'react-native/no-inline-styles': 'off',
  },
  overrides: [
    {
      files: ['index.js', 'src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports([DEV_PATTERN]),
        ...phoneRuntimeRules,
      },
    },
    {
      files: ['src/App.jsx', 'src/constants/**', 'src/localization/**'],
      rules: restrictImports([DEV_PATTERN, PLATFORM_PATTERN]),
    },
    ...layerOverrides,
    {
      files: [...TEST_FILES, 'dev/testing/**'],
      env: { jest: true, node: true },
    },
    {
      files: ['dev/**', 'e2e/**', 'bench/**'],
      env: { browser: true, node: true },
    },
    { files: ['scripts/**'], env: { node: true } },
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
  ],
};
