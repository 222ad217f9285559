const MAX_SLOPE = 0.2;
const SLOPE_STEP = 0.005;
const MAX_SAMPLE_SIZE = 40;
const MIN_LIMITING_TEXT_LENGTH = 12;
const PAIR_DISTANCE = 6;
// In line heights.
const ALIGNMENT_TOLERANCE = 0.2;
const MIN_SCORE_GAIN = 1;

const listNeighbourPairs = frames => {
  const points = frames
    .map(({ left, top, width, height }) => ({
      x: left + width / 2,
      y: top + height / 2,
      width,
      height,
    }))
    .sort((first, second) => first.y - second.y)
    .slice(0, MAX_SAMPLE_SIZE);
  return points.flatMap((point, index) =>
    points.slice(index + 1, index + 1 + PAIR_DISTANCE).map(other => ({
      distanceX: other.x - point.x,
      distanceY: other.y - point.y,
      halfWidthDifference: (other.width - point.width) / 2,
      tolerance: Math.min(point.height, other.height) * ALIGNMENT_TOLERANCE,
    })),
  );
};

const getMarginError = (
  { distanceX, distanceY, halfWidthDifference },
  slope,
) => {
  const centreOffset = distanceX + distanceY * slope;
  return Math.min(
    Math.abs(centreOffset),
    Math.abs(centreOffset - halfWidthDifference),
  );
};

const getRowError = ({ distanceX, distanceY }, slope) =>
  Math.abs(distanceY - distanceX * slope);

/** Finds the slope that aligns clearly more `pairs` than `defaultSlope` does. */
const fitSlope = (pairs, getError, defaultSlope, maxSlope) => {
  const getScore = slope =>
    pairs.reduce(
      (score, pair) =>
        score + Math.max(1 - getError(pair, slope) / pair.tolerance, 0),
      0,
    );
  const stepCount = Math.floor(maxSlope / SLOPE_STEP);
  let best = {
    slope: defaultSlope,
    score: getScore(defaultSlope) + MIN_SCORE_GAIN,
  };
  for (let step = -stepCount; step <= stepCount; step += 1) {
    const score = getScore(step * SLOPE_STEP);
    best = score > best.score ? { slope: step * SLOPE_STEP, score } : best;
  }
  return best.slope;
};

// A frame encloses its sloping line, whose letters are at least as high as wide.
const getSlopeLimit = ({ text, frame: { width, height } }) =>
  text.length < MIN_LIMITING_TEXT_LENGTH
    ? MAX_SLOPE
    : (height - width / text.length) / width;

/**
 * Estimates how far the margins lean (`marginSlope`, from lines that share a left edge
 * or a centre) and the rows descend (`rowSlope`). Perspective makes the two differ.
 */
export const estimateSkew = lines => {
  const maxSlope = lines.reduce(
    (limit, line) => Math.min(limit, getSlopeLimit(line)),
    MAX_SLOPE,
  );
  const pairs = listNeighbourPairs(lines.map(line => line.frame));
  const marginSlope = fitSlope(pairs, getMarginError, 0, maxSlope);
  return {
    marginSlope,
    rowSlope: fitSlope(pairs, getRowError, marginSlope, maxSlope),
  };
};
