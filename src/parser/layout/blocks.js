import { getOverlap, NEIGHBOUR_COUNT } from './geometry';

const MAX_LINE_PITCH = 3.2;
const MAX_FRAGMENT_GAP = 0.9;

const isFragmentOf = (previous, line) =>
  line.box.left - previous.box.right <
  Math.min(previous.box.height, line.box.height) * MAX_FRAGMENT_GAP;

/** Joins the pieces of one printed line that recognition returned apart. */
export const joinFragments = row => {
  const lines = [];
  for (const line of row) {
    const previous = lines.at(-1);
    if (previous && isFragmentOf(previous, line)) {
      previous.text += ` ${line.text}`;
      previous.box = { ...previous.box, right: line.box.right };
    } else {
      lines.push({ ...line });
    }
  }
  return lines;
};

const isDirectlyAbove = (upper, lower) =>
  getOverlap(upper, lower) > 0 &&
  lower.box.centreY - upper.box.centreY <
    Math.max(upper.box.height, lower.box.height) * MAX_LINE_PITCH;

/** Groups rows of lines into blocks: columns of lines that follow one another. */
export const groupIntoBlocks = rows => {
  if (!rows[0]?.[0].box) {
    return [rows.flat()];
  }
  const blocks = [];
  let openBlocks = [];
  for (const row of rows) {
    const rowBlocks = row.map(line => {
      const blocksAbove = openBlocks.filter(block =>
        isDirectlyAbove(block.at(-1), line),
      );
      // A line that spans several columns ends them all.
      openBlocks = openBlocks.filter(block => !blocksAbove.includes(block));
      const block = blocksAbove.length === 1 ? blocksAbove[0] : [];
      if (block.length === 0) {
        blocks.push(block);
      }
      block.push(line);
      return block;
    });
    openBlocks = [...openBlocks, ...rowBlocks].slice(-NEIGHBOUR_COUNT);
  }
  return blocks;
};
