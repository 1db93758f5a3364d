import type { Directory } from 'expo-file-system';

import { pickFolder } from '@/lib/pick-folder';

/** iOS refuses a name that is taken. Android numbers it by itself. */
function freeName(folder: Directory, stem: string): string {
  const taken = new Set(folder.list().map(({ name }) => name.normalize().toLowerCase()));
  for (let number = 1; ; number++) {
    const name = number === 1 ? `${stem}.csv` : `${stem} (${number}).csv`;
    if (!taken.has(name.toLowerCase())) return name;
  }
}

/** Into a folder that the player picks, over no other file. False when the picker is closed. */
export async function saveCsv(stem: string, text: string): Promise<boolean> {
  const folder = await pickFolder();
  if (!folder) return false;
  const file = folder.createFile(freeName(folder, stem), 'text/csv');
  try {
    file.write(text);
  } catch (error) {
    // Half a set would pass for the whole.
    file.delete();
    throw error;
  }
  return true;
}
