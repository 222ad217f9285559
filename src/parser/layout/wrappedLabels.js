import { isCapitalized } from '../text/tokenize';
import { getOverlap, NEIGHBOUR_COUNT } from './geometry';
import { describeLine, isValueTerm } from './roles';

const MAX_LABEL_TERM_COUNT = 6;

const isShortPhrase = ({ terms, text }) =>
  terms.length <= MAX_LABEL_TERM_COUNT &&
  !terms.some(isValueTerm) &&
  !/[.:]$/.test(text);

const hasValue = row => row.some(cell => cell.role === 'value');

const joinLabel = (upper, lower, languages) => {
  const joined = describeLine(
    { ...upper, text: `${upper.text} ${lower.text}` },
    languages,
  );
  const isOnePhrase =
    joined.terms.length < upper.terms.length + lower.terms.length;
  const isContinued =
    isCapitalized(upper.text) &&
    lower.terms[0].kind === 'word' &&
    !isCapitalized(lower.text);
  return joined.role === 'label' && (isOnePhrase || isContinued)
    ? joined
    : null;
};

/** Joins a label of a table that wraps within its cell: "Row" above "Spacing". */
export const joinWrappedLabels = (rows, languages) => {
  const result = [];
  for (const row of rows) {
    const upperRow = result.at(-1) ?? [];
    // A row with values of its own continues no row that has values too.
    const hasOwnValues = hasValue(upperRow) && hasValue(row);
    const remainingCells = row.filter(cell => {
      const index = upperRow
        .slice(0, NEIGHBOUR_COUNT)
        .findIndex(upper => cell.box && getOverlap(upper, cell) > 0);
      const label =
        upperRow.length > 1 &&
        !hasOwnValues &&
        index >= 0 &&
        isShortPhrase(upperRow[index]) &&
        !cell.terms.some(isValueTerm) &&
        joinLabel(upperRow[index], cell, languages);
      if (label) {
        const { centreY, height } = label.box;
        // The label now reaches down to this row.
        upperRow[index] = {
          ...label,
          box: {
            ...label.box,
            height: height + (cell.box.centreY - centreY) / 2,
          },
        };
      }
      return !label;
    });
    if (remainingCells.length > 0) {
      result.push(remainingCells);
    }
  }
  return result;
};
