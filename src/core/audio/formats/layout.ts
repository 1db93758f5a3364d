import { AudioError } from '../types';

const MAX_CHANNELS = 32;
const MIN_RATE = 4000;
const MAX_RATE = 768_000;

/** Decoders size their buffers by these two, so a damaged header must not reach them. */
export function checkLayout(channels: number, sampleRate: number): void {
  const isSane =
    channels >= 1 && channels <= MAX_CHANNELS && sampleRate >= MIN_RATE && sampleRate <= MAX_RATE;
  if (!isSane) throw new AudioError('unreadable');
}
