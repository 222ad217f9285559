import { nativeModules } from './helpers/nativeModules';
import { documentPicker } from '../../src/services/documentPicker';
import { writeFile } from './helpers/files';

const { keepLocalCopy, pick } = nativeModules.RNDocumentPicker;
const SOURCE_URI = 'content://downloads/document/7';
const COPY_URI = 'file:///mock/cache/copy/document';

beforeEach(() => {
  pick.mockResolvedValue([
    { uri: SOURCE_URI, name: 'seeds.csv', size: 3, type: 'text/csv' },
  ]);
  writeFile(COPY_URI, Uint8Array.of(0, 128, 255));
  keepLocalCopy.mockResolvedValue([
    { status: 'success', sourceUri: SOURCE_URI, localUri: COPY_URI },
  ]);
});

test('a picked document has its name and size', async () => {
  expect(await documentPicker.pickDocument()).toMatchObject({
    name: 'seeds.csv',
    byteCount: 3,
  });
});

test('readBytes returns the same content on every call', async () => {
  const { readBytes } = await documentPicker.pickDocument();

  expect([...(await readBytes())]).toEqual([0, 128, 255]);
  expect([...(await readBytes())]).toEqual([0, 128, 255]);
});

test('readBytes rejects when the copy resolves with an error status', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'error', sourceUri: SOURCE_URI, copyError: 'No space left' },
  ]);

  const { readBytes } = await documentPicker.pickDocument();

  await expect(readBytes()).rejects.toThrow('No space left');
});

test('a cancellation returns null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('any other picker error rejects', async () => {
  pick.mockRejectedValue({ code: 'ASYNC_OP_IN_PROGRESS' });

  await expect(documentPicker.pickDocument()).rejects.toMatchObject({
    code: 'ASYNC_OP_IN_PROGRESS',
  });
});
