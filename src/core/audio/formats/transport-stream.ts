// Recordings of web radio: an MPEG transport stream, mostly under the name of the AAC or MP3 inside it.
import { bufferSource, type ByteSource } from '../byte-source';
import type { Clip, TimeSpan } from '../clip';
import { viewOf } from './bytes';
import { clipFrameStream } from './frame-stream';

const PACKET_BYTES = 188;
const SYNC = 0x47;
const READ_BYTES = 256 * PACKET_BYTES;
/** 640 kbit/s, which is over any stereo stream's rate. */
const MAX_BYTES_PER_SECOND = 80_000;
const [HAS_ADAPTATION, HAS_PAYLOAD, STARTS_UNIT] = [0x20, 0x10, 0x40];
/** A start code, then a stream id from C0 to DF. */
const [SOUND_UNIT, SOUND_UNIT_MASK] = [0x1c0, ~0x1f];

export const isTransportStream = (head: Uint8Array) =>
  [0, 1, 2, 3, 4].every((packet) => head[packet * PACKET_BYTES] === SYNC);

/** The first sound stream's own bytes, and the offset where reading stopped. */
async function unpackSound(source: ByteSource, offset: number, maxBytes: number) {
  const sound = new Uint8Array(Math.min(source.size, maxBytes));
  let length = 0;
  let soundId: number | undefined;
  while (
    offset + PACKET_BYTES <= source.size &&
    length + Math.min(READ_BYTES, source.size - offset) <= sound.length
  ) {
    const bytes = await source.read(offset, READ_BYTES);
    let at = 0;
    while (at + PACKET_BYTES <= bytes.length) {
      if (bytes[at] !== SYNC) {
        at++;
        continue;
      }
      const packet = bytes.subarray(at, (at += PACKET_BYTES));
      const id = ((packet[1] & 0x1f) << 8) | packet[2];
      let payload = packet.subarray(packet[3] & HAS_ADAPTATION ? 5 + packet[4] : 4);
      if (packet[1] & STARTS_UNIT && payload.length > 8) {
        if ((viewOf(payload).getInt32(0) & SOUND_UNIT_MASK) === SOUND_UNIT) soundId ??= id;
        payload = payload.subarray(9 + payload[8]);
      }
      if (id !== soundId || !(packet[3] & HAS_PAYLOAD)) continue;
      sound.set(payload, length);
      length += payload.length;
    }
    offset += at;
  }
  return { sound: sound.subarray(0, length), end: offset };
}

export async function clipTransportStream(source: ByteSource, start: number, span: TimeSpan): Promise<Clip> {
  const { sound, end } = await unpackSound(source, start, Math.ceil(span.toSec * MAX_BYTES_PER_SECOND));
  const read = async (from: number, length: number) => sound.subarray(from, from + length);
  // An empty read of the file lets the screen run.
  const pace = async () => void (await source.read(0, 0));
  const clip = await clipFrameStream(bufferSource({ size: sound.length, read }, pace), 0, span);
  return { ...clip, durationSec: (clip.durationSec * (source.size - start)) / (end - start) };
}
