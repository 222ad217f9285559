export const drawShape = (color, path) => `<path fill="${color}" d="${path}"/>`;

export const drawLine = (color, width, path) =>
  `<path fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" d="${path}"/>`;

export const drawEllipse = (color, x, y, radiusX, radiusY = radiusX) =>
  `<ellipse fill="${color}" cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}"/>`;

/** Draws a circle at each `[x, y]` of `centers`. */
export const drawDots = (color, radius, centers) =>
  centers.map(([x, y]) => drawEllipse(color, x, y, radius)).join('');

/** Moves `shapes`, drawn around the origin, to `x`, `y`; `angle` is clockwise. */
export const transformShapes = ([x, y, angle = 0, scale = 1], ...shapes) =>
  `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${shapes.join('')}</g>`;

/** Repeats `shapes` `count` times around the origin. */
export const drawRing = (count, ...shapes) =>
  Array.from({ length: count }, (_, index) =>
    transformShapes([0, 0, Math.round((index * 360) / count)], ...shapes),
  ).join('');

/** Draws a pointed leaf, 12 units long, that grows up from the origin. */
export const drawLeaf = (color, veinColor) =>
  drawShape(color, 'M0 0C-5.5-2-5-8.5 0-12C5-8.5 5.5-2 0 0Z') +
  drawLine(veinColor, 0.8, 'M0-.5V-8');

/** Draws a leaf with three round lobes that grows up from the origin. */
export const drawLobedLeaf = color =>
  drawDots(color, 2.3, [
    [-2.6, -2.6],
    [0, -5.2],
    [2.6, -2.6],
    [0, -2],
  ]);
