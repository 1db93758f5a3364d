import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { tempFolder } from './phone/device';

export const OLD_PHONES_FILE = 'beatbuddy-patterns-2026-03-02T10-00-00-000Z-0a1b2c3d.json';

export function fileWith(text: string): string {
  const path = join(tempFolder(), 'picked.json');
  writeFileSync(path, text);
  return path;
}
