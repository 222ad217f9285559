import { ALL_MONTHS, expandMonthRange, shiftMonth } from '../../utils/months';
import { hasTag, isUnknownWord, skipTerms } from '../text/terms';

const ROMAN_MONTHS = 'I II III IV V VI VII VIII IX X XI XII'.split(' ');
const MONTH_NUMBER_LIST = /^(0?[1-9]|1[0-2])(,(0?[1-9]|1[0-2]))?$/;
const DAY_OF_MONTH = /^(0?[1-9]|[12]\d|3[01])$/;
const DAY_AND_MONTH = /^[0-3]?\d\.(0?[1-9]|1[0-2])$/;
const ORDINAL_SUFFIXES = ['.', 'st', 'nd', 'rd', 'th', 'er', 'e'];
const MIN_GRID_MONTH_COUNT = 6;
const MAX_RANGE_COUNT = 12;
const MAX_CHAIN_LENGTH = 5;
const ICE_SAINTS_MONTH = 5;
const MONTHS_PER_SEASON = 3;

const readRomanMonth = (terms, index) => {
  const { raw } = terms[index];
  const isInRange = [terms[index - 1], terms[index + 1]].some(
    term => term?.text === '-',
  );
  // Recognition merges strokes into letters, which only a range tells from a word.
  const numeral = isInRange
    ? raw.replace(/[lT]/g, 'I').replace(/[HUN]/g, 'II')
    : raw;
  return ROMAN_MONTHS.indexOf(numeral.toUpperCase()) + 1;
};

const readNumericPoint = (terms, index) => {
  const term = terms[index];
  const dayAndMonth = DAY_AND_MONTH.exec(term.text);
  if (dayAndMonth && terms[index + 1]?.text === '.') {
    return {
      months: [Number(dayAndMonth[1])],
      isRoman: false,
      endIndex: index + 2,
    };
  }
  const months = MONTH_NUMBER_LIST.test(term.text)
    ? term.text.split(',').map(Number)
    : [readRomanMonth(terms, index)];
  const endIndex = index + (terms[index + 1]?.text === '.' ? 2 : 1);
  const isRange = terms[endIndex]?.tags.rangeTo;
  return months[0]
    ? {
        months,
        isRoman: term.kind === 'word',
        endIndex: isRange ? endIndex : index + 1,
      }
    : null;
};

const skipDayOfMonth = (terms, index) =>
  DAY_OF_MONTH.test(terms[index]?.text) && !terms[index + 1]?.tags.unit
    ? skipTerms(
        terms,
        index + 1,
        term => ORDINAL_SUFFIXES.includes(term.text),
        1,
      )
    : index;

// English "may" is a verb between a subject and another word.
const isModalVerb = (terms, index) => {
  const [previous, next] = [terms[index - 1], terms[index + 1]];
  return (
    terms[index].text === 'may' &&
    terms[index].raw !== 'May' &&
    next?.kind === 'word' &&
    !hasTag(next, ['rangeTo', 'and', 'or', 'onwards', 'indoor', 'outdoor']) &&
    (!previous ||
      isUnknownWord(previous) ||
      !hasTag(previous, [
        'timePreposition',
        'rangeTo',
        'periodPart',
        'from',
        'or',
        'and',
        'article',
      ]))
  );
};

const getSeasonMonths = (season, part, isSouthern) => {
  const firstMonth = shiftMonth(season * MONTHS_PER_SEASON, isSouthern ? 6 : 0);
  return part
    ? [shiftMonth(firstMonth, part - 1)]
    : expandMonthRange(firstMonth, shiftMonth(firstMonth, 2));
};

const isPointPrefix = ({ tags }) =>
  !tags.season && (tags.periodPart || tags.article);

/** Reads one month or season with its qualifiers: "the end of May", "15 mars". */
const readNamedPoint = (terms, startIndex, { isSouthern }) => {
  let index = skipTerms(terms, startIndex, isPointPrefix, 5);
  const parts = terms
    .slice(startIndex, index)
    .map(term => term.tags.periodPart)
    .filter(Boolean);
  // "mid-March", and "early to mid spring" with a second qualifier.
  if (parts.length > 0 && terms[index]?.tags.rangeTo) {
    const secondPart = terms[index + 1]?.tags.periodPart;
    if (secondPart && !terms[index + 1].tags.season) {
      parts.push(secondPart);
      index += 1;
    }
    index += terms[index + 1]?.text === '-' ? 2 : 1;
  }
  index = skipDayOfMonth(terms, index);
  const tags = terms[index]?.tags ?? {};
  if (tags.season) {
    const [first, last = first] = tags.periodPart ? [tags.periodPart] : parts;
    const months = expandMonthRange(
      getSeasonMonths(tags.season, first, isSouthern)[0],
      getSeasonMonths(tags.season, last, isSouthern).pop(),
    );
    return { months, isSeason: true, endIndex: index + 1 };
  }
  if (tags.iceSaints) {
    return {
      months: [ICE_SAINTS_MONTH],
      isApproximate: true,
      endIndex: index + 1,
    };
  }
  if (!tags.month || isModalVerb(terms, index)) {
    return null;
  }
  const dayEndIndex = skipDayOfMonth(terms, index + 1);
  const hasDay =
    terms[dayEndIndex]?.tags.rangeTo && readsMonthNext(terms, dayEndIndex);
  return { months: [tags.month], endIndex: hasDay ? dayEndIndex : index + 1 };
};

const readsMonthNext = (terms, index) => Boolean(terms[index + 1]?.tags.month);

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
