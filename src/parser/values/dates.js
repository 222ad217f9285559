import {
  buildDate,
  getDaysInMonth,
  getLastDateOfMonth,
} from '../../utils/dates';

const MIN_YEAR = 1900;
const MAX_YEAR = 2200;
const MAX_PART_COUNT = 3;
const SEPARATORS = ['/', '-', '.', ',', "'"];
const ORDINAL_SUFFIXES = ['st', 'nd', 'rd', 'th', 'er'];

const toParts = term =>
  term.tags.month
    ? [{ value: term.tags.month, isMonthName: true }]
    : term.text
        .split(/[.,]/)
        .map(digits => ({ value: Number(digits), digitCount: digits.length }));

const isPart = term => term?.kind === 'number' || Boolean(term?.tags.month);

/** Lists the readings of the terms from `startIndex` as date parts, longest first. */
const listPartSequences = (terms, startIndex) => {
  const sequences = [];
  let parts = [];
  let index = startIndex;
  while (isPart(terms[index]) && parts.length < MAX_PART_COUNT) {
    parts = [...parts, ...toParts(terms[index])];
    index += 1;
    sequences.unshift({ parts, endIndex: index });
    const isSeparated = [...SEPARATORS, ...ORDINAL_SUFFIXES].includes(
      terms[index]?.text,
    );
    // A space alone continues only a date that lacks its year.
    if (!isSeparated && parts.at(-1).digitCount === 4) {
      break;
    }
    index += isSeparated ? 1 : 0;
  }
  return sequences;
};

const toYear = ({ value, digitCount }) => {
  const year = digitCount === 2 ? 2000 + value : value;
  return year >= MIN_YEAR && year <= MAX_YEAR ? year : null;
};

const toDate = (yearPart, monthPart, dayPart) => {
  const year = toYear(yearPart);
  const month = monthPart?.value ?? 12;
  if (!year || month < 1 || month > 12) {
    return null;
  }
  if (!dayPart) {
    return getLastDateOfMonth(year, month);
  }
  const isValidDay =
    !dayPart.isMonthName &&
    dayPart.value >= 1 &&
    dayPart.value <= getDaysInMonth(year, month);
  return isValidDay ? buildDate(year, month, dayPart.value) : null;
};

const interpretParts = ([first, second, third, excess]) => {
  if (excess) {
    return {};
  }
  if (first.digitCount === 4) {
    // "2027/2028" and "2027/28" name a season, which ends in the later year.
    const isSeason = second && !third && toYear(second) === first.value + 1;
    return {
      dayFirst: isSeason ? toDate(second) : toDate(first, second, third),
    };
  }
  if (!third) {
    return { dayFirst: second && toDate(second, first) };
  }
  return {
    dayFirst: toDate(third, second, first),
    monthFirst: toDate(third, first, second),
  };
};

/**
 * Reads the date at `terms[index]` as `{kind: 'date', dayFirst, monthFirst,
 * endIndex}`, or null. The two `YYYY-MM-DD` readings differ only for a date such
 * as 03/04/2028. A year or month alone gives its last day.
 */
export const readCalendarDate = (terms, index) => {
  for (const { parts, endIndex } of listPartSequences(terms, index)) {
    const { dayFirst, monthFirst } = interpretParts(parts);
    if (dayFirst || monthFirst) {
      return {
        kind: 'date',
        dayFirst: dayFirst || monthFirst,
        monthFirst: monthFirst || dayFirst,
        endIndex,
      };
    }
  }
  return null;
};
