import { createCollection } from '@/data/collection/collection';
import { keysWithPrefix } from '@/data/collection/record-storage';
import { plainLine } from '@/lib/plain-text';
import type { WriteResult } from '@/lib/write-result';

import { songFromFormat1 } from './format-1';
import type { NewSong } from './new-song';
import { songSchema } from './song';
import { titleProblem, type TitleProblem } from './title';

export const songStore = createCollection({
  name: 'songs',
  schema: songSchema,
  fromFormat1: songFromFormat1,
  // Format 1's keys, so that converting a song is one write, which lands whole or not at all.
  storage: keysWithPrefix('analysis:'),
  localFields: ['aiFailure'],
});

export const saveSong = ({ id, ...values }: NewSong) => songStore.add(id, values);

export async function renameSong(id: string, text: string): Promise<WriteResult<TitleProblem | 'notSaved'>> {
  const title = plainLine(text);
  const problem = titleProblem(title);
  return problem ? { ok: false, problem } : songStore.edit(id, () => ({ title }));
}
