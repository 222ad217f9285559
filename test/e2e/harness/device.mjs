import { readFile } from 'node:fs/promises';
import { findAccessibilityViolations } from './accessibility.mjs';
import { collectErrors } from './errorLog.mjs';
import * as pageScripts from './pageScripts.mjs';
import { resolvePhotoPath } from './photos.mjs';
import { createTranslator } from './translator.mjs';

export const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const KEYBOARD_HEIGHT = 336;
const ACTION_TIMEOUT_MS = 30000;
const LOAD_TIMEOUT_MS = 120000;

export const DEFAULT_OPTIONS = {
  width: 390,
  height: 844,
  colorScheme: 'light',
  locale: 'en-GB',
  timeZone: 'Europe/London',
  fontScale: 1,
  cameraPhoto: 'en-GB-02-front.jpg',
  permissions: {},
  expectedErrors: [],
};

const getPermissionKey = name => `permission.${name}`;

const readPhotoBase64 = photo => readFile(resolvePhotoPath(photo), 'base64');

const createContext = async (browser, options) => {
  const context = await browser.newContext({
    viewport: { width: options.width, height: options.height },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    colorScheme: options.colorScheme,
    locale: options.locale,
    timezoneId: options.timeZone,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  // Metro's sockets stay unconnected, so saving a file never reloads a test.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  if (options.date) {
    // The clock keeps running: animations never finish under a frozen Date.
    await context.clock.setSystemTime(
      options.date.includes('T') ? options.date : `${options.date}T10:00:00Z`,
    );
  }
  await context.addInitScript(pageScripts.overrideOnlineState);
  await context.addInitScript(pageScripts.preventDoubleTaps);
  await context.addInitScript(pageScripts.blockSlidingSheets);
  await context.addInitScript(
    pageScripts.seedLocalStorage,
    Object.fromEntries(
      Object.entries(options.permissions).map(([name, status]) => [
        getPermissionKey(name),
        status,
      ]),
    ),
  );
  await context.addInitScript(
    pageScripts.installFakeWebcam,
    await readPhotoBase64(options.cameraPhoto),
  );
  if (options.isCameraBroken) {
    await context.addInitScript(pageScripts.breakWebcam);
  }
  return context;
};

// Metro answers a build error with JSON, which would leave the page blank.
const loadApp = async (page, url) => {
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/index\.bundle/, { timeout: LOAD_TIMEOUT_MS }),
    page.goto(url),
  ]);
  if (!bundleResponse.ok()) {
    const { message } = await (await fetch(bundleResponse.url())).json();
    throw new Error(`The preview does not build: ${message}`);
  }
};

/** Opens the app in a browser context of its own. docs/development.md lists the options. */
export const openDevice = async (
  { browser, previewUrl, server },
  overrides,
) => {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const context = await createContext(browser, options);
  const page = await context.newPage();
  const errors = collectErrors(page, options.expectedErrors);
  const session = await context.newCDPSession(page);
  const apiPort = new URL(server.apiUrl).port;
  const isApiUrl = url => url.port === apiPort;

  const setInsets = insets =>
    session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  const waitForIdle = () =>
    page.evaluate(pageScripts.waitForQuietDom, {
      quietMs: 250,
      timeoutMs: 4000,
    });

  const chooseFile = async (locator, file) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      locator.click(),
    ]);
    await chooser.setFiles(file);
  };

  const isLastSyncPage = async response =>
    response.request().method() === 'GET' &&
    new URL(response.url()).pathname === '/sync' &&
    response.ok() &&
    !(await response.json()).hasMore;

  const signIn = async email => {
    const textbox = page.getByRole('textbox');
    await textbox.fill(email);
    await Promise.all([
      page.waitForResponse('**/auth/request'),
      textbox.press('Enter'),
    ]);
    const codeInput = page.locator('[autocomplete="one-time-code"]');
    const code = await server.readCode(email);
    await Promise.all([
      page.waitForResponse(isLastSyncPage),
      codeInput.fill(code),
    ]);
    await waitForIdle();
  };

  await setInsets(SAFE_AREA_INSETS);
  const query = new URLSearchParams({ apiPort, fontScale: options.fontScale });
  await loadApp(page, `${previewUrl}/preview/app?${query}`);

  return {
    page,
    errors,
    t: await createTranslator(options.locale),
    signIn,
    waitForIdle,
    chooseFile,
    // Only the API goes away: a phone keeps its bundle and recognizer offline.
    goOffline: async () => {
      await context.route(isApiUrl, route =>
        route.abort('internetdisconnected'),
      );
      await page.evaluate(pageScripts.changeOnlineState, false);
    },
    goOnline: async () => {
      await context.unroute(isApiUrl);
      await page.evaluate(pageScripts.changeOnlineState, true);
    },
    returnToForeground: async () => {
      await page.evaluate(pageScripts.changeVisibility, 'hidden');
      await page.evaluate(pageScripts.changeVisibility, 'visible');
    },
    setPermission: (name, status) =>
      page.evaluate(
        ([key, value]) => localStorage.setItem(key, value),
        [getPermissionKey(name), status],
      ),
    showToCamera: async photo => {
      await page.evaluate(
        base64 => window.showPhoto(base64),
        await readPhotoBase64(photo),
      );
      await waitForIdle();
    },
    choosePhoto: async (locator, photo) => {
      await locator.click();
      await chooseFile(
        page.getByRole('button', { name: 'File from disk' }),
        resolvePhotoPath(photo),
      );
    },
    readSharedFile: async locator => {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        locator.click(),
      ]);
      return {
        fileName: download.suggestedFilename(),
        text: await readFile(await download.path(), 'utf8'),
      };
    },
    openKeyboard: async () => {
      await setInsets({ ...SAFE_AREA_INSETS, bottom: 0 });
      await page.setViewportSize({
        width: options.width,
        height: options.height - KEYBOARD_HEIGHT,
      });
      await waitForIdle();
      await page.evaluate(() =>
        document.activeElement.scrollIntoViewIfNeeded(false),
      );
    },
    findAccessibilityViolations: async () => {
      await waitForIdle();
      return findAccessibilityViolations(page);
    },
    close: () => context.close(),
  };
};
