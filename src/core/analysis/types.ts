import type { AudioProblem, DecodedAudio } from '@/core/audio/types';
import type { BeatTimes, Rhythm } from '@/core/music/rhythm';

export type AnalysisStage = 'decoding' | 'tempo' | 'groove' | 'matching';

export const ANALYSIS_STAGES: readonly AnalysisStage[] = ['decoding', 'tempo', 'groove', 'matching'];

export type AnalysisProblem = AudioProblem | 'silent' | 'noPulse' | 'cancelled';

export interface HeardSong {
  readonly audio: DecodedAudio;
  readonly rhythm: Rhythm;
  readonly times: BeatTimes;
}

export type AnalysisOutcome =
  ({ readonly ok: true } & HeardSong) | { readonly ok: false; readonly problem: AnalysisProblem };

export interface AnalysisOptions {
  readonly signal?: AbortSignal;
  /** Called once as each stage begins. `matching` is the caller's: it ranks the rhythm that it gets. */
  readonly onStage?: (stage: AnalysisStage) => void;
}
