import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import { createSecureStoreAdapter } from './secureStore';
import { createSqliteAdapter } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test('the session is stored readable on a locked phone, and on this device only', async () => {
  await createSecureStoreAdapter().write('session', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a statement that fails is finalized and reports its own error', async () => {
  const statement = {
    executeForRawResultAsync: jest.fn().mockRejectedValue(new Error('database or disk is full')),
    finalizeAsync: jest.fn().mockRejectedValue(new Error('finalize failed')),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  const connection = await createSqliteAdapter().open('test.db');
  await expect(connection.query('insert', [])).rejects.toThrow('disk is full');
  expect(statement.finalizeAsync).toHaveBeenCalled();
});
