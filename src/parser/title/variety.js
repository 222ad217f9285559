import { containsTag } from '../text/terms';
import { isCapitalized } from '../text/tokenize';
import { hasBrandMark, hasTitleCase } from './brand';
import { isCategory, isPlainPhrase } from './candidates';
import { countWords } from './phrases';
import { removeTranslations } from './translations';
import { findLargest } from './unknownTitle';

// Font sizes as a share of the name's.
const CLEAR_SIZE_RATIO = 0.47;
const MIN_SIZE_RATIO = 0.3;
const MIN_SIZE_RATIO_ABOVE_NAME = 0.65;

const SAME_SIZE_TOLERANCE = 0.13;
const MAX_SKIPPED_COUNT = 2;
const MAX_WORD_COUNT = 6;
const MAX_SLOGAN_LIKE_WORD_COUNT = 5;
const HYBRID_MARK = /\bF[1I]\b/;
const LONE_HYBRID_MARK = /^F[1I](?:[ -]hybride?)?$/i;

const getSizeRatio = (candidate, other) => candidate.fontSize / other.fontSize;

// Particles aside, "de Milan à forcer à collet rose" is a short name.
const countMainWords = ({ text, terms }) =>
  countWords(text) -
  terms.filter(term => term.tags.varietyParticle || term.kind === 'number')
    .length;

const isPossibleVariety = candidate =>
  !candidate.latinCrops &&
  !candidate.isFiller &&
  !isCategory(candidate) &&
  !LONE_HYBRID_MARK.test(candidate.text) &&
  countMainWords(candidate) <= MAX_WORD_COUNT;

const isProperName = candidate =>
  isPlainPhrase(candidate) && !candidate.isSlogan && !isCategory(candidate);

const isHybrid = candidate =>
  isPossibleVariety(candidate) &&
  HYBRID_MARK.test(candidate.text) &&
  (!candidate.isSlogan || candidate.text.endsWith(' F1'));

// A variety may contain a slogan's words: "Great Lakes", "Witte zonder draad".
const isClearSlogan = ({ text, terms, isSlogan }) =>
  isSlogan &&
  (countMainWords({ text, terms }) > MAX_SLOGAN_LIKE_WORD_COUNT ||
    containsTag(terms, ['slogan']) ||
    (terms[0].tags.descriptor && !hasTitleCase(text)));

const findBelow = (below, above, title) => {
  const index = below.findIndex(
    other => isPossibleVariety(other) && !other.isCompany,
  );
  const candidate = below[index];
  if (!candidate || index > MAX_SKIPPED_COUNT) {
    return null;
  }
  const isMeasured =
    candidate.fontSize && candidate.lineIndex !== title.candidate.lineIndex;
  const sizeRatio = isMeasured
    ? getSizeRatio(candidate, title.candidate)
    : MIN_SIZE_RATIO;
  // The rest of a line of keywords is no name: "Vivace, jardin et balcon".
  if (isMeasured && !candidate.startsLine && !isCapitalized(candidate.text)) {
    return null;
  }
  if (sizeRatio >= CLEAR_SIZE_RATIO) {
    return isClearSlogan(candidate) ? null : candidate;
  }
  // A small name that does not follow the title at once may be the brand.
  const followsTitle = below
    .slice(0, index)
    .every(other => other.lineIndex === title.candidate.lineIndex);
  const hasBrandElsewhere =
    above.some(isProperName) ||
    [...above, ...below].some(other => other.isCompany);
  const isVariety =
    sizeRatio >= MIN_SIZE_RATIO &&
    (candidate.isWholeLine || !isMeasured) &&
    isProperName(candidate) &&
    !hasBrandMark(candidate) &&
    (followsTitle || hasBrandElsewhere);
  return isVariety ? candidate : null;
};

// A small name at the foot of the packet, apart from the title, is its brand.
const isFooter = (below, title) =>
  below.length > 1 &&
  isProperName(below.at(-1)) &&
  !below.slice(0, -1).some(isProperName) &&
  getSizeRatio(below.at(-1), title.candidate) < CLEAR_SIZE_RATIO;

// The line above the name is the brand, unless it is large and another line is.
const findAbove = (below, above, title) => {
  const candidate = above.at(-1);
  const hasCompany = [...above, ...below].some(other => other.isCompany);
  const hasBrandElsewhere =
    above.slice(0, -1).some(other => !other.isSlogan && !other.isFiller) ||
    hasCompany ||
    isFooter(below, title);
  const minSizeRatio = hasCompany
    ? CLEAR_SIZE_RATIO
    : MIN_SIZE_RATIO_ABOVE_NAME;
  const isVariety =
    hasBrandElsewhere &&
    candidate &&
    isProperName(candidate) &&
    !hasBrandMark(candidate) &&
    getSizeRatio(candidate, title.candidate) >= minSizeRatio;
  return isVariety ? candidate : null;
};

// A long variety wraps onto a second line of the same size.
const isWrappedPart = (variety, next) =>
  next.text === 'F1' ||
  (next.lineIndex === variety.lineIndex + 1 &&
    next.isWholeLine &&
    isProperName(next) &&
    Math.abs(getSizeRatio(next, variety) - 1) <= SAME_SIZE_TOLERANCE);

/** Lists the candidates, other than the title's own, that spell the variety. */
export const findVarietyParts = (candidates, title) => {
  const titleIndex = candidates.indexOf(title.candidate);
  const above = candidates.slice(0, titleIndex);
  const below = removeTranslations(candidates.slice(titleIndex + 1), title);
  const others = [...below, ...above];
  const quoted = others.find(candidate => candidate.quotedText);
  if (quoted) {
    return [quoted];
  }
  const variety =
    others.find(isHybrid) ??
    findLargest(
      [findBelow(below, above, title), findAbove(below, above, title)].filter(
        Boolean,
      ),
    );
  const next = below.includes(variety) && below[below.indexOf(variety) + 1];
  return [variety, next && isWrappedPart(variety, next) && next].filter(
    Boolean,
  );
};

/** Tells whether `parts` stand out as the variety, so that the title line is all name. */
export const isClearVariety = ([first], title) =>
  first !== undefined &&
  (Boolean(first.quotedText) ||
    HYBRID_MARK.test(first.text) ||
    getSizeRatio(first, title.candidate) >= CLEAR_SIZE_RATIO);
