const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_CREDENTIAL_PATHS = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase fails the build or the launch without its credential file. A null
// platform turns autolinking off.
const firebasePlatforms = Object.fromEntries(
  Object.entries(FIREBASE_CREDENTIAL_PATHS)
    .filter(([, filePath]) => !existsSync(path.join(__dirname, filePath)))
    .map(([platform]) => [platform, null]),
);

// ML Kit has no binary for the iOS simulator on Apple silicon.
const mlKitPlatforms = process.env.EXCLUDE_IOS_ML_KIT ? { ios: null } : {};

const overridePlatforms = (packageName, platforms) =>
  Object.keys(platforms).length > 0 ? { [packageName]: { platforms } } : {};

module.exports = {
  dependencies: {
    ...overridePlatforms('@react-native-firebase/app', firebasePlatforms),
    ...overridePlatforms(
      '@react-native-firebase/crashlytics',
      firebasePlatforms,
    ),
    ...overridePlatforms(
      '@react-native-ml-kit/text-recognition',
      mlKitPlatforms,
    ),
  },
};
