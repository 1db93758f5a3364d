import { createPacer } from '@/lib/pacer';

import { bufferSource, type ByteSource } from './byte-source';
import { decodeClips, type DecodeClip } from './decode-clips';
import { fingerprintOf } from './fingerprint';
import { MAX_SECONDS } from './limits';
import { prepareClip } from './prepare-clip';
import { joinStretches } from './stretches';
import type { AudioDecoder } from './types';

/** All that differs between a phone, a browser and Node. */
export interface BackEnd {
  open(uri: string): Promise<ByteSource & { close?(): unknown }>;
  decode: DecodeClip;
}

export function channelsOf(buffer: {
  numberOfChannels: number;
  sampleRate: number;
  getChannelData(channel: number): Float32Array;
}) {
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
      const clipFrom = (fromSec: number) => prepareClip(source, { fromSec, toSec: maxSeconds });
      const first = await clipFrom(0);
      const { durationSec } = first;
      const fingerprint = await fingerprintOf(first);
      const endSec = Math.min(durationSec, maxSeconds);
      const stretches = await decodeClips(first, endSec, { clipFrom, decode: backEnd.decode, pace });
      return { ...joinStretches(stretches, maxSeconds), durationSec, fingerprint };
    } finally {
      await file.close?.();
    }
  },
});
