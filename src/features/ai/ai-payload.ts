import type { Catalog } from '@/core/catalog/types';
import { applyCorrection } from '@/core/music/apply-correction';
import { rankPatterns, type RankItem } from '@/core/ranking/rank-patterns';
import type { Analysis } from '@/data/songs/song';

export const CANDIDATE_COUNT = 20;

function describeCandidate({ pattern, score, pedalBpm }: RankItem) {
  if (pattern.role === 'unread') return [];
  const { id, name, folder, timeSig, groove, feel, swingUnit, bpmMin, bpmMax, defaultBpm } = pattern;
  const { kickAccents, snareAccents, kit, parts, hasIntro, hasOutro } = pattern;
  return {
    ...{ patternId: id, name, folder, score, pedalBpm },
    ...{ timeSig, groove, feel, swingUnit, bpmMin, bpmMax, defaultBpm, kickAccents, snareAccents },
    ...{ kit, parts, hasIntro, hasOutro },
  };
}

/** All that the provider learns of a song: its title, its numbers as corrected, and the best candidates. */
export function buildPayload(analysis: Analysis, catalog: Catalog) {
  const rhythm = applyCorrection(analysis, analysis.correction);
  const { bpm, beatUnit, tempoDrift, meter, timeSig, groove, feel, swingRatio, swingUnit } = rhythm;
  const { hatsPerQuarter, drumPresence, kickAccents, snareAccents } = rhythm.features;
  return {
    title: analysis.title,
    analysis: {
      ...{ bpm, beatUnit, tempoDrift, meter, timeSig, groove, feel, swingRatio, swingUnit },
      ...{ hatsPerQuarter, drumPresence, kickAccents, snareAccents },
      confidence: {
        bpm: rhythm.bpmConfidence,
        meter: rhythm.meterConfidence,
        groove: rhythm.grooveConfidence,
        feel: rhythm.feelConfidence,
      },
    },
    candidates: rankPatterns(rhythm, catalog).slice(0, CANDIDATE_COUNT).flatMap(describeCandidate),
  };
}

export type AiPayload = ReturnType<typeof buildPayload>;
