import { getMedian } from '../layout/geometry';
import { pickBest } from '../ranking';
import { containsTag } from '../text/terms';
import { hasBrandMark } from './brand';
import { isPlainPhrase } from './candidates';
import { countWords } from './phrases';

// When the Latin name is in the catalogue, the common name would have been found, so
// the largest line is more likely the variety of a title that was not recognized.
const MIN_SIZE_RATIO = { unknownCrop: 1.55, knownCrop: 2.3 };
const MAX_NAME_WORD_COUNT = 4;
const QUOTED_VARIETY = / ["'].*| F1$/;
const QUOTE_OR_DIGIT = /^["']|\d/;

const getName = ({ text }) => text.replace(QUOTED_VARIETY, '');

const isPossibleName = candidate =>
  !candidate.isFiller &&
  !candidate.isCompany &&
  countWords(getName(candidate)) <= MAX_NAME_WORD_COUNT &&
  !hasBrandMark(candidate) &&
  !QUOTE_OR_DIGIT.test(getName(candidate)) &&
  !containsTag(candidate.terms, ['descriptor']);

export const findLargest = candidates =>
  pickBest(
    candidates.map(candidate => ({ candidate, rank: candidate.fontSize })),
  )?.candidate;

const findBySize = (candidates, lines, isCropKnown) => {
  const largest = findLargest(candidates.filter(isPossibleName));
  const otherSize = getMedian(
    lines.map(line => line.fontSize).filter(size => size < largest?.fontSize),
  );
  const mayBeVariety = isCropKnown && !largest?.latinCrops;
  const minRatio = MIN_SIZE_RATIO[mayBeVariety ? 'knownCrop' : 'unknownCrop'];
  return lines.length === 1 || largest?.fontSize >= otherSize * minRatio
    ? largest
    : null;
};

// Brand, name and variety come in this order before a Latin name or a quoted variety.
const findByPosition = candidates => {
  const markerIndex = candidates.findIndex(
    ({ latinCrops, quotedText }) => latinCrops || quotedText,
  );
  const names = candidates
    .slice(0, markerIndex + 1)
    .filter(isPlainPhrase)
    .filter(isPossibleName);
  return names.length > 2 ? names.at(-2) : names.at(-1);
};

/**
 * Finds the title of a crop that the catalogue lacks, or null: the line that is much
 * larger than the others, or without sizes the one in the usual position.
 */
export const findUnknownTitle = (candidates, lines, isCropKnown) => {
  const candidate = lines[0]?.fontSize
    ? findBySize(candidates, lines, isCropKnown)
    : !isCropKnown && findByPosition(candidates);
  return candidate
    ? {
        candidate,
        name: getName(candidate),
        leadingText: '',
        trailingText: '',
        crop: null,
      }
    : null;
};
