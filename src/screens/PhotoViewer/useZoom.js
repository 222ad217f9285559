import { useMemo } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { INITIAL_ZOOM, MIN_SCALE, panZoom, scaleZoom } from './zoomGeometry';

const CENTRE = { x: 0, y: 0 };
const DOUBLE_TAP_FACTOR = 2.5;

const createZoomController = viewport => {
  let zoom = INITIAL_ZOOM;
  const scale = new Animated.Value(zoom.scale);
  const offset = new Animated.ValueXY();

  const setZoom = nextZoom => {
    zoom = nextZoom;
    scale.setValue(zoom.scale);
    offset.setValue({ x: zoom.x, y: zoom.y });
  };
  const zoomBy = (factor, focus = CENTRE) =>
    setZoom(scaleZoom(zoom, factor, focus, viewport));
  const resetZoom = () => setZoom(INITIAL_ZOOM);
  const toFocus = (x, y) => ({
    x: x - viewport.width / 2,
    y: y - viewport.height / 2,
  });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
    zoomBy(scaleChange, toFocus(focalX, focalY)),
  );
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setZoom(panZoom(zoom, { x: changeX, y: changeY }, viewport)),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) =>
      zoom.scale > MIN_SCALE
        ? resetZoom()
        : zoomBy(DOUBLE_TAP_FACTOR, toFocus(x, y)),
    );

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    transform: [...offset.getTranslateTransform(), { scale }],
    zoomBy,
    resetZoom,
  };
};

/** Returns the gesture, transform and commands that zoom a full-screen view. */
export const useZoom = () => {
  const { width, height } = useWindowDimensions();
  return useMemo(
    () => createZoomController({ width, height }),
    [width, height],
  );
};
