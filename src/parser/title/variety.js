import { pickBest } from '../sentences';
import { countWords, isSameSize } from './candidates';
import { isPlainPhrase } from './name';

// Font sizes as a share of the name's.
const CLEAR_SIZE_RATIO = 0.47;
const MIN_SIZE_RATIO = 0.3;
const MIN_SIZE_RATIO_ABOVE_NAME = 0.75;
const MAX_VARIETY_WORD_COUNT = 7;
const HYBRID_MARK = /\bF[1I]\b/;

const isWholeCropName = ({ text, mentions }) =>
  mentions.length > 0 &&
  mentions[0].endIndex - mentions[0].startIndex === text.length;

const isTranslation = (candidate, title) =>
  candidate.mentions.some(({ crop }) => crop === title.crop) &&
  (isWholeCropName(candidate) ||
    (candidate.mentions[0].startIndex === 0 && !candidate.quotedText));

// A line as small as the translation before it is the name in a further language.
export const removeTranslations = (candidates, title) => {
  let translation = null;
  const isAsSmall = (candidate, next) =>
    candidate.fontSize
      ? candidate.fontSize < translation.fontSize * 1.06
      : next && isPlainPhrase(next) && !next.isSlogan;
  return candidates.filter((candidate, index) => {
    const isFurtherLanguage =
      translation &&
      (isWholeCropName(candidate) ||
        candidate.lineIndex === translation.lineIndex ||
        (countWords(candidate.text) === 1 &&
          isAsSmall(candidate, candidates[index + 1])));
    translation =
      (candidate !== title.candidate && isTranslation(candidate, title)) ||
      isFurtherLanguage
        ? candidate
        : null;
    return !translation;
  });
};

const getSizeRatio = (candidate, title) =>
  candidate.fontSize / title.candidate.fontSize;

const isPossibleVariety = candidate =>
  !candidate.latinCrops &&
  !candidate.isFiller &&
  countWords(candidate.text) <= MAX_VARIETY_WORD_COUNT;

const findBelow = (candidates, title, hasBrandAbove) => {
  const index = candidates.findIndex(isPossibleVariety);
  const candidate = candidates[index];
  if (!candidate || index > 2) {
    return null;
  }
  if (
    !candidate.fontSize ||
    candidate.lineIndex === title.candidate.lineIndex
  ) {
    return isPlainPhrase(candidate) &&
      !candidate.isSlogan &&
      (index === 0 || hasBrandAbove)
      ? candidate
      : null;
  }
  const ratio = getSizeRatio(candidate, title);
  if (ratio >= CLEAR_SIZE_RATIO) {
    return !candidate.isCompany &&
      !(candidate.isSlogan && countWords(candidate.text) > 5)
      ? candidate
      : null;
  }
  const hasBrandElsewhere =
    hasBrandAbove || candidates.slice(index + 1).some(other => other.isCompany);
  return ratio >= MIN_SIZE_RATIO &&
    isPlainPhrase(candidate) &&
    !candidate.isSlogan &&
    (index === 0 || hasBrandElsewhere) &&
    !/&|'s$/i.test(candidate.text)
    ? candidate
    : null;
};

// The top line is the brand unless another line is.
const findAbove = (candidates, title, hasBrandBelow) => {
  const candidate = candidates.at(-1);
  const isVariety =
    candidate &&
    isPlainPhrase(candidate) &&
    !candidate.isSlogan &&
    !/&|'s$/i.test(candidate.text) &&
    getSizeRatio(candidate, title) >= MIN_SIZE_RATIO_ABOVE_NAME &&
    (hasBrandBelow ||
      candidates
        .slice(0, -1)
        .some(other => !other.isSlogan && !other.isFiller));
  return isVariety ? candidate : null;
};

// A long variety wraps onto a second line of the same size.
const joinWrappedLine = (variety, candidates) => {
  const next = candidates[candidates.indexOf(variety) + 1];
  const isWrapped =
    next &&
    (next.text === 'F1' ||
      (variety.fontSize &&
        next.lineIndex === variety.lineIndex + 1 &&
        isPlainPhrase(next) &&
        !next.isSlogan &&
        isSameSize(variety, next)));
  return isWrapped ? [variety, next] : [variety];
};

/** Lists the candidates, other than the title's own, that spell the variety. */
export const findVarietyParts = (candidates, title) => {
  const titleIndex = candidates.indexOf(title.candidate);
  const above = candidates.slice(0, titleIndex);
  const below = removeTranslations(candidates.slice(titleIndex + 1), title);
  const marked = [...below, ...above].find(
    candidate =>
      candidate.quotedText ||
      (HYBRID_MARK.test(candidate.text) &&
        isPossibleVariety(candidate) &&
        (!candidate.isSlogan || candidate.text.endsWith(' F1')) &&
        candidate.text !== 'F1'),
  );
  const isBrandLike = candidate =>
    !candidate.isSlogan && !candidate.isFiller && !candidate.latinCrops;
  const variety =
    (marked?.quotedText ? marked : null) ??
    pickBest(
      [
        marked,
        findBelow(below, title, above.some(isBrandLike)),
        findAbove(
          above,
          title,
          below.some(candidate => candidate.isCompany),
        ),
      ].map(
        candidate =>
          candidate && {
            candidate,
            rank: candidate === marked ? Infinity : (candidate.fontSize ?? 0),
          },
      ),
    )?.candidate;
  if (!variety) {
    return [];
  }
  return below.includes(variety) && !variety.quotedText
    ? joinWrappedLine(variety, below)
    : [variety];
};

/** Tells whether `parts` stand out as the variety, so that the title line is all name. */
export const isClearVariety = (parts, title) =>
  parts.length > 0 &&
  (Boolean(parts[0].quotedText) ||
    HYBRID_MARK.test(parts[0].text) ||
    getSizeRatio(parts[0], title) >= CLEAR_SIZE_RATIO);
