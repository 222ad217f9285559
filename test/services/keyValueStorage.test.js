import { nativeModules } from './helpers/nativeModules';
import { keyValueStorage } from '../../src/services/keyValueStorage';

const { RNCAsyncStorage } = nativeModules;

beforeEach(() => {
  RNCAsyncStorage.entries.clear();
  jest.clearAllMocks();
});

test('multiGet returns the values in key order, and null for an absent key', async () => {
  await keyValueStorage.multiSet([
    ['a', '1'],
    ['b', '2'],
  ]);

  expect(await keyValueStorage.multiGet(['b', 'c', 'a'])).toEqual([
    ['b', '2'],
    ['c', null],
    ['a', '1'],
  ]);
});

test('multiGet reads at most 500 keys in one native call', async () => {
  const keys = Array.from({ length: 1200 }, (_, index) => `key${index}`);

  const pairs = await keyValueStorage.multiGet(keys);

  expect(pairs.map(([key]) => key)).toEqual(keys);
  expect(
    RNCAsyncStorage.multiGet.mock.calls.map(([batch]) => batch.length),
  ).toEqual([500, 500, 200]);
});

test.each([
  ['multiGet', ['a']],
  ['multiSet', [['a', '1']]],
  ['multiRemove', ['a']],
])('a failed %s rejects with one Error', async (method, argument) => {
  RNCAsyncStorage[method].mockImplementationOnce((_, callback) =>
    callback([{ message: 'disk I/O error' }]),
  );

  await expect(keyValueStorage[method](argument)).rejects.toStrictEqual(
    new Error('disk I/O error'),
  );
});
