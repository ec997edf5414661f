import type { KeyValueStore } from '@fleetlog/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const deviceStorage: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? undefined),
  setMany: (entries) => AsyncStorage.multiSet(entries),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};
