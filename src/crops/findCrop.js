import { matchCropNames } from './mentions';

// Holds every name of the largest library, and bounds names typed in a form.
const MAX_CACHE_SIZE = 20000;

const cropsByName = new Map();

const findBestCrop = name => {
  const matches = matchCropNames(name);
  const bestMatch =
    matches.find(
      ({ mention, isHomograph }) => mention.isExact && !isHomograph,
    ) ??
    matches.find(({ mention }) => mention.isExact) ??
    matches[0];
  return bestMatch?.mention.crop ?? null;
};

/**
 * Returns the crop in a packet's `name`, or null. Of several, the first that is
 * spelled exactly and is no common word wins: "Dragon Tongue bean" is a bean.
 */
export const findCrop = name => {
  if (!name) {
    return null;
  }
  if (!cropsByName.has(name)) {
    if (cropsByName.size >= MAX_CACHE_SIZE) {
      cropsByName.clear();
    }
    cropsByName.set(name, findBestCrop(name));
  }
  return cropsByName.get(name);
};
