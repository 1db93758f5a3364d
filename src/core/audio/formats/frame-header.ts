export interface Frame {
  readonly format: 'mp3' | 'aac';
  /** Packs what a decoder takes to be fixed: the codec, the rate and the channel count. */
  readonly stream: number;
  readonly sampleRate: number;
  readonly length: number;
  readonly seconds: number;
}

export const MAX_FRAME_BYTES = 8192;
const HEADER_BYTES = 7;

const LOW_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
/** By the header's layer field: Layer III, then Layer II. */
const MPEG1_KBPS = [
  [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  [0, 32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384],
];
const MPEG1_RATES = [44100, 48000, 32000];
/** By the header's version field: MPEG 2.5, reserved, MPEG 2, MPEG 1. */
const RATE_SCALES = [0.25, 0, 0.5, 1];
const AAC_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350];
const PADDING = 0x02;

/** A frame of free bit rate states no length: it runs up to the next header like its own. */
function freeLength(bytes: Uint8Array, at: number): number {
  const rest = bytes.subarray(at, at + MAX_FRAME_BYTES);
  for (let i = rest.indexOf(0xff, HEADER_BYTES); i > 0; i = rest.indexOf(0xff, i + 1)) {
    if (rest[i + 1] === rest[1] && (rest[i + 2] | PADDING) === (rest[2] | PADDING)) return i;
  }
  return 0;
}

function mpegFrameAt(bytes: Uint8Array, at: number, layerField: number): Frame | null {
  const scale = RATE_SCALES[(bytes[at + 1] >> 3) & 3];
  const kbps = (scale === 1 ? MPEG1_KBPS[layerField - 1] : LOW_KBPS)[bytes[at + 2] >> 4];
  const sampleRate = MPEG1_RATES[(bytes[at + 2] >> 2) & 3] * scale;
  if (kbps === undefined || !sampleRate) return null;
  const samples = scale < 1 && layerField === 1 ? 576 : 1152;
  const padding = bytes[at + 2] & PADDING ? 1 : 0;
  const length = kbps ? Math.floor((samples * kbps * 125) / sampleRate) + padding : freeLength(bytes, at);
  const channels = bytes[at + 3] >> 6 === 3 ? 1 : 2;
  const stream = (sampleRate << 5) | (channels << 2) | layerField;
  return length > 0 ? { format: 'mp3', stream, sampleRate, length, seconds: samples / sampleRate } : null;
}

function aacFrameAt(bytes: Uint8Array, at: number): Frame | null {
  const sampleRate = AAC_RATES[(bytes[at + 2] >> 2) & 15];
  const length = ((bytes[at + 3] & 3) << 11) | (bytes[at + 4] << 3) | (bytes[at + 5] >> 5);
  if (!sampleRate || length <= HEADER_BYTES) return null;
  const channels = ((bytes[at + 2] & 1) << 2) | (bytes[at + 3] >> 6);
  const stream = (sampleRate << 5) | (channels << 2);
  return {
    format: 'aac',
    stream,
    sampleRate,
    length,
    seconds: (((bytes[at + 6] & 3) + 1) * 1024) / sampleRate,
  };
}

/** Reads the header of an MPEG Layer III, Layer II or ADTS frame. */
export function frameAt(bytes: Uint8Array, at: number): Frame | null {
  if (at + HEADER_BYTES > bytes.length || bytes[at] !== 0xff || bytes[at + 1] < 0xe0) return null;
  const layerField = (bytes[at + 1] >> 1) & 3;
  if (layerField === 1 || layerField === 2) return mpegFrameAt(bytes, at, layerField);
  return (bytes[at + 1] & 0xf6) === 0xf0 ? aacFrameAt(bytes, at) : null;
}
