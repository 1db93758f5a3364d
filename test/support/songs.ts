import { randomUUID } from 'node:crypto';

import { aDrumPart } from './rhythms';
import type { Rhythm } from '../../src/core/music/rhythm';
import type { AiResult, Song } from '../../src/data/songs/song';

export const ROCK_RHYTHM: Rhythm = {
  bpm: 120,
  beatUnit: 'quarter',
  bpmConfidence: 92,
  alternativeBpm: 60,
  tempoDrift: null,
  meter: 'binary',
  timeSig: '4/4',
  meterConfidence: 90,
  alternativeTimeSig: '12/8',
  groove: 'eighth',
  grooveConfidence: 88,
  feel: 'straight',
  swingRatio: 0.5,
  swingUnit: null,
  feelConfidence: 95,
  features: {
    onsetStrength: { mean: 0.21, peak: 0.93 },
    hatsPerQuarter: 2,
    drumPresence: 0.9,
    kickAccents: '9000000090000000',
    snareAccents: '0000900000009000',
  },
};

/** Any name that is not the song's own, such as `bpm`, goes into what was detected. */
export function aSong({
  id = randomUUID(),
  title = 'Harbour Lights',
  fileName = 'Harbour Lights.mp3',
  durationSec = 184.2,
  source = { kind: 'file', fileName, durationSec },
  createdAt = '2026-03-01T19:30:00.000Z',
  updatedAt = createdAt,
  correction = null,
  chosenPattern = null,
  notes = '',
  aiResult = null,
  aiFailure = null,
  engineVersion = 1,
  ...detected
}: Record<string, any> = {}): Song {
  const analysis = source.kind === 'file' ? { engineVersion, rhythm: { ...ROCK_RHYTHM, ...detected } } : null;
  return {
    id,
    createdAt,
    updatedAt,
    source,
    analysis,
    title,
    correction,
    chosenPattern,
    notes,
    aiResult,
    aiFailure,
  };
}

export const aTappedSong = ({ bpm = 120, ...overrides }: Record<string, any> = {}) =>
  aSong({
    source: {
      kind: 'tapped',
      rhythm: {
        bpm,
        beatUnit: 'quarter',
        timeSig: '4/4',
        groove: 'eighth',
        feel: 'straight',
        swingUnit: null,
      },
    },
    ...overrides,
  });

/** About as long as a real answer: ten patterns and five tips. */
export const anAiResult = (overrides: Partial<AiResult> = {}): AiResult => ({
  genre: 'Heartland rock',
  ranking: Array.from({ length: 10 }, (_, index) => ({
    patternId: `rock--rock-${index + 1}`,
    reason: `Choice ${index + 1} keeps a firm backbeat under the verses, and its second part opens up for the chorus.`,
  })),
  tips: Array.from(
    { length: 5 },
    (_, index) =>
      `Tip ${index + 1}: hold the pedal through the last bar of the verse for the transition, let go on the chorus, and tap once for a fill before the solo.`,
  ),
  model: 'claude-sonnet-5-6',
  at: '2026-03-01T19:31:00.000Z',
  askedAbout: { bpm: 120, timeSig: '4/4', groove: 'eighth', feel: 'straight', correction: null },
  ...overrides,
});

const WORDS = ['Été', 'River', 'Corazón', 'Über', 'Night', 'Zug', 'Amber', 'Niño', 'Road', 'Cœur', 'Blue'];

export const manySongs = (count: number, { withAi = false, withDrums = false } = {}): Song[] =>
  Array.from({ length: count }, (_, index) => {
    const title = `${WORDS[index % 11]} ${WORDS[Math.floor(index / 11) % 11]} ${index + 1}`;
    return aSong({
      title,
      fileName: `${title}.mp3`,
      createdAt: new Date(Date.UTC(2025, 0, 1) + index * 3_600_000).toISOString(),
      bpm: 60 + ((index * 37) % 1400) / 10,
      ...(withDrums && { drumPart: aDrumPart() }),
      ...(withAi && { aiResult: anAiResult() }),
    });
  });
