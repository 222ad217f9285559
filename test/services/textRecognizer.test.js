import { nativeModules } from './helpers/nativeModules';
import { textRecognizer } from '../../src/services/textRecognizer';
import { clearFiles, listCacheFiles, writeFile } from './helpers/files';
import { File } from 'expo-file-system';

jest.mock('expo-image-manipulator', () =>
  require('./helpers/imageManipulator'),
);

const { recognize } = nativeModules.TextRecognition;
const PHOTO_URI = 'file:///mock/cache/photo.heic';
const FRAME = { left: 10, top: 20, width: 300, height: 40 };

const createLine = (text, geometry) => ({
  text,
  ...geometry,
  elements: [{ text, ...geometry }],
  recognizedLanguages: [{ languageCode: 'en' }],
});

beforeEach(() => {
  clearFiles();
  recognize.mockReset();
  writeFile(PHOTO_URI, JSON.stringify({ width: 3000, height: 4000 }));
});

test('the lines of all blocks are returned, with a frame where there is one', async () => {
  recognize.mockResolvedValue({
    text: 'Carrot\nNantes\nRows 30 cm',
    blocks: [
      { lines: [createLine('Carrot', { frame: FRAME }), createLine('Nantes')] },
      { lines: [createLine('Rows 30 cm')] },
    ],
  });

  expect(await textRecognizer.recognizeLines(PHOTO_URI)).toStrictEqual([
    { text: 'Carrot', frame: FRAME },
    { text: 'Nantes' },
    { text: 'Rows 30 cm' },
  ]);
});

test('ML Kit receives a full-size JPEG', async () => {
  let image;
  recognize.mockImplementation(async uri => {
    image = JSON.parse(await new File(uri).text());
    return { text: '', blocks: [] };
  });

  await textRecognizer.recognizeLines(PHOTO_URI);

  expect(image).toEqual({ format: 'jpeg', width: 3000, height: 4000 });
});

test('an unreadable file rejects before it reaches ML Kit', async () => {
  await expect(
    textRecognizer.recognizeLines('file:///mock/cache/absent.jpg'),
  ).rejects.toThrow();
  expect(recognize).not.toHaveBeenCalled();
});

test('a failed recognition leaves no temporary file', async () => {
  recognize.mockRejectedValue(new Error('Text recognition failed'));

  await expect(textRecognizer.recognizeLines(PHOTO_URI)).rejects.toThrow(
    'Text recognition failed',
  );
  expect(listCacheFiles()).toEqual(['photo.heic']);
});
