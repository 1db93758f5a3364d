import type { Language } from '@/constants/languages';
import { catalogStore } from '@/data/pedal/catalog-store';
import { settingsStore } from '@/data/settings/settings-store';
import type { Analysis } from '@/data/songs/song';
import { editAnalysis, historyStore } from '@/data/songs/song-store';
import { createStore } from '@/lib/store';

import { createAiClient } from './ai-client';
import { cleanKey, fitsInHeader, readAiKey } from './ai-key';
import { buildPayload } from './ai-payload';
import type { AiProblem } from './ai-problem';
import { usableReply } from './ai-reply';
import { isOffline } from './connection';

export type AiStatus = Analysis['aiStatus'] | 'pending';

/** The ids of the songs whose request is under way. */
export const pendingAiStore = createStore<ReadonlySet<string>>(new Set());

export const aiStatusOf = (analysis: Analysis, pendingIds: ReadonlySet<string>): AiStatus =>
  pendingIds.has(analysis.id) ? 'pending' : analysis.aiStatus;

async function recordFailure(id: string, problem: AiProblem): Promise<AiProblem> {
  if (problem === 'offline') return problem;
  // The cause is what the player needs to hear, also when the status could not be stored.
  await editAnalysis(id, ({ aiResult }) => ({
    aiStatus: 'failed',
    aiResult: aiResult && { ...aiResult, errorCode: problem },
  }));
  return problem;
}

async function askAbout(id: string, language: Language): Promise<AiProblem | null> {
  const key = await readAiKey();
  if (key === null) return 'noKey';
  if (await isOffline()) return 'offline';
  const analysis = historyStore.get().analyses.get(id);
  if (!analysis) return null;

  const catalog = catalogStore.get();
  const model = settingsStore.get().aiModel;
  const answer = await createAiClient(key).rank(buildPayload(analysis, catalog), { model, language });
  if (!answer.ok) return recordFailure(id, answer.problem);

  const catalogIds = catalog.patterns.map((pattern) => pattern.id);
  const reply = usableReply(answer.value, catalogIds);
  if (!reply) return recordFailure(id, 'badReply');
  const aiResult = { ...reply, model, at: new Date().toISOString(), errorCode: null };
  return editAnalysis(id, () => ({ aiStatus: 'done', aiResult }));
}

const runs = new Map<string, Promise<AiProblem | null>>();

/** A second call for the same song joins the first, so that the player is billed once. */
export function runAi(id: string, language: Language): Promise<AiProblem | null> {
  const run =
    runs.get(id) ??
    askAbout(id, language).finally(() => {
      runs.delete(id);
      pendingAiStore.set(new Set(runs.keys()));
    });
  pendingAiStore.set(new Set(runs.set(id, run).keys()));
  return run;
}

/** Tests the typed key without saving it, or the saved key when nothing is typed. */
export async function testAiKey(typedKey = ''): Promise<AiProblem | null> {
  const key = cleanKey(typedKey) || (await readAiKey());
  if (key === null) return 'noKey';
  if (!fitsInHeader(key)) return 'keyRejected';
  return (await isOffline()) ? 'offline' : createAiClient(key).checkKey();
}
