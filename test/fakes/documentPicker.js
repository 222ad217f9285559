import { createResultQueue } from './resultQueue';

/**
 * `queueDocument(name, content)` takes bytes, or a string that it encodes as
 * UTF-8. By default the picker is cancelled.
 */
export const createFakeDocumentPicker = () => {
  const documents = createResultQueue(() => null);

  return {
    pickDocument: documents.dequeue,
    queueDocument: (name, content) => {
      const bytes = Uint8Array.from(Buffer.from(content));
      documents.enqueue({
        name,
        byteCount: bytes.length,
        readBytes: async () => bytes,
      });
    },
    queueError: documents.enqueue,
  };
};
