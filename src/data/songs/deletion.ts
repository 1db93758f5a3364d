import { createQueue } from '@/lib/promises';

import { editAnalysis, purgeAnalysis, type SaveProblem } from './song-store';

const UNDO_MS = 5000;

const purgeTimers = new Map<string, ReturnType<typeof setTimeout>>();
const inTurn = createQueue();

// `updatedAt` stays: a song that was deleted and brought back is no newer than an edit on another phone.
const markDeleted = (id: string, deleted: boolean) =>
  editAnalysis(id, (analysis) =>
    analysis.deleted === deleted ? null : { deleted, updatedAt: analysis.updatedAt },
  );

function stopPurgeTimer(id: string) {
  clearTimeout(purgeTimers.get(id));
  purgeTimers.delete(id);
}

function startPurgeTimer(id: string) {
  stopPurgeTimer(id);
  const purge = () => {
    stopPurgeTimer(id);
    void purgeAnalysis(id);
  };
  purgeTimers.set(id, setTimeout(purge, UNDO_MS));
}

export const deleteAnalysis = (id: string): Promise<SaveProblem | null> =>
  inTurn(async () => {
    const problem = await markDeleted(id, true);
    if (!problem) startPurgeTimer(id);
    return problem;
  });

/** An undo that could not be stored opens the window again, so that it can be tried once more. */
export const undoDelete = (id: string): Promise<SaveProblem | null> =>
  inTurn(async () => {
    stopPurgeTimer(id);
    const problem = await markDeleted(id, false);
    if (problem) startPurgeTimer(id);
    return problem;
  });
