import { PEDAL_MAX_BPM, PEDAL_MIN_BPM } from '@/core/music/pedal-tempo';

import { cleanName } from './card-index';

export interface LoopHit {
  /** In quarter notes from the downbeat. */
  readonly at: number;
  readonly note: number;
  readonly velocity: number;
}

export interface Loop {
  /** The part that it is the main loop of, from 1. */
  readonly part: number;
  /** Whether the name of the MIDI file that it was made from says so. */
  readonly isTitledSwing: boolean;
  readonly timeSig: string;
  readonly bars: number;
  readonly hits: readonly LoopHit[];
}

export interface SongFile {
  readonly defaultBpm: number;
  readonly kit: string | null;
  readonly parts: number;
  readonly hasIntro: boolean;
  readonly hasOutro: boolean;
  /** The parts' main loops. Never empty. */
  readonly loops: readonly Loop[];
}

// Byte offsets in a .BBS file, which is little-endian throughout.
const HEADER = { magic: 0, flags: 12, metadata: 36, song: 40, trackData: 44, trackNames: 48, trackIndex: 52 };
const METADATA = { kit: 40, kitLength: 128 };
const SONG = { bpm: 4, partCount: 8, intro: 32, outro: 128, parts: 224 };
const PART = { mainLoop: 24, size: 96 };
const TRACK = { ticks: 8, numerator: 20, denominator: 21, ticksPerQuarter: 24, eventCount: 52, events: 56 };
const EVENT = { note: 5, velocity: 6, size: 8 };
const TRACK_ENTRY = { data: 0, name: 4, size: 32 };

const MAGIC = 0x46534242; // "BBSF"
const INVALID_FLAG = 1;
const MAX_PARTS = 32;
const MAX_NUMERATOR = 32;
const DENOMINATORS = [1, 2, 4, 8, 16];

const MAX_PATH_BYTES = 512;
const SWING_IN_FILE_NAME = /(swing|swung|shuffle)[^/\\]*$/i;

function readText(view: DataView, start: number, maxBytes: number): string {
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength).subarray(
    start,
    start + maxBytes,
  );
  const end = bytes.indexOf(0);
  return new TextDecoder().decode(end < 0 ? bytes : bytes.subarray(0, end));
}

function readLoop(view: DataView, track: number, part: number): Loop | null {
  const u32 = (at: number) => view.getUint32(at, true);
  const entry = u32(HEADER.trackIndex) + track * TRACK_ENTRY.size;
  const head = u32(HEADER.trackData) + u32(entry + TRACK_ENTRY.data);
  const numerator = view.getUint8(head + TRACK.numerator);
  const denominator = view.getUint8(head + TRACK.denominator);
  const ticksPerQuarter = u32(head + TRACK.ticksPerQuarter);
  const quarters = view.getInt32(head + TRACK.ticks, true) / ticksPerQuarter;
  if (numerator < 1 || numerator > MAX_NUMERATOR || !DENOMINATORS.includes(denominator)) return null;
  if (ticksPerQuarter === 0 || quarters <= 0) return null;

  const hits: LoopHit[] = [];
  const end = head + TRACK.events + u32(head + TRACK.eventCount) * EVENT.size;
  if (end > view.byteLength) return null;
  for (let event = head + TRACK.events; event < end; event += EVENT.size) {
    const velocity = view.getUint8(event + EVENT.velocity);
    if (velocity === 0) continue;
    hits.push({
      at: view.getInt32(event, true) / ticksPerQuarter,
      note: view.getUint8(event + EVENT.note),
      velocity,
    });
  }
  const sourcePath = readText(view, u32(HEADER.trackNames) + u32(entry + TRACK_ENTRY.name), MAX_PATH_BYTES);
  return {
    part,
    isTitledSwing: SWING_IN_FILE_NAME.test(sourcePath),
    timeSig: `${numerator}/${denominator}`,
    bars: Math.ceil((quarters * denominator) / numerator / 4),
    hits,
  };
}

function readSong(bytes: Uint8Array): SongFile | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const u32 = (at: number) => view.getUint32(at, true);
  if (u32(HEADER.magic) !== MAGIC || view.getUint8(HEADER.flags) & INVALID_FLAG) return null;

  const song = u32(HEADER.song);
  const defaultBpm = u32(song + SONG.bpm);
  const parts = u32(song + SONG.partCount);
  if (defaultBpm < PEDAL_MIN_BPM || defaultBpm > PEDAL_MAX_BPM || parts > MAX_PARTS) return null;

  const trackOf = (part: number) => view.getInt32(song + part + PART.mainLoop, true);
  const loops: Loop[] = [];
  for (let part = 0; part < parts; part++) {
    const track = trackOf(SONG.parts + part * PART.size);
    if (track < 0) continue;
    const loop = readLoop(view, track, part + 1);
    if (loop === null) return null;
    loops.push(loop);
  }
  if (loops.length === 0) return null;

  const kit = cleanName(readText(view, u32(HEADER.metadata) + METADATA.kit, METADATA.kitLength));
  return {
    defaultBpm,
    kit: kit === '' || kit === 'None' ? null : kit,
    parts,
    hasIntro: trackOf(SONG.intro) >= 0,
    hasOutro: trackOf(SONG.outro) >= 0,
    loops,
  };
}

/** Null when the file is no playable song. Its checksum is ignored: real cards hold good songs with bad ones. */
export function parseSongFile(bytes: Uint8Array): SongFile | null {
  try {
    return readSong(bytes);
  } catch (error) {
    // DataView checks every offset against the file's length.
    if ((error as Error).name === 'RangeError') return null;
    throw error;
  }
}
