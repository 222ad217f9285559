import { findCropMentions } from './mentions';

// Holds every name of the largest library, and bounds names typed in a form.
const MAX_CACHE_SIZE = 20000;

const cropsByName = new Map();

/** Returns the first crop that `name` spells exactly, else the first inexact one. */
export const findCrop = name => {
  if (!name) {
    return null;
  }
  if (!cropsByName.has(name)) {
    if (cropsByName.size >= MAX_CACHE_SIZE) {
      cropsByName.clear();
    }
    const mentions = findCropMentions(name);
    const mention = mentions.find(({ isExact }) => isExact) ?? mentions[0];
    cropsByName.set(name, mention?.crop ?? null);
  }
  return cropsByName.get(name);
};
