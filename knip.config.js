/** @type {import('knip').KnipConfig} */
module.exports = {
  entry: [
    'metro.config.js',
    // The preview is a second Expo project that uses this package's dependencies.
    'dev/index.ts',
    'dev/{babel,metro}.config.js',
    'scripts/checkPhoneBundles.ts',
    // loadModules() discovers these files at run time.
    'e2e/screens/*.ts',
    'bench/figures/*.ts',
    'bench/tapScenarios/*.ts',
  ],
  ignoreDependencies: [
    // Knip assumes that every Expo app uses over-the-air updates.
    'expo-updates',
    // The jest-expo presets name these packages.
    '@expo/vector-icons',
    '@react-native/jest-preset',
    'babel-jest',
  ],
};
