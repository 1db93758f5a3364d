import { kitVoices } from '@/core/catalog/card/kit-voices';
import { STEPS_PER_QUARTER, type Voice } from '@/core/catalog/parts/types';
import { unpackParts } from '@/core/catalog/parts/unpack-parts';
import type { PatternFacts } from '@/core/catalog/types';
import { digitPositions } from '@/core/music/bar';
import { readTimeSig } from '@/core/music/time-signature';

interface Track {
  readonly timeSig: string;
  readonly bars: number;
  readonly hits: readonly { readonly tick: number; readonly note: number; readonly velocity: number }[];
}

/** The parts' loops are `tracks`, or else `loops`, or else all alike, from the accents. */
export interface SongFileOptions extends Partial<PatternFacts> {
  readonly tracks?: readonly Track[];
  readonly sourceName?: string;
  readonly bars?: number;
  /** How far, in ticks, hits stray from the grid, as when a loop is played by hand. */
  readonly looseness?: number;
}

const TICKS_PER_QUARTER = 480;
const TRACK_INDEX = 3664;
const TRACK_NAMES = TRACK_INDEX + 32 * 33;
const TRACK_DATA = TRACK_NAMES + 64;
const SONG = 368;

const barTicks = (timeSig: string) => (readTimeSig(timeSig).sixteenths * TICKS_PER_QUARTER) / 4;

function accentTrack(options: SongFileOptions): Track {
  const { timeSig = '4/4', bars = 2, swingUnit = null, groove = 'eighth' } = options;
  const lines: [note: number, accents: string][] = [
    [36, options.kickAccents || '90000000'],
    [38, options.snareAccents || '00009000'],
    [42, groove === 'sixteenth' ? '9676' : swingUnit === 'sixteenth' ? '90709076' : '9070'],
  ];
  const hits = Array.from({ length: bars }).flatMap((_, bar) =>
    digitPositions(timeSig, swingUnit).flatMap((position, digit) =>
      lines
        .map(([note, accents]) => ({
          tick: Math.round((bar + position) * barTicks(timeSig)),
          note,
          velocity: 14 * Number(accents[digit % accents.length]),
        }))
        .filter(({ velocity }) => velocity > 0),
    ),
  );
  return { timeSig, bars, hits };
}

function loopTracks(loops: string, kit: string): Track[] {
  const noteOf = (voice: Voice) => [...kitVoices(kit)].find(([, sound]) => sound === voice)![0];
  return unpackParts(loops).map(({ timeSig, bars, hits }) => ({
    timeSig,
    bars,
    hits: hits.map(({ step, voice, velocity }) => ({
      tick: (step * TICKS_PER_QUARTER) / STEPS_PER_QUARTER,
      note: noteOf(voice),
      velocity,
    })),
  }));
}

/** A .BBS file, built from the format's description. A plain rock beat unless told otherwise. */
export function songFileBytes(options: SongFileOptions = {}): Uint8Array<ArrayBuffer> {
  const { defaultBpm = 100, looseness = 0, sourceName = 'loop' } = options;
  const kit = options.kit ?? 'Standard';
  const tracks = options.tracks ?? (options.loops ? loopTracks(options.loops, kit) : [accentTrack(options)]);
  // The main loops stand behind an empty track 0, so that the track index has to be followed.
  const starts = [TRACK_DATA + 56];
  tracks.forEach(({ hits }, track) => starts.push(starts[track] + 56 + hits.length * 16));
  const bytes = new Uint8Array(starts[tracks.length]);
  const view = new DataView(bytes.buffer);
  const put = (at: number, ...values: number[]) =>
    values.forEach((value, i) => view.setInt32(at + 4 * i, value, true));
  const write = (at: number, text: string) => bytes.set(new TextEncoder().encode(text), at);

  write(0, 'BBSF');
  bytes[4] = 1;
  put(32, 32, 112, SONG, TRACK_DATA, TRACK_NAMES, TRACK_INDEX);
  put(72, 80, 256, 3296, TRACK_NAMES - TRACK_INDEX, TRACK_DATA - TRACK_NAMES, bytes.length - TRACK_DATA);
  write(112 + 40, kit);
  write(TRACK_NAMES, `C:/Users/private/Swing/${sourceName}.mid`);

  const parts = options.tracks?.length ?? options.parts ?? 2;
  put(SONG + 4, defaultBpm, parts);
  put(SONG + 32 + 24, options.hasIntro === false ? -1 : 0);
  put(SONG + 128 + 24, options.hasOutro === false ? -1 : 0);
  // A part's own time signature says 4/4 on real cards too, whatever its loop is in.
  for (let part = 0; part < parts; part++)
    put(SONG + 224 + 96 * part + 12, 4, 4, 1920, 1 + (part % tracks.length), -1);

  tracks.forEach(({ timeSig, bars, hits }, track) => {
    const loop = starts[track];
    put(TRACK_INDEX + 32 * (track + 1), loop - TRACK_DATA);
    put(loop + 8, bars * barTicks(timeSig));
    bytes.set(timeSig.split('/').map(Number), loop + 20);
    put(loop + 24, TICKS_PER_QUARTER, barTicks(timeSig));
    put(loop + 52, hits.length * 2);
    hits.forEach(({ tick, note, velocity }, index) => {
      const event = loop + 56 + index * 16;
      const played = Math.round(tick + looseness * Math.sin(index * 7 + note));
      put(event, played, 0, played + 30);
      bytes.set([0, note, velocity], event + 4);
      bytes.set([index % 2, note, 0], event + 12);
    });
  });
  return bytes;
}
