import * as keychain from 'react-native-keychain';

import { keyValueStorage } from './keyValueStorage';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(async () => ({ password: 'tokens' })),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({ service: 'session' })),
}));
// Under Jest, MMKV uses its own in-memory store and needs no Nitro module.
jest.mock('react-native-nitro-modules', () => ({}));

beforeEach(() => jest.clearAllMocks());

test('reads a secret that this installation stored', async () => {
  await secureStorage.setItem('stored', 'tokens');
  expect(await secureStorage.getItem('stored')).toBe('tokens');
});

test('discards a secret of a previous installation', async () => {
  expect(await secureStorage.getItem('stale')).toBeNull();
  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: 'stale',
  });
});

test('reads null when the keychain has lost a secret', async () => {
  await secureStorage.setItem('lost', 'tokens');
  keychain.getGenericPassword.mockResolvedValueOnce(false);
  expect(await secureStorage.getItem('lost')).toBeNull();
});

test('reads null after a removal', async () => {
  await secureStorage.setItem('removed', 'tokens');
  await secureStorage.removeItem('removed');
  expect(await secureStorage.getItem('removed')).toBeNull();
});

test('rejects when the keychain refuses a write', async () => {
  keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(secureStorage.setItem('a', 'b')).rejects.toThrow('keychain');
});

test('reads a stored string', () => {
  keyValueStorage.setString('cursor', '12');
  expect(keyValueStorage.getString('cursor')).toBe('12');
});

test('omits a removed key from the list', () => {
  keyValueStorage.setString('queue', '[]');
  keyValueStorage.remove('queue');
  expect(keyValueStorage.getAllKeys()).not.toContain('queue');
});
