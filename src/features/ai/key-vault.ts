import * as SecureStore from 'expo-secure-store';

const NAME = 'aiKey';
// Keeps the key out of iCloud and computer backups of the phone.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keyVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(NAME, OPTIONS),
  write: (key: string): Promise<void> => SecureStore.setItemAsync(NAME, key, OPTIONS),
  remove: (): Promise<void> => SecureStore.deleteItemAsync(NAME, OPTIONS),
};
