import { zPacketFields } from '../../api/generated';
import { normalizeWords, VALUE_TERMS } from '../vocabulary';
import { readStatusCell, readTypeCell } from './choiceCells';
import { readDateCell, readYearCell } from './dateCells';
import { readFrostWindowsCell } from './frostCells';
import { readMonthsCell, readSowingMethodCell } from './monthCells';
import {
  readDayCountCell,
  readLengthCell,
  readPercentCell,
  readTemperatureCell,
} from './numberCells';
import { EMPTY } from './results';
import { readNotesCell, readShortTextCell } from './textCells';

const READER_BY_FIELD = {
  name: readShortTextCell,
  variety: readShortTextCell,
  type: readTypeCell,
  brand: readShortTextCell,
  sowIndoorMonths: readMonthsCell,
  sowOutdoorMonths: readMonthsCell,
  sowingMonths: readMonthsCell,
  sowingMethod: readSowingMethodCell,
  harvestMonths: readMonthsCell,
  frostWindows: readFrostWindowsCell,
  depthMm: readLengthCell,
  plantSpacingMm: readLengthCell,
  rowSpacingMm: readLengthCell,
  germTemperature: readTemperatureCell,
  germTempMinC: readTemperatureCell,
  germTempMaxC: readTemperatureCell,
  daysToGerminate: readDayCountCell,
  bestBefore: readDateCell,
  packedYear: readYearCell,
  germinationRatePercent: readPercentCell,
  germinationTestDate: readDateCell,
  quantityNote: readShortTextCell,
  storageLocation: readShortTextCell,
  status: readStatusCell,
  usedUp: readStatusCell,
  notes: readNotesCell,
};

/** What a column can be mapped to: the packet's fields and four other forms. */
export const IMPORT_FIELDS = Object.keys(READER_BY_FIELD);

const listFields = (...readers) =>
  IMPORT_FIELDS.filter(field => readers.includes(READER_BY_FIELD[field]));

export const MONTH_FIELDS = listFields(readMonthsCell);
export const LENGTH_FIELDS = listFields(readLengthCell);
export const TEMPERATURE_FIELDS = listFields(readTemperatureCell);
export const DATE_FIELDS = listFields(readDateCell);
const TEXT_FIELDS = listFields(readShortTextCell, readNotesCell);

export const isPunctuation = cell => /^[-–—/?]+$/.test(cell);

/** True for a cell that stands for no value, such as `-`, `//` or `n/a`. */
export const isPlaceholder = cell =>
  isPunctuation(cell) || VALUE_TERMS.empty.matches(normalizeWords(cell));

const isWithinLimits = values =>
  Object.entries(values).every(
    ([field, value]) =>
      zPacketFields.shape[field]?.safeParse(value).success ?? true,
  );

/** Reads a non-empty `cell` as `column.field`; see results.js for the result. */
export const readCell = (cell, column) => {
  const readValue = READER_BY_FIELD[column.field];
  if (TEXT_FIELDS.includes(column.field)) {
    return isPunctuation(cell) ? EMPTY : readValue(cell, column);
  }
  if (isPlaceholder(cell)) {
    return EMPTY;
  }
  const result = readValue(cell, column);
  return result.problem || isWithinLimits(result.values)
    ? result
    : { problem: 'outOfRange' };
};
