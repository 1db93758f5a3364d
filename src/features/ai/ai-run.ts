import type { Language } from '@/constants/languages';
import { catalogStore } from '@/data/pedal/catalog-store';
import { settingsStore } from '@/data/settings/settings-store';
import { songStore } from '@/data/songs/song-store';
import { createStore } from '@/lib/store';
import { timeAfter } from '@/lib/stored-data';

import { createAiClient } from './ai-client';
import { cleanKey, fitsInHeader, readAiKey } from './ai-key';
import { buildPayload } from './ai-payload';
import type { AiCallProblem, AiProblem } from './ai-problem';
import { usableReply } from './ai-reply';
import { askedAbout, type AiAttempt } from './ai-status';
import { isOffline } from './connection';

/** By song id. A problem stands here only when the song's record does not hold it. */
export const aiAttemptsStore = createStore<ReadonlyMap<string, AiAttempt>>(new Map());

const noteAttempt = (id: string, attempt: AiAttempt) =>
  aiAttemptsStore.set(new Map(aiAttemptsStore.get()).set(id, attempt));

async function recordFailure(id: string, problem: AiCallProblem): Promise<AiProblem | null> {
  if (problem === 'offline') return problem;
  const saved = await songStore.edit(id, ({ aiResult }) => ({
    aiFailure: { problem, at: timeAfter(aiResult?.at) },
  }));
  // The cause is what the player needs to hear, also when it could not be stored.
  return saved.ok ? null : problem;
}

/** Gives the problem that the record does not hold, if any. */
async function askAbout(id: string, language: Language): Promise<AiProblem | null> {
  const key = await readAiKey();
  if (key === null) return 'noKey';
  if (await isOffline()) return 'offline';
  const song = songStore.get().items.get(id);
  if (!song) return null;

  const catalog = catalogStore.get();
  const model = settingsStore.get().aiModel;
  const answer = await createAiClient(key).rank(buildPayload(song, catalog), { model, language });
  if (!answer.ok) return recordFailure(id, answer.problem);

  const catalogIds = catalog.patterns.map((pattern) => pattern.id);
  const reply = usableReply(answer.value, catalogIds);
  if (!reply) return recordFailure(id, 'badReply');
  const aiResult = { ...reply, model, at: new Date().toISOString(), askedAbout: askedAbout(song) };
  const saved = await songStore.edit(id, () => ({ aiResult, aiFailure: null }));
  return saved.ok ? null : saved.problem;
}

/** Does nothing while this song's request is under way, so that the player is billed once. */
export async function runAi(id: string, language: Language): Promise<void> {
  if (aiAttemptsStore.get().get(id) === 'pending') return;
  noteAttempt(id, 'pending');
  noteAttempt(id, await askAbout(id, language).catch(() => 'serviceError' as const));
}

/** Tests the typed key without saving it, or the saved key when nothing is typed. */
export async function testAiKey(typedKey = ''): Promise<AiProblem | null> {
  const key = cleanKey(typedKey) || (await readAiKey());
  if (key === null) return 'noKey';
  if (!fitsInHeader(key)) return 'keyRejected';
  return (await isOffline()) ? 'offline' : createAiClient(key).checkKey();
}
