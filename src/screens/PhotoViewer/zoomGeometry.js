// A zoom is `{scale, x, y}`: the photo is scaled about the centre of the
// viewport, then moved by (x, y). Points are relative to that centre.
export const MIN_SCALE = 1;
const MAX_SCALE = 6;
export const INITIAL_ZOOM = { scale: MIN_SCALE, x: 0, y: 0 };

const clamp = (value, minimum, maximum) =>
  Math.min(Math.max(value, minimum), maximum);

/** Moves `zoom` without letting an edge of the photo area enter the viewport. */
export const panZoom = ({ scale, x, y }, change, viewport) => {
  const maxX = ((scale - 1) * viewport.width) / 2;
  const maxY = ((scale - 1) * viewport.height) / 2;
  return {
    scale,
    x: clamp(x + change.x, -maxX, maxX),
    y: clamp(y + change.y, -maxY, maxY),
  };
};

/** Multiplies the scale by `factor`, keeping what is under `focus` in position. */
export const scaleZoom = (zoom, factor, focus, viewport) => {
  const scale = clamp(zoom.scale * factor, MIN_SCALE, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (zoom.x - focus.x) * growth,
    y: (zoom.y - focus.y) * growth,
  };
  return panZoom({ ...zoom, scale }, change, viewport);
};
