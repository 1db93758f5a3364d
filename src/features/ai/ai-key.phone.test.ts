import { WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import { hasAiKeyStore, readAiKey, removeAiKey, saveAiKey } from './ai-key';
import { newPhone, phone } from '../../../test/support/phone/device';

beforeEach(async () => {
  newPhone();
  await readAiKey();
});

test('a pasted key is trimmed, and kept in the keychain of this device only', async () => {
  expect(await saveAiKey(' \u200bsk-ant-abc\r\n')).toEqual({ ok: true });
  expect([...phone.keychain.values()]).toEqual([
    { value: 'sk-ant-abc', options: { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY } },
  ]);
  expect([hasAiKeyStore.get(), phone.storage.size]).toEqual([true, 0]);
});

test('Remove deletes it, also when tapped twice', async () => {
  await saveAiKey('sk-ant-abc');
  expect(await Promise.all([removeAiKey(), removeAiKey()])).toEqual([{ ok: true }, { ok: true }]);
  expect([hasAiKeyStore.get(), phone.keychain.size]).toEqual([false, 0]);
});

test('text that is no key does not replace the saved one', async () => {
  await saveAiKey('sk-ant-abc');
  expect([await saveAiKey('  '), await saveAiKey('sk-ant-…abc')]).toMatchObject([
    { problem: 'keyEmpty' },
    { problem: 'keyMalformed' },
  ]);
  expect(await readAiKey()).toBe('sk-ant-abc');
});

test('a keychain that fails is reported', async () => {
  await saveAiKey('sk-ant-abc');
  phone.keychainBroken = true;
  expect([await saveAiKey('sk-ant-new'), await removeAiKey()]).toMatchObject([
    { problem: 'keyNotSaved' },
    { problem: 'keyNotRemoved' },
  ]);
  expect(hasAiKeyStore.get()).toBe(true);
  expect(await readAiKey()).toBeNull();
});
