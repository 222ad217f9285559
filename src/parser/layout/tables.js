import { isUnfinished } from './continuation';
import { getOverlap, NEIGHBOUR_COUNT } from './geometry';
import { isQuantityUnit, isValueTerm, labelValue } from './roles';

const MIN_WIDE_HEADER_CELL_COUNT = 3;

const findAlignedCell = (row, cell) =>
  row?.slice(0, NEIGHBOUR_COUNT).find(other => getOverlap(other, cell) > 0);

const isHeaderRow = row =>
  row.filter(cell => cell.role === 'label').length > 1 &&
  row.every(cell => cell.role !== 'value');

// A header that wraps puts a row between its neighbours and their values.
const findCellAbove = (rows, rowIndex, cell) =>
  findAlignedCell(rows[rowIndex - 1], cell) ??
  findAlignedCell(rows[rowIndex - 2], cell);

const isUnderWideHeader = (rows, rowIndex, cell) =>
  rows[rowIndex - 1]?.length >= MIN_WIDE_HEADER_CELL_COUNT &&
  isHeaderRow(rows[rowIndex - 1]) &&
  findAlignedCell(rows[rowIndex - 1], cell)?.role === 'label';

// In a column of stacked labels and values, a label may chance to be level with a
// line of the next column.
const isStacked = (rows, rowIndex, label, cell) => {
  const isOwnValue = other =>
    other?.role === 'value' &&
    getOverlap(other, cell) <= 0 &&
    !isQuantityUnit(other.terms.at(-1));
  const isCellLabelled =
    !label.text.endsWith(':') &&
    findAlignedCell(rows[rowIndex - 1], cell)?.role === 'label';
  return (
    isOwnValue(findAlignedCell(rows[rowIndex + 1], label)) &&
    (isCellLabelled ||
      cell.role === 'text' ||
      isOwnValue(findAlignedCell(rows[rowIndex - 1], label)))
  );
};

const attachLabel = (label, value) => ({
  ...labelValue([label], value),
  box: { ...value.box, left: label.box.left },
});

const pairCells = (rows, rowIndex) => {
  const cells = [];
  for (const cell of rows[rowIndex]) {
    const previous = cells.at(-1);
    const isPair =
      previous?.role === 'label' &&
      (cell.role === 'value' ||
        (cell.role === 'text' && previous.text.endsWith(':'))) &&
      !isStacked(rows, rowIndex, previous, cell) &&
      !isUnderWideHeader(rows, rowIndex, cell);
    // A label that the tables do not know, such as a misread one, still owns its value.
    const isUnknownPair =
      previous?.role === 'text' &&
      previous.terms.length <= 3 &&
      !previous.isLabelled &&
      cell.role === 'value' &&
      findCellAbove(rows, rowIndex, cell)?.role !== 'label' &&
      !isStacked(rows, rowIndex, previous, cell);
    cells.push(isPair || isUnknownPair ? attachLabel(cells.pop(), cell) : cell);
  }
  return cells;
};

const readMatrixRow = ([rowLabel, ...cells], headerRow) =>
  cells.map(cell => {
    const header = findAlignedCell(headerRow, cell);
    return header ? labelValue([header, rowLabel], cell) : cell;
  });

const isMatrixRow = ([first, ...cells], headerRow) =>
  first.role === 'label' &&
  cells.length > 1 &&
  cells.every(cell => cell.role !== 'label') &&
  cells.filter(cell => findAlignedCell(headerRow, cell)?.role === 'label')
    .length > 1;

/** Joins each value to the label on its left and, in a matrix, to its column header. */
export const labelRowCells = rows => {
  let headerRow = null;
  return rows.map((row, rowIndex) => {
    if (headerRow && isMatrixRow(row, headerRow)) {
      return readMatrixRow(row, headerRow);
    }
    headerRow = isHeaderRow(row) ? row : null;
    return pairCells(rows, rowIndex);
  });
};

const splitIntoRuns = lines => {
  const runs = [];
  for (const line of lines) {
    if (runs.at(-1)?.[0].role === line.role) {
      runs.at(-1).push(line);
    } else {
      runs.push([line]);
    }
  }
  return runs;
};

/**
 * Pairs a run of labels with an equally long run of values that follows it, which is
 * the order of a table's cells when they have no frames.
 */
export const zipLabelRuns = lines => {
  if (lines[0]?.box) {
    return lines;
  }
  const runs = splitIntoRuns(lines);
  const isLabelRun = index =>
    runs[index]?.[0].role === 'label' &&
    runs[index].length > 1 &&
    runs[index + 1]?.[0].role === 'value' &&
    runs[index + 1].length >= runs[index].length;
  return runs.flatMap((run, index) => {
    if (isLabelRun(index - 1)) {
      const labels = runs[index - 1];
      return run.map((value, valueIndex) =>
        labels[valueIndex] ? labelValue([labels[valueIndex]], value) : value,
      );
    }
    return isLabelRun(index) ? [] : run;
  });
};

const isBareValue = line =>
  line?.role === 'value' &&
  isValueTerm(line.terms[0]) &&
  line.terms.length <= 6 &&
  !line.terms.some(isQuantityUnit);

// After such a line, a value belongs to the text above it.
const claimsNextValue = line =>
  line !== undefined &&
  (line.role === 'label' || isBareValue(line) || isUnfinished(line));

/** Pairs values with captions below them, as under pictograms: value, label, ... */
export const labelCaptionedValues = lines => {
  const result = [];
  for (let index = 0; index < lines.length;) {
    let endIndex = index;
    while (
      isBareValue(lines[endIndex]) &&
      lines[endIndex + 1]?.role === 'label' &&
      !lines[endIndex + 1].text.includes(':')
    ) {
      endIndex += 2;
    }
    const isCaptioned =
      endIndex > index &&
      !claimsNextValue(lines[index - 1]) &&
      lines[endIndex]?.role !== 'value';
    if (isCaptioned) {
      for (; index < endIndex; index += 2) {
        result.push(labelValue([lines[index + 1]], lines[index]));
      }
    } else {
      lines.slice(index, endIndex + 1).forEach(line => result.push(line));
      index = endIndex + 1;
    }
  }
  return result;
};
