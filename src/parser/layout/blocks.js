import { isCapitalized } from '../text/tokenize';
import { isLabelAndValue } from './continuation';
import { getOverlap, NEIGHBOUR_COUNT } from './geometry';

// Distances in line heights.
const MAX_LINE_PITCH = 3.2;
const MAX_TABLE_PITCH = 5;
const MAX_WORD_GAP = 0.6;
const MAX_STRETCHED_WORD_GAP = 2.5;

const MAX_UNSPANNED_WORD_GAP = 1.3;

const MAX_CELL_TERM_COUNT = 6;

const getGap = (left, right) =>
  (right.box.left - left.box.right) /
  Math.max(left.box.height, right.box.height);

const joinCells = (row, isFragment) => {
  const lines = [];
  for (const line of row) {
    const previous = lines.at(-1);
    if (previous && isFragment(previous, line)) {
      previous.text += ` ${line.text}`;
      previous.box = { ...previous.box, right: line.box.right };
      previous.isJoined = true;
    } else {
      lines.push({ ...line, isJoined: false });
    }
  }
  return lines;
};

/** Joins the pieces of one printed line that recognition returned apart. */
export const joinFragments = row =>
  joinCells(row, (left, right) => getGap(left, right) < MAX_WORD_GAP);

const areTableCells = (left, right) =>
  left.role === right.role &&
  left.role !== 'text' &&
  Math.max(left.terms.length, right.terms.length) <= MAX_CELL_TERM_COUNT &&
  (right.role === 'value' || isCapitalized(right.text));

/**
 * Joins the pieces of justified or widely spaced prose. A gap between columns
 * continues in the next row, while a gap between words has text above or below it.
 */
export const joinStretchedProse = rows =>
  rows.map((row, index) => {
    const neighbours = [rows[index - 1], rows[index + 1]].flatMap(
      other => other?.slice(0, NEIGHBOUR_COUNT) ?? [],
    );
    return joinCells(row, (left, right) => {
      const isSpanned = neighbours.some(
        ({ box, role }) =>
          role !== 'label' &&
          box.left < left.box.right &&
          box.right > right.box.left,
      );
      const maxGap = isSpanned
        ? MAX_STRETCHED_WORD_GAP
        : MAX_UNSPANNED_WORD_GAP;
      return (
        !areTableCells(left, right) &&
        getGap(left, right) < maxGap &&
        (isSpanned || right.role === 'value')
      );
    });
  });

const getPitch = (upper, lower) =>
  (lower.box.centreY - upper.box.centreY) /
  Math.max(upper.box.height, lower.box.height);

const isWithinReach = (upper, lower) =>
  getPitch(upper, lower) <
  (isLabelAndValue(upper, lower) ? MAX_TABLE_PITCH : MAX_LINE_PITCH);

/** Groups rows of lines into blocks: columns of lines that follow one another. */
export const groupIntoBlocks = rows => {
  if (!rows[0]?.[0].box) {
    return [rows.flat()];
  }
  const blocks = [];
  let openBlocks = [];
  for (const row of rows) {
    const rowBlocks = row.map(line => {
      const blocksAbove = openBlocks.filter(
        block => getOverlap(block.at(-1), line) > 0,
      );
      openBlocks = openBlocks.filter(block => !blocksAbove.includes(block));
      const nearest = blocksAbove.at(-1);
      // A line that spans several columns continues none of them.
      const isContinued =
        nearest &&
        isWithinReach(nearest.at(-1), line) &&
        !(
          blocksAbove.length > 1 &&
          getPitch(blocksAbove.at(-2).at(-1), nearest.at(-1)) < 0.5
        );
      const block = isContinued ? nearest : [];
      if (!isContinued) {
        blocks.push(block);
      }
      block.push(line);
      return block;
    });
    openBlocks = [...openBlocks, ...rowBlocks].slice(-NEIGHBOUR_COUNT);
  }
  return blocks;
};
