import { createFakePhotoFiles } from '../../fakes/photoFiles';

// A grey image of 8 by 8 pixels.
const JPEG_BYTES = Buffer.from(
  '/9j/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAv/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AT//Z',
  'base64',
);

const sendTransfer = async ({ url, accessToken }, method, body) => {
  const headers = {
    Authorization: `Bearer ${accessToken}`,
    'Content-Type': 'image/jpeg',
  };
  const response = await fetch(url, { method, headers, body });
  await response.arrayBuffer();
  return response.status;
};

/** The photo service with transfers over HTTP and a movable base directory. */
export const createHttpPhotoFiles = () => {
  const fake = createFakePhotoFiles();
  let baseDirectory = 'documents';

  return {
    ...fake,
    findPhotoUri: async fileName =>
      fake.files.has(fileName) ? `file:///${baseDirectory}/${fileName}` : null,
    uploadPhoto: async (fileName, request) => {
      // The fake rejects a missing file.
      await fake.uploadPhoto(fileName, request);
      return sendTransfer(request, 'PUT', JPEG_BYTES);
    },
    downloadPhoto: async (fileName, request) => {
      const status = await sendTransfer(request, 'GET');
      if (status === 200) {
        fake.files.set(fileName, request.url);
      }
      return status;
    },
    setBaseDirectory: directory => {
      baseDirectory = directory;
    },
  };
};
