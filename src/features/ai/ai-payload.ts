import type { Catalog } from '@/core/catalog/types';
import { rhythmSchema } from '@/core/music/rhythm-schema';
import { rankPatterns } from '@/core/ranking/rank-patterns';
import type { RankItem } from '@/core/ranking/types';
import type { Song } from '@/data/songs/song';
import { currentRhythm } from '@/data/songs/song-rhythm';

export const CANDIDATE_COUNT = 20;

// Naming each field keeps whatever a record gains later out of the request. A tapped song has only some.
const analysisNumbersSchema = rhythmSchema
  .pick({
    bpm: true,
    beatUnit: true,
    tempoDrift: true,
    meter: true,
    timeSig: true,
    groove: true,
    feel: true,
    swingRatio: true,
    swingUnit: true,
    bpmConfidence: true,
    meterConfidence: true,
    grooveConfidence: true,
    feelConfidence: true,
    features: true,
    drumPart: true,
  })
  .partial();

function describeCandidate({ pattern, score, pedalBpm, speed, partCues }: RankItem) {
  if (pattern.role === 'unread') return [];
  const { id, name, folder, timeSig, groove, feel, swingUnit, bpmMin, bpmMax, defaultBpm } = pattern;
  const { kickAccents, snareAccents, kit, parts, hasIntro, hasOutro } = pattern;
  return {
    ...{ patternId: id, name, folder, score, pedalBpm, speed },
    ...{ partBySection: partCues.map(({ part }) => part) },
    ...{ timeSig, groove, feel, swingUnit, bpmMin, bpmMax, defaultBpm, kickAccents, snareAccents },
    ...{ kit, parts, hasIntro, hasOutro },
  };
}

/** All that the provider learns of a song: its title, its numbers as corrected, and the best candidates. */
export function buildPayload(song: Song, catalog: Catalog) {
  const rhythm = currentRhythm(song);
  return {
    title: song.title,
    analysis: analysisNumbersSchema.parse(rhythm),
    candidates: rankPatterns(rhythm, catalog).slice(0, CANDIDATE_COUNT).flatMap(describeCandidate),
  };
}

export type AiPayload = ReturnType<typeof buildPayload>;
