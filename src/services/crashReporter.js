import { TurboModuleRegistry } from 'react-native';

import { redactError } from './redactError';

// Crashlytics' handler reports an uncaught error with its message.
const redactUncaughtErrors = () => {
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(redactError(error), isFatal),
  );
};

/** Returns the function that reports an error, or null without Firebase. */
const startCrashlytics = () => {
  // A build without credential files does not link Firebase (see
  // react-native.config.js), and importing the package would throw.
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return null;
  }
  const {
    getCrashlytics,
    recordError,
  } = require('@react-native-firebase/crashlytics');
  try {
    const crashlytics = getCrashlytics();
    // Collection is off in debug builds, which keep their full messages.
    if (crashlytics.isCrashlyticsCollectionEnabled) {
      redactUncaughtErrors();
    }
    return error => recordError(crashlytics, redactError(error));
  } catch {
    // Firebase has no default app when it rejects the credential file.
    return null;
  }
};

const reportError = startCrashlytics();

export const crashReporter = {
  recordError: error => {
    reportError?.(error);
  },
};
