import { readSowingMethod } from '../../parser/readers';
import { AFTER_FROST_WEEK_OFFSETS } from '../../planning/frostWindows';
import { findMonth } from '../describeHeader';
import { HEADER_TERMS, normalizeWords, VALUE_TERMS } from '../vocabulary';
import { toResult } from './results';

// "after the last frost", with no count or date that would narrow it.
const isAfterLastFrost = words =>
  VALUE_TERMS.after.occursIn(words) &&
  HEADER_TERMS.frost.occursIn(words) &&
  !VALUE_TERMS.firstFrost.occursIn(words) &&
  !HEADER_TERMS.weeks.occursIn(words) &&
  !/\d/.test(words);

const readWeekOffsets = (text, words) => {
  const numbers = (text.match(/[-+]?\d+/g) ?? []).map(Number);
  const isBefore = VALUE_TERMS.before.occursIn(words);
  const isAfter = VALUE_TERMS.after.occursIn(words);
  if (isBefore === isAfter) {
    // Without a direction the numbers carry a sign, which 6-8 does not.
    return isBefore || /\d\s*-/.test(text) ? [] : numbers;
  }
  return numbers.map(number =>
    isBefore ? 0 - Math.abs(number) : Math.abs(number),
  );
};

// The numbers of a date or a day count are no weeks.
const hasOtherNumbers = (text, words) =>
  /\d[/.,]\d/.test(text) ||
  HEADER_TERMS.days.occursIn(words) ||
  findMonth(words) !== null;

/**
 * Reads "6-8 weeks before last frost" or "Last frost: -8 … -6" as a frost window
 * without its method. `header` may hold every word. Returns null otherwise.
 */
export const readFrostOffsets = (text, header) => {
  const textWords = normalizeWords(text);
  const words = `${textWords} ${normalizeWords(header)}`;
  const namesFrost = HEADER_TERMS.frost.occursIn(textWords);
  const isOpenEnded = isAfterLastFrost(textWords);
  const offsets = isOpenEnded
    ? AFTER_FROST_WEEK_OFFSETS
    : readWeekOffsets(text, namesFrost ? textWords : words);
  const isFrostWindow =
    HEADER_TERMS.frost.occursIn(words) &&
    (isOpenEnded || HEADER_TERMS.weeks.occursIn(words)) &&
    [1, 2].includes(offsets.length) &&
    !hasOtherNumbers(text, textWords);
  if (!isFrostWindow) {
    return null;
  }
  const isFirstFrost = VALUE_TERMS.firstFrost.occursIn(words);
  return {
    frostDateType: isFirstFrost ? 'firstFrost' : 'lastFrost',
    startWeekOffset: Math.min(...offsets),
    endWeekOffset: Math.max(...offsets),
  };
};

/** Reads a list of frost windows that each name their method, as exported. */
export const readFrostWindowsCell = (cell, { field, header }) => {
  const frostWindows = cell.split(';').map(text => {
    const method = readSowingMethod(text.split(',')[0]);
    const offsets = readFrostOffsets(text, header);
    return method && offsets && { method, ...offsets };
  });
  return toResult(field, frostWindows.every(Boolean) ? frostWindows : null);
};
