import * as SecureStore from 'expo-secure-store';
import type { SecretSlot } from './device.types';

const KEY = 'fleetlog.session';

export const sessionSecret: SecretSlot = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (secret) =>
    SecureStore.setItemAsync(KEY, secret, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
