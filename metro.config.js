const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug ids that match a bundle to its source map.
const config = getSentryExpoConfig(__dirname);
config.resolver.sourceExts.push('sql');

module.exports = config;
