import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { expoSecureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const EXPECTED_OPTIONS = { keychainAccessible: 'this device only' };

test('setItem uses the keychain class that stays on this phone', async () => {
  await expoSecureStorage.setItem('appLock', 'on');

  expect(setItemAsync).toHaveBeenCalledWith('appLock', 'on', EXPECTED_OPTIONS);
});

test('getItem returns the stored value', async () => {
  jest.mocked(getItemAsync).mockResolvedValue('on');

  expect(await expoSecureStorage.getItem('appLock')).toBe('on');
  expect(getItemAsync).toHaveBeenCalledWith('appLock', EXPECTED_OPTIONS);
});

test('getItem rejects, and does not return null, while the phone is locked', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(expoSecureStorage.getItem('appLock')).rejects.toThrow('User interaction is not allowed');
});

test('deleteItem deletes the key', async () => {
  await expoSecureStorage.deleteItem('entitlement');

  expect(deleteItemAsync).toHaveBeenCalledWith('entitlement', EXPECTED_OPTIONS);
});
