import { PREVIEW_RATE } from '@/core/preview/excerpt';

import type { Speaker } from './types';

export function createSpeaker(onTaken: () => void): Speaker {
  const graph = new AudioContext({ sampleRate: PREVIEW_RATE });
  // A browser resumes an interrupted context by itself once the call is over.
  graph.onstatechange = () => graph.state === 'interrupted' && onTaken();
  return { graph, open: () => graph.resume(), close: () => graph.suspend() };
}
