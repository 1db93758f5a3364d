import {
  describeParts,
  describeReasons,
  describeSpeed,
  describeStrength,
} from '@/components/pattern/describe-reasons';
import type { RankItem } from '@/core/ranking/types';
import { minutesAndSeconds } from '@/lib/format';

import type { Report } from './analyze-file';
import { t } from './english';
import { printable } from './printable';

const SHOWN_PATTERNS = 10;

const titleOf = ({ pattern }: RankItem) => printable(`${pattern.name} (${pattern.folder})`);
const addressOf = ({ pattern }: RankItem) => `${pattern.msb} · ${pattern.lsb} · ${pattern.pc}`;
const line = (label: string, text: string) => `  ${label.padEnd(7)}  ${text}`;

function rhythmLines({ rhythm }: Report): string[] {
  const fact = (label: string, value: string, confidence: number) =>
    line(label, `${value} (confidence ${confidence})`);
  const unit = rhythm.beatUnit === 'dottedQuarter' ? ' in dotted quarters' : '';
  const { minBpm, maxBpm } = rhythm.tempoDrift ?? {};
  const drift = rhythm.tempoDrift ? `, moving between ${minBpm} and ${maxBpm}` : '';
  const swing = rhythm.swingUnit ? `, ${rhythm.swingUnit}s at ${rhythm.swingRatio.toFixed(2)}` : '';
  return [
    fact('Tempo', `${rhythm.bpm.toFixed(1)} BPM${unit}${drift}`, rhythm.bpmConfidence),
    fact('Meter', `${rhythm.timeSig}, ${rhythm.meter}`, rhythm.meterConfidence),
    fact('Groove', `${rhythm.groove}-note hi-hat`, rhythm.grooveConfidence),
    fact('Feel', `${rhythm.feel}${swing}`, rhythm.feelConfidence),
  ];
}

function adviceLines({ strength, cardVersions }: Report): string[] {
  const { label, hint } = describeStrength(strength, t);
  const version = (item: RankItem) =>
    `${titleOf(item)} at ${addressOf(item)}${item.pedalBpm === null ? '' : `, pedal ${item.pedalBpm} BPM`}`;
  return [...cardVersions.map((item) => line('On card', version(item))), line('Advice', `${label}. ${hint}`)];
}

function patternLines(items: readonly RankItem[]): string[] {
  const width = Math.max(...items.map((item) => titleOf(item).length));
  const row = (rank: string, title: string, score: string, tempo: string, address: string) =>
    `  ${rank.padStart(2)}  ${title.padEnd(width)}  ${score.padStart(5)}  ${tempo.padStart(9)}  ${address}`;
  const howToPlay = ({ speed, partCues }: RankItem) =>
    [describeSpeed(speed, t), describeParts(partCues, t)].filter(Boolean).join('. ');
  return [
    row('', 'Pattern', 'Score', 'Pedal BPM', 'MSB · LSB · PC'),
    ...items.flatMap((item, index) => [
      row(`${index + 1}`, titleOf(item), item.score.toFixed(1), `${item.pedalBpm ?? '?'}`, addressOf(item)),
      ...[describeReasons(item.reasons, t, item.pattern), howToPlay(item)]
        .filter(Boolean)
        .map((text) => `      ${text}`),
    ]),
  ];
}

export const formatSummary = (file: string, report: Report, preview?: string | null): string =>
  [
    `${printable(file)} (${minutesAndSeconds(report.audio.durationSec)})`,
    ...rhythmLines(report),
    ...adviceLines(report),
    ...(preview ? [line('Preview', printable(preview))] : []),
    '',
    ...patternLines(report.ranking.slice(0, SHOWN_PATTERNS)),
    '',
  ].join('\n');
