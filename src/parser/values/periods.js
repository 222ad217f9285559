import { ALL_MONTHS, expandMonthRange } from '../../utils/months';
import { hasTag, skipTerms } from '../text/terms';
import { readNamedPoint, readNumericPoint } from './timePoints';

const MIN_GRID_MONTH_COUNT = 6;
const MAX_RANGE_COUNT = 12;
const MAX_CHAIN_LENGTH = 5;

const readPoint = (terms, index, options) => {
  if (index >= terms.length) {
    return null;
  }
  return options.isNumeric
    ? readNumericPoint(terms, index)
    : readNamedPoint(terms, index, options);
};

const readFrostEnd = (terms, startIndex, { firstFrostMonth }) => {
  const index = skipTerms(terms, startIndex, term =>
    hasTag(term, ['article', 'firstFrost', 'season']),
  );
  return firstFrostMonth && terms[index]?.tags.frost
    ? { months: [firstFrostMonth], endIndex: index + 1 }
    : null;
};

const readRange = (terms, index, options, depth = 1) => {
  const start = readPoint(terms, index, options);
  const separator = start && terms[start.endIndex];
  const isRange =
    separator?.tags.rangeTo ||
    (separator?.tags.and && terms[index - 1]?.tags.between);
  if (!isRange) {
    return start;
  }
  const endIndex = skipTerms(
    terms,
    start.endIndex + 1,
    ({ tags }) => tags.approximately || tags.rangeTo,
  );
  const end =
    readFrostEnd(terms, endIndex, options) ??
    readPoint(terms, endIndex, options);
  // Half a range, or one that mixes numerals, was misread.
  if (options.isNumeric && end?.isRoman !== start.isRoman) {
    return null;
  }
  if (!end) {
    return start;
  }
  const range = expandMonthRange(start.months.at(-1), end.months[0]);
  // Either end may be a range itself: "de mars-avril à juin-juillet".
  const rest =
    !options.isNumeric &&
    terms[end.endIndex]?.tags.rangeTo &&
    depth < MAX_CHAIN_LENGTH &&
    readRange(terms, endIndex, options, depth + 1);
  return {
    months: [...start.months, ...range, ...(rest || end).months],
    isRange: true,
    isSeason: start.isSeason && end.isSeason,
    endIndex: (rest || end).endIndex,
  };
};

const isListSeparator = ({ text, tags }) =>
  ',/+'.includes(text) || tags.and || tags.or;

const isMonthGrid = (terms, index) =>
  skipTerms(terms, index, term => term.tags.month, MIN_GRID_MONTH_COUNT) ===
  index + MIN_GRID_MONTH_COUNT;

/**
 * Reads the months, seasons and ranges listed from `terms[index]` as
 * `{kind: 'period', months, isRange, isSeason, endIndex}`, or null. With
 * `options.isNumeric` it reads Arabic and Roman month numbers instead of names.
 */
export const readPeriod = (terms, index, options) => {
  if (terms[index].tags.allYear) {
    return {
      kind: 'period',
      months: ALL_MONTHS,
      isRange: true,
      isSeason: true,
      endIndex: index + 1,
    };
  }
  if (isMonthGrid(terms, index)) {
    const endIndex = skipTerms(terms, index, term => term.tags.month, Infinity);
    return { kind: 'grid', endIndex };
  }
  const ranges = [];
  let range = readRange(terms, index, options);
  while (range && ranges.length < MAX_RANGE_COUNT) {
    ranges.push(range);
    const nextIndex = skipTerms(terms, range.endIndex, isListSeparator, 2);
    const next = readRange(terms, nextIndex, options);
    const isSeparated = nextIndex > range.endIndex;
    // A second range after a separator may have a method or activity of its own.
    const isContinued = options.isNumeric
      ? isSeparated
      : !next?.isRange && !range.isRange && next?.isSeason === range.isSeason;
    range = isContinued ? next : null;
  }
  if (ranges.length === 0) {
    return null;
  }
  return {
    kind: 'period',
    months: [...new Set(ranges.flatMap(({ months }) => months))],
    isRange: ranges.length > 1 || Boolean(ranges[0].isRange),
    isSeason: Boolean(ranges[0].isSeason),
    isApproximate: Boolean(ranges[0].isApproximate),
    endIndex: ranges.at(-1).endIndex,
  };
};
