const path = require('node:path');

const PROJECT_DIRECTORY = path.dirname(__dirname);
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps Expo's CLI from contacting its services or advertising on the LAN. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

module.exports = { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PROJECT_DIRECTORY };
