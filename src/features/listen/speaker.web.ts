import { PREVIEW_RATE } from '@/core/preview/excerpt';

import type { Speaker } from './types';

/** A browser's first context waits for its audio process to start, which a tap should not. */
export const CONNECTS_EARLY = true;

export function createSpeaker(onTaken: () => void): Speaker {
  const graph = new AudioContext({ sampleRate: PREVIEW_RATE });
  void graph.suspend();
  // A browser resumes an interrupted context by itself once the call is over.
  graph.onstatechange = () => graph.state === 'interrupted' && onTaken();
  return { graph, open: () => graph.resume(), close: () => graph.suspend() };
}
