// Numbers that are a value only because of the label before them. A label is the
// list of terms since the previous value.
import { containsTag, hasTag, isUnknownWord, skipTerms } from '../text/terms';
import { readAmount } from './amounts';
import { readCalendarDate } from './dates';
import { convertAmount, readMeasurement } from './measurements';
import { readPeriod } from './periods';

export const DATE_TAGS = ['bestBefore', 'packedFor', 'packed', 'reference'];

const PERIOD_TAGS = [
  'sow',
  'plant',
  'transplant',
  'harvest',
  'indoor',
  'outdoor',
];
const MEASUREMENT_TAGS = [
  'depth',
  'spacing',
  'germinate',
  'temperature',
  'size',
];
const LENGTH_TAGS = [
  'depth',
  'spacing',
  'rowSpacing',
  'plantSpacing',
  'seedSpacing',
];
const LABEL_UNITS = ['mm', 'cm', 'in', 'day', 'week', 'C', 'F', 'degree'];
const DAY_RATHER_THAN_YEAR = /^[01]\d$/;
const CUT_OFF_YEAR = /\b20$/;
const FULL_YEAR = /\b(?:19|20)\d\d\b/;

const isComplete = label =>
  label.length > 0 &&
  (':)'.includes(label.at(-1).text) ||
    hasTag(label.at(-1), [...PERIOD_TAGS, 'germinate']));

// "Days to germinate: 7-10", "Depth (cm): 1" and "Seed count: 50"
const getLabelUnit = label => {
  const isSeedCount =
    label.at(-1).text === ':' && containsTag(label, ['contents']);
  const isUnit = ({ text, tags }, index) =>
    (LABEL_UNITS.includes(tags.unit) ||
      (isSeedCount && tags.unit === 'seed')) &&
    (text !== 'in' || label[index + 1]?.text === ')') &&
    text !== '"';
  return label.findLast(isUnit)?.tags.unit;
};

const canFollowMonthNumber = (term, next) => {
  if (term?.text === '/') {
    return next?.kind === 'word' && !next.tags.unit;
  }
  if (term?.kind === 'word') {
    return (
      hasTag(term, [...PERIOD_TAGS, 'and', 'or', 'size', 'depth']) &&
      !term.tags.postfix
    );
  }
  return (
    !term ||
    (term.kind === 'mark' && !term.tags.unit && !'-%'.includes(term.text))
  );
};

// Month numbers need a sowing or harvest label directly before them.
const readNumericPeriod = (terms, index, label) => {
  if (
    !containsTag(label, PERIOD_TAGS) ||
    containsTag(label, MEASUREMENT_TAGS)
  ) {
    return null;
  }
  const previous = label.at(-1);
  const isRoman = terms[index].kind === 'word';
  const followsLabel =
    isComplete(label) ||
    previous.tags.unit === 'month' ||
    (isRoman && previous.text !== '-' && !isUnknownWord(previous));
  const period = followsLabel && readPeriod(terms, index, { isNumeric: true });
  if (!period || (isRoman && period.isRange)) {
    return period || null;
  }
  const isDistinct =
    period.isRange ||
    (isRoman && terms[index].raw.length > 1) ||
    previous.kind === 'mark';
  return isDistinct &&
    canFollowMonthNumber(terms[period.endIndex], terms[period.endIndex + 1])
    ? period
    : null;
};

/**
 * Reads inches whose mark was lost or misread, as in "Depth: 1/2" and "Spacing: 24°".
 * A bare whole number stays unread, since it may be feet.
 */
export const readLabelledInches = (terms, index, label) => {
  const amount =
    label.at(-1)?.text === ':' &&
    containsTag(label.slice(-2), LENGTH_TAGS) &&
    readAmount(terms, index);
  if (!amount) {
    return null;
  }
  const { low, high, endIndex } = amount;
  const isBareFraction =
    high.unit === null &&
    high.value < 1 &&
    terms[index + 1]?.text === '/' &&
    terms[endIndex]?.kind !== 'word';
  return isBareFraction || high.unit === 'degree'
    ? convertAmount({
        low: { ...low, unit: 'in' },
        high: { ...high, unit: 'in' },
        endIndex,
      })
    : null;
};

/** Reads month numbers, or an amount whose unit is in `label`; else null. */
export const readLabelledNumber = (terms, index, label) => {
  const unit = isComplete(label) && getLabelUnit(label);
  if (!unit) {
    return readNumericPeriod(terms, index, label);
  }
  const value = readMeasurement(terms, index, unit);
  return value && terms[value.endIndex]?.text !== '%' ? value : null;
};

// "May 15" names a day, "8-12" a range, and "12/20" may be a year that was cut off.
const hasShortYear = dateTerms => {
  const lastPart = dateTerms.at(-1).text;
  const isDayOrRange =
    (dateTerms.length === 2 ||
      (dateTerms.length === 3 && dateTerms[1].text === '-')) &&
    DAY_RATHER_THAN_YEAR.test(lastPart);
  return !isDayOrRange && !CUT_OFF_YEAR.test(lastPart);
};

/** Tells whether `term` is a word such as "until" or "before". */
export const isLimitWord = term =>
  term?.kind === 'word' &&
  (term.tags.before || (term.tags.rangeTo && !term.tags.timePreposition));

/**
 * Reads the date after a `label` such as "Sow by", or null. After a mere "until",
 * a date needs a year of four digits.
 */
export const readLabelledDate = (terms, startIndex, label) => {
  const isLabelled = containsTag(label, DATE_TAGS);
  if (!isLabelled && !label.slice(-2).some(isLimitWord)) {
    return null;
  }
  const index = skipTerms(terms, startIndex, term =>
    hasTag(term, ['periodPart', 'article']),
  );
  const date = readCalendarDate(terms, index);
  const dateTerms = terms.slice(index, date?.endIndex ?? index);
  const hasFullYear = dateTerms.some(term => FULL_YEAR.test(term.text));
  return hasFullYear || (date && isLabelled && hasShortYear(dateTerms))
    ? date
    : null;
};
