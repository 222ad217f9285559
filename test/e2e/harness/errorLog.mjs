// Chromium logs every failed request, which the app handles, and Tesseract's
// worker writes its diagnostics to stderr.
const isFromApp = message =>
  !message.text().startsWith('Failed to load resource') &&
  !message.location().url.includes('/preview/ocr/');

/** Returns an array that receives the page's console errors and exceptions. */
export const collectErrors = (page, expectedErrors) => {
  const errors = [];
  const recordError = text => {
    if (!expectedErrors.some(pattern => pattern.test(text))) {
      errors.push(text);
    }
  };
  page.on('pageerror', error => recordError(error.stack || error.message));
  page.on('console', message => {
    if (message.type() === 'error' && isFromApp(message)) {
      recordError(message.text());
    }
  });
  return errors;
};
