import { getLastDateOfMonth, getYear } from '../../utils/dates';
import { pickBest } from '../ranking';
import { listValues } from '../sentences';
import { containsTag, hasTag, isUnknownWord } from '../text/terms';
import { DATE_TAGS } from '../values/labelledValues';

const MIN_YEAR = 1980;
const MAX_YEAR = 2060;
const MIN_UNLABELLED_SEED_COUNT = 4;
const INSTRUCTION_TAGS = [
  'sow',
  'plant',
  'harvest',
  'depth',
  'spacing',
  'container',
  'size',
  'row',
];

/** Extracts `bestBefore` and `packedYear`. */
export const extractDates = sentences => {
  // A packet in inches or Fahrenheit is American, and writes the month first.
  const isMonthFirst = sentences.some(({ items }) =>
    items.some(item => item.unit === 'in' || item.unit === 'F'),
  );
  const dates = listValues(sentences, 'date')
    .map(({ value, sentence: { items } }) => ({
      date: isMonthFirst ? value.monthFirst : value.dayFirst,
      label: items
        .slice(0, items.indexOf(value))
        .findLast(item => hasTag(item, DATE_TAGS)),
    }))
    .filter(
      ({ date }) => getYear(date) >= MIN_YEAR && getYear(date) <= MAX_YEAR,
    );
  const findDate = tag => dates.find(({ label }) => label?.tags[tag])?.date;
  const seasonDate = findDate('packedFor');
  const hasUnreadDate = sentences.some(({ items }) =>
    containsTag(items, ['bestBefore']),
  );
  const packedDate = seasonDate ?? findDate('packed');
  return {
    bestBefore:
      findDate('bestBefore') ??
      (seasonDate && !hasUnreadDate
        ? getLastDateOfMonth(getYear(seasonDate), 12)
        : null),
    packedYear: packedDate ? getYear(packedDate) : null,
  };
};

const toQuantityCandidate = ({ value, index, clause, sentence }) => {
  const [previous, next] = [clause[index - 1], clause[index + 1]];
  const isLabelled = containsTag(
    clause.slice(Math.max(index - 4, 0), index + 2),
    ['contents'],
  );
  const [slash, denominator] = sentence.items.slice(
    sentence.items.indexOf(value) + 1,
  );
  const isRate =
    next?.tags.per ||
    (slash?.text === '/' && denominator?.tags.unit) ||
    previous?.tags.per;
  if (
    isRate ||
    value.firstTerm.kind !== 'number' ||
    value.firstTerm.text === '0'
  ) {
    return null;
  }
  const isInProse =
    containsTag(clause, INSTRUCTION_TAGS) ||
    (value.unit === 'weight' &&
      index > 0 &&
      clause.filter(isUnknownWord).length > 1 &&
      clause.length > 4) ||
    (value.unit === 'weight' && value.raw.includes('-'));
  const isTooFew =
    value.unit === 'seed' &&
    parseInt(value.raw.replace(/[.,]/, ''), 10) < MIN_UNLABELLED_SEED_COUNT;
  return isLabelled || !(isInProse || isTooFew)
    ? { text: value.raw, rank: isLabelled ? 1 : 0 }
    : null;
};

/** Extracts the packet's contents as printed, or null. */
export const extractQuantity = sentences =>
  pickBest(listValues(sentences, 'quantity').map(toQuantityCandidate))?.text ??
  null;
