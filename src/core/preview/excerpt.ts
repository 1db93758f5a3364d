import { ANALYSIS_RATE } from '@/core/audio/mono-audio';
import type { BeatTimes, Rhythm } from '@/core/music/rhythm';

/** Song, drums and output all run at this rate, since the phones' player does not resample a buffer. */
export const PREVIEW_RATE = ANALYSIS_RATE;

/** Samples kept from before the first bar line, which the loop's end fades into. */
export const LEAD_IN = Math.round(0.03 * PREVIEW_RATE);

export const FULL_SCALE = 32767;

/** Resampling to a speaker's rate overshoots the samples a little. */
export const HEADROOM = 0.85;

export interface TrackedSong {
  readonly rhythm: Rhythm;
  readonly times: BeatTimes;
}

/** Whole bars of one section. */
export interface ExcerptBars {
  /** Its place in the drum part's sections. */
  readonly section: number;
  readonly bars: number;
  /** How many beats were tracked from the song's first bar line to this one. */
  readonly firstBeat: number;
  /** Each tracked beat and the closing bar line, in seconds from the opening one. */
  readonly beats: readonly number[];
}

export interface Excerpt extends ExcerptBars {
  /** Mono, from `LEAD_IN` before the opening bar line, with its peak at full scale. */
  readonly pcm: Int16Array;
  /** As a share of full scale. */
  readonly rms: number;
}

export const toSamples = (seconds: number) => Math.round(seconds * PREVIEW_RATE);

export const excerptLength = ({ beats }: ExcerptBars) => LEAD_IN + toSamples(beats[beats.length - 1]);
