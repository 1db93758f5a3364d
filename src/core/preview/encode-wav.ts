import { clamp } from '@/lib/numbers';

import { FULL_SCALE } from './excerpt';

const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;

/** A 16-bit WAV file of channels that are equally long. */
export function encodeWav(channels: readonly Float32Array[], sampleRate: number): Uint8Array {
  const frameBytes = SAMPLE_BYTES * channels.length;
  const file = new Uint8Array(HEADER_BYTES + frameBytes * channels[0].length);
  const header = new DataView(file.buffer);
  file.set(new TextEncoder().encode('RIFF....WAVEfmt ....................data'));
  header.setUint32(4, file.length - 8, true);
  header.setUint32(16, 16, true);
  header.setUint16(20, 1, true);
  header.setUint16(22, channels.length, true);
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * frameBytes, true);
  header.setUint16(32, frameBytes, true);
  header.setUint16(34, 8 * SAMPLE_BYTES, true);
  header.setUint32(40, file.length - HEADER_BYTES, true);

  const pcm = new Int16Array(file.buffer, HEADER_BYTES);
  channels.forEach((samples, channel) => {
    for (let i = 0; i < samples.length; i++) {
      pcm[i * channels.length + channel] = Math.round(FULL_SCALE * clamp(samples[i], -1, 1));
    }
  });
  return file;
}
