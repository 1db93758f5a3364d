import type { keyVault as phoneVault } from './key-vault';

// A browser has no keychain, so the key lasts only as long as the page.
let held: string | null = null;

export const keyVault: typeof phoneVault = {
  read: async () => held,
  async write(key) {
    held = key;
  },
  async remove() {
    held = null;
  },
};
