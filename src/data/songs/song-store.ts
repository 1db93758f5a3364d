import type { Correction } from '@/core/music/correction';
import { plainLine } from '@/lib/plain-text';
import { createQueue } from '@/lib/promises';
import { createStore } from '@/lib/store';
import { timeAfter } from '@/lib/stored-data';

import type { Analysis } from './song';
import { readHistory, writeAnalyses, writePurgeMark, type StoredHistory } from './stored-history';
import { titleProblem, type TitleProblem } from './title';

export interface History extends StoredHistory {
  /** The storage could not be read, so saved songs may be missing here. */
  readonly unreadable: boolean;
}

export type SaveProblem = 'notSaved';

/** Holds only what is stored: a change shows once its write has succeeded. */
export const historyStore = createStore<History>({
  analyses: new Map(),
  purgedIds: new Set(),
  damagedIds: new Set(),
  unreadable: false,
});

const inTurn = createQueue();
const stored = (id: string) => historyStore.get().analyses.get(id);

async function put(written: readonly Analysis[]): Promise<SaveProblem | null> {
  if (written.length === 0) return null;
  if (!(await writeAnalyses(written))) return 'notSaved';
  const history = historyStore.get();
  const analyses = new Map(history.analyses);
  const purgedIds = new Set(history.purgedIds);
  const damagedIds = new Set(history.damagedIds);
  for (const analysis of written) {
    analyses.set(analysis.id, analysis);
    purgedIds.delete(analysis.id);
    damagedIds.delete(analysis.id);
  }
  historyStore.set({ ...history, analyses, purgedIds, damagedIds });
  return null;
}

async function purgeIfDeleted(id: string): Promise<void> {
  if (!stored(id)?.deleted) return;
  // If this write fails, the record is still stored as deleted, and the next start purges it.
  await writePurgeMark(id);
  const history = historyStore.get();
  const analyses = new Map(history.analyses);
  analyses.delete(id);
  historyStore.set({ ...history, analyses, purgedIds: new Set(history.purgedIds).add(id) });
}

/** Also finishes the deletions whose undo window the app did not live to see end. */
export const loadHistory = () =>
  inTurn(async () => {
    const history = await readHistory().catch(() => null);
    historyStore.set({ ...(history ?? historyStore.get()), unreadable: history === null });
    for (const { id, deleted } of history?.analyses.values() ?? []) {
      if (deleted) await purgeIfDeleted(id);
    }
  });

export const saveAnalysis = (analysis: Analysis) => inTurn(() => put(stored(analysis.id) ? [] : [analysis]));

/** Edits the record as it is when its turn comes. A song that is gone by then stays gone. */
export const editAnalysis = (id: string, edit: (analysis: Analysis) => Partial<Analysis> | null) =>
  inTurn(async () => {
    const analysis = stored(id);
    const changes = analysis && edit(analysis);
    return changes ? put([{ ...analysis, updatedAt: timeAfter(analysis.updatedAt), ...changes }]) : null;
  });

export async function renameAnalysis(id: string, text: string): Promise<TitleProblem | SaveProblem | null> {
  const title = plainLine(text);
  return titleProblem(title) ?? editAnalysis(id, (analysis) => (analysis.title === title ? null : { title }));
}

export const correctAnalysis = (id: string, correction: Correction | null) =>
  editAnalysis(id, () => ({ correction }));

export const purgeAnalysis = (id: string) => inTurn(() => purgeIfDeleted(id));

/** Merges by id and keeps the newer `updatedAt`. Null when nothing could be stored. */
export const importAnalyses = (incoming: readonly Analysis[]) =>
  inTurn(async () => {
    const newer = incoming.filter(({ id, updatedAt }) => updatedAt > (stored(id)?.updatedAt ?? ''));
    const updated = newer.filter(({ id }) => stored(id)).length;
    return (await put(newer)) ? null : { added: newer.length - updated, updated };
  });
