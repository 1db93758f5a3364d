import type { KnownPattern } from '@/core/catalog/types';
import { memoize } from '@/lib/memoize';

/** The first that a pattern's folder, name or kit shows is its style. */
const STYLE_WORDS = {
  exercise: /metronome|beat elements|\bclick\b|cymbal beats|mallet/i,
  marching: /march/i,
  polka: /polka/i,
  latin:
    /latin|brazil|samba|bossa|flamenco|rumba|buleria|spanish|tango|piazzolla|ethno|afro|world percussion|\(perc\)/i,
  beatbox: /beatbox|voice/i,
  train: /train/i,
  jazz: /jazz/i,
  brushes: /brush|\bbrsh\b/i,
  hands: /hand percussion|cajon|\/percussion$/i,
  drumAndBass: /drum ?(&|and|n) ?bass|\bdnb\b/i,
  dance: /techno|disco|house|\bedm\b/i,
  reggae: /reggae/i,
  ska: /\bska\b/i,
  metal: /metal/i,
  hipHop: /hip.?hop|r&b|\/dance$/i,
  country: /country/i,
  ballad: /ballad/i,
  kit: /(?:)/,
};

export type Style = keyof typeof STYLE_WORDS;

const STYLES = Object.keys(STYLE_WORDS) as Style[];
/** One pass that clears most names, which hold no such word. */
const ANY_STYLE_WORD = new RegExp(
  STYLES.filter((style) => style !== 'kit')
    .map((style) => STYLE_WORDS[style].source)
    .join('|'),
  'i',
);

const placeOfText = memoize((text: string) =>
  ANY_STYLE_WORD.test(text) ? STYLES.findIndex((style) => STYLE_WORDS[style].test(text)) : STYLES.length - 1,
);

export const styleOf = ({ folder, name, kit }: KnownPattern): Style =>
  STYLES[Math.min(placeOfText(`${folder}/${kit ?? ''}`), placeOfText(name))];
