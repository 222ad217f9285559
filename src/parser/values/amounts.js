import { containsTag, hasTag, skipTerms } from '../text/terms';
import { isCapitalized } from '../text/tokenize';

const FRACTION_DENOMINATORS = [2, 3, 4, 8, 16, 32];
// "a" is "à" in a text that is too short to reveal its language.
const RANGE_TEXTS = ['/', '~', 'a'];
const THOUSANDS = /^[1-9]\d?[.,]\d{3}$/;
const SPACED_THOUSANDS = /^(\d\d? 000|1 \d00)$/;
const LENGTH_FOLLOWERS = [
  'depth',
  'spacing',
  'rowSpacing',
  'plantSpacing',
  'eachWay',
  'size',
];
const INCH_FOLLOWERS = [...LENGTH_FOLLOWERS, 'rangeTo', 'and', 'or', 'row'];

const NOUN_PHRASE_TAGS = ['article', 'every', 'container', 'month', 'season'];
const MAX_INCH_COUNT = 100;

const toNumber = ({ text }) =>
  Number(
    THOUSANDS.test(text) ? text.replace(/\D/, '') : text.replace(',', '.'),
  );

// "in" is a unit in "2 in apart" and a preposition in "2 in each pot".
const isInchAbbreviation = (terms, index) => {
  const next = terms[index + 1];
  return (
    terms[index - 1].kind === 'number' &&
    (terms[index - 1].end === terms[index].start ||
      terms[index - 2]?.text === '/' ||
      !next ||
      next.kind === 'mark' ||
      next.start - terms[index].end > 1 ||
      (isCapitalized(next.raw) &&
        !hasTag(next, NOUN_PHRASE_TAGS) &&
        toNumber(terms[index - 1]) < MAX_INCH_COUNT) ||
      ['x', 'of', 'in'].includes(next.text) ||
      hasTag(next, INCH_FOLLOWERS))
  );
};

// Recognition turns an inch mark into a degree sign or a foot mark.
const isMisreadInchMark = ({ text }, next) =>
  (text === '°' && hasTag(next, LENGTH_FOLLOWERS)) ||
  (text === "'" && next.tags.depth && next.tags.postfix);

/** Reads the unit at `terms[startIndex]`, also after a hyphen as in "3-inch". */
const readUnit = (terms, startIndex) => {
  const index = startIndex + (terms[startIndex]?.text === '-' ? 1 : 0);
  const term = terms[index];
  if (term && terms[index + 1] && isMisreadInchMark(term, terms[index + 1])) {
    return { unit: 'in', endIndex: index + 1 };
  }
  const isUnit =
    term?.tags.unit && (term.text !== 'in' || isInchAbbreviation(terms, index));
  return isUnit ? { unit: term.tags.unit, endIndex: index + 1 } : null;
};

// A slash also writes a range ("8/10 jours", "2/3 cm") or a date ("12/28").
const readFraction = (terms, index) => {
  const [top, slash, bottom, next] = terms.slice(index, index + 4);
  if (
    top?.kind !== 'number' ||
    slash?.text !== '/' ||
    bottom?.kind !== 'number'
  ) {
    return null;
  }
  const denominator = toNumber(bottom);
  const unit = next?.tags.unit;
  const isImperial = unit === 'in' || unit === 'ft';
  // "11/2 inch" is "1 1/2 inch" without its space.
  const whole =
    isImperial && denominator < 10 ? Math.floor(toNumber(top) / 10) : 0;
  const numerator = toNumber(top) - whole * 10;
  const isFraction =
    FRACTION_DENOMINATORS.includes(denominator) &&
    numerator < denominator &&
    (!unit || isImperial || (numerator === 1 && unit.endsWith('m')));
  return isFraction
    ? { value: whole + numerator / denominator, endIndex: index + 3 }
    : null;
};

const readNumber = (terms, index) => {
  const term = terms[index];
  if (term?.kind !== 'number') {
    return term?.tags.number
      ? { value: term.tags.number, endIndex: index + 1, isWord: true }
      : null;
  }
  if (SPACED_THOUSANDS.test(`${term.text} ${terms[index + 1]?.text}`)) {
    return {
      value: Number(term.text + terms[index + 1].text),
      endIndex: index + 2,
    };
  }
  const fraction = readFraction(terms, index);
  if (fraction) {
    return fraction;
  }
  const partIndex = index + (terms[index + 1]?.text === '-' ? 2 : 1);
  const part = /^[1-9]$/.test(term.text) && readFraction(terms, partIndex);
  return part && part.value < 1
    ? { value: toNumber(term) + part.value, endIndex: part.endIndex }
    : { value: toNumber(term), endIndex: index + 1 };
};

const readBound = (terms, index) => {
  const number = readNumber(terms, index);
  return (
    number && { unit: null, ...number, ...readUnit(terms, number.endIndex) }
  );
};

const UNIT_FAMILIES = [
  ['mm', 'cm', 'm'],
  ['in', 'ft'],
  ['C', 'degree'],
  ['F', 'degree'],
  ['day', 'week'],
];

const canFormRange = (low, high, separator) => {
  if (low.unit === null || low.unit === high.unit) {
    return low.value < high.value && !(low.unit && separator.text === '/');
  }
  return (
    separator.tags.rangeTo &&
    UNIT_FAMILIES.some(
      family => family.includes(low.unit) && family.includes(high.unit),
    )
  );
};

const isRangeSeparator = (term, low, precedingTerms) =>
  term.tags.rangeTo ||
  RANGE_TEXTS.includes(term.text) ||
  (term.tags.or && low.unit === null) ||
  (term.tags.and && containsTag(precedingTerms, ['between']));

/**
 * Reads a number or a range at `terms[index]` as `{low, high, endIndex}`, or null.
 * Each bound is `{value, unit}`; `unit` is null when none is printed.
 */
export const readAmount = (terms, index) => {
  const low = readBound(terms, index);
  if (!low) {
    return null;
  }
  const separator = terms[low.endIndex];
  // "a week or two"
  if (
    low.isWord &&
    low.unit &&
    separator?.tags.or &&
    terms[low.endIndex + 1]?.tags.number === 2
  ) {
    return { low, high: { ...low, value: 2 }, endIndex: low.endIndex + 2 };
  }
  const high =
    separator &&
    isRangeSeparator(
      separator,
      low,
      terms.slice(Math.max(index - 2, 0), index),
    ) &&
    readBound(
      terms,
      skipTerms(terms, low.endIndex + 1, term => term.tags.maximum),
    );
  if (high && canFormRange(low, high, separator)) {
    const unit = low.unit === 'degree' ? high.unit : (low.unit ?? high.unit);
    return { low: { ...low, unit }, high, endIndex: high.endIndex };
  }
  return { low, high: low, endIndex: low.endIndex };
};
