// Stands in for expo-image-manipulator, whose classes are entirely native. An
// image file holds its description as JSON.
import { File } from 'expo-file-system';

import { writeFile } from './files';

export const SaveFormat = { JPEG: 'jpeg' };

/** The contexts and images that have not been released. */
export const retainedObjects = new Set();

const retainObject = object => {
  retainedObjects.add(object);
  return Object.assign(object, {
    release: () => retainedObjects.delete(object),
  });
};

const createImage = ({ width, height }) =>
  retainObject({
    width,
    height,
    saveAsync: async ({ format }) => {
      const uri = 'file:///mock/cache/manipulated.jpg';
      writeFile(uri, JSON.stringify({ format, width, height }));
      return { uri, width, height };
    },
  });

const cropSize = (size, rectangle) => {
  if (!rectangle) {
    return size;
  }
  const { originX, originY, width, height } = rectangle;
  if (!(originX + width <= size.width && originY + height <= size.height)) {
    throw new Error('The crop rectangle must lie inside the image');
  }
  return { width, height };
};

export const ImageManipulator = {
  manipulate: uri => {
    let targetSize = {};
    let cropRectangle = null;
    const context = retainObject({
      crop: rectangle => {
        cropRectangle = rectangle;
        return context;
      },
      resize: size => {
        targetSize = size;
        return context;
      },
      renderAsync: async () => {
        const { width, height } = cropSize(
          JSON.parse(await new File(uri).text()),
          cropRectangle,
        );
        const scale =
          targetSize.width / width || targetSize.height / height || 1;
        return createImage({ width: width * scale, height: height * scale });
      },
    });
    return context;
  },
};
