import type { MonoAudio } from '@/core/audio/mono-audio';

import { hearSong } from './hear-song';
import { estimatePulse } from './pulse/estimate-pulse';
import { accentsOf } from './sections/accents';
import { chooseExcerpts, withBands } from './signal/excerpts';
import { measureRecording } from './signal/recording';
import type { RhythmOutcome, Sliced } from './types';

/** Finds tempo, meter, groove and feel in a few excerpts, then counts and hears the whole song by them. */
export function* analyzeRhythm(song: MonoAudio): Sliced<RhythmOutcome> {
  const excerpts = chooseExcerpts(song);
  if (excerpts.length === 0) return { ok: false, problem: 'silent' };
  const recording = yield* measureRecording(song);
  const pulse = yield* estimatePulse(excerpts.map((excerpt) => withBands(excerpt, recording)));
  if (!pulse) return { ok: false, problem: 'noPulse' };
  const { rhythm, beatBpm } = pulse;
  const { drumPart, times } = yield* hearSong(recording, beatBpm, rhythm);
  const features = { ...rhythm.features, ...accentsOf(drumPart.loops[0], rhythm.timeSig) };
  return { ok: true, rhythm: { ...rhythm, features, drumPart }, times };
}
