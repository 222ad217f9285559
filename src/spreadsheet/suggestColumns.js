import { MONTH_FIELD_BY_WINDOW } from '../utils/packets';
import { isPlaceholder, MONTH_FIELDS, readCell } from './cells/readCell';
import { mapColumn } from './columnOptions';
import { describeHeader } from './describeHeader';
import { namesCrop } from './findTable';
import { getCell, repeatsHeader } from './rows';
import { detectLanguage } from './vocabulary';

const SAMPLE_COUNT = 40;
const MIN_FITTING_SHARE = 1 / 3;

// Their headers have other meanings too: "status" may be about a delivery.
const CONTENT_CHECKED_FIELDS = ['type', 'status', 'usedUp', 'sowingMethod'];
const SOWING_FIELDS = ['sowingMonths', 'sowIndoorMonths', 'sowOutdoorMonths'];

/** Several columns may share these fields; their values are joined. */
export const isRepeatableField = field =>
  field === 'notes' || MONTH_FIELDS.includes(field);

const createColumns = ({ headers, headerRow, months, rows }) => {
  const dataRows = rows.filter(row => !repeatsHeader(row, headerRow));
  const language = detectLanguage(headers.filter((_, index) => !months[index]));
  const columnCount = rows.reduce(
    (count, row) => Math.max(count, row.cells.length),
    headers.length,
  );
  return Array.from({ length: columnCount }, (_, index) => {
    const header = (headers[index] ?? '').replace(/\s+/g, ' ');
    const { unit, ...description } = describeHeader(header);
    const cells = new Set(dataRows.map(row => getCell(row, index)));
    const distinctCells = [...cells].filter(Boolean);
    return {
      ...description,
      index,
      header,
      headerUnit: unit,
      language,
      month: months[index] ?? null,
      distinctCells,
      samples: distinctCells.slice(0, SAMPLE_COUNT),
    };
  });
};

const getShare = (cells, predicate) =>
  cells.length === 0 ? 0 : cells.filter(predicate).length / cells.length;

const getCropShare = column => getShare(column.samples, namesCrop);

const getFittingShare = (column, field, units) => {
  const cells = column.samples.filter(cell => !isPlaceholder(cell));
  if (field === 'name') {
    // Under "Soort" or "Art", whatever is no type is a crop or a variety.
    return Math.max(
      getCropShare(column),
      column.isKind ? MIN_FITTING_SHARE : 0,
    );
  }
  if (field === 'quantityNote') {
    return getShare(cells, cell => /\d/.test(cell));
  }
  const mappedColumn = mapColumn(column, field, units);
  return getShare(cells, cell => {
    const { problem } = readCell(cell, mappedColumn);
    return !problem || problem === 'ambiguousDate';
  });
};

const chooseField = (column, previousField, units) => {
  const { fields, month, window, isRangeEndOnly } = column;
  if (month) {
    return window ? (MONTH_FIELD_BY_WINDOW[window] ?? null) : 'sowingMonths';
  }
  if (isRangeEndOnly) {
    return MONTH_FIELDS.includes(previousField) ? previousField : null;
  }
  if (fields.length <= 1 && !CONTENT_CHECKED_FIELDS.includes(fields[0])) {
    return fields[0] ?? null;
  }
  const shares = fields.map(field => getFittingShare(column, field, units));
  const bestShare = Math.max(...shares);
  return bestShare >= MIN_FITTING_SHARE
    ? fields[shares.indexOf(bestShare)]
    : null;
};

const findMostCrops = columns => {
  const shares = columns.map(getCropShare);
  return columns[shares.indexOf(Math.max(...shares))];
};

const isText = column =>
  getShare(column.samples, cell => /[a-z]{3}/i.test(cell)) > 0.5;

const isUnlabelledCropColumn = column =>
  !['variety', 'notes', 'type'].includes(column.field) &&
  getCropShare(column) >= 0.5;

// Lists call the crop "Name", "Crop" or "Type", and the variety "Name" as well.
const assignNameAndVariety = columns => {
  const filled = columns.filter(column => column.samples.length > 0);
  const candidates = filled.filter(({ field }) => field === 'name');
  const variety = filled.find(({ field }) => field === 'variety');
  const unknown = filled.filter(({ field }) => field === null);
  const name =
    findMostCrops(candidates) ??
    findMostCrops(filled.filter(isUnlabelledCropColumn)) ??
    variety;
  const neighbour = unknown.find(
    column => name && !column.header && column.index === name.index + 1,
  );
  const otherName =
    candidates.find(column => column !== name) ??
    (neighbour && !name.header && isText(neighbour) ? neighbour : null);
  return columns.map(column => {
    if (column === name) {
      return { ...column, field: 'name' };
    }
    if (column === otherName && !variety) {
      return { ...column, field: 'variety' };
    }
    return column.field === 'name' && name
      ? { ...column, field: null }
      : column;
  });
};

// Lower wins: a column with values, then the more specific header, then the first.
const compareClaims = (first, second) =>
  Number(first.samples.length === 0) - Number(second.samples.length === 0) ||
  Number(first.isSecondChoice) - Number(second.isSecondChoice) ||
  first.index - second.index;

const isOutranked = (column, columns) => {
  // Beside a sowing column, "planting" means planting out.
  if (column.field === 'sowingMonths' && column.isSecondChoice) {
    return columns.some(
      other => SOWING_FIELDS.includes(other.field) && !other.isSecondChoice,
    );
  }
  return (
    !isRepeatableField(column.field) &&
    columns.some(
      other => other.field === column.field && compareClaims(other, column) < 0,
    )
  );
};

/** Returns every column of `table` with its suggested field. */
export const suggestColumns = (table, units) => {
  const columns = [];
  for (const column of createColumns(table)) {
    const previousField = columns[column.index - 1]?.field;
    columns.push({
      ...column,
      field: chooseField(column, previousField, units),
    });
  }
  const namedColumns = assignNameAndVariety(columns);
  return namedColumns.map(column =>
    mapColumn(
      column,
      isOutranked(column, namedColumns) ? null : column.field,
      units,
    ),
  );
};
