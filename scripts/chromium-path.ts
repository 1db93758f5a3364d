import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const FOLDERS: string[] = (process.env.PATH ?? '').split(delimiter);

/** CHROMIUM_PATH, or the browser on PATH. With neither, Playwright uses its own download. */
export const chromiumPath =
  process.env.CHROMIUM_PATH ??
  FOLDERS.flatMap((folder) => NAMES.map((name) => join(folder, name))).find(existsSync);
