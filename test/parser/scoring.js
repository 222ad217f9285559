import { parsePacket } from '../../src/parser';
import { hasSameMonths } from '../../src/utils/months';
import { foldText } from '../../src/utils/text';

// The dates that the labels of the fixtures assume.
export const FROST_DATES = { lastFrostDate: '04-15', firstFrostDate: '10-15' };

const OPTIONAL_FIELDS = ['brand', 'quantityNote'];

const isEmpty = value => value === null || value.length === 0;

const isSameValue = (field, actual, expected) => {
  if (isEmpty(actual) || isEmpty(expected)) {
    return isEmpty(actual) && isEmpty(expected);
  }
  if (Array.isArray(expected)) {
    return hasSameMonths(actual, expected);
  }
  if (typeof expected === 'string') {
    return foldText(actual) === foldText(expected);
  }
  const tolerance =
    (field.endsWith('Mm') && 1) || (field.endsWith('C') && 0.5) || 0;
  return Math.abs(actual - expected) <= tolerance;
};

/** Parses a labelled packet and compares each of its fields. */
export const comparePacket = ({ frontLines, backLines, expected }) => {
  const fields = parsePacket({ frontLines, backLines, ...FROST_DATES });
  return Object.keys(expected).map(field => ({
    field,
    actual: fields[field],
    expected: expected[field],
    isCorrect: isSameValue(field, fields[field], expected[field]),
  }));
};

const getPercent = (items, predicate) =>
  (100 * items.filter(predicate).length) / items.length;

export const getAccuracy = comparisons =>
  getPercent(comparisons, ({ isCorrect }) => isCorrect);

/** Scores the results of `comparePacket`, in percent. */
export const getScores = packetComparisons => {
  const comparisons = packetComparisons.flat();
  return {
    recall: getAccuracy(
      comparisons.filter(({ expected }) => !isEmpty(expected)),
    ),
    precision: getAccuracy(
      comparisons.filter(({ actual }) => !isEmpty(actual)),
    ),
    noEditRate: getPercent(packetComparisons, packet =>
      packet.every(
        ({ field, isCorrect }) => isCorrect || OPTIONAL_FIELDS.includes(field),
      ),
    ),
  };
};
