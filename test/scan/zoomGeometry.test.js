import {
  INITIAL_ZOOM,
  panZoom,
  scaleZoom,
} from '../../src/screens/PhotoViewer/zoomGeometry';

const VIEWPORT = { width: 400, height: 800 };

test('keeps the point under the fingers in position', () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 100, y: -50 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

test('stops zooming in at six times', () => {
  expect(scaleZoom(INITIAL_ZOOM, 50, { x: 0, y: 0 }, VIEWPORT).scale).toBe(6);
});

test('stops panning at the edge of the photo', () => {
  expect(
    panZoom({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, VIEWPORT),
  ).toEqual({ scale: 2, x: 200, y: -400 });
});
