import { LANGUAGES } from '../languages';
import { getWeight, pickBest } from '../ranking';
import { hasTag, isUnknownWord, skipTerms } from '../text/terms';
import { isCapitalized } from '../text/tokenize';
import { isCropModifier } from './candidates';
import { countWords } from './phrases';

// Factors on the font size of a phrase that mentions a crop.
const WEIGHTS = {
  isPartOfPhrase: 0.55,
  isInexact: 0.75,
  isAfterOtherWords: 0.9,
  isInCompanyName: 0.6,
  isCategory: 0.4,
  isSlogan: 0.8,
  isInProse: 0.3,
};
// The first of several languages wins, even if it measures slightly smaller.
const WEIGHT_PER_POSITION = { measured: 0.94, unmeasured: 0.88 };
const MAX_WEIGHTED_POSITION = 6;

const listWords = terms => terms.filter(term => term.kind !== 'mark');

const isPackagingWord = term =>
  hasTag(term, ['descriptor', 'company', 'type']) &&
  !hasTag(term, ['cropPrefix', 'cropSuffix']);

const countModifiers = (terms, tag) =>
  skipTerms(terms, 0, term => term.tags[tag] || term.text === '-');

// A slogan on the line of the title ends the variety: "Carrot Nantes sweet and crisp".
const listVarietyTerms = (terms, allowsLowerCase) => {
  // One last adjective is no slogan: "Egyptische platronde".
  const isLastAdjective = index =>
    index > 0 && index === terms.length - 1 && isUnknownWord(terms[index]);
  const startsSlogan = ({ kind, raw, tags }, index) =>
    kind === 'word' &&
    (isCapitalized(raw)
      ? tags.company || (index > 0 && tags.descriptor)
      : tags.descriptor ||
        !(allowsLowerCase || tags.varietyParticle || isLastAdjective(index)));
  const sloganIndex = terms.findIndex(startsSlogan);
  const words = listWords(
    sloganIndex < 0 ? terms : terms.slice(0, sloganIndex),
  );
  return words.slice(
    0,
    words.findLastIndex(term => !hasTag(term, ['varietyParticle', 'article'])) +
      1,
  );
};

/**
 * Splits a phrase around `mention` into the crop with its modifiers ("Dwarf French
 * bean") and the words before and after it.
 */
const splitPhrase = ({ text, terms }, mention, language) => {
  const { hasTrailingAdjectives } = LANGUAGES[language];
  const before = terms.filter(term => term.end <= mention.startIndex);
  const after = terms.filter(term => term.start >= mention.endIndex);
  const prefixIndex =
    before.length - countModifiers([...before].reverse(), 'cropPrefix');
  const suffixCount = hasTrailingAdjectives
    ? countModifiers(after, 'cropSuffix')
    : 0;
  const startIndex =
    listWords(before.slice(prefixIndex))[0]?.start ?? mention.startIndex;
  const endIndex =
    listWords(after.slice(0, suffixCount)).at(-1)?.end ?? mention.endIndex;
  const leading = listWords(
    before.slice(before.findLastIndex(isPackagingWord) + 1, prefixIndex),
  );
  const trailing = listVarietyTerms(
    after.slice(suffixCount),
    hasTrailingAdjectives || text === text.toLowerCase(),
  );
  const hasLeadingName = leading.some(
    term => !hasTag(term, ['article', 'common']),
  );
  return {
    name: text.slice(startIndex, endIndex),
    leadingText: hasLeadingName
      ? text.slice(leading[0].start, startIndex).trim()
      : '',
    trailingText:
      trailing.length > 0
        ? text.slice(trailing[0].start, trailing.at(-1).end)
        : '',
    isTrailingModifier: trailing.length > 0 && isCropModifier(trailing),
  };
};

// The first crop in a phrase is the name, unless it is a flower that describes the
// next one, as in "Violet Cauliflower".
const pickMention = ({ text, mentions }) => {
  const [first, second] = mentions.filter(mention => mention.isExact);
  const isDescribed =
    second?.endIndex === text.length &&
    second.startIndex === first.endIndex + 1 &&
    first.crop.type === 'flower' &&
    second.crop.type !== 'flower';
  return isDescribed ? second : (first ?? mentions[0]);
};

const toCropTitle = (candidate, position, language) => {
  const mention = pickMention(candidate);
  if (
    !mention ||
    (candidate.latinCrops && mention.endIndex < candidate.text.length)
  ) {
    return null;
  }
  const parts = splitPhrase(candidate, mention, language);
  const isPartOfPhrase = countWords(parts.name) < countWords(candidate.text);
  const traits = {
    isPartOfPhrase,
    isInexact: !mention.isExact,
    isAfterOtherWords: mention.startIndex > 0,
    isInCompanyName: candidate.isCompany && isPartOfPhrase,
    isCategory: candidate.terms.some(
      ({ tags, start, end }) =>
        tags.type && start <= mention.startIndex && end >= mention.endIndex,
    ),
    isSlogan: candidate.isSlogan,
    isInProse:
      candidate.isSlogan &&
      mention.startIndex > 0 &&
      !isCapitalized(parts.name),
  };
  const positionWeight =
    WEIGHT_PER_POSITION[candidate.fontSize ? 'measured' : 'unmeasured'] **
    Math.min(position, MAX_WEIGHTED_POSITION);
  const rank =
    (candidate.fontSize ?? 1) * positionWeight * getWeight(WEIGHTS, traits);
  return { ...parts, ...traits, candidate, crop: mention.crop, rank };
};

/** Finds the title that names a crop of the catalogue, or null. */
export const findCropTitle = (candidates, language) =>
  pickBest(
    candidates.map((candidate, index) =>
      toCropTitle(candidate, index, language),
    ),
  );
