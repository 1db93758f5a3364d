import { createPacer } from '@/lib/pacer';

import { bufferSource, type ByteSource } from './byte-source';
import type { Clip } from './clip';
import { downmix } from './downmix';
import { MAX_SECONDS, MIN_SECONDS } from './limits';
import { prepareClip } from './prepare-clip';
import { AudioError, type AudioDecoder } from './types';

export interface ChannelAudio {
  readonly channels: readonly Float32Array[];
  readonly sampleRate: number;
}

/** All that differs between a phone, a browser and Node. */
export interface BackEnd {
  open(uri: string): Promise<ByteSource & { close?(): unknown }>;
  decode(clip: Clip, source: ByteSource, maxSeconds: number): Promise<ChannelAudio>;
}

/** How far a decoder's output may fall short of the header's length. */
const SLACK_SECONDS = 0.5;

export function channelsOf(buffer: {
  numberOfChannels: number;
  sampleRate: number;
  getChannelData(channel: number): Float32Array;
}): ChannelAudio {
  const channels = Array.from({ length: buffer.numberOfChannels }, (_, index) =>
    buffer.getChannelData(index),
  );
  return { channels, sampleRate: buffer.sampleRate };
}

export const createDecoder = (backEnd: BackEnd): AudioDecoder => ({
  async decode(uri, maxSeconds = MAX_SECONDS, signal) {
    const pace = createPacer(signal);
    const file = await backEnd.open(uri);
    try {
      const source = bufferSource(file, pace);
      const clip = await prepareClip(source, maxSeconds);
      const { channels, sampleRate } = await backEnd
        .decode(clip, source, maxSeconds)
        .catch((cause: unknown) => {
          throw cause instanceof AudioError ? cause : new AudioError('unreadable', { cause });
        });
      // Decoders stop at the damage in a file, which must not pass for a short song.
      const leastSeconds = Math.min(clip.durationSec, maxSeconds, MIN_SECONDS) - SLACK_SECONDS;
      if (!(channels[0]?.length / sampleRate >= leastSeconds)) throw new AudioError('unreadable');
      const kept = channels.map((channel) => channel.subarray(0, Math.round(maxSeconds * sampleRate)));
      return { samples: await downmix(kept, pace), sampleRate, durationSec: clip.durationSec };
    } finally {
      await file.close?.();
    }
  },
});
