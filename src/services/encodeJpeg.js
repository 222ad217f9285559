import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/**
 * Writes the image at `sourceUri` to a new JPEG in the cache directory and
 * returns that File. Encoding from pixels applies the EXIF orientation and
 * drops all metadata, including the location. `maxEdgePx` never enlarges.
 */
export const encodeJpeg = async (sourceUri, { quality, maxEdgePx }) => {
  const context = ImageManipulator.manipulate(sourceUri);
  let image;
  try {
    image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > maxEdgePx) {
      const fullSizeImage = image;
      image = await context
        .resize(width > height ? { width: maxEdgePx } : { height: maxEdgePx })
        .renderAsync();
      fullSizeImage.release();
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
