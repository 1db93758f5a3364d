export interface Frame {
  readonly format: 'mp3' | 'aac';
  readonly sampleRate: number;
  readonly length: number;
  readonly seconds: number;
}

export const MAX_FRAME_BYTES = 8192;
const HEADER_BYTES = 7;

const MPEG1_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const MPEG1_RATES = [44100, 48000, 32000];
/** By the header's version field: MPEG 2.5, reserved, MPEG 2, MPEG 1. */
const RATE_SCALES = [0.25, 0, 0.5, 1];
const AAC_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350];

function mp3FrameAt(bytes: Uint8Array, at: number): Frame | null {
  const scale = RATE_SCALES[(bytes[at + 1] >> 3) & 3];
  const kbps = (scale === 1 ? MPEG1_KBPS : MPEG2_KBPS)[bytes[at + 2] >> 4];
  const sampleRate = MPEG1_RATES[(bytes[at + 2] >> 2) & 3] * scale;
  if (!kbps || !sampleRate) return null;
  const samples = scale === 1 ? 1152 : 576;
  const length = Math.floor((samples * kbps * 125) / sampleRate) + ((bytes[at + 2] >> 1) & 1);
  return { format: 'mp3', sampleRate, length, seconds: samples / sampleRate };
}

function aacFrameAt(bytes: Uint8Array, at: number): Frame | null {
  const sampleRate = AAC_RATES[(bytes[at + 2] >> 2) & 15];
  const length = ((bytes[at + 3] & 3) << 11) | (bytes[at + 4] << 3) | (bytes[at + 5] >> 5);
  if (!sampleRate || length <= HEADER_BYTES) return null;
  return { format: 'aac', sampleRate, length, seconds: (((bytes[at + 6] & 3) + 1) * 1024) / sampleRate };
}

/** Reads an MPEG Layer III or ADTS frame header. */
export function frameAt(bytes: Uint8Array, at: number): Frame | null {
  if (at + HEADER_BYTES > bytes.length || bytes[at] !== 0xff) return null;
  if ((bytes[at + 1] & 0xe6) === 0xe2) return mp3FrameAt(bytes, at);
  return (bytes[at + 1] & 0xf6) === 0xf0 ? aacFrameAt(bytes, at) : null;
}
