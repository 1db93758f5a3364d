import { problemWithName } from '@/core/audio/file-name';
import { MAX_SECONDS, MIN_SECONDS } from '@/core/audio/limits';
import type { MonoAudio } from '@/core/audio/mono-audio';
import { AudioError, type AudioDecoder, type SongFile } from '@/core/audio/types';
import { analyzeRhythm } from '@/core/rhythm/analyze-rhythm';
import { GROOVE_STEPS, type RhythmOutcome } from '@/core/rhythm/types';
import { createPacer } from '@/lib/pacer';

import type { AnalysisOptions, AnalysisOutcome, AnalysisProblem, AnalysisStage } from './types';

const refuse = (problem: AnalysisProblem): AnalysisOutcome => ({ ok: false, problem });

async function listen(audio: MonoAudio, { signal, onStage }: AnalysisOptions): Promise<RhythmOutcome> {
  const pace = createPacer(signal);
  const work = analyzeRhythm(audio);
  let stage: AnalysisStage = 'tempo';
  onStage?.(stage);
  for (;;) {
    await pace();
    const step = work.next();
    if (step.done) return step.value;
    // The whole song's spectrum comes after the tempo, and the stages never go back.
    if (stage === 'tempo' && GROOVE_STEPS.some((name) => name === step.value)) {
      stage = 'groove';
      onStage?.(stage);
    }
  }
}

async function run(
  decoder: AudioDecoder,
  file: SongFile,
  options: AnalysisOptions,
): Promise<AnalysisOutcome> {
  const nameProblem = problemWithName(file.name);
  if (nameProblem) return refuse(nameProblem);

  options.onStage?.('decoding');
  const audio = await decoder
    .decode(file.uri, MAX_SECONDS, options.signal)
    .catch((error: unknown) => (error instanceof AudioError ? error.problem : 'unreadable'));
  if (options.signal?.aborted) return refuse('cancelled');
  if (typeof audio === 'string') return refuse(audio);
  if (audio.durationSec < MIN_SECONDS) return refuse('tooShort');

  const heard = await listen(audio, options);
  if (!heard.ok) return heard;
  options.onStage?.('matching');
  return { ...heard, audio };
}

/** From a song file to its rhythm, for the app and the command line alike. */
export function analyzeSong(
  decoder: AudioDecoder,
  file: SongFile,
  options: AnalysisOptions = {},
): Promise<AnalysisOutcome> {
  const { signal } = options;
  if (signal?.aborted) return Promise.resolve(refuse('cancelled'));
  return new Promise((resolve, reject) => {
    // A platform's decoder cannot be stopped, so Cancel answers now and the run ends by itself.
    signal?.addEventListener('abort', () => resolve(refuse('cancelled')));
    run(decoder, file, options).then(resolve, reject);
  });
}
