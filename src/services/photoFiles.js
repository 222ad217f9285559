import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import BlobUtil from 'react-native-blob-util';

import { createCodedError } from './createCodedError';
import { encodeJpeg } from './encodeJpeg';

const STORED_JPEG_OPTIONS = { quality: 0.8, maxEdgePx: 1600 };
const INACTIVITY_TIMEOUT_MS = 15000;
const TRANSFER_TIMEOUT_MS = 120000;

// The iOS container path changes between launches, so only names are stored.
const getPhotoDirectory = () => new Directory(Paths.document, 'photos');

const getPhotoFile = fileName => new File(getPhotoDirectory(), fileName);

// react-native-blob-util takes paths, not file:// uris.
const getPath = file => decodeURIComponent(file.uri.replace('file://', ''));

const deleteIfPresent = file => {
  if (file.exists) {
    file.delete();
  }
};

// A photo appears under its name only when it is complete.
const movePhotoFile = ({ uri }, fileName) => {
  getPhotoDirectory().create({ idempotent: true });
  // move() changes the uri of its File, so the caller's instance is not used.
  return new File(uri).move(getPhotoFile(fileName), { overwrite: true });
};

// The library's own timeout does not end a transfer that is slow but active.
const waitForStatus = async task => {
  const timeoutId = setTimeout(() => task.cancel(), TRANSFER_TIMEOUT_MS);
  try {
    return (await task).info().status;
  } finally {
    clearTimeout(timeoutId);
  }
};

export const photoFiles = {
  savePhoto: async (sourceUri, fileName) =>
    movePhotoFile(await encodeJpeg(sourceUri, STORED_JPEG_OPTIONS), fileName),

  findPhotoUri: async fileName => {
    const file = getPhotoFile(fileName);
    return file.exists ? file.uri : null;
  },

  listPhotos: async () => {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map(file => file.name) : [];
  },

  deletePhoto: async fileName => deleteIfPresent(getPhotoFile(fileName)),

  uploadPhoto: async (fileName, { url, accessToken }) => {
    const file = getPhotoFile(fileName);
    // The library would send a missing file as an empty body.
    if (!file.exists || file.size === 0) {
      throw createCodedError('missing_file', `No photo file named ${fileName}`);
    }
    return waitForStatus(
      BlobUtil.config({ timeout: INACTIVITY_TIMEOUT_MS }).fetch(
        'PUT',
        url,
        {
          Authorization: `Bearer ${accessToken}`,
          'Content-Type': 'image/jpeg',
        },
        BlobUtil.wrap(getPath(file)),
      ),
    );
  },

  downloadPhoto: async (fileName, { url, accessToken }) => {
    // The library writes the body of an error response to the path too.
    const temporaryFile = new File(Paths.cache, `${randomUUID()}.download`);
    try {
      const status = await waitForStatus(
        BlobUtil.config({
          timeout: INACTIVITY_TIMEOUT_MS,
          path: getPath(temporaryFile),
        }).fetch('GET', url, { Authorization: `Bearer ${accessToken}` }),
      );
      if (status === 200) {
        await movePhotoFile(temporaryFile, fileName);
      }
      return status;
    } finally {
      deleteIfPresent(temporaryFile);
    }
  },

  clearImageCache: async () => {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
