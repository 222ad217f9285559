import { distance } from 'fastest-levenshtein';
import { CROPS } from './catalogue';
import { getPlurals, getSpellings } from './nameForms';

// Shorter names are one letter away from too many words: sauge, sauce.
const MIN_FUZZY_LENGTH = 6;
const AFFIX_LENGTH = MIN_FUZZY_LENGTH / 2;

// One edit leaves either the start or the end of a name intact.
const getBucketKeys = (key, wordCount) => [
  `${wordCount}^${key.slice(0, AFFIX_LENGTH)}`,
  `${wordCount}$${key.slice(-AFFIX_LENGTH)}`,
];

const listNameForms = () => {
  const singulars = CROPS.flatMap(crop =>
    Object.entries(crop.names).flatMap(([language, names]) =>
      names.flatMap(getSpellings).map(words => ({
        crop,
        language,
        words,
        isFuzzy: words.join('').length >= MIN_FUZZY_LENGTH,
      })),
    ),
  );
  const plurals = singulars.flatMap(form =>
    getPlurals(form.words, form.language).map(words => ({ ...form, words })),
  );
  // A listed name takes precedence over another crop's generated plural.
  return [...singulars, ...plurals];
};

const buildIndex = () => {
  const cropsByKey = new Map();
  const fuzzyBuckets = new Map();
  for (const { crop, words, isFuzzy } of listNameForms()) {
    const key = words.join('');
    if (cropsByKey.has(key)) {
      continue;
    }
    cropsByKey.set(key, crop);
    for (const bucketKey of isFuzzy ? getBucketKeys(key, words.length) : []) {
      if (!fuzzyBuckets.has(bucketKey)) {
        fuzzyBuckets.set(bucketKey, []);
      }
      fuzzyBuckets.get(bucketKey).push(key);
    }
  }
  return { cropsByKey, fuzzyBuckets };
};

let index = null;

const getIndex = () => {
  index ??= buildIndex();
  return index;
};

/** `key` is a folded name without separators, such as "sweetpea". */
export const findCropByKey = key => getIndex().cropsByKey.get(key) ?? null;

/** Finds a crop with a name of `wordCount` words one edit away from `key`. */
export const findCropBySimilarKey = (key, wordCount) => {
  if (key.length < MIN_FUZZY_LENGTH) {
    return null;
  }
  const similarKey = getBucketKeys(key, wordCount)
    .flatMap(bucketKey => getIndex().fuzzyBuckets.get(bucketKey) ?? [])
    .find(
      candidate =>
        Math.abs(candidate.length - key.length) <= 1 &&
        distance(candidate, key) === 1,
    );
  return similarKey ? findCropByKey(similarKey) : null;
};
