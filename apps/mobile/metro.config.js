const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// This is Expo's default config, plus the debug id that links an error report to its source map.
module.exports = getSentryExpoConfig(__dirname);
