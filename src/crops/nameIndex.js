import { distance } from 'fastest-levenshtein';
import { CROPS } from './catalogue';
import { MIN_FUZZY_LENGTH, getBucketKeys } from './fuzzyBuckets';

// The index is generated, as building it would delay the first Library row.
// Each part is loaded by its first lookup.
const getCropId = key => require('./generated/cropIdsByKey.json')[key];
const listBucket = bucketKey =>
  require('./generated/keysByBucket.json')[bucketKey] ?? [];

const CROPS_BY_ID = new Map(CROPS.map(crop => [crop.id, crop]));

/** `key` is a folded name without separators, such as "sweetpea". */
export const findCropByKey = key => CROPS_BY_ID.get(getCropId(key)) ?? null;

const MIN_LOOKALIKE_LENGTH = 4;
const LOOKALIKE_LETTERS = { i: 'l', l: 'i', 1: 'l', 0: 'o', c: 'e' };

// Even a short name is recognizable with a letter that looks like the right one.
const findCropByLookalikeKey = key =>
  Array.from(key, (letter, position) =>
    findCropByKey(
      key.slice(0, position) +
        (LOOKALIKE_LETTERS[letter] ?? letter) +
        key.slice(position + 1),
    ),
  ).find(Boolean) ?? null;

/** Finds a crop with a name of `wordCount` words one edit away from `key`. */
export const findCropBySimilarKey = (key, wordCount) => {
  if (key.length < MIN_FUZZY_LENGTH) {
    return key.length < MIN_LOOKALIKE_LENGTH
      ? null
      : findCropByLookalikeKey(key);
  }
  const similarKey = getBucketKeys(key, wordCount)
    .flatMap(listBucket)
    .find(
      candidate =>
        Math.abs(candidate.length - key.length) <= 1 &&
        distance(candidate, key) === 1,
    );
  return similarKey ? findCropByKey(similarKey) : null;
};
