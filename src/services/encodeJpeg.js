import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/**
 * Writes the image at `sourceUri` to a new JPEG in the cache directory and
 * returns that File. Encoding from pixels applies the EXIF orientation and
 * drops all metadata, including the location. `getCrop(size)` returns the
 * rectangle to keep; `maxEdgePx` never enlarges.
 */
export const encodeJpeg = async (
  sourceUri,
  { quality, getCrop, maxEdgePx = Infinity },
) => {
  const context = ImageManipulator.manipulate(sourceUri);
  let image;

  const renderImage = async () => {
    const previousImage = image;
    image = await context.renderAsync();
    previousImage?.release();
  };

  try {
    await renderImage();
    if (getCrop) {
      context.crop(getCrop({ width: image.width, height: image.height }));
      await renderImage();
    }
    const { width, height } = image;
    if (Math.max(width, height) > maxEdgePx) {
      context.resize(
        width > height ? { width: maxEdgePx } : { height: maxEdgePx },
      );
      await renderImage();
    }
    const { uri } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    return new File(uri);
  } finally {
    // The garbage collector does not see the size of a native bitmap.
    image?.release();
    context.release();
  }
};
