import { getLastDateOfMonth, getYear } from '../../utils/dates';
import { pickBest } from '../ranking';
import { listValues } from '../sentences';
import { containsTag, hasTag, isUnknownWord } from '../text/terms';
import { isUpperCase } from '../text/tokenize';
import { DATE_TAGS, isLimitWord } from '../values/labelledValues';

const MIN_YEAR = 1980;
const MAX_YEAR = 2060;
const MAX_LABEL_DISTANCE = 4;
const FEW_SEEDS = /^[1-3](?![\d.,]| \d)/;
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

// Whatever the rest of its label, "until 12/2028" ends the seed's life.
const getDateRole = earlierItems => {
  const label = earlierItems.findLast(
    item => hasTag(item, DATE_TAGS) || isLimitWord(item),
  );
  return label && (DATE_TAGS.find(tag => label.tags[tag]) ?? 'bestBefore');
};

/** Extracts `bestBefore` and `packedYear`. */
export const extractDates = sentences => {
  // A packet in inches or Fahrenheit is American, and writes the month first.
  const isMonthFirst = sentences.some(({ items }) =>
    items.some(item => item.unit === 'in' || item.unit === 'F'),
  );
  const dates = listValues(sentences, 'date')
    .map(({ value, sentence: { items } }) => ({
      date: isMonthFirst ? value.monthFirst : value.dayFirst,
      role: getDateRole(items.slice(0, items.indexOf(value))),
    }))
    .filter(
      ({ date }) => getYear(date) >= MIN_YEAR && getYear(date) <= MAX_YEAR,
    );
  const findDate = role => dates.find(date => date.role === role)?.date;
  const seasonDate = findDate('packedFor');
  // A season does not stand in for a printed date that could not be read.
  const hasDateLabel = sentences.some(({ items }) =>
    containsTag(items, ['bestBefore']),
  );
  const packedDate = seasonDate ?? findDate('packed');
  return {
    bestBefore:
      findDate('bestBefore') ??
      (seasonDate && !hasDateLabel
        ? getLastDateOfMonth(getYear(seasonDate), 12)
        : null),
    packedYear: packedDate ? getYear(packedDate) : null,
  };
};

// "5 seeds per pot", "800 seeds/g"
const isRate = ({ value, sentence: { items } }) => {
  const index = items.indexOf(value);
  const [previous, next, afterNext] = [
    items[index - 1],
    items[index + 1],
    items[index + 2],
  ];
  return (
    previous?.tags.per ||
    next?.tags.per ||
    (next?.text === '/' && afterNext?.tags.unit)
  );
};

// "Sow 3 seeds", "juicy slicers of 300 g", "10-12 oz fruits"
const isInProse = ({ value, clause, index }) =>
  containsTag(clause, INSTRUCTION_TAGS) ||
  (value.unit === 'seed'
    ? FEW_SEEDS.test(value.raw)
    : value.raw.includes('-') ||
      (index > 0 && clause.filter(isUnknownWord).length > 1));

const toQuantityCandidate = mention => {
  const { value, clause, index } = mention;
  const isLabelled = containsTag(
    clause.slice(Math.max(index - MAX_LABEL_DISTANCE, 0), index + 2),
    ['contents'],
  );
  const text =
    value.unit === 'weight' && isUpperCase(value.raw)
      ? value.raw.toLowerCase()
      : value.raw;
  const isNumeral =
    value.firstTerm.kind === 'number' && value.firstTerm.text !== '0';
  return isNumeral && !isRate(mention) && (isLabelled || !isInProse(mention))
    ? { text, rank: isLabelled ? 1 : 0 }
    : null;
};

/** Extracts the packet's contents as printed, or null. */
export const extractQuantity = sentences =>
  pickBest(listValues(sentences, 'quantity').map(toQuantityCandidate))?.text ??
  null;
