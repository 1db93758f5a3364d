import type { AudioProblem } from '@/features/audio/types';
import type { Rhythm } from '@/features/rhythm/types';

export type AnalysisStage = 'decoding' | 'tempo' | 'groove' | 'matching';

export const ANALYSIS_STAGES: readonly AnalysisStage[] = ['decoding', 'tempo', 'groove', 'matching'];

export type AnalysisProblem = AudioProblem | 'silent' | 'noPulse' | 'cancelled';

export type AnalysisOutcome =
  | { readonly ok: true; readonly durationSec: number; readonly rhythm: Rhythm }
  | { readonly ok: false; readonly problem: AnalysisProblem };

export interface AnalysisOptions {
  readonly signal?: AbortSignal;
  /** Called once as each stage begins. `matching` is the caller's: it ranks the rhythm that it gets. */
  readonly onStage?: (stage: AnalysisStage) => void;
}
