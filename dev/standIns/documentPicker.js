import { chooseFile } from '../browserFiles';

export const documentPicker = {
  pickDocument: async () => {
    const file = await chooseFile();
    return (
      file && {
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      }
    );
  },
};
