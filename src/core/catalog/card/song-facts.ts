import { SIXTEENTH_HATS } from '@/core/music/rules';

import { findBundledPattern } from '../catalog';
import { packParts } from '../parts/pack-parts';
import type { PatternFacts } from '../types';
import { gridLoop } from './grid-loop';
import { measureBar, measureFeel } from './measure-loop';
import type { Loop, SongFile } from './song-file';

/** A main loop longer than this is a whole song, played through with one press. */
const LONGEST_LOOP_BARS = 24;
const SOUND_CHECK = /metronome|sound ?check|version check|test (beats|drumset)|drumset v\d/i;
const ONE_PRESS = /autopilot|one.?press|\bOPB?\b/i;

function guessRole(folder: string, name: string, loops: readonly Loop[]): PatternFacts['role'] {
  if (loops.every(({ hits }) => hits.length === 0) || SOUND_CHECK.test(`${folder}/${name}`)) return 'utility';
  return ONE_PRESS.test(`${folder}/${name}`) || loops[0].bars > LONGEST_LOOP_BARS ? 'song' : 'groove';
}

/** The factory's 12/8 loops are stored as pairs of 6/8 bars. */
function inNamedTime(loop: Loop, name: string): Loop {
  const isTwelveEight = loop.timeSig === '6/8' && name.includes('12/8') && loop.bars % 2 === 0;
  return isTwelveEight ? { ...loop, timeSig: '12/8', bars: loop.bars / 2 } : loop;
}

/** What the file says, and what only the bundled catalog knows: the song's role and how it is used. */
export function songFacts(folder: string, name: string, file: SongFile): PatternFacts {
  const bundled = findBundledPattern(folder, name);
  const { defaultBpm, kit, parts, hasIntro, hasOutro } = file;
  const loops = file.loops.map((loop) => inNamedTime(loop, name));
  const patternParts = loops.map((loop) => ({
    number: loop.part,
    timeSig: loop.timeSig,
    ...measureFeel(loop),
    ...gridLoop(loop, kit),
  }));
  const { timeSig, swingUnit, hatsPerQuarter } = patternParts[0];
  const measured = { timeSig, swingUnit, hatsPerQuarter, ...measureBar(loops[0]) };
  const isSixteenth = measured.hatsPerQuarter >= SIXTEENTH_HATS || /16th/i.test(name);
  // Players often save their own default tempo over a factory song, which does not narrow its use.
  const known = bundled?.timeSig === measured.timeSig ? bundled : undefined;
  return {
    ...measured,
    groove: isSixteenth ? 'sixteenth' : 'eighth',
    feel: measured.swingUnit === null ? 'straight' : 'swing',
    bpmMin: Math.min(defaultBpm, known?.bpmMin ?? defaultBpm),
    bpmMax: Math.max(defaultBpm, known?.bpmMax ?? defaultBpm),
    defaultBpm,
    role: bundled?.role ?? guessRole(folder, name, loops),
    listedSongs: bundled?.listedSongs ?? 0,
    kit,
    parts,
    hasIntro,
    hasOutro,
    loops: packParts(patternParts),
  };
}
