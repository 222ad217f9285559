const MIN_GRID_CELL_COUNT = 6;
const GRID_CELL = /^([JFMASOND]|[IVX]{1,4}|0?[1-9]|1[0-2])$/;

const isGridCell = term => term.tags.month || GRID_CELL.test(term.raw);

const isGridPart = ({ terms }) =>
  terms.every(
    term => isGridCell(term) || term.text === '|' || term.text === '.',
  );

/**
 * Removes the header of a month grid, whole or in cells. Its marks are colours
 * that recognition does not report, so its months say nothing.
 */
export const removeMonthGrids = rows => {
  const gridLines = new Set();
  let run = [];
  const closeRun = () => {
    if (
      run.flatMap(line => line.terms).filter(isGridCell).length >=
      MIN_GRID_CELL_COUNT
    ) {
      run.forEach(line => gridLines.add(line));
    }
    run = [];
  };
  for (const line of rows.flat()) {
    if (isGridPart(line)) {
      run.push(line);
    } else {
      closeRun();
    }
  }
  closeRun();
  // Skew can scatter the cells of a wide header over several rows.
  const monthCells = rows
    .flat()
    .filter(line => isGridPart(line) && line.terms[0].tags.month);
  if (
    new Set(monthCells.map(line => line.terms[0].tags.month)).size >
    MIN_GRID_CELL_COUNT
  ) {
    monthCells.forEach(line => gridLines.add(line));
  }
  return rows
    .map(row => row.filter(line => !gridLines.has(line)))
    .filter(row => row.length > 0);
};
