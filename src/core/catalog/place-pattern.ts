import type { KnownPattern, PatternFacts, PatternPlace } from './types';

type PatternUse = Pick<PatternFacts, 'role' | 'bpmMin' | 'bpmMax'>;

/** Field by field, since Hermes takes far longer to spread them, and a card's patterns are made at start-up. */
export const placePattern = (
  place: PatternPlace,
  facts: PatternFacts,
  use: PatternUse = facts,
): KnownPattern => ({
  id: place.id,
  name: place.name,
  folder: place.folder,
  folderId: place.folderId,
  msb: place.msb,
  lsb: place.lsb,
  pc: place.pc,
  addressCertainty: place.addressCertainty,
  timeSig: facts.timeSig,
  groove: facts.groove,
  feel: facts.feel,
  swingUnit: facts.swingUnit,
  bpmMin: use.bpmMin,
  bpmMax: use.bpmMax,
  defaultBpm: facts.defaultBpm,
  role: use.role,
  listedSongs: facts.listedSongs,
  hatsPerQuarter: facts.hatsPerQuarter,
  kickAccents: facts.kickAccents,
  snareAccents: facts.snareAccents,
  kit: facts.kit,
  parts: facts.parts,
  hasIntro: facts.hasIntro,
  hasOutro: facts.hasOutro,
  loops: facts.loops,
});
