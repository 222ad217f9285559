import { getMedian } from '../layout/geometry';
import { pickBest } from '../sentences';
import { hasTag } from '../text/terms';
import { isCapitalized } from '../text/tokenize';
import { countWords, isCropModifier } from './candidates';

const MIN_UNKNOWN_NAME_SIZE_RATIO = 1.55;
const MIN_RENAMED_CROP_SIZE_RATIO = 2.3;
const MAX_NAME_WORD_COUNT = 4;

const listWords = terms => terms.filter(term => term.kind !== 'mark');

const isPackagingWord = term =>
  hasTag(term, ['descriptor', 'company', 'type']) &&
  !hasTag(term, ['cropPrefix', 'cropSuffix']);

const getModifierCount = (terms, tag) => {
  const index = terms.findIndex(term => !term.tags[tag] && term.text !== '-');
  return index < 0 ? terms.length : index;
};

const sliceText = (text, terms) =>
  terms.length > 0 ? text.slice(terms[0].start, terms.at(-1).end) : '';

// A slogan on the line of the title ends the variety: "Carrot Nantes sweet and crisp".
const removeTrailingSlogan = (terms, text, language) => {
  const isSloganStart = (term, index) =>
    term.kind === 'word' &&
    (isCapitalized(term.raw)
      ? term.tags.company || (index > 0 && term.tags.descriptor)
      : term.tags.descriptor ||
        (language !== 'fr' &&
          !term.tags.varietyParticle &&
          text !== text.toLowerCase()));
  const endIndex = terms.findIndex(isSloganStart);
  const kept = endIndex < 0 ? terms : terms.slice(0, endIndex);
  return kept.slice(
    0,
    kept.findLastIndex(
      term =>
        term.kind !== 'mark' && !hasTag(term, ['varietyParticle', 'article']),
    ) + 1,
  );
};

/**
 * Splits a title line around `mention` into the crop with its modifiers ("Dwarf
 * French bean") and the words before and after it.
 */
const splitTitle = ({ text, terms }, mention, language) => {
  const before = terms.filter(term => term.end <= mention.startIndex);
  const after = terms.filter(term => term.start >= mention.endIndex);
  const prefixIndex =
    before.length - getModifierCount([...before].reverse(), 'cropPrefix');
  const suffixCount =
    language === 'fr' ? getModifierCount(after, 'cropSuffix') : 0;
  const startIndex =
    listWords(before.slice(prefixIndex))[0]?.start ?? mention.startIndex;
  const endIndex =
    listWords(after.slice(0, suffixCount)).at(-1)?.end ?? mention.endIndex;
  const leading = before.slice(0, prefixIndex);
  const leadingWords = listWords(
    leading.slice(leading.findLastIndex(isPackagingWord) + 1),
  );
  const trailing = removeTrailingSlogan(
    after.slice(suffixCount),
    text,
    language,
  );
  return {
    name: text.slice(startIndex, endIndex),
    leadingText: leadingWords.every(term => hasTag(term, ['article', 'common']))
      ? ''
      : text.slice(leadingWords[0].start, startIndex).trim(),
    isTrailingModifier: trailing.length > 0 && isCropModifier(trailing),
    trailingText: sliceText(
      text,
      trailing.slice(
        Math.max(
          trailing.findIndex(term => term.kind !== 'mark'),
          0,
        ),
      ),
    ),
  };
};

// The first crop in a line is the name, unless it is a flower that describes the next
// one, as in "Violet Cauliflower".
const pickMention = ({ text, mentions }) => {
  const [first, second] = mentions.filter(mention => mention.isExact);
  const isCompound =
    second?.startIndex === first?.endIndex + 1 &&
    second.endIndex === text.length &&
    second.crop.type !== 'flower' &&
    first.crop.type === 'flower';
  return isCompound ? second : (first ?? mentions[0]);
};

const toCropTitle = (candidate, index, language) => {
  const mention = pickMention(candidate);
  if (
    !mention ||
    (candidate.latinCrops && mention.endIndex < candidate.text.length)
  ) {
    return null;
  }
  const parts = splitTitle(candidate, mention, language);
  const isWholeLine = countWords(parts.name) === countWords(candidate.text);
  const isInProse =
    candidate.isSlogan && mention.startIndex > 0 && !isCapitalized(parts.name);
  const isCategory = candidate.terms.some(
    term =>
      term.tags.type &&
      term.start <= mention.startIndex &&
      term.end >= mention.endIndex,
  );
  const weight =
    (isWholeLine ? 1 : 0.55) *
    (mention.isExact ? 1 : 0.75) *
    (mention.startIndex === 0 ? 1 : 0.9) *
    (candidate.isCompany && !isWholeLine ? 0.6 : 1) *
    (isCategory ? 0.4 : 1) *
    (candidate.isSlogan ? 0.8 : 1) *
    (isInProse ? 0.3 : 1);
  // The first of several languages wins, even if it measures slightly smaller.
  const rank =
    (candidate.fontSize ?? 1) *
    weight *
    (candidate.fontSize ? 0.94 : 0.88) ** Math.min(index, 6);
  return {
    ...parts,
    candidate,
    crop: mention.crop,
    isInProse,
    isCategory,
    rank,
  };
};

/** Finds the title that names a crop of the catalogue, or null. */
export const findCropTitle = (candidates, language) =>
  pickBest(
    candidates.map((candidate, index) =>
      toCropTitle(candidate, index, language),
    ),
  );

export const isPlainPhrase = candidate =>
  !candidate.latinCrops && !candidate.isFiller && !candidate.isCompany;

const isPossibleName = candidate =>
  isPlainPhrase(candidate) &&
  countWords(candidate.text) <= MAX_NAME_WORD_COUNT &&
  !/^["']|&|'s$|\d/i.test(candidate.text.replace(/ ["'].*| F1$/, '')) &&
  !candidate.terms.some(term => term.tags.descriptor);

/**
 * Finds the name of a crop that the catalogue lacks: the line that is much larger
 * than the others. Without sizes it is the line before a Latin name or a quoted variety.
 */
export const findUnknownTitle = (candidates, lines, isCropKnown) => {
  const names = candidates.filter(isPossibleName);
  const toTitle = candidate =>
    candidate
      ? {
          candidate,
          name: candidate.text.replace(/ ["'].*/, ''),
          leadingText: '',
          trailingText: '',
          crop: null,
        }
      : null;
  if (!names[0]?.fontSize) {
    const markerIndex = candidates.findIndex(
      ({ latinCrops, quotedText }) => latinCrops || quotedText,
    );
    const earlierNames = names.filter(
      name => candidates.indexOf(name) <= markerIndex,
    );
    return isCropKnown
      ? null
      : toTitle(
          earlierNames.length > 2 ? earlierNames.at(-2) : earlierNames.at(-1),
        );
  }
  const largest = pickBest(
    names.map(name => ({ name, rank: name.fontSize })),
  ).name;
  const otherSize = getMedian(
    lines.map(line => line.fontSize).filter(size => size < largest.fontSize),
  );
  const minRatio = isCropKnown
    ? MIN_RENAMED_CROP_SIZE_RATIO
    : MIN_UNKNOWN_NAME_SIZE_RATIO;
  return lines.length === 1 || largest.fontSize >= otherSize * minRatio
    ? toTitle(largest)
    : null;
};
