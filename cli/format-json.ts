import { DRUMS, toChances, type DrumLoop, type DrumPart } from '@/core/music/drum-part';
import type { RankItem } from '@/core/ranking/types';

import type { Report } from './analyze-file';
import { t } from './english';
import { printable } from './printable';

const round = (value: number, decimals: number) => Number(value.toFixed(decimals));

const drumsOf = (loop: DrumLoop) => ({
  ...loop,
  ...Object.fromEntries(DRUMS.map((drum) => [drum, toChances(loop[drum]).map((chance) => round(chance, 2))])),
});

const sectionsOf = ({ loops, sections }: DrumPart) =>
  sections.map(({ fromSec, toSec, loop }) => ({
    fromSec,
    toSec,
    loop,
    drums: loop === null ? null : drumsOf(loops[loop]),
  }));

const placeOf = ({ pattern: { msb, lsb, pc }, pedalBpm }: RankItem) => ({ msb, lsb, pc, pedalBpm });
const nameOf = ({ pattern: { id, name, folder } }: RankItem) => ({ patternId: id, name, folder });

const rankOf = (item: RankItem) => ({
  ...nameOf(item),
  score: item.score,
  reasons: item.reasons.map((reason) => t(`reasons.${reason}`)),
  ...placeOf(item),
  speed: item.speed,
  parts: item.partCues.map(({ part }) => part),
});

export const jsonLine = (fields: object) => printable(JSON.stringify(fields));

/** `preview` is left out when none was asked for. */
export function formatJson(file: string, report: Report, preview?: string | null): string {
  const { bpm, bpmConfidence, meter, timeSig, groove, feel, swingRatio, drumPart } = report.rhythm;
  return jsonLine({
    file,
    durationSec: round(report.audio.durationSec, 2),
    ...{ bpm, bpmConfidence, meter, timeSig, groove, feel, swingRatio },
    analysisMs: round(report.analysisMs, 1),
    ranking: report.ranking.map(rankOf),
    strength: report.strength,
    cardVersions: report.cardVersions.map((item) => ({ ...nameOf(item), ...placeOf(item) })),
    barStarts: report.times.barStarts.map((time) => round(time, 3)),
    sections: drumPart ? sectionsOf(drumPart) : [],
    preview,
  });
}
