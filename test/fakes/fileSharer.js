/** `setShareError` takes an Error, or null to recover. */
export const createFakeFileSharer = () => {
  const sharedFiles = [];
  let shareError = null;

  return {
    shareFile: async ({ fileName, mimeType, text }) => {
      if (!/^[^/]+\.\w+$/.test(fileName)) {
        throw new Error(`fileName needs an extension and no "/": ${fileName}`);
      }
      if (typeof mimeType !== 'string' || typeof text !== 'string') {
        throw new Error('mimeType and text must be strings');
      }
      if (shareError) {
        throw shareError;
      }
      sharedFiles.push({ fileName, mimeType, text });
    },
    sharedFiles,
    setShareError: error => {
      shareError = error;
    },
  };
};
