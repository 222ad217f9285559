import { isSideways, rotateUpright } from './orientation';
import { estimateSkew } from './skew';

const MIN_HEIGHT_SHARE = 0.4;
const NARROW_CHARACTERS = /[ iljtfrI.,:'!-]/g;
const WIDE_CHARACTERS = /[A-HK-Zmw]/g;

/** How many lines apart, from the top down, two related lines can be. */
export const NEIGHBOUR_COUNT = 12;

export const getMedian = values =>
  [...values].sort((first, second) => first - second)[
    Math.floor(values.length / 2)
  ];

const toUprightBox = (frame, { marginSlope, rowSlope }) => {
  const centreX = frame.left + frame.width / 2;
  const centreY = frame.top + frame.height / 2;
  const x = centreX + centreY * marginSlope;
  return {
    left: x - frame.width / 2,
    right: x + frame.width / 2,
    centreY: centreY - centreX * rowSlope,
    height: Math.max(
      frame.height - frame.width * Math.abs(rowSlope),
      frame.height * MIN_HEIGHT_SHARE,
    ),
  };
};

// A frame's height depends on the ascenders and descenders in it, and its width on
// the typeface. Their geometric mean is steadier than either.
const estimateFontSize = (text, width, height) => {
  const countMatches = pattern => text.match(pattern)?.length ?? 0;
  const characterCount =
    text.length -
    countMatches(NARROW_CHARACTERS) * 0.45 +
    countMatches(WIDE_CHARACTERS) * 0.3;
  return Math.sqrt((height * 2 * width) / characterCount);
};

/**
 * Gives each line a `box` without skew and a `fontSize`, both null when unknown.
 * Text that runs along an edge is returned apart, in `edgeLines`. When a frame is
 * missing, lines get no box and keep their order.
 */
export const measureLines = lines => {
  const toUnmeasured = ({ text }) => ({ text, box: null, fontSize: null });
  if (!lines.every(line => line.frame)) {
    return { bodyLines: lines.map(toUnmeasured), edgeLines: [] };
  }
  const rotatedLines = rotateUpright(lines);
  const sidewaysLines = rotatedLines.filter(isSideways);
  const uprightLines = rotatedLines.filter(line => !isSideways(line));
  const skew = estimateSkew(uprightLines);
  const bodyLines = uprightLines.map(({ text, frame }) => {
    const box = toUprightBox(frame, skew);
    return {
      text,
      box,
      fontSize: estimateFontSize(text, frame.width, box.height),
    };
  });
  return { bodyLines, edgeLines: sidewaysLines.map(toUnmeasured) };
};

export const getOverlap = (first, second) =>
  Math.min(first.box.right, second.box.right) -
  Math.max(first.box.left, second.box.left);

const isSameRow = (first, second) =>
  Math.abs(first.box.centreY - second.box.centreY) <
    Math.max(first.box.height, second.box.height) * 0.55 &&
  getOverlap(first, second) < Math.min(first.box.height, second.box.height);

/** Groups lines into rows from the top down, each from left to right. */
export const groupIntoRows = lines => {
  if (!lines[0]?.box) {
    return lines.map(line => [line]);
  }
  const rows = [];
  for (const line of [...lines].sort(
    (first, second) => first.box.centreY - second.box.centreY,
  )) {
    const row = rows.at(-1);
    if (row?.slice(-NEIGHBOUR_COUNT).every(other => isSameRow(other, line))) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows.map(row =>
    row.sort((first, second) => first.box.left - second.box.left),
  );
};
