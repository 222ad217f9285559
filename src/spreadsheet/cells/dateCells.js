import { readDate } from '../../parser/readers';
import { addDays } from '../../utils/dates';
import { toResult, UNREADABLE } from './results';

const NUMERIC_DATE_PATTERN = /\b(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)\b/;

// A date cell that lost its format shows its day count from Excel's epoch.
const SERIAL_NUMBER_PATTERN = /^[3-6]\d{4}$/;
const SERIAL_NUMBER_EPOCH = '1899-12-30';

// Gives the only order that fits, 'either', or null when order does not matter.
const getPossibleOrder = cell => {
  const match = NUMERIC_DATE_PATTERN.exec(cell);
  if (!match) {
    return null;
  }
  const [first, second] = [Number(match[1]), Number(match[3])];
  if (first === second || Math.min(first, second) > 12) {
    return null;
  }
  if (second > 12) {
    return 'monthFirst';
  }
  // No country writes the month first with full stops.
  return first > 12 || match[2] === '.' ? 'dayFirst' : 'either';
};

/**
 * Returns the `dateOrder` that `cells` settle. When they settle none and it
 * matters, `ambiguousDate` is a cell to ask about.
 */
export const inferDateOrder = cells => {
  const orders = cells.map(getPossibleOrder);
  const isDayFirst = orders.includes('dayFirst');
  if (isDayFirst !== orders.includes('monthFirst')) {
    const dateOrder = isDayFirst ? 'dayFirst' : 'monthFirst';
    return { dateOrder, ambiguousDate: null };
  }
  const ambiguousDate =
    cells.find(
      (cell, index) =>
        orders[index] === 'either' && readDate(cell)?.isAmbiguous,
    ) ?? null;
  return { dateOrder: null, ambiguousDate };
};

export const readDateCell = (cell, { field, dateOrder }) => {
  if (SERIAL_NUMBER_PATTERN.test(cell)) {
    return toResult(field, addDays(SERIAL_NUMBER_EPOCH, Number(cell)));
  }
  const order = getPossibleOrder(cell) === 'dayFirst' ? 'dayFirst' : dateOrder;
  const reading = readDate(cell.replace(/^(\d{4})[.,]0+$/, '$1'), { order });
  if (reading?.isAmbiguous) {
    return { problem: 'ambiguousDate' };
  }
  return reading ? toResult(field, reading.date) : UNREADABLE;
};

export const readYearCell = (cell, { field }) => {
  const years = cell.match(/\b\d{4}\b/g);
  const shortYear = /^['’]?(\d\d)$/.exec(cell)?.[1];
  if (shortYear) {
    return toResult(field, 2000 + Number(shortYear));
  }
  return toResult(field, years ? Number(years[0]) : null);
};
