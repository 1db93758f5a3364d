import { askedAboutSchema, type Song } from '@/data/songs/song';
import { originalRhythm } from '@/data/songs/song-rhythm';
import { sameJson } from '@/lib/stored-data';

import { AI_CALL_PROBLEMS, type AiProblem } from './ai-problem';

/** A request under way, or how the latest ended. It outlasts the screen that started it. */
export type AiAttempt = 'pending' | AiProblem | null;

export type AiStatus = 'none' | 'pending' | 'done' | 'failed';

/** Advice that came later, from another device, ends a failure. */
const standingFailure = ({ aiFailure, aiResult }: Song) =>
  aiFailure && aiFailure.at >= (aiResult?.at ?? '') ? aiFailure : null;

export function aiStatusOf(song: Song, attempt?: AiAttempt): AiStatus {
  if (attempt === 'pending') return attempt;
  return standingFailure(song) ? 'failed' : song.aiResult ? 'done' : 'none';
}

/** Null also for a failure whose cause format 1 did not keep. */
export function aiProblemOf(song: Song, attempt?: AiAttempt): AiProblem | null {
  if (attempt === 'pending') return null;
  return attempt ?? AI_CALL_PROBLEMS.find((problem) => problem === standingFailure(song)?.problem) ?? null;
}

export const askedAbout = (song: Song) =>
  askedAboutSchema.parse({ ...originalRhythm(song), correction: song.correction });

export const isAdviceOutdated = (song: Song) =>
  song.aiResult !== null && !sameJson(song.aiResult.askedAbout, askedAbout(song));
