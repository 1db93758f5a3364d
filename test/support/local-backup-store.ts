import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { BackupStore } from '../../src/data/backup/backup-store';

export const localBackupStore = (folder: string): BackupStore => ({
  place: { kind: 'folder', folderName: basename(folder) },
  isAvailable: async () => existsSync(folder),
  list: async () => readdirSync(folder),
  read: async (name) => readFileSync(join(folder, name), 'utf8'),
  write: async (name, json) => writeFileSync(join(folder, name), json, { flag: 'wx' }),
  remove: async (name) => rmSync(join(folder, name)),
});

export const textsIn = (folder: string) =>
  readdirSync(folder).map((name) => readFileSync(join(folder, name), 'utf8'));
