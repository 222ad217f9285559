import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileSharer } from '../../src/services/fileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_URI = 'file:///mock/cache/seeds.csv';

const shareText = text =>
  fileSharer.shareFile({ fileName: 'seeds.csv', mimeType: 'text/csv', text });

test('the share sheet receives the file and its MIME type', async () => {
  await shareText('name');

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType: 'text/csv' });
});

test('the text is written as UTF-8, including a byte order mark', async () => {
  await shareText('\uFEFFé');

  expect([...(await new File(FILE_URI).bytes())]).toEqual([
    0xef, 0xbb, 0xbf, 0xc3, 0xa9,
  ]);
});

test('a later export replaces the file', async () => {
  await shareText('first export');
  await shareText('second');

  expect(await new File(FILE_URI).text()).toBe('second');
});
