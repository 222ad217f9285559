import TextRecognition from '@react-native-ml-kit/text-recognition';

import { encodeJpeg } from './encodeJpeg';

export const textRecognizer = {
  recognizeLines: async uri => {
    // On iOS, ML Kit raises a native exception for a file that it cannot
    // decode. Re-encoding rejects instead, and yields upright coordinates.
    const uprightFile = await encodeJpeg(uri, { quality: 0.95 });
    try {
      const { blocks } = await TextRecognition.recognize(uprightFile.uri);
      return blocks
        .flatMap(block => block.lines)
        .map(({ text, frame }) => (frame ? { text, frame } : { text }));
    } finally {
      uprightFile.delete();
    }
  },
};
