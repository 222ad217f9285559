const THIRD_PARTY_MESSAGES = [
  // Chromium logs every failed request, also those that the app handles.
  /^Failed to load resource/,
  // react-native-web's TouchableWithoutFeedback, the backdrop of every modal.
  /^Accessing element\.ref was removed in React 19/,
];

// Tesseract's worker writes its diagnostics to stderr.
const isFromApp = message =>
  !THIRD_PARTY_MESSAGES.some(pattern => pattern.test(message.text())) &&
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
