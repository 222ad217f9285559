import { createStore, del, get, keys, set } from 'idb-keyval';
import { encodeImage, loadBitmap } from '../browserFiles';

const MAX_SIDE_PIXELS = 1600;
const TRANSFER_TIMEOUT_MS = 60000;

const store = createStore('sowshelf-photos', 'photos');
const uriByFileName = new Map();

const releaseUri = fileName => {
  URL.revokeObjectURL(uriByFileName.get(fileName));
  uriByFileName.delete(fileName);
};

const writePhoto = async (fileName, blob) => {
  await set(fileName, blob, store);
  releaseUri(fileName);
};

const requestMedia = ({ url, accessToken }, options) =>
  fetch(url, {
    ...options,
    headers: { Authorization: `Bearer ${accessToken}` },
    signal: AbortSignal.timeout(TRANSFER_TIMEOUT_MS),
  });

export const photoFiles = {
  savePhoto: async (sourceUri, fileName) => {
    const bitmap = await loadBitmap(sourceUri);
    const longSide = Math.max(bitmap.width, bitmap.height);
    const scale = Math.min(1, MAX_SIDE_PIXELS / longSide);
    await writePhoto(
      fileName,
      await encodeImage(bitmap, { type: 'image/jpeg', scale }),
    );
  },

  findPhotoUri: async fileName => {
    const blob = await get(fileName, store);
    if (!blob) {
      return null;
    }
    if (!uriByFileName.has(fileName)) {
      uriByFileName.set(fileName, URL.createObjectURL(blob));
    }
    return uriByFileName.get(fileName);
  },

  listPhotos: () => keys(store),

  deletePhoto: async fileName => {
    await del(fileName, store);
    releaseUri(fileName);
  },

  uploadPhoto: async (fileName, target) => {
    const body = await get(fileName, store);
    if (!body) {
      throw Object.assign(new Error(`Photo file ${fileName} does not exist`), {
        code: 'missing_file',
      });
    }
    const response = await requestMedia(target, { method: 'PUT', body });
    return response.status;
  },

  downloadPhoto: async (fileName, source) => {
    const response = await requestMedia(source);
    if (response.status === 200) {
      await writePhoto(fileName, await response.blob());
    }
    return response.status;
  },

  clearImageCache: async () => [...uriByFileName.keys()].forEach(releaseUri),
};
