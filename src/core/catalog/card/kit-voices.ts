import { memoize } from '@/lib/memoize';

import type { Voice } from '../parts/types';

type NotesByVoice = Partial<Record<Voice, readonly number[]>>;

const notesFrom = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

const DRUM_SET: NotesByVoice = {
  kick: [35, 36],
  rim: [37],
  snare: [38, 40],
  clap: [39],
  closedHat: [42],
  pedalHat: [44],
  openHat: [46],
  ride: [51, 59],
  rideBell: [53],
  tambourine: [54],
  crash: [49, 52, 55, 57],
  lowTom: [41, 43],
  midTom: [45, 47],
  highTom: [48, 50],
  cowbell: [56],
  clave: [33],
};

const PERCUSSION: NotesByVoice = {
  highHandDrum: [60, 62, 63, 65, 78],
  lowHandDrum: [61, 64, 66, 79, 86, 87],
  cowbell: [67, 68, 80, 81],
  shaker: [69, 70, 82],
  scraper: [58, 73, 74],
  clave: [75, 76, 77, 85],
};

// A song file names its kit but not the kit's sounds, so these are inferred from how the maker's loops use them.
const BRUSHES: NotesByVoice = { brush: [38, 39, 40], ride: [47] };
const LATIN: NotesByVoice = { highHandDrum: [...notesFrom(11, 32), ...notesFrom(88, 106)] };
const CAJON: NotesByVoice = {
  handBass: [35, 36],
  handSlap: [37, 38],
  clap: [39, 40],
  shaker: [42, 44, 46],
  tambourine: [51, 53, 59],
  lowHandDrum: [41, 43, 45],
  highHandDrum: [47, 48, 50],
};

/** Such a kit plays a melody on the notes that General MIDI gives to percussion. */
const MELODIC_KIT = /(?<!drums? ?(&|and|n) ?)bass|piano|organ|hammond|keys|strings|horns/i;

/** What each note sounds like on a kit: General MIDI, unless the kit's name says otherwise. */
export const kitVoices = memoize((kit: string): ReadonlyMap<number, Voice> => {
  const layers = [DRUM_SET];
  if (!MELODIC_KIT.test(kit)) layers.push(PERCUSSION);
  if (/brush/i.test(kit)) layers.push(BRUSHES);
  if (/latin|percussion/i.test(kit)) layers.push(LATIN);
  if (/^(?!latin).*(percussion|cajon)/i.test(kit)) layers.push(CAJON);
  return new Map(
    layers.flatMap((layer) =>
      Object.entries(layer).flatMap(([voice, notes]) => notes.map((note) => [note, voice as Voice] as const)),
    ),
  );
});
