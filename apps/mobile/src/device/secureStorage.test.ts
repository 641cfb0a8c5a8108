import { setItemAsync } from 'expo-secure-store';
import { secureStorage } from './secureStorage';

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';

test('keeps a 5 KB value under a Firebase key', async () => {
  const value = JSON.stringify({ name: 'श्रीकृष्ण 🏔'.repeat(100), token: 'x'.repeat(4000) });
  await secureStorage.setItem(FIREBASE_KEY, value);
  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(value);
});

test('an interrupted write leaves the previous value', async () => {
  await secureStorage.setItem(FIREBASE_KEY, 'a'.repeat(1200));
  setItemAsync.mockRejectedValueOnce(new Error('Interrupted'));
  await expect(secureStorage.setItem(FIREBASE_KEY, 'b'.repeat(1200))).rejects.toThrow();
  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe('a'.repeat(1200));
});

test('a removed value is gone', async () => {
  await secureStorage.setItem(FIREBASE_KEY, 'value');
  await secureStorage.removeItem(FIREBASE_KEY);
  expect(await secureStorage.getItem(FIREBASE_KEY)).toBeNull();
});
