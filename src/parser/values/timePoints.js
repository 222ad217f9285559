import { expandMonthRange, shiftMonth } from '../../utils/months';
import { hasTag, skipTerms } from '../text/terms';

const ROMAN_MONTHS = 'I II III IV V VI VII VIII IX X XI XII'.split(' ');
const MONTH_NUMBER_LIST = /^(0?[1-9]|1[0-2])(,(0?[1-9]|1[0-2]))?$/;
const DAY_OF_MONTH = /^(0?[1-9]|[12]\d|3[01])$/;
const DAY_AND_MONTH = /^[0-3]?\d\.(0?[1-9]|1[0-2])$/;
const ORDINAL_SUFFIXES = ['st', 'nd', 'rd', 'th', 'er', 'e'];
const MAX_PREFIX_LENGTH = 5;
const MONTHS_PER_SEASON = 3;
const ICE_SAINTS_MONTH = 5;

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

/** Reads one month number: "3", "3.", "III", "3,4" or the German "15.3.". */
export const readNumericPoint = (terms, index) => {
  const { kind, text } = terms[index];
  const hasDot = terms[index + 1]?.text === '.';
  const dayAndMonth = hasDot && DAY_AND_MONTH.exec(text);
  if (dayAndMonth) {
    return {
      months: [Number(dayAndMonth[1])],
      isRoman: false,
      endIndex: index + 2,
    };
  }
  const months = MONTH_NUMBER_LIST.test(text)
    ? text.split(',').map(Number)
    : [readRomanMonth(terms, index)];
  const isOrdinal = hasDot && terms[index + 2]?.tags.rangeTo;
  return months[0]
    ? {
        months,
        isRoman: kind === 'word',
        endIndex: index + (isOrdinal ? 2 : 1),
      }
    : null;
};

const skipDayOfMonth = (terms, index) =>
  DAY_OF_MONTH.test(terms[index]?.text)
    ? skipTerms(
        terms,
        index + 1,
        term => ORDINAL_SUFFIXES.includes(term.text),
        1,
      )
    : index;

// "15 mars", "15. März" or a spreadsheet's "15-Mar"
const skipLeadingDay = (terms, startIndex) => {
  const index = skipDayOfMonth(terms, startIndex);
  const [mark, next] = terms.slice(index, index + 2);
  const isJoined =
    mark?.text === '.' || (mark?.text === '-' && mark.end === next?.start);
  return index > startIndex && isJoined ? index + 1 : index;
};

// A number after a month is its day, unless it starts an amount: "in May 2-3 cm deep".
const skipTrailingDay = (terms, startIndex) => {
  const index = skipDayOfMonth(terms, startIndex);
  const [next, afterNext] = terms.slice(index, index + 2);
  const isDay =
    !next ||
    ',;.)'.includes(next.text) ||
    (next.tags.rangeTo && afterNext?.tags.month);
  return isDay ? index : startIndex;
};

// English "may" is a verb before another word, unless a preposition leads to it.
const isModalVerb = (terms, index) => {
  const [previous, term, next] = [
    terms[index - 1],
    terms[index],
    terms[index + 1],
  ];
  const followsPreposition =
    previous &&
    hasTag(previous, [
      'timePreposition',
      'rangeTo',
      'periodPart',
      'from',
      'or',
      'and',
      'article',
    ]);
  return (
    term.text === 'may' &&
    term.raw !== 'May' &&
    next?.kind === 'word' &&
    !hasTag(next, ['rangeTo', 'and', 'or', 'onwards', 'indoor', 'outdoor']) &&
    !followsPreposition
  );
};

/** Reads the qualifiers before a month or season: "the end of", "early to mid-". */
const readPeriodParts = (terms, startIndex) => {
  const isPrefix = ({ tags }) =>
    !tags.season && (tags.periodPart || tags.article);
  let endIndex = skipTerms(terms, startIndex, isPrefix, MAX_PREFIX_LENGTH);
  if (terms[endIndex - 1]?.tags.periodPart && endIndex > startIndex) {
    endIndex = skipTerms(
      terms,
      endIndex,
      term => term.tags.rangeTo || isPrefix(term),
    );
  }
  const parts = terms
    .slice(startIndex, endIndex)
    .map(term => term.tags.periodPart)
    .filter(Boolean);
  return { parts, endIndex };
};

const getSeasonMonths = (season, [firstPart = 1, lastPart], isSouthern) => {
  const monthBefore = season * MONTHS_PER_SEASON - 1 + (isSouthern ? 6 : 0);
  return expandMonthRange(
    shiftMonth(monthBefore, Math.min(firstPart, lastPart)),
    shiftMonth(monthBefore, lastPart),
  );
};

/** Reads one month or season with its qualifiers: "the end of May", "15 mars". */
export const readNamedPoint = (terms, startIndex, { isSouthern }) => {
  const { parts, endIndex } = readPeriodParts(terms, startIndex);
  const index = skipLeadingDay(terms, endIndex);
  const tags = terms[index]?.tags ?? {};
  if (tags.season && index === endIndex) {
    const seasonParts = tags.periodPart ? [tags.periodPart] : parts;
    const bounds = [seasonParts[0], seasonParts.at(-1) ?? MONTHS_PER_SEASON];
    return {
      months: getSeasonMonths(tags.season, bounds, isSouthern),
      isSeason: true,
      endIndex: index + 1,
    };
  }
  if (tags.iceSaints) {
    return {
      months: [ICE_SAINTS_MONTH],
      isApproximate: true,
      endIndex: index + 1,
    };
  }
  return tags.month && !isModalVerb(terms, index)
    ? { months: [tags.month], endIndex: skipTrailingDay(terms, index + 1) }
    : null;
};
