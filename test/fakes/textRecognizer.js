import { createResultQueue } from './resultQueue';

const toLine = line => (typeof line === 'string' ? { text: line } : line);

/**
 * `queueLines` takes the next photo's lines, as strings or `{text, frame}`;
 * `queueError` makes the next call reject. By default a photo has no text.
 */
export const createFakeTextRecognizer = () => {
  const results = createResultQueue(() => []);
  const recognizedUris = [];

  return {
    recognizeLines: async uri => {
      if (!/^(file|content):\/\//.test(uri)) {
        throw new Error(`uri must start with file:// or content://: ${uri}`);
      }
      recognizedUris.push(uri);
      return results.dequeue();
    },
    queueLines: lines => results.enqueue(lines.map(toLine)),
    queueError: results.enqueue,
    recognizedUris,
  };
};
