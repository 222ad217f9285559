import path from 'node:path';
import vm from 'node:vm';
import { buildSync } from 'esbuild';
import {
  createSeedRows,
  createWorkbook,
  readFixture,
} from './spreadsheetFiles';

const bundleForPhone = contents =>
  buildSync({
    stdin: { contents, resolveDir: path.join(__dirname, '../..') },
    bundle: true,
    write: false,
    platform: 'browser',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
  }).outputFiles[0].text;

// Beyond the language, the context has only these globals of React Native and
// Expo's UTF-8 decoder: no Worker, Buffer, DOMParser or other encodings.
const createPhoneContext = () => {
  const context = vm.createContext({ setTimeout, TextEncoder });
  vm.runInContext(
    'globalThis.HermesInternal = {}; globalThis.Blob = class {};',
    context,
  );
  for (const source of [
    `import { TextDecoder } from './node_modules/expo/src/winter/TextDecoder';
     globalThis.TextDecoder = TextDecoder;`,
    `import { parseSpreadsheet } from './src/spreadsheet';
     globalThis.parseBytes = bytes => parseSpreadsheet(Uint8Array.from(bytes));`,
  ]) {
    vm.runInContext(bundleForPhone(source), context);
  }
  return context;
};

const { parseBytes } = createPhoneContext();

test.each([
  ['Windows-1252 text', readFixture('dutch-excel.csv'), 'Maïs'],
  ['UTF-8 text', Buffer.from('Name\nMâche'), 'Mâche'],
  ['UTF-16 text', Buffer.from('\ufeffName\nMâche', 'utf16le'), 'Mâche'],
  ['a workbook', readFixture('merged-headers.xlsx'), 'Möhre'],
  ['a sheet over 512 KB', createWorkbook(createSeedRows(4000)), 'Carrot'],
])('reads %s without Node or browser globals', async (_, bytes, name) => {
  const { packets } = await parseBytes(bytes);

  expect(packets[0].name).toBe(name);
});
