import { getWeight, pickBest } from '../ranking';
import { containsTag } from '../text/terms';
import { isCapitalized } from '../text/tokenize';
import { countWords } from './phrases';
import { formatProperName } from './spelling';

const MAX_WORD_COUNT = 5;
const MAX_PARTICLE_LENGTH = 3;
const BRAND_MARK = /&|'s$/i;

// Factors on the font size of a possible brand.
const WEIGHTS = {
  isDeclared: 2,
  isAtEdge: 1.2,
  isSlogan: 0.6,
  isUncapitalized: 0.4,
};

/** Tells whether a phrase is written like a firm: "Wren & Dibber", "Hellwig's". */
export const hasBrandMark = ({ text, terms }) =>
  BRAND_MARK.test(text) && !containsTag(terms, ['mixture']);

const removeByline = ({ text, terms: [first, second] }) =>
  first.tags.byline && second && !isCapitalized(first.raw)
    ? text.slice(second.start)
    : text;

export const hasTitleCase = text =>
  text
    .split(' ')
    .every(
      (word, index, words) =>
        !/^[a-zà-ÿ]/.test(word) ||
        (word.length <= MAX_PARTICLE_LENGTH && index < words.length - 1),
    );

const isPossibleBrand = (candidate, text, index) => {
  if (
    candidate.isFiller ||
    candidate.latinCrops ||
    candidate.mentions.length > 0
  ) {
    return false;
  }
  // The top line may be a brand that sounds like a slogan.
  return candidate.isSlogan
    ? index === 0 && hasTitleCase(text)
    : hasTitleCase(text) || text === text.toLowerCase();
};

const toBrand = (candidate, index, candidates) => {
  const text = removeByline(candidate);
  if (
    countWords(text) > MAX_WORD_COUNT ||
    !(candidate.isCompany || isPossibleBrand(candidate, text, index))
  ) {
    return null;
  }
  const traits = {
    isDeclared: candidate.isCompany || text !== candidate.text,
    isAtEdge: index === 0 || index === candidates.length - 1,
    isSlogan: candidate.isSlogan,
    isUncapitalized: !hasTitleCase(text),
  };
  return { text, rank: (candidate.fontSize ?? 1) * getWeight(WEIGHTS, traits) };
};

/** Finds the brand among the `candidates` that are neither name nor variety, or null. */
export const findBrand = (candidates, languages) => {
  const brand = pickBest(candidates.map(toBrand));
  return brand && formatProperName(brand.text, languages);
};
