const FILE_NAME_PATTERN = /^\w[\w.-]*$/;

const assertFileName = fileName => {
  if (!FILE_NAME_PATTERN.test(fileName)) {
    throw new Error(`fileName must match ${FILE_NAME_PATTERN}: ${fileName}`);
  }
};

/**
 * `files` maps each stored file name to its content: the source uri.
 * `remoteFiles` maps urls to content; pass one Map to several fakes to share a
 * server. `transfers` records every upload and download.
 * `setTransferResult` forces an HTTP status or an Error; null resets it.
 */
export const createFakePhotoFiles = ({ remoteFiles = new Map() } = {}) => {
  const files = new Map();
  const transfers = [];
  let saveError = null;
  let forcedTransferResult = null;

  const runTransfer = (transfer, copyContent) => {
    if (!transfer.url || !transfer.accessToken) {
      throw new Error('A transfer requires url and accessToken');
    }
    transfers.push(transfer);
    if (forcedTransferResult instanceof Error) {
      throw forcedTransferResult;
    }
    return forcedTransferResult ?? copyContent();
  };

  return {
    savePhoto: async (sourceUri, fileName) => {
      assertFileName(fileName);
      if (!/^(file|content):\/\//.test(sourceUri)) {
        throw new Error(`sourceUri must be a local uri: ${sourceUri}`);
      }
      if (saveError) {
        throw saveError;
      }
      files.set(fileName, sourceUri);
    },
    findPhotoUri: async fileName =>
      files.has(fileName) ? `file:///documents/photos/${fileName}` : null,
    listPhotos: async () => [...files.keys()],
    deletePhoto: async fileName => {
      files.delete(fileName);
    },
    uploadPhoto: async (fileName, { url, accessToken }) => {
      if (!files.has(fileName)) {
        throw Object.assign(new Error(`No photo file named ${fileName}`), {
          code: 'missing_file',
        });
      }
      return runTransfer({ method: 'PUT', fileName, url, accessToken }, () => {
        remoteFiles.set(url, files.get(fileName));
        return 204;
      });
    },
    downloadPhoto: async (fileName, { url, accessToken }) => {
      assertFileName(fileName);
      return runTransfer({ method: 'GET', fileName, url, accessToken }, () => {
        const [urlWithoutQuery] = url.split('?');
        if (!remoteFiles.has(urlWithoutQuery)) {
          return 404;
        }
        files.set(fileName, remoteFiles.get(urlWithoutQuery));
        return 200;
      });
    },
    clearImageCache: async () => {},
    files,
    remoteFiles,
    transfers,
    setSaveError: error => {
      saveError = error;
    },
    setTransferResult: result => {
      forcedTransferResult = result;
    },
  };
};
