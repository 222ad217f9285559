// Shorter names are one letter away from too many words: sauge, sauce.
export const MIN_FUZZY_LENGTH = 6;
const AFFIX_LENGTH = MIN_FUZZY_LENGTH / 2;

// One edit leaves either the start or the end of a name intact.
export const getBucketKeys = (key, wordCount) => [
  `${wordCount}^${key.slice(0, AFFIX_LENGTH)}`,
  `${wordCount}$${key.slice(-AFFIX_LENGTH)}`,
];
