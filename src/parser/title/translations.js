import { isPlainPhrase } from './candidates';
import { countWords } from './phrases';

const MIN_SIZE_RATIO = 0.75;
const MAX_SIZE_RATIO = 1.06;

const isWholeCropName = ({ text, mentions: [mention] }) =>
  mention?.startIndex === 0 && mention.endIndex === text.length;

const namesSameCrop = (candidate, title) =>
  candidate !== title.candidate &&
  !candidate.quotedText &&
  candidate.mentions[0]?.startIndex === 0 &&
  candidate.mentions[0].crop === title.crop;

// A word as small as the translation before it is the name in a language that the
// catalogue lacks. Without sizes, it is when a possible variety still follows.
const continuesTranslation = (candidate, translation, next) => {
  const sizeRatio = candidate.fontSize / translation.fontSize;
  const isAsSmall = candidate.fontSize
    ? sizeRatio > MIN_SIZE_RATIO && sizeRatio < MAX_SIZE_RATIO
    : next && isPlainPhrase(next) && !next.isSlogan;
  return (
    isWholeCropName(candidate) ||
    candidate.lineIndex === translation.lineIndex ||
    (countWords(candidate.text) === 1 && isAsSmall)
  );
};

/** Removes the candidates that repeat the name of `title` in other languages. */
export const removeTranslations = (candidates, title) => {
  let translation = null;
  return candidates.filter((candidate, index) => {
    const isTranslation =
      namesSameCrop(candidate, title) ||
      (translation &&
        continuesTranslation(candidate, translation, candidates[index + 1]));
    translation = isTranslation ? candidate : null;
    return !isTranslation;
  });
};
