import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { File } from 'expo-file-system';

// Android returns a content:// uri, which may belong to a cloud provider.
const readDocumentBytes = async uri => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const file = new File(copy.localUri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
};

const createDocument = ({ uri, name, size }) => {
  // On iOS keepLocalCopy moves the picked file, so it can run only once.
  let bytesPromise;
  return {
    // A provider may omit the name and the size.
    name: name ?? '',
    byteCount: size ?? 0,
    readBytes: () => (bytesPromise ??= readDocumentBytes(uri)),
  };
};

export const documentPicker = {
  pickDocument: async () => {
    try {
      // No type filter: providers label CSV files with many MIME types,
      // application/octet-stream among them.
      const [result] = await pick();
      return createDocument(result);
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
