import { nativeModules } from './helpers/nativeModules';
import { tokenStorage } from '../../src/services/tokenStorage';

const { RNCAsyncStorage, RNKeychainManager } = nativeModules;
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

beforeEach(() => tokenStorage.save(TOKENS));

test('load returns the saved tokens', async () => {
  expect(await tokenStorage.load()).toEqual(TOKENS);
});

test('load returns null after clear', async () => {
  await tokenStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});

test('tokens left in the keychain by an earlier installation are deleted', async () => {
  RNCAsyncStorage.entries.clear();

  expect(await tokenStorage.load()).toBeNull();
  expect(RNKeychainManager.items.size).toBe(0);
});

test('tokens are stored for this device only', () => {
  const [options] =
    RNKeychainManager.setGenericPasswordForOptions.mock.lastCall;

  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('a keychain read error rejects and keeps the tokens', async () => {
  RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('User interaction is not allowed.'),
  );

  await expect(tokenStorage.load()).rejects.toThrow('not allowed');
  expect(await tokenStorage.load()).toEqual(TOKENS);
});

test('save rejects when the keychain resolves false', async () => {
  RNKeychainManager.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(tokenStorage.save(TOKENS)).rejects.toThrow('did not store');
});
