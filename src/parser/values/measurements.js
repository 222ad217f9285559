import {
  MILLIMETRES_PER_UNIT,
  roundTo,
  toCelsius,
  toMillimetres,
} from '../../utils/units';
import { skipTerms } from '../text/terms';
import { readAmount } from './amounts';

const DAYS_PER_UNIT = { day: 1, week: 7, fortnight: 14, month: 30 };
const CROSS_SEPARATORS = ['x', '*', 'by', '/'];
const METRIC_UNITS = ['mm', 'cm', 'm', 'C'];
const TEMPERATURE_UNITS = ['C', 'F', 'degree'];
// No seed germinates above this in Celsius, or below it in Fahrenheit.
const MAX_BARE_CELSIUS = 39;

const MAX_MISREAD_TERM_COUNT = 6;

const isMetric = ({ unit }) => METRIC_UNITS.includes(unit);

const toLength = ({ low, high }) => {
  const [lowMm, highMm] = [low, high].map(
    ({ value, unit }) => value * MILLIMETRES_PER_UNIT[unit],
  );
  return {
    kind: 'length',
    lengthMm: toMillimetres((lowMm + highMm) / 2, 'mm'),
  };
};

const toTemperature = ({ low, high }) => {
  const isFahrenheit =
    high.unit === 'F' ||
    (high.unit === 'degree' && high.value > MAX_BARE_CELSIUS);
  const [minC, maxC] = [low, high].map(({ value }) =>
    isFahrenheit ? toCelsius(value) : roundTo(value, 1),
  );
  return { kind: 'temperature', minC, maxC };
};

const toDuration = ({ low, high }) => {
  const [minDays, maxDays] = [low, high].map(({ value, unit }) =>
    Math.round(value * DAYS_PER_UNIT[unit]),
  );
  return { kind: 'duration', minDays, maxDays };
};

const toMeasurement = amount => {
  const { unit } = amount.high;
  if (unit in MILLIMETRES_PER_UNIT) {
    return toLength(amount);
  }
  if (unit in DAYS_PER_UNIT) {
    return toDuration(amount);
  }
  return TEMPERATURE_UNITS.includes(unit)
    ? toTemperature(amount)
    : { kind: 'quantity' };
};

const applyUnit = (amount, defaultUnit) => ({
  ...amount,
  low: { ...amount.low, unit: amount.low.unit ?? defaultUnit },
  high: { ...amount.high, unit: amount.high.unit ?? defaultUnit },
});

/** Converts the result of `readAmount` to a value; null when it has no unit. */
export const convertAmount = (amount, defaultUnit) => {
  const unit = amount.high.unit ?? (amount.high.isWord ? null : defaultUnit);
  return unit
    ? {
        ...toMeasurement(applyUnit(amount, unit)),
        unit,
        endIndex: amount.endIndex,
      }
    : null;
};

/** Reads one amount, or the two lengths of "30 x 10 cm" with `crossLengthMm`. */
const readSingleSystem = (terms, index, defaultUnit) => {
  const first = readAmount(terms, index);
  if (!first) {
    return null;
  }
  const separator = terms[first.endIndex]?.text;
  const second =
    CROSS_SEPARATORS.includes(separator) &&
    readAmount(terms, first.endIndex + 1);
  const cross = second && convertAmount(second, defaultUnit);
  // A slash between metric and imperial units gives one length twice.
  if (
    cross?.kind !== 'length' ||
    (separator === '/' &&
      (!first.high.unit || isMetric(first.high) !== isMetric(cross)))
  ) {
    return convertAmount(first, defaultUnit);
  }
  const length = convertAmount(first, cross.unit);
  return length?.kind === 'length'
    ? { ...length, crossLengthMm: cross.lengthMm, endIndex: cross.endIndex }
    : length;
};

// Recognition garbles small fractions: `1cm (½")` becomes `1cm (%")`.
const skipMisreadInches = (terms, index) => {
  const group = terms.slice(index, index + MAX_MISREAD_TERM_COUNT);
  const closingIndex = group.findIndex(term => term.text === ')');
  const isInches =
    group[0]?.text === '(' &&
    closingIndex > 0 &&
    group
      .slice(1, closingIndex)
      .every(term => term.raw.length <= 3 && !isMetric(term.tags));
  return isInches ? index + closingIndex + 1 : index;
};

/**
 * Reads the length, temperature, duration or quantity at `terms[index]`, or null.
 * Of a value printed in two systems, as in `1/4" (6 mm)`, the metric one is kept.
 */
export const readMeasurement = (terms, index, defaultUnit = null) => {
  const first = readSingleSystem(terms, index, defaultUnit);
  if (!first) {
    return null;
  }
  const secondIndex = skipTerms(
    terms,
    first.endIndex,
    ({ text, tags }) => '(/['.includes(text) || tags.or || tags.approximately,
  );
  const second =
    secondIndex > first.endIndex && readSingleSystem(terms, secondIndex, null);
  if (second?.kind !== first.kind || isMetric(first) === isMetric(second)) {
    return first.kind === 'length'
      ? { ...first, endIndex: skipMisreadInches(terms, first.endIndex) }
      : first;
  }
  return {
    ...(isMetric(first) ? first : second),
    endIndex: skipTerms(
      terms,
      second.endIndex,
      term => ')]'.includes(term.text),
      1,
    ),
  };
};
