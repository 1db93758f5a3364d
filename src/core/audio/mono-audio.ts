/** The decoders resample to this, so that the analysis need not. */
export const ANALYSIS_RATE = 22050;

export interface MonoAudio {
  readonly samples: Float32Array;
  readonly sampleRate: number;
}
