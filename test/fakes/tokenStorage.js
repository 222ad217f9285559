/** `setReadError` and `setWriteError` take an Error, or null to recover. */
export const createFakeTokenStorage = () => {
  let storedJson = null;
  let readError = null;
  let writeError = null;

  const writeJson = async json => {
    if (writeError) {
      throw writeError;
    }
    storedJson = json;
  };

  return {
    load: async () => {
      if (readError) {
        throw readError;
      }
      return JSON.parse(storedJson);
    },
    save: tokens => writeJson(JSON.stringify(tokens)),
    clear: () => writeJson(null),
    setReadError: error => {
      readError = error;
    },
    setWriteError: error => {
      writeError = error;
    },
  };
};
