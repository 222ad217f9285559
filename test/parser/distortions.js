// Changes that a camera or a recognizer makes to the lines of one side.
const SHUFFLE_STRIDE = 7919;

const rotateFrame = ({ left, top, width, height }, degrees) => {
  const [sine, cosine] = [Math.sin, Math.cos].map(getRatio =>
    getRatio((degrees * Math.PI) / 180),
  );
  const [x, y] = [left + width / 2, top + height / 2];
  const newWidth = width * Math.abs(cosine) + height * Math.abs(sine);
  const newHeight = height * Math.abs(cosine) + width * Math.abs(sine);
  return {
    left: Math.round(x * cosine - y * sine - newWidth / 2),
    top: Math.round(x * sine + y * cosine - newHeight / 2),
    width: Math.round(newWidth),
    height: Math.round(newHeight),
  };
};

const createSkew = degrees => lines =>
  lines.map(line => ({ ...line, frame: rotateFrame(line.frame, degrees) }));

const shuffleLines = lines =>
  lines
    .map((line, index) => ({ line, key: ((index + 1) * SHUFFLE_STRIDE) % 31 }))
    .sort((first, second) => first.key - second.key)
    .map(({ line }) => line);

const addEdgeText = lines =>
  lines.length === 0
    ? lines
    : [
        ...lines.slice(0, 2),
        {
          text: 'EC rules and standards 0412 B',
          frame: { left: 8, top: 60, width: 26, height: 420 },
        },
        ...lines.slice(2),
      ];

export const DISTORTIONS = {
  'shuffled lines': shuffleLines,
  'no frames': lines => lines.map(({ text }) => ({ text })),
  'skewed by 3°': createSkew(3),
  'skewed by -6°': createSkew(-6),
  'turned by 90°': createSkew(90),
  'turned by -90°': createSkew(-90),
  'sideways edge text': addEdgeText,
};

export const distortPacket = (packet, distortLines) => ({
  ...packet,
  frontLines: distortLines(packet.frontLines),
  backLines: distortLines(packet.backLines),
});
