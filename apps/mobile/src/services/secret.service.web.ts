import type { SecretSlot } from './device.types';
import { deviceStorage } from './storage.service';

const KEY = 'device/session';

export const sessionSecret: SecretSlot = {
  read: async () => (await deviceStorage.getMany([KEY]))[0] ?? null,
  write: (secret) => deviceStorage.setMany([[KEY, secret]]),
  clear: () => deviceStorage.removeMany([KEY]),
};
