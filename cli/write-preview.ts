import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { previewWav } from '@/core/preview/preview-wav';

import type { Report } from './analyze-file';

/** What Windows forbids, and a start that would hide the file or pass for an option. */
const UNSAFE_IN_NAME = /[<>:"/\\|?*]|^[.-]/g;
/** Of four bytes each at most, these leave room for the ending within a name's 255. */
const MAX_TITLE_CHARACTERS = 58;

export const isPreviewName = (name: string) => / - preview( \d+)?\.wav$/.test(name);

/** Gives the new file's name. A name that is taken gets a number. */
export async function writePreview(folder: string, report: Report): Promise<string> {
  const wav = await previewWav(report.audio, report, report.ranking[0]);
  if (!wav) throw new Error('no whole bar was found, or the pattern could not be read');
  const title = Array.from(report.title.replace(UNSAFE_IN_NAME, '_')).slice(0, MAX_TITLE_CHARACTERS).join('');
  for (let number = 1; ; number++) {
    const name = `${title} - preview${number > 1 ? ` ${number}` : ''}.wav`;
    try {
      await writeFile(join(folder, name), wav, { flag: 'wx' });
      return name;
    } catch (error) {
      const { code, syscall } = error as NodeJS.ErrnoException;
      if (code === 'EEXIST') continue;
      if (syscall === 'write') await rm(join(folder, name));
      throw error;
    }
  }
}
