import { nativeModules } from './helpers/nativeModules';
import { File } from 'expo-file-system';
import { photoFiles } from '../../src/services/photoFiles';
import { clearFiles, listCacheFiles, writeFile } from './helpers/files';
import { retainedObjects } from './helpers/imageManipulator';

jest.mock('expo-image-manipulator', () =>
  require('./helpers/imageManipulator'),
);

const { cancelRequest, fetchBlob } = nativeModules.ReactNativeBlobUtil;
const SOURCE_URI = 'file:///mock/cache/source.png';
const PHOTO_URI = 'file:///mock/document/photos/a.jpg';
const REQUEST = { url: 'https://api.test/media/a.jpg', accessToken: 'token' };

// The native module reports every HTTP status as a success.
const setResponse = (status, body) =>
  fetchBlob.mockImplementation((...parameters) => {
    const [{ path }] = parameters;
    if (path) {
      writeFile(`file://${path}`, body);
    }
    setImmediate(
      parameters.at(-1),
      null,
      path ? 'path' : 'utf8',
      path ?? body,
      { status },
    );
  });

const savePhotoOfSize = size => {
  writeFile(SOURCE_URI, JSON.stringify(size));
  return photoFiles.savePhoto(SOURCE_URI, 'a.jpg');
};

beforeEach(() => {
  clearFiles();
  fetchBlob.mockReset();
});

afterEach(() => jest.useRealTimers());

describe('stored photos', () => {
  test.each([
    [
      { width: 3000, height: 4000 },
      { width: 1200, height: 1600 },
    ],
    [
      { width: 4000, height: 3000 },
      { width: 1600, height: 1200 },
    ],
    [
      { width: 600, height: 800 },
      { width: 600, height: 800 },
    ],
  ])('a photo of %j is stored as a JPEG of %j', async (size, expectedSize) => {
    await savePhotoOfSize(size);

    expect(JSON.parse(await new File(PHOTO_URI).text())).toEqual({
      format: 'jpeg',
      ...expectedSize,
    });
  });

  test('savePhoto releases its native bitmaps', async () => {
    await savePhotoOfSize({ width: 3000, height: 4000 });

    expect(retainedObjects.size).toBe(0);
  });

  test('findPhotoUri returns the uri of a stored photo', async () => {
    writeFile(PHOTO_URI, 'jpeg');

    expect(await photoFiles.findPhotoUri('a.jpg')).toBe(PHOTO_URI);
  });

  test('listPhotos returns the file names', async () => {
    writeFile(PHOTO_URI, 'jpeg');

    expect(await photoFiles.listPhotos()).toEqual(['a.jpg']);
  });

  test('listPhotos is empty before the first photo', async () => {
    expect(await photoFiles.listPhotos()).toEqual([]);
  });

  test('deletePhoto is idempotent', async () => {
    writeFile(PHOTO_URI, 'jpeg');

    await photoFiles.deletePhoto('a.jpg');
    await photoFiles.deletePhoto('a.jpg');

    expect(await photoFiles.findPhotoUri('a.jpg')).toBeNull();
  });
});

describe('uploadPhoto', () => {
  beforeEach(() => writeFile(PHOTO_URI, 'jpeg'));

  test('sends the file as the body of a PUT', async () => {
    setResponse(204, '');

    await photoFiles.uploadPhoto('a.jpg', REQUEST);

    expect(fetchBlob.mock.lastCall.slice(2, 6)).toEqual([
      'PUT',
      'https://api.test/media/a.jpg',
      { Authorization: 'Bearer token', 'Content-Type': 'image/jpeg' },
      'ReactNativeBlobUtil-file:///mock/document/photos/a.jpg',
    ]);
  });

  test('returns an error status', async () => {
    setResponse(401, '{}');

    expect(await photoFiles.uploadPhoto('a.jpg', REQUEST)).toBe(401);
  });

  test('rejects for a missing file', async () => {
    await expect(
      photoFiles.uploadPhoto('absent.jpg', REQUEST),
    ).rejects.toMatchObject({ code: 'missing_file' });
  });

  test('rejects on a network failure', async () => {
    fetchBlob.mockImplementation((...parameters) =>
      setImmediate(parameters.at(-1), 'Failed to connect'),
    );

    await expect(photoFiles.uploadPhoto('a.jpg', REQUEST)).rejects.toThrow(
      'Failed to connect',
    );
  });

  test('cancels a transfer that exceeds the timeout', async () => {
    jest.useFakeTimers();

    const upload = photoFiles.uploadPhoto('a.jpg', REQUEST);
    jest.runOnlyPendingTimers();

    await expect(upload).rejects.toThrow('canceled');
    expect(cancelRequest).toHaveBeenCalledTimes(1);
  });
});

describe('downloadPhoto', () => {
  test('stores the body of a 200 response', async () => {
    setResponse(200, 'jpeg');

    expect(await photoFiles.downloadPhoto('a.jpg', REQUEST)).toBe(200);
    expect(await new File(PHOTO_URI).text()).toBe('jpeg');
  });

  test('discards the body of an error response', async () => {
    setResponse(404, '{"code":"not_found"}');

    expect(await photoFiles.downloadPhoto('a.jpg', REQUEST)).toBe(404);
    expect([...listCacheFiles(), ...(await photoFiles.listPhotos())]).toEqual(
      [],
    );
  });
});
