const ERROR = new RangeError('No account for grower@example.com');

// The adapter starts Crashlytics on import, so each test loads it afresh.
const loadCrashReporter = nativeModules => {
  jest.resetModules();
  Object.assign(require('react-native').NativeModules, {
    NativeRNFBTurboApp: undefined,
    NativeRNFBTurboCrashlytics: undefined,
    ...nativeModules,
  });
  return require('../../src/services/crashReporter').crashReporter;
};

const createFirebase = ({
  hasDefaultApp = true,
  isCollectionEnabled = true,
} = {}) => {
  let recordErrorPromise;
  const firstReport = new Promise(resolve => {
    recordErrorPromise = async report => resolve(report);
  });
  const nativeModules = {
    NativeRNFBTurboApp: {
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      getConstants: () => ({
        FIREBASE_RAW_JSON: '{}',
        NATIVE_FIREBASE_APPS: hasDefaultApp
          ? [{ appConfig: { name: '[DEFAULT]' }, options: {} }]
          : [],
      }),
    },
    NativeRNFBTurboCrashlytics: {
      recordErrorPromise,
      setAttribute: async () => {},
      getConstants: () => ({
        isCrashlyticsCollectionEnabled: isCollectionEnabled,
        isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
        isErrorGenerationOnJSCrashEnabled: true,
      }),
    },
  };
  return { nativeModules, firstReport };
};

const defaultHandler = jest.fn();

beforeEach(() => {
  let handler = defaultHandler;
  global.ErrorUtils = {
    ...global.ErrorUtils,
    getGlobalHandler: () => handler,
    setGlobalHandler: nextHandler => {
      handler = nextHandler;
    },
  };
});

test('without Firebase linked, recordError does nothing', () => {
  expect(() => loadCrashReporter().recordError(ERROR)).not.toThrow();
});

test('without a default Firebase app, recordError does nothing', () => {
  const { nativeModules } = createFirebase({ hasDefaultApp: false });

  expect(() =>
    loadCrashReporter(nativeModules).recordError(ERROR),
  ).not.toThrow();
});

test('a recorded error reaches Crashlytics without its message', async () => {
  const { nativeModules, firstReport } = createFirebase();

  loadCrashReporter(nativeModules).recordError(ERROR);

  const report = await firstReport;
  expect(report.message).toBe('RangeError');
  expect(JSON.stringify(report)).not.toContain('grower@example.com');
});

test('an uncaught error reaches both handlers without its message', async () => {
  const { nativeModules, firstReport } = createFirebase();
  loadCrashReporter(nativeModules);

  await ErrorUtils.getGlobalHandler()(ERROR, true);

  expect((await firstReport).message).toBe('RangeError');
  expect(defaultHandler).toHaveBeenLastCalledWith(
    new Error('RangeError'),
    true,
  );
});

test('with collection off, an uncaught error keeps its message', async () => {
  const { nativeModules } = createFirebase({ isCollectionEnabled: false });
  loadCrashReporter(nativeModules);

  await ErrorUtils.getGlobalHandler()(ERROR, true);

  expect(defaultHandler).toHaveBeenLastCalledWith(ERROR, true);
});
