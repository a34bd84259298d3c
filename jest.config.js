const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

/** Packages, by name prefix, that ship ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@sentry',
  'd3-',
  'expo',
  'internmap',
  'lucide-react-native',
  'moti',
  'react-native',
  'standard-navigation',
];

function createProject(displayName, { watchPlugins: _watchPlugins, ...preset }, testPattern) {
  return {
    ...preset,
    displayName,
    testMatch: [testPattern],
    modulePathIgnorePatterns: ['<rootDir>/(output|ios|android)/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      // Babel's own plugins and presets cannot pass through Babel.
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/mockNativeViews.ts',
      ...(testPattern.endsWith('.tsx') ? ['<rootDir>/test/setup/unmountAfterEach.ts'] : []),
      '<rootDir>/test/setup/failOnConsoleOutput.ts',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('unit', getIOSPreset(), '**/*.test.ts'),
    createProject('ios', getIOSPreset(), '**/*.test.tsx'),
    createProject('android', getAndroidPreset(), '**/*.test.tsx'),
  ],
};
