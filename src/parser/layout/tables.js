import { getOverlap, NEIGHBOUR_COUNT } from './geometry';
import { isQuantityUnit, isValueTerm, labelValue } from './roles';

const findAlignedCell = (row, cell) =>
  row?.slice(0, NEIGHBOUR_COUNT).find(other => getOverlap(other, cell) > 0);

const isHeaderRow = row =>
  row.filter(cell => cell.role === 'label').length > 1 &&
  row.every(cell => cell.role !== 'value');

// In columns of stacked labels and values, a label may chance to be level with
// the value of the next column.
const isStacked = (rows, rowIndex, label, value) =>
  !label.text.endsWith(':') &&
  findAlignedCell(rows[rowIndex + 1], label)?.role === 'value' &&
  findAlignedCell(rows[rowIndex - 1], value)?.role === 'label';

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
      !isStacked(rows, rowIndex, previous, cell);
    // A label that the tables do not know, such as a misread one, still owns its value.
    const isUnknownPair =
      previous?.role === 'text' &&
      previous.terms.length <= 3 &&
      !previous.isLabelled &&
      cell.role === 'value' &&
      findAlignedCell(rows[rowIndex - 1], cell)?.role !== 'label';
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

/** Pairs a run of labels with an equally long run of values that follows it. */
export const zipLabelRuns = lines => {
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
      lines[index - 1]?.role !== 'label' &&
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
