const MIN_SIDEWAYS_TEXT_LENGTH = 4;
const MIN_SIDEWAYS_SHARE = 0.6;

const isLong = ({ text }) => text.length >= MIN_SIDEWAYS_TEXT_LENGTH;

export const isSideways = line =>
  isLong(line) && line.frame.height > line.frame.width * 1.2;

const rotateClockwise = ({ left, top, width, height }) => ({
  left: -top - height,
  top: left,
  width: height,
  height: width,
});

const rotateAnticlockwise = ({ left, top, width, height }) => ({
  left: top,
  top: -left - width,
  width: height,
  height: width,
});

// Most lines are recognized after the line that they follow in print.
const advancesRightwards = lines =>
  lines
    .slice(1)
    .reduce(
      (sum, { frame }, index) =>
        sum + Math.sign(frame.left - lines[index].frame.left),
      0,
    ) > 0;

/**
 * Turns the frames of a sideways photo upright, since a phone that is held flat above
 * a packet cannot tell which way is up. `lines` are in the order of recognition.
 */
export const rotateUpright = lines => {
  const sidewaysLines = lines.filter(isSideways);
  if (
    sidewaysLines.length <=
    lines.filter(isLong).length * MIN_SIDEWAYS_SHARE
  ) {
    return lines;
  }
  const rotateFrame = advancesRightwards(sidewaysLines)
    ? rotateClockwise
    : rotateAnticlockwise;
  return lines.map(({ text, frame }) => ({ text, frame: rotateFrame(frame) }));
};
