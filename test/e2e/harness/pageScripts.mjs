// These functions run in the page, so they cannot refer to this module's scope.

/** Init script: the values are set once, so that changes survive a reload. */
export const seedLocalStorage = values =>
  Object.entries(values)
    .filter(([key]) => localStorage.getItem(key) === null)
    .forEach(([key, value]) => localStorage.setItem(key, value));

/** Init script: takes navigator.onLine from localStorage. */
export const overrideOnlineState = () =>
  Object.defineProperty(navigator, 'onLine', {
    get: () => localStorage.getItem('isOnline') !== 'false',
  });

export const changeOnlineState = isOnline => {
  localStorage.setItem('isOnline', isOnline);
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
};

/** Init script: makes opening the webcam fail. */
export const breakWebcam = () => {
  navigator.mediaDevices.getUserMedia = () =>
    Promise.reject(
      new DOMException('Could not start the camera', 'NotReadableError'),
    );
};

/** Init script: a webcam that films the JPEG last given to window.showPhoto. */
export const installFakeWebcam = initialPhotoBase64 => {
  const image = new Image();
  const canvas = document.createElement('canvas');
  // The packet lies on a dark table, inside the frame of a portrait picture.
  const drawFrame = () => {
    const context = canvas.getContext('2d');
    const left = (canvas.width - image.width) / 2;
    context.fillStyle = '#4a3f2e';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(image, left, (canvas.height - image.height) / 2);
  };
  window.showPhoto = async base64 => {
    image.src = `data:image/jpeg;base64,${base64}`;
    await image.decode();
    canvas.width = image.width * 1.4;
    canvas.height = image.width * 3;
    drawFrame();
  };
  const initialPhotoPromise = window.showPhoto(initialPhotoBase64);
  navigator.mediaDevices.getUserMedia = async () => {
    await initialPhotoPromise;
    const stream = canvas.captureStream();
    drawFrame();
    return stream;
  };
};

/** React Native's AppState follows the page's visibility. */
export const changeVisibility = visibilityState => {
  Object.defineProperty(document, 'visibilityState', {
    value: visibilityState,
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
};

/** Resolves once the DOM has not changed for quietMs, or after timeoutMs. */
export const waitForQuietDom = async ({ quietMs, timeoutMs }) => {
  const deadline = performance.now() + timeoutMs;
  let hasChanged = true;
  const observer = new MutationObserver(() => {
    hasChanged = true;
  });
  observer.observe(document.body, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });
  const isLoading = () =>
    document.fonts.status === 'loading' ||
    [...document.images].some(
      image => !image.complete && image.loading !== 'lazy',
    );
  while ((hasChanged || isLoading()) && performance.now() < deadline) {
    hasChanged = false;
    await new Promise(resolve => setTimeout(resolve, quietMs));
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
};

/**
 * Init script: covers the position of each click for a moment. Playwright then
 * waits before it clicks there again, which the app would take for a double tap.
 */
export const preventDoubleTaps = () => {
  const COVER_DURATION_MS = 450;
  const coverClickPosition = ({ clientX, clientY }) => {
    const cover = document.createElement('div');
    cover.style.cssText = `position: fixed; z-index: 2147483647; width: 50px; height: 50px; left: ${clientX - 25}px; top: ${clientY - 25}px`;
    document.documentElement.append(cover);
    setTimeout(() => cover.remove(), COVER_DURATION_MS);
  };
  window.addEventListener('click', coverClickPosition, { capture: true });
};

/**
 * Init script: a sliding sheet takes no clicks, so Playwright waits for it. On a
 * busy machine the sheet can move between the press and the release.
 */
export const blockSlidingSheets = () => {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    `[role='dialog'] [style*='translateY(']:not([style*='translateY(0px)']) * { pointer-events: none !important }`,
  );
  document.adoptedStyleSheets.push(styleSheet);
};
