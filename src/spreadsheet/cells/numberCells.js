import {
  readDayCount,
  readLengthMm,
  readTemperatureRange,
} from '../../parser/readers';
import {
  parseNumber,
  roundTo,
  toCelsius,
  toMillimetres,
} from '../../utils/units';
import { normalizeWords, VALUE_TERMS } from '../vocabulary';
import { NOTE_ONLY, toResult, UNREADABLE } from './results';

const DAYS_PER_WEEK = 7;

// 1,250 is 1.25 or 1250. Only in millimetres are both a possible length.
const GROUPED_NUMBER_PATTERN = /^[1-4][.,]\d{3}$/;
const SPACING_PAIR_PATTERN = /^(.*\d.*?)\s*[x×*]\s*(\d.*)$/i;

// Spreadsheets pad numbers to a column's format and mark text with an apostrophe.
const parseCellNumber = cell =>
  /^'?[+-]?\d+([.,]\d+)?e[+-]?\d+$/i.test(cell)
    ? Number(cell.replace(',', '.').replace("'", ''))
    : parseNumber(cell.replace(/^'?\+?/, ''));

const readLength = (text, unit) => {
  const value = parseCellNumber(text);
  return value === null ? readLengthMm(text, unit) : toMillimetres(value, unit);
};

// "30 x 45 cm" is written in both orders; rows are never the closer of the two.
const readSpacingPair = ([, first, second], unit) => {
  const secondUnit = /[^\d\s.,]+$/.exec(second)?.[0] ?? '';
  const lengths = [/\d$/.test(first) ? first + secondUnit : first, second].map(
    text => readLength(text, unit),
  );
  if (lengths.includes(null)) {
    return UNREADABLE;
  }
  return {
    values: {
      plantSpacingMm: Math.min(...lengths),
      rowSpacingMm: Math.max(...lengths),
    },
  };
};

export const readLengthCell = (cell, { field, unit }) => {
  if (VALUE_TERMS.noLength.matches(normalizeWords(cell))) {
    return NOTE_ONLY;
  }
  if (unit === 'mm' && GROUPED_NUMBER_PATTERN.test(cell)) {
    return { problem: 'ambiguousNumber' };
  }
  const pair = field !== 'depthMm' && SPACING_PAIR_PATTERN.exec(cell);
  return pair
    ? readSpacingPair(pair, unit)
    : toResult(field, readLength(cell, unit));
};

const readTemperatures = (cell, unit) => {
  const value = parseCellNumber(cell);
  if (value === null) {
    return readTemperatureRange(cell, unit);
  }
  const celsius = unit === 'F' ? toCelsius(value) : roundTo(value, 1);
  return { minC: celsius, maxC: celsius };
};

export const readTemperatureCell = (cell, { field, unit }) => {
  const range = readTemperatures(cell, unit);
  if (!range) {
    return UNREADABLE;
  }
  const { minC, maxC } = range;
  if (field === 'germTemperature') {
    return { values: { germTempMinC: minC, germTempMaxC: maxC } };
  }
  return toResult(field, field === 'germTempMinC' ? minC : maxC);
};

export const readDayCountCell = (cell, { field, unit }) => {
  const value = parseCellNumber(cell);
  const count = value ?? readDayCount(cell);
  if (count === null) {
    return UNREADABLE;
  }
  const isWeekCount = unit === 'weeks' && !/[a-z]/i.test(cell);
  return toResult(field, Math.ceil(count * (isWeekCount ? DAYS_PER_WEEK : 1)));
};

/** Reads `85%`, `85`, `17/20`, and the 0.85 that a percentage cell holds. */
export const readPercentCell = (cell, { field }) => {
  const value = parseCellNumber(cell.replace(/\s*%$/, ''));
  if (value === null) {
    return UNREADABLE;
  }
  const isShare = value <= 1 && !cell.endsWith('%');
  return toResult(field, isShare ? roundTo(value * 100, 2) : value);
};
