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

export const ImageManipulator = {
  manipulate: uri => {
    let targetSize = {};
    const context = retainObject({
      resize: size => {
        targetSize = size;
        return context;
      },
      renderAsync: async () => {
        const { width, height } = JSON.parse(await new File(uri).text());
        const scale =
          targetSize.width / width || targetSize.height / height || 1;
        return createImage({ width: width * scale, height: height * scale });
      },
    });
    return context;
  },
};
