import { Dimensions } from 'react-native';

const findFiber = element =>
  element[Object.keys(element).find(key => key.startsWith('__reactFiber$'))];

// react-native-web drops the scaling props before the DOM, so they are read
// from the components between the element and its parent element.
const findScaleLimit = element => {
  let fiber = findFiber(element)?.return;
  while (fiber && typeof fiber.type !== 'string') {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier >= 1) {
      return maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return null;
};

const setTextScale = (element, scale) => {
  element.style.textSizeAdjust = `${scale * 100}%`;
};

/**
 * Emulates the phone's text size setting, with each Text's allowFontScaling
 * and maxFontSizeMultiplier. Needs Chromium's mobile emulation.
 */
export const emulateFontScale = fontScale => {
  const reportFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const limitTextScale = element => {
    const limit = element instanceof SVGElement ? 1 : findScaleLimit(element);
    if (limit) {
      setTextScale(element, Math.min(fontScale, limit));
    }
  };
  setTextScale(document.body, fontScale);
  new MutationObserver(mutations =>
    mutations
      .flatMap(mutation => [...mutation.addedNodes])
      .filter(node => node instanceof Element)
      .flatMap(element => [element, ...element.querySelectorAll('*')])
      .forEach(limitTextScale),
  ).observe(document.body, { childList: true, subtree: true });
};
