import { randomUUID } from 'node:crypto';

import type { Rhythm } from '../../src/core/music/rhythm';
import type { AiResult, Analysis } from '../../src/data/songs/song';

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

export const anAnalysis = (overrides: Partial<Analysis> = {}): Analysis => ({
  format: 1,
  id: randomUUID(),
  title: 'Harbour Lights',
  sourceFileName: 'Harbour Lights.mp3',
  durationSec: 184.2,
  createdAt: '2026-03-01T19:30:00.000Z',
  updatedAt: overrides.createdAt ?? '2026-03-01T19:30:00.000Z',
  ...ROCK_RHYTHM,
  correction: null,
  aiStatus: 'none',
  aiResult: null,
  deleted: false,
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
  errorCode: null,
  ...overrides,
});

const WORDS = ['Été', 'River', 'Corazón', 'Über', 'Night', 'Zug', 'Amber', 'Niño', 'Road', 'Cœur', 'Blue'];

export const manyAnalyses = (count: number, { withAi = false } = {}): Analysis[] =>
  Array.from({ length: count }, (_, index) => {
    const title = `${WORDS[index % 11]} ${WORDS[Math.floor(index / 11) % 11]} ${index + 1}`;
    return anAnalysis({
      title,
      sourceFileName: `${title}.mp3`,
      createdAt: new Date(Date.UTC(2025, 0, 1) + index * 3_600_000).toISOString(),
      bpm: 60 + ((index * 37) % 1400) / 10,
      ...(withAi && { aiStatus: 'done', aiResult: anAiResult() }),
    });
  });
