import type { Pace } from '@/lib/pacer';

import type { Clip } from './clip';
import { downmix } from './downmix';
import { MIN_SECONDS } from './limits';
import { secondsOf, type Stretch } from './stretches';
import { AudioError } from './types';

export interface ChannelAudio {
  readonly channels: readonly Float32Array[];
  readonly sampleRate: number;
}

/** At damage it may reject, or give only the sound that came before. */
export type DecodeClip = (clip: Clip) => Promise<ChannelAudio>;

interface Steps {
  readonly clipFrom: (fromSec: number) => Promise<Clip>;
  readonly decode: DecodeClip;
  readonly pace: Pace;
}

/** How far a decoder's output may fall short of a sound clip's length. */
const SLACK_SECONDS = 0.5;
/** About one FLAC frame. It doubles for as long as nothing decodes. */
const FIRST_SKIP_SECONDS = 0.1;
/** Each one is copied up to the end of the song, so this bounds the work on a ruined file. */
const MAX_CLIPS = 64;
/** With less, what is left may be only an intro, at a tempo of its own. */
const LEAST_SHARE = 2 / 3;

async function decodeStretch(clip: Clip, { decode, pace }: Steps): Promise<Stretch | null> {
  const audio = await decode(clip).catch((error: unknown) => {
    if (error instanceof AudioError) throw error;
    return null;
  });
  await pace();
  if (!audio?.channels[0]?.length) return null;
  const { channels, sampleRate } = audio;
  const samples = (await downmix(channels, pace)).subarray(Math.round((clip.leadSec ?? 0) * sampleRate));
  return samples.length > 0 ? { fromSec: clip.fromSec, sampleRate, samples } : null;
}

/** A sound file is one clip. Another begins wherever the stream changes, and after each place where the decoder stops. */
export async function decodeClips(first: Clip, endSec: number, steps: Steps): Promise<Stretch[]> {
  const stretches: Stretch[] = [];
  let skipSec = FIRST_SKIP_SECONDS;
  for (let clip = first, count = 0; clip.ranges.length > 0 && count < MAX_CLIPS; count++) {
    const stretch = await decodeStretch(clip, steps);
    if (stretch) stretches.push(stretch);
    skipSec = stretch ? FIRST_SKIP_SECONDS : 2 * skipSec;
    const resumeSec = clip.fromSec + (stretch ? secondsOf(stretch) : 0) + skipSec;
    const nextSec = resumeSec < clip.toSec - SLACK_SECONDS ? resumeSec : clip.toSec;
    if (nextSec >= endSec - SLACK_SECONDS) break;
    clip = await steps.clipFrom(nextSec);
  }

  const heardSec = stretches.reduce((sum, stretch) => sum + secondsOf(stretch), 0);
  if (heardSec > 0 && heardSec >= LEAST_SHARE * endSec - SLACK_SECONDS) return stretches;
  throw new AudioError(heardSec < MIN_SECONDS ? 'unreadable' : 'damaged');
}
