import { createInstance } from 'i18next';

import { describeReasons } from '@/components/pattern/describe-reasons';
import type { RankItem } from '@/core/ranking/rank-patterns';
import { minutesAndSeconds } from '@/lib/format';
import { en as translation } from '@/locales/en';

import type { Report } from './analyze-file';
import { printable } from './printable';

const SHOWN_PATTERNS = 10;

const english = createInstance();
void english.init({
  lng: 'en',
  resources: { en: { translation } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

const round = (value: number, decimals: number) => Number(value.toFixed(decimals));

export function formatJson(file: string, { durationSec, rhythm, ranking, analysisMs }: Report): string {
  const { bpm, bpmConfidence, meter, timeSig, groove, feel, swingRatio } = rhythm;
  const line = {
    file,
    durationSec: round(durationSec, 2),
    ...{ bpm, bpmConfidence, meter, timeSig, groove, feel, swingRatio },
    analysisMs: round(analysisMs, 1),
    ranking: ranking.map(({ pattern: { id, name, folder, msb, lsb, pc }, score, reasons, pedalBpm }) => ({
      patternId: id,
      ...{ name, folder, score },
      reasons: reasons.map((reason) => english.t(`reasons.${reason}`)),
      ...{ msb, lsb, pc, pedalBpm },
    })),
  };
  return printable(JSON.stringify(line));
}

function patternLines(items: readonly RankItem[]): string[] {
  const titles = items.map(({ pattern }) => printable(`${pattern.name} (${pattern.folder})`));
  const width = Math.max(...titles.map((title) => title.length));
  const row = (rank: string, title: string, score: string, tempo: string, address: string) =>
    `  ${rank.padStart(2)}  ${title.padEnd(width)}  ${score.padStart(5)}  ${tempo.padStart(9)}  ${address}`;
  return [
    row('', 'Pattern', 'Score', 'Pedal BPM', 'MSB · LSB · PC'),
    ...items.flatMap(({ pattern, score, reasons, pedalBpm }, index) => [
      row(
        `${index + 1}`,
        titles[index],
        score.toFixed(1),
        `${pedalBpm}`,
        `${pattern.msb} · ${pattern.lsb} · ${pattern.pc}`,
      ),
      `      ${describeReasons(reasons, english.t, pattern)}`,
    ]),
  ];
}

export function formatSummary(file: string, { durationSec, rhythm, ranking }: Report): string {
  const fact = (label: string, value: string, confidence: number) =>
    `  ${label.padEnd(6)}  ${value} (confidence ${confidence})`;
  const unit = rhythm.beatUnit === 'dottedQuarter' ? ' in dotted quarters' : '';
  const drift = rhythm.tempoDrift
    ? `, moving from ${rhythm.tempoDrift.minBpm} to ${rhythm.tempoDrift.maxBpm}`
    : '';
  const swing = rhythm.swingUnit ? `, ${rhythm.swingUnit}s at ${rhythm.swingRatio.toFixed(2)}` : '';
  return [
    `${printable(file)} (${minutesAndSeconds(durationSec)})`,
    fact('Tempo', `${rhythm.bpm.toFixed(1)} BPM${unit}${drift}`, rhythm.bpmConfidence),
    fact('Meter', `${rhythm.timeSig}, ${rhythm.meter}`, rhythm.meterConfidence),
    fact('Groove', `${rhythm.groove}-note hi-hat`, rhythm.grooveConfidence),
    fact('Feel', `${rhythm.feel}${swing}`, rhythm.feelConfidence),
    '',
    ...patternLines(ranking.slice(0, SHOWN_PATTERNS)),
    '',
  ].join('\n');
}
