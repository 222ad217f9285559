import { CROPS } from './catalogue';
import { MIN_FUZZY_LENGTH, getBucketKeys } from './fuzzyBuckets';
import { getPlurals, getSpellings } from './nameForms';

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

/** Returns the content of each file in `generated/`, by its base name. */
export const buildNameIndex = () => {
  const cropIdsByKey = {};
  const keysByBucket = {};
  for (const { crop, words, isFuzzy } of listNameForms()) {
    const key = words.join('');
    if (Object.hasOwn(cropIdsByKey, key)) {
      continue;
    }
    cropIdsByKey[key] = crop.id;
    for (const bucketKey of isFuzzy ? getBucketKeys(key, words.length) : []) {
      keysByBucket[bucketKey] ??= [];
      keysByBucket[bucketKey].push(key);
    }
  }
  return { cropIdsByKey, keysByBucket };
};
