import { ANALYSIS_RATE } from '@/core/audio/mono-audio';

export const SAMPLES_PER_FRAME = 256;
/** Half a frame, 6 ms: fine enough to tell a stick's attack from a string's. */
export const SAMPLES_PER_TICK = 128;
export const FRAMES_PER_SEC = ANALYSIS_RATE / SAMPLES_PER_FRAME;

export const framesPerBeat = (bpm: number): number => (60 * FRAMES_PER_SEC) / bpm;
export const bpmOfPeriod = (frames: number): number => (60 * FRAMES_PER_SEC) / frames;
