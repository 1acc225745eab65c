import { setItemAsync } from 'expo-secure-store';

import { createDeviceSecretStore } from './deviceSecretStore';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 'afterFirstUnlock', setItemAsync: jest.fn() }));

test('a secret is stored so that it can be read while the device is locked', async () => {
  await createDeviceSecretStore().setSecret('databaseKey', 'ab');

  expect(setItemAsync).toHaveBeenCalledWith('databaseKey', 'ab', { keychainAccessible: 'afterFirstUnlock' });
});
