import type { MonoAudio } from '@/core/audio/mono-audio';
import type { RankItem } from '@/core/ranking/types';
import { createPacer } from '@/lib/pacer';

import { arrangePreview, patternToPlay } from './arrange-preview';
import { loopSeconds } from './beat-grid';
import { chooseBars } from './choose-bars';
import { cutExcerpt } from './cut-excerpt';
import { drumLoop } from './drum-loop';
import { encodeWav } from './encode-wav';
import { HEADROOM, PREVIEW_RATE, toSamples, type TrackedSong } from './excerpt';
import { writeScaled } from './samples';
import { songLoop } from './song-loop';

const SHORTEST_SEC = 10;

function repeated(loop: Float32Array): Float32Array {
  const turns = Math.ceil(toSamples(SHORTEST_SEC) / loop.length);
  const samples = new Float32Array(turns * loop.length);
  for (let turn = 0; turn < turns; turn++) writeScaled(samples, turn * loop.length, loop, HEADROOM);
  return samples;
}

/** The song's main section on the left and the pattern on the right. Null with no whole bar, or an unread pattern. */
export async function previewWav(
  audio: MonoAudio,
  song: TrackedSong,
  match: RankItem,
): Promise<Uint8Array | null> {
  const [bars] = chooseBars(song);
  const drums = bars && patternToPlay(match, bars.section);
  if (!drums) return null;
  const arrangement = arrangePreview(drums, { detected: song.rhythm, corrected: song.rhythm }, bars);
  const pace = createPacer();
  const loops = [
    await songLoop(await cutExcerpt(audio, bars, pace), loopSeconds(arrangement.grid), pace),
    await drumLoop(arrangement, pace),
  ];
  return encodeWav(loops.map(repeated), PREVIEW_RATE);
}
