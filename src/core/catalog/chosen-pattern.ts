import { z } from 'zod';

import { PEDAL_MAX_BPM, PEDAL_MIN_BPM } from '@/core/music/pedal-tempo';
import { memoize } from '@/lib/memoize';

import type { Catalog, Pattern } from './types';

const beatSchema = z.object({ timeSig: z.string(), kickAccents: z.string(), snareAccents: z.string() });

/** A snapshot, since a pattern's id and address change with the card. */
export const chosenPatternSchema = z.object({
  folder: z.string(),
  name: z.string(),
  pedalBpm: z.int().min(PEDAL_MIN_BPM).max(PEDAL_MAX_BPM),
  /** Tells it from a namesake. Null when its file could not be read. */
  beat: beatSchema.nullable(),
});

export type ChosenPattern = Readonly<z.infer<typeof chosenPatternSchema>>;

/** `moved`: the same name and beat, in a folder of another name. */
export type ChoiceOnPedal =
  | { readonly status: 'found' | 'moved'; readonly pattern: Pattern }
  | { readonly status: 'ambiguous' | 'missing' };

/** Two measurements of one loop differ by up to a step of loudness. */
const ACCENT_TOLERANCE = 1;

export function snapshotOf(pattern: Pattern, pedalBpm: number): ChosenPattern {
  const { folder, name } = pattern;
  return { folder, name, pedalBpm, beat: beatSchema.safeParse(pattern).data ?? null };
}

// Punctuation counts: "Song +" and "Song -" are two beats.
const spelling = (name: string) => name.trim().toLowerCase();

const patternsByName = memoize((catalog: Catalog) => {
  const byName = new Map<string, Pattern[]>();
  for (const pattern of catalog.patterns) {
    const name = spelling(pattern.name);
    byName.set(name, [...(byName.get(name) ?? []), pattern]);
  }
  return byName;
}, new WeakMap());

const sameAccents = (a: string, b: string) =>
  a.length === b.length &&
  [...a].every((digit, index) => Math.abs(Number(digit) - Number(b[index])) <= ACCENT_TOLERANCE);

const playsBeat = (pattern: Pattern, beat: ChosenPattern['beat']) =>
  beat !== null &&
  pattern.role !== 'unread' &&
  pattern.timeSig === beat.timeSig &&
  sameAccents(pattern.kickAccents, beat.kickAccents) &&
  sameAccents(pattern.snareAccents, beat.snareAccents);

/** Owners edit their songs, so other accents alone do not make another song of one. */
function isReplacement(
  pattern: Pattern,
  beat: ChosenPattern['beat'],
  namesakes: readonly Pattern[],
): boolean {
  if (beat === null || beat.kickAccents === '' || pattern.role === 'unread' || playsBeat(pattern, beat))
    return false;
  return pattern.timeSig !== beat.timeSig || namesakes.some((namesake) => playsBeat(namesake, beat));
}

export function locateChoice({ folder, name, beat }: ChosenPattern, catalog: Catalog): ChoiceOnPedal {
  const namesakes = patternsByName(catalog).get(spelling(name)) ?? [];
  const inFolder = namesakes.filter((pattern) => spelling(pattern.folder) === spelling(folder));
  if (inFolder.length === 1) {
    const [pattern] = inFolder;
    return isReplacement(pattern, beat, namesakes) ? { status: 'ambiguous' } : { status: 'found', pattern };
  }
  const alike = (inFolder.length > 0 ? inFolder : namesakes).filter((pattern) => playsBeat(pattern, beat));
  if (alike.length === 1) return { status: inFolder.length > 0 ? 'found' : 'moved', pattern: alike[0] };
  return { status: alike.length + inFolder.length > 0 ? 'ambiguous' : 'missing' };
}
