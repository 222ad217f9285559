import { pickBest } from '../sentences';
import { isCapitalized } from '../text/tokenize';
import { countWords } from './candidates';
import { formatProperName } from './spelling';

const MAX_BRAND_WORD_COUNT = 5;

const removeByline = ({ text, terms: [first, second] }) =>
  first.tags.byline && second && !isCapitalized(first.raw)
    ? text.slice(second.start)
    : text;

const isProperName = text =>
  countWords(text) <= MAX_BRAND_WORD_COUNT &&
  text
    .split(' ')
    .every(
      (word, index, words) =>
        isCapitalized(word) ||
        !/[a-z]/.test(word) ||
        (word.length <= 3 && index < words.length - 1),
    );

const toBrand = (candidate, index, candidates) => {
  const { isCompany, isSlogan, isFiller, latinCrops, mentions, fontSize } =
    candidate;
  const text = removeByline(candidate);
  const isAtEdge = index === 0 || index === candidates.length - 1;
  const isPossible = isCompany
    ? countWords(text) <= MAX_BRAND_WORD_COUNT
    : !isFiller &&
      !latinCrops &&
      mentions.length === 0 &&
      (!isSlogan || (index === 0 && isProperName(text)));
  if (
    !isPossible ||
    (!isProperName(text) && text !== text.toLowerCase() && !isCompany)
  ) {
    return null;
  }
  const weight =
    (isCompany || text !== candidate.text ? 2 : 1) *
    (isProperName(text) ? 1 : 0.4) *
    (isSlogan ? 0.6 : 1) *
    (isAtEdge ? 1.2 : 1);
  return { text, rank: (fontSize ?? 1) * weight };
};

/** Finds the brand among the `candidates` that are neither name nor variety, or null. */
export const findBrand = (candidates, languages) => {
  const brand = pickBest(candidates.map(toBrand));
  return brand && formatProperName(brand.text, languages);
};
