import { getLengthUnit } from '../utils/units';
import { inferDateOrder } from './cells/dateCells';
import {
  DATE_FIELDS,
  LENGTH_FIELDS,
  MONTH_FIELDS,
  TEMPERATURE_FIELDS,
} from './cells/readCell';
import { findConcept, normalizeWords, UNIT_TERMS } from './vocabulary';

const LENGTH_UNITS = ['mm', 'cm', 'm', 'in', 'ft'];
const TEMPERATURE_UNITS = ['C', 'F'];

// No seed germinates above 45 °C or below 35 °F.
const MAX_CELSIUS = 45;
const MIN_FAHRENHEIT = 35;

/** Lists the units that bare numbers can have in a column mapped to `field`. */
export const listUnits = field => {
  if (LENGTH_FIELDS.includes(field)) {
    return LENGTH_UNITS;
  }
  return TEMPERATURE_FIELDS.includes(field) ? TEMPERATURE_UNITS : [];
};

const findCellUnit = cell =>
  /\d\s*("|″|”|in\b)/.test(cell)
    ? 'in'
    : findConcept(UNIT_TERMS, normalizeWords(cell.replace(/\d/g, ' ')));

const inferLengthUnit = (samples, units) => {
  const cellUnits = new Set(samples.map(findCellUnit).filter(Boolean));
  const [cellUnit] = cellUnits;
  return cellUnits.size === 1 && ['cm', 'in'].includes(cellUnit)
    ? cellUnit
    : getLengthUnit(units);
};

const inferTemperatureUnit = (samples, units) => {
  const numbers = samples
    .filter(cell => !/[a-z]/i.test(cell))
    .flatMap(cell => cell.match(/\d+(?:[.,]\d+)?/g) ?? [])
    .map(text => parseInt(text, 10));
  if (numbers.length > 0 && numbers.every(value => value > MAX_CELSIUS)) {
    return 'F';
  }
  if (numbers.length > 0 && numbers.every(value => value < MIN_FAHRENHEIT)) {
    return 'C';
  }
  return units === 'imperial' ? 'F' : 'C';
};

const inferUnit = ({ headerUnit, samples }, field, units) => {
  const allowedUnits = listUnits(field);
  if (allowedUnits.length === 0 || allowedUnits.includes(headerUnit)) {
    return headerUnit;
  }
  return allowedUnits === LENGTH_UNITS
    ? inferLengthUnit(samples, units)
    : inferTemperatureUnit(samples, units);
};

// Among sowing months, 3/4/10 is a list and 3/4/27 is a date.
const listDateCells = ({ distinctCells }, field) => {
  if (MONTH_FIELDS.includes(field)) {
    return distinctCells.filter(cell =>
      /\d\/\d+\/(\d{4}|[2-9]\d)|\d{4}/.test(cell),
    );
  }
  return DATE_FIELDS.includes(field) ? distinctCells : [];
};

/**
 * Returns `column` mapped to `field` (null for none), with the unit and the date
 * order that its header and cells imply. `units` is the grower's setting.
 */
export const mapColumn = (column, field, units) => ({
  ...column,
  field,
  unit: inferUnit(column, field, units),
  ...inferDateOrder(listDateCells(column, field)),
});
