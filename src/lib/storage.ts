import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage, StoredEntry } from './key-value-storage';
import { tryWrite } from './write-result';

export const storage: KeyValueStorage = {
  async read(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([key, text]): StoredEntry => [key, text ?? '']);
  },
  write: (entries) => tryWrite(() => AsyncStorage.multiSet(entries)),
};
