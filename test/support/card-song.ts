import type { PatternFacts } from '@/core/catalog/types';
import { digitPositions } from '@/core/music/bar';
import { readTimeSig } from '@/core/music/time-signature';

export interface SongFileOptions extends Partial<PatternFacts> {
  readonly bars?: number;
  /** How far, in ticks, hits stray from the grid, as when a loop is played by hand. */
  readonly looseness?: number;
}

const TICKS_PER_QUARTER = 480;
const TRACK_INDEX = 3664;
const TRACK_NAMES = TRACK_INDEX + 64;
const SOURCE_PATH = 'C:/Users/private/loop.mid\0';
const TRACK_DATA = TRACK_NAMES + 32;
const SONG = 368;

function loopHits(options: SongFileOptions, timeSig: string, barTicks: number, bars: number) {
  const { swingUnit = null, groove = 'eighth', looseness = 0 } = options;
  const lines: [note: number, accents: string][] = [
    [36, options.kickAccents || '90000000'],
    [38, options.snareAccents || '00009000'],
    [42, groove === 'sixteenth' ? '9676' : swingUnit === 'sixteenth' ? '90709076' : '9070'],
  ];
  return Array.from({ length: bars }).flatMap((_, bar) =>
    digitPositions(timeSig, swingUnit).flatMap((position, digit) =>
      lines
        .map(([note, accents]) => ({
          tick: Math.round((bar + position) * barTicks + looseness * Math.sin(bar * 7 + digit * 3 + note)),
          note,
          velocity: 14 * Number(accents[digit % accents.length]),
        }))
        .filter(({ velocity }) => velocity > 0),
    ),
  );
}

/** A .BBS file, built from the format's description. A plain rock beat unless told otherwise. */
export function songFileBytes(options: SongFileOptions = {}): Uint8Array<ArrayBuffer> {
  const { timeSig = '4/4', bars = 2, defaultBpm = 100 } = options;
  const [numerator, denominator] = timeSig.split('/').map(Number);
  const barTicks = (readTimeSig(timeSig).sixteenths * TICKS_PER_QUARTER) / 4;
  const hits = loopHits(options, timeSig, barTicks, bars);
  // The main loop is track 1, behind an empty track 0, so that the track index has to be followed.
  const loop = TRACK_DATA + 56;
  const bytes = new Uint8Array(loop + 56 + hits.length * 16);
  const view = new DataView(bytes.buffer);
  const put = (at: number, ...values: number[]) =>
    values.forEach((value, i) => view.setInt32(at + 4 * i, value, true));
  const write = (at: number, text: string) => bytes.set(new TextEncoder().encode(text), at);

  write(0, 'BBSF');
  bytes[4] = 1;
  put(32, 32, 112, SONG, TRACK_DATA, TRACK_NAMES, TRACK_INDEX);
  put(72, 80, 256, 3296, 64, 32, bytes.length - TRACK_DATA);
  write(112 + 40, options.kit ?? 'Standard');
  write(TRACK_NAMES, SOURCE_PATH);

  const parts = options.parts ?? 2;
  put(SONG + 4, defaultBpm, parts);
  put(SONG + 32 + 24, options.hasIntro === false ? -1 : 0);
  put(SONG + 128 + 24, options.hasOutro === false ? -1 : 0);
  // A part's own time signature says 4/4 on real cards too, whatever its loop is in.
  for (let part = 0; part < parts; part++)
    put(SONG + 224 + 96 * part + 12, 4, 4, 1920, part === 0 ? 1 : 0, -1);

  put(TRACK_INDEX + 32, loop - TRACK_DATA);
  put(loop + 8, bars * barTicks);
  bytes.set([numerator, denominator], loop + 20);
  put(loop + 24, TICKS_PER_QUARTER, barTicks);
  put(loop + 52, hits.length * 2);
  hits.forEach(({ tick, note, velocity }, index) => {
    const event = loop + 56 + index * 16;
    put(event, tick, 0, tick + 30);
    bytes.set([0, note, velocity], event + 4);
    bytes.set([index % 2, note, 0], event + 12);
  });
  return bytes;
}
