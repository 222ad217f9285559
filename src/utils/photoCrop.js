// Keeps text that slightly overhangs the frame.
const FRAME_MARGIN_FACTOR = 1.15;

const isLandscape = ({ width, height }) => width > height;

const rotateSize = ({ width, height }) => ({ width: height, height: width });

/**
 * Returns the pixels of a photo that lay in a frame at the centre of the camera
 * preview, as `{originX, originY, width, height}`. The photo covers the preview.
 * A phone held flat over a table may rotate the photo but not the preview.
 */
export const getFrameCrop = (photoSize, { previewSize, frameSize }) => {
  const [preview, frame] = [previewSize, frameSize].map(size =>
    isLandscape(photoSize) === isLandscape(previewSize)
      ? size
      : rotateSize(size),
  );
  const pixelsPerPoint = Math.min(
    photoSize.width / preview.width,
    photoSize.height / preview.height,
  );
  const [width, height] = ['width', 'height'].map(dimension =>
    Math.min(
      Math.round(frame[dimension] * FRAME_MARGIN_FACTOR * pixelsPerPoint),
      photoSize[dimension],
    ),
  );
  return {
    originX: Math.floor((photoSize.width - width) / 2),
    originY: Math.floor((photoSize.height - height) / 2),
    width,
    height,
  };
};
