import { phone } from './device';

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

function keychain(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  if (phone.keychainBroken) throw new Error('Could not decrypt the value');
  return phone.keychain;
}

export const getItemAsync = async (key: string) => keychain(key).get(key)?.value ?? null;
export const setItemAsync = async (key: string, value: string, options = {}) =>
  void keychain(key).set(key, { value, options });
export const deleteItemAsync = async (key: string) => void keychain(key).delete(key);
