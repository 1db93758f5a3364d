import { PEDAL_MAX_BPM, PEDAL_MIN_BPM } from '@/core/music/pedal-tempo';
import { SIXTEENTH_HATS } from '@/core/music/rules';
import { clamp } from '@/lib/numbers';

import { findBundledPattern } from '../catalog';
import { patternFactsSchema } from '../facts-schema';
import type { PatternFacts } from '../types';
import { measureLoop } from './measure-loop';
import type { Loop, SongFile } from './song-file';

/** The pedal stores no tempo range, so it is estimated from the default, as for the bundled catalog. */
const SLOWEST_SHARE = 0.75;
const FASTEST_SHARE = 1.35;
/** A main loop longer than this is a whole song, played through with one press. */
const LONGEST_LOOP_BARS = 24;
const SOUND_CHECK = /metronome|sound ?check|version check|test (beats|drumset)|drumset v\d/i;

const ONE_PRESS = /autopilot|one.?press|\bOPB?\b/i;
/** The maker's packs of covers are named like "Queen Style" and hold songs like "Bicycle Race- Queen". */
const SONG_PACK = /\b(styles?|covers)\b/i;
const TITLE_AND_ARTIST = /- ?[A-Z]/;

const toPedalStep = (bpm: number) => clamp(Math.round(bpm / 5) * 5, PEDAL_MIN_BPM, PEDAL_MAX_BPM);

function guessRole(folder: string, name: string, loop: Loop): PatternFacts['role'] {
  if (loop.hits.length === 0 || SOUND_CHECK.test(`${folder}/${name}`)) return 'utility';
  const isCover = SONG_PACK.test(folder) && TITLE_AND_ARTIST.test(name);
  return isCover || ONE_PRESS.test(`${folder}/${name}`) || loop.bars > LONGEST_LOOP_BARS ? 'song' : 'groove';
}

/** What the file says, and what only the bundled catalog knows: the song's role and how it is used. */
export function songFacts(folder: string, name: string, file: SongFile | null): PatternFacts | null {
  const bundled = findBundledPattern(folder, name);
  if (file === null) return bundled ? patternFactsSchema.parse(bundled) : null;

  const { defaultBpm, kit, parts, hasIntro, hasOutro } = file;
  // The factory's 12/8 loops are stored as pairs of 6/8 bars.
  const isTwelveEight = file.loop.timeSig === '6/8' && name.includes('12/8') && file.loop.bars % 2 === 0;
  const loop = isTwelveEight ? { ...file.loop, timeSig: '12/8', bars: file.loop.bars / 2 } : file.loop;
  const measured = measureLoop(loop);
  const isSixteenth = measured.hatsPerQuarter >= SIXTEENTH_HATS || /16th/i.test(name);
  // Players often save their own default tempo over a factory song, which does not narrow its use.
  const known = bundled?.timeSig === measured.timeSig ? bundled : undefined;
  return {
    ...measured,
    groove: isSixteenth ? 'sixteenth' : 'eighth',
    feel: measured.swingUnit === null ? 'straight' : 'swing',
    bpmMin: Math.min(toPedalStep(defaultBpm * SLOWEST_SHARE), known?.bpmMin ?? Infinity),
    bpmMax: Math.max(toPedalStep(defaultBpm * FASTEST_SHARE), known?.bpmMax ?? 0),
    defaultBpm,
    role: bundled?.role ?? guessRole(folder, name, loop),
    listedSongs: bundled?.listedSongs ?? 0,
    kit,
    parts,
    hasIntro,
    hasOutro,
  };
}
