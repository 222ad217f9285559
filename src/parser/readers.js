// Readers for one spreadsheet cell or form input. Each returns null or [] unless
// it understands the whole text.
import { shiftMonth } from '../utils/months';
import { addLeadingZeros, normalizeCharacters } from './text/normalize';
import { containsTag, hasTag, readTerms } from './text/terms';
import { readCalendarDate } from './values/dates';
import { readMeasurement } from './values/measurements';
import { readPeriod } from './values/periods';

const MAX_TEXT_LENGTH = 200;
const LAST_PERIOD_PART = 3;
const PUNCTUATION = ['.', ':', '(', ')'];
const LIST_SEPARATORS = [',', ';', '/', '|', '+', '\n'];
const PERIOD_FILLERS = [
  'and',
  'or',
  'between',
  'from',
  'onwards',
  'after',
  'timePreposition',
  'approximately',
];
const TIME_OF_DAY = /[T ]\d\d?:\d\d(:[\d.]+)?(Z| [AP]M)?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;

const readCellTerms = text =>
  text.length > MAX_TEXT_LENGTH
    ? []
    : readTerms(addLeadingZeros(normalizeCharacters(text)));

/** Lists the values that `readValue` finds; none when a term is left unread. */
const readAllValues = (terms, readValue, isFiller) => {
  const values = [];
  for (let index = 0; index < terms.length;) {
    const value = readValue(terms, index);
    const term = terms[index];
    if (value) {
      values.push(value);
    } else if (!PUNCTUATION.includes(term.text) && !isFiller(term)) {
      return [];
    }
    index = value?.endIndex ?? index + 1;
  }
  return values;
};

const readOnlyMeasurement = (terms, kind, defaultUnit, fillerTags) => {
  const values = readAllValues(
    terms,
    (_, index) => readMeasurement(terms, index, defaultUnit),
    term => hasTag(term, ['approximately', 'between', ...fillerTags]),
  );
  return values.length === 1 && values[0].kind === kind ? values[0] : null;
};

const readAnyPeriod = (terms, index) => {
  const period =
    readPeriod(terms, index, {}) ??
    readPeriod(terms, index, { isNumeric: true });
  // In a cell, a run of month names is a list and no grid.
  return period?.kind === 'grid'
    ? { months: [terms[index].tags.month], endIndex: index + 1 }
    : period;
};

// Dutch "binnen" means "within" only before a duration.
const isPeriodFiller = term =>
  LIST_SEPARATORS.includes(term.text) ||
  (hasTag(term, PERIOD_FILLERS) && !term.tags.indoor);

/** Reads months: `Mar-Jun`, `3,4,5`, `III-V`, `mrt t/m mei` or `spring` (northern). */
export const readMonths = text => {
  const terms = readCellTerms(text);
  const periods = readAllValues(terms, readAnyPeriod, isPeriodFiller);
  const months = [...new Set(periods.flatMap(period => period.months))];
  return months.length === 1 && containsTag(terms, ['from', 'onwards', 'after'])
    ? [months[0], shiftMonth(months[0], 1)]
    : months;
};

/** Reads `indoor` or `outdoor`; null when `text` names both or neither. */
export const readSowingMethod = text => {
  const terms = readCellTerms(text.replace(/_/g, ' '));
  const isOutdoor = containsTag(terms, ['outdoor']);
  // A crop that is grown as a transplant or in modules is sown under cover.
  const isIndoor =
    containsTag(terms, ['indoor']) ||
    (!isOutdoor && containsTag(terms, ['transplant', 'container']));
  if (isIndoor === isOutdoor || containsTag(terms, ['negation'])) {
    return null;
  }
  return isIndoor ? 'indoor' : 'outdoor';
};

/** Reads a length in millimetres; a range gives its midpoint. */
export const readLengthMm = (text, defaultUnit) => {
  const length = readOnlyMeasurement(
    readCellTerms(text),
    'length',
    defaultUnit,
    ['depth', 'spacing'],
  );
  return length && !length.crossLengthMm ? length.lengthMm : null;
};

/** Reads `{minC, maxC}`. One value fills both; "at least" leaves `maxC` null. */
export const readTemperatureRange = (text, defaultUnit) => {
  const terms = readCellTerms(text);
  const minimumTags = ['minimum', 'from'];
  const temperature = readOnlyMeasurement(terms, 'temperature', defaultUnit, [
    ...minimumTags,
    'maximum',
  ]);
  if (!temperature) {
    return null;
  }
  const { minC, maxC } = temperature;
  return {
    minC: minC === maxC && containsTag(terms, ['maximum']) ? null : minC,
    maxC: minC === maxC && containsTag(terms, minimumTags) ? null : maxC,
  };
};

/** Reads a number of days; a range gives its upper bound. */
export const readDayCount = text =>
  readOnlyMeasurement(readCellTerms(text), 'duration', 'day', [])?.maxDays ??
  null;

/**
 * Reads `{date}`; a year or month alone gives its last day. Without `order`
 * ('dayFirst' or 'monthFirst'), 03/04/2028 gives `{isAmbiguous: true}`.
 */
export const readDate = (text, { order } = {}) => {
  const dates = readAllValues(
    readCellTerms(
      text.replace(TIME_OF_DAY, '').replace(COMPACT_DATE, '$1-$2-$3'),
    ),
    readCalendarDate,
    term =>
      term.text === ',' ||
      term.tags.periodPart === LAST_PERIOD_PART ||
      hasTag(term, ['bestBefore', 'article', 'weekday']),
  );
  if (dates.length !== 1) {
    return null;
  }
  const [readings] = dates;
  return order || readings.dayFirst === readings.monthFirst
    ? { date: readings[order ?? 'dayFirst'] }
    : { isAmbiguous: true };
};
